import { ONCOMING_LANE } from '../../road/crossSection';
import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { updateTimer } from './timer';

// Time to return to the right after overtaking.
const VIOLATION_SEC = 4;
const OVERTAKING_RANGE = { aheadM: 70, behindM: 30 };
const HEAD_ON_RANGE_M = 25;

/** Everything that one situation's use of the oncoming lane breaks is one event. */
export function getOncomingLaneEventKey({ situation }: Simulation): string {
  return `oncomingLane:${situation.startM}`;
}

function isOvertaking({ car, vehicles }: Simulation): boolean {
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
  const isInOncomingLane = getOccupiedLane(simulation.car) === ONCOMING_LANE;
  const durationSec = updateTimer(simulation, 'oncomingLane', isInOncomingLane && !isOvertaking(simulation));
  if (durationSec === VIOLATION_SEC || (isInOncomingLane && isBlockingOncoming(simulation))) {
    recordOffence(simulation, getOncomingLaneEventKey(simulation), {
      fineRuleId: 'drivingInOncomingLane',
      sign: null,
    });
  }
}
