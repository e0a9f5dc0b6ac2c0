import { createApiClient, type ApiError } from '../api';
import { NewerDatabaseError, openStore } from '../database';
import { createEmitter, createObservable, type Observable, type Services } from '../native';
import { runSteps, type Session } from '../state';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';

/** Only `expired` keeps the user's data and sync queue on the phone. */
export type SessionEndReason = 'signedOut' | 'accountDeleted' | 'expired';

/** `outdated` means that the user's database needs a newer release of the app. */
type AuthState =
  | { status: 'loading' | 'failed' | 'outdated' }
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; session: Session };

/** A storage failure while a session opens or ends does not reject: it sets the status `failed`. */
export interface SessionManager {
  state: Observable<AuthState>;
  restoreSession: () => Promise<void>;
  startSession: (credentials: Credentials) => Promise<void>;
  endSession: (session: Session, reason: SessionEndReason) => Promise<void>;
  /** Closes the database and leaves the user signed in for `restoreSession`. */
  suspendSession: () => Promise<void>;
}

function getDatabaseName(userId: string): string {
  return `homnay-${userId}.sqlite`;
}

function toFailureState(error: unknown): AuthState {
  return { status: error instanceof NewerDatabaseError ? 'outdated' : 'failed' };
}

export function createSessionManager(services: Services): SessionManager {
  const { keychain, notifier, sqlite } = services;
  const state = createObservable<AuthState>({ status: 'loading' });

  async function runTransition(getNextState: () => Promise<AuthState>): Promise<void> {
    state.setValue({ status: 'loading' });
    state.setValue(await getNextState().catch(toFailureState));
  }

  async function openSession({ userId, sessionToken }: Credentials): Promise<AuthState> {
    const handleErrorResponse = ({ code }: ApiError): void => {
      if (code === 'unauthorized') void endSession(session, 'expired');
      if (code === 'account_deleted') void endSession(session, 'accountDeleted');
    };
    const session: Session = {
      ...services,
      userId,
      store: await openStore(await sqlite.openDatabase(getDatabaseName(userId)), services.clock),
      api: createApiClient({ ...services, sessionToken, onErrorResponse: handleErrorResponse }),
      photoStore: services.openPhotoStore(userId),
      taskErrors: createEmitter(),
    };
    return { status: 'signedIn', session };
  }

  function deleteLocalData({ photoStore, userId }: Session): Promise<void> {
    return runSteps([
      notifier.cancelAll,
      () => sqlite.deleteDatabase(getDatabaseName(userId)),
      photoStore.deleteAllPhotos,
    ]);
  }

  async function endSession(session: Session, reason: SessionEndReason): Promise<void> {
    // A late response to an earlier session must not end the current one.
    const currentState = state.getValue();
    if (currentState.status !== 'signedIn' || currentState.session !== session) return;

    await runTransition(async () => {
      await session.store.close();
      await (reason === 'expired' ? notifier.cancelAll() : deleteLocalData(session));
      // Removed last, so that an interrupted wipe leaves no data without an owner.
      await removeCredentials(keychain);
      return { status: 'signedOut', reason };
    });
  }

  return {
    state,
    restoreSession: () =>
      runTransition(async () => {
        const credentials = await loadCredentials(keychain);
        return credentials ? openSession(credentials) : { status: 'signedOut', reason: null };
      }),
    startSession: credentials =>
      runTransition(async () => {
        await saveCredentials(keychain, credentials);
        return openSession(credentials);
      }),
    endSession,
    suspendSession: async () => {
      const currentState = state.getValue();
      state.setValue({ status: 'loading' });
      if (currentState.status === 'signedIn') await currentState.session.store.close();
    },
  };
}
