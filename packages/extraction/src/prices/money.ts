import type { CurrencyCode } from '@homnay/contracts';
import type { AmountMatch } from '@homnay/core';

import { getTerms, hasTag, type Row } from '../document';
import { getNotation, type Notation } from '../locale';
import { UNIT_PATTERN, type Tag } from '../vocabulary';
import { hasCertainRole, readLabel } from './labels';
import type { Role } from './roles';

export interface PriceFormat {
  currency: CurrencyCode;
  notation: Notation;
}

const IDENTIFIER_TAGS: readonly Tag[] = [
  'contact',
  'reference',
  'dining',
  'address',
  'receiptTitle',
  'bank',
];
const SUM_ROLES: readonly Role[] = ['amountDue', 'total', 'subtotal', 'cash', 'change'];
const MAX_PLAIN_DIGIT_COUNT = 7;
/** How far a formatted number can be from a label such as `Tel:` and still be its value. */
const MAX_IDENTIFIER_GAP = 3;

const CODE_LITERAL = /^0\d|\d{9}/;
const ROW_END_WITH_TAX_CLASS = /^[^\p{L}\d]*(?:[A-Z]\d{0,2})?$/u;

/** True for `487,-`, which states that the price has no cents. */
export function hasDashForCents(row: Row, { start, end }: AmountMatch): boolean {
  return /\d[.,]-/.test(row.text.slice(start, end + 2));
}

/** True for a phone, table, order or card number. */
function isIdentifier(row: Row, number: AmountMatch, maxGap: number): boolean {
  if (/(?:#|[*xX•]{2}) ?$/.test(row.text.slice(0, number.start))) return true;
  const term = getTerms(row, { start: 0, end: number.start }).at(-1);
  return (
    term !== undefined && number.start - term.end <= maxGap && hasTag(row, IDENTIFIER_TAGS, term)
  );
}

/** Decides for a number at the end of a row that has neither separators nor a currency marker. */
function isPlainNumberMoney(
  row: Row,
  { literal, start }: AmountMatch,
  notation: Notation
): boolean {
  if (notation === 'plain') return literal.length <= MAX_PLAIN_DIGIT_COUNT;
  const label = readLabel(row, { start: 0, end: start });
  if (hasCertainRole(label, SUM_ROLES)) return true;
  if (notation === 'cents') return false;
  // Among grouped thousands, a price below 1,000 has no separator.
  const isInColumn =
    literal.length === 3 && start > 0 && row.cells.some(cell => cell.start === start);
  return literal.endsWith('00') || isInColumn || (literal.length <= 3 && label.isRoleCertain);
}

/** The less a number looks like the receipt's prices, the more its context has to say so. */
export function isMoney(
  row: Row,
  number: AmountMatch,
  { currency, notation }: PriceFormat
): boolean {
  const trailingText = row.text.slice(number.end);
  const isAtRowEnd = ROW_END_WITH_TAX_CLASS.test(trailingText);
  if (CODE_LITERAL.test(number.literal) || UNIT_PATTERN.test(trailingText)) return false;
  if (number.hasMultiplier) return isAtRowEnd && notation !== 'cents';
  if (number.currencies.includes(currency) || hasDashForCents(row, number)) return true;

  const ownNotation = getNotation(number.literal);
  if (ownNotation === 'cents') return true;
  if (ownNotation === 'thousands' && notation === 'thousands')
    return !isIdentifier(row, number, MAX_IDENTIFIER_GAP);
  return (
    isAtRowEnd && !isIdentifier(row, number, Infinity) && isPlainNumberMoney(row, number, notation)
  );
}
