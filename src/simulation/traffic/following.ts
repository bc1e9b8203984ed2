import { toKmh, toMps } from '../../road/units';
import { getApproachSpeed, getBrakingDistance, PEDAL_KMH_PER_SEC } from '../kinematics';
import { getLeaderGap } from '../proximity';
import type { TrafficLight, TrafficVehicle } from '../types';
import { getStopDistance } from './trafficVehicle';

/** Gentler than the player's decelerator, so that traffic never forces a hard stop. */
export const COMFORTABLE_MPS2 = 2.3;

const STANDING_GAP_M = 2.5;
const URGENT_MPS2 = 3.5;
// The time until the next plan, for which a target speed must stay safe.
const PLAN_LEAD_SEC = 0.2;
const GREEN_MARGIN_SEC = 2;
const MIN_ARRIVAL_SPEED_KMH = 15;
// Fitted to the gaps of Circular 38/2024, Article 11: 35 m at 60 km/h, 55 m at 80 and 100 m at 120.
const HEADWAY = { linearSec: 0.7, quadraticSecPerMps: 0.075 };

/** Returns the speed that settles at `standingGapM` plus a safe headway behind a vehicle `gapM` ahead. */
export function getFollowingSpeed(leaderSpeedKmh: number, gapM: number, standingGapM: number): number {
  const leaderMps = toMps(leaderSpeedKmh);
  const headwayM = leaderMps * (HEADWAY.linearSec + leaderMps * HEADWAY.quadraticSecPerMps);
  const surplusM = gapM - standingGapM - headwayM;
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
  const canStop = distanceM >= getBrakingDistance(speedKmh, URGENT_MPS2);
  return arrivalSec + (canStop ? GREEN_MARGIN_SEC : 0) >= remainingSec;
}

/** Sets the target speed and the braking that keep `vehicle` behind its leader and its `stopM`. */
export function followRoad(vehicle: TrafficVehicle): void {
  const { leader, speedKmh } = vehicle;
  const leadM = toMps(speedKmh) * PLAN_LEAD_SEC;
  const toStopM = getStopDistance(vehicle);
  let targetKmh = vehicle.cruiseSpeedKmh;
  let isUrgent = false;
  if (toStopM < Infinity) {
    targetKmh = Math.min(targetKmh, getApproachSpeed(toStopM - leadM, COMFORTABLE_MPS2));
    isUrgent = speedKmh > getApproachSpeed(toStopM, URGENT_MPS2);
  }
  if (leader) {
    const gapM = getLeaderGap(vehicle);
    targetKmh = Math.min(targetKmh, getFollowingSpeed(leader.speedKmh, gapM - leadM, STANDING_GAP_M));
    isUrgent ||= speedKmh > getApproachSpeed(gapM - STANDING_GAP_M / 2, URGENT_MPS2, leader.speedKmh);
  }
  vehicle.targetSpeedKmh = targetKmh;
  vehicle.brakingKmhPerSec = isUrgent ? PEDAL_KMH_PER_SEC.brake : PEDAL_KMH_PER_SEC.decelerator;
}
