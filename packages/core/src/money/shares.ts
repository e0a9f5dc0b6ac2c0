import { allocateAmount } from './allocation';
import type { CategoryTotal } from './summary';
import { addTotals } from './totals';

export interface CategoryShare {
  /** Null for the share that holds all remaining categories. */
  categoryId: string | null;
  amountMinor: number;
  percent: number;
}

/** Returns at most `maxCount` shares whose percentages sum to 100. `totals` are largest first. */
export function buildCategoryShares(
  totals: readonly CategoryTotal[],
  maxCount: number
): CategoryShare[] {
  const positiveTotals = totals.filter(total => total.amountMinor > 0);
  if (positiveTotals.length === 0) return [];

  const remainder = { categoryId: null, ...addTotals(positiveTotals.slice(maxCount - 1)) };
  const parts =
    positiveTotals.length > maxCount
      ? [...positiveTotals.slice(0, maxCount - 1), remainder]
      : positiveTotals;
  const percents = allocateAmount(
    100,
    parts.map(part => part.amountMinor)
  );
  return parts.map(({ categoryId, amountMinor }, index) => ({
    categoryId,
    amountMinor,
    percent: percents[index] ?? 0,
  }));
}
