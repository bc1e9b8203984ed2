import { ONCOMING_LANE } from '../../road/crossSection';
import type { Offence } from '../../road/types';
import type { Simulation } from '../types';
import { getFront, getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { updateTimer } from './timer';

// Time to return to the right after overtaking, or to finish it where the broken line ends.
const VIOLATION_SEC = 5;
const OVERTAKING_RANGE = { aheadM: 70, behindM: 30 };
const HEAD_ON_RANGE_M = 25;

const OFFENCE: Offence = { fineRuleId: 'drivingInOncomingLane', sign: null };

/** Everything that one trip into the oncoming lane breaks is one event. */
export function recordOncomingLaneOffence(simulation: Simulation, offence = OFFENCE): void {
  recordOffence(simulation, `oncomingLane:${simulation.ruleMemory.overtakeStartM}`, offence);
}

function isOvertakingLawfully({ car, vehicles }: Simulation): boolean {
  if (car.placement.section.strips[0].hasSolidCenterLine) return false;
  return vehicles.some(({ isOncoming, distanceM }) => {
    const aheadM = distanceM - car.distanceM;
    return !isOncoming && aheadM < OVERTAKING_RANGE.aheadM && aheadM > -OVERTAKING_RANGE.behindM;
  });
}

function isBlockingOncoming({ car, vehicles }: Simulation): boolean {
  return vehicles.some(
    ({ isOncoming, distanceM }) =>
      isOncoming && distanceM > car.distanceM && distanceM < car.distanceM + HEAD_ON_RANGE_M,
  );
}

export function judgeOncomingLane(simulation: Simulation): void {
  const { car, ruleMemory } = simulation;
  const isInOncomingLane = getOccupiedLane(car) === ONCOMING_LANE;
  if (!isInOncomingLane) ruleMemory.overtakeStartM = getFront(car);
  const isUnjustified = isInOncomingLane && !isOvertakingLawfully(simulation);
  const durationSec = updateTimer(simulation, 'oncomingLane', isUnjustified);
  if (durationSec === VIOLATION_SEC || (isInOncomingLane && isBlockingOncoming(simulation))) {
    recordOncomingLaneOffence(simulation);
  }
}
