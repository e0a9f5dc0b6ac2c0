import type { Transaction } from '@homnay/contracts';
import { Banner, Button } from '@homnay/design';
import { Paperclip } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinanceLabels } from '../../../finance/ui';
import { useFormatters } from '../../../i18n';
import { useRootNavigation } from '../../../routes';
import { canAttachReceipt } from '../../duplicates';
import type { DraftView } from '../../readDraft';
import { attachToDuplicate } from '../../saveDraft';
import type { Scan } from '../../scans';
import { useScanCommands } from '../useScanCommands';

function TransactionWarning({ scan, match }: { scan: Scan; match: Transaction }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getCategoryName } = useFinanceLabels();
  const navigation = useRootNavigation();
  const { runCommand } = useScanCommands(scan);
  const message = t(`scan.duplicates.${match.imageHash === scan.imageHash ? 'image' : 'amount'}`, {
    name: match.merchant ?? (match.note || getCategoryName(match.categoryId)),
    date: formatDate(match.date),
  });
  const openMatch = (): void =>
    navigation.navigate('TransactionEditor', { transactionId: match.id });
  return (
    <>
      <Banner
        tone="warning"
        message={message}
        action={{ label: t('scan.duplicates.view'), onPress: openMatch }}
      />
      {canAttachReceipt(match) && (
        <Button
          icon={Paperclip}
          label={t('scan.duplicates.attach')}
          onPress={() => runCommand(attachToDuplicate)}
        />
      )}
    </>
  );
}

export function DuplicateWarning({ draft }: { draft: DraftView }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (!draft.duplicate) return null;
  if (draft.kind === 'transaction') {
    return <TransactionWarning scan={draft.scan} match={draft.duplicate} />;
  }
  const eventId = draft.duplicate.id;
  return (
    <Banner
      tone="warning"
      message={t('scan.duplicates.event')}
      action={{
        label: t('scan.duplicates.view'),
        onPress: () => navigation.navigate('EventEditor', { eventId }),
      }}
    />
  );
}
