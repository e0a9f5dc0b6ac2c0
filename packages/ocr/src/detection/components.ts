import type { Point } from '@homnay/contracts';

import type { Matrix } from '../inference';

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 9;

/** Returns the outline pixels of each connected area of text. */
export function findComponents(probabilityMap: Matrix): Point[][] {
  const { data } = probabilityMap;
  const isVisited = new Uint8Array(data.length);
  const components: Point[][] = [];
  for (let index = 0; index < data.length; index++) {
    if (isVisited[index] || (data[index] ?? 0) < PIXEL_THRESHOLD) continue;
    const outline = traceComponent(probabilityMap, index, isVisited);
    if (outline) components.push(outline);
  }
  return components;
}

/** Flood-fills from `startIndex`. Returns null for a component that is too small or too faint. */
function traceComponent(
  { data, width, height }: Matrix,
  startIndex: number,
  isVisited: Uint8Array
): Point[] | null {
  const outline: Point[] = [];
  const pixelIndexes = [startIndex];
  isVisited[startIndex] = 1;

  /** Returns 1 for a text pixel, otherwise 0. */
  function visitPixel(x: number, y: number): number {
    if (x < 0 || y < 0 || x >= width || y >= height) return 0;
    const index = y * width + x;
    if ((data[index] ?? 0) < PIXEL_THRESHOLD) return 0;
    if (!isVisited[index]) pixelIndexes.push(index);
    isVisited[index] = 1;
    return 1;
  }

  let probabilitySum = 0;
  let isOnePixelThick = true;
  for (const index of pixelIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    const neighborCount =
      visitPixel(x - 1, y) + visitPixel(x + 1, y) + visitPixel(x, y - 1) + visitPixel(x, y + 1);
    if (neighborCount < 4) outline.push([x + 0.5, y + 0.5]);
    if (neighborCount > 2) isOnePixelThick = false;
    probabilitySum += data[index] ?? 0;
  }

  const pixelCount = pixelIndexes.length;
  if (isOnePixelThick || pixelCount < MIN_PIXEL_COUNT) return null;
  return probabilitySum / pixelCount >= MIN_MEAN_PROBABILITY ? outline : null;
}
