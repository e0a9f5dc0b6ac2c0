import { expect, it } from 'vitest';

import { createFinanceSession } from '../../../../test/support/finance';
import { searchTransactions } from './search';

const { db, t, saveTransactions } = await createFinanceSession();
await saveTransactions(
  { id: 'nfc', date: '2027-03-02', categoryId: 'expense:transport', note: 'Đổ xăng' },
  {
    id: 'nfd',
    date: '2025-11-20',
    categoryId: 'expense:transport',
    note: 'Đổ xăng'.normalize('NFD'),
  },
  {
    id: 'receipt',
    date: '2026-06-09',
    merchant: 'Mộc Lam Coffee',
    receiptText: 'MỘC LAM COFFEE\n2 Bánh chuối nướng 64.000\nGiảm giá 15%',
  }
);

it.each([
  ['do xang', ['nfc', 'nfd']],
  ['  XĂNG  đổ '.normalize('NFD'), ['nfc', 'nfd']],
  ['chuoi', ['receipt']],
  ['chuối moc', ['receipt']],
  ['64.000', ['receipt']],
  ['transport xang', ['nfc', 'nfd']],
  ['chuoi xang', []],
  ['%', ['receipt']],
  ["_ '", []],
  [' ', []],
])('finds %j in %j, newest first', async (text, expectedIds) => {
  const results = await searchTransactions(db, t, { text, limit: 50 });
  expect(results.map(result => result.id)).toEqual(expectedIds);
});

it.each([
  ['lam banh chuoi', '2 Bánh chuối nướng 64.000'],
  ['moc lam', undefined],
])(
  'returns the receipt line for the words of %j that the title lacks',
  async (text, matchedLine) => {
    expect(await searchTransactions(db, t, { text, limit: 50 })).toMatchObject([{ matchedLine }]);
  }
);
