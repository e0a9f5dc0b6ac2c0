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

export async function migrateDatabase(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const pendingStatements = MIGRATIONS.slice(rows[0]?.user_version).flat();
  if (pendingStatements.length === 0) return;
  for (const statement of [...pendingStatements, `pragma user_version = ${MIGRATIONS.length}`]) {
    await sql.raw(statement).execute(db);
  }
}
