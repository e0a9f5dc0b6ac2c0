import type { Candidate, DraftField } from '@homnay/contracts';

import { hasTag } from '../document';
import { getConfidence, getRowSpan } from '../layout';
import { hasRole, PAYMENT_ROLES, toCandidate, TOTAL_ROLES, type Role } from '../prices';
import { buildField, isDecisive, listAlternatives } from '../ranking';
import type { TotalInput } from './evidence';
import { rankTotals, type TotalCandidate } from './rankTotals';

export interface TotalSelection {
  field: DraftField<number | null>;
  candidate: TotalCandidate | undefined;
  /** True if the image ends before the receipt states what was paid. */
  isCropped: boolean;
}

const CLOSING_ROLES: readonly Role[] = [
  ...TOTAL_ROLES,
  ...PAYMENT_ROLES,
  'amount',
  'balance',
  'change',
];
/** Rows below the last price that can still belong to a cut-off item. */
const MAX_CROPPED_TRAILING_ROW_COUNT = 2;
const MIN_SCORE = 2;
const MIN_ALTERNATIVE_SCORE = -2;
const CONFIRMED_CONFIDENCE = { minScore: 5, minMargin: 2.5 };
const UNCONFIRMED_CONFIDENCE = { minScore: 3.2, minMargin: 3 };
const MIN_LEGIBLE_OCR_CONFIDENCE = 0.85;

function detectCropping(
  best: TotalCandidate,
  { document, prices, items, isScreenshot }: TotalInput
): boolean {
  const trailingRows = document.rows.slice((prices.at(-1)?.row.index ?? 0) + 1);
  const hasFooter =
    trailingRows.length > MAX_CROPPED_TRAILING_ROW_COUNT ||
    trailingRows.some(row => row.times.length > 0 || hasTag(row, ['greeting']));
  const isConfirmed = best.confirmationCount > 0;
  const hasClosingRow = prices.some(
    price => hasRole(price, CLOSING_ROLES) && (price.isRoleCertain || isConfirmed)
  );
  if (isScreenshot || hasClosingRow || hasFooter) return false;

  // A sum without a legible name can be the total of a receipt in another script.
  const isNamed = items.some(
    ({ price, name }) =>
      price.row === best.price?.row &&
      /\p{Script=Latin}{2}/u.test(name) &&
      getConfidence(price.row, getRowSpan(price.row)) >= MIN_LEGIBLE_OCR_CONFIDENCE
  );
  const isSelfEvident = best.price?.role === null && (prices.length === 1 || isConfirmed);
  return !isSelfEvident || (isNamed && best.confirmationCount < 2);
}

/** A total with nothing to check it against has to be clearly legible. */
function isConfident(ranked: readonly TotalCandidate[], { prices }: TotalInput): boolean {
  const [best] = ranked;
  if (!best?.price) return false;
  if (best.confirmationCount > 0) return isDecisive(ranked, CONFIRMED_CONFIDENCE);
  const hasFailedCheck = prices.some(price => hasRole(price, ['subtotal', 'change']));
  const isLegible = getConfidence(best.price.row, best.price.number) >= MIN_LEGIBLE_OCR_CONFIDENCE;
  return !hasFailedCheck && isLegible && isDecisive(ranked, UNCONFIRMED_CONFIDENCE);
}

function isSupported(best: TotalCandidate, { prices, isScreenshot }: TotalInput): boolean {
  const isOnlyValue = prices.every(
    ({ value, role }) => [0, best.value].includes(value) || role === 'informational'
  );
  return best.score >= MIN_SCORE || isOnlyValue || isScreenshot;
}

function locateTotal({ price, value }: TotalCandidate): Candidate<number> {
  return price ? toCandidate(price) : { value, boxes: [] };
}

/** Leaves the total empty where nothing supports one. The best guesses are then alternatives. */
export function selectTotal(input: TotalInput): TotalSelection {
  const ranked = rankTotals(input).filter(({ score }) => score >= MIN_ALTERNATIVE_SCORE);
  const [best] = ranked;
  const isCropped = best !== undefined && detectCropping(best, input);
  if (best && !isCropped && isSupported(best, input)) {
    const field = buildField(ranked.map(locateTotal), isConfident(ranked, input), null);
    return { field, candidate: best, isCropped };
  }
  const guesses = ranked.filter(({ confirmationCount }) => !isCropped || confirmationCount > 0);
  const alternatives = listAlternatives(guesses.map(locateTotal));
  return {
    field: { value: null, boxes: [], isConfident: false, alternatives },
    candidate: undefined,
    isCropped,
  };
}
