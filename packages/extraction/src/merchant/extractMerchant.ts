import { LIMITS, type DraftField } from '@homnay/contracts';

import {
  findLabelledNames,
  getSkeleton,
  hasTag,
  readCellNames,
  readName,
  toNameCandidate,
  type Document,
  type Name,
  type Row,
} from '../document';
import type { Price } from '../prices';
import {
  buildField,
  isDecisive,
  rankCandidates,
  scoreFeatures,
  type ScoredCandidate,
} from '../ranking';
import { findBrands, findDomains } from './domains';
import { scoreProminence, scoreSection } from './positionScore';
import { isFragment, isOnlyVocabulary, scoreWording } from './wordingScore';

/** A logo is often illegible, while the name also follows `Welcome to` or `www.`. */
const SOURCE_SCORES = { label: 4, brand: 3.5, domain: 2 };
const REPETITION_WEIGHTS = { isRepeated: 1.5, matchesDomain: 2 };
const CONTINUATION_SCORE = 2;

const MAX_ROW_COUNT = 150;
/** In a longer row, a domain is usually that of a survey. */
const MAX_DOMAIN_ROW_WORD_COUNT = 2;
const MIN_SCORE = 2.3;
const CONFIDENCE = { minScore: 5.5, minMargin: 1.5 };

function createRepetitionScorer(rows: readonly Row[]): (name: Name) => number {
  const skeletons = rows.map(row => getSkeleton(row.text));
  const domains = rows
    .flatMap(findDomains)
    .map(({ row, text }) => ({ row, skeleton: getSkeleton(text) }));
  return ({ row, text }) => {
    const skeleton = getSkeleton(text);
    const isPartOf = (other: string): boolean => !isFragment(text) && other.includes(skeleton);
    return scoreFeatures(REPETITION_WEIGHTS, {
      isRepeated: skeletons.some((other, index) => index !== row.index && isPartOf(other)),
      matchesDomain: domains.some(
        domain =>
          domain.row !== row && (skeleton.startsWith(domain.skeleton) || isPartOf(domain.skeleton))
      ),
    });
  };
}

/** Finds the rest of a name that wraps: after `&`, or as a lone `Ltd` or `Cafe`. */
function findContinuation({ row }: Name, rows: readonly Row[]): Name | undefined {
  const [next] = rows.slice(row.index + 1, row.index + 2).flatMap(below => readName(below));
  if (!next) return undefined;
  if (row.text.endsWith('&') || next.row.text.startsWith('&')) {
    return { ...next, text: `& ${next.text}` };
  }
  const isEnding = next.row.terms.every(term =>
    hasTag(next.row, ['legalForm', 'businessType'], term)
  );
  return isEnding && next.row.terms.length > 0 && isOnlyVocabulary(next) ? next : undefined;
}

function completeName(name: Name, score: number, rows: readonly Row[]): ScoredCandidate<string> {
  const { value, boxes } = toNameCandidate(name);
  const continuation = findContinuation(name, rows);
  if (!continuation || value.length + continuation.text.length >= LIMITS.titleLength) {
    return { value, boxes, score };
  }
  return {
    value: `${value} ${continuation.text}`,
    boxes: [...boxes, ...toNameCandidate(continuation).boxes],
    score: score + CONTINUATION_SCORE,
  };
}

/** Finds the name of the business that issued a receipt. */
export function extractMerchant(
  document: Document,
  prices: readonly Price[]
): DraftField<string | null> {
  const rows = document.rows.slice(0, MAX_ROW_COUNT);
  const domainRows = rows.filter(({ words }) => words.length <= MAX_DOMAIN_ROW_WORD_COUNT);
  const scoreRepetition = createRepetitionScorer(rows);
  const scoreName = (name: Name, sourceScore: number): ScoredCandidate<string> =>
    completeName(name, sourceScore + scoreProminence(name, document) + scoreWording(name), rows);

  const ranked = rankCandidates([
    ...findLabelledNames(rows, ['seller']).map(name =>
      scoreName(name, SOURCE_SCORES.label + scoreRepetition(name))
    ),
    ...rows
      .flatMap(readCellNames)
      .map(name => scoreName(name, scoreSection(name.row, rows, prices) + scoreRepetition(name))),
    ...findBrands(rows).map(name => scoreName(name, SOURCE_SCORES.brand)),
    ...domainRows.flatMap(findDomains).map(name => scoreName(name, SOURCE_SCORES.domain)),
  ]).filter(({ score }) => score >= MIN_SCORE);
  // A few letters are often all that OCR reads of a logo.
  const isConfident = isDecisive(ranked, CONFIDENCE) && !isFragment(ranked[0]?.value ?? '');
  return buildField(ranked, isConfident, null);
}
