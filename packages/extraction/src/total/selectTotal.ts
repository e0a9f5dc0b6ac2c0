import type { Candidate, DraftField } from '@homnay/contracts';

import { getConfidence } from '../layout';
import { hasRole, PAYMENT_ROLES, toCandidate, TOTAL_ROLES, type Role } from '../prices';
import { buildField, isDecisive, listAlternatives } from '../ranking';
import { rankTotals, type TotalCandidate, type TotalInput } from './rankTotals';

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
const MIN_ALTERNATIVE_SCORE = -1;
const CONFIRMED = { minScore: 5, minMargin: 2.5 };
const UNCONFIRMED = { minScore: 3.4, minMargin: 3 };
const MIN_UNCONFIRMED_OCR_CONFIDENCE = 0.9;

function detectCropping(
  { document, prices, isScreenshot }: TotalInput,
  best: TotalCandidate
): boolean {
  const trailingRowCount = document.rows.length - 1 - (prices.at(-1)?.row.index ?? 0);
  const hasClosingRow = prices.some(
    price => hasRole(price, CLOSING_ROLES) && (price.isRoleCertain || best.confirmationCount > 0)
  );
  // A number without a readable label is no item, and may be the total in another script.
  const isUnnamed =
    best.price !== undefined &&
    !/[a-z]{3}/i.test(best.price.row.text.slice(0, best.price.number.start));
  const isSelfEvident =
    isUnnamed &&
    (prices.length === 1 || best.confirmationCount > 0) &&
    best.price?.row.numbers.length === 1;
  return (
    !isScreenshot &&
    !hasClosingRow &&
    !isSelfEvident &&
    trailingRowCount <= MAX_CROPPED_TRAILING_ROW_COUNT
  );
}

/** A total that was read once, with nothing to check it against, has to be clearly legible. */
function isConfident(ranked: readonly TotalCandidate[], { prices }: TotalInput): boolean {
  const [best] = ranked;
  if (!best?.price) return false;
  if (best.confirmationCount > 0) return isDecisive(ranked, CONFIRMED);
  const hasFailedCheck = prices.some(price => hasRole(price, ['subtotal', 'change']));
  const ocrConfidence = getConfidence(best.price.row, best.price.number);
  return (
    !hasFailedCheck &&
    ocrConfidence >= MIN_UNCONFIRMED_OCR_CONFIDENCE &&
    isDecisive(ranked, UNCONFIRMED)
  );
}

export function selectTotal(input: TotalInput): TotalSelection {
  const ranked = rankTotals(input).filter(({ score }) => score >= MIN_ALTERNATIVE_SCORE);
  const candidates = ranked.map(({ price, value }): Candidate<number> =>
    price ? toCandidate(price) : { value, boxes: [] }
  );
  const [best] = ranked;
  const isCropped = best !== undefined && detectCropping(input, best);
  if (
    best &&
    !isCropped &&
    (best.score >= MIN_SCORE || ranked.length === 1 || input.isScreenshot)
  ) {
    return {
      field: buildField(candidates, isConfident(ranked, input), null),
      candidate: best,
      isCropped,
    };
  }
  const alternatives = isCropped ? [] : listAlternatives(candidates);
  return {
    field: { value: null, boxes: [], isConfident: false, alternatives },
    candidate: undefined,
    isCropped,
  };
}
