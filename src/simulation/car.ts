import type { RoutePosition } from '../road/placement';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import { MAX_SPEED_KMH, PEDAL_KMH_PER_SEC } from './kinematics';
import { getAssistedSpeedLimit } from './speedAssist';
import type { Car, DriverInput, Simulation } from './types';
import { createVehicle, getFront, moveForward } from './vehicle';

// Below this the speedometer reads 0, so the car must not creep.
const MIN_ROLLING_SPEED_KMH = 0.5;

/** Returns a car whose front bumper is at route distance 0. */
export function createCar(
  position: RoutePosition,
  { lane, speedKmh }: { lane: number; speedKmh: number },
): Car {
  const distanceM = -DIMENSIONS.car.lengthM / 2;
  return Object.assign(createVehicle({ id: 0, kind: 'car', position, distanceM, lane, speedKmh }), {
    selectedTurn: null,
    laneChangeSection: null,
    refusalStepCount: -Infinity,
    needsLaneChange: false,
    previousFrontM: 0,
    hasMoved: false,
    stoppedStepCount: 0,
  });
}

export function getPedalRate({ isBraking, isDecelerating, isAccelerating }: DriverInput): number {
  if (isBraking) return PEDAL_KMH_PER_SEC.brake;
  if (isDecelerating) return PEDAL_KMH_PER_SEC.decelerator;
  return isAccelerating ? PEDAL_KMH_PER_SEC.accelerator : 0;
}

/** A question holds the speed, and beyond the finish line the car slows by itself. */
function getEffectivePedalRate({ input, quiz, outcome }: Simulation): number {
  if (outcome) return PEDAL_KMH_PER_SEC.decelerator;
  return quiz ? 0 : getPedalRate(input);
}

export function updateCarSpeed(simulation: Simulation, deltaSec: number): void {
  const { car } = simulation;
  const pedalRate = getEffectivePedalRate(simulation);
  const speedKmh = Math.min(
    car.speedKmh + pedalRate * deltaSec,
    MAX_SPEED_KMH,
    getAssistedSpeedLimit(simulation, deltaSec),
  );
  car.isBraking = pedalRate < 0 || speedKmh < car.speedKmh;
  car.speedKmh = pedalRate <= 0 && speedKmh < MIN_ROLLING_SPEED_KMH ? 0 : speedKmh;
}

export function moveCar({ car, quiz }: Simulation, deltaSec: number): void {
  car.previousFrontM = getFront(car);
  moveForward(car, toMps(car.speedKmh) * deltaSec, deltaSec);
  if (car.speedKmh >= MIN_ROLLING_SPEED_KMH) {
    car.hasMoved = true;
    car.stoppedStepCount = 0;
  } else if (!quiz) {
    car.stoppedStepCount++;
  }
}
