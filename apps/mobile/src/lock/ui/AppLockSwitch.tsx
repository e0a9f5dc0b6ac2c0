import { SwitchRow } from '@homnay/design';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { useObservable, useServices } from '../../state';
import { useAppLock, useAuthenticationPrompt } from '../lockHooks';

export function AppLockSwitch(): ReactElement {
  const { t } = useTranslation();
  const { biometrics, lifecycle } = useServices();
  const { status, enable, disable } = useAppLock();
  const prompt = useAuthenticationPrompt();
  const isEnabled = useObservable(status) !== 'disabled';
  // The key includes the lifecycle state because the user enrols in the system's settings.
  const { data: isEnrolled } = useQuery({
    queryKey: ['biometricEnrolment', useObservable(lifecycle)],
    queryFn: biometrics.isEnrolled,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const mutation = useSaveMutation((shouldEnable: boolean) =>
    shouldEnable ? enable(prompt) : disable()
  );

  return (
    <SwitchRow
      label={t('lock.setting')}
      description={t(isEnrolled === false ? 'lock.notEnrolled' : 'lock.settingHint')}
      value={isEnabled}
      disabled={mutation.isPending || !(isEnabled || isEnrolled)}
      onChange={mutation.mutate}
    />
  );
}
