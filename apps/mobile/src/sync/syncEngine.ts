import { uploadPendingPhotos } from '../media';
import { createObservable, type Observable } from '../native';
import { sendPendingRevocations } from '../profile';
import {
  createBackgroundTask,
  runSteps,
  triggerOnEvent,
  triggerOnForeground,
  triggerOnReconnect,
  type BackgroundTask,
  type Session,
} from '../state';
import { pullRemoteChanges } from './pull';
import { pushPendingChanges } from './push';

/** Records and photos are separate tasks, so that a slow upload delays no record. */
export interface SyncEngine {
  recordTask: BackgroundTask;
  photoTask: BackgroundTask;
  /** The share of the server's revisions that this phone has pulled. */
  pullProgress: Observable<number>;
}

export function synchronizeRecords(
  session: Pick<Session, 'api' | 'appInfo' | 'store'>,
  onPullProgress?: (fraction: number) => void
): Promise<void> {
  return runSteps([
    () => sendPendingRevocations(session),
    () => pushPendingChanges(session),
    () => pullRemoteChanges(session, onPullProgress),
  ]);
}

export function createSyncEngine(session: Session): SyncEngine {
  const pullProgress = createObservable(0);
  const triggers = [
    triggerOnEvent(
      session.store.commits,
      commit => commit.localChanges.length > 0 || commit.tables.has('pendingRevocation')
    ),
    triggerOnForeground(session),
    triggerOnReconnect(session),
  ];

  function createOnlineTask(run: () => Promise<void>): BackgroundTask {
    return createBackgroundTask(async () => {
      if (session.isOnline.getValue()) await run();
    }, triggers);
  }

  return {
    recordTask: createOnlineTask(() => synchronizeRecords(session, pullProgress.setValue)),
    photoTask: createOnlineTask(() => uploadPendingPhotos(session)),
    pullProgress,
  };
}
