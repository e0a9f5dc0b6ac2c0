import { beforeEach, expect, it } from 'vitest';

import { attachToDuplicate, undoSave } from '../../apps/mobile/src/scan/saveDraft';
import { buildTestTransaction } from '../support/records';
import { buildTestField, buildTestReading } from '../support/scan';
import {
  buildTestPhoto,
  createScanPhone,
  SPLIT_EDITS,
  SPLIT_ITEMS,
  type ScanPhone,
} from './scanPhone';

let phone: ScanPhone;
beforeEach(async () => {
  phone = await createScanPhone();
});

it.each([
  [{}, 'duplicate'],
  [{ date: '2027-03-09' }, 'saved'],
  [{ currency: 'JPY' }, 'saved'],
  [{ amountMinor: 87_001 }, 'saved'],
])('compares with a transaction that differs by %o', async (overrides, expectedOutcome) => {
  await phone.addTypedTransaction({ amountMinor: 87_000, ...overrides });
  expect(await phone.confirmDraft(await phone.addDraft())).toBe(expectedOutcome);
});

it('matches the same image whatever its amount', async () => {
  await phone.confirmDraft(
    await phone.addDraft(buildTestReading({ total: buildTestField(1000) }), buildTestPhoto('same'))
  );
  expect(
    await phone.confirmDraft(await phone.addDraft(buildTestReading(), buildTestPhoto('same')))
  ).toBe('duplicate');
});

it('counts a split as its total and not as its parts', async () => {
  const scanId = await phone.addDraft();
  await phone.editDraft(scanId, SPLIT_EDITS);
  await phone.confirmDraft(scanId);
  expect(await phone.confirmDraft(await phone.addDraft())).toBe('duplicate');
  expect(
    await phone.confirmDraft(
      await phone.addDraft(buildTestReading({ total: buildTestField(60_000) }))
    )
  ).toBe('saved');
});

it('counts a split with excluded items as its printed total', async () => {
  const scanId = await phone.addDraft();
  const items = SPLIT_ITEMS.map(item => ({ ...item, isExcluded: item.name === 'Trà' }));
  await phone.editDraft(scanId, { itemList: { currency: 'VND', items } });
  await phone.confirmDraft(scanId);
  expect(await phone.confirmDraft(await phone.addDraft())).toBe('duplicate');
});

it('prefers an expense to an income of the same amount', async () => {
  await phone.addTypedTransaction({ id: 'a-refund', amountMinor: 87_000, type: 'income' });
  await phone.addTypedTransaction({ id: 'b-lunch', amountMinor: 87_000 });
  expect(await phone.readDraft(await phone.addDraft())).toMatchObject({
    duplicate: { id: 'b-lunch' },
  });
});

it.each([
  [null, 'PHỞ HÒA'],
  ['Quán Hòa', 'Quán Hòa'],
])(
  'attaches to the merchant %s, and restores earlier text on Undo',
  async (merchant, expectedMerchant) => {
    const storedFields = {
      amountMinor: 87_000,
      merchant,
      receiptText: 'Text of a removed photo',
    };
    await phone.addTypedTransaction(storedFields);
    const scanId = await phone.addDraft();
    await phone.runCommand(scanId, attachToDuplicate);
    expect(await phone.listTransactions()).toMatchObject([{ merchant: expectedMerchant }]);
    await Promise.all([phone.runCommand(scanId, undoSave), phone.runCommand(scanId, undoSave)]);
    expect(await phone.listTransactions()).toEqual([buildTestTransaction(storedFields)]);
  }
);

it('attaches a receipt without changing a typed value, and detaches it on Undo', async () => {
  const typedFields = { amountMinor: 50_000, categoryId: 'expense:gift', note: 'For Minh' };
  await phone.addTypedTransaction(typedFields);
  const photo = buildTestPhoto();
  const scanId = await phone.addDraft(buildTestReading(), photo);
  await phone.editDraft(scanId, { total: { amountMinor: 50_000, currency: 'VND' } });
  await phone.runCommand(scanId, attachToDuplicate);
  expect(await phone.listTransactions()).toMatchObject([
    { ...typedFields, source: 'manual', receiptUrl: photo.mediaUrl },
  ]);
  await phone.runCommand(scanId, undoSave);
  expect(await phone.listTransactions()).toEqual([buildTestTransaction(typedFields)]);
});
