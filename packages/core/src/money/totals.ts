import type { CurrencyCode, RateTable, TransactionType } from '@homnay/contracts';

import { convertMoney, type Money } from './conversion';
import { getCrossRate } from './rates';

/** An amount in the currency that the caller asked for. */
export interface Total {
  amountMinor: number;
  /** True when a part was converted at an estimated or a cached rate. */
  isEstimated: boolean;
  /** True when a part is left out because no rate is known for it. */
  hasMissingRate: boolean;
}

/** The sums of transactions that share a type, a currency and a stored base currency. */
export interface TransactionSum extends Money {
  type: TransactionType;
  baseAmountMinor: number;
  baseCurrency: CurrencyCode;
  isRateEstimated: boolean;
}

/** Converts at the cached rate, unless `money` is in `currency` already. */
export function estimateTotal(
  money: Money,
  currency: CurrencyCode,
  rateTable: RateTable | null
): Total {
  if (money.currency === currency) {
    return { amountMinor: money.amountMinor, isEstimated: false, hasMissingRate: false };
  }
  const rate = getCrossRate(rateTable, money.currency, currency);
  return {
    amountMinor: rate === null ? 0 : convertMoney(money, currency, rate),
    isEstimated: true,
    hasMissingRate: rate === null,
  };
}

/** A sum in `currency` counts as it is. Any other converts from its stored base. */
export function convertSum(
  sum: TransactionSum,
  currency: CurrencyCode,
  rateTable: RateTable | null
): Total {
  if (sum.currency === currency) return estimateTotal(sum, currency, rateTable);
  const baseMoney = { amountMinor: sum.baseAmountMinor, currency: sum.baseCurrency };
  const total = estimateTotal(baseMoney, currency, rateTable);
  return { ...total, isEstimated: total.isEstimated || sum.isRateEstimated };
}

export function sumAmounts(entries: readonly Pick<Money, 'amountMinor'>[]): number {
  return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
}

export function addTotals(totals: readonly Total[]): Total {
  return {
    amountMinor: sumAmounts(totals),
    isEstimated: totals.some(total => total.isEstimated),
    hasMissingRate: totals.some(total => total.hasMissingRate),
  };
}

export function negateTotal(total: Total): Total {
  return { ...total, amountMinor: -total.amountMinor };
}
