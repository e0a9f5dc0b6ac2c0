import type { EventDraft } from '@homnay/contracts';
import { beforeEach, expect, it } from 'vitest';

import { buildDelete, selectRecords } from '../../apps/mobile/src/database';
import { undoSave } from '../../apps/mobile/src/scan/saveDraft';
import { deleteObsoleteScans } from '../../apps/mobile/src/scan/scans';
import { buildTestField, buildTestReading } from '../support/scan';
import { createScanPhone, SPLIT_EDITS, type ScanPhone } from './scanPhone';

let phone: ScanPhone;
beforeEach(async () => {
  phone = await createScanPhone();
});

it('saves once when Confirm runs twice', async () => {
  const scanId = await phone.addDraft();
  expect(await Promise.all([phone.confirmDraft(scanId), phone.confirmDraft(scanId)])).toEqual([
    'saved',
    'closed',
  ]);
  expect(await phone.listTransactions()).toMatchObject([
    { amountMinor: 87_000, source: 'ocr', receiptText: 'PHỞ HÒA\nTổng 87.000', splitId: null },
  ]);
});

it('reverts every part of a split with one Undo, and saves the same split again', async () => {
  const scanId = await phone.addDraft();
  await phone.editDraft(scanId, SPLIT_EDITS);
  await phone.confirmDraft(scanId);
  await phone.runCommand(scanId, undoSave);
  expect(await phone.listTransactions()).toEqual([]);
  await phone.confirmDraft(scanId);
  expect(await phone.listTransactions()).toMatchObject([
    { amountMinor: 60_000, categoryId: 'expense:food', lineItems: [{ name: 'Phở' }] },
    { amountMinor: 27_000, categoryId: 'expense:gift', lineItems: [{ name: 'Trà' }] },
  ]);
});

it('needs a typed rate when none is cached', async () => {
  const scanId = await phone.addDraft(buildTestReading({ currency: buildTestField('USD') }));
  expect(await phone.confirmDraft(scanId)).toBe('missingRate');
  const rate = {
    currency: 'USD',
    baseCurrency: 'VND',
    rateToBase: '25000',
    isRateEstimated: false,
  };
  await phone.editDraft(scanId, { rate });
  await phone.confirmDraft(scanId);
  expect(await phone.listTransactions()).toMatchObject([rate]);
});

it('offers the printed numbers when text is made a transaction', async () => {
  const { image, defects, rows } = buildTestReading();
  const scanId = await phone.addDraft({ kind: 'text', image, defects, rows });
  expect(await phone.readDraft(scanId)).toBeNull();
  await phone.editDraft(scanId, { isTransaction: true });
  expect(await phone.readDraft(scanId)).toMatchObject({
    blocker: 'missingAmount',
    total: { candidates: [{ value: 87_000 }] },
  });
});

it('saves an event without a time as all-day, and warns of a second copy', async () => {
  const { image, defects, rows, date, dates } = buildTestReading();
  const reading: EventDraft = {
    kind: 'event',
    image,
    defects,
    rows,
    date,
    dates,
    title: buildTestField('Concert'),
    time: buildTestField(null),
  };
  await phone.confirmDraft(await phone.addDraft(reading));
  expect(await phone.confirmDraft(await phone.addDraft(reading))).toBe('duplicate');
  expect(await selectRecords(phone.store.db, 'event').execute()).toMatchObject([
    { title: 'Concert', start: '2027-03-10T00:00', allDay: true },
  ]);
});

it('deletes a saved scan only after its transaction is deleted', async () => {
  const [savedId, openId] = [await phone.addDraft(), await phone.addDraft()];
  await phone.confirmDraft(savedId);
  await phone.store.runTransaction(({ db }) => deleteObsoleteScans(db));
  expect(await phone.findScan(savedId)).not.toBeNull();

  const [{ id }] = await phone.listTransactions();
  await phone.store.writeRecords([buildDelete('transaction', id)]);
  await phone.store.runTransaction(({ db }) => deleteObsoleteScans(db));

  expect(await phone.findScan(savedId)).toBeNull();
  expect(await phone.findScan(openId)).not.toBeNull();
});
