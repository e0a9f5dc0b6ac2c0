import type { Box, Point } from '@homnay/contracts';

export const QUARTER_TURN = Math.PI / 2;

export interface Size {
  width: number;
  height: number;
}

/** A rotated rectangle. `width` runs along the reading direction. */
export interface Region extends Size {
  center: Point;
  /** Reading direction in radians, clockwise from the x axis. */
  angle: number;
  /** Scales `getBendProfile` to the center line's offset in pixels. Straight if omitted. */
  bend?: number;
}

/** A parabola with zero mean over `position` in [-0.5, 0.5]. */
export function getBendProfile(position: number): number {
  return 4 * position ** 2 - 1 / 3;
}

export function rotatePoint([x, y]: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Converts an offset from the center of `region`, along its axes, to image coordinates. */
export function toImagePoint(region: Region, offset: Point): Point {
  const [x, y] = rotatePoint(offset, region.angle);
  return [region.center[0] + x, region.center[1] + y];
}

/** The inverse of `toImagePoint`. */
export function toRegionOffset(region: Region, [x, y]: Point): Point {
  return rotatePoint([x - region.center[0], y - region.center[1]], -region.angle);
}

export function getCorners(region: Region): Box {
  const x = region.width / 2;
  const y = region.height / 2;
  return [
    toImagePoint(region, [-x, -y]),
    toImagePoint(region, [x, -y]),
    toImagePoint(region, [x, y]),
    toImagePoint(region, [-x, y]),
  ];
}

/** Returns the smallest region with the given `angle` that contains `points`. */
export function enclosePoints(points: readonly Point[], angle: number): Region {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  // An outline has thousands of points, for each of which `rotatePoint` would recompute these.
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  for (const point of points) {
    const x = point[0] * cosine + point[1] * sine;
    const y = point[1] * cosine - point[0] * sine;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint([(left + right) / 2, (top + bottom) / 2], angle);
  return { center, width: right - left, height: bottom - top, angle };
}

/** Moves each edge of `region` outwards by `margin`. */
export function expandRegion(region: Region, margin: number): Region {
  return { ...region, width: region.width + 2 * margin, height: region.height + 2 * margin };
}

/** Returns the part of `region` between two fractions of its width. */
export function sliceRegion(region: Region, start: number, end: number): Region {
  const { width, height, angle, bend = 0 } = region;
  const position = (start + end - 1) / 2;
  const center = toImagePoint(region, [position * width, bend * getBendProfile(position)]);
  return { center, width: (end - start) * width, height, angle };
}

export function flipRegion(region: Region): Region {
  return { ...region, angle: region.angle + Math.PI };
}
