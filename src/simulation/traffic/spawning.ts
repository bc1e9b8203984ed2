// Traffic appears and vanishes only where the player cannot see it.
import { pickItem, pickNumber } from '../../content/random';
import type { Setting } from '../../content/types';
import { findRoutePosition, type RoutePosition } from '../../road/placement';
import type { ScriptedVehicle, Situation, VehicleKind } from '../../road/types';
import { getSituationsBetween } from '../lookahead';
import { isLaneClear, isOnSameRoute } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { isInView, VIEW_DISTANCE_M } from '../view';
import { getLawfulLaneEnd, PLANNING_RANGE_M } from './laneChoice';
import { planForward } from './planForward';
import { planOncoming } from './planOncoming';
import { createTrafficVehicle } from './trafficVehicle';

interface TrafficMix {
  forwardCount: number;
  oncomingCount: number;
  kinds: VehicleKind[];
}

const TRAFFIC_MIXES: Record<Setting, TrafficMix> = {
  city: {
    forwardCount: 8,
    oncomingCount: 4,
    kinds: [
      'motorbike',
      'motorbike',
      'motorbike',
      'motorbike',
      'motorbike',
      'motorbike',
      'motorbike',
      'car',
      'car',
      'car',
      'bus',
    ],
  },
  suburb: {
    forwardCount: 5,
    oncomingCount: 4,
    kinds: ['motorbike', 'motorbike', 'motorbike', 'car', 'car', 'lorry'],
  },
  rural: { forwardCount: 3, oncomingCount: 2, kinds: ['motorbike', 'motorbike', 'car', 'car', 'lorry'] },
  mountain: { forwardCount: 2, oncomingCount: 2, kinds: ['motorbike', 'car', 'car', 'lorry', 'coach'] },
  expressway: { forwardCount: 4, oncomingCount: 3, kinds: ['car', 'car', 'car', 'lorry', 'coach'] },
};
const MAX_VEHICLE_COUNT = 18;
const SPAWN_RANGE = { behindM: 38, aheadM: VIEW_DISTANCE_M + 20 };
const REMOVAL_RANGE = { behindM: 45, aheadM: VIEW_DISTANCE_M + 60 };
const SPAWN_GAP = { minGapM: 14, closingSec: 4 };
const ONCOMING_SPACING_M = 28;
const JUNCTION_CLEARANCE_M = 20;
const CROSSING_CLEARANCE_M = 60;
const CRUISE_RATIO = { min: 0.72, max: 0.98 };
// Within the limit for motorbikes and heavy vehicles, which is lower outside built-up areas.
const ONCOMING_CRUISE_RATIO = 0.72;
const INITIAL_ATTEMPT_COUNT = 50;

function admitsOncoming({ hasTraffic, vehicles, sections }: Situation): boolean {
  return (
    vehicles.length === 0 &&
    sections.every(
      ({ profile, junction }) =>
        profile.oncomingLanes > 0 && junction?.kind !== 'fork' && (hasTraffic || profile.lanes > 1),
    )
  );
}

function isOpenRoad({ road }: Simulation, { placement, exit }: RoutePosition, atM: number): boolean {
  const { junction } = placement.section;
  const isAtJunction =
    junction && atM > junction.lineM - JUNCTION_CLEARANCE_M && atM < exit.clearM + JUNCTION_CLEARANCE_M;
  const isAtCrossing = getSituationsBetween(road, atM, atM).some(({ crossings }) =>
    crossings.some(
      ({ lineM, clearM }) => atM > lineM - JUNCTION_CLEARANCE_M && atM < clearM + CROSSING_CLEARANCE_M,
    ),
  );
  return !isAtJunction && !isAtCrossing;
}

function canAddOncoming({ road, car, vehicles }: Simulation, { distanceM }: TrafficVehicle): boolean {
  return (
    distanceM > car.distanceM &&
    getSituationsBetween(road, car.distanceM, distanceM).every(admitsOncoming) &&
    !vehicles.some((other) => other.isOncoming && Math.abs(other.distanceM - distanceM) < ONCOMING_SPACING_M)
  );
}

/** With one lane, a vehicle ahead would only hold the player up. */
function canAddForward(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  const { distanceM, lane, placement } = vehicle;
  const situations = getSituationsBetween(simulation.road, distanceM, distanceM + PLANNING_RANGE_M);
  const checks = situations.flatMap((situation) => situation.checks);
  return (
    placement.section.profile.lanes > 1 &&
    situations[0]?.hasTraffic &&
    situations.every((situation) => situation.vehicles.length === 0) &&
    (distanceM > simulation.car.distanceM + SPAWN_RANGE.behindM || lane !== simulation.car.lane) &&
    getLawfulLaneEnd(vehicle, lane, checks) === Infinity &&
    isLaneClear(simulation, vehicle, lane, SPAWN_GAP)
  );
}

function createCandidate(simulation: Simulation, distanceM: number): TrafficVehicle | null {
  const { car, random, vehicles } = simulation;
  const position = findRoutePosition(car, distanceM);
  if (!position || vehicles.length >= MAX_VEHICLE_COUNT || !isOpenRoad(simulation, position, distanceM))
    return null;
  const { setting, lanes, oncomingLanes, limit } = position.placement.section.profile;
  const { forwardCount, oncomingCount, kinds } = TRAFFIC_MIXES[setting];
  const isOncoming = random() < 0.5;
  const count = vehicles.filter(
    (vehicle) => vehicle.isOncoming === isOncoming && isOnSameRoute(car, vehicle),
  ).length;
  if (count >= (isOncoming ? oncomingCount : forwardCount)) return null;
  const lane = isOncoming ? -1 - Math.floor(random() * oncomingLanes) : Math.floor(random() * lanes);
  const cruiseRatio = isOncoming
    ? ONCOMING_CRUISE_RATIO
    : pickNumber(random, CRUISE_RATIO.min, CRUISE_RATIO.max);
  const id = simulation.nextRoadUserId++;
  const speedKmh = limit.maxKmh * cruiseRatio;
  return createTrafficVehicle({
    ...position,
    id,
    kind: pickItem(random, kinds),
    distanceM,
    lane,
    cruiseRatio,
    speedKmh,
  });
}

function tryAddVehicle(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (!(vehicle.isOncoming ? canAddOncoming : canAddForward)(simulation, vehicle)) return;
  (vehicle.isOncoming ? planOncoming : planForward)(simulation, vehicle);
  vehicle.speedKmh = vehicle.targetSpeedKmh;
  simulation.vehicles.push(vehicle);
}

/** Fills the road before the first frame, when nothing is in view yet. */
export function populateRoad(simulation: Simulation): void {
  for (let attempt = 0; attempt < INITIAL_ATTEMPT_COUNT; attempt++) {
    const vehicle = createCandidate(simulation, pickNumber(simulation.random, 0, SPAWN_RANGE.aheadM));
    if (vehicle) tryAddVehicle(simulation, vehicle);
  }
}

/** Tries behind the camera, beyond the fog, or down the side road that the car is about to turn into. */
export function spawnTraffic(simulation: Simulation): void {
  const { car, random } = simulation;
  const { behindM, aheadM } = SPAWN_RANGE;
  const offsetM =
    car.exit.direction === 'straight'
      ? pickItem(random, [-behindM, aheadM, aheadM])
      : pickNumber(random, behindM, aheadM);
  const vehicle = createCandidate(simulation, car.distanceM + offsetM);
  if (vehicle && !isInView(car.pose, vehicle.pose)) tryAddVehicle(simulation, vehicle);
}

/** Ordinary traffic that is already at the spot takes the scripted vehicle's place. */
export function addScriptedVehicle(
  simulation: Simulation,
  script: ScriptedVehicle,
  position: RoutePosition,
): void {
  const { kind, lane, atM: distanceM } = script;
  const vehicle = createTrafficVehicle({
    ...position,
    id: simulation.nextRoadUserId++,
    kind,
    lane,
    distanceM,
    speedKmh: 0,
    script,
  });
  if (isLaneClear(simulation, vehicle, lane, { minGapM: 1, closingSec: 1 }))
    simulation.vehicles.push(vehicle);
}

export function removeDistantTraffic(simulation: Simulation): void {
  const { car } = simulation;
  simulation.vehicles = simulation.vehicles.filter((vehicle) => {
    const aheadM = vehicle.distanceM - car.distanceM;
    const isInRange =
      aheadM > -REMOVAL_RANGE.behindM && (aheadM < REMOVAL_RANGE.aheadM || vehicle.script !== null);
    return (isInRange && isOnSameRoute(car, vehicle)) || isInView(car.pose, vehicle.pose);
  });
}
