import { toKmh, toMps } from '../road/units';

// Beyond any real brake: it only keeps bodies from overlapping.
const EMERGENCY_DECELERATION_MPS2 = 30;
const ARRIVAL_TOLERANCE_M = 0.05;

/** Returns the highest speed from which `decelerationMps2` reaches `endSpeedKmh` within `distanceM`. */
export function getApproachSpeed(distanceM: number, decelerationMps2: number, endSpeedKmh = 0): number {
  if (distanceM < ARRIVAL_TOLERANCE_M) return endSpeedKmh;
  return toKmh(Math.sqrt(toMps(endSpeedKmh) ** 2 + 2 * decelerationMps2 * distanceM));
}

export function getEmergencySpeed(distanceM: number): number {
  return getApproachSpeed(distanceM, EMERGENCY_DECELERATION_MPS2);
}

export function getBrakingDistance(speedKmh: number, decelerationMps2: number): number {
  return toMps(speedKmh) ** 2 / (2 * decelerationMps2);
}
