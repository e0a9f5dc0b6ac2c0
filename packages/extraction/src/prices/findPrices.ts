import type { CurrencyCode } from '@homnay/contracts';
import { resolveAmount, type AmountMatch } from '@homnay/core';

import { getTerms, hasTag, type Document, type Row } from '../document';
import { detectNotation, getNotation, type Notation } from '../locale';
import { UNIT_PATTERN } from '../vocabulary';
import { correctGrouping, correctTaxTotals, restoreDecimalPoints } from './corrections';
import { findLabel, hasCertainRole, readLabel } from './labels';
import type { Price } from './price';
import type { Role } from './roles';

interface Format {
  currency: CurrencyCode;
  notation: Notation;
}

/** Bounds the running time. The last prices are kept, since the total is among them. */
const MAX_PRICE_COUNT = 900;
const MAX_PLAIN_DIGIT_COUNT = 7;
/** How far a number can be from a label such as `Tel:` and still be its value. */
const MAX_IDENTIFIER_GAP = 3;
const WHOLE_NUMBER_ROLES: readonly Role[] = ['amountDue', 'total', 'subtotal', 'cash', 'change'];

/** True for a phone, table, order or card number. */
function isIdentifier(row: Row, number: AmountMatch, maxGap: number): boolean {
  if (/(?:#|[*xX•]{2}) ?$/.test(row.text.slice(0, number.start))) return true;
  const term = getTerms(row, { start: 0, end: number.start }).at(-1);
  if (!term || number.start - term.end > maxGap) return false;
  return hasTag(row, ['contact', 'reference', 'dining', 'address', 'receiptTitle', 'bank'], term);
}

/** The less a number looks like the receipt's prices, the more its context has to say so. */
function isMoney(row: Row, number: AmountMatch, { currency, notation }: Format): boolean {
  const { literal, currencies, hasMultiplier } = number;
  const trailingText = row.text.slice(number.end);
  const isAtRowEnd = /^[^\p{L}\d]*(?:[A-Z]\d{0,2})?$/u.test(trailingText);
  if (/^0\d|\d{9}/.test(literal) || UNIT_PATTERN.test(trailingText)) return false;
  if (hasMultiplier) return isAtRowEnd && notation !== 'cents';
  if (currencies.includes(currency) || /^[.,]-/.test(trailingText)) return true;
  if (getNotation(literal) === 'cents') return true;
  if (getNotation(literal) === 'thousands' && notation === 'thousands') {
    return !isIdentifier(row, number, MAX_IDENTIFIER_GAP);
  }
  if (!isAtRowEnd || isIdentifier(row, number, Infinity)) return false;

  const label = readLabel(row, { start: 0, end: number.start });
  if (notation === 'cents') return hasCertainRole(label, WHOLE_NUMBER_ROLES);
  if (notation === 'plain') return literal.length <= MAX_PLAIN_DIGIT_COUNT;
  const isOwnCell =
    literal.length === 3 && row.cells.slice(1).some(({ start }) => start === number.start);
  return (
    literal.endsWith('00') ||
    (literal.length <= 3
      ? label.isRoleCertain || isOwnCell
      : hasCertainRole(label, WHOLE_NUMBER_ROLES))
  );
}

function findRowPrices(rows: readonly Row[], row: Row, format: Format): Price[] {
  const amounts = row.numbers.flatMap(number => {
    const amount = resolveAmount(correctGrouping(number, format.currency), format.currency);
    return amount.isValid && isMoney(row, number, format) ? [{ number, value: amount.value }] : [];
  });
  return amounts.map(({ number, value }, index) => {
    // In `Balance +500.00`, the sign shows a change of the balance and not the balance itself.
    const isBalanceChange = number.sign !== null && hasTag(row, ['accountBalance']);
    const labelSpan = {
      start: isBalanceChange ? number.start : (amounts[index - 1]?.number.end ?? 0),
      end: number.start,
    };
    const isBracketed = row.text[number.start - 1] === '(' && row.text[number.end] === ')';
    return {
      ...findLabel(rows, row, labelSpan, amounts.length === 1 && !isBalanceChange),
      row,
      number,
      value: Math.abs(value),
      isNegative: value < 0 || isBracketed || /^-(?!-)/.test(row.text.slice(number.end)),
      isLastInRow: index === amounts.length - 1,
      lacksDecimals: format.notation === 'cents' && /^\d+$/.test(number.literal),
    };
  });
}

/** Finds the amounts of money in reading order, each with the role that its label gives it. */
export function findPrices(document: Document, currency: CurrencyCode): Price[] {
  const { rows } = document;
  const format = { currency, notation: detectNotation(document) };
  const prices = rows.flatMap(row => findRowPrices(rows, row, format)).slice(-MAX_PRICE_COUNT);
  return correctTaxTotals(restoreDecimalPoints(prices));
}
