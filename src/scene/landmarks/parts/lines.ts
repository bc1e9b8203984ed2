import times from 'lodash/times';

import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { interpolate } from '../../interpolation';

interface Parabola {
  from: Point;
  to: Point;
  /** How far the middle lies above the chord. It is negative for a hanging wire. */
  riseM: number;
  segmentCount: number;
}

interface Handrail {
  /** The feet of the first and the last post. */
  from: Point;
  to: Point;
  heightM: number;
  postSpacingM: number;
}

// A segment reaches this share of its width into the next, which closes the notch at a shallow bend.
const JOINT_OVERLAP_RATIO = 0.2;
const HANDRAIL_WIDTHS = { postM: 0.07, handrailM: 0.12 };

export function getParabolaPoints({ from, to, riseM, segmentCount }: Parabola): Point[] {
  return times(segmentCount + 1, (index) => {
    const ratio = index / segmentCount;
    return [
      interpolate(from[0], to[0], ratio),
      interpolate(from[1], to[1], ratio) + 4 * riseM * ratio * (1 - ratio),
    ];
  });
}

export function fillPolyline(painter: Painter, points: readonly Point[], width: number, color: Color): void {
  const overlapM = JOINT_OVERLAP_RATIO * width;
  points.slice(1).forEach(([x, y], index) => {
    const from = points[index];
    const angleRad = Math.atan2(y - from[1], x - from[0]);
    const to: Point = [x + overlapM * Math.cos(angleRad), y + overlapM * Math.sin(angleRad)];
    painter.fillLine({ from, to, width }, color);
  });
}

export function paintHandrail(
  painter: Painter,
  { from, to, heightM, postSpacingM }: Handrail,
  color: Color,
): void {
  const { postM, handrailM } = HANDRAIL_WIDTHS;
  const segmentCount = Math.round(Math.abs(to[0] - from[0]) / postSpacingM);
  for (const [x, y] of getParabolaPoints({ from, to, riseM: 0, segmentCount })) {
    painter.fillRect({ x: x - postM / 2, y, width: postM, height: heightM }, color);
  }
  const fillRail = (railM: number, width: number) =>
    painter.fillLine({ from: [from[0], from[1] + railM], to: [to[0], to[1] + railM], width }, color);
  fillRail(heightM / 2, postM);
  fillRail(heightM, handrailM);
}
