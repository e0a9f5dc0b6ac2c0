import { ListGroup, ListRow } from '@homnay/design';
import { Droplet, Heart } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '../../reminders/ui';
import { useRootNavigation } from '../../routes';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <ListGroup title={t('settings.groups.notifications')}>
        <ListRow
          icon={Droplet}
          title={t('settings.waterReminders')}
          chevron
          onPress={() => navigation.navigate('WaterSettings')}
        />
        <ListRow
          icon={Heart}
          title={t('settings.anniversaryReminders')}
          chevron
          onPress={() => navigation.navigate('LoveCounterSetup')}
        />
      </ListGroup>
      <NotificationPermissionNotice />
    </>
  );
}
