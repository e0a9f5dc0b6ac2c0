import { LIMITS, type DraftField } from '@homnay/contracts';
import { isCurrencyCode } from '@homnay/core';

import {
  countLetters,
  findLabelledNames,
  getSkeleton,
  hasTag,
  measureTermCoverage,
  readCellNames,
  readName,
  toNameCandidate,
  type Document,
  type Name,
  type Row,
} from '../document';
import { getConfidence, getTextSize } from '../layout';
import type { Price } from '../prices';
import {
  buildField,
  isDecisive,
  rankCandidates,
  scoreFeatures,
  type ScoredCandidate,
} from '../ranking';
import { findBrands, findDomains } from './domains';

/** A logo is often illegible, while the name also follows `Welcome to` or `www.`. */
const SOURCE_SCORES = { label: 4, brand: 3.5, domain: 2, cell: 0 };
type Source = keyof typeof SOURCE_SCORES;

const POSITION_WEIGHTS = {
  topness: 3,
  relativeSize: 1.6,
  isAboveAddress: 1.5,
  isBeforeRegistrationNumber: 1.5,
  isStreet: -4,
  hasValue: -4,
  isBelowDetails: -1,
  isBelowHeader: -2.5,
};
const WORDING_WEIGHTS = {
  hasLegalForm: 3,
  hasBusinessType: 1.8,
  isAddress: -4,
  isBoilerplate: -4,
  isOnlyVocabulary: -4,
  isBuyer: -6,
  isFragment: -2,
  isSentence: -2,
  isBracketed: -1.5,
  digitShare: -5,
  ocrDoubt: -3,
};
const REPETITION_WEIGHTS = { isRepeated: 1.5, matchesDomain: 2 };
const CONTINUATION_SCORE = 2;

const TOPNESS_DECAY = 0.75;
const MAX_RELATIVE_SIZE = 2;
const MIN_WORD_LENGTH = 4;
const MAX_NAME_WORD_COUNT = 7;
const FULL_COVERAGE = 0.9;
const HEADER_ROW_COUNT = 20;
const MAX_ROW_COUNT = 150;
const MIN_SCORE = 2.3;
const CONFIDENCE = { minScore: 5.5, minMargin: 1.5 };

const STREET_NUMBER_OR_POSTAL_CODE =
  /^\W*(?:no\W*)?\d+[a-z]?[,/]|(?<![\d(#-])\d{4,5}(?![\d)-])|,.*,/i;
const STREET_ABOVE_POSTAL_CODE = /\p{L}[., ]+\d{1,3}[a-z]?\n(?:[A-Z]-)?\d{4,5} \p{L}+$/u;
const REGISTRATION_NUMBER = /^\W*[A-Z]{0,3}\d{5,12}(?: ?- ?[A-Z]|\))/;

function isAddress({ row, span, text }: Name): boolean {
  if (hasTag(row, ['legalForm'], span)) return false;
  if (hasTag(row, ['address'], span) && /[\d,:]/.test(row.text)) return true;
  return STREET_NUMBER_OR_POSTAL_CODE.test(hasTag(row, ['businessType']) ? text : row.text);
}

function isBoilerplate({ row, span, text }: Name): boolean {
  if (hasTag(row, ['contact', 'seller'], span) || /@\w|\.com\b/i.test(text)) return true;
  const isBusiness = hasTag(row, ['legalForm', 'businessType'], span);
  return (
    !isBusiness &&
    hasTag(row, ['greeting', 'receiptTitle', 'reference', 'dining', 'itemHeading', 'date'], span)
  );
}

function scoreWording(name: Name): number {
  const { row, span, text } = name;
  return scoreFeatures(WORDING_WEIGHTS, {
    hasLegalForm: hasTag(row, ['legalForm'], span) && !hasTag(row, ['reference', 'tax'], span),
    hasBusinessType: hasTag(row, ['businessType'], span) && !hasTag(row, ['greeting'], span),
    isAddress: isAddress(name),
    isBoilerplate: isBoilerplate(name),
    isOnlyVocabulary: measureTermCoverage(row, span) > FULL_COVERAGE || isCurrencyCode(text),
    isBuyer: hasTag(row, ['buyer']),
    isFragment: countLetters(text) < MIN_WORD_LENGTH,
    isSentence:
      text.split(' ').length > MAX_NAME_WORD_COUNT ||
      /:|[!?]$|,.*\p{L}{4}\.$/u.test(text) ||
      row.text[span.end] === '?',
    isBracketed: row.text[span.start - 1] === '(',
    digitShare: (text.match(/\d/g)?.length ?? 0) / text.length,
    ocrDoubt: 1 - getConfidence(row, span),
  });
}

function scorePosition(
  { row, span }: Name,
  source: Source,
  { rows, textSize }: Document,
  prices: readonly Price[]
): number {
  const textRowsAbove = rows
    .slice(0, Math.min(row.index, HEADER_ROW_COUNT))
    .filter(
      above =>
        countLetters(above.text) >= MIN_WORD_LENGTH && !hasTag(above, ['receiptTitle', 'greeting'])
    );
  const rowsBelow = rows.slice(row.index + 1, row.index + 3);
  // The first price can be a misread number in the header.
  const firstItemIndex = (prices[1] ?? prices[0])?.row.index ?? Infinity;
  const hasValue =
    row.dates.length > 0 || row.times.length > 0 || prices.some(price => price.row === row);
  return scoreFeatures(POSITION_WEIGHTS, {
    topness: TOPNESS_DECAY ** textRowsAbove.length,
    // Handwriting and pictures are tall too, and OCR is unsure of them.
    relativeSize:
      Math.min(MAX_RELATIVE_SIZE, getTextSize(row, span) / textSize) * getConfidence(row, span),
    isAboveAddress: rowsBelow.flatMap(below => readName(below)).some(isAddress),
    isBeforeRegistrationNumber: REGISTRATION_NUMBER.test(
      row.text.slice(span.end) + (rowsBelow[0]?.text ?? '')
    ),
    isStreet: STREET_ABOVE_POSTAL_CODE.test(`${row.text}\n${rowsBelow[0]?.text ?? ''}`),
    hasValue: source === 'cell' && hasValue,
    isBelowDetails:
      source === 'cell' &&
      textRowsAbove.some(above => above.dates.length > 0 || hasTag(above, ['dining'])),
    isBelowHeader: source === 'cell' && row.index >= firstItemIndex,
  });
}

function createRepetitionScorer(rows: readonly Row[]): (name: Name) => number {
  const skeletons = rows.map(row => getSkeleton(row.text));
  const domains = rows
    .flatMap(findDomains)
    .map(({ row, text }) => ({ row, skeleton: getSkeleton(text) }));
  return ({ row, text }) => {
    const skeleton = getSkeleton(text);
    const isPartOf = (other: string): boolean =>
      skeleton.length >= MIN_WORD_LENGTH && other.includes(skeleton);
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
  if (row.text.endsWith('&') || next.row.text.startsWith('&'))
    return { ...next, text: `& ${next.text}` };
  const isEnding = next.row.terms.every(term =>
    hasTag(next.row, ['legalForm', 'businessType'], term)
  );
  return isEnding && measureTermCoverage(next.row, next.span) > FULL_COVERAGE ? next : undefined;
}

function completeName(name: Name, score: number, rows: readonly Row[]): ScoredCandidate<string> {
  const { value, boxes } = toNameCandidate(name);
  const continuation = findContinuation(name, rows);
  if (!continuation || value.length + continuation.text.length >= LIMITS.titleLength)
    return { value, boxes, score };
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
  const scoreRepetition = createRepetitionScorer(rows);
  const sources: [Source, Name[]][] = [
    ['label', findLabelledNames(rows, ['seller'])],
    ['cell', rows.flatMap(readCellNames)],
    ['brand', findBrands(rows)],
    ['domain', rows.filter(({ words }) => words.length <= 2).flatMap(findDomains)],
  ];
  const candidates = sources.flatMap(([source, names]) =>
    names.map(name => {
      const score =
        SOURCE_SCORES[source] +
        scorePosition(name, source, document, prices) +
        scoreWording(name) +
        (source === 'brand' || source === 'domain' ? 0 : scoreRepetition(name));
      return completeName(name, score, rows);
    })
  );
  const ranked = rankCandidates(candidates).filter(({ score }) => score >= MIN_SCORE);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), null);
}
