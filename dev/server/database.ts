import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { getErrorCode, StartupError, withConnection } from '@homnay/server';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_DATABASE_CODE = '3D000';
/** Another process created the database first. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** Returns `DATABASE_URL`, or the local server with the role of the operating system's user. */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`)
  );
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/homnay_dev${query}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  // `URL` cannot parse a socket address such as postgresql://user@/homnay?host=/tmp.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs a statement about the database at `databaseUrl`, from the same server's `postgres`. */
async function runAdminStatement(
  databaseUrl: string,
  buildStatement: (identifier: string) => string
): Promise<void> {
  const { database = '' } = new pg.Client(databaseUrl);
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(buildStatement(pg.escapeIdentifier(database)))
  );
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runAdminStatement(
      databaseUrl,
      name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`
    );
  } catch (error) {
    if (error instanceof StartupError) throw error;
    if (DUPLICATE_DATABASE_CODES.includes(getErrorCode(error) ?? '')) return;
    throw new StartupError(
      `Cannot create the database (${String(error)}).\n` +
        'Give the role CREATEDB, or set DATABASE_URL to a database that exists.'
    );
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, () => Promise.resolve());
  } catch (error) {
    const isMissing =
      error instanceof StartupError && getErrorCode(error.cause) === MISSING_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(databaseUrl, name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
