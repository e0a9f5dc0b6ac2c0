import { LIMITS, type DraftField, type TransactionDraft } from '@homnay/contracts';

import type { Item } from '../items';
import { hasRole, toCandidate, type Price, type Role } from '../prices';
import { buildField, rankCandidates, sumValues } from '../ranking';
import type { TotalCandidate } from './rankTotals';

type Breakdown = Pick<TransactionDraft, 'subtotal' | 'discount' | 'tax' | 'tip'>;

/** `provenPrices` take part in the sum that gives the total, so together they are the value. */
function buildAmountField(
  provenPrices: readonly Price[],
  labelledPrices: readonly Price[]
): DraftField<number | null> {
  const proven = {
    value: sumValues(provenPrices.map(({ value }) => value)),
    boxes: provenPrices.flatMap(price => toCandidate(price).boxes),
  };
  const candidates = [proven, ...labelledPrices.map(toCandidate)]
    .filter(({ value }) => value > 0 && value <= LIMITS.amountMinor)
    .map(candidate => ({ ...candidate, score: 0 }));
  return buildField(rankCandidates(candidates), provenPrices.length > 0, null);
}

/** Reads the amounts between the items and the total. */
export function extractBreakdown(
  prices: readonly Price[],
  items: readonly Item[],
  total: TotalCandidate | undefined
): Breakdown {
  const lastItemRowIndex = items.at(-1)?.price.row.index ?? -1;
  const summary = prices.filter(({ row }) => row.index > lastItemRowIndex);

  function extractAdjustment(roles: readonly Role[], maxValue: number): DraftField<number | null> {
    return buildAmountField(
      total?.sum?.adjustments.filter(price => summary.includes(price) && hasRole(price, roles)) ??
        [],
      summary.filter(
        price => price.isRoleCertain && hasRole(price, roles) && price.value < maxValue
      )
    );
  }

  // A larger amount in a tax row is the amount that was taxed.
  const maxSurcharge = (total?.value ?? Infinity) / 2;
  return {
    subtotal: buildAmountField(
      summary.filter(({ value }) => value === total?.sum?.baseValue).slice(0, 1),
      summary.filter(({ role }) => role === 'subtotal')
    ),
    discount: extractAdjustment(['discount'], Infinity),
    tax: extractAdjustment(['tax'], maxSurcharge),
    tip: extractAdjustment(['tip', 'fee'], maxSurcharge),
  };
}
