import { EmptyState, Screen } from '@homnay/design';
import { CircleArrowUp } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CircleArrowUp}
        title={t('common.errors.outdatedTitle')}
        message={t('common.errors.outdatedMessage')}
      />
    </Screen>
  );
}
