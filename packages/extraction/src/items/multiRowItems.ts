import { hasTag, measureTermCoverage, type Row } from '../document';
import { findItemName, isProduct, type ItemName, type ItemRow } from './itemRow';

const MAX_NAME_CELL_COUNT = 2;
const MAX_NAME_TERM_COVERAGE = 0.6;

/** Returns the quantity by which the price in `detail` gives the total in `item`, if one does. */
function findQuantity(detail: ItemRow, item: ItemRow): number | undefined {
  const isNameAboveNumbers = detail.name !== null && item.name === null && item.quantity !== null;
  const isAdjacent = Math.abs(item.price.row.index - detail.price.row.index) <= 2;
  if (item.isUnitPrice || !isAdjacent || !(detail.isUnitPrice || isNameAboveNumbers))
    return undefined;
  const count =
    detail.isUnitPrice && detail.quantity === null
      ? Math.round(item.price.value / detail.price.value)
      : 0;
  return [detail.quantity ?? 0, item.quantity ?? 0, count].find(
    quantity => quantity > 0 && isProduct(quantity, detail.price, item.price)
  );
}

function mergeRows(detail: ItemRow, item: ItemRow): ItemRow | undefined {
  const quantity = findQuantity(detail, item);
  return quantity === undefined ? undefined : { ...item, name: item.name ?? detail.name, quantity };
}

/** Merges a row such as `2 x 1.99` with the item above or below it that costs 3.98. */
export function mergeUnitPriceRows(itemRows: readonly ItemRow[]): ItemRow[] {
  const mergedRows: ItemRow[] = [];
  for (const itemRow of itemRows) {
    const previous = mergedRows.at(-1);
    const merged =
      previous &&
      (itemRow.isUnitPrice ? mergeRows(itemRow, previous) : mergeRows(previous, itemRow));
    if (merged) mergedRows.pop();
    mergedRows.push(merged ?? itemRow);
  }
  return mergedRows.filter(({ isUnitPrice, quantity }) => !isUnitPrice || quantity === 1);
}

function readNameRow(row: Row): ItemName | null {
  const isHeading =
    row.cells.length > MAX_NAME_CELL_COUNT ||
    (row.cells.length > 1 && (hasTag(row, ['itemHeading']) || row.text.startsWith('('))) ||
    (hasTag(row, ['itemHeading', 'quantity', 'amount', 'reference', 'dining', 'receiptTitle']) &&
      measureTermCoverage(row) > MAX_NAME_TERM_COVERAGE);
  return isHeading || row.dates.some(date => date.hasYear) ? null : findItemName(row);
}

/** A till prints all names above their numbers, or all below. A row of details may come between. */
export function attachNameRows(
  itemRows: readonly ItemRow[],
  rows: readonly Row[],
  pricedRows: ReadonlySet<Row>
): ItemRow[] {
  function findNearbyName({ price }: ItemRow, step: number): ItemName | null {
    const [near, far] = [step, 2 * step].map(offset => rows[price.row.index + offset]);
    if (!near || pricedRows.has(near)) return null;
    return (
      readNameRow(near) ??
      (far && !pricedRows.has(far) && near.dates.length > 0 ? readNameRow(far) : null)
    );
  }

  const attachNames = (step: number): ItemRow[] =>
    itemRows.map(itemRow => ({ ...itemRow, name: itemRow.name ?? findNearbyName(itemRow, step) }));
  const countNames = (namedRows: readonly ItemRow[]): number =>
    namedRows.filter(({ name }) => name).length;
  const [namedAbove, namedBelow] = [attachNames(-1), attachNames(1)];
  return countNames(namedBelow) > countNames(namedAbove) ? namedBelow : namedAbove;
}
