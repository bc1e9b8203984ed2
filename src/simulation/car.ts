import clamp from 'lodash/clamp';

import type { RoutePosition } from '../road/placement';
import { DIMENSIONS } from './dimensions';
import { findLeader } from './proximity';
import { getAssistedSpeedLimit } from './speedAssist';
import type { Car, DriverInput, Simulation } from './types';
import { createVehicle, getFront, moveForward, updatePose } from './vehicle';

export const MAX_SPEED_KMH = 140;
export const PEDAL_KMH_PER_SEC = { accelerator: 10, decelerator: -10, brake: -30 };

// Below this the speedometer reads 0, so the car must not creep.
const MIN_ROLLING_SPEED_KMH = 0.5;

/** Returns a car whose front bumper is at route distance 0. */
export function createCar(
  position: RoutePosition,
  { lane, speedKmh }: { lane: number; speedKmh: number },
): Car {
  const distanceM = -DIMENSIONS.car.lengthM / 2;
  const car: Car = {
    ...createVehicle({ ...position, id: 0, kind: 'car', distanceM, lane, speedKmh }),
    selectedTurn: null,
    previousFrontM: 0,
    hasMoved: false,
    stoppedStepCount: 0,
  };
  updatePose(car);
  return car;
}

function getPedalRate({ isBraking, isDecelerating, isAccelerating }: DriverInput): number {
  if (isBraking) return PEDAL_KMH_PER_SEC.brake;
  if (isDecelerating) return PEDAL_KMH_PER_SEC.decelerator;
  return isAccelerating ? PEDAL_KMH_PER_SEC.accelerator : 0;
}

export function updateCarSpeed(simulation: Simulation, deltaSec: number): void {
  const { car, input, quiz } = simulation;
  car.leader = findLeader(simulation, car);
  const pedalRate = quiz ? 0 : getPedalRate(input);
  const requestedKmh = clamp(car.speedKmh + pedalRate * deltaSec, 0, MAX_SPEED_KMH);
  const speedKmh = Math.min(requestedKmh, getAssistedSpeedLimit(simulation, deltaSec));
  car.isBraking = pedalRate < 0 || speedKmh < car.speedKmh;
  car.speedKmh = pedalRate <= 0 && speedKmh < MIN_ROLLING_SPEED_KMH ? 0 : speedKmh;
}

export function moveCar({ car, quiz }: Simulation, deltaSec: number): void {
  car.previousFrontM = getFront(car);
  moveForward(car, deltaSec);
  if (car.speedKmh >= MIN_ROLLING_SPEED_KMH) {
    car.hasMoved = true;
    car.stoppedStepCount = 0;
  } else if (!quiz) {
    car.stoppedStepCount++;
  }
}
