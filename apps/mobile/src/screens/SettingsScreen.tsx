import { ListGroup, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components';
import { AppLockSwitch } from '../lock/ui';
import { ConsentSwitch } from '../profile/ui';
import {
  AccountSettings,
  DataSettings,
  DeleteAccountButton,
  NotificationSettings,
  PreferenceSettings,
  SignOutButton,
} from '../settings/ui';
import { useServices } from '../state';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  return (
    <StackScreen title={t('settings.title')}>
      <AccountSettings />
      <PreferenceSettings />
      <NotificationSettings />
      <ListGroup title={t('settings.groups.privacy')}>
        <AppLockSwitch />
        <ConsentSwitch consent="ai" />
        <ConsentSwitch consent="diagnostics" />
      </ListGroup>
      <DataSettings />
      <SignOutButton />
      <DeleteAccountButton />
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', appInfo)}
      </Text>
    </StackScreen>
  );
}
