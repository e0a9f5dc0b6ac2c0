import type { OcrLine } from '@homnay/contracts';

import { getMedian } from '../ranking';
import { getCenterLine, measureHeight, rotatePoint } from './geometry';

/** A line in coordinates from which the tilt of the whole page is removed. */
export interface Segment {
  line: OcrLine;
  left: number;
  right: number;
  x: number;
  y: number;
  height: number;
  slope: number;
}

/** How many lines above and below, by height on the page, can affect a line. */
export const NEIGHBOR_COUNT = 30;
/** The direction of a shorter box is mostly noise. */
const MIN_ASPECT_RATIO = 4;
/** In text heights. */
const SLOPE_RADIUS = 2.5;
/** The slope changes more slowly along a row than from row to row. */
const HORIZONTAL_DISTANCE_FACTOR = 0.25;

function estimatePageAngle(lines: readonly OcrLine[]): number {
  const directions = lines.map(({ box }) => {
    const [[startX, startY], [endX, endY]] = getCenterLine(box);
    const isLong = endX - startX >= MIN_ASPECT_RATIO * measureHeight(box);
    return { angle: Math.atan2(endY - startY, endX - startX), isLong };
  });
  const longDirections = directions.filter(({ isLong }) => isLong);
  return getMedian(
    (longDirections.length > 0 ? longDirections : directions).map(({ angle }) => angle)
  );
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
    const distance =
      Math.hypot((x - segment.x) * HORIZONTAL_DISTANCE_FACTOR, y - segment.y) / segment.height;
    const weight = ((right - left) / height) ** 2 / (1 + (distance / SLOPE_RADIUS) ** 2) ** 2;
    weightSum += weight;
    slopeSum += weight * slope;
  }
  return { ...segment, slope: slopeSum / weightSum };
}

/** The result is sorted from top to bottom. */
export function createSegments(lines: readonly OcrLine[]): Segment[] {
  const pageAngle = estimatePageAngle(lines);
  return lines
    .map(line => createSegment(line, pageAngle))
    .sort((first, second) => first.y - second.y)
    .map((segment, index, sorted) =>
      smoothSlope(
        segment,
        sorted.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT)
      )
    );
}

export function extrapolateY(segment: Segment, x: number): number {
  return segment.y + segment.slope * (x - segment.x);
}

/**
 * Measures, in text heights, the horizontal gap between two segments, and how far `second` is
 * below `first` when both are extended to the middle of that gap.
 */
export function measureSeparation(
  first: Segment,
  second: Segment
): { gap: number; offset: number } {
  const [gapStart, gapEnd] = [
    Math.min(first.right, second.right),
    Math.max(first.left, second.left),
  ];
  const middle = (gapStart + gapEnd) / 2;
  const height = (first.height + second.height) / 2;
  return {
    gap: (gapEnd - gapStart) / height,
    offset: (extrapolateY(second, middle) - extrapolateY(first, middle)) / height,
  };
}
