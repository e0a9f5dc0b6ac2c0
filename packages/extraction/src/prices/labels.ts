import { areSpansOverlapping, findCurrencyMarkers, type TextSpan } from '@homnay/core';

import { countLetters, eraseSpans, getTerms, hasTag, type Row } from '../document';
import { getRowSpan, getText } from '../layout';
import type { Tag } from '../vocabulary';
import { resolveRole, type Role } from './roles';

export interface Label {
  role: Role | null;
  /** False where the role comes from one word among others, as in `Colgate Total 100ml`. */
  isRoleCertain: boolean;
}

const NO_LABEL: Label = { role: null, isRoleCertain: false };
const MIN_CERTAIN_COVERAGE = 0.55;
const MAX_VALUE_WORD_COUNT = 4;
const MAX_SUGGESTION_ROW_COUNT = 5;
const MIN_SUGGESTION_COLUMN_COUNT = 3;
const EARLIER_FIELDS = /^.*: ?[\d.,]+ ?%?(?= \p{L}{3})/u;
const MULTIPLICATION = /^\d.* [x×] ?$/i;
const TIP_PERCENTAGE = /\b(?:1[058]|2[0258]|30)(?:\.0+)? ?%/;

export function hasRole(label: Label, roles: readonly Role[]): boolean {
  return label.role !== null && roles.includes(label.role);
}

export function hasCertainRole(label: Label, roles: readonly Role[]): boolean {
  return label.isRoleCertain && hasRole(label, roles);
}

/** Counts the letters in `span` that are outside `excludedSpans` and currency markers. */
function countOtherLetters(row: Row, span: TextSpan, excludedSpans: readonly TextSpan[]): number {
  const text = eraseSpans(row.text, excludedSpans).slice(span.start, span.end);
  return countLetters(eraseSpans(text, findCurrencyMarkers(text)));
}

export function readLabel(row: Row, span = getRowSpan(row)): Label {
  const terms = getTerms(row, span).filter(
    ({ tags }) => !tags.includes('businessType') || tags.length > 1
  );
  const role = resolveRole(
    terms.flatMap(({ tags }) => tags),
    /\d/.test(getText(row, span))
  );
  if (role === null) return NO_LABEL;
  const coverage = 1 - countOtherLetters(row, span, terms) / countOtherLetters(row, span, []);
  return { role, isRoleCertain: coverage >= MIN_CERTAIN_COVERAGE };
}

function hasTipPercentage(row: Row | undefined): boolean {
  return row !== undefined && TIP_PERCENTAGE.test(row.text) && !hasTag(row, ['tax', 'discount']);
}

/** Rows of suggested tips hold percentages and would-be totals, none of which was paid. */
function isTipSuggestion(rows: readonly Row[], row: Row): boolean {
  const recentRows = rows.slice(Math.max(0, row.index - MAX_SUGGESTION_ROW_COUNT), row.index + 1);
  const isBelow = (tag: Tag): boolean => recentRows.some(recent => hasTag(recent, [tag]));
  const isInList = hasTipPercentage(rows[row.index - 1]) || hasTipPercentage(rows[row.index + 1]);
  const isInTable =
    row.numbers.length >= MIN_SUGGESTION_COLUMN_COUNT && recentRows.some(hasTipPercentage);
  const isTotalWithTip = hasTag(row, ['total']) && hasTag(row, ['tip']);
  if (!hasTipPercentage(row)) return (isInTable || isTotalWithTip) && isBelow('suggestion');
  return isBelow('suggestion') || (isInList && isBelow('tip'));
}

function isColumnHeading(row: Row): boolean {
  return (
    hasTag(row, ['itemHeading']) ||
    row.cells.filter(cell => getTerms(row, cell).length > 0).length > 1
  );
}

function readLabelAbove(rows: readonly Row[], row: Row, leadingSpan: TextSpan): Label {
  const rowAbove = rows[row.index - 1];
  const isAlone =
    row.words.length <= MAX_VALUE_WORD_COUNT && countOtherLetters(row, leadingSpan, []) <= 1;
  return isAlone && rowAbove?.numbers.length === 0 && !isColumnHeading(rowAbove)
    ? readLabel(rowAbove)
    : NO_LABEL;
}

/**
 * Finds the label of the amount that follows `leadingSpan`. That is the text after any earlier
 * `label: value` pairs, or its last cell on a page with columns. A row's only amount can also have
 * its label after it or above it.
 */
export function findLabel(
  rows: readonly Row[],
  row: Row,
  leadingSpan: TextSpan,
  isOnlyAmount: boolean
): Label {
  if (isTipSuggestion(rows, row)) return { role: 'informational', isRoleCertain: true };
  if (MULTIPLICATION.test(getText(row, leadingSpan))) return NO_LABEL;
  const start =
    leadingSpan.start + (EARLIER_FIELDS.exec(getText(row, leadingSpan))?.[0].length ?? 0);
  const span = { start, end: leadingSpan.end };
  const label = readLabel(row, span);
  if (label.isRoleCertain) return label;

  const lastTerm = getTerms(row, span).at(-1);
  const lastCell = row.cells.find(cell => lastTerm && areSpansOverlapping(cell, lastTerm));
  const otherLabels = [
    readLabel(row, { ...span, start: Math.max(start, lastCell?.start ?? 0) }),
    ...(isOnlyAmount && label.role === null
      ? [readLabel(row), readLabelAbove(rows, row, leadingSpan)]
      : []),
  ];
  return otherLabels.find(({ isRoleCertain }) => isRoleCertain) ?? label;
}
