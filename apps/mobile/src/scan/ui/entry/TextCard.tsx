import type { ScanDraft } from '@homnay/contracts';
import { Button, Card, Row, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullText } from '../../draft';
import type { Scan } from '../../scans';
import { DefectBanner, DiscardButton } from '../card';
import { useScanCommands } from '../useScanCommands';

interface TextCardProps {
  scan: Scan;
  reading: ScanDraft;
}

export function TextCard({ scan, reading }: TextCardProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdits } = useScanCommands(scan);
  return (
    <Card title={t('scan.text.title')} aria-label={t('scan.text.title')} gap="md">
      <Text selectable>{getFullText(reading)}</Text>
      <DefectBanner scan={scan} defects={reading.defects} />
      <Row gap="sm" align="stretch">
        <DiscardButton scan={scan} />
        <Button
          variant="secondary"
          label={t('scan.text.toTransaction')}
          flex={1}
          onPress={() => applyEdits({ isTransaction: true })}
        />
      </Row>
    </Card>
  );
}
