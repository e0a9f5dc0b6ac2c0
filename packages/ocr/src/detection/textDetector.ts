import { enclosePoints, expandRegion, getCorners, toImagePoint, type Region } from '../geometry';
import type { ImageSampler } from '../image';
import { loadNetwork, optimizeGraph, readModel } from '../inference';
import { clamp, computeQuantile } from '../statistics';
import { findComponents } from './components';
import { fitRegions, type TextLayout } from './regions';

const NETWORK_STRIDE = 32;
const MAX_INPUT_SIDE = 6400;
const OVERVIEW_PIXELS = 480_000;
/** Bounds the memory of one inference. */
const MAX_INPUT_PIXELS = 1_400_000;
const MAX_SCALE = 2;
/** Line heights in pixels of the network's input. Smaller lines merge or are missed. */
const MIN_LINE_HEIGHT = 12;
const TARGET_LINE_HEIGHT = 20;
const MAX_SKEW = Math.PI / 12;
/** Space around the detected text, in line heights, for lines that the overview missed. */
const TEXT_AREA_MARGIN = 4;

export type { TextLayout };

interface TextDetector {
  detectText: (image: ImageSampler) => Promise<TextLayout>;
}

export async function createTextDetector(threadCount: number): Promise<TextDetector> {
  const model = await readModel('detector');
  optimizeGraph(model.graph);
  const runNetwork = await loadNetwork(model, threadCount);

  async function detectInArea(
    image: ImageSampler,
    area: Region,
    scale: number
  ): Promise<TextLayout> {
    const width = roundToStride(area.width * scale);
    const height = roundToStride(area.height * scale);
    const probabilityMap = await runNetwork(image.sampleRegion(area, { width, height }));
    const outlines = findComponents(probabilityMap).map(outline =>
      outline.map(([x, y]) =>
        toImagePoint(area, [(x / width - 0.5) * area.width, (y / height - 0.5) * area.height])
      )
    );
    return fitRegions(outlines, area.angle);
  }

  /** Detects in the whole image, then again in the text's area if it is small or rotated. */
  async function detectText(image: ImageSampler): Promise<TextLayout> {
    const overviewScale = getMaxScale(image.bounds, OVERVIEW_PIXELS);
    const overview = await detectInArea(image, image.bounds, overviewScale);
    const { regions, angle } = overview;
    const lineHeight = computeQuantile(
      regions.map(region => region.height),
      0.5
    );
    const isReliable = lineHeight * overviewScale >= MIN_LINE_HEIGHT && Math.abs(angle) <= MAX_SKEW;
    if (isReliable || regions.length === 0) return overview;

    const textBounds = enclosePoints(regions.flatMap(getCorners), angle);
    const area = expandRegion(textBounds, TEXT_AREA_MARGIN * lineHeight);
    const scale = Math.min(TARGET_LINE_HEIGHT / lineHeight, getMaxScale(area, MAX_INPUT_PIXELS));
    return detectInArea(image, area, scale);
  }

  return { detectText };
}

function getMaxScale({ width, height }: Region, maxPixels: number): number {
  return Math.min(Math.sqrt(maxPixels / (width * height)), MAX_SCALE);
}

function roundToStride(length: number): number {
  return clamp(
    Math.round(length / NETWORK_STRIDE) * NETWORK_STRIDE,
    NETWORK_STRIDE,
    MAX_INPUT_SIDE
  );
}
