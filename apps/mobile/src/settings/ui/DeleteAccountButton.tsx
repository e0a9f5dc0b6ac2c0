import { Button, ConfirmDialog } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure, useSaveMutation } from '../../components';
import { useSession } from '../../state';
import { useClearPhone } from '../useClearPhone';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const clearPhone = useClearPhone();
  const dialog = useDisclosure();
  const deletion = useSaveMutation(async () => {
    await api.deleteAccount();
    await clearPhone('accountDeleted');
  });
  return (
    <>
      <Button
        variant="danger"
        label={t('settings.deleteAccount.action')}
        loading={deletion.isPending}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.overlayProps}
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        destructive
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
