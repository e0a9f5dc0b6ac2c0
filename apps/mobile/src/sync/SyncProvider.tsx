import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext, useSession } from '../state';
import { createSyncEngine, type SyncEngine } from './syncEngine';

const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');

export { useSyncEngine };

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const [engine] = useState(() => createSyncEngine(session));

  useEffect(() => engine.recordTask.start(), [engine]);
  useEffect(() => engine.photoTask.start(), [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
