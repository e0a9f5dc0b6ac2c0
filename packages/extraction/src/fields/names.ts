import type { Candidate } from '@homnay/contracts';
import type { TextSpan } from '@homnay/core';

import { countLetters, findTerm, type Row } from '../document';
import { getBoxes, getRowSpan, getText, getTitle } from '../layout';
import type { Tag } from '../vocabulary';

/** A span that can name a merchant, a person or an event. */
export interface Name {
  row: Row;
  span: TextSpan;
  text: string;
}

const MIN_LETTER_COUNT = 2;
const MAX_NAME_LENGTH = 200;

const LEADING_DECORATION = /^[^\p{L}\d]*/u;
// A registration number, a store number or a phone number, and whatever follows it.
const TRAILING_NUMBER = /(?:[([（][^()]*\d{4}|#\s?\d| \d{5}| \(?\d{3}[).-] ?\d{3}).*$/u;
const TRAILING_DECORATION = /[^\p{L}\d).!]*$/u;

/** Trims decoration and numbers from `span`. The result is empty if no name remains. */
export function readName(row: Row, span: TextSpan = getRowSpan(row)): Name[] {
  const rawText = getText(row, span).slice(0, MAX_NAME_LENGTH);
  const offset = LEADING_DECORATION.exec(rawText)?.[0].length ?? 0;
  const { length } = rawText
    .slice(offset)
    .replace(TRAILING_NUMBER, '')
    .replace(TRAILING_DECORATION, '');
  const nameSpan = { start: span.start + offset, end: span.start + offset + length };
  const text = getTitle(row, nameSpan);
  return countLetters(text) >= MIN_LETTER_COUNT ? [{ row, span: nameSpan, text }] : [];
}

/** Returns the span from `start` to the next amount, date or time, or to the end of the row. */
function getSpanUntilValue(row: Row, start: number): TextSpan {
  const values = [
    ...row.dates,
    ...row.times,
    ...row.numbers.filter(({ currencies }) => currencies.length > 0),
  ];
  const ends = values.map(value => value.start).filter(index => index >= start);
  return { start, end: Math.min(row.text.length, ...ends) };
}

/** Finds the names that follow a label with one of `tags`, in its row or in the next. */
export function findLabelledNames(rows: readonly Row[], tags: readonly Tag[]): Name[] {
  return rows.flatMap(row => {
    const label = findTerm(row, tags);
    if (!label) return [];
    // A bilingual form repeats the label in brackets.
    const translation = /^ ?\([^)]*\)/.exec(row.text.slice(label.end))?.[0] ?? '';
    const names = readName(row, getSpanUntilValue(row, label.end + translation.length));
    const nextRow = rows[row.index + 1];
    return names.length > 0 || !nextRow ? names : readName(nextRow, getSpanUntilValue(nextRow, 0));
  });
}

export function toNameCandidate({ row, span, text }: Name): Candidate<string> {
  return { value: text, boxes: getBoxes(row, span) };
}
