import type { PaymentMethod } from '@homnay/contracts';

import { hasTag, measureTermCoverage, type Row } from '../document';
import type { Price } from '../prices';
import { scoreFeatures, sortByScore } from '../ranking';

const METHODS = ['ewallet', 'card', 'transfer', 'cash'] as const satisfies PaymentMethod[];
const WEIGHTS = { termCoverage: 2, isBesideAmount: 2, isBesideZero: -5, hasMaskedNumber: 1.5 };
const CHANGE_SCORE = 3;
const MIN_SCORE = 1.2;

export function extractPaymentMethod(
  rows: readonly Row[],
  prices: readonly Price[]
): PaymentMethod | null {
  const lastPrices = new Map(prices.map(price => [price.row, price]));
  const candidates = METHODS.flatMap(method =>
    rows
      .filter(row => hasTag(row, [method]))
      .map(row => ({
        method,
        score: scoreFeatures(WEIGHTS, {
          termCoverage: measureTermCoverage(row),
          isBesideAmount: lastPrices.get(row)?.isRoleCertain ?? false,
          isBesideZero: lastPrices.get(row)?.value === 0,
          hasMaskedNumber: /[*xX•·]{2} ?\d{4}/.test(row.text),
        }),
      }))
  );
  if (prices.some(({ role, value }) => role === 'change' && value > 0)) {
    candidates.push({ method: 'cash', score: CHANGE_SCORE });
  }
  return sortByScore(candidates).find(({ score }) => score >= MIN_SCORE)?.method ?? null;
}
