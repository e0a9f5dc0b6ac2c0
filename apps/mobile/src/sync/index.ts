export { readSyncBacklog, requeueRejectedItems, type SyncBacklog } from './backlog';
export { synchronizeRecords } from './syncEngine';
export { SyncProvider, useSyncEngine } from './SyncProvider';
