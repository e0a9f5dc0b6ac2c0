import { readFile } from 'node:fs/promises';

import { changeSchema, ENTITIES, PAYLOAD_SCHEMAS } from '@homnay/contracts';
import initSqlJs from 'sql.js';
import { assert, beforeAll, expect, it } from 'vitest';

import { listTimeline } from '../../apps/mobile/src/chat/timeline';
import { findRecord, openStore, type DatabaseReader } from '../../apps/mobile/src/database';
import { readAccount } from '../../apps/mobile/src/profile';
import { findOpenDraft } from '../../apps/mobile/src/scan';
import { readDraft } from '../../apps/mobile/src/scan/readDraft';
import { findScan } from '../../apps/mobile/src/scan/scans';
import { readSyncBacklog } from '../../apps/mobile/src/sync';
import { createSqlJsConnection } from '../../dev/sqlJsConnection';
import { createFakeClock } from '../fakes/clock';
import expectedRecords from './release-0.1.0.json';

let db: DatabaseReader;

beforeAll(async () => {
  const database = new (await initSqlJs()).Database();
  database.exec(await readFile(new URL('release-0.1.0.sql', import.meta.url), 'utf8'));
  ({ db } = await openStore(createSqlJsConnection(database), createFakeClock()));
});

it.each(ENTITIES)('opens the %s records of release 0.1.0 whole and valid', async entity => {
  expect.hasAssertions();
  for (const expectedRecord of expectedRecords[entity]) {
    const record = await findRecord(db, entity, expectedRecord.id);
    expect(record).toMatchObject(expectedRecord);
    expect(PAYLOAD_SCHEMAS[entity].safeParse(record).error).toBeUndefined();
  }
});

it('keeps unsynced changes, an upload, a deletion and a revoked consent', async () => {
  const queue = await db.selectFrom('pendingSync').select('payloadJson').orderBy('id').execute();
  expect(queue.map(item => changeSchema.parse(item.payloadJson).entity)).toEqual([
    'category',
    'transaction',
  ]);
  expect(await readSyncBacklog(db)).toMatchObject({ unsyncedCount: 3 });
  expect(await findRecord(db, 'category', 'expense:gift')).toBeNull();
  expect(await readAccount(db)).toMatchObject({ credits: 10, consents: { ai: false } });
});

it('keeps an edited draft and an unanswered message', async () => {
  const scan = await findScan(db, (await findOpenDraft(db))?.scanId ?? '');
  assert(scan);
  expect(await readDraft(db, scan)).toMatchObject({
    merchant: { value: 'PHỞ HÒA' },
    total: { value: 54_000 },
  });
  expect(await listTimeline(db, 10)).toContainEqual(
    expect.objectContaining({ kind: 'outgoing', text: 'hôm qua' })
  );
});
