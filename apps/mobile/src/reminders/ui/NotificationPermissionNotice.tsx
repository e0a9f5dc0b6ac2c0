import { Banner } from '@homnay/design';
import { Bell } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../../components';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the permission, or explains a denial. Renders nothing once it is granted. */
export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  if (status === 'denied') return <PermissionBanner permission="notifications" />;
  if (status !== 'undetermined') return null;
  return (
    <Banner
      icon={Bell}
      message={t('reminders.permission.message')}
      action={{ label: t('reminders.permission.allow'), onPress: requestPermission }}
    />
  );
}
