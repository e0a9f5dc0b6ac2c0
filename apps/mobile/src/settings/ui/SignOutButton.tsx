import { Button, ConfirmDialog } from '@homnay/design';
import { LogOut } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnfinishedEntries } from '../../chat';
import { useDisclosure, useSaveMutation } from '../../components';
import { useSession, useStoreQuery } from '../../state';
import { readSyncBacklog } from '../../sync';
import { useClearPhone } from '../useClearPhone';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const clearPhone = useClearPhone();
  const dialog = useDisclosure();
  const { data: losses } = useStoreQuery(['signOutLosses'], async db => [
    { key: 'unsynced', count: (await readSyncBacklog(db)).unsyncedCount } as const,
    { key: 'unsaved', count: await countUnfinishedEntries(db) } as const,
  ]);
  // Signing out works offline too. The token then expires unused, since the phone has deleted it.
  const signOut = useSaveMutation(() =>
    Promise.allSettled([clearPhone('signedOut'), api.revokeSession()])
  );

  const warnings = (losses ?? [])
    .filter(loss => loss.count > 0)
    .map(({ key, count }) => t(`settings.signOut.${key}`, { count }));
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut.action')}
        disabled={!losses}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.overlayProps}
        title={t('settings.signOut.title')}
        message={warnings.join(' ') || t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        destructive={warnings.length > 0}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
