import { CREDIT_COSTS } from '@homnay/contracts';
import { Button, Card, Column, Icon, Row, Spinner, Text } from '@homnay/design';
import { Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../profile';
import { useRootNavigation } from '../../../routes';
import { useIsOnline, useStoreQuery } from '../../../state';
import { findNextScan, getQueueBlocker } from '../../queue';
import { cancelScan, type Scan } from '../../scans';
import { useScanCommands } from '../useScanCommands';

/** Shows that a photo is being read, or what it waits for. The chat itself asks for consent. */
export function QueueCard({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { runCommand } = useScanCommands(scan);
  const { data: nextScan } = useStoreQuery(['nextScan'], findNextScan);
  const blocker = getQueueBlocker(scan, useAccount(), useIsOnline());
  const state = blocker ?? (nextScan && nextScan.id !== scan.id ? 'waiting' : 'reading');
  return (
    <Card>
      <Row gap="md">
        {state === 'reading' ? <Spinner label={t('common.loading')} /> : <Icon icon={Clock} />}
        <Column flex={1} role="status">
          <Text>{t(`scan.queue.${state}`, { creditCost: CREDIT_COSTS.ocr })}</Text>
        </Column>
        <Button variant="ghost" label={t('common.cancel')} onPress={() => runCommand(cancelScan)} />
      </Row>
      {blocker === 'credits' && (
        <Button label={t('scan.queue.getCredits')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </Card>
  );
}
