import type { TextSpan } from '@homnay/core';

import { countLetters, type Row } from '../document';
import { getText } from '../layout';
import type { Price } from '../prices';

export interface ItemName {
  row: Row;
  span: TextSpan;
}

/** What one priced row says about an item. */
export interface ItemRow {
  price: Price;
  /** Null where the name is in another row. */
  name: ItemName | null;
  quantity: number | null;
  /** True for `2 x 1.99` or `1.99/kg`, where the price is not the line's total. */
  isUnitPrice: boolean;
}

const MIN_NAME_LETTER_COUNT = 2;
const MAX_QUANTITY = 10_000;
/** Tills round the price of a weighed item. */
const PRODUCT_TOLERANCE = 0.005;

// A position, a date, a quantity or an article number.
const NAME_PREFIX =
  /^(?:[^\p{L}\d]*\d[\d.,/-]*(?: ?[x×*](?!\p{Ll})| ?X |\)? |(?<=\.)(?=\p{L})|$)){0,4}[^\p{L}\d(]*/u;
// Columns of numbers with their operators, units and tax rates.
const NAME_SUFFIX =
  /(?: (?:[xX×*@%(]?\d[\d.,]*(?:[xX×*%)]| [A-Z]{2})?|[^\p{L}\d )]+|[xX×à]))*[ .:]*$/u;
const ARTICLE_CODE = /^[A-Z]{0,4}[\d/-]{2,}[A-Z]?$/;
const QUANTITY_WITH_UNIT =
  /^\W*\d[\d.,]* ?(?:\p{L}{1,5}\.? ?(?:[×*@]|x(?= ?\d))|(?:kg|lb|pcs?|pkt|ks|stk?|ea|unit)\b(?! \p{L}{3}))/iu;
// `2 Coffee`, `Coffee x2`, `Coffee 2 @`
const COUNT_PATTERNS = [
  /^(\d\d?)(?: ?[x×*] ?| )\p{L}/u,
  /(?:^| )[x×] ?(\d{1,3})(?: |$)/,
  /(?:^|[ (])(\d\d?) ?[xX×*@] *$/,
];

/** Trims numbering, quantities and codes from the text of `row` before `end`. */
export function findItemName(row: Row, end = row.text.length): ItemName | null {
  const start = NAME_PREFIX.exec(row.text.slice(0, end))?.[0].length ?? 0;
  const name = row.text.slice(start, end).replace(NAME_SUFFIX, '');
  const isName =
    countLetters(name) >= MIN_NAME_LETTER_COUNT &&
    !ARTICLE_CODE.test(name) &&
    !QUANTITY_WITH_UNIT.test(row.text);
  return isName ? { row, span: { start, end: start + name.length } } : null;
}

export function isProduct(quantity: number, unitPrice: Price, total: Price): boolean {
  return (
    Math.abs(quantity * unitPrice.value - total.value) <=
    Math.max(1, total.value * PRODUCT_TOLERANCE)
  );
}

/** Finds the number that, times a unit price in the same row, gives `price`. */
function findFactor(price: Price, unitPrices: readonly Price[]): number | undefined {
  const factors = unitPrices.toReversed().flatMap(unitPrice =>
    price.row.numbers
      .filter(number => number !== unitPrice.number && number !== price.number)
      .flatMap(({ readings }) => readings.map(Number))
      .filter(
        quantity => quantity > 0 && quantity < MAX_QUANTITY && isProduct(quantity, unitPrice, price)
      )
  );
  return factors[0];
}

function findCount({ row }: Price, leadingText: string): number | null {
  const counts = [
    ...COUNT_PATTERNS.map(pattern => pattern.exec(leadingText)?.[1]),
    row.cells
      .map(cell => getText(row, cell))
      .slice(0, -1)
      .findLast(text => /^\d\d?$/.test(text)),
  ];
  return counts.map(Number).find(count => count > 0) ?? null;
}

/** `price` is the last of a row's prices, and `unitPrices` are those before it. */
export function parseItemRow(price: Price, unitPrices: readonly Price[]): ItemRow {
  const { row, number } = price;
  const nameEnd = (unitPrices[0] ?? price).number.start;
  const name = findItemName(row, nameEnd);
  const operatorPattern = name ? /@ *$/ : /(?:(?<!\p{L})x|[×*@]) *$/iu;
  return {
    price,
    name,
    quantity: findFactor(price, unitPrices) ?? findCount(price, row.text.slice(0, nameEnd)),
    isUnitPrice:
      /^ ?\/ ?\p{L}/u.test(row.text.slice(number.end)) ||
      operatorPattern.test(row.text.slice(0, number.start)),
  };
}
