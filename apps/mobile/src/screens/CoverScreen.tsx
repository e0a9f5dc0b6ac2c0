import { EmptyState, Screen } from '@homnay/design';
import { LockKeyhole } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** What the app switcher shows while the app lock is on. */
export function CoverScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={LockKeyhole} title={t('lock.title')} />
    </Screen>
  );
}
