import { toKmh, toMps } from '../../src/road/units';
import { getGap, getLaneAt, getSectionAt, getVehiclesInLane, type Perception } from './perception';
import { getRegulations, getSpeedMax } from './signMemory';
import type { Controls, VehicleView } from './types';

// Slightly gentler than the decelerator, which therefore suffices wherever the driver had warning.
const PLANNED_DECELERATION_MPS2 = 2.5;
const BRAKE_THRESHOLD_KMH = 4;
const STOP_MARGIN_M = 2;
const LIMIT_MARGIN_M = 4;
const STANDING_GAP_M = 4;
const HEADWAY_SEC = 1.2;
// A slower or nearer vehicle is easier to pass than to follow.
const MIN_MERGING_KMH = 50;
const MIN_MERGING_GAP_M = 10;

function getApproachSpeed(distanceM: number, endSpeedKmh: number): number {
  return toKmh(Math.sqrt(Math.max(0, toMps(endSpeedKmh) ** 2 + 2 * PLANNED_DECELERATION_MPS2 * distanceM)));
}

/** The limit can change at a sign, and where a median starts or ends. */
function getLawfulSpeed(perception: Perception): number {
  const { car, world, timeline } = perception;
  const getSpeedFor = (atM: number) => {
    const lane = getLaneAt(perception, car.lane, atM);
    const maxKmh = getSpeedMax(getRegulations(timeline, atM), getSectionAt(world, atM), lane);
    const approachKmh = getApproachSpeed(atM - car.frontM - LIMIT_MARGIN_M, maxKmh);
    // Nobody accelerates beyond a limit that is already in view.
    return Math.max(maxKmh, Math.min(approachKmh, car.speedKmh));
  };
  let speedKmh = getSpeedFor(car.frontM);
  for (const { fromM } of timeline) if (fromM > car.frontM) speedKmh = Math.min(speedKmh, getSpeedFor(fromM));
  for (const { startM } of world.sections)
    if (startM > car.frontM) speedKmh = Math.min(speedKmh, getSpeedFor(startM));
  return speedKmh;
}

/** Circular 38/2024, Article 11. Below 60 km/h the driver chooses the gap. */
function getSafeGap(speedKmh: number): number {
  if (speedKmh > 100) return 100;
  if (speedKmh > 80) return 70;
  if (speedKmh > 60) return 55;
  return speedKmh === 60 ? 35 : toMps(speedKmh) * HEADWAY_SEC;
}

function getFollowingSpeed({ car, timeline }: Perception, leader: VehicleView): number {
  const signedGapM = Math.max(...timeline.map(({ regulations }) => regulations.minGapM));
  const desiredGapM = STANDING_GAP_M + Math.max(signedGapM, getSafeGap(leader.velocityKmh));
  return getApproachSpeed(getGap(car, leader) - desiredGapM, leader.velocityKmh);
}

/** A driver who needs another lane for an exit falls in behind the traffic there. */
function getLeaders(perception: Perception, targetLane: number): VehicleView[] {
  const { car, world } = perception;
  const nextLane = car.lane + (world.direction ? Math.sign(targetLane - car.lane) : 0);
  const neighbours = nextLane === car.lane ? [] : getVehiclesInLane(perception, nextLane);
  return [
    ...getVehiclesInLane(perception, car.lane),
    ...neighbours.filter(
      (vehicle) => vehicle.velocityKmh > MIN_MERGING_KMH && getGap(car, vehicle) > MIN_MERGING_GAP_M,
    ),
  ].filter(({ distanceM }) => distanceM > car.distanceM);
}

export function getTargetSpeed(perception: Perception, targetLane: number, stopM: number): number {
  return Math.min(
    getLawfulSpeed(perception),
    getApproachSpeed(stopM - STOP_MARGIN_M - perception.car.frontM, 0),
    ...getLeaders(perception, targetLane).map((leader) => getFollowingSpeed(perception, leader)),
  );
}

export function choosePedal(speedKmh: number, targetSpeedKmh: number): Controls['pedal'] {
  if (speedKmh > targetSpeedKmh + BRAKE_THRESHOLD_KMH) return 'brake';
  if (speedKmh > targetSpeedKmh) return 'decelerator';
  return speedKmh + 1 <= targetSpeedKmh ? 'accelerator' : null;
}
