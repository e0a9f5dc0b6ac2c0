import type { Candidate, DraftField } from '@homnay/contracts';

import { getDigitConfidence } from '../layout';
import { hasRole, PAYMENT_ROLES, toCandidate, type Role } from '../prices';
import { buildField, isDecisive, listAlternatives } from '../ranking';
import type { TotalInput } from './evidence';
import { rankTotals, type TotalCandidate } from './rankTotals';
import { detectCropping, isSupported } from './support';

export interface TotalSelection {
  field: DraftField<number | null>;
  candidate: TotalCandidate | undefined;
  isCropped: boolean;
}

/** A row with one of these roles should agree with the total. */
const CHECKING_ROLES: readonly Role[] = [...PAYMENT_ROLES, 'subtotal', 'change'];
const MIN_ALTERNATIVE_SCORE = -2;
const CONFIRMED_CONFIDENCE = { minScore: 5, minMargin: 2.5 };
const UNCONFIRMED_CONFIDENCE = { minScore: 3.2, minMargin: 3 };
const MIN_LEGIBLE_DIGIT_CONFIDENCE = 0.8;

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
