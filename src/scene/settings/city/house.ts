import { createSeed, pickItem, type Random } from '../../../content/random';
import type { Color } from '../../graphics/color';
import { SHOPS } from './shops';

export const HOUSE = { widthM: 4.5, depthM: 9, shopHeightM: 4.4, floorHeightM: 3, parapetM: 0.7 };
export const HOUSE_COLORS = { trim: '#fff6e4', tiles: '#d5603e', glass: '#35566e', litWindow: '#ffcf78' };

const WALL_COLORS = [
  '#ffcb57',
  '#f79a7e',
  '#86d0bf',
  '#fff0d4',
  '#f6b94a',
  '#92c2ea',
  '#f9b7b4',
  '#bfdc94',
  '#ffdf94',
];
const SHUTTER_COLORS = ['#1f7f6c', '#2f6f9f', '#8a5038'];
const UPPER_FLOOR_COUNTS = [1, 1, 2, 2, 2, 2, 3, 3, 3, 4];
// Each step in the roof line is another plane to draw.
const LEVEL_ROOF_PROBABILITY = 0.35;
const FRONT_STYLES = ['balcony', 'balcony', 'shutters', 'shutters', 'ribbon'] as const;
const AWNING_STYLES = ['striped', 'striped', 'plain'] as const;

export interface House {
  /** The left edge and the width of its facade in the row. */
  x: number;
  widthM: number;
  heightM: number;
  upperFloorCount: number;
  wallColor: Color;
  shutterColor: Color;
  shopIndex: number;
  front: (typeof FRONT_STYLES)[number];
  awning: (typeof AWNING_STYLES)[number];
  hasTiledRoof: boolean;
  /** Selects the details, which are painted later. */
  seed: number;
}

export function getFloorLevel(upperFloorIndex: number): number {
  return HOUSE.shopHeightM + upperFloorIndex * HOUSE.floorHeightM;
}

/** Returns houses that fill `widthM`, centred on x = 0. Neighbours differ in colour and in trade. */
export function createHouses(random: Random, { count, widthM }: { count: number; widthM: number }): House[] {
  let wallIndex = Math.floor(random() * WALL_COLORS.length);
  let shopIndex = Math.floor(random() * SHOPS.length);
  const houses: House[] = [];
  for (let index = 0; index < count; index++) {
    wallIndex = (wallIndex + 1 + Math.floor(random() * 2)) % WALL_COLORS.length;
    shopIndex = (shopIndex + 1 + Math.floor(random() * 2)) % SHOPS.length;
    const isLevelWithNeighbor = index > 0 && random() < LEVEL_ROOF_PROBABILITY;
    const upperFloorCount = isLevelWithNeighbor
      ? houses[index - 1].upperFloorCount
      : pickItem(random, UPPER_FLOOR_COUNTS);
    const front = pickItem(random, FRONT_STYLES);
    houses.push({
      x: (index / count - 0.5) * widthM,
      widthM: widthM / count,
      heightM: getFloorLevel(upperFloorCount) + HOUSE.parapetM,
      upperFloorCount,
      wallColor: WALL_COLORS[wallIndex],
      shutterColor: pickItem(random, SHUTTER_COLORS),
      shopIndex,
      front,
      awning: pickItem(random, AWNING_STYLES),
      hasTiledRoof: front !== 'ribbon' && random() < 0.55,
      seed: createSeed(random),
    });
  }
  return houses;
}
