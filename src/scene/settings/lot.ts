// The land beside a road on which the suburb and the countryside build.
import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';

import { pickItem, pickNumber } from '../../content/random';
import type { Color } from '../graphics/color';
import type { Sprite } from '../graphics/sprite';
import { createBillboard, type SpriteOptions } from '../props/spriteProps';
import { type Band, type Course, fillBand, getEvenPositions } from '../world/course';
import type { Roadside } from '../world/types';
import { addTree } from './tree';

/** The setbacks of a lot, and the length that it needs for a building. */
export const LOT = { frontM: 2.4, backM: 16, minBuildingM: 13 };

const SAMPLE_SPACING_M = 4.5;
const TOLERANCE_M = 0.4;
// The ends are sampled just inside the roadside, where the next strip of the same road does not count.
const END_INSET_M = 0.1;
const VERGE = { setbackM: 1, minClearanceM: 0.8 };
const CORNER = { spacingM: 3.5, shrubSetbackM: 3.3, treeSetbackM: 5 };
const DETAIL_MAX_DEPTH_M = 85;
const TREE_MAX_DEPTH_M = 145;

/** A distance along a roadside, and a setback. */
export type LotPosition = readonly [alongM: number, setbackM: number];

function isFree(roadside: Roadside, alongM: number): boolean {
  return [LOT.frontM, LOT.backM].every((setbackM) => {
    const pose = roadside.getPose(alongM, setbackM);
    return (
      roadside.getCornerClearance(pose) > LOT.backM - TOLERANCE_M &&
      roadside.getClearance(pose) > LOT.frontM - TOLERANCE_M
    );
  });
}

/** Returns the part of `roadside` from `startM` to `endM`, with distances that count from `startM`. */
export function sliceRoadside(roadside: Roadside, startM: number, endM: number): Roadside {
  return {
    ...roadside,
    lengthM: endM - startM,
    getPose: (alongM, setbackM) => roadside.getPose(startM + alongM, setbackM),
    getFacingPose: (alongM, setbackM) => roadside.getFacingPose(startM + alongM, setbackM),
  };
}

/** Divides `course` into `stepCount` steps, and returns each run of consecutive boundaries that are free. */
export function findFreeRuns(
  { lengthM }: Course,
  stepCount: number,
  isFreeAt: (alongM: number) => boolean,
): number[][] {
  const runs: number[][] = [[]];
  for (let index = 0; index <= stepCount && stepCount > 0; index++) {
    const alongM = (index * lengthM) / stepCount;
    if (isFreeAt(clamp(alongM, END_INSET_M, lengthM - END_INSET_M))) runs[runs.length - 1].push(alongM);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** Returns the longest part of `roadside` that no other road, lot or landmark claims. */
export function findLot(roadside: Roadside): Roadside | null {
  const stepCount = Math.ceil(roadside.lengthM / SAMPLE_SPACING_M);
  const runs = findFreeRuns(roadside, stepCount, (alongM) => isFree(roadside, alongM));
  const run = maxBy(runs, 'length');
  return run ? sliceRoadside(roadside, run[0], run[run.length - 1]) : null;
}

/** Returns false where a structure over the road, such as a toll station, stands on the verge. */
export function isVergeFree(lot: Roadside): boolean {
  return [0, lot.lengthM / 2, lot.lengthM].every(
    (alongM) => lot.getClearance(lot.getPose(alongM, VERGE.setbackM)) > VERGE.minClearanceM,
  );
}

/** Fills the whole lot, or the part of it that `band` selects. */
export function fillLot(lot: Roadside, color: Color, band: Partial<Band> = {}): void {
  lot.paintGround('verge', (painter) =>
    fillBand(painter, lot, { fromOffsetM: LOT.frontM, toOffsetM: LOT.backM, ...band }, color),
  );
}

/** Adds a small billboard that the reduced quality level omits. */
export function addDetail(
  lot: Roadside,
  sprite: Sprite,
  position: LotPosition,
  options?: SpriteOptions,
): void {
  lot.addProp(
    createBillboard(sprite, lot.getPose(...position), {
      maxDepthM: DETAIL_MAX_DEPTH_M,
      isDecoration: true,
      ...options,
    }),
  );
}

/** Adds a tree of about `meanScale`, unless it could hide a sign. */
export function addLotTree(lot: Roadside, sprite: Sprite, position: LotPosition, meanScale = 1): void {
  const pose = lot.getPose(...position);
  if (!lot.isNearSign(pose))
    addTree(lot, sprite, pose, {
      scale: meanScale * pickNumber(lot.random, 0.85, 1.15),
      maxDepthM: TREE_MAX_DEPTH_M,
    });
}

/** Adds a wide billboard behind the lots, unless it would reach those of another road. */
export function addBackground(roadside: Roadside, sprite: Sprite, position: LotPosition): void {
  const pose = roadside.getPose(...position);
  const scale = pickNumber(roadside.random, 0.85, 1.15);
  if (roadside.getClearance(pose) < LOT.backM + sprite.bounds.width / 3) return;
  roadside.addProp(createBillboard(sprite, pose, { scale }));
}

/** Plants the curved edge of a junction, which is too short or too tight for a lot. */
export function addCornerPlants(
  edge: Roadside,
  { shrubs, trees }: Record<'shrubs' | 'trees', Sprite[]>,
): void {
  const { random } = edge;
  for (const alongM of getEvenPositions(edge, CORNER.spacingM)) {
    addDetail(edge, pickItem(random, shrubs), [alongM, CORNER.shrubSetbackM], {
      scale: pickNumber(random, 0.7, 1),
    });
    // Only the outside of a curve has room for trees, and there they hide no traffic.
    if (edge.curvature < 0)
      addLotTree(edge, pickItem(random, trees), [alongM, CORNER.treeSetbackM + 3 * random()], 0.9);
  }
}
