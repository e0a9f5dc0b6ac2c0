import type { Point } from '@homnay/contracts';

import { enclosePoints, expandRegion, type Region } from '../geometry';
import { computeMean, computeSum } from '../statistics';

/** Below this ratio of width to height, an outline does not show its reading direction. */
const MIN_DIRECTED_ASPECT_RATIO = 3;
/** The detector marks a shrunken core of each line, which this ratio expands to its full size. */
const UNCLIP_RATIO = 1.6;

export interface TextLayout {
  regions: Region[];
  /** The dominant reading direction. Detection cannot tell it from its opposite. */
  angle: number;
}

/** Fits a region to each outline, with the direction that is nearer to `expectedAngle`. */
export function fitRegions(outlines: Point[][], expectedAngle: number): TextLayout {
  const cores = outlines.map(outline => ({
    outline,
    ...enclosePoints(outline, findPrincipalAxis(outline)),
  }));
  const angle = alignAxis(findDominantAxis(cores.filter(isDirected)), expectedAngle);
  const regions = cores.map(core =>
    unclipRegion(
      enclosePoints(core.outline, isDirected(core) ? alignAxis(core.angle, angle) : angle)
    )
  );
  return { regions, angle };
}

function isDirected({ width, height }: Region): boolean {
  return width >= MIN_DIRECTED_ASPECT_RATIO * height;
}

function findPrincipalAxis(points: Point[]): number {
  const meanX = computeMean(points.map(([x]) => x));
  const meanY = computeMean(points.map(([, y]) => y));
  let covariance = 0;
  let varianceDifference = 0;
  for (const [x, y] of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Doubling the angles makes opposite directions add up in the mean. */
function findDominantAxis(regions: Region[]): number {
  const sine = computeSum(regions.map(({ width, angle }) => width * Math.sin(2 * angle)));
  const cosine = computeSum(regions.map(({ width, angle }) => width * Math.cos(2 * angle)));
  return Math.atan2(sine, cosine) / 2;
}

function alignAxis(axis: number, referenceAngle: number): number {
  return axis + Math.PI * Math.round((referenceAngle - axis) / Math.PI);
}

function unclipRegion(core: Region): Region {
  const { width, height } = core;
  return expandRegion(core, (UNCLIP_RATIO * width * height) / (2 * (width + height)));
}
