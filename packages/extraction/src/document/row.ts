import {
  areSpansOverlapping,
  type AmountMatch,
  type DateMatch,
  type TextSpan,
  type TimeMatch,
} from '@homnay/core';

import { getRowSpan, getText, type TextRow } from '../layout';
import { sumValues } from '../ranking';
import type { Tag } from '../vocabulary';
import type { LanguageScores, Term } from './terms';

export interface Row extends TextRow {
  index: number;
  terms: Term[];
  dates: DateMatch[];
  times: TimeMatch[];
  /** Every number outside the dates and times, whether or not it is money. */
  numbers: AmountMatch[];
}

export interface Document {
  rows: Row[];
  languageScores: LanguageScores;
  /** The size of body text. */
  textSize: number;
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

export function getTerms(row: Row, span: TextSpan): Term[] {
  return row.terms.filter(term => areSpansOverlapping(term, span));
}

/** Returns the first term in `span` that has one of `tags`. */
export function findTerm(row: Row, tags: readonly Tag[], span = getRowSpan(row)): Term | undefined {
  return getTerms(row, span).find(term => term.tags.some(tag => tags.includes(tag)));
}

export function hasTag(row: Row, tags: readonly Tag[], span?: TextSpan): boolean {
  return findTerm(row, tags, span) !== undefined;
}

export function countTaggedRows(rows: readonly Row[], tags: readonly Tag[]): number {
  return rows.filter(row => hasTag(row, tags)).length;
}

/** Returns the share of the letters in `span` that belong to terms, or 0 without letters. */
export function measureTermCoverage(row: Row, span = getRowSpan(row)): number {
  const termLetterCount = sumValues(
    getTerms(row, span).map(term => countLetters(getText(row, term)))
  );
  return termLetterCount / Math.max(1, countLetters(getText(row, span)));
}

/** True for a first row that holds a phone's clock, and at most its network and battery. */
export function isStatusBar({ index, text, times, dates }: Row): boolean {
  return index === 0 && times.length === 1 && dates.length === 0 && !/\p{L}{4}/u.test(text);
}
