import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { getEventKey, recordOffence } from '../violations';
import { findZone } from './checks';
import { updateTimer } from './timer';

// Lets a driver finish a lane change that began before the sign.
const VIOLATION_SEC = 1;

export function judgeReservedLane(simulation: Simulation): void {
  const zone = findZone(simulation, 'reservedLanes');
  const isInReservedLane = zone !== undefined && zone.lanes.includes(getOccupiedLane(simulation.car));
  if (updateTimer(simulation, 'reservedLane', isInReservedLane) === VIOLATION_SEC && zone) {
    recordOffence(simulation, getEventKey(zone.atM), zone.offence);
  }
}
