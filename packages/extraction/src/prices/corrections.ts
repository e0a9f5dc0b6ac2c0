import type { CurrencyCode } from '@homnay/contracts';
import { isWholeUnitCurrency, type AmountMatch } from '@homnay/core';

import { hasTag } from '../document';
import { getText } from '../layout';
import { THOUSANDS_CURRENCIES } from '../vocabulary';
import { hasRole } from './labels';
import type { Price } from './price';
import { ADJUSTMENT_ROLES } from './roles';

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
function restoreDecimalPoints(prices: readonly Price[]): Price[] {
  // A tax has decimals even where every price is whole, and is far smaller than the total.
  const values = prices
    .filter(price => !price.lacksDecimals && !hasRole(price, ADJUSTMENT_ROLES))
    .map(({ value }) => value);
  const maxValue = Math.max(0, ...values) * MAX_WHOLE_NUMBER_RATIO || Infinity;
  return prices.map(price => {
    const { lacksDecimals, number, value } = price;
    return lacksDecimals && number.literal.length > 2 && value > maxValue
      ? { ...price, value: Number(number.literal) }
      : price;
  });
}

/** Where nothing costs less than a thousand, a bill can print `165` for 165,000. */
function restoreThousands(prices: readonly Price[], currency: CurrencyCode): Price[] {
  const isInThousands =
    THOUSANDS_CURRENCIES.includes(currency) &&
    prices.every(({ row, number }) => /^\d{1,3}$/.test(getText(row, number)));
  return prices.map(price => (isInThousands ? { ...price, value: price.value * 1000 } : price));
}

/** With no other price beside it, a `Consultation fee` is what was bought. */
function correctLoneFee(prices: readonly Price[]): Price[] {
  return prices.map(price =>
    prices.length === 1 && price.role === 'fee' && !price.isRoleCertain
      ? { ...price, role: 'amount', isRoleCertain: true }
      : price
  );
}

/** No tax is as large as every price above it, so `Total ... VAT` has lost its `incl.` there. */
function correctTaxTotals(prices: readonly Price[]): Price[] {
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

/** Corrects the values and roles that only the other prices of the document show to be wrong. */
export function correctPrices(prices: readonly Price[], currency: CurrencyCode): Price[] {
  const scaledPrices = restoreThousands(restoreDecimalPoints(prices), currency);
  return correctLoneFee(correctTaxTotals(scaledPrices));
}
