import { EmptyState, Screen } from '@homnay/design';
import { LockKeyhole } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlockPrompt } from '../lock';
import { SignOutButton } from '../settings/ui';

/** Offers sign-out after a failure, since a device without a passcode cannot authenticate. */
export function LockScreen({ hasFailed, showPrompt }: UnlockPrompt): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={hasFailed && <SignOutButton />}>
      <EmptyState
        icon={LockKeyhole}
        title={t('lock.title')}
        message={t(hasFailed ? 'lock.failed' : 'lock.message')}
        action={{ label: t('lock.unlock'), onPress: showPrompt }}
      />
    </Screen>
  );
}
