// Rice terraces are painted on the ground. Each level and its riser are shifted towards the camera, which reads as
// a step down.
import times from 'lodash/times';

import { type Color, mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { interpolate } from '../../interpolation';
import type { Roadside } from '../../world/types';
import { tintVegetation } from './palette';
import { getWave, RIM_M } from './relief';
import type { Station } from './stations';

const WATER_COLOR = '#a9d9dc';
const TREAD_COLORS = [
  '#b9d862',
  '#f0d95e',
  '#9ccd5e',
  WATER_COLOR,
  '#e8c850',
  '#cbdd6c',
  WATER_COLOR,
  '#f2df78',
];
const RISER_COLORS = TREAD_COLORS.map((color) => mixColors(color, '#2f7350', 0.66));
const STEP = { widthM: 3.6, shiftM: 2.2, riserM: 0.25 };
const SPUR = { wavelengthM: 104, minRatio: 0.22 };
const SEGMENT_COUNT = 7;

export const TERRACE_COUNT = TREAD_COLORS.length;

/** Returns the setback of the outer edge of a level. Level 0 is the highest. */
export function getTerraceSetback(level: number, atM: number, terraceRatio: number): number {
  // Narrow terraces have fewer levels. Thinner levels would show as dotted lines.
  const visibleLevel = Math.min(level, terraceRatio * TERRACE_COUNT - 1);
  const spurRatio = Math.abs(getWave(atM + visibleLevel * STEP.shiftM, SPUR.wavelengthM));
  return RIM_M.ledge + (visibleLevel + 1) * STEP.widthM * interpolate(SPUR.minRatio, 1, spurRatio);
}

export function paintTerraces(painter: Painter, roadside: Roadside, [start, end]: Station[]): void {
  const samples = times(SEGMENT_COUNT + 1, (index) => {
    const ratio = index / SEGMENT_COUNT;
    const { x, z, yawRad } = roadside.getFacingPose(ratio * roadside.lengthM, 0);
    const terraceRatio = interpolate(start.terraceRatio, end.terraceRatio, ratio);
    return {
      x,
      z,
      sin: Math.sin(yawRad),
      cos: Math.cos(yawRad),
      atM: interpolate(start.atM, end.atM, ratio),
      terraceRatio,
    };
  });
  const getContour = (level: number, isRiserFoot: boolean) =>
    samples.map(({ x, z, sin, cos, atM, terraceRatio }): Point => {
      const edgeM = getTerraceSetback(level, atM, terraceRatio);
      const setbackM = isRiserFoot
        ? Math.max(edgeM, getTerraceSetback(level, atM + STEP.shiftM, terraceRatio)) +
          STEP.riserM * terraceRatio
        : edgeM;
      return [x + setbackM * sin, z + setbackM * cos];
    });
  const fillBetween = (inner: Point[], outer: Point[], color: Color) => {
    for (let index = 0; index < SEGMENT_COUNT; index++) {
      painter.fillArea([inner[index], outer[index], outer[index + 1], inner[index + 1]], color);
    }
  };
  const contours = times(TERRACE_COUNT + 1, (index) => getContour(index - 1, false));
  for (let level = TERRACE_COUNT - 1; level >= 0; level--) {
    const color = TREAD_COLORS[level];
    const paintTread = () =>
      fillBetween(contours[level], contours[level + 1], tintVegetation(color, painter.isNight));
    fillBetween(
      contours[level + 1],
      getContour(level, true),
      tintVegetation(RISER_COLORS[level], painter.isNight),
    );
    // At night a flooded terrace mirrors the moon.
    if (color === WATER_COLOR) painter.paintReflective(paintTread);
    else paintTread();
  }
}
