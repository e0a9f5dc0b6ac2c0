import type { ActionResult } from '@homnay/contracts';
import { Card, spacing, StatusLine } from '@homnay/design';
import { Undo2, Wallet } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../components';
import { listRecordsById } from '../../database';
import { useFinanceLabels } from '../../finance/ui';
import { useStoreQuery } from '../../state';
import { RECORD_ROWS, type RecordRowProps } from './recordRows';
import { useCanUndo } from './useCanUndo';

interface ActionCardProps<E extends ActionResult['entity']> {
  result: ActionResult & { entity: E };
  onUndo: () => void;
}

/** Shows the current state of the records that an action wrote, so it follows later edits. */
export function ActionCard<E extends ActionResult['entity']>({
  result,
  onUndo,
}: ActionCardProps<E>): ReactElement {
  const { t } = useTranslation();
  const { getWalletName } = useFinanceLabels();
  const canUndo = useCanUndo(result);
  const { entity, recordIds, createdWalletId } = result;
  const query = useStoreQuery(['actionRecords', entity, recordIds], db =>
    listRecordsById(db, entity, recordIds)
  );
  const RecordRow: ComponentType<RecordRowProps<E>> = RECORD_ROWS[entity];

  return (
    <Card aria-label={t('actions.card')} gap="xs" style={styles.card}>
      <QueryContent query={query} skeletonRowCount={1}>
        {parts =>
          parts[0] ? (
            <RecordRow record={parts[0]} parts={parts} onUndo={canUndo ? onUndo : undefined} />
          ) : (
            <StatusLine icon={Undo2} message={t('actions.removed')} />
          )
        }
      </QueryContent>
      {createdWalletId !== null && (
        <StatusLine
          icon={Wallet}
          message={t('actions.walletCreated', { name: getWalletName(createdWalletId) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
