import { ONCOMING_LANE } from '../../road/crossSection';
import type { Simulation } from '../types';
import { getFront, getOccupiedLane, getRear } from '../vehicle';
import { recordOffence } from '../violations';
import { findZone } from './checks';
import { getOncomingLaneEventKey } from './oncomingLane';

/** Judged on drawing level. P.125 allows passing a motorbike (QCVN 41, B.25). */
export function judgeOvertaking(simulation: Simulation): void {
  const { car, vehicles } = simulation;
  const zone = getOccupiedLane(car) === ONCOMING_LANE && findZone(simulation, 'noOvertaking');
  if (!zone) return;
  const isAlongside = vehicles.some(
    (vehicle) =>
      !vehicle.isOncoming &&
      vehicle.kind !== 'motorbike' &&
      getRear(vehicle) < getFront(car) &&
      getFront(vehicle) > getRear(car),
  );
  if (isAlongside) recordOffence(simulation, getOncomingLaneEventKey(simulation), zone.offence);
}
