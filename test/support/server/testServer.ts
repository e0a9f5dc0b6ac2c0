import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { VerifyResponse } from '@homnay/contracts';
import { createLogger } from '@homnay/server';

import { startDevServer, type DevServerOptions } from '../../../dev/server';
import { createDevClient, type TestLoginRequest } from '../../../dev/server/client';
import { createFakeClock } from '../../fakes/clock';
import { createApiClient } from './client';
import { createTestDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the development server on a database and a media directory of its own. */
export async function startTestServer(options: DevServerOptions = {}) {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'homnay-media-'));
  const clock = createFakeClock();
  const logLines: string[] = [];
  const logger = createLogger(options.logLevel ?? 'warn', { write: line => logLines.push(line) });
  const server = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory,
    clock,
    logger,
    ...options,
  });
  const dev = createDevClient(server.url);
  const anonymous = createApiClient(server.url);

  /** Creates a session for a new user with AI consent, or another session for `email`. */
  async function signIn(email = generateEmail(), login: Omit<TestLoginRequest, 'email'> = {}) {
    const { token } = await dev.createTestLogin({ email, consents: { ai: true }, ...login });
    const response = await anonymous.send('POST /auth/verify', { token });
    const { sessionToken, account } = response.body as VerifyResponse;
    return {
      id: account.id,
      email,
      sessionToken,
      account,
      ...createApiClient(server.url, sessionToken),
    };
  }

  const fetchInProcess: typeof fetch = async (input, init) =>
    server.app.fetch(new Request(input, init));

  return {
    ...server,
    databaseUrl: database.url,
    mediaDirectory,
    clock,
    logLines,
    dev,
    anonymous,
    signIn,
    fetch: fetchInProcess,
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(mediaDirectory, { force: true, recursive: true })]);
    },
  };
}
