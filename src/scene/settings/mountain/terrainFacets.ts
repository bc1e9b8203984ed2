import clamp from 'lodash/clamp';

import { pickNumber, type Random } from '../../../content/random';
import { type Color, mixColors } from '../../graphics/color';
import { getRampRatio } from '../../interpolation';
import { createFacet, type Facet } from '../../props/mesh';
import { getFaceNormal, type Vector } from '../../props/vector';
import { MOUNTAIN_COLORS, tintVegetation } from './palette';
import { getWave } from './relief';

// Nothing grows on a facet whose normal rises less than this.
const MAX_ROCK_NORMAL_Y = 0.5;
const MIN_LEVEL_NORMAL_Y = 0.995;
const ROCK_TYPE_WAVELENGTH_M = 1700;
const BRIGHTNESS_JITTER = 0.2;

type RockColors = Record<'dark' | 'light', Color>;

export function getRockColors(atM: number): RockColors {
  const { sandstone, limestone } = MOUNTAIN_COLORS;
  const ratio = getRampRatio(getWave(atM, ROCK_TYPE_WAVELENGTH_M), -0.2, -0.6);
  return {
    dark: mixColors(sandstone.dark, limestone.dark, ratio),
    light: mixColors(sandstone.light, limestone.light, ratio),
  };
}

interface TerrainStyle {
  rockColors: RockColors;
  random: Random;
  isNight: boolean;
}

function getFacetColor(normalY: number, brightness: number, { rockColors, isNight }: TerrainStyle): Color {
  const { forest, grass } = MOUNTAIN_COLORS;
  if (normalY < MAX_ROCK_NORMAL_Y) return mixColors(rockColors.dark, rockColors.light, brightness);
  return tintVegetation(
    normalY > MIN_LEVEL_NORMAL_Y ? grass : mixColors(forest.dark, forest.light, brightness),
    isNight,
  );
}

/** A facet is lit from the driver's direction, because the sun would leave a whole cliff in one shade. */
function createTerrainFacet(corners: Vector[], style: TerrainStyle): Facet {
  const [, y, z] = getFaceNormal(corners);
  const jitter = pickNumber(style.random, -BRIGHTNESS_JITTER, BRIGHTNESS_JITTER);
  const brightness = clamp(0.52 - 0.34 * Math.tanh(2.5 * z) + jitter, 0, 1);
  const shade = style.isNight && y <= MIN_LEVEL_NORMAL_Y ? (1 - brightness) ** 2 : 0;
  return createFacet(corners, getFacetColor(y, brightness, style), { shade });
}

/** Returns the triangles between two lines that run uphill side by side, from the top down. */
export function createTerrainFacets([left, right]: Vector[][], style: TerrainStyle): Facet[] {
  const triangles: Vector[][] = [];
  for (let top = left.length - 1; top > 0; top--) {
    const quad = [left[top - 1], right[top - 1], right[top], left[top]];
    if (style.random() < 0.5) triangles.push([quad[0], quad[2], quad[3]], [quad[0], quad[1], quad[2]]);
    else triangles.push([quad[1], quad[2], quad[3]], [quad[0], quad[1], quad[3]]);
  }
  return triangles.map((corners) => createTerrainFacet(corners, style));
}
