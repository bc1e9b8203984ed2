import { toKmh, toMps } from '../../road/units';
import { BRAKE_MPS2, DECELERATOR_MPS2, getApproachSpeed, getBrakingDistance } from '../kinematics';
import { getLeaderGap } from '../proximity';
import type { TrafficLight, TrafficVehicle } from '../types';
import { getStopDistance } from './trafficVehicle';

/** Gentler than the player's decelerator, so that traffic never forces a hard stop. */
export const COMFORTABLE_MPS2 = 2.3;

const STANDING_GAP_M = 2.5;
const MIN_BRAKING_DISTANCE_M = 0.1;
const MAX_LIGHT_BRAKING_MPS2 = 3.5;
// The time until the next plan, for which a target speed must stay safe.
const PLAN_LEAD_SEC = 0.25;
const GREEN_MARGIN_SEC = 2;
const MIN_ARRIVAL_SPEED_KMH = 15;
const HEADWAY_SEC = 0.7;
/** Fitted to Circular 38/2024, Article 11: 35 m at 60 km/h, 55 m at 80 and 100 m at 120. */
const STATUTORY_GAP = { fromKmh: 60, gapM: 35, perKmhM: 1.1 };
// A gap that jumped at 60 km/h would hold a column just below that speed.
const TRANSITION_PER_KMH_M = 2.5;

export function getSafeGap(speedKmh: number): number {
  const { fromKmh, gapM, perKmhM } = STATUTORY_GAP;
  const slope = speedKmh < fromKmh ? TRANSITION_PER_KMH_M : perKmhM;
  return Math.max(toMps(speedKmh) * HEADWAY_SEC, gapM + (speedKmh - fromKmh) * slope);
}

/** Returns the speed that settles at `standingGapM` plus a safe headway behind a vehicle `gapM` ahead. */
export function getFollowingSpeed(leaderSpeedKmh: number, gapM: number, standingGapM: number): number {
  const leaderMps = toMps(leaderSpeedKmh);
  const surplusM = gapM - standingGapM - getSafeGap(leaderSpeedKmh);
  return toKmh(Math.sqrt(Math.max(0, leaderMps * leaderMps + 2 * COMFORTABLE_MPS2 * surplusM)));
}

/** Traffic reads the countdown, so it is already slowing when green ends. */
export function shouldStopAtLight(
  { speedKmh }: TrafficVehicle,
  { color, plan, remainingSec }: TrafficLight,
  distanceM: number,
): boolean {
  if (color !== 'green') return true;
  // Until its countdown starts, nobody knows how soon such a light changes.
  if (remainingSec === null) return plan === 'turnsRed';
  const arrivalSec = distanceM / toMps(Math.max(speedKmh, MIN_ARRIVAL_SPEED_KMH));
  const canStop = distanceM >= getBrakingDistance(speedKmh, MAX_LIGHT_BRAKING_MPS2);
  return arrivalSec + (canStop ? GREEN_MARGIN_SEC : 0) >= remainingSec;
}

/** Returns the deceleration that takes `speedKmh` to `endSpeedKmh` within `distanceM`. */
function getRequiredBraking(speedKmh: number, endSpeedKmh: number, distanceM: number): number {
  return (toMps(speedKmh) ** 2 - toMps(endSpeedKmh) ** 2) / (2 * Math.max(distanceM, MIN_BRAKING_DISTANCE_M));
}

/** Sets the target speed and the braking that keep `vehicle` behind its leader and its `stopM`. */
export function followRoad(vehicle: TrafficVehicle): void {
  const { leader, speedKmh } = vehicle;
  const leadM = toMps(speedKmh) * PLAN_LEAD_SEC;
  const toStopM = getStopDistance(vehicle) - leadM;
  let targetKmh = vehicle.cruiseSpeedKmh;
  let brakingMps2 = DECELERATOR_MPS2;
  if (toStopM < Infinity) {
    targetKmh = Math.min(targetKmh, getApproachSpeed(toStopM, COMFORTABLE_MPS2));
    brakingMps2 = Math.max(brakingMps2, getRequiredBraking(speedKmh, 0, toStopM));
  }
  if (leader) {
    const gapM = getLeaderGap(vehicle) - leadM;
    targetKmh = Math.min(targetKmh, getFollowingSpeed(leader.speedKmh, gapM, STANDING_GAP_M));
    brakingMps2 = Math.max(
      brakingMps2,
      getRequiredBraking(speedKmh, leader.speedKmh, gapM - STANDING_GAP_M / 2),
    );
  }
  vehicle.targetSpeedKmh = targetKmh;
  vehicle.brakingMps2 = Math.min(brakingMps2, BRAKE_MPS2);
}
