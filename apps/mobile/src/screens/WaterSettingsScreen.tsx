import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { readWaterSettings } from '../hydration';
import { WaterSettingsEditor } from '../hydration/ui';
import { NotificationPermissionNotice } from '../reminders/ui';
import { useStoreQuery } from '../state';

export function WaterSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStoreQuery(['waterSettings'], readWaterSettings);
  const title = t('hydration.settings.title');
  return (
    <QueryScreen title={title} query={query}>
      {settings => (
        <WaterSettingsEditor
          title={title}
          settings={settings}
          permissionNotice={<NotificationPermissionNotice />}
        />
      )}
    </QueryScreen>
  );
}
