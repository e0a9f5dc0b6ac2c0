import type { CurrencyCode, ExchangeRate } from '@homnay/contracts';

import { isWholeUnitCurrency } from '../text/amounts';
import { getCurrencyExponent } from './currencies';
import {
  divideFractions,
  formatFixed,
  formatSignificant,
  multiplyFractions,
  parseFraction,
  roundFraction,
  type Fraction,
} from './fractions';

export interface Money {
  amountMinor: number;
  currency: CurrencyCode;
}

function toMajorUnits({ amountMinor, currency }: Money): Fraction {
  return {
    numerator: BigInt(amountMinor),
    denominator: BigInt(10 ** getCurrencyExponent(currency)),
  };
}

/** Returns minor units of `targetCurrency`, rounded half away from zero. */
export function convertMoney(
  money: Money,
  targetCurrency: CurrencyCode,
  rate: ExchangeRate
): number {
  const product = multiplyFractions(toMajorUnits(money), parseFraction(rate));
  return Number(roundFraction(product, getCurrencyExponent(targetCurrency)));
}

/** Returns the shortest rate that converts `source` to exactly `target`. Both must be positive. */
export function deriveRate(source: Money, target: Money): ExchangeRate {
  const exactRate = divideFractions(toMajorUnits(target), toMajorUnits(source));
  for (let digitCount = 1; ; digitCount += 1) {
    const rate = formatSignificant(exactRate, digitCount);
    if (convertMoney(source, target.currency, rate) === target.amountMinor) return rate;
  }
}

/** Returns the text for an amount field, which `parseAmountInput` reads back unchanged. */
export function formatAmountInput(money: Money): string {
  const { currency } = money;
  const text = formatFixed(toMajorUnits(money), getCurrencyExponent(currency)).replace(/\.0+$/, '');
  // Where prices are whole, three decimals would be read as a group of thousands.
  return isWholeUnitCurrency(currency) && /\.\d{3}$/.test(text) ? `${text}0` : text;
}
