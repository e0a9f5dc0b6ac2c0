import { enclosePoints, expandRegion, getCorners, toImagePoint, type Region } from '../geometry';
import { stretchContrast, type ImageSampler } from '../image';
import { loadNetwork, optimizeGraph, readModel } from '../inference';
import { clamp, computeMedian } from '../statistics';
import { findComponents } from './components';
import { fitRegions, type TextLayout } from './regions';

const NORMALIZATION = { mean: 114.5, deviation: 57.6 };
const NETWORK_STRIDE = 32;
const MAX_INPUT_SIDE = 6400;
const OVERVIEW_PIXELS = 480_000;
/** Bounds the memory of one inference. */
const MAX_INPUT_PIXELS = 1_400_000;
const MAX_SCALE = 2;
/** Line heights in pixels of the network's input. Smaller lines merge or are missed. */
const MIN_LINE_HEIGHT = 12;
const TARGET_LINE_HEIGHT = 20;
const SMALL_PATCH_ZOOM = 1.5;
const MAX_SKEW = Math.PI / 12;
/** Space around the detected text, in line heights, for lines that the overview missed. */
const TEXT_AREA_MARGIN = 4;

/** The part of the image that the network sees, and its input pixels per image pixel. */
interface View {
  area: Region;
  scale: number;
}

interface TextDetector {
  detectText: (image: ImageSampler) => Promise<TextLayout>;
}

export async function createTextDetector(threadCount: number): Promise<TextDetector> {
  const model = await readModel('detector');
  optimizeGraph(model.graph);
  const runNetwork = await loadNetwork(model, NORMALIZATION, threadCount);

  async function detectInView(image: ImageSampler, { area, scale }: View): Promise<TextLayout> {
    const width = roundToStride(area.width * scale);
    const height = roundToStride(area.height * scale);
    const probabilityMap = await runNetwork(
      stretchContrast(image.sampleRegion(area, { width, height }))
    );
    const outlines = findComponents(probabilityMap).map(outline =>
      outline.map(([x, y]) =>
        toImagePoint(area, [(x / width - 0.5) * area.width, (y / height - 0.5) * area.height])
      )
    );
    return fitRegions(outlines, area.angle);
  }

  return {
    async detectText(image) {
      const overview = { area: image.bounds, scale: getMaxScale(image.bounds, OVERVIEW_PIXELS) };
      const layout = await detectInView(image, overview);
      const closeUp = planCloseUp(layout, overview.scale);
      return closeUp ? detectInView(image, closeUp) : layout;
    },
  };
}

/** Returns an upright, enlarged view of the text, or null if the first view was good enough. */
function planCloseUp({ regions, angle }: TextLayout, overviewScale: number): View | null {
  if (regions.length === 0) return null;
  const lineHeight = computeMedian(regions.map(region => region.height));
  const textBounds = enclosePoints(regions.flatMap(getCorners), angle);
  const area = expandRegion(textBounds, TEXT_AREA_MARGIN * lineHeight);
  const fillingScale = getMaxScale(area, OVERVIEW_PIXELS);

  // Tiny lines merge and so measure too high, which is likely when the text is a small patch.
  const isSmallPatch = fillingScale >= SMALL_PATCH_ZOOM * overviewScale;
  const minLineHeight = isSmallPatch ? 2 * TARGET_LINE_HEIGHT : MIN_LINE_HEIGHT;
  if (lineHeight * overviewScale >= minLineHeight && Math.abs(angle) <= MAX_SKEW) return null;

  const maxScale = getMaxScale(area, MAX_INPUT_PIXELS);
  return { area, scale: clamp(TARGET_LINE_HEIGHT / lineHeight, fillingScale, maxScale) };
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
