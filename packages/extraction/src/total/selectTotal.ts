import type { Candidate, DraftField } from '@homnay/contracts';

import { hasTag } from '../document';
import { getConfidence, getDigitConfidence } from '../layout';
import {
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  toCandidate,
  TOTAL_ROLES,
  type Role,
} from '../prices';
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
const CHECKING_ROLES: readonly Role[] = [...PAYMENT_ROLES, 'subtotal', 'change'];
/** Rows below the last price that can still belong to a cut-off item. */
const MAX_CROPPED_TRAILING_ROW_COUNT = 2;
const MIN_SCORE = 2.2;
const MIN_ALTERNATIVE_SCORE = -2;
const CONFIRMED_CONFIDENCE = { minScore: 5, minMargin: 2.5 };
const UNCONFIRMED_CONFIDENCE = { minScore: 3.2, minMargin: 3 };
const MIN_LEGIBLE_DIGIT_CONFIDENCE = 0.85;
const MIN_LEGIBLE_ROW_CONFIDENCE = 0.75;

/** OCR returns nothing or noise for a label in a script that it cannot read. */
function hasIllegibleLabel({ price }: TotalCandidate, { items, prices }: TotalInput): boolean {
  if (price?.role !== null) return false;
  const item = prices.length > 1 ? items.find(other => other.price.row === price.row) : undefined;
  const label = item?.name ?? price.row.text.slice(0, price.number.start);
  return (
    !/\p{Script=Latin}{2}/u.test(label) || getConfidence(price.row) < MIN_LEGIBLE_ROW_CONFIDENCE
  );
}

function detectCropping(best: TotalCandidate, input: TotalInput): boolean {
  const { document, prices, items, isScreenshot } = input;
  const trailingRows = document.rows.slice((prices.at(-1)?.row.index ?? 0) + 1);
  const hasFooter =
    trailingRows.length > MAX_CROPPED_TRAILING_ROW_COUNT ||
    trailingRows.some(row => row.times.length > 0 || hasTag(row, ['greeting']));
  const isConfirmed = best.confirmationCount > 0;
  const innerItemPrices = new Set(
    items
      .slice(0, -1)
      .map(({ price }) => price)
      .filter(({ isRoleCertain }) => isRoleCertain)
  );
  const hasClosingRow = prices
    .filter(price => !innerItemPrices.has(price))
    .some(price => hasRole(price, CLOSING_ROLES) && (price.isRoleCertain || isConfirmed));
  const isSelfEvident = hasIllegibleLabel(best, input)
    ? best.score >= MIN_SCORE || prices.length === 1
    : best.price?.role === null && (best.confirmationCount > 1 || best.sum !== undefined);
  return !(isScreenshot || hasFooter || hasClosingRow || isSelfEvident);
}

/** A total with nothing to check it against has to be clearly legible. */
function isConfident(ranked: readonly TotalCandidate[], { prices, items }: TotalInput): boolean {
  const [best] = ranked;
  if (!best?.price) return false;
  if (best.confirmationCount > 0) return isDecisive(ranked, CONFIRMED_CONFIDENCE);
  const hasFailedCheck =
    items.length > 1 ||
    prices.some(price => price !== best.price && hasRole(price, CHECKING_ROLES));
  const isLegible =
    getDigitConfidence(best.price.row, best.price.number) >= MIN_LEGIBLE_DIGIT_CONFIDENCE;
  return !hasFailedCheck && isLegible && isDecisive(ranked, UNCONFIRMED_CONFIDENCE);
}

function isSupported(best: TotalCandidate, input: TotalInput): boolean {
  const isLabelled =
    best.price !== undefined && hasCertainRole(best.price, [...TOTAL_ROLES, 'amount', 'paid']);
  const isOnlyValue = input.prices.every(
    ({ value, role }) => [0, best.value].includes(value) || role === 'informational'
  );
  return (
    best.score >= MIN_SCORE ||
    isLabelled ||
    isOnlyValue ||
    input.isScreenshot ||
    hasIllegibleLabel(best, input)
  );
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
