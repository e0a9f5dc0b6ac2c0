import { Column, EmptyState, ProgressRing, Screen, Text } from '@homnay/design';
import { CloudOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n';
import { SignOutButton } from '../settings/ui';
import { useIsOnline, useObservable } from '../state';
import { useSyncEngine } from '../sync';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { recordTask, pullProgress } = useSyncEngine();
  const status = useObservable(recordTask.status);
  const progress = useObservable(pullProgress);
  const isOnline = useIsOnline();

  return (
    <Screen title={t('onboarding.restore.title')} footer={<SignOutButton />}>
      {isOnline && status !== 'failed' ? (
        <Column flex={1} align="center" justify="center">
          <ProgressRing progress={progress} label={t('onboarding.restore.title')}>
            <Text variant="heading" tabular>
              {formatPercent(progress)}
            </Text>
          </ProgressRing>
        </Column>
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('onboarding.restore.failed')}
          message={t('common.errors.unreachable')}
          action={{ label: t('common.tryAgain'), onPress: recordTask.requestRun }}
        />
      )}
    </Screen>
  );
}
