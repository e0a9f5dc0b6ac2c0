import type { Candidate } from '@homnay/contracts';
import type { TextSpan } from '@homnay/core';

import { getBoxes, getRowSpan, getText, getTitle } from '../layout';
import type { Tag } from '../vocabulary';
import { countLetters, findTerm, hasTag, type Row } from './row';

/** A span that can name a merchant, a person or an event. */
export interface Name {
  row: Row;
  span: TextSpan;
  text: string;
}

const MIN_LETTER_COUNT = 2;
const MIN_FREE_LABEL_LENGTH = 6;

const LEADING_DECORATION = /^[^\p{L}\d]*/u;
// A registration number, a store number or a phone number, and whatever follows it.
const TRAILING_NUMBER = /(?:[([（][^()]*\d{3}|#\s?\d| \d{5}| \(?\d{3}[).-] ?\d{3}).*$/u;
const LETTER_SPACED_WORD = /(?<![^ ])(?:\p{L}{1,2} ){3,}\p{L}(?![^ ])/gu;
const TRAILING_DECORATION = /[^\p{L}\d).!]*$/u;

/** Turns `F O O D S` and `F00DS` into `FOODS`, and `Gri11` into `Grill`. */
function restoreSpelling(text: string): string {
  return text
    .replace(LETTER_SPACED_WORD, letters => letters.replaceAll(' ', ''))
    .replace(/(?<=\p{Lu})0+(?=\p{Lu})|(?<=^| )0(?=\p{L}{2})/gu, digits => 'O'.repeat(digits.length))
    .replace(/(?<=\p{L})0+(?=\p{Ll})/gu, digits => 'o'.repeat(digits.length))
    .replace(/(?<=\p{L})1+(?=\p{Ll})|(?<=\p{Ll}{2})11(?!\d)/gu, digits =>
      'l'.repeat(digits.length)
    );
}

/** Trims decoration and numbers from `span`. The result is empty if no name remains. */
export function readName(row: Row, span = getRowSpan(row)): Name[] {
  const rawText = getText(row, span);
  const offset = LEADING_DECORATION.exec(rawText)?.[0].length ?? 0;
  const { length } = rawText
    .slice(offset)
    .replace(TRAILING_NUMBER, '')
    .replace(TRAILING_DECORATION, '');
  const nameSpan = { start: span.start + offset, end: span.start + offset + length };
  const text = restoreSpelling(getTitle(row, nameSpan));
  return countLetters(text) >= MIN_LETTER_COUNT ? [{ row, span: nameSpan, text }] : [];
}

/** Reads `row` as one name, or each cell as a name if the row also holds other fields. */
export function readCellNames(row: Row): Name[] {
  const hasFields =
    row.text.includes(':') ||
    row.dates.length > 0 ||
    hasTag(row, ['reference', 'dining', 'receiptTitle', 'contact', 'date', 'buyer']);
  return hasFields ? row.cells.flatMap(cell => readName(row, cell)) : readName(row);
}

/** Returns the span from `start` to the next amount, date or time, or to the end of the row. */
function getSpanUntilValue(row: Row, start: number): TextSpan {
  const values = [
    ...row.dates,
    ...row.times,
    ...row.numbers.filter(({ currencies }) => currencies.length > 0),
  ];
  const ends = values.map(value => value.start).filter(index => index >= start);
  const end = Math.min(row.text.length, ...ends);
  const preposition = / \p{Ll}{2,3} $/u.exec(row.text.slice(start, end))?.[0] ?? '';
  return { start, end: end - preposition.length };
}

/** A short word such as `to` is a label only at the start of a row or right after a value. */
function isLabel(row: Row, term: TextSpan): boolean {
  const isAfterAmount = row.numbers.some(({ end }) => end + 1 === term.start);
  const isAfterTerm = row.terms.some(({ end }) => end + 1 === term.start);
  const isFirst = countLetters(row.text.slice(0, term.start)) === 0;
  return isFirst || isAfterAmount || isAfterTerm || term.end - term.start >= MIN_FREE_LABEL_LENGTH;
}

function readNameAfter(rows: readonly Row[], row: Row, label: TextSpan): Name[] {
  // A bilingual form repeats the label in brackets.
  const translation = /^ ?\([^)]*\)/.exec(row.text.slice(label.end))?.[0] ?? '';
  const names = readName(row, getSpanUntilValue(row, label.end + translation.length));
  const nextRow = rows[row.index + 1];
  if (names.length > 0 || !nextRow) return names;
  const nameLabel = findTerm(nextRow, ['name'], { start: 0, end: 1 });
  const isOtherField = !nameLabel && nextRow.cells.length > 1;
  return isOtherField ? [] : readName(nextRow, getSpanUntilValue(nextRow, nameLabel?.end ?? 0));
}

/** Finds the names that follow a label with one of `tags`, in its row or alone in the next. */
export function findLabelledNames(rows: readonly Row[], tags: readonly Tag[]): Name[] {
  return rows.flatMap(row =>
    row.terms
      .filter(term => hasTag(row, tags, term) && isLabel(row, term))
      .flatMap(label => readNameAfter(rows, row, label))
  );
}

export function toNameCandidate({ row, span, text }: Name): Candidate<string> {
  return { value: text, boxes: getBoxes(row, span) };
}
