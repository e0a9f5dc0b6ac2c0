import type { Change } from '@homnay/contracts';
import { Kysely } from 'kysely';

import { createEmitter, type Clock, type EventSource, type SqlConnection } from '../native';
import { applyChanges } from './applyChanges';
import { DEFAULT_RECORDS } from './defaultRecords';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrations';
import type { Database, DatabaseReader, Tables } from './tables';
import { createTableTracker } from './tableTracker';
import { commitWrites, type RecordWrite } from './writes';

/** What one transaction changed. */
export interface Commit {
  /** Every table that was written, local ones included. */
  tables: ReadonlySet<string>;
  localChanges: Change[];
  pulledChanges: Change[];
}

export interface StoreTransaction {
  /** For reads, and for writes to local tables. */
  db: Database;
  writeRecords: (writes: readonly RecordWrite[]) => Promise<void>;
  applyPulledChanges: (changes: readonly Change[]) => Promise<void>;
}

export interface TrackedResult<Value> {
  value: Value;
  tables: ReadonlySet<string>;
}

/** One user's SQLite database. */
export interface Store {
  db: DatabaseReader;
  commits: EventSource<Commit>;
  /** Commits `writes` and their PendingSync rows together. */
  writeRecords: (writes: readonly RecordWrite[]) => Promise<void>;
  /** `run` must use only its argument: every other query waits until the transaction ends. */
  runTransaction: <Result>(
    run: (transaction: StoreTransaction) => Promise<Result>
  ) => Promise<Result>;
  /** Resolves with the value of `read` and the tables on which it depends. */
  trackRead: <Value>(read: (db: DatabaseReader) => Promise<Value>) => Promise<TrackedResult<Value>>;
  close: () => Promise<void>;
}

export async function openStore(connection: SqlConnection, clock: Clock): Promise<Store> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  const commits = createEmitter<Commit>();

  async function runTransaction<Result>(
    run: (transaction: StoreTransaction) => Promise<Result>
  ): Promise<Result> {
    const tracker = createTableTracker(query => query.kind !== 'SelectQueryNode');
    const commit: Commit = { tables: tracker.tables, localChanges: [], pulledChanges: [] };
    const result = await database
      .withPlugin(tracker)
      .transaction()
      .execute(db =>
        run({
          db,
          writeRecords: async writes => {
            const changes = await commitWrites(db, writes, clock.now().getTime());
            commit.localChanges = commit.localChanges.concat(changes);
          },
          applyPulledChanges: async changes => {
            await applyChanges(db, changes);
            commit.pulledChanges = commit.pulledChanges.concat(changes);
          },
        })
      );
    if (commit.tables.size > 0) commits.emit(commit);
    return result;
  }

  await runTransaction(async ({ db }) => {
    await migrateDatabase(db);
    await applyChanges(db, DEFAULT_RECORDS);
  }).catch(async (error: unknown) => {
    await database.destroy();
    throw error;
  });

  return {
    db: database,
    commits,
    writeRecords: writes => runTransaction(transaction => transaction.writeRecords(writes)),
    runTransaction,
    trackRead: async read => {
      const tracker = createTableTracker(() => true);
      return { value: await read(database.withPlugin(tracker)), tables: tracker.tables };
    },
    close: () => database.destroy(),
  };
}
