import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError } from '../components';
import { getSetupPosition, type SetupStep, type SetupStepProps } from '../onboarding';
import { useSetupProgress } from '../onboarding/ui';
import { AccountContext, ProfileContext, readAccount, readProfile } from '../profile';
import { ConsentSetupScreen } from '../screens/ConsentSetupScreen';
import { FirstSyncScreen } from '../screens/FirstSyncScreen';
import { NotificationSetupScreen } from '../screens/NotificationSetupScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { useStoreQuery } from '../state';

const SETUP_SCREENS: Record<SetupStep, ComponentType<SetupStepProps>> = {
  profile: ProfileSetupScreen,
  notifications: NotificationSetupScreen,
  consents: ConsentSetupScreen,
};

function SetupGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const profile = useStoreQuery(['profile'], readProfile);
  const { remainingSteps, completeStep } = useSetupProgress();
  const failedQuery = [profile, remainingSteps].find(query => query.isLoadingError);
  if (failedQuery) return <LoadError onRetry={() => void failedQuery.refetch()} />;
  if (!remainingSteps.data) return null;

  const [step] = remainingSteps.data;
  if (step) {
    const SetupScreen = SETUP_SCREENS[step];
    const position = getSetupPosition(remainingSteps.data);
    return (
      <SetupScreen
        progressLabel={position ? t('onboarding.step', position) : undefined}
        onComplete={() => completeStep(step)}
      />
    );
  }
  return profile.data && <ProfileContext value={profile.data}>{children}</ProfileContext>;
}

/** Renders `children` once the first pull has finished and the user has completed the setup. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const account = useStoreQuery(['account'], readAccount);
  if (account.isPending) return null;
  if (account.isLoadingError) return <LoadError onRetry={() => void account.refetch()} />;
  if (!account.data) return <FirstSyncScreen />;
  return (
    <AccountContext value={account.data}>
      <SetupGate>{children}</SetupGate>
    </AccountContext>
  );
}
