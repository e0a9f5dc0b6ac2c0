import { findLabelledNames, toNameCandidate, type Row } from '../document';
import type { Price } from '../prices';
import { sumValues } from '../ranking';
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

/** Drops one stray row, or the rows after the real last item, if the rest then add up. */
function dropStrayItems(items: readonly Item[], printedSums: readonly number[]): Item[] {
  const subsets = [
    ...items.map((_, index) => items.slice(0, items.length - index)),
    ...items.map((_, index) => items.toSpliced(index, 1)),
  ];
  return (
    subsets.find(subset =>
      printedSums.includes(sumValues(subset.map(item => item.amountMinor)))
    ) ?? [...items]
  );
}

/**
 * Corrects `items` once the total is known. Its row ends the list, even with an illegible label.
 * `printedSums` are the values to which the items can add up.
 */
export function reconcileItems(
  rows: readonly Row[],
  items: readonly Item[],
  total: Price,
  printedSums: readonly number[]
): Item[] {
  const itemsAbove = items.filter(({ price }) => price.row.index < total.row.index);
  if (itemsAbove.length === 0) {
    const soleItem =
      findSoleItem(rows, total) ?? items.find(({ price, name }) => price === total && name !== '');
    return soleItem ? [soleItem] : [];
  }
  // A refund prints negative amounts, while its draft has a positive total.
  const sign = sumValues(itemsAbove.map(item => item.amountMinor)) < 0 ? -1 : 1;
  return dropStrayItems(
    itemsAbove.map(item => ({ ...item, amountMinor: sign * item.amountMinor })),
    printedSums
  );
}
