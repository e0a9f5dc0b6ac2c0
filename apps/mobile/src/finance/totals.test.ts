import { TRANSACTION_TYPES } from '@homnay/contracts';
import { buildCategoryShares, getCrossRate, getMonthRange, sumAmounts } from '@homnay/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFinanceSession, TEST_RATE_TABLE } from '../../../../test/support/finance';
import { listBudgetStatuses, saveBudget } from './budgets';
import { readSummary } from './totals';
import { listWalletBalances } from './wallets';

const MARCH = getMonthRange('2027-03');
const WALLET_IDS = ['cash', 'bank', 'card'];
const DOLLAR_EXPENSE = { amountMinor: 1000, currency: 'USD', rateToBase: '24000' };

const currencyArbitrary = fc.constantFrom(...Object.keys(TEST_RATE_TABLE.rates));
const transactionArbitrary = fc
  .record({
    type: fc.constantFrom(...TRANSACTION_TYPES),
    categoryKey: fc.constantFrom('gift', 'other', 'transfer', 'deleted', 'custom'),
    walletId: fc.constantFrom(...WALLET_IDS),
    amountMinor: fc.integer({ min: 1, max: 1e8 }),
    currency: currencyArbitrary,
    baseCurrency: currencyArbitrary,
  })
  .map(({ categoryKey, ...fields }) => ({
    ...fields,
    categoryId: `${fields.type}:${categoryKey}`,
    rateToBase: String(getCrossRate(TEST_RATE_TABLE, fields.currency, fields.baseCurrency)),
  }));

it('adds pie slices and wallet totals up to the overall total in any mix of currencies', async () => {
  const transactionLists = fc.array(transactionArbitrary, { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(transactionLists, currencyArbitrary, async (transactions, baseCurrency) => {
      const { db, saveTransactions, setBaseCurrency } = await createFinanceSession();
      await saveTransactions(...transactions);
      await setBaseCurrency(baseCurrency);

      const overall = await readSummary(db, MARCH);
      const shares = buildCategoryShares(overall.expense.categories, 3);
      expect(sumAmounts(shares)).toBe(overall.expense.amountMinor);
      expect(shares.reduce((sum, share) => sum + share.percent, 0)).toBe(
        shares.length > 0 ? 100 : 0
      );

      const summaries = await Promise.all(
        WALLET_IDS.map(walletId => readSummary(db, { ...MARCH, walletId }))
      );
      for (const key of ['income', 'expense', 'net'] as const) {
        expect(sumAmounts(summaries.map(summary => summary[key]))).toBe(overall[key].amountMinor);
      }
    })
  );
});

it('counts a transfer in wallet balances and not in totals', async () => {
  const { db, saveTransactions, saveWallets } = await createFinanceSession();
  await saveWallets({ id: 'bank', name: 'Bank', openingBalanceMinor: 5_000_000 }, {});
  await saveTransactions(
    { walletId: 'bank', categoryId: 'expense:transfer', amountMinor: 2_000_000 },
    { type: 'income', categoryId: 'income:transfer', amountMinor: 2_000_000 },
    { amountMinor: 50_000 }
  );
  expect(await readSummary(db, MARCH)).toMatchObject({
    income: { amountMinor: 0 },
    expense: { amountMinor: 50_000, categories: [{ categoryId: 'expense:food' }] },
    net: { amountMinor: -50_000 },
  });
  expect((await listWalletBalances(db)).map(({ balance }) => balance.amountMinor)).toEqual([
    3_000_000, 1_950_000,
  ]);
});

it("converts a balance into the wallet's currency", async () => {
  const { db, saveTransactions, saveWallets } = await createFinanceSession();
  await saveWallets({ currency: 'USD', openingBalanceMinor: 10_000 });
  await saveTransactions(DOLLAR_EXPENSE, { amountMinor: 50_000 });
  expect(await listWalletBalances(db)).toMatchObject([
    { balance: { amountMinor: 8800, isEstimated: true } },
  ]);
});

it('estimates totals and budgets in a new base currency, and restores them in the old one', async () => {
  const { db, store, saveTransactions, setBaseCurrency } = await createFinanceSession();
  await saveTransactions(DOLLAR_EXPENSE, { amountMinor: 50_001 });
  await saveBudget(store, {
    categoryId: 'expense:food',
    month: '2027-03',
    limitMinor: 2_500_000,
    currency: 'VND',
  });
  const readRows = () =>
    Promise.all(
      (['budget', 'transaction'] as const).map(table => db.selectFrom(table).selectAll().execute())
    );
  const storedRows = await readRows();

  await setBaseCurrency('USD');
  expect((await readSummary(db, MARCH)).expense).toMatchObject({
    amountMinor: 1200,
    isEstimated: true,
  });
  expect(await listBudgetStatuses(db, '2027-03')).toMatchObject([
    { limitMinor: 10_000, remaining: { amountMinor: 8800, isEstimated: true } },
  ]);
  expect(await readRows()).toEqual(storedRows);

  await setBaseCurrency('VND');
  expect((await readSummary(db, MARCH)).expense).toMatchObject({
    amountMinor: 290_001,
    isEstimated: false,
  });
});

it('leaves out and flags an amount that has no rate to the new base currency', async () => {
  const { db, saveTransactions, setBaseCurrency } = await createFinanceSession(null);
  await saveTransactions(DOLLAR_EXPENSE, { amountMinor: 50_000 });
  await setBaseCurrency('USD');
  expect((await readSummary(db, MARCH)).expense).toMatchObject({
    amountMinor: 1000,
    hasMissingRate: true,
  });
});

it('applies a budget to later months until it is changed or removed', async () => {
  const { db, store } = await createFinanceSession();
  for (const [month, limitMinor] of [
    ['2027-02', 100],
    ['2027-04', 200],
    ['2027-06', null],
  ] as const) {
    await saveBudget(store, { categoryId: 'expense:food', month, limitMinor, currency: 'VND' });
  }
  const statusLists = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map(month => listBudgetStatuses(db, `2027-0${month}`))
  );
  expect(statusLists.map(([status]) => status?.limitMinor ?? null)).toEqual([
    null,
    100,
    100,
    200,
    200,
    null,
    null,
  ]);
});
