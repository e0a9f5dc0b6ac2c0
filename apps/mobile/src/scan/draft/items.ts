import type { CurrencyCode, LineItem, TransactionDraft } from '@homnay/contracts';
import { sumAmounts } from '@homnay/core';

import type { DraftItem, ScanEdits } from '../../database';
import { rescaleAmount } from './amounts';

const ADJUSTMENT_KINDS = ['discount', 'tax', 'tip'] as const;

/** In minor units: none, 5 or 10 cents, a whole unit, and the smallest banknotes of the dong. */
const ROUNDING_STEPS = [1, 5, 10, 100, 500, 1000];
const MAX_ROUNDING_SHARE = 0.005;

/** A printed amount between the items and the total. */
export interface Adjustment {
  kind: (typeof ADJUSTMENT_KINDS)[number] | 'includedTax' | 'rounding';
  /** Negative for a discount. */
  amountMinor: number;
}

export interface Breakdown {
  itemSumMinor: number;
  adjustments: Adjustment[];
  /** The total that the items and the adjustments give. */
  sumMinor: number;
}

export function resolveItems(
  reading: TransactionDraft,
  { itemList }: ScanEdits,
  currency: CurrencyCode
): DraftItem[] {
  const sourceCurrency = itemList?.currency ?? reading.currency.value;
  const items =
    itemList?.items ??
    reading.lineItems.map(({ boxes, ...item }) => ({
      ...item,
      categoryId: null,
      isExcluded: false,
    }));
  return items.map(item => ({
    ...item,
    amountMinor: rescaleAmount({ ...item, currency: sourceCurrency }, currency),
  }));
}

export function listAdjustments(reading: TransactionDraft, currency: CurrencyCode): Adjustment[] {
  return ADJUSTMENT_KINDS.flatMap(kind => {
    const { value } = reading[kind];
    if (value === null) return [];
    const amountMinor = rescaleAmount(
      { amountMinor: value, currency: reading.currency.value },
      currency
    );
    return { kind, amountMinor: kind === 'discount' ? -amountMinor : amountMinor };
  });
}

function isEqualAfterRounding(sumMinor: number, totalMinor: number): boolean {
  const differenceMinor = Math.abs(totalMinor - sumMinor);
  if (differenceMinor > totalMinor * MAX_ROUNDING_SHARE) return false;
  return ROUNDING_STEPS.some(step => totalMinor % step === 0 && differenceMinor < step);
}

function buildBreakdown(itemSumMinor: number, adjustments: Adjustment[]): Breakdown {
  const addedAmounts = adjustments.filter(({ kind }) => kind !== 'includedTax');
  return { itemSumMinor, adjustments, sumMinor: itemSumMinor + sumAmounts(addedAmounts) };
}

function markTaxIncluded(adjustment: Adjustment): Adjustment {
  return adjustment.kind === 'tax' ? { ...adjustment, kind: 'includedTax' } : adjustment;
}

/** Assumes cash rounding, or a tax that the prices include, only if that gives `totalMinor`. */
export function calculateBreakdown(
  items: LineItem[],
  adjustments: Adjustment[],
  totalMinor: number | null
): Breakdown {
  const itemSumMinor = sumAmounts(items);
  const withAddedTax = buildBreakdown(itemSumMinor, adjustments);
  if (totalMinor === null) return withAddedTax;

  const withIncludedTax = buildBreakdown(itemSumMinor, adjustments.map(markTaxIncluded));
  const match = [withAddedTax, withIncludedTax].find(({ sumMinor }) =>
    isEqualAfterRounding(sumMinor, totalMinor)
  );
  if (!match || match.sumMinor === totalMinor) return match ?? withAddedTax;
  const rounding: Adjustment = { kind: 'rounding', amountMinor: totalMinor - match.sumMinor };
  return buildBreakdown(itemSumMinor, [...match.adjustments, rounding]);
}
