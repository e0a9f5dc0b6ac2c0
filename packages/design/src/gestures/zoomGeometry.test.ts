import { describe, expect, it } from 'vitest';

import {
  constrainTransform,
  fitContent,
  focusRegion,
  getMaxScale,
  scaleTransform,
  toContentTap,
} from './zoomGeometry';

const viewport = { width: 400, height: 300 };

describe('fitContent', () => {
  it.each([
    [0.5, { width: 150, height: 300 }],
    [2, { width: 400, height: 200 }],
  ])('fits aspectRatio %d inside the viewport', (aspectRatio, expectedSize) => {
    expect(fitContent(viewport, aspectRatio)).toEqual(expectedSize);
  });
});

describe('getMaxScale', () => {
  it.each([0.05, 0.75])('allows the same width at aspectRatio %d', aspectRatio => {
    const content = fitContent(viewport, aspectRatio);
    expect(content.width * getMaxScale(content, viewport)).toBeCloseTo(3200);
  });

  it('is finite before the first layout', () => {
    expect(getMaxScale({ width: 0, height: 0 }, { width: 0, height: 0 })).toBe(1);
  });
});

describe('toContentTap', () => {
  it('inverts the transform', () => {
    const transform = { scale: 4, x: -100, y: 200 };
    expect(toContentTap({ x: 0, y: 0 }, 20, transform, { width: 100, height: 200 })).toEqual({
      left: 0.75,
      top: 0.25,
      radius: 0.05,
    });
  });
});

describe('scaleTransform', () => {
  it('keeps the content under focalPoint fixed', () => {
    const { scale, x, y } = scaleTransform({ scale: 2, x: 20, y: -10 }, 1.5, { x: 100, y: 50 }, 8);
    expect(scale).toBe(3);
    expect([(100 - x) / scale, (50 - y) / scale]).toEqual([40, 30]);
  });

  it('does not translate once scale is maxScale', () => {
    const transform = { scale: 8, x: 20, y: -10 };
    expect(scaleTransform(transform, 2, { x: 100, y: 50 }, 8)).toEqual(transform);
  });
});

describe('constrainTransform', () => {
  it('centres the axis that fits and stops the other at the edge', () => {
    const content = { width: 150, height: 300 };
    expect(constrainTransform({ scale: 2, x: 90, y: -900 }, content, viewport)).toEqual({
      scale: 2,
      x: 0,
      y: -150,
    });
  });
});

describe('focusRegion', () => {
  it('centres the region at the scale that gives it targetWidth', () => {
    const region = { left: 0.5, top: 0, width: 0.5, height: 0.5 };
    const transform = focusRegion(region, { width: 100, height: 200 }, 150, 8);
    expect(transform).toEqual({ scale: 3, x: -75, y: 150 });
  });
});
