import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { deleteUnusedPhotos } from '../media';
import { createRequiredContext, useSession } from '../state';
import { createSyncEngine, type SyncEngine } from './syncEngine';

const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');

export { useSyncEngine };

/** Mount once per session, above anything that can remount its screens. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const [engine] = useState(() => createSyncEngine(session));

  useEffect(() => engine.recordTask.start(session.taskErrors.emit), [engine, session]);
  useEffect(() => engine.photoTask.start(session.taskErrors.emit), [engine, session]);
  useEffect(() => void deleteUnusedPhotos(session).catch(session.taskErrors.emit), [session]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
