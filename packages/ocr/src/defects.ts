import type { ImageDefect, OcrResult } from '@homnay/contracts';

import type { Region } from './geometry';
import { getLuminanceRange, type GrayscaleImage, type ImageSampler } from './image';
import { computeMean, computeMedian } from './statistics';

const THUMBNAIL_SIZE = { width: 384, height: 384 };
const LINE_SAMPLE_HEIGHT = 32;
/** Text that reads this well needs no new photo, however dark or soft the pixels are. */
const LEGIBLE_CONFIDENCE = 0.95;
const MAX_DARK_LUMINANCE = 60;
/** In pixels of a line sample or of the thumbnail. */
const MAX_SHARP_EDGE_WIDTH = 4;
/** In line heights. */
const MIN_BOTTOM_MARGIN = 0.5;

type RecognizedText = Omit<OcrResult, 'defects'>;

export function findDefects(
  image: ImageSampler,
  textRegions: Region[],
  text: RecognizedText
): ImageDefect[] {
  const defects: ImageDefect[] = hasAmountAtBottomEdge(text) ? ['cropped'] : [];
  if (computeMean(text.lines.map(line => line.confidence)) >= LEGIBLE_CONFIDENCE) return defects;

  // Heavy blur hides lines from detection, and light blur disappears in a thumbnail.
  const thumbnail = image.sampleRegion(image.bounds, THUMBNAIL_SIZE);
  const lineEdgeWidths = textRegions.map(region => measureEdgeWidth(sampleLine(image, region)));
  const edgeWidth = Math.max(measureEdgeWidth(thumbnail), computeMedian(lineEdgeWidths));
  if (edgeWidth > MAX_SHARP_EDGE_WIDTH) defects.push('blurred');
  if (getLuminanceRange(thumbnail).max < MAX_DARK_LUMINANCE) defects.push('dark');
  return defects;
}

function sampleLine(image: ImageSampler, region: Region): GrayscaleImage {
  const width = Math.ceil((LINE_SAMPLE_HEIGHT * region.width) / region.height);
  return image.sampleRegion(region, { width, height: LINE_SAMPLE_HEIGHT });
}

/** Returns the number of pixels that the steepest edge needs to cross the luminance range. */
function measureEdgeWidth(sample: GrayscaleImage): number {
  const { data, width } = sample;
  let maxGradient = 1;
  for (let index = 1; index < data.length; index++) {
    if (index % width === 0) continue;
    maxGradient = Math.max(maxGradient, Math.abs((data[index] ?? 0) - (data[index - 1] ?? 0)));
  }
  const { min, max } = getLuminanceRange(sample);
  return (max - min) / maxGradient;
}

/** Whole receipts also touch the edges when a scanner trims them, but end in a footer. */
function hasAmountAtBottomEdge({ image, lines }: RecognizedText): boolean {
  return lines.some(({ text, box: [[, top], , , [, bottom]] }) => {
    const isAtEdge = image.height - bottom < MIN_BOTTOM_MARGIN * (bottom - top);
    return isAtEdge && /\d[.,]\d{2,3}\D{0,2}$/.test(text) && !text.includes('%');
  });
}
