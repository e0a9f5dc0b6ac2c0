import type { Point } from '@homnay/contracts';

import {
  enclosePoints,
  expandRegion,
  getBendProfile,
  toImagePoint,
  toRegionOffset,
  type Region,
} from '../geometry';
import { computeMean, computeSum } from '../statistics';

/** Below this ratio of width to height, an outline does not show its reading direction. */
const MIN_DIRECTED_ASPECT_RATIO = 3;
/** Below this ratio, ascenders and descenders look like a bend. */
const MIN_BENT_ASPECT_RATIO = 12;
/** The detector marks a shrunken core of each line, which this ratio expands to its full size. */
const UNCLIP_RATIO = 1.6;
/** In line heights. */
const MAX_FRAGMENT_OFFSET = 0.3;

export interface TextLayout {
  regions: Region[];
  /** The dominant reading direction. Detection cannot tell it from its opposite. */
  angle: number;
}

/** Fits a region to each line, with the direction that is nearer to `expectedAngle`. */
export function fitRegions(outlines: Point[][], expectedAngle: number): TextLayout {
  const directedCores = outlines.map(encloseAlongPrincipalAxis).filter(isDirected);
  const angle = alignAxis(findDominantAxis(directedCores), expectedAngle);

  const lines = new Map<Region, Point[]>();
  for (const outline of outlines) {
    const region = fitRegion(outline, angle);
    const fragments = [...lines].filter(([other]) => isSameLine(region, other));
    for (const [fragment] of fragments) lines.delete(fragment);
    const points = outline.concat(...fragments.map(([, fragmentOutline]) => fragmentOutline));
    lines.set(fragments.length > 0 ? fitRegion(points, angle) : region, points);
  }
  return { regions: [...lines.keys()], angle };
}

function fitRegion(outline: Point[], pageAngle: number): Region {
  const bounds = encloseAlongPrincipalAxis(outline);
  const angle = isDirected(bounds) ? alignAxis(bounds.angle, pageAngle) : pageAngle;
  const core = fitBend(enclosePoints(outline, angle), outline);
  const { width, height } = core;
  return expandRegion(core, (UNCLIP_RATIO * width * height) / (2 * (width + height)));
}

/** Fits a parabola by least squares, so that a line on curled paper gets a tight region. */
function fitBend(core: Region, outline: Point[]): Region {
  if (core.width < MIN_BENT_ASPECT_RATIO * core.height) return core;
  const samples = outline.map(point => {
    const [x, y] = toRegionOffset(core, point);
    return { x, y, profile: getBendProfile(x / core.width) };
  });
  const meanY = computeMean(samples.map(({ y }) => y));
  const bend =
    computeSum(samples.map(({ y, profile }) => (y - meanY) * profile)) /
    computeSum(samples.map(({ profile }) => profile ** 2));
  const points = samples.map(({ x, y, profile }) => toImagePoint(core, [x, y - bend * profile]));
  return { ...enclosePoints(points, core.angle), bend };
}

/** Fragments of one line overlap, and each would read the glyph that they share. */
function isSameLine(first: Region, second: Region): boolean {
  const [wider, narrower] = first.width > second.width ? [first, second] : [second, first];
  const [x, y] = toRegionOffset(wider, narrower.center);
  return (
    Math.abs(x) < (first.width + second.width) / 2 &&
    Math.abs(y) < MAX_FRAGMENT_OFFSET * Math.min(first.height, second.height)
  );
}

function isDirected({ width, height }: Region): boolean {
  return width >= MIN_DIRECTED_ASPECT_RATIO * height;
}

function encloseAlongPrincipalAxis(points: Point[]): Region {
  const meanX = computeMean(points.map(([x]) => x));
  const meanY = computeMean(points.map(([, y]) => y));
  let covariance = 0;
  let varianceDifference = 0;
  for (const [x, y] of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return enclosePoints(points, Math.atan2(2 * covariance, varianceDifference) / 2);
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
