import type { CheckOfKind } from '../road/types';
import { toMps } from '../road/units';
import { PEDAL_KMH_PER_SEC } from './car';
import { getBrakingDistance } from './kinematics';
import type { Car, Simulation, TrafficLight } from './types';
import { getFront } from './vehicle';

export const MAX_RED_WAIT_SEC = 8;

const COUNTDOWN_RANGE_M = 130;
const YELLOW_SEC = 3;
const GREEN_SEC = 20;
const RED_AFTER_ARRIVAL_SEC = 6;
const GREEN_AFTER_ARRIVAL_SEC = 10;
const WARNING_SEC = 3;
const LINE_MARGIN_M = 5;
const MIN_ARRIVAL_SPEED_KMH = 30;

export function createTrafficLight({ atM, plan }: CheckOfKind<'trafficLight'>): TrafficLight {
  return { lineM: atM, plan, color: plan === 'red' ? 'red' : 'green', remainingSec: null };
}

/** Returns the distance in which a driver sees a change for 3 s and then brakes to a stop. */
function getComfortableStopDistance(speedKmh: number): number {
  const brakingM = getBrakingDistance(speedKmh, toMps(-PEDAL_KMH_PER_SEC.brake));
  return toMps(speedKmh) * WARNING_SEC + brakingM + LINE_MARGIN_M;
}

function getFirstPhaseDuration({ plan }: TrafficLight, car: Car, distanceM: number): number {
  const speedKmh = Math.max(car.speedKmh, MIN_ARRIVAL_SPEED_KMH);
  if (plan === 'turnsRed') return (distanceM - getComfortableStopDistance(speedKmh)) / toMps(speedKmh) - 1;
  return distanceM / toMps(speedKmh) + (plan === 'red' ? RED_AFTER_ARRIVAL_SEC : GREEN_AFTER_ARRIVAL_SEC);
}

function startPhase(light: TrafficLight, color: TrafficLight['color'], durationSec: number): void {
  light.color = color;
  light.remainingSec = durationSec;
}

/** Green lasts until the car can stop comfortably or has passed, and red until cross traffic has cleared. */
function endPhase({ car, crossings }: Simulation, light: TrafficLight, distanceM: number): void {
  if (light.color === 'yellow') {
    startPhase(light, 'red', MAX_RED_WAIT_SEC);
  } else if (light.color === 'green') {
    if (distanceM < 0 || distanceM >= getComfortableStopDistance(car.speedKmh))
      startPhase(light, 'yellow', YELLOW_SEC);
  } else if (
    !crossings.some(({ crossing, phase }) => crossing.lineM === light.lineM && phase !== 'cleared')
  ) {
    startPhase(light, 'green', GREEN_SEC);
  }
}

function updateLight(simulation: Simulation, light: TrafficLight, deltaSec: number): void {
  const { car } = simulation;
  const distanceM = light.lineM - getFront(car);
  if (distanceM > COUNTDOWN_RANGE_M) return;
  const remainingSec = (light.remainingSec ?? getFirstPhaseDuration(light, car, distanceM)) - deltaSec;
  const maxSec = light.color === 'red' && car.speedKmh === 0 ? MAX_RED_WAIT_SEC - deltaSec : Infinity;
  light.remainingSec = Math.max(0, Math.min(remainingSec, maxSec));
  if (light.remainingSec === 0) endPhase(simulation, light, distanceM);
}

export function updateLights(simulation: Simulation, deltaSec: number): void {
  for (const light of simulation.lights) updateLight(simulation, light, deltaSec);
}
