import type { Candidate, CurrencyCode } from '@homnay/contracts';
import { resolveAmount, type AmountMatch, type TextSpan } from '@homnay/core';

import {
  countLetters,
  eraseSpans,
  getTerms,
  hasTag,
  measureTermCoverage,
  type Document,
  type Row,
} from '../document';
import { getBoxes, getRowSpan } from '../layout';
import { detectNotation, getNotation, type Notation } from '../locale';
import { resolveRole, type Role } from './roles';

interface Label {
  role: Role | null;
  /** False where the role comes from one word among others, as in `Colgate Total 100ml`. */
  isRoleCertain: boolean;
}

/** An amount of money in the image. */
export interface Price extends Label {
  row: Row;
  number: AmountMatch;
  /** Unsigned minor units. */
  value: number;
  isNegative: boolean;
  /** True for the rightmost price of a row. */
  isLastInRow: boolean;
}

const MIN_LABEL_COVERAGE = 0.5;
const MAX_PRICE_COUNT = 1500;
const NO_LABEL: Label = { role: null, isRoleCertain: false };

export function hasRole(price: Label, roles: readonly Role[]): boolean {
  return price.role !== null && roles.includes(price.role);
}

export function toCandidate({ row, number, value }: Price): Candidate<number> {
  return { value, boxes: getBoxes(row, number) };
}

export function readLabel(row: Row, span: TextSpan = getRowSpan(row)): Label {
  const role = resolveRole(getTerms(row, span).map(({ tags }) => tags));
  return {
    role,
    isRoleCertain: role !== null && measureTermCoverage(row, span) >= MIN_LABEL_COVERAGE,
  };
}

function isMoney(row: Row, number: AmountMatch, notation: Notation): boolean {
  const { literal, currencies, hasMultiplier } = number;
  const trailingText = row.text.slice(number.end);
  const isAtRowEnd = /^\W*[A-Z]?$/.test(trailingText);
  if (/^0\d/.test(literal) || /\d{9}/.test(literal)) return false;
  if (hasMultiplier) return isAtRowEnd && notation !== 'cents';
  if (currencies.length > 0 || /^[.,]-/.test(trailingText)) return true;

  const labelSpan = { start: 0, end: number.start };
  const lastTerm = getTerms(row, labelSpan).at(-1);
  const isIdentifier =
    lastTerm !== undefined &&
    hasTag(row, ['contact', 'reference', 'address', 'receiptTitle'], lastTerm);
  const ownNotation = getNotation(literal);
  if (ownNotation === 'cents') return true;
  if (isIdentifier && number.start - lastTerm.end <= 3) return false;
  if (ownNotation === 'thousands' && notation !== 'cents') return true;
  if (!isAtRowEnd || isIdentifier || /[*#xX]\s?$/.test(row.text.slice(0, number.start)))
    return false;
  const label = readLabel(row, labelSpan);
  if (notation === 'cents')
    return label.isRoleCertain && hasRole(label, ['amountDue', 'total', 'cash', 'change']);
  return label.isRoleCertain || (notation === 'plain' ? literal.length <= 7 : literal.length === 3);
}

/** A label precedes its amount in the row. Failing that, it follows it or stands alone above it. */
function findLabel(rows: readonly Row[], row: Row, span: TextSpan, isOnlyPrice: boolean): Label {
  const label = readLabel(row, span);
  if (label.role !== null || !isOnlyPrice) return label;
  if (countLetters(eraseSpans(row.text, row.numbers)) > 3) {
    const rowLabel = readLabel(row);
    return rowLabel.isRoleCertain ? rowLabel : NO_LABEL;
  }
  const previousRow = rows[row.index - 1];
  const labelAbove = previousRow?.numbers.length === 0 ? readLabel(previousRow) : NO_LABEL;
  return labelAbove.isRoleCertain ? labelAbove : NO_LABEL;
}

function findRowPrices(
  rows: readonly Row[],
  row: Row,
  currency: CurrencyCode,
  notation: Notation
): Price[] {
  const amounts = row.numbers.flatMap(number => {
    const amount = resolveAmount(number, currency);
    return amount.isValid && isMoney(row, number, notation)
      ? [{ number, value: amount.value }]
      : [];
  });
  return amounts.map(({ number, value }, index) => {
    const labelSpan = { start: amounts[index - 1]?.number.end ?? 0, end: number.start };
    const isBracketed = row.text[number.start - 1] === '(' && row.text[number.end] === ')';
    return {
      ...findLabel(rows, row, labelSpan, amounts.length === 1),
      row,
      number,
      value: Math.abs(value),
      isNegative: value < 0 || isBracketed || row.text[number.end] === '-',
      isLastInRow: index === amounts.length - 1,
    };
  });
}

/** Rows of suggested tips hold percentages and would-be totals, none of which was paid. */
function isSuggestion(rows: readonly Row[], row: Row): boolean {
  const rowsAbove = rows.slice(Math.max(0, row.index - 5), row.index + 1);
  const hasPercentage = (candidate: Row | undefined): boolean =>
    /\b(?:1[5-9]|2\d|30)(?:\.0+)? ?%/.test(candidate?.text ?? '');
  if (!hasPercentage(row) || hasTag(row, ['tax'])) return false;
  const isInList = hasPercentage(rows[row.index - 1]) || hasPercentage(rows[row.index + 1]);
  return rowsAbove.some(above => hasTag(above, isInList ? ['suggestion', 'tip'] : ['suggestion']));
}

/** Finds the amounts of money in reading order, each with the role that its label gives it. */
export function findPrices(document: Document, currency: CurrencyCode): Price[] {
  const { rows } = document;
  const notation = detectNotation(document);
  return rows
    .flatMap(row => findRowPrices(rows, row, currency, notation))
    .map((price): Price =>
      isSuggestion(rows, price.row) ? { ...price, role: 'informational' } : price
    )
    .slice(-MAX_PRICE_COUNT);
}
