import { beforeEach, expect, it } from 'vitest';

import { listTimeline } from '../../apps/mobile/src/chat/timeline';
import { buildUpsert } from '../../apps/mobile/src/database';
import { findOpenDraft } from '../../apps/mobile/src/scan';
import { restoreScan } from '../../apps/mobile/src/scan/scans';
import { buildTestField, buildTestReading } from '../support/scan';
import { createScanPhone, type ScanPhone } from './scanPhone';

let phone: ScanPhone;
beforeEach(async () => {
  phone = await createScanPhone();
});

it('applies the edits before the command', async () => {
  const scanId = await phone.addDraft(buildTestReading({ total: buildTestField(null) }));
  expect(await phone.applyUpdate(scanId, { edits: {}, command: 'confirm' })).toBe('missingAmount');
  expect(
    await phone.applyUpdate(scanId, { edits: { amountMinor: 54_000 }, command: 'confirm' })
  ).toBe('saved');
  expect(await phone.applyUpdate(scanId, { edits: { amountMinor: 1000 }, command: null })).toBe(
    'closed'
  );
  expect(await phone.listTransactions()).toMatchObject([{ amountMinor: 54_000 }]);
});

it('saves a duplicate only after the card has shown its warning', async () => {
  await phone.addTypedTransaction({ amountMinor: 54_000 });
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
