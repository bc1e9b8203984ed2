import clamp from 'lodash/clamp';

import { getLeftEdge, getLaneCenter } from '../road/crossSection';
import { composePose, getPathLength, getPathPose, type Pose } from '../road/geometry';
import { findExit, type Placement } from '../road/placement';
import type { Crossing } from '../road/types';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import { createTrafficVehicle } from './traffic/trafficVehicle';
import type { ActiveCrossing, Car, Simulation, Vehicle } from './types';
import { getFront, getOccupiedLane, getRear } from './vehicle';

// The column starts so that this share of it has passed when a car that does not slow arrives.
const MEETING_RATIO = 0.6;
const MIN_ARRIVAL_SPEED_KMH = 15;
const QUEUE_RANGE_M = 70;
/** Half the width of the strip that the car sweeps, with a margin. */
const PATH_HALF_WIDTH_M = 1.4;
const HOLD_CLEARANCE_SEC = 0.5;
const PEDESTRIAN_STAGGER_M = 0.6;

function getMemberPose(
  { crossing, placement, headDistanceM }: Omit<ActiveCrossing, 'members'>,
  index: number,
): Pose {
  const lateralM = crossing.members[index] === 'pedestrian' ? ((index % 3) - 1) * PEDESTRIAN_STAGGER_M : 0;
  return composePose(
    placement.origin,
    getPathPose(crossing.path, headDistanceM - index * crossing.spacingM, lateralM),
  );
}

export function activateCrossing(simulation: Simulation, crossing: Crossing, placement: Placement): void {
  const state = { crossing, placement, phase: 'waiting', headDistanceM: 0, speedKmh: 0 } as const;
  const members = crossing.members.map((kind, index) => {
    const pose = getMemberPose(state, index);
    return {
      id: simulation.nextRoadUserId++,
      kind,
      pose,
      previousPose: pose,
      speedKmh: 0,
      isBraking: false,
      indicator: null,
    };
  });
  simulation.crossings.push({ ...state, members });
}

function getColumnLength({ members, spacingM }: Crossing): number {
  return (members.length - 1) * spacingM;
}

function getNoseDistance({ crossing, headDistanceM }: ActiveCrossing): number {
  return headDistanceM + DIMENSIONS[crossing.members[0]].lengthM / 2;
}

function getTailDistance({ crossing, headDistanceM }: ActiveCrossing): number {
  const lastKind = crossing.members[crossing.members.length - 1];
  return headDistanceM - getColumnLength(crossing) - DIMENSIONS[lastKind].lengthM / 2;
}

function getConflictDistance({ conflictDistancesM }: Crossing, car: Car): number {
  return conflictDistancesM[clamp(getOccupiedLane(car), 0, conflictDistancesM.length - 1)];
}

/** Returns true while the column is in the car's path, or within `arrivalSec` of it. */
export function isInConflict(active: ActiveCrossing, car: Car, arrivalSec: number): boolean {
  const { crossing } = active;
  const conflictM = getConflictDistance(crossing, car);
  return (
    active.phase === 'crossing' &&
    crossing.conflictingExits.includes(car.exit.direction) &&
    getNoseDistance(active) > conflictM - PATH_HALF_WIDTH_M - toMps(crossing.speedKmh) * arrivalSec &&
    getTailDistance(active) < conflictM + PATH_HALF_WIDTH_M
  );
}

export function getCrossingObstacle({ car, crossings }: Simulation): number {
  const blocking = crossings.find(
    (active) => getFront(car) <= active.crossing.obstacleM && isInConflict(active, car, HOLD_CLEARANCE_SEC),
  );
  return blocking ? blocking.crossing.obstacleM : Infinity;
}

function shouldStart({ crossing }: ActiveCrossing, car: Car): boolean {
  const distanceM = crossing.lineM - getFront(car);
  const meetingM = getConflictDistance(crossing, car) + MEETING_RATIO * getColumnLength(crossing);
  const arrivalSec = distanceM / toMps(Math.max(car.speedKmh, MIN_ARRIVAL_SPEED_KMH));
  return (
    arrivalSec <= meetingM / toMps(crossing.speedKmh) || (car.speedKmh === 0 && distanceM < QUEUE_RANGE_M)
  );
}

/** A column that has not reached the car's path waits for a car that got there first. */
function isHeldByCar(active: ActiveCrossing, car: Car): boolean {
  const { obstacleM, clearM } = active.crossing;
  return getFront(car) > obstacleM && getRear(car) < clearM && isInConflict(active, car, HOLD_CLEARANCE_SEC);
}

function hasLeftCarriageway(active: ActiveCrossing): boolean {
  if (active.crossing.joinedExit) return active.members.length === 0;
  const beyondLaneM = getLaneCenter(0) - getLeftEdge(active.placement.section.profile);
  return getTailDistance(active) > active.crossing.conflictDistancesM[0] + beyondLaneM;
}

/** Turns the first member into ordinary traffic once it reaches the end of the path. */
function releaseArrivedMember(simulation: Simulation, active: ActiveCrossing): void {
  const { crossing, placement, members } = active;
  const exit = crossing.joinedExit && findExit(placement.section, crossing.joinedExit);
  const releasedCount = crossing.members.length - members.length;
  const overshootM = active.headDistanceM - releasedCount * crossing.spacingM - getPathLength(crossing.path);
  if (!exit || members.length === 0 || overshootM < 0) return;
  // Only a column of vehicles has a `joinedExit`.
  const { id, kind } = members.shift() as Pick<Vehicle, 'id' | 'kind'>;
  const lane = placement.section.profile.lanes - 1;
  const distanceM = exit.clearM + overshootM;
  simulation.vehicles.push(
    createTrafficVehicle({ id, kind, placement, exit, lane, distanceM, speedKmh: crossing.speedKmh }),
  );
}

function updateCrossing(simulation: Simulation, active: ActiveCrossing, deltaSec: number): void {
  const { car } = simulation;
  const { crossing, members } = active;
  if (active.phase === 'waiting' && !shouldStart(active, car)) return;
  active.phase = hasLeftCarriageway(active) ? 'cleared' : 'crossing';
  releaseArrivedMember(simulation, active);
  const hasArrived = !crossing.joinedExit && active.headDistanceM >= getPathLength(crossing.path);
  active.speedKmh = hasArrived || isHeldByCar(active, car) ? 0 : crossing.speedKmh;
  active.headDistanceM += toMps(active.speedKmh) * deltaSec;
  const releasedCount = crossing.members.length - members.length;
  members.forEach((member, index) => {
    member.previousPose = member.pose;
    member.pose = getMemberPose(active, releasedCount + index);
    member.speedKmh = active.speedKmh;
  });
}

export function updateCrossings(simulation: Simulation, deltaSec: number): void {
  for (const active of simulation.crossings) updateCrossing(simulation, active, deltaSec);
}
