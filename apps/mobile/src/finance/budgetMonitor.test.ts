import type { Transaction } from '@homnay/contracts';
import { expect, it, onTestFinished } from 'vitest';

import { createFinanceSession } from '../../../../test/support/finance';
import { buildTestTransaction } from '../../../../test/support/records';
import { buildDelete } from '../database';
import { createBudgetMonitor } from './budgetMonitor';
import { saveBudget } from './budgets';

const FOOD_BUDGET = {
  categoryId: 'expense:food',
  month: '2027-01',
  limitMinor: 100_000,
  currency: 'VND',
};

async function startMonitor(spentMinor: number) {
  const { store, saveTransactions } = await createFinanceSession();
  await saveBudget(store, FOOD_BUDGET);
  await saveTransactions({ amountMinor: spentMinor });
  const alerts: string[] = [];
  const monitor = createBudgetMonitor(store, async budgets => {
    alerts.push(...budgets.map(({ month, threshold }) => `${month} ${threshold}`));
  });
  onTestFinished(monitor.start());

  async function takeAlerts() {
    await expect.poll(monitor.status.getValue, { interval: 1 }).toBe('idle');
    return alerts.splice(0);
  }

  expect(await takeAlerts()).toEqual([]);
  const saveExpenses = (...expenses: Partial<Transaction>[]) =>
    saveTransactions(...expenses).then(takeAlerts);
  return { store, takeAlerts, saveExpenses };
}

it.each(['manual', 'chat', 'ocr'] as const)(
  'alerts once per threshold for source %s',
  async source => {
    const { saveExpenses } = await startMonitor(70_000);
    expect(await saveExpenses({ source, amountMinor: 15_000 })).toEqual(['2027-03 80']);
    expect(await saveExpenses({ source, amountMinor: 15_000 })).toEqual([]);
    expect(await saveExpenses({ source, amountMinor: 1 })).toEqual(['2027-03 100']);
    expect(await saveExpenses({ source, amountMinor: 1 })).toEqual([]);
  }
);

it('sends only the 100% alert for an expense that passes both thresholds', async () => {
  const { saveExpenses } = await startMonitor(70_000);
  expect(await saveExpenses({ amountMinor: 50_000 })).toEqual(['2027-03 100']);
});

it('resets the threshold when the expense is deleted', async () => {
  const { store, saveExpenses, takeAlerts } = await startMonitor(70_000);
  await saveExpenses({ id: 'dinner', amountMinor: 15_000 });
  await store.writeRecords([buildDelete('transaction', 'dinner')]);
  expect(await takeAlerts()).toEqual([]);
  expect(await saveExpenses({ amountMinor: 10_000 })).toEqual(['2027-03 80']);
});

it.each([{ amountMinor: 1000 }, { date: '2027-02-10' }, { categoryId: 'expense:gift' }])(
  'resets the threshold when the expense is edited to %j',
  async edit => {
    const { saveExpenses } = await startMonitor(70_000);
    await saveExpenses({ id: 'dinner', amountMinor: 15_000 });
    expect(await saveExpenses({ id: 'dinner', amountMinor: 15_000, ...edit })).toEqual([]);
    expect(await saveExpenses({ amountMinor: 10_000 })).toEqual(['2027-03 80']);
  }
);

it('does not repeat a threshold that was passed before it started', async () => {
  const { saveExpenses } = await startMonitor(85_000);
  expect(await saveExpenses({ amountMinor: 1000 })).toEqual([]);
});

it('updates the threshold silently after a pull', async () => {
  const { store, saveExpenses, takeAlerts } = await startMonitor(70_000);
  const { id, ...payload } = buildTestTransaction({ amountMinor: 15_000 });
  await store.runTransaction(({ applyPulledChanges }) =>
    applyPulledChanges([{ entity: 'transaction', id, updatedAt: 1, deletedAt: null, payload }])
  );
  expect(await takeAlerts()).toEqual([]);
  expect(await saveExpenses({ amountMinor: 1000 })).toEqual([]);
});

it('resets the thresholds of later months when the limit is raised', async () => {
  const { store, saveExpenses, takeAlerts } = await startMonitor(150_000);
  await saveBudget(store, { ...FOOD_BUDGET, limitMinor: 200_000 });
  expect(await takeAlerts()).toEqual([]);
  expect(await saveExpenses({ amountMinor: 10_000 })).toEqual(['2027-03 80']);
});

it('reports only the latest month when one commit raises several', async () => {
  const { saveExpenses } = await startMonitor(70_000);
  const expenses = ['2027-02-01', '2027-01-01'].map(date => ({ date, amountMinor: 90_000 }));
  expect(await saveExpenses(...expenses)).toEqual(['2027-02 80']);
});

it('loses no alert when expenses are saved concurrently', async () => {
  const { saveExpenses } = await startMonitor(70_000);
  const alertLists = await Promise.all([
    saveExpenses({ categoryId: 'expense:gift' }),
    saveExpenses({ amountMinor: 15_000 }),
  ]);
  expect(alertLists.flat()).toEqual(['2027-03 80']);
});
