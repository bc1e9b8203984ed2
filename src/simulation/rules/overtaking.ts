import { ONCOMING_LANE } from '../../road/crossSection';
import { toMps } from '../../road/units';
import type { Simulation } from '../types';
import { getFront, getOccupiedLane, getRear } from '../vehicle';
import { findZone } from './checks';
import { recordOncomingLaneOffence } from './oncomingLane';

// Both are driving times at the limit: before the sign, and after it.
const SIGN_READING_SEC = 3;
const FINISHING_SEC = 3;

/** An overtake that began before the sign at `signM` could be read may be finished. */
function isFinishingOvertake({ car, ruleMemory }: Simulation, signM: number): boolean {
  const limitMps = toMps(car.placement.section.profile.limit.maxKmh);
  return (
    ruleMemory.overtakeStartM < signM - limitMps * SIGN_READING_SEC &&
    getFront(car) < signM + limitMps * FINISHING_SEC
  );
}

/** Judged on drawing level. P.125 allows passing a motorbike (QCVN 41, B.25). */
export function judgeOvertaking(simulation: Simulation): void {
  const { car, vehicles } = simulation;
  const zone = getOccupiedLane(car) === ONCOMING_LANE && findZone(simulation, 'noOvertaking');
  if (!zone || isFinishingOvertake(simulation, zone.atM)) return;
  const isAlongside = vehicles.some(
    (vehicle) =>
      !vehicle.isOncoming &&
      vehicle.kind !== 'motorbike' &&
      getRear(vehicle) < getFront(car) &&
      getFront(vehicle) > getRear(car),
  );
  if (isAlongside) recordOncomingLaneOffence(simulation, zone.offence);
}
