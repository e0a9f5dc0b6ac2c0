import { createTextSchema, LIMITS, type Box, type OcrLine } from '@homnay/contracts';
import { areSpansOverlapping, type TextSpan } from '@homnay/core';

import { getMedian, sumValues } from '../ranking';
import { joinBoxes, measureGap, measureHeight, measureWidth, roundBox, sliceBox } from './geometry';

interface Word extends TextSpan {
  box: Box;
  confidence: number;
}

/** The text of a printed row, with the means to map any span of it back to the image. */
export interface TextRow {
  text: string;
  words: Word[];
  /** The runs of words between the gaps that separate columns. */
  cells: TextSpan[];
}

// In text heights. OCR having split two words into lines is itself a sign of separate columns.
const MAX_WORD_GAP = 1.5;
const MAX_LINE_GAP = 0.6;

const textSchema = createTextSchema(Number.MAX_SAFE_INTEGER);

function isSameCell(previous: Word, box: Box, isSameLine: boolean): boolean {
  return (
    measureGap(previous.box, box) <= (isSameLine ? MAX_WORD_GAP : MAX_LINE_GAP) * measureHeight(box)
  );
}

export function joinLines(lines: readonly OcrLine[]): TextRow {
  const row: TextRow = { text: '', words: [], cells: [] };
  for (const line of lines) {
    for (const [index, { text, box, confidence }] of line.words.entries()) {
      const wordText = textSchema.parse(text);
      if (wordText === '') continue;
      const span = { start: row.text.length, end: row.text.length + wordText.length };
      const [previous, cell] = [row.words.at(-1), row.cells.at(-1)];
      if (previous && cell && isSameCell(previous, box, index > 0)) cell.end = span.end;
      else row.cells.push(span);
      row.words.push({ ...span, box, confidence });
      row.text += `${wordText} `;
    }
  }
  return { ...row, text: row.text.trimEnd() };
}

export function truncateRow({ text, words, cells }: TextRow, length: number): TextRow {
  return {
    text: text.slice(0, length),
    words: words.filter(({ start }) => start < length),
    cells: cells.filter(({ start }) => start < length),
  };
}

export function getRowSpan(row: TextRow): TextSpan {
  return { start: 0, end: row.text.length };
}

export function getText(row: TextRow, span: TextSpan): string {
  return row.text.slice(span.start, span.end);
}

/** Returns the text of `span`, shortened to what a name or title may hold. */
export function getTitle(row: TextRow, span: TextSpan): string {
  return textSchema.parse(getText(row, span).slice(0, LIMITS.titleLength));
}

function getWords(row: TextRow, span: TextSpan): Word[] {
  return row.words.filter(word => areSpansOverlapping(word, span));
}

function sliceWord({ box, start, end }: Word, span: TextSpan): Box {
  const length = end - start;
  return sliceBox(
    box,
    Math.max(0, span.start - start) / length,
    Math.min(length, span.end - start) / length
  );
}

/** Returns a box around the characters of `span` for each cell that it touches. */
export function getBoxes(row: TextRow, span = getRowSpan(row)): Box[] {
  const words = getWords(row, span);
  return row.cells
    .map(cell => words.filter(word => areSpansOverlapping(word, cell)))
    .filter(cellWords => cellWords.length > 0)
    .map(cellWords => roundBox(cellWords.map(word => sliceWord(word, span)).reduce(joinBoxes)));
}

/** Returns the mean OCR confidence of the characters of the words in `span`. */
export function getConfidence(row: TextRow, span = getRowSpan(row)): number {
  const words = getWords(row, span);
  const length = sumValues(words.map(({ start, end }) => end - start));
  return (
    sumValues(words.map(({ start, end, confidence }) => (end - start) * confidence)) /
    Math.max(1, length)
  );
}

/** One wrong digit spoils a value, so this is the confidence of the least certain number. */
export function getDigitConfidence(row: TextRow, span: TextSpan): number {
  const numbers = getWords(row, span).filter(word => /\d/.test(getText(row, word)));
  return Math.min(1, ...numbers.map(({ confidence }) => confidence));
}

/**
 * Estimates the font size in pixels from both sides of the characters. Height alone understates
 * digits, which have no descenders, and width alone misses a till's double-height print.
 */
export function getTextSize(row: TextRow, span = getRowSpan(row)): number {
  return getMedian(
    getWords(row, span).map(({ box, start, end }) =>
      Math.sqrt((measureHeight(box) * measureWidth(box)) / (end - start))
    )
  );
}
