// Traffic makes room for a lane change that the player needs, and stays out of the camera's way.
import { PEDAL_KMH_PER_SEC } from '../kinematics';
import { isOnSameRoute } from '../proximity';
import { toStepCount } from '../timing';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getRear } from '../vehicle';
import { getFollowingSpeed } from './following';
import { getLawfulLaneEnd } from './lawfulRoute';
import { isHeavy } from './trafficMix';

/** A vehicle that keeps this gap to the car is behind the camera. */
export const GAP_BEHIND_CAR_M = 13;

const AFTER_REFUSAL_SEC = 4;
const DROP_BACK_KMH = 20;

function isOutsideDirectedLane({ car, direction }: Simulation): boolean {
  const maneuver = direction?.maneuver;
  if (maneuver === 'left' || maneuver === 'uturn') return car.lane > 0;
  const needsKerbLane = maneuver === 'right' || maneuver === 'stop' || maneuver === 'park';
  return needsKerbLane && car.lane < car.placement.section.profile.lanes - 1;
}

export function needsLaneChange(simulation: Simulation): boolean {
  const { car, checks, stepCount } = simulation;
  return (
    car.lane < 0 ||
    stepCount - car.refusalStepCount < toStepCount(AFTER_REFUSAL_SEC) ||
    isOutsideDirectedLane(simulation) ||
    getLawfulLaneEnd(car, car.lane, checks) < Infinity
  );
}

/** A vehicle behind the car stays behind it, and one alongside that is not passing it drops back. */
export function yieldToCar({ car }: Simulation, vehicle: TrafficVehicle): void {
  const gapM = getRear(car) - getFront(vehicle);
  // A heavy vehicle that came past the camera would fill the screen.
  const shouldYield = car.needsLaneChange
    ? getRear(vehicle) < getFront(car)
    : gapM > 0 && isHeavy(vehicle.kind);
  if (!shouldYield || !isOnSameRoute(car, vehicle)) return;
  if (gapM > 0) {
    const followingKmh = getFollowingSpeed(car.speedKmh, gapM, GAP_BEHIND_CAR_M);
    vehicle.targetSpeedKmh = Math.min(vehicle.targetSpeedKmh, followingKmh);
  } else if (car.speedKmh > DROP_BACK_KMH && vehicle.speedKmh < car.speedKmh + DROP_BACK_KMH / 2) {
    vehicle.targetSpeedKmh = Math.min(vehicle.targetSpeedKmh, car.speedKmh - DROP_BACK_KMH);
    vehicle.brakingKmhPerSec = PEDAL_KMH_PER_SEC.brake;
  }
}
