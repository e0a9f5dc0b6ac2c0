import type { CurrencyCode, LineItem, TransactionDraft } from '@homnay/contracts';

import type { DraftItem, ScanEdits } from '../../database';
import { rescaleAmount } from './amounts';

const ADJUSTMENT_KINDS = ['discount', 'tax', 'tip'] as const;

/** A printed amount between the items and the total. */
export interface Adjustment {
  kind: (typeof ADJUSTMENT_KINDS)[number] | 'includedTax';
  /** Negative for a discount. */
  amountMinor: number;
}

export interface Breakdown {
  itemSumMinor: number;
  adjustments: Adjustment[];
  /** The total that the items and the adjustments give. */
  sumMinor: number;
}

export function sumAmounts(entries: Pick<LineItem, 'amountMinor'>[]): number {
  return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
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

/** The tax counts as included in the prices when that brings the sum closer to `totalMinor`. */
export function calculateBreakdown(
  items: LineItem[],
  adjustments: Adjustment[],
  totalMinor: number | null
): Breakdown {
  const itemSumMinor = sumAmounts(items);
  const sumMinor = itemSumMinor + sumAmounts(adjustments);
  const taxMinor = sumAmounts(adjustments.filter(({ kind }) => kind === 'tax'));
  const isTaxIncluded = totalMinor !== null && sumMinor - totalMinor > taxMinor / 2;
  if (!isTaxIncluded) return { itemSumMinor, adjustments, sumMinor };
  return {
    itemSumMinor,
    adjustments: adjustments.map(adjustment =>
      adjustment.kind === 'tax' ? { ...adjustment, kind: 'includedTax' } : adjustment
    ),
    sumMinor: sumMinor - taxMinor,
  };
}
