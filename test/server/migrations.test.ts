import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { pullResponseSchema } from '@homnay/contracts';
import { withConnection } from '@homnay/server';
import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/server/database';
import { startServerForTest } from '../support/server/hooks';
import { SERVER_DIRECTORY } from '../support/server/process';

const CATALOG_QUERY = `
  SELECT owner, definition FROM (
    SELECT table_name::text AS owner, concat_ws(' ', column_name, udt_name, is_nullable,
      column_default, character_maximum_length, datetime_precision) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT tablename, indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL SELECT enumtypid::regtype::text, enumsortorder || ' ' || enumlabel FROM pg_enum
  ) AS catalog
  WHERE owner <> 'migrations'
  ORDER BY owner, definition`;

async function createDatabaseFromSql(sql: string) {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await withConnection(url, client => client.query(sql));
  return url;
}

function readCatalog(databaseUrl: string) {
  return withConnection(databaseUrl, async client => (await client.query(CATALOG_QUERY)).rows);
}

it('migrates to the catalog that schema.prisma describes', async () => {
  const { databaseUrl } = await startServerForTest();
  const { stdout: schemaSql } = await promisify(execFile)(process.execPath, [
    '--experimental-wasm-modules',
    path.join(SERVER_DIRECTORY, 'scripts/printSchemaSql.js'),
    databaseUrl,
  ]);

  const expectedCatalog = await readCatalog(await createDatabaseFromSql(schemaSql));
  expect(expectedCatalog).not.toEqual([]);
  expect(await readCatalog(databaseUrl)).toEqual(expectedCatalog);
});

it('serves the data of release 0.1.0 after all migrations', async () => {
  const dump = await readFile(new URL('fixtures/release-0.1.0.sql', import.meta.url), 'utf8');
  const server = await startServerForTest({
    databaseUrl: await createDatabaseFromSql(dump),
    clock: { now: () => new Date('2027-01-08') },
  });
  const user = await server.signIn('mai@example.com');

  const { account, changes } = pullResponseSchema.parse(await user.pullPage(0));
  expect(account).toMatchObject({ plan: 'pro', credits: 599 });
  expect(new Set(changes.map(({ entity }) => entity)).size).toBe(12);
  expect(changes.filter(({ deletedAt }) => deletedAt !== null)).toHaveLength(1);
});
