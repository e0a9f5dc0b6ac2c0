import { ConfirmDialog, IconButton, OptionSheet, useToast, type Option } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { DeleteButton } from '../../../forms';
import { useSession, useStoreQuery } from '../../../state';
import { countTransactions, deleteParentRecord, type ParentRecord } from '../../removal';
import type { Write } from '../useWriteMutation';

interface RemoveButtonProps {
  record: ParentRecord;
  name: string;
  /** The active records of the same kind. */
  options: Option<string>[];
  /** Must run `write`, which performs the removal. */
  onRemove: (write: Write) => void;
}

/** Deletes a wallet or a category, after asking where its transactions go. */
export function RemoveButton({ record, name, options, onRemove }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const showToast = useToast();
  const dialog = useDisclosure();
  const sheet = useDisclosure();
  const { data: count } = useStoreQuery(['transactionCount', record], db =>
    countTransactions(db, record)
  );
  const targets = options.filter(option => option.value !== record.id);

  function removeRecord(targetId: string | null): void {
    onRemove(() => deleteParentRecord(store, record, targetId));
  }

  function requestMove(): void {
    if (targets.length > 0) dialog.open();
    else showToast({ message: t('finance.removal.noTargetMessage', { name }) });
  }

  if (count === undefined) return null;
  if (count === 0) {
    return (
      <DeleteButton
        title={t('finance.removal.deleteTitle', { name })}
        message={t('finance.removal.deleteMessage')}
        onConfirm={() => removeRecord(null)}
      />
    );
  }
  return (
    <>
      <IconButton icon={Trash2} label={t('common.delete')} onPress={requestMove} />
      <ConfirmDialog
        {...dialog.overlayProps}
        title={t('finance.removal.moveTitle')}
        message={t('finance.removal.moveMessage', { name, count })}
        confirmLabel={t('finance.removal.move')}
        destructive
        onConfirm={sheet.open}
      />
      <OptionSheet
        {...sheet.overlayProps}
        title={t('finance.removal.targetTitle')}
        options={targets}
        onSelect={removeRecord}
      />
    </>
  );
}
