import type { TextSpan } from '@homnay/core';

import { getTerms, hasTag, type Row } from '../document';
import type { Tag } from '../vocabulary';

/**
 * Tests the label of a date or time: the terms before it, back to the value that precedes them. In
 * a row without terms, the label is the row above.
 */
export function hasTimeLabel(
  rows: readonly Row[],
  row: Row,
  value: TextSpan,
  tags: readonly Tag[]
): boolean {
  const lastTerm = getTerms(row, { start: 0, end: value.start + 1 }).at(-1);
  if (!lastTerm) {
    const rowAbove = rows[row.index - 1];
    if (!rowAbove || /\d/.test(rowAbove.text)) return false;
    // Tickets print a row of headings over a row of values.
    const isTable = rowAbove.cells.length === row.cells.length;
    const cellIndex = row.cells.findIndex(({ end }) => end > value.start);
    return hasTag(rowAbove, tags, isTable ? rowAbove.cells[cellIndex] : undefined);
  }
  const previousEnds = [...row.dates, ...row.times]
    .map(({ end }) => end)
    .filter(end => end <= lastTerm.start);
  return hasTag(row, tags, { start: Math.max(0, ...previousEnds), end: lastTerm.end });
}
