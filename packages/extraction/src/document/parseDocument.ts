import type { CalendarDate, OcrLine } from '@homnay/contracts';
import { findAmounts, findDates, findTimes, getMatchSpan, type TextSpan } from '@homnay/core';

import { getTextSize, groupLines, joinLines, truncateRow, type TextRow } from '../layout';
import { getMedian, sumValues } from '../ranking';
import type { Tag } from '../vocabulary';
import { maskCardNumbers } from './cardNumbers';
import { eraseSpans, repairAmounts, repairDates, repairTimes } from './repairs';
import type { Document, Row } from './row';
import { findTerms, type Term } from './terms';

// These bound the running time. A printed row is shorter, and so is all but the longest receipt.
const MAX_LINE_COUNT = 2000;
const MAX_ROW_LENGTH = 200;
const MAX_DOCUMENT_LENGTH = 16_000;

const SUM_TAGS: readonly Tag[] = ['amountDue', 'total', 'subtotal', 'cash', 'change'];

// In an item row, `2 150.00` is a quantity and a price, unless the next price is grouped alike.
const SPACE_AFTER_QUANTITY = /(?<=(?<![\d.,])\d\d?) (?=\d{3}(?:\.\d\d|,\d\d \d+,))/g;

/** Returns the spaces between digits that do not group thousands. */
function findNumberBreaks({ text, cells }: TextRow, terms: readonly Term[]): TextSpan[] {
  const cellBreaks = cells
    .filter(({ end }) => /\d \d/.test(text.slice(end - 1, end + 2)))
    .map(({ end }) => ({ start: end, end: end + 1 }));
  const quantityBreaks = terms.length > 0 ? [] : [...text.matchAll(SPACE_AFTER_QUANTITY)];
  return [...cellBreaks, ...quantityBreaks.map(getMatchSpan)];
}

function parseValues(
  row: TextRow,
  terms: readonly Term[],
  today: CalendarDate
): Pick<Row, 'dates' | 'times' | 'numbers'> {
  const isDateRow = terms[0]?.tags.includes('date') ?? false;
  const dates = findDates(repairDates(row.text, isDateRow), today);
  const textWithoutDates = eraseSpans(row.text, [...dates, ...findNumberBreaks(row, terms)]);
  const times = findTimes(repairTimes(textWithoutDates));
  const isSumRow = terms.at(-1)?.tags.some(tag => SUM_TAGS.includes(tag)) ?? false;
  const numbers = findAmounts(repairAmounts(eraseSpans(textWithoutDates, times), isSumRow));
  return { dates, times, numbers };
}

/** Orders `lines` into printed rows, and masks the card numbers in them. */
export function buildTextRows(lines: readonly OcrLine[]): TextRow[] {
  return groupLines(lines.slice(0, MAX_LINE_COUNT))
    .map(joinLines)
    .filter(({ text }) => text !== '')
    .map(row => ({ ...row, text: maskCardNumbers(row.text) }));
}

/** Of an overlong text, keeps the start, which names the merchant, and the end with the total. */
function limitRows(textRows: readonly TextRow[]): TextRow[] {
  const rows = textRows.map(row => truncateRow(row, MAX_ROW_LENGTH));
  let lengthAbove = 0;
  let lengthBelow = sumValues(rows.map(({ text }) => text.length));
  return rows.filter(({ text }) => {
    lengthBelow -= text.length;
    const isNearAnEnd = Math.min(lengthAbove, lengthBelow) <= MAX_DOCUMENT_LENGTH / 2;
    lengthAbove += text.length;
    return isNearAnEnd;
  });
}

/** Finds the terms, dates, times and numbers in each row. */
export function parseDocument(textRows: readonly TextRow[], today: CalendarDate): Document {
  const limitedRows = limitRows(textRows);
  const { termsByRow, languageScores } = findTerms(limitedRows.map(({ text }) => text));
  const rows = limitedRows.map((row, index): Row => {
    const terms = termsByRow[index] ?? [];
    return { ...row, index, terms, ...parseValues(row, terms, today) };
  });
  return { rows, languageScores, textSize: getMedian(rows.map(row => getTextSize(row))) };
}
