import { hasTag } from '../document';
import { getConfidence } from '../layout';
import { hasCertainRole, hasRole, PAYMENT_ROLES, TOTAL_ROLES, type Role } from '../prices';
import type { TotalInput } from './evidence';
import type { TotalCandidate } from './rankTotals';

const CLOSING_ROLES: readonly Role[] = [
  ...TOTAL_ROLES,
  ...PAYMENT_ROLES,
  'amount',
  'balance',
  'change',
];
/** More than being the largest price, in large print, can give. */
const MIN_SCORE = 2.2;
/** Rows below the last price that can still belong to a cut-off item. */
const MAX_ITEM_DETAIL_ROW_COUNT = 2;
const MIN_LEGIBLE_CONFIDENCE = 0.75;

/** OCR returns nothing or noise for a label in a script that it cannot read. */
function hasIllegibleLabel({ price }: TotalCandidate, { items, prices }: TotalInput): boolean {
  if (price?.role !== null) return false;
  const item = prices.length > 1 ? items.find(other => other.price.row === price.row) : undefined;
  const label = item?.name ?? price.row.text.slice(0, price.number.start);
  return !/\p{Script=Latin}{2}/u.test(label) || getConfidence(price.row) < MIN_LEGIBLE_CONFIDENCE;
}

function hasFooter({ document, prices }: TotalInput): boolean {
  const rows = document.rows.slice((prices.at(-1)?.row.index ?? 0) + 1);
  return (
    rows.length > MAX_ITEM_DETAIL_ROW_COUNT ||
    rows.some(row => row.times.length > 0 || hasTag(row, ['greeting']))
  );
}

function hasClosingRow(best: TotalCandidate, { prices, items }: TotalInput): boolean {
  // A fare closes a receipt only if no other item follows it.
  const innerItemPrices = new Set(items.slice(0, -1).map(({ price }) => price));
  return prices
    .filter(price => hasRole(price, CLOSING_ROLES))
    .some(price =>
      price.isRoleCertain ? !innerItemPrices.has(price) : best.confirmationCount > 0
    );
}

/** One item can equal the sum of the others by chance, so a named row needs more than that. */
function isEvidentWithoutLabel(best: TotalCandidate, input: TotalInput): boolean {
  if (hasIllegibleLabel(best, input)) return best.score >= MIN_SCORE || input.prices.length === 1;
  return best.price?.role === null && (best.confirmationCount > 1 || best.sum !== undefined);
}

/** True if the image ends before the receipt states what was paid. */
export function detectCropping(best: TotalCandidate, input: TotalInput): boolean {
  if (input.isScreenshot || hasFooter(input)) return false;
  return !hasClosingRow(best, input) && !isEvidentWithoutLabel(best, input);
}

/** A till's balance is the amount due, but only where something was bought. */
function isAccountBalance({ price, printings }: TotalCandidate, { items }: TotalInput): boolean {
  return (
    price?.role === 'balance' &&
    items.length === 0 &&
    printings.every(printing => hasRole(printing, ['balance', 'informational']))
  );
}

/** True for an unchecked amount in a sentence, such as `on your next purchase of $25.00`. */
function isMention({ price, confirmationCount }: TotalCandidate): boolean {
  return price?.role === 'amount' && !price.isRoleCertain && confirmationCount === 0;
}

/** False if `best` is merely the best of a list of items. */
export function isSupported(best: TotalCandidate, input: TotalInput): boolean {
  if (isAccountBalance(best, input)) return false;
  if ((best.score >= MIN_SCORE && !isMention(best)) || input.isScreenshot) return true;
  if (best.price && hasCertainRole(best.price, [...TOTAL_ROLES, 'amount', 'paid'])) return true;
  const isOnlyValue = input.prices.every(
    ({ value, role }) => [0, best.value].includes(value) || role === 'informational'
  );
  // In a script that OCR cannot read, only the date tells a receipt from a menu.
  const isDated = input.document.rows.some(row => row.dates.length > 0);
  return isOnlyValue || (isDated && hasIllegibleLabel(best, input));
}
