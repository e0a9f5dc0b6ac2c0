export { defineLocalValue } from './localValue';
export { findRecord, selectRecords } from './records';
export { openStore } from './store';
export type { Commit, Store, StoreTransaction, TrackedResult } from './store';
export type { Database, DatabaseReader, Tables } from './tables';
export { buildDelete, buildUpsert, type RecordWrite } from './writes';
