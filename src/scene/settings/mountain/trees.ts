import { pickItem, type Random } from '../../../content/random';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';

const { pines, forestTree, peachTree, mapleTree } = MOUNTAIN_SPRITES;
const FOREST_LENGTH_M = 210;
const FORESTS = [
  [...pines, ...pines, forestTree, forestTree, peachTree],
  [...pines, forestTree, peachTree, peachTree, peachTree],
  pines,
  [...pines, forestTree, forestTree, mapleTree, mapleTree],
];

/** The mix of species changes along the route. */
export function pickTree(random: Random, atM: number): Sprite {
  return pickItem(random, FORESTS[Math.floor(Math.abs(atM) / FOREST_LENGTH_M) % FORESTS.length]);
}
