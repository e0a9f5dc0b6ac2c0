import type { CategoryKey, TransactionType } from '@homnay/contracts';
import { suggestCategoryKey } from '@homnay/core';

import { hasTag, measureTermCoverage, type Row } from '../document';

/** `Table 4` is a sign of a restaurant, and `Table lamp` is not. */
const MIN_DINING_COVERAGE = 0.7;

/** The merchant's name decides before the items do, since a supermarket also sells coffee. */
export function extractCategoryKey(
  rows: readonly Row[],
  merchant: string | null,
  transactionType: TransactionType
): CategoryKey {
  const bodyText = rows
    .filter(row => !hasTag(row, ['address', 'contact', 'greeting', 'seller', 'neutral']))
    .map(row => row.text)
    .join('\n');
  const isRestaurant =
    transactionType === 'expense' &&
    rows.some(row => hasTag(row, ['dining']) && measureTermCoverage(row) >= MIN_DINING_COVERAGE);
  return (
    suggestCategoryKey(merchant ?? '', transactionType) ??
    (isRestaurant ? 'food' : suggestCategoryKey(bodyText, transactionType)) ??
    'other'
  );
}
