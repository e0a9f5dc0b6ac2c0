import type { Range } from '@homnay/contracts';

import type { GrayscaleImage } from './sampler';

/** Small enough that the ink of a small receipt on a large page is no outlier. */
const OUTLIER_FRACTION = 0.001;
/** Limits the amplification of noise in an image without content. */
const MIN_SOURCE_SPAN = 30;
const TARGET_RANGE: Range = { min: 20, max: 240 };

/** Returns the darkest and brightest values of `image`, outliers aside. */
export function getLuminanceRange({ data }: GrayscaleImage): Range {
  const histogram = new Uint32Array(256);
  for (const value of data) histogram[value] = (histogram[value] ?? 0) + 1;

  function findQuantile(fraction: number): number {
    let cumulativeCount = 0;
    return histogram.findIndex(count => (cumulativeCount += count) >= fraction * data.length);
  }

  return { min: findQuantile(OUTLIER_FRACTION), max: findQuantile(1 - OUTLIER_FRACTION) };
}

/** Gives faded, shadowed or underexposed text the contrast of a clean print. */
export function stretchContrast(image: GrayscaleImage): GrayscaleImage {
  const { min, max } = getLuminanceRange(image);
  const gain = (TARGET_RANGE.max - TARGET_RANGE.min) / Math.max(max - min, MIN_SOURCE_SPAN);
  const lookupTable = new Uint8ClampedArray(256).map(
    (_, value) => TARGET_RANGE.max - (max - value) * gain
  );
  const data = new Uint8Array(image.data.length);
  for (let index = 0; index < data.length; index++) {
    data[index] = lookupTable[image.data[index] ?? 0] ?? 0;
  }
  return { ...image, data };
}
