import { LIMITS } from '@homnay/contracts';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { buildDelete, buildUpsert, selectRecords } from '../../apps/mobile/src/database';
import { readAccount, setConsent } from '../../apps/mobile/src/profile';
import { hasSkippedChanges, readSyncBacklog, synchronizeRecords } from '../../apps/mobile/src/sync';
import {
  connectPhone,
  dropResponse,
  type ConnectedPhone,
  type Interceptor,
} from '../support/connectPhone';
import { dropRequest } from '../support/phone';
import { buildTestTransaction } from '../support/records';
import { generateEmail, startTestServer, type TestServer } from '../support/server/testServer';

const transaction = buildTestTransaction();

let server: TestServer;
let email: string;
let phone: ConnectedPhone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  email = generateEmail();
  phone = await connectPhone(server, email);
});

function respondWithStatus(status: number): Interceptor {
  return async () => new Response('<html>', { status });
}

function saveTransaction({ store }: ConnectedPhone, overrides = {}) {
  return store.writeRecords([buildUpsert('transaction', { ...transaction, ...overrides })]);
}

async function pullTransactions(existingPhone?: ConnectedPhone) {
  const pullingPhone = existingPhone ?? (await connectPhone(server, email));
  await synchronizeRecords(pullingPhone);
  return selectRecords(pullingPhone.store.db, 'transaction').execute();
}

it('removes a record everywhere when it is undone while its create is in flight', async () => {
  await saveTransaction(phone);
  phone.interceptors.set('/sync/push', async forwardRequest => {
    await phone.store.writeRecords([buildDelete('transaction', transaction.id)]);
    return forwardRequest();
  });
  expect(await pullTransactions(phone)).toEqual([]);
  expect(await pullTransactions()).toEqual([]);
});

it('gives a new phone no row for a deleted record', async () => {
  await saveTransaction(phone);
  await synchronizeRecords(phone);
  await phone.store.writeRecords([buildDelete('transaction', transaction.id)]);
  await synchronizeRecords(phone);
  expect(await pullTransactions()).toEqual([]);
});

it('stores one row when a push is retried after a lost response', async () => {
  await saveTransaction(phone);
  phone.interceptors.set('/sync/push', dropResponse);
  await expect(synchronizeRecords(phone)).rejects.toMatchObject({ code: 'unreachable' });
  const queue = phone.store.db.selectFrom('pendingSync').select('tries');
  expect(await queue.execute()).toEqual([{ tries: 1 }]);

  await synchronizeRecords(phone);

  expect(await queue.execute()).toEqual([]);
  expect(await pullTransactions()).toEqual([transaction]);
});

it('keeps the later edit when the first phone has a clock one year ahead', async () => {
  const skewedPhone = await connectPhone(server, email, 365 * 24 * 60 * 60_000);
  await saveTransaction(skewedPhone, { note: 'first' });
  await synchronizeRecords(skewedPhone);
  await synchronizeRecords(phone);
  await saveTransaction(phone, { note: 'second' });

  expect(await pullTransactions(phone)).toMatchObject([{ note: 'second' }]);
  expect(await pullTransactions(skewedPhone)).toMatchObject([{ note: 'second' }]);
});

it('keeps a rejected item and sends the items behind it', async () => {
  await saveTransaction(phone, { id: 'invalid' });
  const invalidChange = {
    entity: 'transaction',
    id: 'invalid',
    updatedAt: 1,
    deletedAt: null,
    payload: {},
  };
  await phone.store.runTransaction(({ db }) =>
    db
      .updateTable('pendingSync')
      .set({ payloadJson: JSON.stringify(invalidChange) })
      .execute()
  );
  await saveTransaction(phone);

  await synchronizeRecords(phone);

  expect(await readSyncBacklog(phone.store.db)).toMatchObject({
    unsyncedCount: 1,
    rejectedChanges: [invalidChange],
  });
  expect(await pullTransactions()).toEqual([transaction]);
});

it('splits a queue that exceeds the item and byte limits of a push', async () => {
  const receiptText = 'ệ'.repeat(LIMITS.receiptTextLength);
  const recordCount = LIMITS.pushItemCount + 100;
  await phone.store.writeRecords(
    Array.from({ length: recordCount }, (_, index) =>
      buildUpsert('transaction', {
        ...transaction,
        id: `t${index}`,
        ...(index < 80 && { receiptText }),
      })
    )
  );
  await synchronizeRecords(phone);
  expect(await pullTransactions()).toHaveLength(recordCount);
});

it('shrinks the batch until it passes the body limit of a proxy', async () => {
  const receiptText = 'a'.repeat(LIMITS.receiptTextLength);
  for (const id of ['a', 'b', 'c']) await saveTransaction(phone, { id, receiptText });
  const { pushChanges } = phone.api;
  phone.api.pushChanges = items => {
    if (items.length > 2) phone.interceptors.set('/sync/push', respondWithStatus(413));
    return pushChanges(items);
  };

  await expect
    .poll(() => synchronizeRecords(phone), { interval: 1, timeout: 10_000 })
    .toBeUndefined();

  expect(await pullTransactions()).toHaveLength(3);
});

it('pulls although the revocation and the push before it fail', async () => {
  const otherPhone = await connectPhone(server, email);
  await saveTransaction(otherPhone, { id: 'remote' });
  await synchronizeRecords(otherPhone);
  await saveTransaction(phone);
  await setConsent(phone, 'ai', false);
  phone.interceptors.set('/account/consents/ai', respondWithStatus(500));
  phone.interceptors.set('/sync/push', respondWithStatus(500));

  await expect(synchronizeRecords(phone)).rejects.toMatchObject({ code: 'upstream_failed' });

  expect(await selectRecords(phone.store.db, 'transaction').execute()).toHaveLength(2);
  expect((await readAccount(phone.store.db))?.consents.ai).toBe(false);
});

it('skips a change that it cannot parse, and pulls it again after an app update', async () => {
  await saveTransaction(phone, { id: 'newer' });
  await saveTransaction(phone);
  await synchronizeRecords(phone);
  const oldPhone = await connectPhone(server, email);
  oldPhone.interceptors.set('/sync/pull', async forwardRequest => {
    const body = await (await forwardRequest()).text();
    return new Response(body.replace('"manual"', '"bankImport"'));
  });

  await synchronizeRecords(oldPhone);
  expect(await pullTransactions(oldPhone)).toEqual([transaction]);
  expect(await hasSkippedChanges(oldPhone.store.db)).toBe(true);

  oldPhone.appInfo.version = '0.0.1';
  expect(await pullTransactions(oldPhone)).toHaveLength(2);
  expect(await hasSkippedChanges(oldPhone.store.db)).toBe(false);
});

it('sends a consent that is granted and revoked again while its revocation is in flight', async () => {
  await setConsent(phone, 'ai', false);
  phone.interceptors.set('/account/consents/ai', forwardRequest =>
    forwardRequest().finally(async () => {
      await setConsent(phone, 'ai', true);
      await setConsent(phone, 'ai', false);
    })
  );
  await synchronizeRecords(phone);
  await synchronizeRecords(phone);
  expect((await phone.api.pullChanges(0)).account.consents.ai).toBe(false);
});

it('applies a revoked consent at once and sends it with a later sync', async () => {
  await synchronizeRecords(phone);
  await setConsent(phone, 'ai', false);
  phone.interceptors.set('/account/consents/ai', dropRequest);
  await expect(synchronizeRecords(phone)).rejects.toMatchObject({ code: 'unreachable' });
  expect((await readAccount(phone.store.db))?.consents.ai).toBe(false);

  await synchronizeRecords(phone);

  expect((await phone.api.pullChanges(0)).account.consents.ai).toBe(false);
});

it('keeps a consent that is granted while a pull is in flight', async () => {
  await synchronizeRecords(phone);
  phone.interceptors.set('/sync/pull', forwardRequest =>
    forwardRequest().finally(() => setConsent(phone, 'diagnostics', true))
  );
  await synchronizeRecords(phone);
  expect((await readAccount(phone.store.db))?.consents.diagnostics).toBe(true);
});
