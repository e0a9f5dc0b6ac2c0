import type { CalendarDate, OcrLine } from '@homnay/contracts';
import { findAmounts, findDates, findTimes, getMatchSpan, type TextSpan } from '@homnay/core';

import { getTextHeight, groupLines, joinLines, type TextRow } from '../layout';
import { getMedian } from '../ranking';
import { maskCardNumbers } from './cardNumbers';
import { eraseSpans, repairAmounts, repairDates } from './repairs';
import type { Document, Row } from './row';
import { findTerms, type Term } from './terms';

// These bound the running time. They exceed what a receipt of the most items that we store needs.
const MAX_LINE_COUNT = 2500;
const MAX_PARSED_ROW_LENGTH = 200;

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
  const dates = findDates(repairDates(row.text), today);
  const times = findTimes(eraseSpans(row.text, dates));
  const erasedSpans = [...dates, ...times, ...findNumberBreaks(row, terms)];
  return { dates, times, numbers: findAmounts(repairAmounts(eraseSpans(row.text, erasedSpans))) };
}

/** Orders `lines` into rows, and finds the terms, dates, times and numbers in each. */
export function parseDocument(lines: readonly OcrLine[], today: CalendarDate): Document {
  const textRows = groupLines(lines.slice(0, MAX_LINE_COUNT))
    .map(joinLines)
    .filter(({ text }) => text !== '')
    .map(row => ({ ...row, text: maskCardNumbers(row.text) }));
  const texts = textRows.map(({ text }) => text.slice(0, MAX_PARSED_ROW_LENGTH));
  const { termsByRow, languageScores } = findTerms(texts);
  const rows = textRows.map((row, index): Row => {
    const terms = termsByRow[index] ?? [];
    return {
      ...row,
      index,
      terms,
      ...parseValues({ ...row, text: texts[index] ?? '' }, terms, today),
    };
  });
  return { rows, languageScores, textHeight: getMedian(rows.map(row => getTextHeight(row))) };
}
