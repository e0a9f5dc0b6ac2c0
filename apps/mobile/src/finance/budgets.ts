import type { CurrencyCode, Payload, YearMonth } from '@homnay/contracts';
import {
  addTotals,
  estimateTotal,
  getBudgetId,
  getBudgetThreshold,
  getMonthRange,
  negateTotal,
  type BudgetThreshold,
  type BudgetUsage,
  type Money,
  type Total,
} from '@homnay/core';

import { buildUpsert, type DatabaseReader, type Store } from '../database';
import { readRateContext } from './rateCache';
import { readSummary } from './totals';

/** A category's budget in one month. The amounts are in `currency`, the current base currency. */
export interface BudgetStatus extends BudgetUsage {
  categoryId: string;
  month: YearMonth;
  currency: CurrencyCode;
  /** Negative when the budget is exceeded. */
  remaining: Total;
  threshold: BudgetThreshold;
}

/** A category's limit in `month` is the latest one that was set up to that month. */
function listLimits(
  db: DatabaseReader,
  month: YearMonth
): Promise<(Money & { categoryId: string })[]> {
  return db
    .selectFrom('budget')
    .innerJoin('category', 'category.id', 'budget.categoryId')
    .select(['categoryId', 'limitMinor as amountMinor', 'currency'])
    .where('limitMinor', 'is not', null)
    .where('month', '=', builder =>
      builder
        .selectFrom('budget as version')
        .select(({ fn }) => fn.max('version.month').as('month'))
        .whereRef('version.categoryId', '=', 'budget.categoryId')
        .where('version.month', '<=', month)
    )
    .orderBy('categoryId')
    .$narrowType<{ amountMinor: number }>()
    .execute();
}

export async function listBudgetStatuses(
  db: DatabaseReader,
  month: YearMonth
): Promise<BudgetStatus[]> {
  const limits = await listLimits(db, month);
  if (limits.length === 0) return [];

  const { rateTable } = await readRateContext(db);
  const { currency, expense } = await readSummary(db, getMonthRange(month));
  return limits.map(({ categoryId, ...storedLimit }) => {
    const limit = estimateTotal(storedLimit, currency, rateTable);
    const spent = addTotals(expense.categories.filter(total => total.categoryId === categoryId));
    const remaining = addTotals([limit, negateTotal(spent)]);
    const usage = { limitMinor: limit.amountMinor, spentMinor: spent.amountMinor };
    const threshold = limit.hasMissingRate ? 0 : getBudgetThreshold(usage);
    return { ...usage, categoryId, month, currency, remaining, threshold };
  });
}

export function saveBudget(store: Store, budget: Payload<'budget'>): Promise<void> {
  const id = getBudgetId(budget.categoryId, budget.month);
  return store.writeRecords([buildUpsert('budget', { ...budget, id })]);
}
