import { LIMITS, type Box, type LineItem } from '@homnay/contracts';

import { hasTag, measureTermCoverage, type Row } from '../document';
import { getBoxes, getTitle } from '../layout';
import {
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { findNameSpan, isProduct, parseItemRow, type ItemRow } from './itemRow';

export interface Item extends LineItem {
  boxes: Box[];
  price: Price;
}

const SUMMARY_ROLES: readonly Role[] = [
  ...TOTAL_ROLES,
  ...PAYMENT_ROLES,
  'subtotal',
  'balance',
  'change',
];
const MAX_NAME_TERM_COVERAGE = 0.6;

function isItemPrice(price: Price): boolean {
  const isMetadata = price.row.dates.length > 0 && price.row.times.length > 0;
  if (!price.isLastInRow || price.value === 0 || isMetadata) return false;
  // Fares and fees are what a taxi or a car park sells.
  return (
    !price.isRoleCertain ||
    hasRole(price, ['fee', 'discount']) ||
    (price.role === 'amount' && hasTag(price.row, ['fare']))
  );
}

/** The items end at the first summary row below one of them. */
function selectItemPrices(prices: readonly Price[]): Price[] {
  const itemPrices = prices.filter(isItemPrice);
  const summaryIndexes = prices
    .filter(price => hasCertainRole(price, SUMMARY_ROLES))
    .map(({ row }) => row.index);
  const endIndex =
    summaryIndexes.find(index => index > (itemPrices[0]?.row.index ?? 0)) ??
    summaryIndexes[0] ??
    Infinity;
  return itemPrices.filter(({ row }) => row.index < endIndex);
}

function isNameRow(row: Row | undefined, pricedRows: ReadonlySet<Row>): row is Row {
  if (!row || pricedRows.has(row) || row.dates.some(date => date.hasYear)) return false;
  const isHeading = hasTag(row, ['itemHeading', 'quantity', 'amount', 'reference', 'receiptTitle']);
  return (
    findNameSpan(row.text) !== null &&
    !(isHeading && measureTermCoverage(row) > MAX_NAME_TERM_COVERAGE)
  );
}

/** A till prints all names above their numbers, or all below. A row of details may come between. */
function findNameRows(
  rows: readonly Row[],
  itemRows: readonly ItemRow[],
  pricedRows: ReadonlySet<Row>
): Map<ItemRow, Row> {
  const [above, below] = [-1, 1].map(
    step =>
      new Map(
        itemRows.flatMap(itemRow => {
          const { index } = itemRow.price.row;
          const nearRow = rows[index + step];
          if (itemRow.nameSpan || !nearRow || pricedRows.has(nearRow)) return [];
          const nameRow = [nearRow, rows[index + 2 * step]].find(row => isNameRow(row, pricedRows));
          return nameRow ? [[itemRow, nameRow] as const] : [];
        })
      )
  ) as [Map<ItemRow, Row>, Map<ItemRow, Row>];
  return below.size > above.size ? below : above;
}

/** Moves the quantity of a row such as `2 x 1.99` to the neighbouring item that costs 3.98. */
function mergeUnitPriceRows(itemRows: readonly ItemRow[]): ItemRow[] {
  const describes = (detail: ItemRow | undefined, item: ItemRow | undefined): boolean =>
    detail?.isUnitPrice === true &&
    item?.isUnitPrice === false &&
    isProduct(detail.quantity ?? 1, detail.price.value, item.price.value);

  return itemRows.flatMap((itemRow, index) => {
    const neighbors = [itemRows[index - 1], itemRows[index + 1]];
    if (neighbors.some(neighbor => describes(itemRow, neighbor))) return [];
    const detail = neighbors.find(neighbor => describes(neighbor, itemRow));
    return [{ ...itemRow, quantity: detail?.quantity ?? itemRow.quantity }];
  });
}

function buildItem({ price, nameSpan, quantity }: ItemRow, nameRow = price.row): Item {
  const span = nameRow === price.row ? nameSpan : findNameSpan(nameRow.text);
  return {
    name: span ? getTitle(nameRow, span) : '',
    quantity,
    amountMinor: price.isNegative ? -price.value : price.value,
    boxes: [...new Set([nameRow, price.row])].flatMap(row => getBoxes(row)),
    price,
  };
}

function isDiscount({ price }: Item): boolean {
  return price.role === 'discount' && (price.isRoleCertain || price.isNegative);
}

/** A discount between items reduces the item above it. One after the last item is the receipt's. */
function applyItemDiscounts(items: readonly Item[]): Item[] {
  const netItems: Item[] = [];
  for (const item of items.slice(0, items.findLastIndex(candidate => !isDiscount(candidate)) + 1)) {
    const previous = netItems.at(-1);
    if (!isDiscount(item)) netItems.push({ ...item });
    else if (previous && previous.amountMinor >= item.price.value)
      previous.amountMinor -= item.price.value;
  }
  return netItems;
}

export function extractLineItems(rows: readonly Row[], prices: readonly Price[]): Item[] {
  const itemRows = mergeUnitPriceRows(
    selectItemPrices(prices).map(price =>
      parseItemRow(
        price,
        prices.filter(other => other.row === price.row && other !== price)
      )
    )
  );
  const nameRows = findNameRows(rows, itemRows, new Set(prices.map(({ row }) => row)));
  const items = itemRows.map(itemRow => buildItem(itemRow, nameRows.get(itemRow)));
  return applyItemDiscounts(items).slice(0, LIMITS.lineItemCount);
}
