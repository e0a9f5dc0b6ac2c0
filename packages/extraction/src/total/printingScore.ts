import { hasTag } from '../document';
import { getDigitConfidence, getTextSize } from '../layout';
import { hasRole, type Price, type Role } from '../prices';
import { scoreFeatures } from '../ranking';
import { NON_TOTAL_ROLES, type TotalInput } from './evidence';

const ROLE_SCORES: Record<Role, number> = {
  amountDue: 5,
  total: 4.5,
  paid: 2.5,
  amount: 2.5,
  balance: 1.5,
  subtotal: 1,
  cash: 1,
  // Some tills label the rounded total this way.
  rounding: 0.5,
  quantity: -1,
  fee: -1,
  tip: -2,
  tax: -2,
  discount: -2,
  change: -3,
  informational: -5,
};
const UNCERTAIN_ROLE_FACTOR = 0.6;

const WEIGHTS = {
  roleScore: 1,
  isLarge: 1,
  isOtherCurrency: -5,
  isInnerColumn: -2,
  lacksDecimals: -1.5,
  ocrDoubt: -2,
};
const SCREEN_WEIGHTS = {
  isHeadline: 3,
  isFirst: 1.5,
  isOnlyAmount: 2,
  isLabelledAmount: 1,
  isOtherField: -2,
  isBalance: -6,
};
const LARGE_TEXT_RATIO = 1.3;

function scoreOnScreen(price: Price, prices: readonly Price[], isLarge: boolean): number {
  const { row, number, role, isRoleCertain } = price;
  // A till prints the amount due as the balance, and a bank prints what is left.
  const eligiblePrices = prices.filter(
    other => other.role !== 'balance' && !hasRole(other, NON_TOTAL_ROLES)
  );
  const isEligible = eligiblePrices.includes(price);
  const isHeadline = isEligible && (isLarge || number.sign !== null);
  return scoreFeatures(SCREEN_WEIGHTS, {
    isHeadline,
    isFirst: price === eligiblePrices[0],
    isOnlyAmount: isEligible && eligiblePrices.every(({ value }) => value === price.value),
    isLabelledAmount: role === 'amount' && isRoleCertain && hasTag(row, ['amount']),
    isOtherField: !isHeadline && !isRoleCertain && row.cells.length > 1,
    isBalance: role === 'balance',
  });
}

/** Scores `price` as the total by its label and by how it is printed. */
export function scorePrinting(
  price: Price,
  { document, prices, currency, isScreenshot }: TotalInput
): number {
  const { row, number, role, isRoleCertain } = price;
  const isLarge = getTextSize(row, number) >= LARGE_TEXT_RATIO * document.textSize;
  const next = price.isLastInRow ? undefined : prices[prices.indexOf(price) + 1];
  const score = scoreFeatures(WEIGHTS, {
    roleScore: role ? ROLE_SCORES[role] * (isRoleCertain ? 1 : UNCERTAIN_ROLE_FACTOR) : 0,
    isLarge,
    isOtherCurrency: number.currencies.length > 0 && !number.currencies.includes(currency),
    isInnerColumn: next?.role === null && next.value !== price.value,
    lacksDecimals: price.lacksDecimals,
    ocrDoubt: 1 - getDigitConfidence(row, number),
  });
  return isScreenshot ? score + scoreOnScreen(price, prices, isLarge) : score;
}
