import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { LoveCounterEditor, useLoveCounter } from '../relationship/ui';
import { NotificationPermissionNotice } from '../reminders/ui';

export function LoveCounterSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLoveCounter();
  const title = t('relationship.title');
  return (
    <QueryScreen title={title} query={query}>
      {counter => (
        <LoveCounterEditor
          title={title}
          counter={counter}
          permissionNotice={<NotificationPermissionNotice />}
        />
      )}
    </QueryScreen>
  );
}
