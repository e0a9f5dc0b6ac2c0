import {
  ADJUSTMENT_ROLES,
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { scoreFeatures } from '../ranking';
import type { AdjustedSum } from './arithmetic';
import { findResults, NON_TOTAL_ROLES, type Evidence, type Hypothesis } from './evidence';
import { isIncludedTax } from './taxes';

const WEIGHTS = {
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

const RESULT_ROLES: readonly Role[] = [...TOTAL_ROLES, 'paid', 'amount', 'rounding'];

/** Among unlabelled numbers a sum can be a coincidence, so something else has to agree with it. */
function isCorroborated(sum: AdjustedSum, evidence: Evidence): boolean {
  const results = findResults(sum, evidence).filter(({ isLastInRow }) => isLastInRow);
  if (results.length > 1 || evidence.settlements.some(({ value }) => value === sum.value))
    return true;
  if (results.some(price => hasRole(price, RESULT_ROLES))) return true;
  if (sum.adjustments.some(({ role }) => role === null)) return false;
  // One discount often leaves the price of an item, so that result needs a label.
  const isDistinctive = sum.value > sum.baseValue || sum.adjustments.length > 1;
  return results.some(({ role }) => isDistinctive || role === 'cash');
}

/** True if adjustments and another total follow `price` before the payment, whatever their sum. */
function isAboveFinalTotal(price: Price, { column }: Evidence): boolean {
  const below = column.filter(({ row, value }) => row.index > price.row.index && value > 0);
  const nextIndex = below.findIndex(
    other => hasCertainRole(other, TOTAL_ROLES) || hasCertainRole(other, PAYMENT_ROLES)
  );
  const next = below[nextIndex];
  if (!next || next.value === price.value || !hasRole(next, TOTAL_ROLES)) return false;
  return below.slice(0, nextIndex).some(other => hasRole(other, ADJUSTMENT_ROLES));
}

/** Scores a value as the total by how it relates to the other amounts. */
export function scoreContext({ value, printings, sum }: Hypothesis, evidence: Evidence): number {
  const { prices, items, sums, isScreenshot } = evidence;
  const settlements = evidence.settlements.filter(({ changeValue }) => changeValue > 0);
  const isSettled = settlements.some(settlement => settlement.value === value);
  const cashValues = new Set(
    settlements.flatMap(({ tenderedValue, changeValue }) => [tenderedValue, changeValue])
  );
  const isGreater = (amount: number): boolean => amount > value && !cashValues.has(amount);
  const labelledPrintings = printings.filter(
    ({ role, isLastInRow }) => role !== null && isLastInRow
  );

  return scoreFeatures(WEIGHTS, {
    isAlsoPaid: printings.slice(1).some(price => hasRole(price, PAYMENT_ROLES)),
    fitsIncludedTax: evidence.ratedTaxes.some(tax => isIncludedTax(tax, value)),
    isLargest:
      !isScreenshot &&
      prices.every(price => !isGreater(price.value) || hasRole(price, NON_TOTAL_ROLES)),
    isBelowAnItem: !isScreenshot && !sum && items.some(item => isGreater(item.amountMinor)),
    isAdjustedFurther:
      !isSettled &&
      sums.some(other => other.baseValue === value && isCorroborated(other, evidence)),
    isAboveFinalTotal:
      labelledPrintings.length > 0 &&
      labelledPrintings.every(price => isAboveFinalTotal(price, evidence)),
    isOverpayment: settlements.some(({ tenderedValue }) => tenderedValue === value),
    contradictsChange: !isSettled && settlements.some(({ isPrinted }) => isPrinted),
    isUnprinted: printings.length === 0,
  });
}
