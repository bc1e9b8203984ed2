// Decisions of a vehicle that drives against the route, so that its front is its lowest route distance.
import { type JunctionSection, LINE_TO_MOUTH_M } from '../../road/layout/junction';
import { getSectionEnd, type RoutePosition } from '../../road/placement';
import { getApproachSpeed } from '../kinematics';
import { getSituationsBetween } from '../lookahead';
import { findOncomingConflict, isOverCenterLine } from '../oncomingConflict';
import { isOnSameRoute } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getRear } from '../vehicle';
import { COMFORTABLE_DECELERATION_MPS2, getFollowingSpeed, shouldStopAtLight } from './comfort';
import { getTrafficExits, PLANNING_RANGE_M } from './laneChoice';

const LINE_CLEARANCE_M = 0.5;
const STANDING_GAP_M = 2.5;
const HEAD_ON_GAP_M = 10;

/** Oncoming vehicles keep single file, so that they need no lane changes where their lanes merge. */
function findOncomingLeader({ vehicles }: Simulation, follower: TrafficVehicle): TrafficVehicle | null {
  let leader: TrafficVehicle | null = null;
  for (const vehicle of vehicles) {
    const isNearer =
      vehicle.distanceM < follower.distanceM && (!leader || vehicle.distanceM > leader.distanceM);
    if (vehicle.isOncoming && isNearer && isOnSameRoute(vehicle, follower)) leader = vehicle;
  }
  return leader;
}

export function getOncomingGap(vehicle: TrafficVehicle): number {
  return vehicle.leader ? getRear(vehicle) - getFront(vehicle.leader) : Infinity;
}

/** It crosses a junction only straight on, and only where no traffic turns across it. */
function isJunctionClosed(
  simulation: Simulation,
  vehicle: TrafficVehicle,
  { placement, exit }: RoutePosition,
): boolean {
  const section = placement.section as JunctionSection;
  const { lineM, kind } = section.junction;
  const light = simulation.lights.find((candidate) => candidate.lineM === lineM);
  const checks = getSituationsBetween(simulation.road, lineM, lineM).flatMap((situation) => situation.checks);
  return (
    kind === 'roundabout' ||
    exit.direction !== 'straight' ||
    !getTrafficExits(section, checks).includes(exit) ||
    simulation.crossings.some(({ crossing, phase }) => crossing.lineM === lineM && phase !== 'cleared') ||
    (light !== undefined &&
      shouldStopAtLight(vehicle, light, getRear(vehicle) - exit.clearM - LINE_TO_MOUTH_M))
  );
}

function getClosedJunctionLine(simulation: Simulation, vehicle: TrafficVehicle): number {
  const frontM = getRear(vehicle);
  let position: RoutePosition | null = vehicle;
  for (
    ;
    position && getSectionEnd(position.placement.section) > frontM - PLANNING_RANGE_M;
    position = position.placement.previous
  ) {
    const lineM = position.exit.clearM + LINE_TO_MOUTH_M;
    if (
      position.placement.section.junction &&
      lineM <= frontM &&
      isJunctionClosed(simulation, vehicle, position)
    )
      return lineM;
  }
  return -Infinity;
}

function getClosedLine(simulation: Simulation, vehicle: TrafficVehicle): number {
  const { car, crossings } = simulation;
  const conflict = findOncomingConflict(simulation);
  const linesM = crossings.filter(({ phase }) => phase !== 'cleared').map(({ crossing }) => crossing.clearM);
  if (conflict && getFront(car) > conflict.entryM) linesM.push(conflict.farEntryM);
  const isHeadOn = isOverCenterLine(simulation) && car.distanceM < vehicle.distanceM;
  return Math.max(
    getClosedJunctionLine(simulation, vehicle),
    isHeadOn ? getFront(car) + HEAD_ON_GAP_M : -Infinity,
    ...linesM.filter((lineM) => lineM <= getRear(vehicle)),
  );
}

function getCruiseSpeed(
  { car }: Simulation,
  { script, placement, cruiseRatio, distanceM, speedKmh }: TrafficVehicle,
): number {
  if (script) return speedKmh > 0 || distanceM - car.distanceM <= script.triggerGapM ? script.speedKmh : 0;
  return placement.section.profile.limit.maxKmh * cruiseRatio;
}

export function planOncoming(simulation: Simulation, vehicle: TrafficVehicle): void {
  vehicle.stopM = getClosedLine(simulation, vehicle) + LINE_CLEARANCE_M;
  vehicle.leader = findOncomingLeader(simulation, vehicle);
  vehicle.targetSpeedKmh = Math.min(
    getCruiseSpeed(simulation, vehicle),
    getFollowingSpeed(vehicle, getOncomingGap(vehicle), STANDING_GAP_M),
    getApproachSpeed(getRear(vehicle) - vehicle.stopM, COMFORTABLE_DECELERATION_MPS2),
  );
}
