export { readSyncBacklog, requeueRejectedItems, type SyncBacklog } from './backlog';
export { hasSkippedChanges } from './pullCursor';
export { synchronizeRecords } from './syncEngine';
export { SyncProvider, useSyncEngine } from './SyncProvider';
