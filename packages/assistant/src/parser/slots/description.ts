import { getMatchSpan } from '@homnay/core';

import { truncateText } from '../../output';
import {
  findMatches,
  getSourceText,
  pattern,
  slicePhrase,
  splitPhrase,
  type Pattern,
  type Phrase,
} from '../text';
import { FILLER_HOMOGRAPHS, LEADING_FILLER, TRAILING_FILLER } from '../vocabulary';

const GAPS = pattern`§+`;

function findFillers(phrase: Phrase, filler: Pattern): RegExpExecArray[] {
  return findMatches(phrase, filler).filter(
    ([word]) => !phrase.isUnaccented || !FILLER_HOMOGRAPHS.has(word)
  );
}

function trimStart(phrase: Phrase, filler: Pattern): Phrase {
  const start = findFillers(phrase, filler)
    .map(getMatchSpan)
    .reduce((index, span) => (span.start === index ? span.end : index), 0);
  return slicePhrase(phrase, start);
}

function trimEnd(phrase: Phrase): Phrase {
  const end = findFillers(phrase, TRAILING_FILLER)
    .map(getMatchSpan)
    .reduceRight((index, span) => (span.end === index ? span.start : index), phrase.text.length);
  return slicePhrase(phrase, 0, end);
}

/** Returns the typed words of `phrase`, without fillers at its edges and before its gaps. */
export function describePhrase(phrase: Phrase, leadingFiller = LEADING_FILLER): string {
  let description = '';
  for (const part of splitPhrase(phrase, findMatches(phrase, GAPS).map(getMatchSpan))) {
    const trimmed = description === '' ? trimStart(trimEnd(part), leadingFiller) : trimEnd(part);
    description += getSourceText(trimmed);
  }
  return description.replace(/\s+/g, ' ').trim();
}

export function countWords(text: string): number {
  return text.match(/[\p{L}\p{N}][^\s§]*/gu)?.length ?? 0;
}

export function hasContent(phrase: Phrase): boolean {
  return countWords(describePhrase(phrase)) > 0;
}

export function formatDescription(description: string, maxLength: number): string {
  // A word such as `iPhone` keeps its case.
  const capitalized = description.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
  return truncateText(capitalized, maxLength);
}
