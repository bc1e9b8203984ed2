// Decisions of a vehicle that drives against the route, so that its front is its lowest route distance.
import type { Landmark } from '../../road/landmarks';
import { LINE_TO_MOUTH_M } from '../../road/layout/junction';
import { getSectionEnd, type RoutePosition } from '../../road/placement';
import type { Junction, SectionExit } from '../../road/sectionTypes';
import { toMps } from '../../road/units';
import { findOncomingConflict, isOverCenterLine } from '../oncomingConflict';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getRear } from '../vehicle';
import { followRoad, shouldStopAtLight } from './following';
import { getLawfulSpeed, isExitBanned, PLANNING_RANGE_M } from './lawfulRoute';

const LINE_CLEARANCE_M = 0.5;
const SERVED_RANGE_M = 2;
/** Where traffic in both directions must stop. */
const STOP_LANDMARKS: Landmark[] = ['openRailway', 'doubleRailway', 'obliqueRailway', 'checkpoint'];
const LANDMARK_LINE_M = 10;
const HEAD_ON_GAP_M = 10;
// Without a green light to announce it, pulling away any later would surprise a player who is about to cross its lane.
const PULL_AWAY_CLEARANCE = { minM: 12, durationSec: 3 };

/** Returns true where `other` is on the road that `vehicle` drives along, and not on another arm. */
function isOnOncomingRoute(vehicle: TrafficVehicle, other: TrafficVehicle): boolean {
  let position: RoutePosition | null = vehicle;
  while (position && position.placement !== other.placement) position = position.placement.previous;
  return position?.exit === other.exit;
}

/** Oncoming vehicles keep single file, so that they need no lane changes where their lanes merge. */
function findOncomingLeader({ vehicles }: Simulation, follower: TrafficVehicle): TrafficVehicle | null {
  let leader: TrafficVehicle | null = null;
  for (const vehicle of vehicles) {
    if (!vehicle.isOncoming || vehicle.distanceM >= follower.distanceM) continue;
    if ((!leader || vehicle.distanceM > leader.distanceM) && isOnOncomingRoute(follower, vehicle))
      leader = vehicle;
  }
  return leader;
}

/** Returns the positions from the vehicle's own section to the end of its planning range. */
function getPositionsInFront(vehicle: TrafficVehicle): RoutePosition[] {
  const positions: RoutePosition[] = [];
  let position: RoutePosition | null = vehicle;
  while (position && getSectionEnd(position.placement.section) > vehicle.distanceM - PLANNING_RANGE_M) {
    positions.push(position);
    position = position.placement.previous;
  }
  return positions;
}

/** It crosses a junction only straight on, and only where no traffic turns across it. */
function isJunctionClosed(
  { lights, checks }: Simulation,
  vehicle: TrafficVehicle,
  { kind, lineM }: Junction,
  exit: SectionExit,
): boolean {
  if (kind === 'roundabout' || exit.direction !== 'straight' || isExitBanned(checks, lineM, exit))
    return true;
  const light = lights.find((candidate) => candidate.lineM === lineM);
  const distanceM = getRear(vehicle) - exit.clearM - LINE_TO_MOUTH_M;
  return light !== undefined && shouldStopAtLight(vehicle, light, distanceM);
}

/** Returns the line of the section at `position`, if `vehicle` must stop at it. */
function findClosedLine(
  simulation: Simulation,
  vehicle: TrafficVehicle,
  { placement, exit }: RoutePosition,
): number | null {
  const { junction, landmark, startM, lengthM } = placement.section;
  if (junction)
    return isJunctionClosed(simulation, vehicle, junction, exit) ? exit.clearM + LINE_TO_MOUTH_M : null;
  const lineM = startM + lengthM / 2 + LANDMARK_LINE_M;
  return landmark && STOP_LANDMARKS.includes(landmark) && vehicle.servedLineM !== lineM ? lineM : null;
}

function getClosedLine(simulation: Simulation, vehicle: TrafficVehicle): number {
  const frontM = getRear(vehicle);
  let closedM = -Infinity;
  for (const position of getPositionsInFront(vehicle)) {
    const lineM = findClosedLine(simulation, vehicle, position);
    if (lineM !== null && lineM <= frontM) closedM = Math.max(closedM, lineM);
  }
  for (const { clearM } of simulation.closedCrossings) {
    if (clearM + LINE_TO_MOUTH_M <= frontM) closedM = Math.max(closedM, clearM + LINE_TO_MOUTH_M);
  }
  return closedM;
}

/** Returns where `vehicle` waits for a car that is in its lane, or is about to cross it. */
function getLineForCar(simulation: Simulation, vehicle: TrafficVehicle): number {
  const { car } = simulation;
  if (isOverCenterLine(car) && car.distanceM < vehicle.distanceM) return getFront(car) + HEAD_ON_GAP_M;
  const conflict = findOncomingConflict(simulation);
  if (!conflict || conflict.farEntryM > getRear(vehicle)) return -Infinity;
  const toEntryM = conflict.entryM - getFront(car);
  const mustKeepWaiting =
    vehicle.speedKmh === 0 &&
    !car.placement.section.junction?.hasTrafficLight &&
    toEntryM < PULL_AWAY_CLEARANCE.minM + toMps(car.speedKmh) * PULL_AWAY_CLEARANCE.durationSec;
  return toEntryM < 0 || mustKeepWaiting ? conflict.farEntryM : -Infinity;
}

export function planOncomingRoute(vehicle: TrafficVehicle): void {
  const limitsKmh = getPositionsInFront(vehicle).map(({ placement }) =>
    getLawfulSpeed(placement.section.profile, vehicle.kind, vehicle.lane),
  );
  vehicle.cruiseSpeedKmh = Math.min(...limitsKmh) * vehicle.cruiseRatio;
}

export function planOncomingSpeed(simulation: Simulation, vehicle: TrafficVehicle): void {
  const lineM = getClosedLine(simulation, vehicle);
  if (vehicle.speedKmh === 0 && getRear(vehicle) - lineM < SERVED_RANGE_M) vehicle.servedLineM = lineM;
  vehicle.stopM = Math.max(lineM, getLineForCar(simulation, vehicle)) + LINE_CLEARANCE_M;
  vehicle.leader = findOncomingLeader(simulation, vehicle);
  followRoad(vehicle);
}
