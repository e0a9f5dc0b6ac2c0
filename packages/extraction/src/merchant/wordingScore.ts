import { isCurrencyCode } from '@homnay/core';

import { countLetters, hasTag, measureTermCoverage, type Name } from '../document';
import { getConfidence } from '../layout';
import { scoreFeatures } from '../ranking';

const WEIGHTS = {
  hasLegalForm: 3,
  hasBusinessType: 1.8,
  isAddress: -4,
  isBoilerplate: -4,
  isOnlyVocabulary: -4,
  isBuyer: -6,
  isFragment: -2,
  isSentence: -2,
  isBracketed: -3,
  digitShare: -5,
  ocrDoubt: -3,
};

const MIN_WORD_LENGTH = 4;
const MAX_NAME_WORD_COUNT = 7;
const FULL_COVERAGE = 0.9;
const STREET_NUMBER_OR_POSTAL_CODE =
  /^\W*(?:no\W*)?\d+[a-z]?[,/]|(?<![\d(#-])\d{4,5}(?![\d)-])|,.*,/i;

export function isFragment(text: string): boolean {
  return countLetters(text) < MIN_WORD_LENGTH;
}

export function isOnlyVocabulary({ row, span, text }: Name): boolean {
  return measureTermCoverage(row, span) > FULL_COVERAGE || isCurrencyCode(text);
}

export function isAddress({ row, span, text }: Name): boolean {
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

/** Scores `name` as the merchant by what it says. */
export function scoreWording(name: Name): number {
  const { row, span, text } = name;
  return scoreFeatures(WEIGHTS, {
    hasLegalForm: hasTag(row, ['legalForm'], span) && !hasTag(row, ['reference', 'tax'], span),
    hasBusinessType: hasTag(row, ['businessType'], span) && !hasTag(row, ['greeting'], span),
    isAddress: isAddress(name),
    isBoilerplate: isBoilerplate(name),
    isOnlyVocabulary: isOnlyVocabulary(name),
    isBuyer: hasTag(row, ['buyer'], { start: 0, end: span.end }),
    isFragment: isFragment(text),
    isSentence:
      text.split(' ').length > MAX_NAME_WORD_COUNT ||
      /:|[!?]$|,.*\p{L}{4}\.$/u.test(text) ||
      row.text[span.end] === '?',
    isBracketed: row.text[span.start - 1] === '(',
    digitShare: (text.match(/\d/g)?.length ?? 0) / text.length,
    ocrDoubt: 1 - getConfidence(row, span),
  });
}
