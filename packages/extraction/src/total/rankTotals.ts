import { getConfidence, getTextHeight } from '../layout';
import {
  ADJUSTMENT_ROLES,
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { scoreFeatures, sortByScore, sumValues, type Scored } from '../ranking';
import type { AdjustedSum } from './arithmetic';
import { collectEvidence, type Evidence, type TotalInput } from './evidence';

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
  isFirstOnScreen: 1.5,
  isOtherCurrency: -5,
  lacksDecimals: -1.5,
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
  isAboveFinalTotal: -2,
  isOverpayment: -4,
  isUnprinted: -1,
};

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
    isOtherCurrency: number.currencies.length > 0 && !number.currencies.includes(currency),
    lacksDecimals: price.lacksDecimals,
    ocrDoubt: 1 - getConfidence(row, number),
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

function scoreValue(value: number, evidence: Evidence): TotalCandidate {
  const { prices, items, sums, settlements, isScreenshot } = evidence;
  const ownPrices = prices.filter(price => price.value === value);
  const [best] = sortByScore(
    ownPrices.map(price => ({ price, score: scorePrice(price, evidence) }))
  );
  const repeats = ownPrices.filter(({ row }) => row !== best?.price.row);
  const otherItems = items.filter(({ price }) => price.row !== best?.price.row);
  const sum = sums.find(
    other => other.value === value && (!best || findResults(other, evidence).length > 0)
  );
  const cashSettlements = settlements.filter(({ changeValue }) => changeValue > 0);

  const exceedsValue = (amount: number): boolean =>
    amount > value &&
    !cashSettlements.some(
      ({ tenderedValue, changeValue }) => amount === tenderedValue || amount === changeValue
    );

  const confirmations = {
    isTenderedMinusChange: settlements.some(settlement => settlement.value === value),
    isAdjustedSubtotal: sum !== undefined,
    isItemSum:
      Math.abs(sumValues(otherItems.map(item => item.amountMinor))) === value ||
      (!sum && evidence.columnSums.some(price => price.value === value)),
    isSpelledOut: evidence.spelledValues.includes(value),
    isGrossOfTax: evidence.isGrossValue(value),
    isRepeated: repeats.length > 0 && ownPrices.some(({ role }) => role !== null),
  };
  const valueScore = scoreFeatures(VALUE_WEIGHTS, {
    isAlsoPaid: repeats.some(price => hasRole(price, PAYMENT_ROLES)),
    isLargest:
      !isScreenshot &&
      prices.every(price => !exceedsValue(price.value) || hasRole(price, NON_TOTAL_ROLES)),
    isBelowAnItem: !isScreenshot && !sum && items.some(item => exceedsValue(item.amountMinor)),
    isAdjustedFurther:
      cashSettlements.every(settlement => settlement.value !== value) &&
      sums.some(other => other.baseValue === value && isLabelledSum(other, evidence)),
    isAboveFinalTotal: ownPrices.slice(-1).some(price => isAboveFinalTotal(price, evidence)),
    isOverpayment: cashSettlements.some(({ tenderedValue }) => tenderedValue === value),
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
