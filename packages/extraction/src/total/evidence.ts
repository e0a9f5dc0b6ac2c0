import type { CurrencyCode } from '@homnay/contracts';
import { getCurrencyExponent } from '@homnay/core';

import type { Document } from '../document';
import type { Item } from '../items';
import type { Price } from '../prices';
import {
  findAdjustedSums,
  findColumnSums,
  findSettlements,
  type AdjustedSum,
  type Settlement,
} from './arithmetic';
import { findSpelledNumbers } from './numberWords';
import { createTaxCheck } from './taxes';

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
  isGrossValue: (value: number) => boolean;
}

/** Returns the prices below the last item. */
export function listSummaryPrices(prices: readonly Price[], items: readonly Item[]): Price[] {
  const lastItemRowIndex = items.at(-1)?.price.row.index ?? -1;
  return prices.filter(({ row }) => row.index > lastItemRowIndex);
}

export function collectEvidence(input: TotalInput): Evidence {
  const { document, prices, items, currency } = input;
  const column = prices.filter(price => price.isLastInRow && price.role !== 'informational');
  const settlements = findSettlements(column);
  const knownValues = new Set([...prices, ...settlements].map(({ value }) => value));
  const spelledNumbers = findSpelledNumbers(document.rows.map(row => row.text).join(' '));
  return {
    ...input,
    column,
    sums: findAdjustedSums(column, items).filter(({ value }) => knownValues.has(value)),
    settlements,
    columnSums: findColumnSums(column),
    spelledValues: spelledNumbers.map(number => number * 10 ** getCurrencyExponent(currency)),
    isGrossValue: createTaxCheck(listSummaryPrices(prices, items)),
  };
}
