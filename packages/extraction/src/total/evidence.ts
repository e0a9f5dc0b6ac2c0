import type { CurrencyCode } from '@homnay/contracts';
import { getCurrencyExponent } from '@homnay/core';

import type { Document } from '../document';
import type { Item } from '../items';
import { ADJUSTMENT_ROLES, hasRole, TOTAL_ROLES, type Price, type Role } from '../prices';
import { sumValues } from '../ranking';
import {
  findAdjustedSums,
  findColumnSums,
  findDiscountedSums,
  findPercentageSums,
  findSettlements,
  type AdjustedSum,
  type Settlement,
} from './arithmetic';
import { findSpelledNumbers } from './numberWords';
import { findTaxLines } from './taxes';

export interface TotalInput {
  document: Document;
  prices: readonly Price[];
  items: readonly Item[];
  currency: CurrencyCode;
  isScreenshot: boolean;
}

/** The results of every check, computed once for all candidates. */
export interface Evidence extends TotalInput {
  /** The last price of each row, without those that were not paid. */
  column: Price[];
  sums: AdjustedSum[];
  settlements: Settlement[];
  columnSums: Price[];
  spelledValues: number[];
  itemSum: number;
  /** The sum of the tax table. */
  grossValue: number;
  ratedTaxes: Price[];
  printedTotals: Price[];
}

/** A value that can be the total. */
export interface Hypothesis {
  value: number;
  /** The places where the value is printed, best first. Empty where only arithmetic gives it. */
  printings: Price[];
  /** The subtotal and adjustments that lead to the value. */
  sum: AdjustedSum | undefined;
}

export const NON_TOTAL_ROLES: readonly Role[] = [
  ...ADJUSTMENT_ROLES,
  'cash',
  'change',
  'informational',
];

/** Bounds the running time. */
const MAX_SUMMARY_ROW_COUNT = 20;

/** Returns the prices below the last item. */
export function listSummaryPrices(prices: readonly Price[], items: readonly Item[]): Price[] {
  const lastItemRowIndex = items.at(-1)?.price.row.index ?? -1;
  return prices.filter(({ row }) => row.index > lastItemRowIndex);
}

/** Returns the prices that print the result of `sum`: below its terms, or anywhere on a screen. */
export function findResults(sum: AdjustedSum, { prices, isScreenshot }: TotalInput): Price[] {
  const lastRowIndex = isScreenshot ? -1 : (sum.adjustments.at(-1)?.row.index ?? 0);
  return prices.filter(
    ({ value, row, role }) =>
      value === sum.value && row.index > lastRowIndex && role !== 'informational'
  );
}

/** True if one misread digit would turn `value` into one of `printedTotals`. */
export function resemblesTotal(value: number, printedTotals: readonly Price[]): boolean {
  const digits = Array.from(String(value));
  return printedTotals
    .map(total => String(total.value))
    .some(
      total =>
        total.length === digits.length &&
        digits.filter((digit, index) => digit !== total[index]).length === 1
    );
}

export function collectEvidence(input: TotalInput): Evidence {
  const { document, prices, items, currency } = input;
  const column = prices.filter(price => price.isLastInRow && price.role !== 'informational');
  const printedTotals = column
    .filter(price => hasRole(price, TOTAL_ROLES))
    .slice(0, MAX_SUMMARY_ROW_COUNT);
  const settlements = findSettlements(column).slice(-MAX_SUMMARY_ROW_COUNT);
  const columnSums = findColumnSums(column);
  const knownValues = new Set([...prices, ...settlements].map(({ value }) => value));
  const roundings = column.filter(({ role, value }) => role === 'rounding' && value > 0);
  const isRelevant = ({ value, adjustments }: AdjustedSum): boolean =>
    knownValues.has(value) ||
    (adjustments.every(({ role }) => role !== null) &&
      roundings.every(rounding => adjustments.includes(rounding)) &&
      resemblesTotal(value, printedTotals));
  const spelledNumbers = findSpelledNumbers(document.rows.map(row => row.text).join(' '));
  return {
    ...input,
    column,
    sums: [
      ...findAdjustedSums(column, items).filter(isRelevant),
      ...findDiscountedSums(column, columnSums),
      ...findPercentageSums(column, document.rows),
    ],
    settlements,
    columnSums,
    spelledValues: spelledNumbers.map(number => number * 10 ** getCurrencyExponent(currency)),
    itemSum: sumValues(items.map(item => item.amountMinor)),
    grossValue: sumValues(
      findTaxLines(listSummaryPrices(prices, items)).map(line => line.grossValue)
    ),
    ratedTaxes: column
      .filter(({ role, row }) => role === 'tax' && row.text.includes('%'))
      .slice(0, MAX_SUMMARY_ROW_COUNT),
    printedTotals,
  };
}
