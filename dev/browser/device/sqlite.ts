import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlConnection, Sqlite } from '../../../apps/mobile/src/native';
import { createSqlJsConnection } from '../../sqlJsConnection';

const TRANSACTION_START = /^\s*begin\b/i;
const TRANSACTION_END = /^\s*(commit|end|rollback)\b(?!.*\bto\b)/i;

/** Returns a value that changes with every write to rows, the schema or `user_version`. */
function getRevision(database: Database): string {
  return JSON.stringify(
    database.exec('select total_changes(); pragma schema_version; pragma user_version')
  );
}

/** A commit resolves only once IndexedDB holds it, so that it survives an immediate reload. */
function createDurableConnection(database: Database, storageKey: string): SqlConnection {
  const { execute, close } = createSqlJsConnection(database);
  let savedRevision = getRevision(database);
  let isInTransaction = false;

  async function saveChanges(): Promise<void> {
    const revision = getRevision(database);
    if (revision === savedRevision) return;
    await set(storageKey, database.export());
    savedRevision = revision;
  }

  return {
    close,
    execute: async (sql, parameters) => {
      const rows = await execute(sql, parameters);
      if (TRANSACTION_START.test(sql)) isInTransaction = true;
      if (TRANSACTION_END.test(sql)) isInTransaction = false;
      if (!isInTransaction) await saveChanges();
      return rows;
    },
  };
}

export function createSqlite(): Sqlite {
  const sqlJs = initSqlJs({ locateFile: () => wasmUrl });
  const toStorageKey = (name: string): string => `sqlite/${name}`;
  return {
    openDatabase: async name => {
      const storageKey = toStorageKey(name);
      const [{ Database }, bytes] = await Promise.all([sqlJs, get<Uint8Array>(storageKey)]);
      return createDurableConnection(new Database(bytes), storageKey);
    },
    deleteDatabase: name => del(toStorageKey(name)),
  };
}
