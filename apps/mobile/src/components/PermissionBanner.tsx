import { Banner } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DevicePermission } from '../native';
import { useServices } from '../state';

interface PermissionBannerProps {
  permission: DevicePermission | 'notifications';
}

/** Explains a denied permission and links to the system's settings. */
export function PermissionBanner({ permission }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      tone="warning"
      message={t(`common.permissions.${permission}`)}
      action={{
        label: t('common.permissions.openSettings'),
        onPress: () => void permissions.openSettings(),
      }}
    />
  );
}
