import {
  LIMITS,
  type CalendarDate,
  type CurrencyCode,
  type ExchangeRate,
  type RateTable,
  type Transaction,
} from '@homnay/contracts';

import { countDaysBetween } from '../time';
import { convertMoney } from './conversion';
import { divideFractions, formatSignificant, parseFraction } from './fractions';

const CROSS_RATE_DIGITS = 7;
const MAX_RATE_AGE_DAYS = 3;

/** The fields of a transaction that describe its conversion. */
export type RateQuote = Pick<
  Transaction,
  'currency' | 'baseCurrency' | 'rateToBase' | 'isRateEstimated'
>;

/** What the phone knows when it converts. `rateTable` is null until the first download. */
export interface RateContext {
  baseCurrency: CurrencyCode;
  rateTable: RateTable | null;
}

export interface RateRequest {
  currency: CurrencyCode;
  date: CalendarDate;
  /** A stored or typed rate. It is kept for as long as it is a rate of `currency`. */
  rate?: RateQuote | null;
}

/** Returns null when `rateTable` lacks either currency. */
export function getCrossRate(
  rateTable: RateTable | null,
  sourceCurrency: CurrencyCode,
  targetCurrency: CurrencyCode
): ExchangeRate | null {
  const sourceRate = rateTable?.rates[sourceCurrency];
  const targetRate = rateTable?.rates[targetCurrency];
  if (!sourceRate || !targetRate) return null;
  const crossRate = divideFractions(parseFraction(targetRate), parseFraction(sourceRate));
  return formatSignificant(crossRate, CROSS_RATE_DIGITS);
}

/** Returns the rate that a transaction is saved with, or null when none is known. */
export function quoteRate(
  { currency, date, rate }: RateRequest,
  { baseCurrency, rateTable }: RateContext,
  isOnline: boolean
): RateQuote | null {
  if (rate?.currency === currency) return rate;
  if (currency === baseCurrency) {
    return { currency, baseCurrency, rateToBase: '1', isRateEstimated: false };
  }
  const rateToBase = getCrossRate(rateTable, currency, baseCurrency);
  if (!rateTable || !rateToBase) return null;
  const isOutdated = Math.abs(countDaysBetween(rateTable.date, date)) > MAX_RATE_AGE_DAYS;
  return { currency, baseCurrency, rateToBase, isRateEstimated: isOutdated || !isOnline };
}

/** Converts minor units of `quote.currency` to minor units of `quote.baseCurrency`. */
export function convertToBase(amountMinor: number, quote: RateQuote): number {
  return convertMoney(
    { amountMinor, currency: quote.currency },
    quote.baseCurrency,
    quote.rateToBase
  );
}

/** False when the converted amount would exceed the limit that keeps sums exact. */
export function isConvertible(amountMinor: number, quote: RateQuote): boolean {
  return convertToBase(amountMinor, quote) <= LIMITS.amountMinor;
}
