import type { Box, Point } from '@homnay/contracts';

function interpolatePoint([startX, startY]: Point, [endX, endY]: Point, fraction: number): Point {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

function measureDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

export function rotatePoint([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** Returns the midpoints of the left and the right edge. */
export function getCenterLine([topLeft, topRight, bottomRight, bottomLeft]: Box): [Point, Point] {
  return [interpolatePoint(topLeft, bottomLeft, 0.5), interpolatePoint(topRight, bottomRight, 0.5)];
}

/** At least 1, so that the result can be a divisor. */
export function measureHeight([topLeft, topRight, bottomRight, bottomLeft]: Box): number {
  const edgeSum = measureDistance(topLeft, bottomLeft) + measureDistance(topRight, bottomRight);
  return Math.max(1, edgeSum / 2);
}

export function measureWidth(box: Box): number {
  return Math.max(1, measureDistance(...getCenterLine(box)));
}

/** The distance between two boxes of one row. Negative where they overlap. */
export function measureGap(left: Box, right: Box): number {
  const [, leftEnd] = getCenterLine(left);
  const [rightStart] = getCenterLine(right);
  return Math.sign(rightStart[0] - leftEnd[0]) * measureDistance(leftEnd, rightStart);
}

/** Returns the part of `box` between two fractions of its width. */
export function sliceBox(box: Box, startFraction: number, endFraction: number): Box {
  const [topLeft, topRight, bottomRight, bottomLeft] = box;
  return [
    interpolatePoint(topLeft, topRight, startFraction),
    interpolatePoint(topLeft, topRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, startFraction),
  ];
}

export function joinBoxes(left: Box, right: Box): Box {
  return [left[0], right[1], right[2], left[3]];
}

export function roundBox(box: Box): Box {
  return box.map(([x, y]) => [Math.round(x), Math.round(y)]) as Box;
}
