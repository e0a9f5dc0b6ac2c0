import { LIMITS } from '@homnay/contracts';

import { getDigitConfidence, getTextHeight } from '../layout';
import {
  ADJUSTMENT_ROLES,
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { scoreFeatures, sortByScore, type Scored } from '../ranking';
import type { AdjustedSum } from './arithmetic';
import { collectEvidence, resemblesTotal, type Evidence, type TotalInput } from './evidence';
import { isIncludedTax } from './taxes';

export interface TotalCandidate extends Scored {
  value: number;
  /** The best place where the value is printed. Absent where only arithmetic gives it. */
  price: Price | undefined;
  /** The subtotal and adjustments that lead to the value. */
  sum: AdjustedSum | undefined;
  /** How many checks agree with the value. */
  confirmationCount: number;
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
  // Some tills label the rounded total this way.
  rounding: 0.5,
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
  isFirstOnScreen: 1.5,
  isOtherScreenField: -2,
  isOtherCurrency: -5,
  isInnerColumn: -2,
  lacksDecimals: -1.5,
  ocrDoubt: -2,
};
const CONFIRMATION_WEIGHTS = {
  isTenderedMinusChange: 3,
  isAdjustedSubtotal: 2.5,
  isItemSum: 2,
  isSpelledOut: 3,
  isTaxTableSum: 1.5,
  isRepeated: 1,
};
const CONTEXT_WEIGHTS = {
  isAlsoPaid: 1,
  fitsIncludedTax: 0.5,
  isLargest: 1,
  isBelowAnItem: -1.5,
  isAdjustedFurther: -6,
  isAboveFinalTotal: -2,
  isOverpayment: -4,
  contradictsChange: -2,
  isUnprinted: -1,
};

/** For a value that passes a check, where the printed total fails all by one digit. */
const MISREAD_TOTAL_SCORE = 3.5;

const LARGE_TEXT_RATIO = 1.3;
const NON_TOTAL_ROLES: readonly Role[] = [...ADJUSTMENT_ROLES, 'cash', 'change', 'informational'];
const RESULT_ROLES: readonly Role[] = [...TOTAL_ROLES, 'paid', 'amount', 'rounding'];

function scorePrice(
  price: Price,
  { document, prices, currency, isScreenshot }: TotalInput
): number {
  const { row, number, isRoleCertain } = price;
  // A till prints the amount due as the balance, and a bank prints what is left.
  const role = isScreenshot && price.role === 'balance' ? 'informational' : price.role;
  const isLarge = getTextHeight(row, number) >= LARGE_TEXT_RATIO * document.textHeight;
  const canBeHeadline = isScreenshot && !hasRole({ role, isRoleCertain }, NON_TOTAL_ROLES);
  return scoreFeatures(PRICE_WEIGHTS, {
    roleScore: role ? ROLE_SCORES[role] * (isRoleCertain ? 1 : UNCERTAIN_ROLE_FACTOR) : 0,
    isLarge,
    isScreenHeadline: canBeHeadline && (isLarge || number.sign !== null),
    isFirstOnScreen: canBeHeadline && price === prices[0],
    isOtherScreenField: isScreenshot && !isRoleCertain && row.cells.length > 1,
    isOtherCurrency: number.currencies.length > 0 && !number.currencies.includes(currency),
    isInnerColumn: prices.some(
      other =>
        other.row === row &&
        other.number.start > number.start &&
        other.role === null &&
        other.value !== price.value
    ),
    lacksDecimals: price.lacksDecimals,
    ocrDoubt: 1 - getDigitConfidence(row, number),
  });
}

/** Returns the prices that print the result of `sum`: below its terms, or anywhere on a screen. */
function findResults(sum: AdjustedSum, { prices, isScreenshot }: Evidence): Price[] {
  const lastRowIndex = isScreenshot ? -1 : (sum.adjustments.at(-1)?.row.index ?? 0);
  return prices.filter(
    ({ value, row, role }) =>
      value === sum.value && row.index > lastRowIndex && role !== 'informational'
  );
}

/** Among unlabelled numbers a sum can be a coincidence, so its terms or its result need a label. */
function isLabelledSum(sum: AdjustedSum, evidence: Evidence): boolean {
  const hasLabelledTerms = sum.adjustments.every(({ role }) => role !== null);
  return (
    evidence.settlements.some(({ value }) => value === sum.value) ||
    findResults(sum, evidence).some(
      price =>
        hasRole(price, RESULT_ROLES) ||
        (hasLabelledTerms && price.isLastInRow && sum.value > sum.baseValue)
    )
  );
}

/** True if adjustments and another total follow `price` before the payment, whatever they sum to. */
function isAboveFinalTotal(price: Price, { column }: Evidence): boolean {
  const below = column.filter(({ row, value }) => row.index > price.row.index && value > 0);
  const nextIndex = below.findIndex(other =>
    hasCertainRole(other, [...TOTAL_ROLES, ...PAYMENT_ROLES])
  );
  const next = below[nextIndex];
  const isAdjusted = below.slice(0, nextIndex).some(other => hasRole(other, ADJUSTMENT_ROLES));
  return (
    next !== undefined && next.value !== price.value && hasRole(next, TOTAL_ROLES) && isAdjusted
  );
}

/** `ownPrices` print `value`, the best first. */
function runChecks(
  value: number,
  ownPrices: readonly Price[],
  sum: AdjustedSum | undefined,
  evidence: Evidence
): Record<keyof typeof CONFIRMATION_WEIGHTS, boolean> {
  const ownRow = ownPrices[0]?.row;
  const ownItem = evidence.items.find(({ price }) => price.row === ownRow);
  return {
    isTenderedMinusChange: evidence.settlements.some(settlement => settlement.value === value),
    isAdjustedSubtotal: sum !== undefined,
    isItemSum:
      Math.abs(evidence.itemSum - (ownItem?.amountMinor ?? 0)) === value ||
      (!sum && evidence.columnSums.some(price => price.value === value)),
    isSpelledOut: evidence.spelledValues.includes(value),
    isTaxTableSum: evidence.grossValue === value,
    isRepeated:
      ownPrices.some(({ row }) => row !== ownRow) && ownPrices.some(({ role }) => role !== null),
  };
}

/** Scores how `value` relates to the other amounts. */
function scoreContext(
  value: number,
  ownPrices: readonly Price[],
  sum: AdjustedSum | undefined,
  evidence: Evidence
): number {
  const { prices, items, sums, isScreenshot } = evidence;
  const cashSettlements = evidence.settlements.filter(({ changeValue }) => changeValue > 0);
  const cashValues = new Set(
    cashSettlements.flatMap(({ tenderedValue, changeValue }) => [tenderedValue, changeValue])
  );
  const printedSettlements = cashSettlements.filter(({ isPrinted }) => isPrinted);
  const labelledPrices = ownPrices.filter(({ role, isLastInRow }) => role !== null && isLastInRow);
  const isGreater = (amount: number): boolean => amount > value && !cashValues.has(amount);
  return scoreFeatures(CONTEXT_WEIGHTS, {
    isAlsoPaid: ownPrices.slice(1).some(price => hasRole(price, PAYMENT_ROLES)),
    fitsIncludedTax: evidence.ratedTaxes.some(tax => isIncludedTax(tax, value)),
    isLargest:
      !isScreenshot &&
      prices.every(price => !isGreater(price.value) || hasRole(price, NON_TOTAL_ROLES)),
    isBelowAnItem: !isScreenshot && !sum && items.some(item => isGreater(item.amountMinor)),
    isAdjustedFurther:
      cashSettlements.every(settlement => settlement.value !== value) &&
      sums.some(other => other.baseValue === value && isLabelledSum(other, evidence)),
    isAboveFinalTotal:
      labelledPrices.length > 0 &&
      labelledPrices.every(price => isAboveFinalTotal(price, evidence)),
    isOverpayment: cashSettlements.some(({ tenderedValue }) => tenderedValue === value),
    contradictsChange:
      printedSettlements.length > 0 &&
      printedSettlements.every(settlement => settlement.value !== value),
    isUnprinted: ownPrices.length === 0,
  });
}

function scoreValue(value: number, evidence: Evidence): TotalCandidate {
  const scoredPrices = sortByScore(
    evidence.prices
      .filter(price => price.value === value)
      .map(price => ({ price, score: scorePrice(price, evidence) }))
  );
  const ownPrices = scoredPrices.map(({ price }) => price);
  const sum = evidence.sums.find(
    other =>
      other.value === value && (ownPrices.length === 0 || findResults(other, evidence).length > 0)
  );
  const checks = runChecks(value, ownPrices, sum, evidence);
  return {
    value,
    price: ownPrices[0],
    sum,
    confirmationCount: Object.values(checks).filter(Boolean).length,
    score:
      (scoredPrices[0]?.score ?? 0) +
      scoreFeatures(CONFIRMATION_WEIGHTS, checks) +
      scoreContext(value, ownPrices, sum, evidence),
  };
}

/** Scores every printed value, and those that arithmetic implies, as the total. Best first. */
export function rankTotals(input: TotalInput): TotalCandidate[] {
  const evidence = collectEvidence(input);
  const { prices, settlements, sums, itemSum, grossValue, spelledValues } = evidence;
  const scoreValues = (values: readonly number[]): TotalCandidate[] =>
    [...new Set(values)]
      .filter(value => value > 0 && value <= LIMITS.amountMinor)
      .map(value => scoreValue(value, evidence));

  const isTotalInDoubt = scoreValues(evidence.printedTotals.map(({ value }) => value)).every(
    total => total.confirmationCount === 0
  );
  const isCorrection = (value: number): boolean =>
    isTotalInDoubt && resemblesTotal(value, evidence.printedTotals);
  const candidates = scoreValues([
    ...[...prices, ...settlements].map(({ value }) => value),
    ...[itemSum, grossValue, ...spelledValues, ...sums.map(({ value }) => value)].filter(
      isCorrection
    ),
  ]);
  return sortByScore(
    candidates.map(candidate =>
      candidate.confirmationCount > 0 && isCorrection(candidate.value)
        ? { ...candidate, score: candidate.score + MISREAD_TOTAL_SCORE }
        : candidate
    )
  );
}
