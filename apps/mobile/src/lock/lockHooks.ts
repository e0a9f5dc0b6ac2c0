import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthenticationPrompt, LifecycleState } from '../native';
import { createRequiredContext, useObservable, useServices } from '../state';
import type { AppLock } from './appLock';

export const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');

export function useAuthenticationPrompt(): AuthenticationPrompt {
  const { t } = useTranslation();
  return {
    message: t('lock.prompt'),
    cancelLabel: t('common.cancel'),
    passcodeLabel: t('lock.usePasscode'),
  };
}

export interface UnlockPrompt {
  hasFailed: boolean;
  showPrompt: () => void;
}

/** Shows the system's prompt once each time `lock` locks, as soon as the app is active. */
export function useUnlockPrompt(lock: AppLock): UnlockPrompt {
  const { lifecycle } = useServices();
  const prompt = useAuthenticationPrompt();
  const isLocked = useObservable(lock.status) === 'locked';
  const { mutate, data: result } = useMutation({ mutationFn: () => lock.unlock(prompt) });

  useEffect(() => {
    if (!isLocked) return;
    function promptIfActive(state: LifecycleState): void {
      if (state !== 'active') return;
      unsubscribe();
      mutate();
    }
    const unsubscribe = lifecycle.subscribe(promptIfActive);
    promptIfActive(lifecycle.getValue());
    return unsubscribe;
  }, [isLocked, lifecycle, mutate]);

  return { hasFailed: result === 'failed', showPrompt: () => mutate() };
}
