// Traffic makes room for a lane change that the player needs, and stays out of the camera's way.
import { BRAKE_MPS2 } from '../kinematics';
import { isOnSameRoute } from '../proximity';
import { toStepCount } from '../timing';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { getFront, getRear } from '../vehicle';
import { getFollowingSpeed } from './following';
import { getLawfulLaneEnd } from './lawfulRoute';
import { isHeavy } from './trafficMix';

const GAP_BEHIND_CAMERA_M = 13;
const AFTER_REFUSAL_SEC = 4;
// A vehicle that waited any closer would itself block the lane change.
const MIN_WAITING_GAP_M = 3;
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

function getYieldingSpeed(car: Car, vehicle: TrafficVehicle): number {
  const gapM = getRear(car) - getFront(vehicle);
  if (gapM > MIN_WAITING_GAP_M) {
    // A follower or a heavy vehicle that came past the camera would fill the screen.
    const staysBehind = car.needsLaneChange || vehicle.leader === car || isHeavy(vehicle.kind);
    const expectedCarKmh = car.isBraking ? 0 : car.speedKmh;
    return staysBehind ? getFollowingSpeed(expectedCarKmh, gapM, GAP_BEHIND_CAMERA_M) : Infinity;
  }
  const isPassing = vehicle.speedKmh > car.speedKmh + DROP_BACK_KMH / 2;
  const dropsBack = car.needsLaneChange && car.speedKmh > DROP_BACK_KMH && !isPassing;
  return dropsBack ? car.speedKmh - DROP_BACK_KMH : Infinity;
}

/** A vehicle behind the car stays behind it, and one alongside that is not passing it drops back. */
export function yieldToCar({ car }: Simulation, vehicle: TrafficVehicle): void {
  if (getRear(vehicle) > getFront(car) || !isOnSameRoute(car, vehicle)) return;
  const speedKmh = getYieldingSpeed(car, vehicle);
  if (speedKmh >= vehicle.targetSpeedKmh) return;
  vehicle.targetSpeedKmh = speedKmh;
  vehicle.brakingMps2 = BRAKE_MPS2;
}
