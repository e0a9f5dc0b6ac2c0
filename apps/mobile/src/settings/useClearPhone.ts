import { useSessionManager, type SessionEndReason } from '../auth';
import { useAppLock } from '../lock';
import { useSession } from '../state';

/** Returns a function that removes the user's data from this phone, and then the app lock. */
export function useClearPhone(): (reason: SessionEndReason) => Promise<void> {
  const session = useSession();
  const { endSession, state } = useSessionManager();
  const lock = useAppLock();
  return async reason => {
    await endSession(session, reason);
    const authState = state.getValue();
    // After any other outcome the data can still be on the phone, so the lock must stay.
    if (authState.status === 'signedOut' && authState.reason === reason) await lock.disable();
  };
}
