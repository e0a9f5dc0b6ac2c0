import type { YearMonth } from '@homnay/contracts';
import { getBudgetId, getYearMonth } from '@homnay/core';

import type { Commit, Database, Store } from '../database';
import { createBackgroundTask, triggerOnEvent, type BackgroundTask } from '../state';
import { listBudgetStatuses, type BudgetStatus } from './budgets';
import { listSavedTransactions } from './commits';

/** Stores the month's thresholds, and resolves with the budgets whose threshold rose. */
async function recalculateMonth(db: Database, month: YearMonth): Promise<BudgetStatus[]> {
  const storedRows = await db
    .selectFrom('budgetAlert')
    .selectAll()
    .where('month', '=', month)
    .execute();
  const storedThresholds = new Map(storedRows.map(row => [row.categoryId, row.threshold]));
  const statuses = await listBudgetStatuses(db, month);
  const rows = statuses.map(({ categoryId, threshold }) => ({ categoryId, month, threshold }));
  await db.deleteFrom('budgetAlert').where('month', '=', month).execute();
  if (rows.length > 0) await db.insertInto('budgetAlert').values(rows).execute();
  return statuses.filter(
    status => status.threshold > (storedThresholds.get(status.categoryId) ?? 0)
  );
}

/** Oldest month first. */
async function recalculateStaleMonths(db: Database): Promise<BudgetStatus[]> {
  const staleRows = await db
    .selectFrom('staleBudgetMonth')
    .select('month')
    .orderBy('month')
    .execute();
  const raisedBudgets: BudgetStatus[] = [];
  for (const { month } of staleRows) raisedBudgets.push(...(await recalculateMonth(db, month)));
  await db.deleteFrom('staleBudgetMonth').execute();
  return raisedBudgets;
}

/**
 * Keeps the stored thresholds current, and reports those that an expense saved on this phone raised.
 * A pull or a changed limit updates them silently.
 */
export function createBudgetMonitor(
  store: Store,
  announceAlerts: (budgets: BudgetStatus[]) => Promise<void>
): BackgroundTask {
  const chargedBudgetIds = new Set<string>();

  function trackCommit(commit: Commit): boolean {
    for (const { categoryId, date } of listSavedTransactions(commit)) {
      chargedBudgetIds.add(getBudgetId(categoryId, getYearMonth(date)));
    }
    return commit.tables.has('transaction') || commit.tables.has('budget');
  }

  async function collectAlerts(db: Database): Promise<BudgetStatus[]> {
    const alerts = (await recalculateStaleMonths(db)).filter(({ categoryId, month }) =>
      chargedBudgetIds.has(getBudgetId(categoryId, month))
    );
    chargedBudgetIds.clear();
    // Moving a category's history can raise every month at once, so only the latest is reported.
    return [...new Map(alerts.map(alert => [alert.categoryId, alert])).values()];
  }

  async function checkBudgets(): Promise<void> {
    await announceAlerts(await store.runTransaction(({ db }) => collectAlerts(db)));
  }

  return createBackgroundTask(checkBudgets, [triggerOnEvent(store.commits, trackCommit)]);
}
