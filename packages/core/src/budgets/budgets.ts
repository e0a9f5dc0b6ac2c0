import type { YearMonth } from '@homnay/contracts';

/** The highest percentage of its limit that a budget has reached: >= 80, or > 100. */
export type BudgetThreshold = 0 | 80 | 100;

export interface BudgetUsage {
  spentMinor: number;
  limitMinor: number;
}

/** Two phones that set the same budget write the same record. */
export function getBudgetId(categoryId: string, month: YearMonth): string {
  return `${categoryId}:${month}`;
}

/** Rounds down, so that 79.9% is not shown as the 80% that it has not reached. */
export function getUsedPercent({ spentMinor, limitMinor }: BudgetUsage): number {
  // A tiny limit can round to 0 in another base currency.
  return Number((BigInt(spentMinor) * 100n) / BigInt(Math.max(limitMinor, 1)));
}

export function getBudgetThreshold(usage: BudgetUsage): BudgetThreshold {
  if (usage.spentMinor > usage.limitMinor) return 100;
  return getUsedPercent(usage) >= 80 ? 80 : 0;
}
