import { clamp } from '../clamp';

export const MIN_SCALE = 1;
/** The widest that content can be zoomed, in viewport widths. */
const MAX_WIDTH_FACTOR = 8;

export interface Size {
  width: number;
  height: number;
}

/** An offset from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Transform extends Point {
  scale: number;
}

/** Fractions of the content. */
export interface Region extends Size {
  left: number;
  top: number;
}

/** `left` and `top` are fractions of the content, and `radius` is a fraction of its width. */
export interface ContentTap {
  left: number;
  top: number;
  radius: number;
}

/** Returns the largest size with `aspectRatio` that fits inside `viewport`. */
export function fitContent(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Narrow content, such as a long receipt, needs a larger scale to be legible. */
export function getMaxScale(content: Size, viewport: Size): number {
  return content.width > 0 ? (MAX_WIDTH_FACTOR * viewport.width) / content.width : MIN_SCALE;
}

/** Multiplies the scale by `factor` while the content under `focalPoint` stays fixed. */
export function scaleTransform(
  transform: Transform,
  factor: number,
  focalPoint: Point,
  maxScale: number
): Transform {
  const scale = clamp(transform.scale * factor, MIN_SCALE, maxScale);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x + (transform.x - focalPoint.x) * appliedFactor,
    y: focalPoint.y + (transform.y - focalPoint.y) * appliedFactor,
  };
}

/** Stops panning at the content's edges, and centres an axis that is smaller than `viewport`. */
export function constrainTransform(
  { scale, x, y }: Transform,
  content: Size,
  viewport: Size
): Transform {
  const maxX = Math.max(0, content.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * scale - viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Centres `region` at the scale that makes it `targetWidth` wide. */
export function focusRegion(
  region: Region,
  content: Size,
  targetWidth: number,
  maxScale: number
): Transform {
  const scale = clamp(targetWidth / (region.width * content.width), MIN_SCALE, maxScale);
  return {
    scale,
    x: (0.5 - region.left - region.width / 2) * content.width * scale,
    y: (0.5 - region.top - region.height / 2) * content.height * scale,
  };
}

export function toContentTap(
  point: Point,
  radius: number,
  { scale, x, y }: Transform,
  content: Size
): ContentTap {
  return {
    left: 0.5 + (point.x - x) / (content.width * scale),
    top: 0.5 + (point.y - y) / (content.height * scale),
    radius: radius / (content.width * scale),
  };
}
