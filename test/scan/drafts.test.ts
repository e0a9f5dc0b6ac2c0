import type { EventDraft } from '@homnay/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { listTimeline } from '../../apps/mobile/src/chat/timeline';
import {
  buildDelete,
  buildUpsert,
  selectRecords,
  type ScanEdits,
} from '../../apps/mobile/src/database';
import { findOpenDraft } from '../../apps/mobile/src/scan';
import { attachToDuplicate, undoSave } from '../../apps/mobile/src/scan/saveDraft';
import { deleteObsoleteScans, restoreScan } from '../../apps/mobile/src/scan/scans';
import { buildTestTransaction, buildTestWallet } from '../support/records';
import { buildTestField, buildTestReading } from '../support/scan';
import { buildTestPhoto, createScanPhone } from './scanPhone';

const SPLIT_ITEMS = [
  { name: 'Phở', amountMinor: 60_000, categoryId: null },
  { name: 'Trà', amountMinor: 27_000, categoryId: 'expense:gift' },
].map(item => ({ ...item, quantity: null, isExcluded: false }));
const SPLIT_EDITS: ScanEdits = { itemList: { currency: 'VND', items: SPLIT_ITEMS } };

let phone: Awaited<ReturnType<typeof createScanPhone>>;
beforeEach(async () => {
  phone = await createScanPhone();
});

function addTypedTransaction(overrides: Parameters<typeof buildTestTransaction>[0]) {
  return phone.store.writeRecords([buildUpsert('transaction', buildTestTransaction(overrides))]);
}

describe('confirmDraft', () => {
  it('saves once when it runs twice', async () => {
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
});

describe('duplicates', () => {
  it.each([
    [{}, 'duplicate'],
    [{ date: '2027-03-09' }, 'saved'],
    [{ currency: 'JPY' }, 'saved'],
    [{ amountMinor: 87_001 }, 'saved'],
  ])('compares with a transaction that differs by %o', async (overrides, expectedOutcome) => {
    await addTypedTransaction({ amountMinor: 87_000, ...overrides });
    expect(await phone.confirmDraft(await phone.addDraft())).toBe(expectedOutcome);
  });

  it('matches the same image whatever its amount', async () => {
    await phone.confirmDraft(
      await phone.addDraft(
        buildTestReading({ total: buildTestField(1000) }),
        buildTestPhoto('same')
      )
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
    await addTypedTransaction({ id: 'a-refund', amountMinor: 87_000, type: 'income' });
    await addTypedTransaction({ id: 'b-lunch', amountMinor: 87_000 });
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
      await addTypedTransaction(storedFields);
      const scanId = await phone.addDraft();
      await phone.runCommand(scanId, attachToDuplicate);
      expect(await phone.listTransactions()).toMatchObject([{ merchant: expectedMerchant }]);
      await Promise.all([phone.runCommand(scanId, undoSave), phone.runCommand(scanId, undoSave)]);
      expect(await phone.listTransactions()).toEqual([buildTestTransaction(storedFields)]);
    }
  );

  it('attaches a receipt without changing a typed value, and detaches it on Undo', async () => {
    const typedFields = { amountMinor: 50_000, categoryId: 'expense:gift', note: 'For Minh' };
    await addTypedTransaction(typedFields);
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
});

describe('merchant preferences', () => {
  beforeEach(async () => {
    const wallets = ['Cash', 'Shared', 'Visa'].map(name =>
      buildTestWallet({ id: name.toLowerCase(), name })
    );
    await phone.store.writeRecords(wallets.map(wallet => buildUpsert('wallet', wallet)));
    const scanId = await phone.addDraft(buildTestReading({ paymentMethod: 'cash' }));
    await phone.editDraft(scanId, {
      merchant: 'Phở Hòa Pasteur',
      categoryId: 'expense:entertainment',
      walletId: 'shared',
    });
    await phone.confirmDraft(scanId);
  });

  it('applies one correction to a receipt that is read with other case and diacritics', async () => {
    const scanId = await phone.addDraft(
      buildTestReading({ merchant: buildTestField('Pho Hoa.'), paymentMethod: 'cash' })
    );
    expect(await phone.readDraft(scanId)).toMatchObject({
      merchant: { value: 'Phở Hòa Pasteur' },
      categoryId: 'expense:entertainment',
      wallet: { id: 'shared' },
    });
  });

  it('prefers the wallet that another payment method implies', async () => {
    const scanId = await phone.addDraft(buildTestReading({ paymentMethod: 'card' }));
    expect(await phone.readDraft(scanId)).toMatchObject({ wallet: { id: 'visa' } });
  });

  it('takes no category from a split', async () => {
    const splitId = await phone.addDraft(buildTestReading({ date: buildTestField('2027-03-01') }));
    await phone.editDraft(splitId, { ...SPLIT_EDITS, categoryId: 'expense:health' });
    expect(await phone.confirmDraft(splitId)).toBe('saved');
    expect(await phone.readDraft(await phone.addDraft())).toMatchObject({
      categoryId: 'expense:entertainment',
    });
  });

  it('applies no preference to another merchant', async () => {
    const scanId = await phone.addDraft(
      buildTestReading({ merchant: buildTestField('Phở Thìn'), paymentMethod: 'cash' })
    );
    expect(await phone.readDraft(scanId)).toMatchObject({
      categoryId: 'expense:food',
      wallet: { id: 'cash' },
    });
  });
});

describe('corrections by message', () => {
  it('applies the edits before the command', async () => {
    const scanId = await phone.addDraft(buildTestReading({ total: buildTestField(null) }));
    expect(await phone.applyUpdate(scanId, { edits: {}, command: 'confirm' })).toBe(
      'missingAmount'
    );
    expect(
      await phone.applyUpdate(scanId, { edits: { amountMinor: 54_000 }, command: 'confirm' })
    ).toBe('saved');
    expect(await phone.applyUpdate(scanId, { edits: { amountMinor: 1000 }, command: null })).toBe(
      'closed'
    );
    expect(await phone.listTransactions()).toMatchObject([{ amountMinor: 54_000 }]);
  });

  it('saves a duplicate only after the card has shown its warning', async () => {
    await addTypedTransaction({ amountMinor: 54_000 });
    const scanId = await phone.addDraft();
    expect(
      await phone.applyUpdate(scanId, { edits: { amountMinor: 54_000 }, command: 'confirm' })
    ).toBe('duplicate');
    expect(await phone.applyUpdate(scanId, { edits: {}, command: 'confirm' })).toBe('saved');
  });

  it('moves the draft to the end of the chat, which an edit on the card does not', async () => {
    const [firstId, secondId] = [await phone.addDraft(), await phone.addDraft()];
    await phone.editDraft(firstId, { note: 'Lunch' });
    expect(await listTimeline(phone.store.db, 1)).toMatchObject([{ id: secondId }]);
    await phone.applyUpdate(firstId, { edits: { amountMinor: 54_000 }, command: null });
    expect(await listTimeline(phone.store.db, 1)).toMatchObject([{ id: firstId }]);
  });

  it('keeps the number when the currency changes while the message is in flight', async () => {
    const scanId = await phone.addDraft();
    await phone.editDraft(scanId, { currency: 'USD' });
    await phone.applyUpdate(scanId, { edits: { amountMinor: 54 }, command: null });
    expect(await phone.readDraft(scanId)).toMatchObject({
      currency: { value: 'USD' },
      total: { value: 5400 },
    });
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

  it('restores a discarded draft', async () => {
    const scanId = await phone.addDraft();
    await phone.applyUpdate(scanId, { edits: {}, command: 'discard' });
    expect(await findOpenDraft(phone.store.db)).toBeNull();
    await phone.runCommand(scanId, restoreScan);
    expect(await findOpenDraft(phone.store.db)).toMatchObject({ scanId });
  });

  it('opens the draft that was last edited, and none after a save', async () => {
    const [firstId, secondId] = [await phone.addDraft(), await phone.addDraft()];
    await phone.editDraft(firstId, { currency: 'USD' });
    expect(await findOpenDraft(phone.store.db)).toMatchObject({
      scanId: firstId,
      openDraft: { currency: 'USD' },
    });
    await phone.confirmDraft(secondId);
    expect(await findOpenDraft(phone.store.db)).toBeNull();
  });

  it('opens no draft after a message has saved a record', async () => {
    await phone.addDraft();
    const createdAt = phone.session.clock.now().getTime() + 1;
    const actions = [
      {
        entity: 'transaction' as const,
        recordIds: ['lunch'],
        createdWalletId: null,
        executedAt: createdAt,
      },
    ];
    await phone.store.writeRecords([
      buildUpsert('chatMessage', {
        id: 'reply',
        role: 'assistant',
        text: '',
        template: null,
        actions,
        createdAt,
      }),
    ]);
    expect(await findOpenDraft(phone.store.db)).toBeNull();
  });
});
