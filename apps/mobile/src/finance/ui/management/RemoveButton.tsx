import { ConfirmDialog, IconButton, OptionSheet, useToast, type Option } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { DeleteButton } from '../../../forms';
import { useStoreQuery } from '../../../state';
import { countTransactions, type ParentRecord } from '../../removal';

export interface Removal {
  record: ParentRecord;
  name: string;
  /** The active records of the same kind. */
  options: Option<string>[];
}

interface RemoveButtonProps extends Removal {
  /** `targetId` receives the transactions, and is null when there are none. */
  onRemove: (targetId: string | null) => void;
}

/** Confirms the deletion of a wallet or a category, and asks where its transactions go. */
export function RemoveButton({ record, name, options, onRemove }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const dialog = useDisclosure();
  const sheet = useDisclosure();
  const { data: count } = useStoreQuery(['transactionCount', record], db =>
    countTransactions(db, record)
  );
  const targets = options.filter(option => option.value !== record.id);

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
        onConfirm={() => onRemove(null)}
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
        onSelect={onRemove}
      />
    </>
  );
}
