// Where the car needs the oncoming lane, whichever side enters first has it to itself.
import { LINE_TO_MOUTH_M } from '../road/layout/junction';
import { findExit } from '../road/placement';
import type { Offence } from '../road/types';
import { toMps } from '../road/units';
import { getTurnSide } from './steering';
import type { Car, Simulation } from './types';
import { getFront, getRear } from './vehicle';

// A left turn reaches the centre line about this far beyond the mouth; a driver may wait before it.
const TURN_ENTRY_M = 1.5;
const ENTRY_TO_OBSTACLE_M = 1;
// A vehicle that is closer than this to its entry can no longer stop before it.
const COMMITMENT_SEC = 0.5;
const HEAD_ON_CLEARANCE_M = 4;
// The car's left side is over the centre line below this lateral offset.
const OWN_SIDE_LATERAL_M = 1;

const TURN_OFFENCE: Offence = { fineRuleId: 'turningWithoutYieldingToOncoming', sign: null };

interface OncomingConflict {
  eventM: number;
  entryM: number;
  /** Where oncoming vehicles enter. */
  farEntryM: number;
  offence: Offence;
}

export function findOncomingConflict({ car, situation }: Simulation): OncomingConflict | null {
  const { section } = car.placement;
  const straightExit = getTurnSide(car.exit.direction) === 'left' && findExit(section, 'straight');
  if (straightExit && section.junction && section.junction.kind !== 'roundabout') {
    const { lineM } = section.junction;
    const entryM = lineM + LINE_TO_MOUTH_M + TURN_ENTRY_M;
    return { eventM: lineM, entryM, farEntryM: straightExit.clearM + LINE_TO_MOUTH_M, offence: TURN_OFFENCE };
  }
  const passage = situation.checks.find((check) => check.kind === 'narrowPassage');
  if (!passage || getRear(car) > passage.endM) return null;
  return { eventM: passage.atM, entryM: passage.atM, farEntryM: passage.endM, offence: passage.offence };
}

/** Returns true while an oncoming vehicle is between the two entries, or within `arrivalSec` of its own. */
export function hasOncomingVehicle(
  { vehicles }: Simulation,
  { entryM, farEntryM }: Pick<OncomingConflict, 'entryM' | 'farEntryM'>,
  arrivalSec = 0,
): boolean {
  return vehicles.some(
    (vehicle) =>
      vehicle.isOncoming &&
      vehicle.exit.direction === 'straight' &&
      getFront(vehicle) > entryM &&
      getRear(vehicle) < farEntryM + toMps(vehicle.speedKmh) * arrivalSec,
  );
}

export function isOverCenterLine(car: Car): boolean {
  return car.lane < 0 || car.lateralM < OWN_SIDE_LATERAL_M;
}

function getHeadOnObstacle({ car, vehicles }: Simulation): number {
  const ahead = vehicles.filter((vehicle) => vehicle.isOncoming && vehicle.distanceM > car.distanceM);
  return Math.min(...ahead.map(getRear)) - HEAD_ON_CLEARANCE_M;
}

export function getOncomingObstacle(simulation: Simulation): number {
  if (isOverCenterLine(simulation.car)) return getHeadOnObstacle(simulation);
  const conflict = findOncomingConflict(simulation);
  if (!conflict) return Infinity;
  const obstacleM = conflict.entryM + ENTRY_TO_OBSTACLE_M;
  return getFront(simulation.car) <= obstacleM && hasOncomingVehicle(simulation, conflict, COMMITMENT_SEC)
    ? obstacleM
    : Infinity;
}
