export { defineLocalValue } from './localValue';
export { NewerDatabaseError } from './migrations';
export { findRecord, listRecordsById, selectRecords } from './records';
export type { DraftItem, DraftTarget, ScanEdits, ScanFailure, ScanResult } from './scanTables';
export { openStore } from './store';
export type { Commit, Store, StoreTransaction, TrackedResult } from './store';
export type { Database, DatabaseReader, Tables } from './tables';
export { buildDelete, buildUpsert, type RecordWrite } from './writes';
