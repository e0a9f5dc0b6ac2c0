import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection } from '../native';
import { decodeRows, encodeValue } from './rowCodec';

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.execute(sql, parameters.map(encodeValue));
      decodeRows(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  // There is one connection, so a mutex keeps other queries out of an open transaction.
  let lastLock = Promise.resolve();
  let releaseLock: (() => void) | undefined;

  async function acquireConnection(): Promise<DatabaseConnection> {
    const previousLock = lastLock;
    let release: (() => void) | undefined;
    lastLock = new Promise(resolve => {
      release = resolve;
    });
    await previousLock;
    releaseLock = release;
    return connection;
  }

  async function executeStatement(sql: string): Promise<void> {
    await sqlConnection.execute(sql, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection,
    releaseConnection: () => Promise.resolve(releaseLock?.()),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: async () => {
      await acquireConnection();
      await sqlConnection.close().finally(releaseLock);
    },
  };
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlConnection),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
