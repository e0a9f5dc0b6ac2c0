import { ConfirmDialog, IconButton } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../components';

interface DeleteButtonProps {
  /** The question that the confirmation asks. */
  title: string;
  message?: string;
  onConfirm: () => void;
}

export function DeleteButton(dialogProps: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <IconButton icon={Trash2} label={t('common.delete')} onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.overlayProps}
        {...dialogProps}
        confirmLabel={t('common.delete')}
        destructive
      />
    </>
  );
}
