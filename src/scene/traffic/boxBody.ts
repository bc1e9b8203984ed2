import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { type Box, getBoxCorners } from '../graphics/shapes';
import type { Plane } from '../props/plane';
import { FORWARD, LEFT } from '../props/vector';
import { createBodyPlane, createDetailLevels, type PaintBody } from './parts';

const EDGE_M = 0.12;

/**
 * Fills a panel that may reach past the camera while part of it is in view, which the GPU backend draws
 * wrongly as one anti-aliased rectangle. Thin strips smooth its long edges.
 */
export function fillLongPanel(painter: Painter, box: Box, color: Color): void {
  const { x, y, width, height } = box;
  painter.fillArea(getBoxCorners({ x, y: y + EDGE_M / 2, width, height: height - EDGE_M }), color);
  painter.fillRect({ x, y, width, height: EDGE_M }, color);
  painter.fillRect({ x, y: y + height - EDGE_M, width, height: EDGE_M }, color);
}

type Paint = (painter: Painter) => void;

export function createRearPlanes(z: number, paint: PaintBody): Plane[] {
  return createDetailLevels({ origin: [0, 0, z], shade: 0.15 }, paint);
}

export function createFrontPlane(z: number, paint: Paint): Plane {
  return createBodyPlane({ origin: [0, 0, z], xAxis: LEFT, shade: 0.25 }, paint);
}

/** `paint` sees the vehicle's front on the right, with the origin at its middle. */
export function createRoofPlane(heightM: number, paint: Paint): Plane {
  return createBodyPlane({ origin: [0, heightM, 0], xAxis: FORWARD, yAxis: LEFT }, paint);
}
