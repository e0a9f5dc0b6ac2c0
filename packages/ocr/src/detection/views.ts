import {
  enclosePoints,
  expandRegion,
  getCorners,
  QUARTER_TURN,
  toImagePoint,
  toRegionOffset,
  type Region,
} from '../geometry';
import { clamp, computeMedian } from '../statistics';
import type { TextLayout } from './regions';

const DEFAULT_VIEW_PIXELS = 480_000;
const MAX_VIEW_PIXELS = 3_000_000;
const MAX_SCALE = 2;
/** Keeps a long, narrow receipt legible. */
const MIN_OVERVIEW_SIDE = 416;
/** Line heights in pixels of the network's input. Smaller lines merge or are missed. */
const MIN_LINE_HEIGHT = 12;
const TARGET_LINE_HEIGHT = 18;
const SMALL_PATCH_ZOOM = 1.5;
const MAX_SKEW = Math.PI / 12;
/** Space around the detected text, in line heights, for lines that the overview missed. */
const TEXT_AREA_MARGIN = 4;

/** The part of the image that the network sees, and its input pixels per image pixel. */
export interface View {
  area: Region;
  scale: number;
}

export type Resolution = 'default' | 'max';

export function planOverview(bounds: Region, resolution: Resolution): View {
  const minScale =
    resolution === 'max' ? 1 : MIN_OVERVIEW_SIDE / Math.min(bounds.width, bounds.height);
  return createView(bounds, minScale);
}

/** Returns an upright, enlarged view of the text, or null if `overview` was good enough. */
export function planCloseUp(
  overview: View,
  layout: TextLayout,
  resolution: Resolution
): View | null {
  const { regions } = layout;
  if (regions.length === 0) return null;
  // Columns of tiny text look like sideways lines, which the default resolution has already tried.
  const turnCount = resolution === 'max' ? Math.round(layout.angle / QUARTER_TURN) : 0;
  const angle = layout.angle - turnCount * QUARTER_TURN;
  const lineHeight = computeMedian(regions.map(region => region.height));
  const textBounds = enclosePoints(regions.flatMap(getCorners), angle);
  const textArea = expandRegion(textBounds, TEXT_AREA_MARGIN * lineHeight);
  const zoom =
    getScale(textArea, DEFAULT_VIEW_PIXELS) / getScale(overview.area, DEFAULT_VIEW_PIXELS);
  const minScale = Math.max(TARGET_LINE_HEIGHT / lineHeight, zoom * overview.scale);

  // In a small patch, lines merge and so measure too high, or only the headline is detected.
  if (zoom >= SMALL_PATCH_ZOOM)
    return createView(extendToColumn(textArea, overview.area), minScale);
  const closeUp = createView(textArea, minScale);
  const isTooSmall =
    lineHeight * overview.scale < MIN_LINE_HEIGHT && closeUp.scale > overview.scale;
  return isTooSmall || Math.abs(layout.angle) > MAX_SKEW ? closeUp : null;
}

function createView(area: Region, minScale: number): View {
  const scale = clamp(
    minScale,
    getScale(area, DEFAULT_VIEW_PIXELS),
    getScale(area, MAX_VIEW_PIXELS)
  );
  return { area, scale };
}

function getScale({ width, height }: Region, pixelCount: number): number {
  return Math.min(Math.sqrt(pixelCount / (width * height)), MAX_SCALE);
}

/** Extends `area` above and below its text to the edges of `bounds`. */
function extendToColumn(area: Region, bounds: Region): Region {
  const page = enclosePoints(getCorners(bounds), area.angle);
  const [x] = toRegionOffset(page, area.center);
  return { ...page, center: toImagePoint(page, [x, 0]), width: area.width };
}
