import type { CurrencyCode } from '@homnay/contracts';
import { resolveAmount } from '@homnay/core';

import { hasTag, type Document, type Row } from '../document';
import { detectNotation } from '../locale';
import { correctGrouping, correctPrices } from './corrections';
import { findLabel } from './labels';
import { hasDashForCents, isMoney, type PriceFormat } from './money';
import type { Price } from './price';

/** Bounds the running time. The last prices are kept, since the total is among them. */
const MAX_PRICE_COUNT = 900;

function findRowPrices(rows: readonly Row[], row: Row, format: PriceFormat): Price[] {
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
      lacksDecimals:
        format.notation === 'cents' &&
        /^\d+$/.test(number.literal) &&
        !hasDashForCents(row, number),
    };
  });
}

/** Finds the amounts of money in reading order, each with the role that its label gives it. */
export function findPrices(document: Document, currency: CurrencyCode): Price[] {
  const { rows } = document;
  const format = { currency, notation: detectNotation(document) };
  const prices = rows.flatMap(row => findRowPrices(rows, row, format)).slice(-MAX_PRICE_COUNT);
  return correctPrices(prices, currency);
}
