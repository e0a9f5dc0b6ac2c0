import type { CurrencyCode } from '@homnay/contracts';
import * as isoCurrencies from 'dinero.js/currencies';

const DEFAULT_EXPONENT = 2;

// dinero.js describes MGA and MRU in base 5, while ISO 4217 gives them two decimals.
const EXPONENTS = new Map<CurrencyCode, number>(
  Object.values(isoCurrencies).map(({ code, base, exponent }) => [
    code,
    base === 10 ? exponent : DEFAULT_EXPONENT,
  ])
);

/** The current ISO 4217 codes, in alphabetical order. */
export const CURRENCY_CODES: readonly CurrencyCode[] = [...EXPONENTS.keys()].sort();

export function isCurrencyCode(text: string): boolean {
  return EXPONENTS.has(text);
}

/** Returns the number of decimals in ISO 4217, with which `Intl` disagrees for some currencies. */
export function getCurrencyExponent(currency: CurrencyCode): number {
  return EXPONENTS.get(currency) ?? DEFAULT_EXPONENT;
}
