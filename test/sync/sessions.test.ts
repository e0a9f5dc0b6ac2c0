import { afterAll, assert, beforeAll, expect, it } from 'vitest';

import {
  createSessionManager,
  requestSignInLink,
  verifySignInToken,
} from '../../apps/mobile/src/auth';
import { buildUpsert, selectRecords } from '../../apps/mobile/src/database';
import { readSyncBacklog, synchronizeRecords } from '../../apps/mobile/src/sync';
import { createTestServices } from '../support/phone';
import { buildTestWallet } from '../support/records';
import { generateEmail, startTestServer, type TestServer } from '../support/server/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createPhone() {
  const services = createTestServices({ fetch: server.fetch });
  const manager = createSessionManager(services);

  async function requestToken(email: string) {
    await requestSignInLink(services, { email, language: 'en' });
    const [mail] = await server.dev.listMails(email);
    return mail.token;
  }

  async function signIn(email: string) {
    await manager.startSession(await verifySignInToken(services, await requestToken(email)));
    const state = manager.state.getValue();
    assert(state.status === 'signedIn');
    return state.session;
  }

  return { services, manager, requestToken, signIn };
}

it('refuses a link for another address, and leaves it usable on the phone that asked', async () => {
  const [phone, otherPhone] = [createPhone(), createPhone()];
  const token = await otherPhone.requestToken(generateEmail());
  const expectedError = { code: 'link_expired' };

  await expect(verifySignInToken(phone.services, token)).rejects.toMatchObject(expectedError);
  await phone.requestToken(generateEmail());
  await expect(verifySignInToken(phone.services, token)).rejects.toMatchObject(expectedError);

  await expect(verifySignInToken(otherPhone.services, token)).resolves.toHaveProperty('userId');
});

it('keeps unsynced data after a token expires, and hides it from another account', async () => {
  const { manager, signIn } = createPhone();
  const email = generateEmail();
  const session = await signIn(email);
  await session.store.writeRecords([buildUpsert('wallet', buildTestWallet())]);
  await session.api.revokeSession();
  await expect(synchronizeRecords(session)).rejects.toThrow();
  await expect.poll(manager.state.getValue).toEqual({ status: 'signedOut', reason: 'expired' });

  const otherSession = await signIn(generateEmail());
  await synchronizeRecords(otherSession);
  expect(await selectRecords(otherSession.store.db, 'wallet').execute()).toEqual([]);
  await manager.endSession(otherSession, 'signedOut');

  const restoredSession = await signIn(email);
  expect(await readSyncBacklog(restoredSession.store.db)).toMatchObject({ unsyncedCount: 1 });
});

it('wipes a phone whose account was deleted on another phone', async () => {
  const { services, manager, signIn } = createPhone();
  const email = generateEmail();
  const session = await signIn(email);
  await services.notifier.schedule('event', new Date(), 'Dentist', '');
  await (await createPhone().signIn(email)).api.deleteAccount();

  await expect(synchronizeRecords(session)).rejects.toMatchObject({ code: 'account_deleted' });

  await expect.poll(manager.state.getValue).toMatchObject({ reason: 'accountDeleted' });
  expect(services.sqlite.databases.size).toBe(0);
  expect(services.notifier.pending.size).toBe(0);
  await manager.restoreSession();
  expect(manager.state.getValue().status).toBe('signedOut');
});

it('writes nothing for a response that arrives after another user has signed in', async () => {
  const { services, manager, signIn } = createPhone();
  const session = await signIn(generateEmail());
  await session.store.writeRecords([buildUpsert('wallet', buildTestWallet())]);
  const { pullChanges } = session.api;
  let nextSession = session;
  session.api.pullChanges = since =>
    pullChanges(since).finally(async () => {
      await manager.endSession(session, 'signedOut');
      await session.api.revokeSession();
      nextSession = await signIn(generateEmail());
    });

  await expect(synchronizeRecords(session)).rejects.toThrow('destroyed');
  await expect(pullChanges(0)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(manager.state.getValue().status).toBe('signedIn');
  expect(services.sqlite.databases.size).toBe(1);
  expect(await selectRecords(nextSession.store.db, 'wallet').execute()).toEqual([]);
});

it('deletes the database at sign-out although cancelling the notifications fails', async () => {
  const { services, manager, signIn } = createPhone();
  const session = await signIn(generateEmail());
  services.notifier.cancelAll = () => Promise.reject(new Error('Notifier unavailable'));

  await manager.endSession(session, 'signedOut');

  expect(services.sqlite.databases.size).toBe(0);
});

it('leaves a database from a newer release unchanged and asks for an update', async () => {
  const { services, manager, signIn } = createPhone();
  await signIn(generateEmail());
  await manager.suspendSession();
  const [database] = services.sqlite.databases.values();
  database.run('pragma user_version = 1000');

  await manager.restoreSession();

  expect(manager.state.getValue()).toEqual({ status: 'outdated' });
  expect(database.exec('pragma user_version')[0].values).toEqual([[1000]]);
});
