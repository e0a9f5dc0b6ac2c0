import { beforeEach, expect, it } from 'vitest';

import { buildUpsert } from '../../apps/mobile/src/database';
import { buildTestWallet } from '../support/records';
import { buildTestField, buildTestReading } from '../support/scan';
import { createScanPhone, SPLIT_EDITS, type ScanPhone } from './scanPhone';

let phone: ScanPhone;
beforeEach(async () => {
  phone = await createScanPhone();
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
