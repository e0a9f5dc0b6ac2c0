import type { YearMonth } from '@homnay/contracts';

export interface FinanceTables {
  /** The highest threshold, in percent, that a category's spending has passed in a month. */
  budgetAlert: { categoryId: string; month: YearMonth; threshold: number };
}
