import { LIMITS } from '@homnay/contracts';

import type { Price } from '../prices';
import { scoreFeatures, sortByScore, type Scored } from '../ranking';
import { scoreContext } from './contextScore';
import {
  collectEvidence,
  findResults,
  resemblesTotal,
  type Evidence,
  type Hypothesis,
  type TotalInput,
} from './evidence';
import { scorePrinting } from './printingScore';

export interface TotalCandidate extends Hypothesis, Scored {
  /** The first of `printings`. */
  price: Price | undefined;
  /** How many checks agree with the value. */
  confirmationCount: number;
}

const CHECK_WEIGHTS = {
  isTenderedMinusChange: 3,
  isSpelledOut: 3,
  isAdjustedSubtotal: 2.5,
  isItemSum: 2,
  isTaxTableSum: 1.5,
  isRepeated: 1,
};
type Checks = Record<keyof typeof CHECK_WEIGHTS, boolean>;

/** For a value that passes a check, where the printed total fails them all by one digit. */
const CORRECTION_SCORE = 3.5;

function runChecks({ value, printings, sum }: Hypothesis, evidence: Evidence): Checks {
  const ownRow = printings[0]?.row;
  // A total with an illegible label is itself listed as an item.
  const ownItem = evidence.items.find(({ price }) => price.row === ownRow);
  return {
    isTenderedMinusChange: evidence.settlements.some(settlement => settlement.value === value),
    isSpelledOut: evidence.spelledValues.includes(value),
    isAdjustedSubtotal: sum !== undefined,
    isItemSum:
      Math.abs(evidence.itemSum - (ownItem?.amountMinor ?? 0)) === value ||
      (!sum && evidence.columnSums.some(price => price.value === value)),
    isTaxTableSum: evidence.grossValue === value,
    isRepeated:
      printings.some(({ row }) => row !== ownRow) && printings.some(({ role }) => role !== null),
  };
}

function scoreValue(value: number, evidence: Evidence): TotalCandidate {
  const scoredPrintings = sortByScore(
    evidence.prices
      .filter(price => price.value === value)
      .map(price => ({ price, score: scorePrinting(price, evidence) }))
  );
  const [best] = scoredPrintings;
  const hypothesis: Hypothesis = {
    value,
    printings: scoredPrintings.map(({ price }) => price),
    sum: evidence.sums.find(
      sum => sum.value === value && (!best || findResults(sum, evidence).length > 0)
    ),
  };
  const checks = runChecks(hypothesis, evidence);
  return {
    ...hypothesis,
    price: best?.price,
    confirmationCount: Object.values(checks).filter(Boolean).length,
    score:
      (best?.score ?? 0) +
      scoreFeatures(CHECK_WEIGHTS, checks) +
      scoreContext(hypothesis, evidence),
  };
}

function scoreValues(values: readonly number[], evidence: Evidence): TotalCandidate[] {
  return [...new Set(values)]
    .filter(value => value > 0 && value <= LIMITS.amountMinor)
    .map(value => scoreValue(value, evidence));
}

function listValues(sources: readonly { value: number }[]): number[] {
  return sources.map(({ value }) => value);
}

/** Scores every printed value, and those that arithmetic implies, as the total. Best first. */
export function rankTotals(input: TotalInput): TotalCandidate[] {
  const evidence = collectEvidence(input);
  const { prices, printedTotals, settlements, sums, itemSum, grossValue, spelledValues } = evidence;
  const isTotalInDoubt = scoreValues(listValues(printedTotals), evidence).every(
    ({ confirmationCount }) => confirmationCount === 0
  );
  const isCorrection = (value: number): boolean =>
    isTotalInDoubt && resemblesTotal(value, printedTotals);
  const corrections = [itemSum, grossValue, ...spelledValues, ...listValues(sums)].filter(
    isCorrection
  );

  const candidates = scoreValues(
    [...listValues(prices), ...listValues(settlements), ...corrections],
    evidence
  );
  return sortByScore(
    candidates.map(candidate =>
      candidate.confirmationCount > 0 && isCorrection(candidate.value)
        ? { ...candidate, score: candidate.score + CORRECTION_SCORE }
        : candidate
    )
  );
}
