import clamp from 'lodash/clamp';

import { pickNumber, type Random } from '../../../content/random';
import { type Color, mixColors } from '../../graphics/color';
import { getRampRatio } from '../../interpolation';
import { createFacet, type Facet } from '../../props/mesh';
import { getFaceNormal, type Vector } from '../../props/vector';
import { MOUNTAIN_COLORS } from './palette';
import { getWave } from './relief';

// Nothing grows on a facet whose normal rises less than this.
const MAX_ROCK_NORMAL_Y = 0.5;
const ROCK_TYPE_WAVELENGTH_M = 1700;
const BRIGHTNESS_JITTER = 0.16;

type RockColors = Record<'dark' | 'light', Color>;

export function getRockColors(atM: number): RockColors {
  const { sandstone, limestone } = MOUNTAIN_COLORS;
  const ratio = getRampRatio(getWave(atM, ROCK_TYPE_WAVELENGTH_M), -0.2, -0.6);
  return {
    dark: mixColors(sandstone.dark, limestone.dark, ratio),
    light: mixColors(sandstone.light, limestone.light, ratio),
  };
}

function createTerrainFacet(corners: Vector[], rockColors: RockColors, random: Random): Facet {
  const [x, y, z] = getFaceNormal(corners);
  const { dark, light } = y < MAX_ROCK_NORMAL_Y ? rockColors : MOUNTAIN_COLORS.forest;
  const brightness = 0.55 - 0.1 * x - 0.55 * z + pickNumber(random, -BRIGHTNESS_JITTER, BRIGHTNESS_JITTER);
  return createFacet(corners, mixColors(dark, light, clamp(brightness, 0, 1)), { shade: 0 });
}

/** Returns the triangles between two lines that run uphill side by side, from the top down. */
export function createTerrainFacets(
  [left, right]: Vector[][],
  rockColors: RockColors,
  random: Random,
): Facet[] {
  const triangles: Vector[][] = [];
  for (let top = left.length - 1; top > 0; top--) {
    const quad = [left[top - 1], right[top - 1], right[top], left[top]];
    if (random() < 0.5) triangles.push([quad[0], quad[2], quad[3]], [quad[0], quad[1], quad[2]]);
    else triangles.push([quad[1], quad[2], quad[3]], [quad[0], quad[1], quad[3]]);
  }
  return triangles.map((corners) => createTerrainFacet(corners, rockColors, random));
}
