import { LIMITS, type Candidate, type DraftField, type TransactionDraft } from '@homnay/contracts';

import type { Item } from '../items';
import {
  hasCertainRole,
  hasRole,
  toCandidate,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { buildField, sumValues } from '../ranking';
import { listSummaryPrices } from './evidence';
import type { TotalCandidate } from './rankTotals';
import { findTaxLines } from './taxes';

type Breakdown = Pick<TransactionDraft, 'subtotal' | 'discount' | 'tax' | 'tip'>;

function addPrices(prices: readonly Price[]): Candidate<number> {
  return {
    value: sumValues(prices.map(({ value }) => value)),
    boxes: prices.flatMap(price => toCandidate(price).boxes),
  };
}

/** Each reading is a list of prices to add. `provenPrices` are terms of the sum for the total. */
function buildAmountField(
  provenPrices: readonly Price[],
  otherReadings: readonly Price[][]
): DraftField<number | null> {
  const candidates = [provenPrices, ...otherReadings]
    .map(addPrices)
    .filter(({ value }) => value > 0 && value <= LIMITS.amountMinor)
    .filter(({ value }, index, all) => all.findIndex(other => other.value === value) === index);
  return buildField(candidates, provenPrices.length > 0, null);
}

/** Returns the values to which the items can add up. */
export function listItemSums(
  prices: readonly Price[],
  total: TotalCandidate | undefined
): number[] {
  const printedSums = prices.filter(
    price => price.isLastInRow && hasRole(price, ['subtotal', ...TOTAL_ROLES])
  );
  return [printedSums[0]?.value, total?.value, total?.sum?.baseValue].filter(
    value => value !== undefined
  );
}

/** Reads the amounts that lead from the items to the total. */
export function extractBreakdown(
  prices: readonly Price[],
  items: readonly Item[],
  total: TotalCandidate | undefined
): Breakdown {
  const summary = listSummaryPrices(prices, items);
  const findProven = (...roles: Role[]): Price[] =>
    summary.filter(price => hasRole(price, roles) && total?.sum?.adjustments.includes(price));
  const findLabelled = (role: Role, maxValue = Infinity): Price[][] =>
    summary
      .filter(price => hasCertainRole(price, [role]) && price.value < maxValue)
      .map(price => [price]);
  // A larger amount in a tax row is the amount that was taxed.
  const maxSurcharge = (total?.value ?? Infinity) / 2;
  const tableTaxes = findTaxLines(summary).map(({ tax }) => tax);

  return {
    subtotal: buildAmountField(
      summary.filter(({ value }) => value === total?.sum?.baseValue).slice(0, 1),
      findLabelled('subtotal')
    ),
    discount: buildAmountField(findProven('discount'), findLabelled('discount')),
    tax: buildAmountField(findProven('tax'), [tableTaxes, ...findLabelled('tax', maxSurcharge)]),
    tip: buildAmountField(findProven('tip', 'fee'), findLabelled('tip', maxSurcharge)),
  };
}
