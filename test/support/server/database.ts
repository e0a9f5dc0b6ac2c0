import { randomBytes } from 'node:crypto';

import { withConnection } from '@homnay/server';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../../dev/server';

/** Creates an empty database with a random name, on the server that development uses. */
export async function createTestDatabase() {
  const url = replaceDatabaseName(
    getDatabaseUrl(),
    `homnay_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

/** Returns the rows of every table except the list of applied migrations. */
export function readAllTables(databaseUrl: string) {
  return withConnection(databaseUrl, async client => {
    const { rows: tables } = await client.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`
    );
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { tablename } of tables) {
      rowsByTable[tablename] = (await client.query(`TABLE ${tablename}`)).rows;
    }
    return rowsByTable;
  });
}
