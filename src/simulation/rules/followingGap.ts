import { getLeaderGap } from '../proximity';
import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findZone } from './checks';
import { updateTimer } from './timer';

// Time to notice a closing gap and reopen it with the decelerator.
const VIOLATION_SEC = 3;

export function judgeFollowingGap(simulation: Simulation): void {
  const { car } = simulation;
  const zone = findZone(simulation, 'minimumGap');
  const isDroppingBack = car.speedKmh === 0 || car.speedKmh < (car.leader?.speedKmh ?? 0);
  const isTooClose = zone !== undefined && getLeaderGap(car) < zone.gapM && !isDroppingBack;
  if (updateTimer(simulation, 'followingGap', isTooClose) === VIOLATION_SEC && zone) {
    recordOffence(simulation, getEventKey(zone.atM), zone.offence);
  }
}
