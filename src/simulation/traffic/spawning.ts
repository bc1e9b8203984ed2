// Traffic appears and vanishes only where the player cannot see it.
import clamp from 'lodash/clamp';

import { pickNumber } from '../../content/random';
import type { RoutePosition } from '../../road/placement';
import type { ScriptedVehicle } from '../../road/types';
import { isLaneClear, isOnSameRoute } from '../proximity';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { isInView, VIEW_DISTANCE_M } from '../view';
import { canAddVehicle } from './admission';
import { createCandidate } from './candidate';
import { planRoute, planSpeed } from './planning';
import { isHeavy } from './trafficMix';
import { createTrafficVehicle } from './trafficVehicle';

const SPAWN_RANGE = {
  behindM: 36,
  sideRoadM: 40,
  minAheadM: VIEW_DISTANCE_M + 10,
  aheadM: VIEW_DISTANCE_M + 40,
};
const REMOVAL_RANGE = { behindCameraM: 20, behindM: 42, aheadM: VIEW_DISTANCE_M + 60 };
// A car below this share of the limit is overtaken.
const SLOW_CAR_RATIO = 0.6;
const FROM_BEHIND_SHARE = 0.5;
// In a turn, the edge of the view sweeps this far in one step.
const VIEW_MARGIN_M = 5;
const SCRIPT_GAP = { minGapM: 1, reactionSec: 1 };
const INITIAL_NEAR = { attemptCount: 30, rangeM: 30 };
const INITIAL_FAR = { attemptCount: 36, rangeM: SPAWN_RANGE.aheadM };

function mayBeSeen(car: Car, { pose, halfLengthM }: TrafficVehicle): boolean {
  return isInView(car.pose, pose, halfLengthM + VIEW_MARGIN_M);
}

export function addVehicle(simulation: Simulation, vehicle: TrafficVehicle): void {
  simulation.vehicles.push(vehicle);
  planRoute(simulation, vehicle);
  planSpeed(simulation, vehicle);
}

/** Consecutive ids spread the vehicles' planning over the steps, so only an added candidate uses one up. */
function tryAddCandidate(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (!canAddVehicle(simulation, vehicle)) return;
  simulation.nextRoadUserId++;
  addVehicle(simulation, vehicle);
  vehicle.speedKmh = Math.min(vehicle.speedKmh, vehicle.targetSpeedKmh);
}

/** Fills the road before the first frame, when nothing is in view yet. */
export function populateRoad(simulation: Simulation): void {
  const { car, random } = simulation;
  for (const { attemptCount, rangeM } of [INITIAL_NEAR, INITIAL_FAR]) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      const vehicle = createCandidate(simulation, pickNumber(random, 0, rangeM));
      if (!vehicle || (isHeavy(vehicle.kind) && vehicle.distanceM < INITIAL_NEAR.rangeM)) continue;
      // Traffic beside the car pulls away with it, or it would be gone before the car is under way.
      const isBesideCar = !vehicle.isOncoming && vehicle.distanceM < INITIAL_NEAR.rangeM;
      const minKmh = vehicle.placement.section.profile.limit.minKmh ?? 0;
      if (isBesideCar) vehicle.speedKmh = clamp(car.speedKmh, minKmh, vehicle.speedKmh);
      tryAddCandidate(simulation, vehicle);
    }
  }
}

/** Picks an offset down the side road that the car turns into, behind the camera, or beyond the fog. */
function pickSpawnOffset({ car, random }: Simulation): number {
  const { behindM, sideRoadM, minAheadM, aheadM } = SPAWN_RANGE;
  const isTurning = car.exit.direction !== 'straight' && car.distanceM < car.exit.clearM;
  if (isTurning) return pickNumber(random, sideRoadM, aheadM);
  const canBePassed = car.speedKmh < car.placement.section.profile.limit.maxKmh * SLOW_CAR_RATIO;
  return canBePassed && random() < FROM_BEHIND_SHARE ? -behindM : pickNumber(random, minAheadM, aheadM);
}

export function spawnTraffic(simulation: Simulation): void {
  const { car } = simulation;
  // Until a U-turn is made, its route runs over road that other traffic already uses.
  if (car.exit.direction === 'uturn' && car.distanceM < car.exit.clearM) return;
  const vehicle = createCandidate(simulation, car.distanceM + pickSpawnOffset(simulation));
  if (vehicle && !mayBeSeen(car, vehicle)) tryAddCandidate(simulation, vehicle);
}

/** Ordinary traffic that is already at `script.atM` replaces the scripted vehicle. */
export function addScriptedVehicle(
  simulation: Simulation,
  script: ScriptedVehicle,
  position: RoutePosition,
): void {
  const { kind, lane, atM: distanceM } = script;
  const id = simulation.nextRoadUserId++;
  const vehicle = createTrafficVehicle({ id, kind, position, lane, distanceM, speedKmh: 0, script });
  if (isLaneClear(simulation, vehicle, lane, SCRIPT_GAP)) addVehicle(simulation, vehicle);
}

export function removeDistantTraffic(simulation: Simulation): void {
  const { car } = simulation;
  simulation.vehicles = simulation.vehicles.filter((vehicle) => {
    const aheadM = vehicle.distanceM - car.distanceM;
    const canCatchUp = !vehicle.isOncoming && vehicle.leader !== car && vehicle.cruiseSpeedKmh > car.speedKmh;
    const behindM = canCatchUp ? REMOVAL_RANGE.behindM : REMOVAL_RANGE.behindCameraM;
    const isInRange = aheadM > -behindM && (aheadM < REMOVAL_RANGE.aheadM || vehicle.script !== null);
    return (isInRange && isOnSameRoute(car, vehicle)) || mayBeSeen(car, vehicle);
  });
}
