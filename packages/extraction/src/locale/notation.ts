import type { CurrencyCode } from '@homnay/contracts';
import {
  getCurrencyExponent,
  getDecimalSeparator,
  isWholeUnitCurrency,
  resolveAmount,
} from '@homnay/core';

import { hasTag, type Document, type Row } from '../document';
import { getMedian, sortByScore } from '../ranking';
import { THOUSANDS_CURRENCIES } from '../vocabulary';

const NOTATIONS = ['cents', 'thousands', 'plain'] as const;
const MISSING_THOUSANDS_MISMATCH = 0.4;
const MISSING_CENTS_MISMATCH = 0.5;
/** By the printed separator. Some tills print a point where people write a comma. */
const SEPARATOR_MISMATCHES = { ',': 0.3, '.': 0.2 };

/** How a document prints its prices: `12.50`, `45.000` or `450`. */
export type Notation = (typeof NOTATIONS)[number];

export function getNotation(literal: string): Notation {
  if (/[.,]\d\d$/.test(literal)) return 'cents';
  return /\D\d{3}$/.test(literal) ? 'thousands' : 'plain';
}

/** Any number can be plain, and litres have three decimals, so rows that name a sum count most. */
function countVotes(row: Row, notation: Notation): number {
  const number = row.numbers.at(-1);
  if (!number || getNotation(number.literal) !== notation || hasTag(row, ['informational']))
    return 0;
  const isSum = hasTag(row, ['amountDue', 'total', 'subtotal']) && !hasTag(row, ['quantity']);
  if (notation === 'plain') return isSum && number.literal.length > 1 ? 2 : 0;
  if (isSum) return 3;
  // A percentage of whole prices has decimals too.
  return notation === 'cents' && hasTag(row, ['tax', 'rounding']) ? 0.5 : 1;
}

export function detectNotation({ rows }: Document): Notation {
  const candidates = NOTATIONS.map(notation => ({
    notation,
    score: rows.reduce((sum, row) => sum + countVotes(row, notation), 0),
  }));
  return sortByScore(candidates).find(({ score }) => score > 0)?.notation ?? 'plain';
}

/** The result measures, in [0, 1], how unlikely the document's prices are in a currency. */
export function createMismatchMeasure(document: Document): (currency: CurrencyCode) => number {
  const notation = detectNotation(document);
  const numbers = document.rows
    .filter(row => countVotes(row, notation) > 0)
    .flatMap(row => row.numbers.slice(-1));
  const values = numbers.map(({ readings }) => Number(readings[0])).filter(value => value > 0);
  // Some tills print `135,000.00` even in a currency without cents.
  const hasSmallPrices = values.length > 0 && getMedian(values) < 1000;

  return currency => {
    if (notation === 'plain') {
      const lacksThousands = hasSmallPrices && THOUSANDS_CURRENCIES.includes(currency);
      return lacksThousands ? MISSING_THOUSANDS_MISMATCH : 0;
    }
    if (isWholeUnitCurrency(currency)) return Number(notation === 'cents' && hasSmallPrices);
    if (notation === 'cents') {
      const otherSeparator = getDecimalSeparator(currency) === '.' ? ',' : '.';
      const isMismatch = numbers.every(({ literal }) => literal.at(-3) === otherSeparator);
      return isMismatch ? SEPARATOR_MISMATCHES[otherSeparator] : 0;
    }
    // `30.000` is no amount at all in dollars.
    if (numbers.every(number => !resolveAmount(number, currency).isValid)) return 1;
    return getCurrencyExponent(currency) === 3 ? 0 : MISSING_CENTS_MISMATCH;
  };
}
