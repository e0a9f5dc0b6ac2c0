import { measureSeparation, type Segment } from './segments';

/** The assignment of one price, linked to those of the prices above it. */
interface Assignment {
  price: Segment;
  /** Absent for a price in a row of its own. */
  row: Segment[] | undefined;
  /** The index and offset of the last row that has a price. */
  lastRowIndex: number;
  lastOffset: number | undefined;
  cost: number;
  previous: Assignment | undefined;
}

// Distances are in text heights.
const MIN_COLUMN_GAP = 2;
const MAX_OFFSET = 1.5;
const OFFSET_COST = 0.15;
const DRIFT_COST = 1.2;
const UNLABELLED_COST = 0.9;

const PRICE_PATTERN = /^\D{0,4}[\d.,' ]*[.,] ?\d{2,3}\D{0,5}$/;

function isPrice(segment: Segment): boolean {
  return PRICE_PATTERN.test(segment.line.text.slice(0, 30));
}

function canBeLabel(segment: Segment, price: Segment): boolean {
  return segment.right <= price.left && !isPrice(segment);
}

function endsInDistantPrice(row: readonly Segment[]): boolean {
  const [label, last] = [row.at(-2), row.at(-1)];
  if (!last || !isPrice(last)) return false;
  return (
    !label || (canBeLabel(label, last) && measureSeparation(label, last).gap >= MIN_COLUMN_GAP)
  );
}

function selectCheapest(assignments: readonly Assignment[]): Assignment[] {
  return assignments.toSorted((first, second) => first.cost - second.cost).slice(0, 1);
}

/** One step of the Viterbi algorithm: the cheapest way to give `price` each nearby row, or none. */
function extendAssignments(
  assignments: readonly Assignment[],
  price: Segment,
  rows: readonly Segment[][]
): Assignment[] {
  const predecessors = assignments.length > 0 ? assignments : [undefined];
  const labelled = rows.flatMap((row, rowIndex) => {
    const label = row.at(-1);
    if (!label) return [];
    const { offset } = measureSeparation(label, price);
    if (Math.abs(offset) > MAX_OFFSET || !canBeLabel(label, price)) return [];
    const options = predecessors
      .filter(previous => (previous?.lastRowIndex ?? -1) < rowIndex)
      .map(previous => {
        const drift = offset - (previous?.lastOffset ?? offset);
        const cost = (previous?.cost ?? 0) + OFFSET_COST * offset ** 2 + DRIFT_COST * drift ** 2;
        return { price, row, lastRowIndex: rowIndex, lastOffset: offset, cost, previous };
      });
    return selectCheapest(options);
  });
  const [previous] = selectCheapest(assignments);
  const { lastRowIndex = -1, lastOffset, cost = 0 } = previous ?? {};
  return [
    ...labelled,
    { price, row: undefined, lastRowIndex, lastOffset, cost: cost + UNLABELLED_COST, previous },
  ];
}

/**
 * A fold between the labels and the prices can shift the whole price column by a row, which no pair
 * of boxes reveals. This assigns the prices again, so that few lack a label and their offsets from
 * the labels change slowly. `rows` are in reading order, and the result is not.
 */
export function alignPriceColumn(rows: readonly Segment[][]): Segment[][] {
  const prices = rows.filter(endsInDistantPrice).flatMap(row => row.slice(-1));
  const alignedRows = rows.map(row => (endsInDistantPrice(row) ? row.slice(0, -1) : [...row]));
  let assignments: Assignment[] = [];
  for (const price of prices) assignments = extendAssignments(assignments, price, alignedRows);

  for (
    let [assignment] = selectCheapest(assignments);
    assignment;
    assignment = assignment.previous
  ) {
    if (assignment.row) assignment.row.push(assignment.price);
    else alignedRows.push([assignment.price]);
  }
  return alignedRows.filter(row => row.length > 0);
}
