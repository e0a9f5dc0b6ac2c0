import type { AmountMatch, TextSpan } from '@homnay/core';

import { countLetters } from '../document';
import { getText } from '../layout';
import type { Price } from '../prices';

/** What one priced row says about an item. */
export interface ItemRow {
  price: Price;
  /** Null where the name is in another row. */
  nameSpan: TextSpan | null;
  quantity: number | null;
  /** True for `2 x 1.99`, where the price is not the line's total. */
  isUnitPrice: boolean;
}

const MIN_NAME_LETTER_COUNT = 2;
const MAX_QUANTITY = 10_000;
const QUANTITY_TOLERANCE = 0.005;

// A position, a date, a quantity or an article number.
const NAME_PREFIX = /^(?:[^\p{L}\d]*\d[\d.,/-]*(?: ?[x×*](?!\p{Ll})| ?X |\)? |$))*[^\p{L}\d(]*/u;
// Columns of numbers with their operators, units and tax rates.
const NAME_SUFFIX =
  /(?: (?:[xX×*@%(]?\d[\d.,]*(?:[xX×*%)]| [A-Z]{2})?|[^\p{L}\d )]+|[xX×à]))*[ .:]*$/u;
const QUANTITY_WITH_UNIT =
  /^\W*[\d.,]+ ?(?:\p{L}{1,5}\.? ?(?:[×*@]|x(?= ?\d))|(?:kg|lb|pcs?|pkt|ks|stk?|ea|unit)\b(?! \p{L}{3}))/iu;
const WRITTEN_QUANTITY =
  /^(\d{1,2})(?: ?[x×*] ?| )\p{L}|(?:^| )[x×] ?(\d{1,3})(?: |$)|(?:^| )(\d{1,2}) ?[x×*@] *$/u;

/** Trims numbering, quantities and codes from the text before `end`. */
export function findNameSpan(text: string, end = text.length): TextSpan | null {
  const start = NAME_PREFIX.exec(text.slice(0, end))?.[0].length ?? 0;
  const name = text.slice(start, end).replace(NAME_SUFFIX, '');
  const isName = countLetters(name) >= MIN_NAME_LETTER_COUNT && !QUANTITY_WITH_UNIT.test(text);
  return isName ? { start, end: start + name.length } : null;
}

export function isProduct(quantity: number, unitPrice: number, amount: number): boolean {
  return Math.abs(quantity * unitPrice - amount) <= Math.max(1, amount * QUANTITY_TOLERANCE);
}

function listQuantities(numbers: readonly AmountMatch[]): number[] {
  return numbers
    .flatMap(({ readings }) => readings.map(Number))
    .filter(quantity => quantity > 0 && quantity < MAX_QUANTITY);
}

function findQuantity(
  price: Price,
  unitPrices: readonly Price[],
  leadingText: string
): number | null {
  for (const unitPrice of unitPrices.toReversed()) {
    const otherNumbers = price.row.numbers.filter(
      number => ![unitPrice.number, price.number].includes(number)
    );
    const quantity = listQuantities(otherNumbers).find(value =>
      isProduct(value, unitPrice.value, price.value)
    );
    if (quantity !== undefined) return quantity;
  }
  const [, ...groups] = WRITTEN_QUANTITY.exec(leadingText) ?? [];
  const countCell = price.row.cells
    .map(cell => getText(price.row, cell))
    .slice(0, -1)
    .findLast(text => /^\d\d?$/.test(text));
  return Number(groups.find(Boolean) ?? countCell) || null;
}

/** `price` is the last of a row's prices, and `unitPrices` are those before it. */
export function parseItemRow(price: Price, unitPrices: readonly Price[]): ItemRow {
  const { row, number } = price;
  const leadingSpan = { start: 0, end: (unitPrices[0] ?? price).number.start };
  const leadingText = getText(row, leadingSpan);
  const nameSpan = findNameSpan(row.text, leadingSpan.end);
  const isUnitPrice =
    /^ ?\/ ?\p{L}/u.test(row.text.slice(number.end)) ||
    (nameSpan ? /@ *$/ : /[x×*@] *$/i).test(row.text.slice(0, number.start));
  const quantity = isUnitPrice
    ? (listQuantities(row.numbers.slice(0, 1)).at(-1) ?? null)
    : findQuantity(price, unitPrices, leadingText);
  return { price, nameSpan, quantity, isUnitPrice };
}
