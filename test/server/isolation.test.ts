import { randomUUID } from 'node:crypto';

import { createApp } from '@homnay/server';
import { expect, it } from 'vitest';

import { createFakePurchase } from '../../dev/server/client';
import { createApiClient } from '../support/server/client';
import { readAllTables } from '../support/server/database';
import {
  buildTombstone,
  buildTransactionChange,
  CRASH_REPORT,
  TEXT_ANSWER,
} from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';
import type { TestUser } from '../support/server/testServer';

const PUBLIC_ROUTES = [
  'GET /auth/open',
  'GET /health',
  'GET /rates',
  'POST /auth/link',
  'POST /auth/verify',
];

const server = await startServerForFile({
  normalizePhoto: async image => image,
  answerChatTurn: async ({ request }) => ({ ...TEXT_ANSWER, reply: { text: request.text } }),
});

const owner = await server.signIn();
const [mediaId, requestId] = [randomUUID(), randomUUID()];
const record = buildTransactionChange({ receiptUrl: `/media/${mediaId}` });
const purchase = createFakePurchase('credits_100');
await owner.uploadPhoto(Buffer.from('owner'), mediaId);
await owner.pushItems([record]);
await owner.sendChat({ requestId, text: 'owner' });
await owner.send('POST /billing/verify', purchase);

/** For each route, another user's request with the owner's identifiers. */
const CROSS_USER_REQUESTS: Record<string, (user: TestUser) => Promise<void>> = {
  async 'GET /sync/pull'(user) {
    const { body } = await user.send(`GET /sync/pull?userId=${owner.id}`);
    expect(body).toMatchObject({ changes: [], latestRevision: 0, account: user.account });
  },
  async 'POST /sync/push'(user) {
    await user.pushItems([{ ...buildTombstone(record), userId: owner.id, user_id: owner.id }]);
    expect(await user.pullChanges()).toEqual([buildTombstone(record)]);
  },
  async 'GET /media/:id'(user) {
    await user.pushItems([record]);
    expect((await user.send(`GET /media/${mediaId}`)).status).toBe(404);
  },
  async 'POST /media'(user) {
    await user.uploadPhoto(Buffer.from('other'), mediaId);
    expect((await user.send(`GET /media/${mediaId}`)).bytes.toString()).toBe('other');
  },
  async 'POST /chat'(user) {
    const { body } = await user.sendChat({ requestId, text: 'other' });
    expect(body).toMatchObject({ reply: { text: 'other' }, account: { credits: 29 } });
  },
  async 'POST /billing/verify'(user) {
    expect((await user.send('POST /billing/verify', purchase)).status).toBe(422);
    expect((await user.getAccount()).credits).toBe(30);
  },
  async 'PUT /account/consents/:consent'(user) {
    const request = { isGranted: false, userId: owner.id };
    expect((await user.send('PUT /account/consents/ai', request)).body.id).toBe(user.id);
  },
  async 'POST /diagnostics/crashes'(user) {
    const report = { ...CRASH_REPORT, userId: owner.id };
    expect((await user.send('POST /diagnostics/crashes', report)).status).toBe(204);
  },
  async 'POST /auth/sign-out'(user) {
    expect((await user.send('POST /auth/sign-out', { userId: owner.id })).status).toBe(204);
  },
  async 'DELETE /account'(user) {
    expect((await user.send(`DELETE /account?userId=${owner.id}`)).status).toBe(204);
  },
};

async function readOwnerState() {
  const rows = Object.values(await readAllTables(server.databaseUrl)).flat();
  return {
    rows: rows.filter(row => JSON.stringify(row).includes(owner.id)),
    photo: (await owner.send(`GET /media/${mediaId}`)).bytes.toString(),
  };
}

it('covers every route of the server', () => {
  const routes = createApp(server.services)
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`);
  expect(new Set(routes)).toEqual(new Set([...PUBLIC_ROUTES, ...Object.keys(CROSS_USER_REQUESTS)]));
});

it.each(Object.entries(CROSS_USER_REQUESTS))(
  '%s neither reads nor changes the data of another user',
  async (_route, sendRequest) => {
    const { rows } = await readOwnerState();
    await sendRequest(
      await server.signIn(undefined, { consents: { ai: true, diagnostics: true } })
    );
    expect(await readOwnerState()).toEqual({ rows, photo: 'owner' });
  }
);

it.each(Object.keys(CROSS_USER_REQUESTS))('%s requires a session', async route => {
  const { token: signInToken } = await server.dev.createTestLogin({ email: owner.email });
  for (const token of [undefined, owner.id, signInToken]) {
    expect((await createApiClient(server.url, token).send(route)).status).toBe(401);
  }
});
