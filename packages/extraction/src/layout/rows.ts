import type { OcrLine } from '@homnay/contracts';

import { getMedian, sumValues } from '../ranking';
import { getCenterLine, measureHeight, rotatePoint } from './geometry';

/** A line in coordinates from which the tilt of the whole page is removed. */
interface Segment {
  line: OcrLine;
  left: number;
  right: number;
  x: number;
  y: number;
  height: number;
  slope: number;
}

interface Link {
  first: Segment;
  second: Segment;
  cost: number;
}

/** How many lines above and below, by height on the page, can affect a line. */
const NEIGHBOR_COUNT = 30;
/** The direction of a shorter box is noise. */
const MIN_ASPECT_RATIO = 4;
// Distances are in text heights.
const SLOPE_RADIUS = 2.5;
const MAX_ROW_OFFSET = 0.6;
const MAX_OVERLAP = 1;
const GAP_COST = 0.005;

function estimatePageAngle(lines: readonly OcrLine[]): number {
  const angles = lines.flatMap(({ box }) => {
    const [[startX, startY], [endX, endY]] = getCenterLine(box);
    const isLong = endX - startX >= MIN_ASPECT_RATIO * measureHeight(box);
    return isLong || lines.length < 5 ? [Math.atan2(endY - startY, endX - startX)] : [];
  });
  return getMedian(angles);
}

function createSegment(line: OcrLine, pageAngle: number): Segment {
  const [start, end] = getCenterLine(line.box);
  const [left, leftY] = rotatePoint(start, -pageAngle);
  const [right, rightY] = rotatePoint(end, -pageAngle);
  const slope = (rightY - leftY) / Math.max(1, right - left);
  const height = measureHeight(line.box);
  return { line, left, right, x: (left + right) / 2, y: (leftY + rightY) / 2, height, slope };
}

/** Curl and perspective change the slope across the page. Long lines nearby measure it best. */
function smoothSlope(segment: Segment, neighbors: readonly Segment[]): Segment {
  let weightSum = Number.EPSILON;
  let slopeSum = 0;
  for (const { left, right, x, y, height, slope } of neighbors) {
    const distance = Math.hypot((x - segment.x) / 4, y - segment.y) / segment.height;
    const weight = ((right - left) / height) ** 2 / (1 + (distance / SLOPE_RADIUS) ** 2) ** 2;
    weightSum += weight;
    slopeSum += weight * slope;
  }
  return { ...segment, slope: slopeSum / weightSum };
}

function extrapolateY(segment: Segment, x: number): number {
  return segment.y + segment.slope * (x - segment.x);
}

/** Negative where the segments overlap horizontally. */
function measureSegmentGap(first: Segment, second: Segment): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

function areStacked(first: Segment, second: Segment): boolean {
  const minWidth = Math.min(first.right - first.left, second.right - second.left);
  const minHeight = Math.min(first.height, second.height);
  return -measureSegmentGap(first, second) > Math.min(MAX_OVERLAP * minHeight, 0.7 * minWidth);
}

/** Extends both segments to the middle of their gap, and links them if they meet there. */
function createLink(first: Segment, second: Segment): Link[] {
  const middle = (Math.max(first.left, second.left) + Math.min(first.right, second.right)) / 2;
  const height = (first.height + second.height) / 2;
  const offset = Math.abs(extrapolateY(first, middle) - extrapolateY(second, middle)) / height;
  const cost = offset + (GAP_COST * measureSegmentGap(first, second)) / height;
  return offset <= MAX_ROW_OFFSET ? [{ first, second, cost }] : [];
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
    if (firstRow === secondRow) continue;
    if (firstRow.some(first => secondRow.some(second => areStacked(first, second)))) continue;
    firstRow.push(...secondRow);
    for (const segment of secondRow) rowBySegment.set(segment, firstRow);
  }
  return [...new Set(rowBySegment.values())];
}

/** Groups lines into printed rows, from top to bottom and each from left to right. */
export function groupLines(lines: readonly OcrLine[]): OcrLine[][] {
  const pageAngle = estimatePageAngle(lines);
  const segments = lines
    .map(line => createSegment(line, pageAngle))
    .sort((first, second) => first.y - second.y)
    .map((segment, index, sorted) =>
      smoothSlope(
        segment,
        sorted.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT)
      )
    );
  const centerX = getMedian(segments.map(({ x }) => x));
  return mergeSegments(segments)
    .map(row => ({
      lines: row.sort((first, second) => first.x - second.x).map(({ line }) => line),
      y: sumValues(row.map(segment => extrapolateY(segment, centerX))) / row.length,
    }))
    .sort((first, second) => first.y - second.y)
    .map(row => row.lines);
}
