// Traffic appears and vanishes only where the player cannot see it, and never appears in the player's lane.
import clamp from 'lodash/clamp';

import { pickItem, pickNumber } from '../../content/random';
import { findRoutePosition, type RoutePosition } from '../../road/placement';
import type { RoadProfile } from '../../road/sectionTypes';
import type { ScriptedVehicle, VehicleKind } from '../../road/types';
import { isLaneClear, isOnSameRoute } from '../proximity';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { isInView, VIEW_DISTANCE_M } from '../view';
import { canAddVehicle, isOpenRoad, predictCarLane } from './admission';
import { getLawfulSpeed } from './lawfulRoute';
import { planRoute, planSpeed } from './planning';
import { isHeavy, TRAFFIC_MIXES } from './trafficMix';
import { createTrafficVehicle } from './trafficVehicle';

const SPAWN_RANGE = {
  behindM: 36,
  sideRoadM: 40,
  minAheadM: VIEW_DISTANCE_M + 10,
  aheadM: VIEW_DISTANCE_M + 40,
};
const REMOVAL_RANGE = { behindCameraM: 20, behindM: 42, aheadM: VIEW_DISTANCE_M + 60 };
const CRUISE_RATIO = { min: 0.88, max: 0.95 };
const ONCOMING_CRUISE_RATIO = { min: 0.6, max: 0.8 };
// A car below this share of the limit is overtaken.
const SLOW_CAR_RATIO = 0.6;
// Two motorbikes fit side by side in one lane.
const MOTORBIKE_OFFSETS_M = [-0.7, 0.7];
const MOTORBIKE_KERB_LANE_SHARE = 0.75;
const ONCOMING_SHARE = 0.4;
const FROM_BEHIND_SHARE = 0.5;
// In a turn, the edge of the view sweeps this far in one step.
const VIEW_MARGIN_M = 5;
// Few enough to leave a gap for the player's left turn.
const ONCOMING_COUNT_BEFORE_LEFT_TURN = 2;
const SCRIPT_GAP = { minGapM: 1, reactionSec: 1 };
const INITIAL_NEAR = { attemptCount: 30, rangeM: 30 };
const INITIAL_FAR = { attemptCount: 36, rangeM: SPAWN_RANGE.aheadM };

function mayBeSeen(car: Car, { pose, halfLengthM }: TrafficVehicle): boolean {
  return isInView(car.pose, pose, halfLengthM + VIEW_MARGIN_M);
}

function pickForwardLane(
  { random, car }: Simulation,
  kind: VehicleKind,
  { lanes }: RoadProfile,
  distanceM: number,
): number | null {
  const keepsRight = isHeavy(kind) || (kind === 'motorbike' && random() < MOTORBIKE_KERB_LANE_SHARE);
  const lane = keepsRight ? lanes - 1 : Math.floor(random() * lanes);
  if (lane !== predictCarLane(car, distanceM)) return lane;
  // The lane beside the centre line is not for heavy vehicles.
  return lane > (isHeavy(kind) ? 1 : 0) ? lane - 1 : null;
}

function getMaxCount({ car, direction }: Simulation, isOncoming: boolean): number {
  const { setting, lanes } = car.placement.section.profile;
  const { forwardCount, oncomingCount } = TRAFFIC_MIXES[setting];
  if (!isOncoming) return forwardCount;
  const isDirectedLeft = direction?.maneuver === 'left' || direction?.maneuver === 'uturn';
  const isBeforeLeftTurn = isDirectedLeft && car.exit.direction === 'straight';
  if (isBeforeLeftTurn) return ONCOMING_COUNT_BEFORE_LEFT_TURN;
  // On a single lane, oncoming traffic is all the traffic that there is.
  return lanes === 1 ? oncomingCount + forwardCount / 2 : oncomingCount;
}

/** Traffic that the car has passed takes no room from the road ahead. */
function hasVacancy(simulation: Simulation, isOncoming: boolean, atM: number): boolean {
  const { car, vehicles } = simulation;
  const maxCount = getMaxCount(simulation, isOncoming);
  const sameWay = vehicles.filter(
    (vehicle) =>
      vehicle.isOncoming === isOncoming && (vehicle.distanceM > car.distanceM || atM < car.distanceM),
  );
  if (sameWay.length < maxCount) return true;
  // Traffic on the road that the car turns off is about to be removed, so it counts half.
  const isTurning = car.exit.direction !== 'straight';
  return (
    isTurning &&
    sameWay.length + sameWay.filter((vehicle) => isOnSameRoute(car, vehicle)).length < 2 * maxCount
  );
}

function createCandidate(simulation: Simulation, distanceM: number): TrafficVehicle | null {
  const { car, random } = simulation;
  const isOncoming = random() < ONCOMING_SHARE;
  const position = hasVacancy(simulation, isOncoming, distanceM) && findRoutePosition(car, distanceM);
  if (!position || !isOpenRoad(simulation, position, distanceM)) return null;
  const { profile } = position.placement.section;
  const kind = pickItem(random, TRAFFIC_MIXES[profile.setting].kinds);
  const lane = isOncoming
    ? -(kind === 'car' ? 1 : Math.max(1, profile.oncomingLanes))
    : pickForwardLane(simulation, kind, profile, distanceM);
  if (lane === null) return null;
  const { min, max } = isOncoming ? ONCOMING_CRUISE_RATIO : CRUISE_RATIO;
  const cruiseRatio = pickNumber(random, min, max);
  return createTrafficVehicle({
    id: simulation.nextRoadUserId,
    kind,
    position,
    distanceM,
    lane,
    laneOffsetM: kind === 'motorbike' ? pickItem(random, MOTORBIKE_OFFSETS_M) : 0,
    cruiseRatio,
    speedKmh: getLawfulSpeed(profile, kind, lane) * cruiseRatio,
  });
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

/** Picks a spot down the side road that the car turns into, behind the camera, or beyond the fog. */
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

/** Ordinary traffic that is already at the spot replaces the scripted vehicle. */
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
