import { sql } from 'kysely';

import type { Database } from '../tables';
import { createSyncTables } from './0001-sync';
import { createFinanceTables } from './0002-finance';
import { createDailyLifeTables } from './0003-daily-life';
import { createChatTables } from './0004-chat';
import { createScanTables } from './0005-scan';

/** Append only: `user_version` counts the migrations that a database has applied. */
const MIGRATIONS: readonly (readonly string[])[] = [
  createSyncTables,
  createFinanceTables,
  createDailyLifeTables,
  createChatTables,
  createScanTables,
];

/** A newer release migrated the database. Writing to it could drop fields that this one lacks. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

export async function migrateDatabase(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be <= ${MIGRATIONS.length}, received ${version}`
    );
  }
  const pendingStatements = MIGRATIONS.slice(version).flat();
  if (pendingStatements.length === 0) return;
  for (const statement of [...pendingStatements, `pragma user_version = ${MIGRATIONS.length}`]) {
    await sql.raw(statement).execute(db);
  }
}
