export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and resolves with its rows. */
  execute: (sql: string, parameters: SqlValue[]) => Promise<Record<string, unknown>[]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (name: string) => Promise<SqlConnection>;
  /** Deletes a closed database. Resolves if it does not exist. */
  deleteDatabase: (name: string) => Promise<void>;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
