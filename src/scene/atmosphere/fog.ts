// Fog is a series of translucent slices in the draw list. The near ones add haze, and the far ones draw the
// panorama again, so that scenery of any height dissolves into exactly what is behind it. The slices keep
// their position on the route and change opacity instead, so scenery never jumps from one to the next.
import times from 'lodash/times';

import { SKY_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { setOpacity } from '../graphics/color';
import { createGradientPaint } from '../graphics/paints';
import type { SkiaApi } from '../graphics/resources';
import { drawSpriteInBox } from '../graphics/sprite';
import { getRampRatio } from '../interpolation';
import type { DrawItem } from '../props/drawList';
import { FAR_DEPTH_M, getScreenY } from '../viewport';
import { type Backdrop, drawPanorama } from './backdrop';
import { getHazeColor } from './palette';

const SLICE_SPACING_M = 16;
const HAZE = { startM: 48, endM: 132, maxOpacity: 0.5, topY: -120, softEdgeHeight: 8 };
const DISSOLVE = { startM: HAZE.endM, endM: FAR_DEPTH_M - SLICE_SPACING_M };
const GROUND_HAZE = { opacity: 0.2, height: 190 };

function getHazeOpacity(distanceM: number): number {
  return HAZE.maxOpacity * getRampRatio(distanceM, HAZE.startM, HAZE.endM) ** 1.4;
}

function getDissolveOpacity(distanceM: number): number {
  return getRampRatio(distanceM, DISSOLVE.startM, DISSOLVE.endM);
}

/** Returns the opacity that the slice at `distanceM` must add to the nearer ones to reach `getOpacity`. */
function getSliceOpacity(getOpacity: (distanceM: number) => number, distanceM: number): number {
  return 1 - (1 - getOpacity(distanceM)) / (1 - getOpacity(distanceM - SLICE_SPACING_M));
}

const HAZE_SLICE_OPACITY_BY_METRE = times(HAZE.endM + SLICE_SPACING_M + 1, (distanceM) =>
  getSliceOpacity(getHazeOpacity, distanceM),
);

function drawSlice(frame: Frame, backdrop: Backdrop, distanceM: number): void {
  const nextDistanceM = distanceM - SLICE_SPACING_M;
  if (distanceM > DISSOLVE.startM) {
    // A building that is sorted behind this slice may start as near as the next one.
    const maxY = getScreenY(0, nextDistanceM);
    drawPanorama(frame, backdrop, { maxY, opacity: getSliceOpacity(getDissolveOpacity, distanceM) });
  }
  if (nextDistanceM < HAZE.endM) {
    const { halfWidth } = frame.view;
    const height = getScreenY(0, distanceM) + HAZE.softEdgeHeight - HAZE.topY;
    const box = { x: -halfWidth, y: HAZE.topY, width: 2 * halfWidth, height };
    drawSpriteInBox(frame, SKY_SPRITES.haze, box, HAZE_SLICE_OPACITY_BY_METRE[Math.round(distanceM)]);
  }
}

/** Returns the distance of the opaque slice, behind which nothing needs to be drawn. */
export function getVisibleDistance({ camera }: Frame): number {
  const phaseM = camera.distanceM - SLICE_SPACING_M * Math.ceil(camera.distanceM / SLICE_SPACING_M);
  return DISSOLVE.endM - phaseM;
}

export function collectFog(drawList: DrawItem[], frame: Frame, backdrop: Backdrop): void {
  const draw: DrawItem['draw'] = (_frame, { depthM }) => drawSlice(frame, backdrop, depthM);
  for (let depthM = getVisibleDistance(frame); depthM > HAZE.startM; depthM -= SLICE_SPACING_M) {
    drawList.push({ rightM: 0, depthM, yawRad: 0, sortDistanceM: depthM, draw });
  }
}

function createGroundHazePaint(skia: SkiaApi, isNight: boolean) {
  const color = getHazeColor(isNight);
  return createGradientPaint(skia, [
    { y: 0, color: setOpacity(color, 0) },
    { y: getScreenY(0, DISSOLVE.startM), color: setOpacity(color, GROUND_HAZE.opacity) },
    { y: GROUND_HAZE.height / 2.5, color: setOpacity(color, GROUND_HAZE.opacity / 2.5) },
    { y: GROUND_HAZE.height, color: setOpacity(color, 0) },
  ]);
}

/** Lightens the ground towards the horizon. */
export function drawGroundHaze({ canvas, view, resources }: Frame): void {
  const bounds = { x: -view.halfWidth, y: 0, width: 2 * view.halfWidth, height: GROUND_HAZE.height };
  canvas.drawRect(bounds, resources.getPaint(createGroundHazePaint));
}
