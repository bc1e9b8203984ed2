import { toMps } from '../../road/units';
import { getApproachSpeed, getBrakingDistance } from '../kinematics';
import type { TrafficLight, TrafficVehicle } from '../types';

/** Gentler than the player's decelerator, so that traffic never forces a hard stop. */
export const COMFORTABLE_DECELERATION_MPS2 = 2.2;

const MAX_LIGHT_DECELERATION_MPS2 = 3.5;
const GREEN_MARGIN_SEC = 1.5;
const MIN_ARRIVAL_SPEED_KMH = 15;
const HEADWAY_SEC = 0.7;

/** Returns the speed that keeps `standingGapM` plus a time headway to a leader that is `gapM` away. */
export function getFollowingSpeed({ leader }: TrafficVehicle, gapM: number, standingGapM: number): number {
  if (!leader) return Infinity;
  const desiredGapM = standingGapM + toMps(leader.speedKmh) * HEADWAY_SEC;
  if (gapM < desiredGapM) return (leader.speedKmh * Math.max(0, gapM)) / desiredGapM;
  return getApproachSpeed(gapM - desiredGapM, COMFORTABLE_DECELERATION_MPS2, leader.speedKmh);
}

/** Traffic reads the countdown, so it is already slowing when green ends. */
export function shouldStopAtLight(
  { speedKmh }: TrafficVehicle,
  light: TrafficLight,
  distanceM: number,
): boolean {
  if (light.color === 'red') return true;
  const arrivalSec = distanceM / toMps(Math.max(speedKmh, MIN_ARRIVAL_SPEED_KMH));
  const arrivesOnGreen =
    light.color === 'green' && arrivalSec + GREEN_MARGIN_SEC < (light.remainingSec ?? Infinity);
  return !arrivesOnGreen && distanceM >= getBrakingDistance(speedKmh, MAX_LIGHT_DECELERATION_MPS2);
}
