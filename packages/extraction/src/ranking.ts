import type { Candidate, DraftField } from '@homnay/contracts';

export interface Scored {
  score: number;
}

export type ScoredCandidate<Value> = Candidate<Value> & Scored;

const MAX_ALTERNATIVE_COUNT = 3;

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function getMedian(values: readonly number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? 0;
}

/** A linear model, in which a boolean feature counts as 0 or 1. */
export function scoreFeatures<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<Feature, boolean | number>
): number {
  const names = Object.keys(weights) as Feature[];
  return sumValues(names.map(name => weights[name] * Number(features[name])));
}

/** Best first. Items with equal scores keep their order. */
export function sortByScore<Item extends Scored>(items: readonly Item[]): Item[] {
  return items.toSorted((first, second) => second.score - first.score);
}

/** Sorts by score, and keeps the best candidate of each value. */
export function rankCandidates<Item extends ScoredCandidate<unknown>>(
  candidates: readonly Item[]
): Item[] {
  const bestByValue = new Map<unknown, Item>();
  for (const candidate of sortByScore(candidates)) {
    if (!bestByValue.has(candidate.value)) bestByValue.set(candidate.value, candidate);
  }
  return [...bestByValue.values()];
}

/** True if the first of `ranked` reaches `minScore` and leads the second by `minMargin`. */
export function isDecisive(
  [best, runnerUp]: readonly Scored[],
  { minScore, minMargin }: { minScore: number; minMargin: number }
): boolean {
  const margin = (best?.score ?? 0) - (runnerUp?.score ?? -Infinity);
  return best !== undefined && best.score >= minScore && margin >= minMargin;
}

export function listAlternatives<Value>(ranked: readonly Candidate<Value>[]): Candidate<Value>[] {
  return ranked.slice(0, MAX_ALTERNATIVE_COUNT).map(({ value, boxes }) => ({ value, boxes }));
}

/** The field takes the first of `ranked`, or `fallback` if there is none. */
export function buildField<Value extends string | number, Fallback extends Value | null>(
  [best, ...others]: readonly Candidate<Value>[],
  isConfident: boolean,
  fallback: Fallback
): DraftField<Value | Fallback> {
  return {
    value: best?.value ?? fallback,
    boxes: best?.boxes ?? [],
    isConfident: best !== undefined && isConfident,
    alternatives: listAlternatives(others),
  };
}
