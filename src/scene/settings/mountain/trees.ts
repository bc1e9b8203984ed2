import { pickItem, pickNumber, type Random } from '../../../content/random';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';
import type { Prop } from '../../props/prop';
import { createBillboard } from '../../props/spriteProps';
import type { Vector } from '../../props/vector';

const { pines, forestTree, peachTree, mapleTree } = MOUNTAIN_SPRITES;
const SLOPE_TREE = { rootDepthM: 0.2, minScale: 0.5, maxScale: 0.9, maxDepthM: 130, decorationShare: 0.6 };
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

export function createSlopeTree(random: Random, [x, y, z]: Vector, atM: number): Prop {
  const { rootDepthM, minScale, maxScale, maxDepthM, decorationShare } = SLOPE_TREE;
  const pose = { x, z, yawRad: 0 };
  return createBillboard(pickTree(random, atM), pose, {
    elevationM: y - rootDepthM,
    scale: pickNumber(random, minScale, maxScale),
    maxDepthM,
    isDecoration: random() < decorationShare,
  });
}
