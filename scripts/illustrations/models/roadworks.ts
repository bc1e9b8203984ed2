import { PALETTE } from '../palette';
import { createBox, createColumn, createDisc } from '../shapes';
import { createSolid, groupSolids, mirrorSolid, type Solid } from '../solids';
import type { Vector } from '../vector';

const CONE_HEIGHT = 1.25;
const CONE_BAND = { distanceFromMiddle: 0.2, halfHeight: 0.095 };
const BARRIER_STRIPE_WIDTH = 0.42;
const BARRIER_LEG_X = 1.05;

export function createCone(): Solid {
  const getConeColor = ({ y }: Vector) =>
    Math.abs(Math.abs(y - 0.04) - CONE_BAND.distanceFromMiddle) < CONE_BAND.halfHeight
      ? PALETTE.white
      : PALETTE.orange;
  const cone = createColumn({ radius: 0.39, topRadius: 0.1, height: CONE_HEIGHT, rounding: 0.06 });
  const base = createBox({ width: 0.96, height: 0.13, depth: 0.96, rounding: 0.06 });
  return groupSolids([
    createSolid(cone, getConeColor, { y: CONE_HEIGHT / 2 + 0.04 }),
    createSolid(base, PALETTE.orange, { y: 0.065 }),
  ]);
}

function createBarrierLegs(): Solid {
  const x = BARRIER_LEG_X;
  const foot = createBox({ width: 0.36, height: 0.2, depth: 1, rounding: 0.09 });
  const post = createBox({ width: 0.2, height: 2.1, depth: 0.18, rounding: 0.07 });
  const lampHousing = createDisc({ radius: 0.27, depth: 0.2, rounding: 0.07 });
  const lamp = createDisc({ radius: 0.21, depth: 0.34, rounding: 0.13 });
  return mirrorSolid(
    groupSolids([
      createSolid(foot, PALETTE.charcoal, { x, y: 0.1 }),
      createSolid(post, PALETTE.steel, { x, y: 1.1 }),
      createSolid(lampHousing, PALETTE.charcoal, { x, y: 2.33 }),
      createSolid(lamp, PALETTE.yellow, { x, y: 2.33 }),
    ]),
  );
}

export function createBarrier(): Solid {
  const getStripeColor = ({ x, y }: Vector) =>
    Math.floor((x - y) / BARRIER_STRIPE_WIDTH) % 2 === 0 ? PALETTE.red : PALETTE.white;
  const board = createBox({ width: 3, height: 0.56, depth: 0.18, rounding: 0.08 });
  return groupSolids([
    createBarrierLegs(),
    createSolid(board, getStripeColor, { y: 1.66, z: 0.15 }),
    createSolid(board, getStripeColor, { y: 0.88, z: 0.15 }),
  ]);
}
