import type { Box, UprightImage } from '@homnay/contracts';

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

/** `padding` is added to each side, in multiples of the box's height. */
export function getBoxFrame(
  [topLeft, topRight, bottomRight]: Box,
  image: UprightImage,
  padding: { x: number; y: number }
): Frame {
  const [edgeX, edgeY] = [topRight[0] - topLeft[0], topRight[1] - topLeft[1]];
  const textHeight = Math.hypot(bottomRight[0] - topRight[0], bottomRight[1] - topRight[1]);
  const width = Math.hypot(edgeX, edgeY) + 2 * padding.x * textHeight;
  const height = (1 + 2 * padding.y) * textHeight;
  return {
    left: (topLeft[0] + bottomRight[0] - width) / 2 / image.width,
    top: (topLeft[1] + bottomRight[1] - height) / 2 / image.height,
    width: width / image.width,
    height: height / image.height,
    rotationDegrees: (Math.atan2(edgeY, edgeX) * 180) / Math.PI,
  };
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
