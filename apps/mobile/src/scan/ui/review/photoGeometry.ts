import type { Box, Point, UprightImage } from '@homnay/contracts';
import type { ContentTap } from '@homnay/design';

/** Fractions of the upright image. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A region that is turned clockwise about its centre. */
export interface Frame extends Region {
  rotationDegrees: number;
}

/** Added at both ends of a box, in multiples of its height, so that a highlight clears the text. */
const HIGHLIGHT_PADDING = 0.15;

/** Pixels of the upright image. `angle` is in radians. */
interface Rectangle {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

function toRectangle([topLeft, topRight, bottomRight]: Box): Rectangle {
  const [edgeX, edgeY] = [topRight[0] - topLeft[0], topRight[1] - topLeft[1]];
  return {
    centerX: (topLeft[0] + bottomRight[0]) / 2,
    centerY: (topLeft[1] + bottomRight[1]) / 2,
    width: Math.hypot(edgeX, edgeY),
    height: Math.hypot(bottomRight[0] - topRight[0], bottomRight[1] - topRight[1]),
    angle: Math.atan2(edgeY, edgeX),
  };
}

export function getHighlightFrame(box: Box, image: UprightImage): Frame {
  const { centerX, centerY, width: textWidth, height, angle } = toRectangle(box);
  const width = textWidth + 2 * HIGHLIGHT_PADDING * height;
  return {
    left: (centerX - width / 2) / image.width,
    top: (centerY - height / 2) / image.height,
    width: width / image.width,
    height: height / image.height,
    rotationDegrees: (angle * 180) / Math.PI,
  };
}

/** The distance to the nearest edge of `box`, which is negative inside it. */
function measureDistance([x, y]: Point, box: Box): number {
  const { centerX, centerY, width, height, angle } = toRectangle(box);
  const [offsetX, offsetY] = [x - centerX, y - centerY];
  const gapX = Math.abs(offsetX * Math.cos(angle) + offsetY * Math.sin(angle)) - width / 2;
  const gapY = Math.abs(offsetY * Math.cos(angle) - offsetX * Math.sin(angle)) - height / 2;
  return gapX > 0 && gapY > 0 ? Math.hypot(gapX, gapY) : Math.max(gapX, gapY);
}

/** Printed text is smaller than a finger, so a tap selects the nearest target within its radius. */
export function findTappedTarget<Target extends { box: Box }>(
  targets: Target[],
  tap: ContentTap,
  image: UprightImage
): Target | undefined {
  const point: Point = [tap.left * image.width, tap.top * image.height];
  return targets
    .map(target => ({ target, distance: measureDistance(point, target.box) }))
    .filter(({ distance }) => distance <= tap.radius * image.width)
    .sort((left, right) => left.distance - right.distance)[0]?.target;
}

/** The frame in which the stored photo covers the upright image. */
export function getPhotoFrame(image: UprightImage): Frame {
  const height = image.rotation % 180 === 0 ? 1 : image.width / image.height;
  const width = 1 / height;
  return {
    left: (1 - width) / 2,
    top: (1 - height) / 2,
    width,
    height,
    rotationDegrees: image.rotation,
  };
}

/** `boxes` must not be empty. */
export function getBoundingRegion(boxes: Box[], image: UprightImage): Region {
  const xValues = boxes.flat().map(([x]) => x / image.width);
  const yValues = boxes.flat().map(([, y]) => y / image.height);
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}
