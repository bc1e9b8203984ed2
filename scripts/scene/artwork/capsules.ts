// People, animals and motorbikes are modelled as capsules, which look the same from every side.
import sortBy from 'lodash/sortBy';

import { toRadians } from '../../../src/road/geometry';
import { type Color, mixColors, setOpacity } from '../../../src/scene/graphics/color';
import type { Box, Point } from '../../../src/scene/graphics/shapes';
import type { Vector } from '../../../src/scene/props/vector';
import { RIDER_ELEVATION_SLOPE } from '../../../src/scene/traffic/riderViews';
import type { ArtPainter } from '../artPainter';
import type { SpriteArtwork } from '../types';

const MIN_HIGHLIGHT_DIAMETER_M = 0.28;
const LAMP_GLOW_RADIUS_M = 0.32;

export interface Capsule {
  from: Vector;
  /** A sphere has none. */
  to?: Vector;
  diameterM: number;
  color: Color;
  /** A `cone` stands on `from`, like a conical hat. */
  kind?: 'lamp' | 'cone';
}

interface ProjectedCapsule extends Omit<Capsule, 'from' | 'to'> {
  from: Point;
  to: Point;
  depthM: number;
}

interface FigureView {
  /** The figure's heading: 0 is away from the camera and 90 is to the right. */
  azimuthDeg: number;
  pixelsPerM: number;
  scale?: number;
  /** Of the oval shadow under it. */
  footprint: { widthM: number; lengthM: number };
}

/** Returns `capsules`, which are on the right of a figure, and their mirror images. */
export function mirrorCapsules(capsules: Capsule[]): Capsule[] {
  const mirrorPoint = ([x, y, z]: Vector): Vector => [-x, y, z];
  return capsules.flatMap((capsule) => [
    capsule,
    { ...capsule, from: mirrorPoint(capsule.from), to: mirrorPoint(capsule.to ?? capsule.from) },
  ]);
}

function projectCapsule(
  { from, to = from, ...capsule }: Capsule,
  { azimuthDeg, scale = 1 }: FigureView,
): ProjectedCapsule {
  const sin = Math.sin(toRadians(azimuthDeg));
  const cos = Math.cos(toRadians(azimuthDeg));
  const getDepth = ([x, , z]: Vector) => z * cos - x * sin;
  const projectPoint = (point: Vector): Point => [
    (point[0] * cos + point[2] * sin) * scale,
    (point[1] + RIDER_ELEVATION_SLOPE * getDepth(point)) * scale,
  ];
  const depthM = getDepth(from) + getDepth(to) - (from[1] + to[1]) * RIDER_ELEVATION_SLOPE * 1.5;
  return {
    ...capsule,
    diameterM: capsule.diameterM * scale,
    from: projectPoint(from),
    to: projectPoint(to),
    depthM,
  };
}

function paintCone(painter: ArtPainter, { from: [x, y], diameterM, color }: ProjectedCapsule): void {
  painter.paintTransformed({ x, y, scale: diameterM / 2 }, () => {
    painter.fillPath('M-1 0Q0 -0.45 1 0L0 0.8Z', color);
    painter.fillPath('M0.25 -0.21Q0.65 -0.16 1 0L0 0.8Z', mixColors(color, '#8a6a40', 0.3));
  });
}

function paintCapsule(painter: ArtPainter, capsule: ProjectedCapsule): void {
  const { from, to, diameterM: width, color, kind } = capsule;
  if (kind === 'cone') return paintCone(painter, capsule);
  if (kind === 'lamp') {
    if (painter.isNight)
      painter.fillGlow({ x: from[0], y: from[1], radius: LAMP_GLOW_RADIUS_M }, setOpacity(color, 0.7));
    return painter.paintEmissive(() => painter.fillLine({ from, to, width, isRounded: true }, color));
  }
  painter.fillLine({ from, to, width, isRounded: true }, color);
  if (width < MIN_HIGHLIGHT_DIAMETER_M) return;
  const raisePoint = ([x, y]: Point): Point => [x, y + width * 0.13];
  painter.fillLine(
    { from: raisePoint(from), to: raisePoint(to), width: width * 0.62, isRounded: true },
    mixColors(color, '#ffffff', 0.18),
  );
}

function getBounds(circles: { center: Point; radiusX: number; radiusY: number }[]): Box {
  const marginM = 0.04;
  const x = Math.min(...circles.map(({ center, radiusX }) => center[0] - radiusX)) - marginM;
  const y = Math.min(...circles.map(({ center, radiusY }) => center[1] - radiusY)) - marginM;
  const right = Math.max(...circles.map(({ center, radiusX }) => center[0] + radiusX)) + marginM;
  const top = Math.max(...circles.map(({ center, radiusY }) => center[1] + radiusY)) + marginM;
  return { x, y, width: right - x, height: top - y };
}

export function createFigure(capsules: Capsule[], view: FigureView): SpriteArtwork {
  const { azimuthDeg, pixelsPerM, footprint } = view;
  const projected = sortBy(
    capsules.map((capsule) => projectCapsule(capsule, view)),
    ({ depthM }) => -depthM,
  );
  const rotationRad = -toRadians(azimuthDeg);
  const getShadowExtent = (angleRad: number) =>
    Math.hypot(footprint.widthM * Math.cos(angleRad), footprint.lengthM * Math.sin(angleRad)) / 2;
  const bounds = getBounds([
    {
      center: [0, 0],
      radiusX: getShadowExtent(rotationRad),
      radiusY: getShadowExtent(rotationRad + Math.PI / 2) * RIDER_ELEVATION_SLOPE,
    },
    ...projected.flatMap(({ from, to, diameterM, kind }) => {
      const radius = kind === 'lamp' ? LAMP_GLOW_RADIUS_M : diameterM / 2;
      return [from, to].map((center) => ({ center, radiusX: radius, radiusY: radius }));
    }),
  ]);
  return {
    bounds,
    pixelsPerM,
    paint(painter) {
      painter.paintTransformed({ scaleY: RIDER_ELEVATION_SLOPE }, () =>
        painter.paintTransformed({ rotationRad }, () =>
          painter.fillOval(
            { x: 0, y: 0, radius: footprint.widthM / 2, radiusY: footprint.lengthM / 2 },
            '#22204440',
          ),
        ),
      );
      painter.paintReflective(() => projected.forEach((capsule) => paintCapsule(painter, capsule)));
    },
  };
}
