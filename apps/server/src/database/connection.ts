import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import type { Logger } from 'pino';

import { PrismaClient, type Prisma } from '../../generated/prisma/client';
import { createRateLimiters, type RateLimiters } from './rateLimiters';

export const CONNECTION_TIMEOUT_MS = 10_000;
const TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = PrismaClient;
/** The database, or a transaction on it. */
export type Queryable = Prisma.TransactionClient;

interface DatabaseConnection {
  database: Database;
  rateLimiters: RateLimiters;
  close: () => Promise<void>;
}

export function openDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // Prisma sends timestamps without an offset.
    options: '-c TimeZone=UTC',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: TRANSACTION_TIMEOUT_MS,
    // Releases the row locks of a replica that disappeared without closing its sockets.
    idle_in_transaction_session_timeout: TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', error => logger.warn({ error }, 'idle PostgreSQL connection failed'));

  const database = new PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });

  return {
    database,
    rateLimiters: createRateLimiters(pool),
    async close() {
      await database.$disconnect();
      await pool.end();
    },
  };
}
