import clamp from 'lodash/clamp';

import type { CheckOfKind } from '../road/types';
import { toMps } from '../road/units';
import { getClearingSec } from './crossings';
import { BRAKE_MPS2, getBrakingDistance } from './kinematics';
import { STEP_SEC } from './timing';
import type { Car, Simulation, TrafficLight } from './types';
import { getFront } from './vehicle';

const MAX_RED_WAIT_SEC = 8;
// `minM` is longer than any queue.
const COUNTDOWN_RANGE = { minM: 75, maxM: 130, durationSec: 10 };
const YELLOW_SEC = 3;
const GREEN_SEC = 20;
const GREEN_EXTENSION_SEC = 9;
const RED_AFTER_ARRIVAL_SEC = 6;
const GREEN_AFTER_ARRIVAL_SEC = 10;
const WARNING_SEC = 3;
const LINE_MARGIN_M = 5;
const YELLOW_MARGIN_SEC = 0.5;
const MIN_ARRIVAL_SPEED_KMH = 15;

export function createTrafficLight({ atM, plan }: CheckOfKind<'trafficLight'>): TrafficLight {
  return { lineM: atM, plan, color: plan === 'red' ? 'red' : 'green', remainingSec: null };
}

/** Returns the distance in which a driver sees a change for 3 s and then brakes to a stop. */
function getComfortableStopDistance(speedKmh: number): number {
  return toMps(speedKmh) * WARNING_SEC + getBrakingDistance(speedKmh, BRAKE_MPS2) + LINE_MARGIN_M;
}

/** A red light waits for a slow driver, or it would be green again before there was anything to obey. */
function getCountdownRange({ plan }: TrafficLight, { speedKmh }: Car): number {
  if (plan !== 'red') return COUNTDOWN_RANGE.maxM;
  return clamp(toMps(speedKmh) * COUNTDOWN_RANGE.durationSec, COUNTDOWN_RANGE.minM, COUNTDOWN_RANGE.maxM);
}

function getFirstPhaseDuration({ plan }: TrafficLight, car: Car, distanceM: number): number {
  if (plan === 'turnsRed') {
    // A slower car may still accelerate to the limit.
    const speedKmh = Math.max(car.speedKmh, car.placement.section.profile.limit.maxKmh);
    return (distanceM - getComfortableStopDistance(speedKmh)) / toMps(speedKmh) - YELLOW_MARGIN_SEC;
  }
  const arrivalSec = distanceM / toMps(Math.max(car.speedKmh, MIN_ARRIVAL_SPEED_KMH));
  return arrivalSec + (plan === 'red' ? RED_AFTER_ARRIVAL_SEC : GREEN_AFTER_ARRIVAL_SEC);
}

function startPhase(light: TrafficLight, color: TrafficLight['color'], durationSec: number): void {
  light.color = color;
  light.remainingSec = durationSec;
}

/** Green is extended until the car can stop comfortably or has passed. */
function endPhase(car: Car, light: TrafficLight, distanceM: number): void {
  const isTooClose = distanceM >= 0 && distanceM < getComfortableStopDistance(car.speedKmh);
  if (light.color === 'yellow') startPhase(light, 'red', MAX_RED_WAIT_SEC);
  else if (light.color === 'red') startPhase(light, 'green', GREEN_SEC);
  else if (isTooClose) startPhase(light, 'green', GREEN_EXTENSION_SEC);
  else startPhase(light, 'yellow', YELLOW_SEC);
}

/** Red is cut short for a car that waits, but it lasts until cross traffic has left the junction. */
function adjustRedDuration(
  { car, crossings }: Simulation,
  light: TrafficLight,
  remainingSec: number,
): number {
  const active = crossings.find(
    ({ crossing, phase }) => crossing.lineM === light.lineM && phase !== 'cleared',
  );
  const waitSec = car.speedKmh === 0 ? Math.min(remainingSec, MAX_RED_WAIT_SEC) : remainingSec;
  return Math.max(waitSec, active ? getClearingSec(active) : 0);
}

function updateLight(simulation: Simulation, light: TrafficLight, deltaSec: number): void {
  const { car } = simulation;
  const distanceM = light.lineM - getFront(car);
  if (light.remainingSec === null && distanceM > getCountdownRange(light, car)) return;
  const plannedSec = light.remainingSec ?? getFirstPhaseDuration(light, car, distanceM);
  const remainingSec = light.color === 'red' ? adjustRedDuration(simulation, light, plannedSec) : plannedSec;
  light.remainingSec = remainingSec - deltaSec;
  if (light.remainingSec < STEP_SEC / 2) endPhase(car, light, distanceM);
}

export function updateLights(simulation: Simulation, deltaSec: number): void {
  for (const light of simulation.lights) updateLight(simulation, light, deltaSec);
}
