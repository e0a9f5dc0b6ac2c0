import type { CategoryKey, TransactionType } from '@homnay/contracts';
import { suggestCategoryKey } from '@homnay/core';

import { hasTag, type Row } from '../document';

/** The merchant's name decides before the rest of the text, since a supermarket also sells coffee. */
export function extractCategoryKey(
  rows: readonly Row[],
  merchant: string | null,
  transactionType: TransactionType
): CategoryKey {
  const bodyText = rows
    .filter(row => !hasTag(row, ['address', 'contact', 'greeting', 'seller', 'neutral']))
    .map(row => row.text)
    .join('\n');
  return (
    suggestCategoryKey(merchant ?? '', transactionType) ??
    suggestCategoryKey(bodyText, transactionType) ??
    'other'
  );
}
