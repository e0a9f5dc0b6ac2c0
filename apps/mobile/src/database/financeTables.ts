import type { RateTable, YearMonth } from '@homnay/contracts';
import type { BudgetThreshold } from '@homnay/core';

import type { JsonColumn } from './rowCodec';

export interface FinanceTables {
  /** The highest threshold that a category's spending has passed in a month. */
  budgetAlert: { categoryId: string; month: YearMonth; threshold: BudgetThreshold };
  /** Months whose `budgetAlert` rows need recalculating. SQL triggers insert them. */
  staleBudgetMonth: { month: YearMonth };
  /** One row. Not a `localValue`, because every sync writes that table and would rerun the totals. */
  rateCache: { id: 1; rateTableJson: JsonColumn<RateTable> };
}
