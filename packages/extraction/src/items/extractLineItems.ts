import { LIMITS, type Box, type LineItem } from '@homnay/contracts';

import { countLetters, hasTag, type Row } from '../document';
import { getBoxes, getTitle } from '../layout';
import {
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { parseItemRow, type ItemRow } from './itemRow';
import { attachNameRows, mergeUnitPriceRows } from './multiRowItems';

export interface Item extends LineItem {
  boxes: Box[];
  price: Price;
}

const SUMMARY_ROLES: readonly Role[] = [...TOTAL_ROLES, ...PAYMENT_ROLES, 'subtotal', 'change'];
/** Between two items, such a label is a product's name. */
const WEAK_ROLES: readonly Role[] = ['amount', 'balance', 'quantity', 'rounding', 'tip'];
/** A tax class or a unit. */
const MAX_TRAILING_LETTER_COUNT = 5;

/** False for a price inside a sentence, or in brackets after a name. */
function isInPriceColumn({ row, number, isLastInRow, lacksDecimals, value }: Price): boolean {
  const isOwnCell = row.cells.some(
    ({ start, end }) => start >= number.start - 1 && end <= number.end + 1
  );
  const trailingText = row.text.slice(number.end);
  const endsRow =
    countLetters(trailingText) <= MAX_TRAILING_LETTER_COUNT && !trailingText.includes(')');
  return isLastInRow && value > 0 && (isOwnCell || (endsRow && !lacksDecimals));
}

/** Fares and fees are what a taxi or a car park sells. */
function hasItemLabel(price: Price): boolean {
  return (
    !price.isRoleCertain ||
    hasRole(price, ['fee', 'discount']) ||
    (price.role === 'amount' && hasTag(price.row, ['fare']))
  );
}

/** The items end at the first summary row below one of them. */
function selectItemPrices(prices: readonly Price[]): Price[] {
  const column = prices.filter(isInPriceColumn);
  const firstIndex = column.find(hasItemLabel)?.row.index ?? 0;
  const summaryIndexes = prices
    .filter(price => hasCertainRole(price, SUMMARY_ROLES))
    .map(({ row }) => row.index);
  const endIndex =
    summaryIndexes.find(index => index > firstIndex) ?? summaryIndexes[0] ?? Infinity;
  const block = column.filter(({ row }) => row.index >= firstIndex && row.index < endIndex);
  return block.filter(
    (price, index) =>
      hasItemLabel(price) || (hasRole(price, WEAK_ROLES) && block[index + 1]?.role === null)
  );
}

function buildItem({ price, name, quantity }: ItemRow): Item {
  return {
    name: name ? getTitle(name.row, name.span) : '',
    quantity,
    amountMinor: price.isNegative ? -price.value : price.value,
    boxes: [...new Set([name?.row ?? price.row, price.row])].flatMap(row => getBoxes(row)),
    price,
  };
}

function isDiscount({ price }: Item): boolean {
  return price.role === 'discount' && (price.isRoleCertain || price.isNegative);
}

/** A discount between items reduces the item above it. One after the last item is the receipt's. */
function applyItemDiscounts(items: readonly Item[]): Item[] {
  const netItems: Item[] = [];
  for (const item of items.slice(0, items.findLastIndex(other => !isDiscount(other)) + 1)) {
    const previous = netItems.at(-1);
    if (!isDiscount(item)) {
      netItems.push({ ...item });
    } else if (previous && previous.amountMinor >= item.price.value) {
      previous.amountMinor -= item.price.value;
    }
  }
  return netItems;
}

export function extractLineItems(rows: readonly Row[], prices: readonly Price[]): Item[] {
  const itemRows = selectItemPrices(prices).map(price =>
    parseItemRow(
      price,
      prices.filter(other => other.row === price.row && other !== price)
    )
  );
  const namedRows = attachNameRows(
    mergeUnitPriceRows(itemRows),
    rows,
    new Set(prices.map(({ row }) => row))
  );
  return applyItemDiscounts(namedRows.map(buildItem)).slice(0, LIMITS.lineItemCount);
}
