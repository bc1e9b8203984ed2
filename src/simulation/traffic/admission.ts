// Whether ordinary traffic may be added at a route position.
import type { RoutePosition } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import type { Situation, VehicleKind } from '../../road/types';
import { findSectionAhead, getSituationsBetween } from '../lookahead';
import { isOverCenterLine } from '../oncomingConflict';
import { isLaneClear, isOnSameRoute } from '../proximity';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { VIEW_DISTANCE_M } from '../view';
import { getSafeGap } from './following';
import { getLawfulLaneEnd, isBeforeSingleLane, PLANNING_RANGE_M } from './lawfulRoute';
import { isClosedToKind, isHeavy } from './trafficMix';

const SPAWN_GAP = { minGapM: 5, reactionSec: 3 };
const ONCOMING_SPACING = { minM: 5, perKmhM: 0.5 };
// Across all lanes, so that traffic arrives steadily and not in waves.
const DISTANT_SPACING_M = 16;
const LINE_CLEARANCE_M = 20;
// About as far as a new vehicle drives before a player at the limit has passed it.
const LIFETIME_RANGE_M = 500;

export function isOpenRoad(
  { closedCrossings }: Simulation,
  { placement, exit }: RoutePosition,
  atM: number,
): boolean {
  const isNear = (lineM: number, clearM: number) =>
    atM > lineM - LINE_CLEARANCE_M && atM < clearM + LINE_CLEARANCE_M;
  const { junction, closedLanes, profile, endCrossSection } = placement.section;
  return (
    closedLanes.length === 0 &&
    profile.lanes === endCrossSection.lanes &&
    !(junction && isNear(junction.lineM, exit.clearM)) &&
    !closedCrossings.some(({ lineM, clearM }) => isNear(lineM, clearM))
  );
}

/** Returns the lane that the car will be in at `atM` unless the player changes it. */
export function predictCarLane(car: Car, atM: number): number {
  let { lane } = car;
  let section: Section | null = car.placement.section.next;
  for (; section && section.startM <= atM; section = section.next) {
    lane = Math.min(lane + section.laneShift, section.endCrossSection.lanes - 1);
  }
  return lane;
}

function admitsOncoming({ hasTraffic, vehicles, sections }: Situation, kind: VehicleKind): boolean {
  return (
    (kind !== 'motorbike' || sections.every(({ profile }) => profile.setting !== 'expressway')) &&
    vehicles.every(({ lane }) => lane >= 0) &&
    sections.every(({ profile }) => profile.oncomingLanes > 0 && (hasTraffic || profile.lanes > 1))
  );
}

/** A ramp has no oncoming lane, a U-turn's is the car's old lane, and a side road's may hold a crossing column. */
function hasOncomingRoute({ car, closedCrossings }: Simulation, vehicle: TrafficVehicle): boolean {
  let position: RoutePosition | null = vehicle;
  for (; position && position !== car.placement.previous; position = position.placement.previous) {
    const { junction } = position.placement.section;
    if (!junction || position.exit.direction === 'straight') continue;
    if (junction.kind === 'fork' || junction.kind === 'medianOpening') return false;
    if (closedCrossings.some(({ lineM }) => lineM === junction.lineM)) return false;
  }
  return true;
}

function hasMinSpacing({ car, vehicles }: Simulation, vehicle: TrafficVehicle, spacingM: number): boolean {
  return !vehicles.some(
    (other) =>
      other.isOncoming === vehicle.isOncoming &&
      Math.abs(other.distanceM - vehicle.distanceM) < spacingM &&
      isOnSameRoute(car, other),
  );
}

function canAddOncoming(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  const { road, car } = simulation;
  const { distanceM, speedKmh } = vehicle;
  const spacingM = ONCOMING_SPACING.minM + speedKmh * ONCOMING_SPACING.perKmhM;
  return (
    distanceM > car.distanceM &&
    !isOverCenterLine(car) &&
    hasMinSpacing(simulation, vehicle, spacingM) &&
    hasOncomingRoute(simulation, vehicle) &&
    getSituationsBetween(road, Math.max(0, car.distanceM - LINE_CLEARANCE_M), distanceM).every((situation) =>
      admitsOncoming(situation, vehicle.kind),
    )
  );
}

function isInWrongLaneForKind({ checks }: Simulation, { distanceM, lane, kind }: TrafficVehicle): boolean {
  return checks.some(
    (check) =>
      check.kind === 'reservedLanes' &&
      check.endM > distanceM - LINE_CLEARANCE_M &&
      check.lanes.includes(lane) !== check.vehicleKinds.includes(kind),
  );
}

/** Two heavy vehicles do not fit side by side where one of them turns. */
function isSecondHeavyVehicle({ vehicles }: Simulation, { kind, placement }: TrafficVehicle): boolean {
  return (
    isHeavy(kind) &&
    placement.section.profile.setting !== 'expressway' &&
    vehicles.some((other) => !other.isOncoming && isHeavy(other.kind))
  );
}

function canAddForward(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  const { road, checks, car } = simulation;
  const { distanceM, lane, kind, placement } = vehicle;
  const spacingM = Math.max(DISTANT_SPACING_M, getSafeGap(placement.section.profile.limit.maxKmh));
  return (
    (distanceM < car.distanceM + VIEW_DISTANCE_M / 2 || hasMinSpacing(simulation, vehicle, spacingM)) &&
    !isBeforeSingleLane(vehicle, checks) &&
    !isSecondHeavyVehicle(simulation, vehicle) &&
    !isInWrongLaneForKind(simulation, vehicle) &&
    getLawfulLaneEnd(vehicle, lane, checks) === Infinity &&
    isLaneClear(simulation, vehicle, lane, SPAWN_GAP) &&
    getSituationsBetween(road, Math.max(0, distanceM), distanceM + PLANNING_RANGE_M).every(
      ({ hasTraffic, vehicles }) => hasTraffic && vehicles.every((script) => script.lane !== lane),
    ) &&
    !findSectionAhead(vehicle, LIFETIME_RANGE_M, (section) => isClosedToKind(section, kind))
  );
}

export function canAddVehicle(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  return vehicle.isOncoming ? canAddOncoming(simulation, vehicle) : canAddForward(simulation, vehicle);
}
