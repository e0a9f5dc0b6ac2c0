import type { CurrencyCode } from '@homnay/contracts';
import { isWholeUnitCurrency, type AmountMatch } from '@homnay/core';

import { hasTag } from '../document';
import type { Price } from './price';

/** How many times the largest price with decimals a whole number can plausibly be. */
const MAX_WHOLE_NUMBER_RATIO = 12;

/** OCR confuses dots and commas, and `1,602.000` has no decimals in a currency without them. */
export function correctGrouping(number: AmountMatch, currency: CurrencyCode): AmountMatch {
  const isGrouped =
    isWholeUnitCurrency(currency) && /^\d{1,3}(?:[., ]\d{3}){2,}$/.test(number.literal);
  return isGrouped && !number.hasMultiplier
    ? { ...number, readings: [number.literal.replace(/\D/g, '')] }
    : number;
}

/** OCR can miss a faint decimal point: among prices such as 6.85, `1315` is 13.15. */
export function restoreDecimalPoints(prices: readonly Price[]): Price[] {
  const values = prices.filter(price => !price.lacksDecimals).map(({ value }) => value);
  const maxValue = Math.max(0, ...values) * MAX_WHOLE_NUMBER_RATIO || Infinity;
  return prices.map(price => {
    const { lacksDecimals, number, value } = price;
    return lacksDecimals && number.literal.length > 2 && value > maxValue
      ? { ...price, value: Number(number.literal) }
      : price;
  });
}

/** No tax is as large as every price above it, so `Total ... VAT` has lost its `incl.` there. */
export function correctTaxTotals(prices: readonly Price[]): Price[] {
  let maxValueAbove = 0;
  return prices.map(price => {
    const isTotal =
      price.role === 'tax' &&
      maxValueAbove > 0 &&
      price.value >= maxValueAbove &&
      hasTag(price.row, ['total', 'amountDue']);
    maxValueAbove = Math.max(maxValueAbove, price.value);
    return isTotal ? { ...price, role: 'total' } : price;
  });
}
