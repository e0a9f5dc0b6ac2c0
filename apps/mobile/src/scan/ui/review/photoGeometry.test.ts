import type { Box } from '@homnay/contracts';
import { expect, it } from 'vitest';

import {
  findTappedTarget,
  getBoundingRegion,
  getHighlightFrame,
  getPhotoFrame,
} from './photoGeometry';

const image = { width: 100, height: 200, rotation: 0 } as const;
// 50 by 10 pixels.
const tiltedBox: Box = [
  [20, 20],
  [60, 50],
  [54, 58],
  [14, 28],
];

it('frames a tilted box about its centre', () => {
  expect(getHighlightFrame(tiltedBox, image)).toEqual({
    left: 0.105,
    top: 0.17,
    width: 0.53,
    height: 0.05,
    rotationDegrees: expect.closeTo(36.87),
  });
});

it.each([
  ['inside the upper row', 37, 39, 0],
  ['past the end of the upper row, level with the lower one', 65, 60, 0],
  ['below the lower row', 22, 59, 1],
  ['beyond the radius', 90, 20, undefined],
])('resolves a tap %s', (_title, x, y, expectedRowIndex) => {
  const lowerBox = tiltedBox.map(([boxX, boxY]) => [boxX - 7.2, boxY + 9.6]) as Box;
  const targets = [tiltedBox, lowerBox].map((box, rowIndex) => ({ box, rowIndex }));
  const tap = { left: x / image.width, top: y / image.height, radius: 0.15 };
  expect(findTappedTarget(targets, tap, image)?.rowIndex).toBe(expectedRowIndex);
});

it('bounds a tilted box by its corners', () => {
  expect(getBoundingRegion([tiltedBox], image)).toEqual({
    left: 0.14,
    top: 0.1,
    width: expect.closeTo(0.46),
    height: expect.closeTo(0.19),
  });
});

it.each([
  [180, { left: 0, top: 0, width: 1, height: 1 }],
  [90, { left: -0.5, top: 0.25, width: 2, height: 0.5 }],
] as const)(
  'covers the upright image with a photo that needs %d degrees',
  (rotation, expectedRegion) => {
    expect(getPhotoFrame({ ...image, rotation })).toEqual({
      ...expectedRegion,
      rotationDegrees: rotation,
    });
  }
);
