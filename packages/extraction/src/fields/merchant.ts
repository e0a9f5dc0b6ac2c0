import type { DraftField } from '@homnay/contracts';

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
} from '../document';
import { getConfidence, getTextHeight } from '../layout';
import type { Price } from '../prices';
import { buildField, isDecisive, rankCandidates, scoreFeatures } from '../ranking';

const WEIGHTS = {
  isLabelled: 4,
  topness: 3,
  relativeHeight: 1.5,
  hasLegalForm: 3,
  hasBusinessType: 1.5,
  isAboveAddress: 1.5,
  isRepeated: 1.5,
  matchesDomain: 2,
  isAddress: -4,
  isBoilerplate: -4,
  isOnlyVocabulary: -3,
  isBuyer: -6,
  hasValue: -4,
  isAmongItems: -3,
  isFragment: -2,
  isSentence: -1.5,
  digitShare: -5,
  ocrDoubt: -5,
};

const TOPNESS_DECAY = 0.75;
const MAX_RELATIVE_HEIGHT = 2;
const MIN_REPEATED_LENGTH = 4;
const MAX_NAME_WORD_COUNT = 7;
const MAX_CANDIDATE_ROW_COUNT = 150;
const MIN_SCORE = 1.5;
const CONFIDENCE = { minScore: 5, minMargin: 1 };

const DOMAIN_PATTERN = /(?:www\.|@)([a-z\d-]{2,40})\.|([a-z\d-]{3,40})\.com?\b/g;
const STREET_NUMBER_OR_POSTAL_CODE =
  /^\W*(?:no\W*)?\d+[a-z]?[,/]|(?<![\d(#-])\d{4,5}(?![\d)-])|,.*,/i;

function isAddress({ row, span, text }: Name): boolean {
  if (hasTag(row, ['legalForm'], span)) return false;
  return (
    (hasTag(row, ['address'], span) && /[\d,:]/.test(row.text)) ||
    STREET_NUMBER_OR_POSTAL_CODE.test(hasTag(row, ['businessType']) ? text : row.text)
  );
}

function createNameScorer(
  document: Document,
  prices: readonly Price[]
): (name: Name, isLabelled: boolean) => number {
  const { rows, textHeight } = document;
  const skeletons = rows.map(row => getSkeleton(row.text));
  const fullText = rows.map(row => row.text.toLowerCase()).join('\n');
  const domains = Array.from(fullText.matchAll(DOMAIN_PATTERN), match =>
    getSkeleton(match[1] ?? match[2] ?? '')
  );
  const textRows = rows.filter(row => countLetters(row.text) >= MIN_REPEATED_LENGTH);
  const firstPriceIndex = prices[0]?.row.index ?? Infinity;

  return (name, isLabelled) => {
    const { row, span, text } = name;
    const skeleton = getSkeleton(text);
    const rowsBelow = rows.slice(row.index + 1, row.index + 3);
    const isBusiness = hasTag(row, ['legalForm', 'businessType'], span);
    return scoreFeatures(WEIGHTS, {
      isLabelled,
      topness: TOPNESS_DECAY ** textRows.filter(({ index }) => index < row.index).length,
      relativeHeight: Math.min(MAX_RELATIVE_HEIGHT, getTextHeight(row, span) / textHeight),
      hasLegalForm: hasTag(row, ['legalForm'], span) && !hasTag(row, ['reference', 'tax'], span),
      hasBusinessType: hasTag(row, ['businessType'], span),
      isAboveAddress: rowsBelow.flatMap(below => readName(below)).some(isAddress),
      isRepeated:
        skeleton.length >= MIN_REPEATED_LENGTH &&
        skeletons.some((other, index) => index !== row.index && other.includes(skeleton)),
      matchesDomain: domains.some(
        domain =>
          skeleton.startsWith(domain) ||
          (skeleton.length >= MIN_REPEATED_LENGTH && domain.includes(skeleton))
      ),
      isAddress: isAddress(name),
      isBoilerplate:
        hasTag(row, ['contact', 'seller'], span) ||
        /@\w|\.com\b/i.test(text) ||
        (!isBusiness &&
          hasTag(row, ['greeting', 'receiptTitle', 'reference', 'itemHeading', 'date'], span)),
      isOnlyVocabulary: measureTermCoverage(row, span) > 0.9,
      isBuyer: hasTag(row, ['buyer']),
      hasValue:
        !isLabelled &&
        (row.dates.length > 0 || row.times.length > 0 || prices.some(price => price.row === row)),
      isAmongItems: !isLabelled && row.index >= firstPriceIndex,
      isFragment: countLetters(text) < MIN_REPEATED_LENGTH,
      isSentence: text.split(' ').length > MAX_NAME_WORD_COUNT || text.includes(':'),
      digitShare: (text.match(/\d/g)?.length ?? 0) / text.length,
      ocrDoubt: 1 - getConfidence(row, span),
    });
  };
}

/** Finds the name of the business that issued a receipt. */
export function extractMerchant(
  document: Document,
  prices: readonly Price[]
): DraftField<string | null> {
  const scoreName = createNameScorer(document, prices);
  const rows = document.rows.slice(0, MAX_CANDIDATE_ROW_COUNT);
  const labelledNames = findLabelledNames(rows, ['seller']);
  const candidates = [...labelledNames, ...rows.flatMap(readCellNames)].map(name => ({
    ...toNameCandidate(name),
    score: scoreName(name, labelledNames.includes(name)),
  }));
  const ranked = rankCandidates(candidates).filter(({ score }) => score >= MIN_SCORE);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), null);
}
