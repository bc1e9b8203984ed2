import times from 'lodash/times';

import { interpolate } from '../interpolation';

export type Point = readonly [x: number, y: number];

/** (`x`, `y`) is the corner with the lowest coordinates. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** (`x`, `y`) is the centre. */
export interface Oval {
  x: number;
  y: number;
  radius: number;
  /** Defaults to `radius`. */
  radiusY?: number;
}

export interface Line {
  from: Point;
  to: Point;
  width: number;
  isRounded?: boolean;
}

export function getBoxCorners({ x, y, width, height }: Box): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function getOvalPoints({ x, y, radius, radiusY = radius }: Oval, pointCount: number): Point[] {
  return times(pointCount, (index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return [x + radius * Math.cos(angleRad), y + radiusY * Math.sin(angleRad)];
  });
}

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [interpolate(from[0], to[0], ratio), interpolate(from[1], to[1], ratio)];
}

/** Returns the part of `quad` that `ratios` covers in the unit square. */
export function getQuadPart(quad: readonly Point[], ratios: Box): Point[] {
  return getBoxCorners(ratios).map(([x, y]) =>
    interpolatePoint(interpolatePoint(quad[0], quad[1], x), interpolatePoint(quad[3], quad[2], x), y),
  );
}

/** Returns the homography that maps the unit square onto the convex `quad`. */
export function getQuadMatrix(quad: readonly Point[]): number[] {
  const { 0: x0, 1: y0 } = quad[0];
  const { 0: x1, 1: y1 } = quad[1];
  const { 0: x2, 1: y2 } = quad[2];
  const { 0: x3, 1: y3 } = quad[3];
  const sumX = x0 - x1 + x2 - x3;
  const sumY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX = (sumX * (y3 - y2) - (x3 - x2) * sumY) / determinant;
  const perspectiveY = ((x1 - x2) * sumY - sumX * (y1 - y2)) / determinant;
  // prettier-ignore
  return [
    x1 - x0 + perspectiveX * x1, x3 - x0 + perspectiveY * x3, x0,
    y1 - y0 + perspectiveX * y1, y3 - y0 + perspectiveY * y3, y0,
    perspectiveX, perspectiveY, 1,
  ];
}
