import type { Box } from '@homnay/contracts';
import { expect, it } from 'vitest';

import { getBoundingRegion, getBoxFrame, getPhotoFrame } from './photoGeometry';

const image = { width: 100, height: 200, rotation: 0 } as const;
// 50 by 10 pixels.
const tiltedBox: Box = [
  [20, 20],
  [60, 50],
  [54, 58],
  [14, 28],
];

it('frames a tilted box about its centre', () => {
  expect(getBoxFrame(tiltedBox, image, { x: 0.5, y: 0 })).toEqual({
    left: 0.07,
    top: 0.17,
    width: 0.6,
    height: 0.05,
    rotationDegrees: expect.closeTo(36.87),
  });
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
