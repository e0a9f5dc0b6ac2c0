import type { CurrencyCode } from '@homnay/contracts';
import { getCurrencyExponent } from '@homnay/core';

import type { Document } from '../document';
import type { Item } from '../items';
import { getConfidence, getTextHeight } from '../layout';
import { ADJUSTMENT_ROLES, hasRole, type Price, type Role } from '../prices';
import { scoreFeatures, sortByScore, sumValues, type Scored } from '../ranking';
import {
  createTaxCheck,
  findAdjustedSums,
  findColumnSums,
  findSettlements,
  type AdjustedSum,
  type Settlement,
} from './arithmetic';
import { findSpelledNumbers } from './numberWords';

export interface TotalInput {
  document: Document;
  prices: readonly Price[];
  items: readonly Item[];
  currency: CurrencyCode;
  isScreenshot: boolean;
}

export interface TotalCandidate extends Scored {
  value: number;
  /** The best place where the value is printed. Absent where only arithmetic gives it. */
  price: Price | undefined;
  /** The subtotal and adjustments that lead to the value. */
  sum: AdjustedSum | undefined;
  /** How many independent readings agree with the first. */
  confirmationCount: number;
}

interface Evidence extends TotalInput {
  sums: AdjustedSum[];
  settlements: Settlement[];
  columnSums: Price[];
  spelledValues: number[];
  isGrossValue: (value: number) => boolean;
}

const ROLE_SCORES: Record<Role, number> = {
  amountDue: 5,
  total: 4.5,
  paid: 2.5,
  amount: 2.5,
  balance: 1.5,
  subtotal: 1,
  cash: 1,
  quantity: -1,
  rounding: -1,
  fee: -1,
  tip: -2,
  tax: -2,
  discount: -2,
  change: -3,
  informational: -5,
};
const UNCERTAIN_ROLE_FACTOR = 0.6;

const PRICE_WEIGHTS = {
  roleScore: 1,
  isLarge: 1,
  isScreenHeadline: 3,
  isOtherCurrency: -5,
  ocrDoubt: -2,
};

const CONFIRMATION_WEIGHTS = {
  isTenderedMinusChange: 3,
  isAdjustedSubtotal: 2.5,
  isItemSum: 2,
  isSpelledOut: 3,
  isGrossOfTax: 1,
  isRepeated: 1,
};
const VALUE_WEIGHTS = {
  isAlsoPaid: 1,
  isLargest: 1,
  isBelowAnItem: -1.5,
  isAdjustedFurther: -6,
  isOverpayment: -4,
  isUnprinted: -1,
};

const LARGE_TEXT_RATIO = 1.35;
const NON_TOTAL_ROLES: readonly Role[] = [...ADJUSTMENT_ROLES, 'cash', 'change', 'informational'];

function collectEvidence(input: TotalInput): Evidence {
  const { document, prices, items, currency } = input;
  const column = prices.filter(price => price.isLastInRow && price.role !== 'informational');
  const spelledNumbers = findSpelledNumbers(document.rows.map(row => row.text).join(' '));
  return {
    ...input,
    sums: findAdjustedSums(column, items),
    settlements: findSettlements(column),
    columnSums: findColumnSums(column),
    spelledValues: spelledNumbers.map(number => number * 10 ** getCurrencyExponent(currency)),
    isGrossValue: createTaxCheck(prices),
  };
}

function scorePrice(price: Price, { document, currency, isScreenshot }: TotalInput): number {
  const { row, number, isRoleCertain } = price;
  // A till prints the amount due as the balance, and a bank prints what is left.
  const role = isScreenshot && price.role === 'balance' ? 'informational' : price.role;
  const isLarge = getTextHeight(row, number) >= LARGE_TEXT_RATIO * document.textHeight;
  return scoreFeatures(PRICE_WEIGHTS, {
    roleScore: role ? ROLE_SCORES[role] * (isRoleCertain ? 1 : UNCERTAIN_ROLE_FACTOR) : 0,
    isLarge,
    isScreenHeadline:
      isScreenshot &&
      !hasRole(price, NON_TOTAL_ROLES) &&
      role !== 'informational' &&
      (isLarge || number.sign !== null),
    isOtherCurrency: number.currencies.length > 0 && !number.currencies.includes(currency),
    ocrDoubt: 1 - getConfidence(row, number),
  });
}

/** Returns the prices below the adjustments of `sum` that print its result. */
function findResults({ adjustments, value }: AdjustedSum, prices: readonly Price[]): Price[] {
  const lastRowIndex = adjustments.at(-1)?.row.index ?? 0;
  return prices.filter(
    price =>
      price.value === value && price.row.index > lastRowIndex && price.role !== 'informational'
  );
}

/** True if a tax, tip, discount or rounding turns `value` into a later total or payment. */
function isAdjustedFurther(value: number, { sums, prices, settlements }: Evidence): boolean {
  return sums.some(
    sum =>
      sum.baseValue === value &&
      (settlements.some(settlement => settlement.value === sum.value) ||
        findResults(sum, prices).some(price =>
          hasRole(price, ['amountDue', 'total', 'paid', 'amount', 'rounding'])
        ))
  );
}

function scoreValue(value: number, evidence: Evidence): TotalCandidate {
  const { prices, items, settlements } = evidence;
  const ownPrices = prices.filter(price => price.value === value);
  const [best] = sortByScore(
    ownPrices.map(price => ({ price, score: scorePrice(price, evidence) }))
  );
  const sum = evidence.sums.find(
    candidate =>
      candidate.value === value && (!best || findResults(candidate, ownPrices).length > 0)
  );
  const summaryRows = new Set(ownPrices.filter(price => price.role !== null).map(({ row }) => row));
  const otherItems = items.filter(item => item.price !== best?.price);
  const confirmations = {
    isTenderedMinusChange: settlements.some(settlement => settlement.value === value),
    isAdjustedSubtotal: sum !== undefined,
    isItemSum:
      Math.abs(sumValues(otherItems.map(item => item.amountMinor))) === value ||
      (!sum && evidence.columnSums.some(price => price.value === value)),
    isSpelledOut: evidence.spelledValues.includes(value),
    isGrossOfTax: evidence.isGrossValue(value),
    isRepeated: summaryRows.size > 0 && ownPrices.some(({ row }) => row !== best?.price.row),
  };
  const valueScore = scoreFeatures(VALUE_WEIGHTS, {
    isAlsoPaid: ownPrices.some(price => price !== best?.price && price.role === 'paid'),
    isLargest: prices.every(price => price.value <= value || hasRole(price, NON_TOTAL_ROLES)),
    isBelowAnItem: !sum && items.some(item => item.amountMinor > value),
    isAdjustedFurther: !confirmations.isTenderedMinusChange && isAdjustedFurther(value, evidence),
    isOverpayment: settlements.some(
      ({ tenderedValue, changeValue }) => tenderedValue === value && changeValue > 0
    ),
    isUnprinted: !best,
  });
  return {
    value,
    price: best?.price,
    sum,
    confirmationCount: Object.values(confirmations).filter(Boolean).length,
    score: (best?.score ?? 0) + scoreFeatures(CONFIRMATION_WEIGHTS, confirmations) + valueScore,
  };
}

/** Scores every printed value, and what the change implies, as the total. Best first. */
export function rankTotals(input: TotalInput): TotalCandidate[] {
  const evidence = collectEvidence(input);
  const values = new Set([...input.prices, ...evidence.settlements].map(({ value }) => value));
  return sortByScore(
    [...values].filter(value => value > 0).map(value => scoreValue(value, evidence))
  );
}
