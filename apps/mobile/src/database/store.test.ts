import { ENTITIES, type Change } from '@homnay/contracts';
import { describe, expect, it, vi } from 'vitest';

import { buildDelete, buildUpsert, findRecord, selectRecords, type Store } from '.';
import { createTestSession } from '../../../../test/support/phone';
import { buildTestTransaction, buildTestWallet } from '../../../../test/support/records';

const wallet = buildTestWallet();

function pullChange(store: Store, change: Partial<Change>) {
  const defaults = {
    entity: 'wallet',
    id: wallet.id,
    updatedAt: 1,
    deletedAt: null,
    payload: null,
  };
  return store.runTransaction(transaction =>
    transaction.applyPulledChanges([{ ...defaults, ...change } as Change])
  );
}

function listQueue(store: Store) {
  return store.db.selectFrom('pendingSync').selectAll().execute();
}

describe('openStore', () => {
  it.each(ENTITIES)('has a column for every field of %s', async entity => {
    const { store } = await createTestSession();
    await expect(selectRecords(store.db, entity).execute()).resolves.toBeInstanceOf(Array);
  });

  it('seeds the default categories without queueing them', async () => {
    const { store } = await createTestSession();
    expect(await findRecord(store.db, 'category', 'expense:food')).toMatchObject({ name: null });
    expect(await listQueue(store)).toEqual([]);
  });

  it('keeps edits and deletions of default categories across a restart', async () => {
    const session = await createTestSession();
    const food = await selectRecords(session.store.db, 'category')
      .where('id', '=', 'expense:food')
      .executeTakeFirstOrThrow();
    await session.store.writeRecords([
      buildUpsert('category', { ...food, name: 'Eating out' }),
      buildDelete('category', 'expense:gift'),
    ]);

    const { store } = await createTestSession(session);

    expect(await findRecord(store.db, 'category', food.id)).toMatchObject({ name: 'Eating out' });
    expect(await findRecord(store.db, 'category', 'expense:gift')).toBeNull();
  });
});

describe('writeRecords', () => {
  it('round-trips booleans, arrays, nulls and large integers', async () => {
    const { store } = await createTestSession();
    const transaction = buildTestTransaction({
      amountMinor: 99_999_999_999_999,
      isRateEstimated: true,
      note: "'); drop table wallet; -- Phở 🍜",
      lineItems: [{ name: 'Phở', quantity: null, amountMinor: 1 }],
    });
    await store.writeRecords([buildUpsert('transaction', transaction)]);
    expect(await findRecord(store.db, 'transaction', transaction.id)).toEqual(transaction);
  });

  it('commits and emits nothing when one record of a batch is invalid', async () => {
    const { store } = await createTestSession();
    const listener = vi.fn();
    store.commits.subscribe(listener);

    const writes = [
      buildUpsert('wallet', wallet),
      buildUpsert('transaction', buildTestTransaction({ amountMinor: 0 })),
    ];

    await expect(store.writeRecords(writes)).rejects.toThrow('amountMinor');
    expect(await findRecord(store.db, 'wallet', wallet.id)).toBeNull();
    expect(await listQueue(store)).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('queues only the latest edit, with an increasing updatedAt when the clock goes back', async () => {
    const { store, clock } = await createTestSession();
    const firstUpdatedAt = clock.now().getTime();
    await store.writeRecords([buildUpsert('wallet', wallet)]);
    clock.advance(-60_000);
    await store.writeRecords([buildUpsert('wallet', { ...wallet, name: 'Purse' })]);

    expect(await listQueue(store)).toMatchObject([
      { payloadJson: { updatedAt: firstUpdatedAt + 1, payload: { name: 'Purse' } } },
    ]);
  });

  it('keeps a queued deletion when the deleted record is written again', async () => {
    const { store } = await createTestSession();
    await store.writeRecords([buildDelete('wallet', wallet.id), buildUpsert('wallet', wallet)]);
    await store.writeRecords([buildUpsert('wallet', wallet)]);
    expect(await findRecord(store.db, 'wallet', wallet.id)).toBeNull();
    expect(await listQueue(store)).toMatchObject([{ op: 'delete' }]);
  });

  it('writes more records than one statement can bind', async () => {
    const { store } = await createTestSession();
    await store.writeRecords(
      Array.from({ length: 2000 }, (_, index) =>
        buildUpsert('transaction', buildTestTransaction({ id: `t${index}` }))
      )
    );
    expect(await listQueue(store)).toHaveLength(2000);
  });
});

describe('applyPulledChanges', () => {
  it.each([
    { offsetMs: -1, expectedName: 'Cash' },
    { offsetMs: 0, expectedName: 'Pulled' },
    { offsetMs: 1, expectedName: 'Pulled' },
  ])(
    'keeps $expectedName when updatedAt differs by $offsetMs ms',
    async ({ offsetMs, expectedName }) => {
      const { store, clock } = await createTestSession();
      await store.writeRecords([buildUpsert('wallet', wallet)]);
      await pullChange(store, {
        updatedAt: clock.now().getTime() + offsetMs,
        payload: { ...wallet, name: 'Pulled' },
      });
      expect(await findRecord(store.db, 'wallet', wallet.id)).toMatchObject({ name: expectedName });
    }
  );

  it('applies a tombstone that is older than the record', async () => {
    const { store } = await createTestSession();
    await store.writeRecords([buildUpsert('wallet', wallet)]);
    await pullChange(store, { deletedAt: 1 });
    expect(await findRecord(store.db, 'wallet', wallet.id)).toBeNull();
  });
});

describe('runTransaction', () => {
  it('hides uncommitted writes from a concurrent read', async () => {
    const { store } = await createTestSession();
    let concurrentRead;
    const transaction = store.runTransaction(async ({ writeRecords }) => {
      await writeRecords([buildUpsert('wallet', wallet)]);
      concurrentRead = findRecord(store.db, 'wallet', wallet.id);
      await new Promise(resolve => setTimeout(resolve));
      throw new Error('Rolled back');
    });
    await expect(transaction).rejects.toThrow('Rolled back');
    expect(await concurrentRead).toBeNull();
  });

  it('reports the tables that it wrote, and not those that it read', async () => {
    const { store } = await createTestSession();
    const listener = vi.fn();
    store.commits.subscribe(commit => listener([...commit.tables]));
    await store.writeRecords([buildUpsert('wallet', wallet)]);
    expect(listener.mock.calls).toEqual([[expect.arrayContaining(['wallet', 'pendingSync'])]]);
    expect(listener.mock.calls[0]?.[0]).not.toContain('tombstone');
  });
});

describe('trackRead', () => {
  it('reports the tables of joins and subqueries', async () => {
    const { store } = await createTestSession();
    const { tables } = await store.trackRead(db =>
      db
        .selectFrom('transaction')
        .innerJoin('wallet', 'wallet.id', 'transaction.walletId')
        .select('wallet.name')
        .where('categoryId', 'in', db.selectFrom('category').select('id'))
        .execute()
    );
    expect(tables).toEqual(new Set(['transaction', 'wallet', 'category']));
  });
});
