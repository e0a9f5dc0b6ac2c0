import { Button, EmptyState, Screen } from '@homnay/design';
import { BellRing } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupStepProps } from '../onboarding';
import { useServices } from '../state';

export function NotificationSetupScreen({
  progressLabel,
  onComplete,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useServices();
  return (
    <Screen
      overline={progressLabel}
      title={t('onboarding.notifications.title')}
      footer={
        <>
          <Button
            label={t('onboarding.notifications.allow')}
            onPress={() => void notifier.requestPermission().finally(onComplete)}
          />
          <Button variant="ghost" label={t('onboarding.notifications.skip')} onPress={onComplete} />
        </>
      }
    >
      <EmptyState
        icon={BellRing}
        title={t('onboarding.notifications.heading')}
        message={t('onboarding.notifications.explanation')}
      />
    </Screen>
  );
}
