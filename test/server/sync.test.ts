import { pullResponseSchema } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { buildList, buildTombstone, buildTransactionChange } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';

const server = await startServerForFile();

describe('push', () => {
  const older = buildTransactionChange({ id: 'a', updatedAt: 10, note: 'older' });
  const tied = buildTransactionChange({ id: 'a', updatedAt: 10, note: 'tied' });
  const newer = buildTransactionChange({ id: 'a', updatedAt: Number.MAX_SAFE_INTEGER });
  const tombstone = buildTombstone(older, 5);

  it.each([
    ['a greater updatedAt', [older, newer], newer],
    ['the stored version over a smaller updatedAt', [newer, older], newer],
    ['the stored version over an equal updatedAt', [older, tied], older],
    ['an older tombstone over a live record', [newer, tombstone], tombstone],
    ['a tombstone over a later edit', [tombstone, newer], tombstone],
  ])('keeps %s, in separate pushes and within one', async (_name, versions, expected) => {
    const [sequentialUser, batchUser] = [await server.signIn(), await server.signIn()];
    for (const version of versions) await sequentialUser.pushItems([version]);
    await batchUser.pushItems(versions);

    expect(await sequentialUser.pullChanges()).toEqual([expected]);
    expect(await batchUser.pullChanges()).toEqual([expected]);
  });

  it('changes nothing when it is repeated', async () => {
    const user = await server.signIn();
    await user.pushItems([older]);
    const { cursor } = await user.pullPage(0);

    expect((await user.pushItems([older])).body).toEqual({ rejected: [] });
    expect(await user.pullPage(cursor)).toMatchObject({
      changes: [],
      cursor,
      latestRevision: cursor,
    });
  });

  it('rejects invalid items by index and stores the others', async () => {
    const user = await server.signIn();
    const { body } = await user.pushItems([
      buildTransactionChange({ amountMinor: -1 }),
      older,
      { ...older, entity: 'account', payload: { credits: 9999 } },
      null,
    ]);

    expect(body.rejected).toEqual([
      { index: 0, reason: expect.stringContaining('payload.amountMinor') },
      { index: 2, reason: expect.stringContaining('entity') },
      { index: 3, reason: expect.any(String) },
    ]);
    expect(await user.pullChanges()).toEqual([older]);
  });

  it.each(['profile', 'waterSettings', 'relationship', 'conversationSummary', 'budget'])(
    'rejects a tombstone for %s, whose id must stay writable',
    async entity => {
      const user = await server.signIn();
      const { body } = await user.pushItems([{ ...tombstone, entity, id: entity }]);
      expect(body.rejected).toEqual([{ index: 0, reason: expect.stringContaining('deletedAt') }]);
      expect(await user.pullChanges()).toEqual([]);
    }
  );

  it('stores no payload with a tombstone', async () => {
    const user = await server.signIn();
    await user.pushItems([older]);
    await user.pushItems([{ ...tombstone, payload: older.payload }]);
    const rows = await server.services.database.syncRecord.findMany({ where: { userId: user.id } });
    expect(rows).toMatchObject([{ payload: null, payloadBytes: 0 }]);
  });

  it.each([
    [`'); DROP TABLE records; -- "\\u0000" $1 🍜`, `'); DROP TABLE records; -- "\\u0000" $1 🍜`],
    ['a\0b\ud83c', 'ab'],
    ['Đổ xăng'.normalize('NFD'), 'Đổ xăng'],
  ])('stores the note %j as text', async (note, expectedNote) => {
    const user = await server.signIn();
    await user.pushItems([buildTransactionChange({ note })]);
    expect(await user.pullChanges()).toMatchObject([{ payload: { note: expectedNote } }]);
  });
});

describe('pull', () => {
  it('returns the account with an empty page', async () => {
    const user = await server.signIn();
    expect(pullResponseSchema.parse(await user.pullPage(0))).toEqual({
      changes: [],
      cursor: 0,
      latestRevision: 0,
      account: user.account,
    });
  });

  it('bounds a page at 1,000 records', async () => {
    const user = await server.signIn();
    for (let batch = 0; batch < 3; batch++) {
      await user.pushItems(buildList(400, () => buildTransactionChange()));
    }
    const page = await user.pullPage(0);
    expect(page.changes).toHaveLength(1000);
    expect(await user.pullChanges(page.cursor)).toHaveLength(200);
  });

  it('bounds a page of large records at about 1 MiB', async () => {
    const user = await server.signIn();
    const changes = buildList(60, () =>
      buildTransactionChange({ receiptText: 'ở'.repeat(20_000) })
    );
    await user.pushItems(changes);

    expect((await user.send('GET /sync/pull')).bytes.length).toBeLessThan(1.1 * 1024 * 1024);
    expect(await user.pullChanges()).toEqual(changes);
  });

  it('skips no record while 8 writers push concurrently', async () => {
    const user = await server.signIn();
    let isWriting = true;
    const writers = Promise.all(
      buildList(8, async () => {
        for (let count = 0; count < 20; count++) await user.pushItems([buildTransactionChange()]);
      })
    ).finally(() => (isWriting = false));

    const changes = [];
    let cursor = 0;
    while (isWriting) {
      const page = await user.pullPage(cursor);
      changes.push(...page.changes);
      cursor = page.cursor;
    }
    await writers;
    changes.push(...(await user.pullChanges(cursor)));

    expect(changes).toHaveLength(160);
    expect(new Set(changes.map(({ id }) => id)).size).toBe(160);
  });
});
