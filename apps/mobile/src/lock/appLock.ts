import {
  createObservable,
  type AuthenticationPrompt,
  type AuthenticationResult,
  type LifecycleState,
  type Observable,
  type Services,
  type Unsubscribe,
} from '../native';

const LOCK_FLAG_KEY = 'appLock';
const LOCK_TIMEOUT_MS = 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 1000;

/** `covered` hides the app in the app switcher, and needs no authentication to end. */
type LockStatus = 'loading' | 'disabled' | 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  status: Observable<LockStatus>;
  /** Loads the lock flag, and follows the app's lifecycle until the returned function is called. */
  start: () => Unsubscribe;
  unlock: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
  /** Authenticates first, so that a lock which the user cannot open is never enabled. */
  enable: (prompt: AuthenticationPrompt) => Promise<void>;
  disable: () => Promise<void>;
}

type LockServices = Pick<
  Services,
  'biometrics' | 'clock' | 'getMonotonicMs' | 'lifecycle' | 'preferences'
>;

/**
 * Returns a function that tells whether the lock timeout has passed. The wall clock can be set back
 * and the monotonic clock can pause while the device sleeps, so it consults both.
 */
function startTimeout({ clock, getMonotonicMs }: LockServices): () => boolean {
  const wallStartMs = clock.now().getTime();
  const monotonicStartMs = getMonotonicMs();
  return () => {
    const wallElapsedMs = clock.now().getTime() - wallStartMs;
    const wasClockSetBack =
      wallElapsedMs < getMonotonicMs() - monotonicStartMs - CLOCK_DRIFT_TOLERANCE_MS;
    return wallElapsedMs >= LOCK_TIMEOUT_MS || wasClockSetBack;
  };
}

export function createAppLock(services: LockServices): AppLock {
  const { biometrics, lifecycle, preferences } = services;
  const status = createObservable<LockStatus>('loading');
  let hasTimedOut = (): boolean => true;

  function handleLifecycleChange(state: LifecycleState): void {
    if (state !== 'active' && status.getValue() === 'unlocked') {
      hasTimedOut = startTimeout(services);
      status.setValue('covered');
    } else if (state === 'active' && status.getValue() === 'covered') {
      status.setValue(hasTimedOut() ? 'locked' : 'unlocked');
    }
  }

  function grantAccess(): void {
    status.setValue('unlocked');
    // The system's prompt leaves the app inactive, and the user may not return to it.
    handleLifecycleChange(lifecycle.getValue());
  }

  return {
    status,
    start: () => {
      preferences.getItem(LOCK_FLAG_KEY).then(
        flag => status.setValue(flag === null ? 'disabled' : 'locked'),
        () => status.setValue('locked')
      );
      return lifecycle.subscribe(handleLifecycleChange);
    },
    unlock: async prompt => {
      const result = await biometrics.authenticateUser(prompt);
      if (result === 'success') grantAccess();
      return result;
    },
    enable: async prompt => {
      if ((await biometrics.authenticateUser(prompt)) !== 'success') return;
      await preferences.setItem(LOCK_FLAG_KEY, 'true');
      grantAccess();
    },
    disable: async () => {
      await preferences.removeItem(LOCK_FLAG_KEY);
      status.setValue('disabled');
    },
  };
}
