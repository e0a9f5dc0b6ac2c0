import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';

import { getErrorCode, StartupError } from '../errors';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { CONNECTION_TIMEOUT_MS } from './connection';

export const EXAMPLE_DATABASE_URL = 'postgresql://user:password@localhost:5432/homnay';

function describeConnectionFix(client: pg.Client, errorCode: string | undefined): string {
  switch (errorCode) {
    case '28000': // invalid_authorization_specification
      return `Create the role with "sudo -u postgres createuser --createdb ${client.user ?? ''}"`;
    case '28P01': // invalid_password
    case undefined: // A timeout, or a missing password.
      return 'Check the address and the password';
    case '3D000': // invalid_catalog_name
      return `Create the database with "createdb ${client.database ?? ''}"`;
    default:
      return 'Start PostgreSQL';
  }
}

/** Runs `operation` on a dedicated connection. Failure to connect throws a `StartupError`. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause: unknown) => {
      const errorCode = getErrorCode(cause);
      // A host with several addresses fails with an AggregateError that has no message.
      const reason = (cause as Error).message || errorCode;
      throw new StartupError(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(reason)}).\n` +
          `${describeConnectionFix(client, errorCode)}, or set DATABASE_URL, ` +
          `for example to ${EXAMPLE_DATABASE_URL}`,
        { cause }
      );
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

async function assertCanCreateTables(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`SELECT WHERE has_schema_privilege('public', 'CREATE')`);
  if (rowCount === 1) return;
  throw new StartupError(
    `Role ${client.user ?? ''} cannot create tables in database ${client.database ?? ''}.\n` +
      'Make it the owner of that database, or set DATABASE_URL to one that it owns.'
  );
}

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await withConnection(databaseUrl, async dbClient => {
    await assertCanCreateTables(dbClient);
    return runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      // Replicas that start together wait for the one that migrates.
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'migration applied');
}
