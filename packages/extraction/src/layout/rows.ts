import type { OcrLine } from '@homnay/contracts';

import { getMedian, sumValues } from '../ranking';
import { alignPriceColumn } from './priceColumn';
import {
  createSegments,
  extrapolateY,
  measureSeparation,
  NEIGHBOR_COUNT,
  type Segment,
} from './segments';

interface Link {
  first: Segment;
  second: Segment;
  cost: number;
}

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.6;
const MAX_OVERLAP = 1;
const GAP_COST = 0.005;
/** Of the narrower segment's width. */
const MAX_OVERLAP_SHARE = 0.7;

function areStacked(first: Segment, second: Segment): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const minWidth = Math.min(first.right - first.left, second.right - second.left);
  const minHeight = Math.min(first.height, second.height);
  return overlap > Math.min(MAX_OVERLAP * minHeight, MAX_OVERLAP_SHARE * minWidth);
}

function createLink(first: Segment, second: Segment): Link[] {
  const { gap, offset } = measureSeparation(first, second);
  return Math.abs(offset) <= MAX_ROW_OFFSET
    ? [{ first, second, cost: Math.abs(offset) + GAP_COST * gap }]
    : [];
}

/** Merges the best-aligned segments first, and never two of which one is above the other. */
function mergeSegments(segments: readonly Segment[]): Segment[][] {
  const links = segments.flatMap((first, index) =>
    segments.slice(index + 1, index + NEIGHBOR_COUNT).flatMap(second => createLink(first, second))
  );
  const rowBySegment = new Map(segments.map(segment => [segment, [segment]]));
  for (const link of links.sort((first, second) => first.cost - second.cost)) {
    const firstRow = rowBySegment.get(link.first) ?? [];
    const secondRow = rowBySegment.get(link.second) ?? [];
    if (firstRow === secondRow || firstRow.length + secondRow.length > NEIGHBOR_COUNT) continue;
    if (firstRow.some(first => secondRow.some(second => areStacked(first, second)))) continue;
    firstRow.push(...secondRow);
    for (const segment of secondRow) rowBySegment.set(segment, firstRow);
  }
  return Array.from(new Set(rowBySegment.values()), row =>
    row.sort((first, second) => first.x - second.x)
  );
}

/** Sorts by the height at `x`, to which each segment contributes by its width. */
function sortRows(rows: readonly Segment[][], x: number): Segment[][] {
  const getWeight = ({ left, right }: Segment): number => Math.max(1, right - left);
  return rows
    .map(row => ({
      row,
      y:
        sumValues(row.map(segment => getWeight(segment) * extrapolateY(segment, x))) /
        sumValues(row.map(getWeight)),
    }))
    .sort((first, second) => first.y - second.y)
    .map(({ row }) => row);
}

/** Groups lines into printed rows, from top to bottom and each from left to right. */
export function groupLines(lines: readonly OcrLine[]): OcrLine[][] {
  const segments = createSegments(lines);
  const centerX = getMedian(segments.map(({ x }) => x));
  const rows = alignPriceColumn(sortRows(mergeSegments(segments), centerX));
  return sortRows(rows, centerX).map(row => row.map(({ line }) => line));
}
