import type { LineItem } from '@homnay/contracts';
import { allocateAmount, sumAmounts } from '@homnay/core';

import type { DraftItem } from '../../database';

/** What one transaction of a receipt holds. */
export interface SplitPart {
  categoryId: string;
  amountMinor: number;
  lineItems: LineItem[];
}

/** The key of the excluded items is null. */
function groupByCategory(
  items: DraftItem[],
  defaultCategoryId: string
): Map<string | null, LineItem[]> {
  const groups = new Map<string | null, LineItem[]>();
  for (const { categoryId, isExcluded, ...item } of items) {
    const key = isExcluded ? null : (categoryId ?? defaultCategoryId);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/**
 * Shares `totalMinor` in proportion to the items, which spreads tax, tip and discount. The parts
 * and the excluded items' share sum to it exactly. Returns no part if a share would be negative.
 */
export function splitTotal(
  totalMinor: number,
  items: DraftItem[],
  defaultCategoryId: string
): SplitPart[] {
  const groups = [...groupByCategory(items, defaultCategoryId)];
  if (groups.length === 0) groups.push([defaultCategoryId, []]);
  const weights = groups.length === 1 ? [1] : groups.map(([, lineItems]) => sumAmounts(lineItems));
  if (Math.min(...weights) < 0 || Math.max(...weights) === 0) return [];

  const shares = allocateAmount(totalMinor, weights);
  return groups.flatMap(([categoryId, lineItems], groupIndex) => {
    const amountMinor = shares[groupIndex];
    return categoryId !== null && amountMinor ? { categoryId, amountMinor, lineItems } : [];
  });
}
