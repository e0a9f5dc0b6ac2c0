import type { YearMonth } from '@homnay/contracts';

import type { BudgetStatus } from './budgets';

const ID_PREFIX = 'budget';

export function formatBudgetAlertId({ month, categoryId, threshold }: BudgetStatus): string {
  return [ID_PREFIX, month, categoryId, threshold].join(':');
}

/** Returns null for the id of any other notification. */
export function parseBudgetAlertId(id: string): { month: YearMonth } | null {
  const [prefix, month] = id.split(':');
  return prefix === ID_PREFIX && month ? { month } : null;
}
