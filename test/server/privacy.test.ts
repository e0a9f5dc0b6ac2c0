import { readdir } from 'node:fs/promises';

import { deleteExpiredData, issueSignInToken } from '@homnay/server';
import { describe, expect, it, vi } from 'vitest';

import { createFakePurchase } from '../../dev/server/client';
import { readAllTables } from '../support/server/database';
import { buildTransactionChange, CRASH_REPORT, TEXT_ANSWER } from '../support/server/fixtures';
import { startServerForTest } from '../support/server/hooks';
import { queueOnUserLock } from '../support/server/locks';
import type { TestServer } from '../support/server/testServer';

const PRIVATE_TEXT = 'Pharmacy on Elm Street';

function startServer() {
  return startServerForTest({
    logLevel: 'debug',
    normalizePhoto: async image => image,
    async answerChatTurn({ request }) {
      if (request.inputMode === 'spoken') throw new Error(`Cannot parse\n    at ${request.text}`);
      return { ...TEXT_ANSWER, reply: { text: request.text } };
    },
  });
}

/** Leaves a row in every table, and a file in the media store. */
async function createUsedAccount(server: TestServer) {
  const user = await server.signIn(undefined, { consents: { ai: true, diagnostics: true } });
  const receiptUrl = (await user.uploadPhoto(Buffer.from(PRIVATE_TEXT))).body.url;
  await user.pushItems([buildTransactionChange({ receiptUrl, note: PRIVATE_TEXT })]);
  await user.sendChat({ text: PRIVATE_TEXT });
  await user.send('POST /billing/verify', createFakePurchase('pro_monthly'));
  await user.send('POST /billing/verify', createFakePurchase('credits_100'));
  await user.send('POST /diagnostics/crashes', CRASH_REPORT);
  await user.send('POST /auth/link', { email: user.email });
  return user;
}

describe('DELETE /account', () => {
  it('leaves no data of the user in any table or in the media store', async () => {
    const server = await startServer();
    const user = await createUsedAccount(server);
    expect(Object.values(await readAllTables(server.databaseUrl))).not.toContainEqual([]);
    expect(await readdir(server.mediaDirectory, { recursive: true })).toHaveLength(2);

    expect((await user.send('DELETE /account')).status).toBe(204);

    const { sessions, purchases, ...otherTables } = await readAllTables(server.databaseUrl);
    const hash = expect.stringMatching(/^[\w-]{43}$/);
    expect(Object.values(otherTables).flat()).toEqual([]);
    expect(sessions).toEqual([{ token_hash: hash, user_id: null, expires_at: expect.any(Date) }]);
    expect(purchases).toEqual([
      { transaction_hash: hash, user_id: null, product_id: 'credits_100' },
    ]);
    expect(await readdir(server.mediaDirectory)).toEqual([]);
  });

  it('answers 410 to the other phones, even years later and after a new sign-up', async () => {
    const server = await startServer();
    const user = await createUsedAccount(server);
    const otherPhone = await server.signIn(user.email);
    await user.send('DELETE /account');
    expect((await user.send('DELETE /account')).status).toBe(410);

    server.clock.set('2099-01-01');
    await deleteExpiredData(server.services);
    const successor = await server.signIn(user.email);

    expect(successor.id).not.toBe(user.id);
    expect(await successor.pullChanges()).toEqual([]);
    expect((await otherPhone.pushItems([buildTransactionChange()])).status).toBe(410);
  });

  it('keeps the account for a retry when the media store fails', async () => {
    const server = await startServer();
    const user = await createUsedAccount(server);
    vi.spyOn(server.services.mediaStore, 'deleteUserFiles').mockRejectedValueOnce(new Error('EIO'));

    expect((await user.send('DELETE /account')).status).toBe(500);
    expect(await user.pullChanges()).toHaveLength(1);
    expect((await user.send('DELETE /account')).status).toBe(204);
  });

  it('leaves no row from concurrent chats and pushes', async () => {
    const server = await startServer();
    const user = await server.signIn();

    const responses = await queueOnUserLock(server, user.id, [
      () => user.sendChat(),
      () => user.send('DELETE /account'),
      () => user.pushItems([buildTransactionChange()]),
      () => user.sendChat(),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 204, 410, 410]);
    expect(JSON.stringify(await readAllTables(server.databaseUrl))).not.toContain(user.id);
  });

  it('lets a concurrent sign-in create a new account', async () => {
    const server = await startServer();
    const user = await server.signIn();

    const [deletion, signIn] = await queueOnUserLock(server, user.id, [
      () => user.send('DELETE /account'),
      async () => {
        const token = await issueSignInToken(server.services, user.email);
        return server.anonymous.send('POST /auth/verify', { token });
      },
    ]);

    expect([deletion.status, signIn.status]).toEqual([204, 200]);
    expect(signIn.body.account.id).not.toBe(user.id);
  });

  it('leaves no file from an upload that was in progress', async () => {
    const server = await startServerForTest({
      normalizePhoto: image => user.send('DELETE /account').then(() => image),
    });
    const user = await server.signIn();

    expect((await user.uploadPhoto(Buffer.from('image'))).status).toBe(410);
    expect(await readdir(server.mediaDirectory)).toEqual([]);
  });
});

it('stores tokens only as hashes, and deletes what has expired', async () => {
  const server = await startServer();
  const user = await createUsedAccount(server);
  const tables = JSON.stringify(await readAllTables(server.databaseUrl));
  expect(tables).not.toContain(user.sessionToken);
  expect(tables).not.toContain(server.inbox.listMails()[0].token);

  server.clock.set('2099-01-01');
  await deleteExpiredData(server.services);
  expect(await readAllTables(server.databaseUrl)).toMatchObject({
    chat_replies: [],
    crash_reports: [],
    rate_limits: [],
    sessions: [],
    sign_in_tokens: [],
  });
});

it('logs no token, address or user text, even when a request fails', async () => {
  const server = await startServer();
  const user = await createUsedAccount(server);
  const { link, token } = server.inbox.listMails()[0];
  await fetch(link);
  await user.send(`GET /${token}`);
  await user.send('POST /auth/verify', { token });
  await user.send('POST /chat', undefined, { body: `{"text": ${PRIVATE_TEXT}` });
  await user.sendChat({ text: PRIVATE_TEXT, inputMode: 'spoken' });
  // PostgreSQL quotes the failing row in a constraint error.
  await server.services.database.$executeRaw`ALTER TABLE records ADD CHECK (id = '') NOT VALID`;
  await user.pushItems([buildTransactionChange({ note: PRIVATE_TEXT })]);

  const log = server.logLines.join('');
  expect(log.match(/"status":500/g)).toHaveLength(2);
  expect(log).toContain('"route":"/auth/open"');
  expect(log).toContain('privacy.test.ts');
  for (const secret of [token, user.sessionToken, user.email, PRIVATE_TEXT, 'amountMinor']) {
    expect(log).not.toContain(secret);
  }
});
