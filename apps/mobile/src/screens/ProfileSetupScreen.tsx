import type { Payload } from '@homnay/contracts';
import { Button, Screen, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../components';
import { useSubmitHandler } from '../forms';
import { useLanguage } from '../i18n';
import { buildDefaultProfile, type SetupStepProps } from '../onboarding';
import { saveProfile } from '../profile';
import { ProfileFields, useProfileForm } from '../profile/ui';
import { useSession } from '../state';

export function ProfileSetupScreen({ progressLabel, onComplete }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const { getDeviceLocale, store } = useSession();
  const form = useProfileForm(buildDefaultProfile(useLanguage(), getDeviceLocale()));
  const mutation = useSaveMutation((profile: Payload<'profile'>) => saveProfile(store, profile));
  const submitForm = useSubmitHandler(
    form,
    profile => mutation.mutate(profile, { onSuccess: onComplete }),
    mutation.isPending
  );

  return (
    <Screen
      overline={progressLabel}
      title={t('onboarding.profile.title')}
      footer={
        <Button label={t('common.continue')} loading={mutation.isPending} onPress={submitForm} />
      }
    >
      <Text tone="muted">{t('onboarding.profile.explanation')}</Text>
      <ProfileFields control={form.control} />
    </Screen>
  );
}
