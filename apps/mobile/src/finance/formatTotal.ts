import type { CurrencyCode } from '@homnay/contracts';
import type { Total } from '@homnay/core';

import type { Formatters } from '../i18n';

/** Marks an estimated total with `≈`. */
export function formatTotal(
  { formatMoney }: Formatters,
  total: Total,
  currency: CurrencyCode
): string {
  return `${total.isEstimated ? '≈\u00a0' : ''}${formatMoney(total.amountMinor, currency)}`;
}
