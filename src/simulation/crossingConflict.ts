// Whichever of the car and a crossing column enters their shared area first has it to itself.
import { getLaneCenter } from '../road/crossSection';
import type { Crossing } from '../road/types';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import type { ActiveCrossing, Car, Simulation } from './types';
import { getFront, getRear, LANE_CHANGE_SEC } from './vehicle';

/** Half the width of the strip that the car sweeps, with a margin. */
const PATH_HALF_WIDTH_M = 1.4;
// A column that is closer than this to the shared area can no longer stop before it.
const COMMITMENT_SEC = 0.5;

export function getColumnLength({ members, spacingM }: Crossing): number {
  return (members.length - 1) * spacingM;
}

export function getColumnFrontDistance({ crossing, headDistanceM }: ActiveCrossing): number {
  return headDistanceM + DIMENSIONS[crossing.members[0]].lengthM / 2;
}

export function getColumnRearDistance({ crossing, headDistanceM }: ActiveCrossing): number {
  const lastKind = crossing.members[crossing.members.length - 1];
  return headDistanceM - getColumnLength(crossing) - DIMENSIONS[lastKind].lengthM / 2;
}

/** Returns the distance along the column's path at which it passes the lateral offset `lateralM`. */
export function getConflictDistance({ conflictDistancesM, path }: Crossing, lateralM: number): number {
  return conflictDistancesM[0] + Math.sign(path[0].start.yawRad) * (lateralM - getLaneCenter(0));
}

/** Returns the part of the column's path that the car sweeps. */
function getSweptRange(crossing: Crossing, car: Car): { fromM: number; toM: number } {
  const currentM = getConflictDistance(crossing, car.lateralM);
  const targetM = getConflictDistance(crossing, car.targetLateralM);
  return {
    fromM: Math.min(currentM, targetM) - PATH_HALF_WIDTH_M,
    toM: Math.max(currentM, targetM) + PATH_HALF_WIDTH_M,
  };
}

/** Returns where the column enters the shared area, which for vehicles is the whole junction. */
export function getEntryDistance(crossing: Crossing, car: Car): number {
  return crossing.joinedExit ? crossing.path[0].lengthM : getSweptRange(crossing, car).fromM;
}

function isYetToPass(active: ActiveCrossing, car: Car): boolean {
  return (
    active.phase === 'crossing' &&
    active.crossing.conflictingExits.includes(car.exit.direction) &&
    getColumnRearDistance(active) < getSweptRange(active.crossing, car).toM
  );
}

function hasEntered(active: ActiveCrossing, car: Car): boolean {
  const commitmentM = toMps(active.speedKmh) * COMMITMENT_SEC;
  return getColumnFrontDistance(active) + commitmentM > getEntryDistance(active.crossing, car);
}

/** Returns true while the column is in the shared area, or within `arrivalSec` of the car's path. */
export function isInConflict(active: ActiveCrossing, car: Car, arrivalSec: number): boolean {
  const reachM = getColumnFrontDistance(active) + toMps(active.speedKmh) * arrivalSec;
  const isNear = hasEntered(active, car) || reachM > getSweptRange(active.crossing, car).fromM;
  return isNear && isYetToPass(active, car);
}

export function getCrossingObstacle({ car, crossings }: Simulation): number {
  for (const active of crossings) {
    const { obstacleM } = active.crossing;
    if (getFront(car) <= obstacleM && isYetToPass(active, car) && hasEntered(active, car)) return obstacleM;
  }
  return Infinity;
}

/** Returns true where a lane change could swerve into a column. */
export function isAtCrossing({ car, crossings }: Simulation): boolean {
  const reachM = getFront(car) + toMps(car.speedKmh) * LANE_CHANGE_SEC;
  return crossings.some(
    ({ crossing, phase }) =>
      phase === 'crossing' && reachM > crossing.obstacleM && getRear(car) < crossing.clearM,
  );
}
