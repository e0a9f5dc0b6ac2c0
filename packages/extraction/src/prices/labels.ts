import { areSpansOverlapping, type TextSpan } from '@homnay/core';

import {
  countLetters,
  eraseSpans,
  getTerms,
  hasTag,
  measureTermCoverage,
  type Row,
} from '../document';
import { getRowSpan } from '../layout';
import { resolveRole, type Role } from './roles';

export interface Label {
  role: Role | null;
  /** False where the role comes from one word among others, as in `Colgate Total 100ml`. */
  isRoleCertain: boolean;
}

const NO_LABEL: Label = { role: null, isRoleCertain: false };
const MIN_CERTAIN_COVERAGE = 0.55;
/** A currency code or a tax class. */
const MAX_STRAY_LETTER_COUNT = 3;
const MAX_SUGGESTION_ROW_COUNT = 5;
const TIP_PERCENTAGE = /\b(?:1[058]|2[0258]|30)(?:\.0+)? ?%/;

export function hasRole(label: Label, roles: readonly Role[]): boolean {
  return label.role !== null && roles.includes(label.role);
}

export function hasCertainRole(label: Label, roles: readonly Role[]): boolean {
  return label.isRoleCertain && hasRole(label, roles);
}

export function readLabel(row: Row, span: TextSpan = getRowSpan(row)): Label {
  const tags = getTerms(row, span).flatMap(term => term.tags);
  const role = resolveRole(tags, /\d/.test(row.text.slice(span.start, span.end)));
  return {
    role,
    isRoleCertain: role !== null && measureTermCoverage(row, span) >= MIN_CERTAIN_COVERAGE,
  };
}

/** Rows of suggested tips hold percentages and would-be totals, none of which was paid. */
function isTipSuggestion(rows: readonly Row[], row: Row): boolean {
  if (!TIP_PERCENTAGE.test(row.text) || hasTag(row, ['tax', 'discount'])) return false;
  const isInList = [rows[row.index - 1], rows[row.index + 1]].some(
    neighbor =>
      neighbor && TIP_PERCENTAGE.test(neighbor.text) && !hasTag(neighbor, ['tax', 'discount'])
  );
  return rows
    .slice(Math.max(0, row.index - MAX_SUGGESTION_ROW_COUNT), row.index + 1)
    .some(above => hasTag(above, isInList ? ['suggestion', 'tip'] : ['suggestion']));
}

function readLabelAbove(rows: readonly Row[], row: Row): Label {
  const rowAbove = rows[row.index - 1];
  const isAlone = countLetters(eraseSpans(row.text, row.numbers)) <= MAX_STRAY_LETTER_COUNT;
  return isAlone && rowAbove?.numbers.length === 0 && !hasTag(rowAbove, ['itemHeading'])
    ? readLabel(rowAbove)
    : NO_LABEL;
}

/**
 * Finds the label of the amount that follows `span`. That is the text in `span`, or its last cell
 * on a page with columns. A row's only amount can also have its label after it or above it.
 */
export function findLabel(
  rows: readonly Row[],
  row: Row,
  span: TextSpan,
  isOnlyAmount: boolean
): Label {
  if (isTipSuggestion(rows, row)) return { role: 'informational', isRoleCertain: true };
  const label = readLabel(row, span);
  const lastTerm = getTerms(row, span).at(-1);
  const lastCell = row.cells.find(cell => lastTerm && areSpansOverlapping(cell, lastTerm));
  const labels = [
    label,
    ...(lastCell
      ? [readLabel(row, { start: Math.max(span.start, lastCell.start), end: span.end })]
      : []),
    ...(isOnlyAmount && label.role === null ? [readLabel(row), readLabelAbove(rows, row)] : []),
  ];
  return labels.find(({ isRoleCertain }) => isRoleCertain) ?? label;
}
