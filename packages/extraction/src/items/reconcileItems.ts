import { findLabelledNames, toNameCandidate, type Row } from '../document';
import type { Price } from '../prices';
import type { Item } from './extractLineItems';

/** A fuel slip names its only product in a row of its own, as in `Product: Diesel`. */
function findSoleItem(rows: readonly Row[], total: Price): Item | undefined {
  const [name, otherName] = findLabelledNames(rows, ['itemHeading']).filter(({ row, span }) =>
    /: ?$/.test(row.text.slice(0, span.start))
  );
  if (!name || otherName) return undefined;
  const { value, boxes } = toNameCandidate(name);
  return { name: value, quantity: null, amountMinor: total.value, boxes, price: total };
}

/** Corrects `items` once the total is known. Its row ends the list, even with an illegible label. */
export function reconcileItems(rows: readonly Row[], items: readonly Item[], total: Price): Item[] {
  const itemsAbove = items.filter(({ price }) => price.row.index < total.row.index);
  if (itemsAbove.length === 0) {
    const soleItem =
      findSoleItem(rows, total) ?? items.find(({ price, name }) => price === total && name !== '');
    return soleItem ? [soleItem] : [];
  }
  // A refund prints negative amounts, while its draft has a positive total.
  return total.isNegative && itemsAbove.some(item => item.amountMinor < 0)
    ? itemsAbove.map(item => ({ ...item, amountMinor: -item.amountMinor }))
    : itemsAbove;
}
