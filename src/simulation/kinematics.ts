import { toKmh, toMps } from '../road/units';

export const MAX_SPEED_KMH = 140;
export const TURN_SPEED_KMH = 25;
export const PEDAL_KMH_PER_SEC = { accelerator: 10, decelerator: -10, brake: -30 };
export const DECELERATOR_MPS2 = toMps(-PEDAL_KMH_PER_SEC.decelerator);
export const BRAKE_MPS2 = toMps(-PEDAL_KMH_PER_SEC.brake);

const ARRIVAL_TOLERANCE_M = 0.05;

/** Returns the highest speed from which `decelerationMps2` reaches `endSpeedKmh` within `distanceM`. */
export function getApproachSpeed(distanceM: number, decelerationMps2: number, endSpeedKmh = 0): number {
  if (distanceM < ARRIVAL_TOLERANCE_M) return endSpeedKmh;
  const endSpeedMps = toMps(endSpeedKmh);
  return toKmh(Math.sqrt(endSpeedMps * endSpeedMps + 2 * decelerationMps2 * distanceM));
}

export function getBrakingDistance(speedKmh: number, decelerationMps2: number): number {
  return toMps(speedKmh) ** 2 / (2 * decelerationMps2);
}
