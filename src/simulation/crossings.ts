import clamp from 'lodash/clamp';
import pull from 'lodash/pull';

import { getLeftEdge } from '../road/crossSection';
import { type Arc, composePose, getPathLength, getPathPose, type Pose } from '../road/geometry';
import { findExit, type Placement } from '../road/placement';
import type { Crossing } from '../road/types';
import { toMps } from '../road/units';
import {
  getColumnLength,
  getConflictDistance,
  getEntryDistance,
  getColumnFrontDistance,
  getColumnRearDistance,
} from './crossingConflict';
import { BRAKE_MPS2, getApproachSpeed } from './kinematics';
import { addVehicle } from './traffic/spawning';
import { createTrafficVehicle } from './traffic/trafficVehicle';
import type { ActiveCrossing, Car, RoadUser, Simulation, Vehicle } from './types';
import { getFront } from './vehicle';

// The column starts so that this share of it has passed when a car that does not slow arrives.
const MEETING_RATIO = 0.6;
// A car below the limit may still accelerate, and must then not meet a column that it could not see.
const ACCELERATION_ALLOWANCE_KMH = 20;
const QUEUE_RANGE_M = 90;
// The junction is then empty in time even if red is cut short for a waiting car.
const ALL_RED_SEC = 3.5;
const ACCELERATION_SEC = 0.8;
const PEDESTRIAN_STAGGER_M = 0.6;

function getMemberPose({ crossing, path, headDistanceM }: ActiveCrossing, index: number): Pose {
  const lateralM = crossing.members[index] === 'pedestrian' ? ((index % 3) - 1) * PEDESTRIAN_STAGGER_M : 0;
  return getPathPose(path, headDistanceM - index * crossing.spacingM, lateralM);
}

export function activateCrossing(simulation: Simulation, crossing: Crossing, placement: Placement): void {
  const path = crossing.path.map((arc): Arc => ({ ...arc, start: composePose(placement.origin, arc.start) }));
  const active: ActiveCrossing = {
    crossing,
    placement,
    path,
    phase: 'waiting',
    headDistanceM: 0,
    speedKmh: 0,
    members: [],
  };
  active.members = crossing.members.map((kind, index): RoadUser => {
    const id = simulation.nextRoadUserId++;
    const pose = getMemberPose(active, index);
    return { id, kind, pose, previousPose: pose, speedKmh: 0, isBraking: false, indicator: null };
  });
  simulation.crossings.push(active);
}

/** Returns the time that a column of vehicles still needs to leave its junction. */
export function getClearingSec({ crossing, headDistanceM }: ActiveCrossing): number {
  const remainingM = getPathLength(crossing.path) + getColumnLength(crossing) - headDistanceM;
  return remainingM / toMps(crossing.speedKmh);
}

function shouldStart({ car, lights }: Simulation, active: ActiveCrossing): boolean {
  const { crossing } = active;
  const distanceM = crossing.lineM - getFront(car);
  const meetingM = getConflictDistance(crossing, car.lateralM) + MEETING_RATIO * getColumnLength(crossing);
  const { maxKmh } = car.placement.section.profile.limit;
  const arrivalSec =
    distanceM / toMps(clamp(maxKmh, car.speedKmh, car.speedKmh + ACCELERATION_ALLOWANCE_KMH));
  const redSec = lights.find(({ lineM }) => lineM === crossing.lineM)?.remainingSec ?? Infinity;
  return (
    arrivalSec <= meetingM / toMps(crossing.speedKmh) + ACCELERATION_SEC / 2 ||
    (car.speedKmh === 0 && distanceM < QUEUE_RANGE_M) ||
    (redSec < Infinity && redSec <= getClearingSec(active) + ALL_RED_SEC)
  );
}

/** Returns how far the column may still move. It waits indefinitely if the car entered first. */
function getFreeDistance(active: ActiveCrossing, car: Car): number {
  const { crossing } = active;
  if (getFront(car) <= crossing.obstacleM || !crossing.conflictingExits.includes(car.exit.direction)) {
    return Infinity;
  }
  const toEntryM = getEntryDistance(crossing, car) - getColumnFrontDistance(active);
  return toEntryM >= 0 ? toEntryM : Infinity;
}

function hasLeftCarriageway(active: ActiveCrossing): boolean {
  const { crossing, placement, members } = active;
  if (crossing.joinedExit) return members.length === 0;
  return (
    getColumnRearDistance(active) > getConflictDistance(crossing, getLeftEdge(placement.section.profile))
  );
}

/** Turns the first member, which is `overshootM` beyond the end of the path, into ordinary traffic. */
function releaseMember(simulation: Simulation, active: ActiveCrossing, overshootM: number): void {
  const { crossing, placement, members, speedKmh } = active;
  const exit = crossing.joinedExit && findExit(placement.section, crossing.joinedExit);
  if (!exit) return;
  // Only a column of vehicles has a `joinedExit`.
  const { id, kind } = members.shift() as Pick<Vehicle, 'id' | 'kind'>;
  const lane = placement.section.profile.lanes - 1;
  const distanceM = exit.clearM + overshootM;
  const position = { placement, exit };
  addVehicle(simulation, createTrafficVehicle({ id, kind, position, lane, distanceM, speedKmh }));
}

function updatePhase({ closedCrossings }: Simulation, active: ActiveCrossing): void {
  if (active.phase === 'cleared') return;
  active.phase = hasLeftCarriageway(active) ? 'cleared' : 'crossing';
  if (active.phase === 'cleared') pull(closedCrossings, active.crossing);
}

function moveMembers(active: ActiveCrossing): void {
  const { crossing, members, speedKmh } = active;
  let index = crossing.members.length - members.length;
  for (const member of members) {
    member.previousPose = member.pose;
    member.speedKmh = speedKmh;
    if (speedKmh > 0) member.pose = getMemberPose(active, index);
    index++;
  }
}

function updateCrossing(simulation: Simulation, active: ActiveCrossing, deltaSec: number): void {
  const { crossing, members } = active;
  if (members.length === 0 || (active.phase === 'waiting' && !shouldStart(simulation, active))) return;
  const releasedCount = crossing.members.length - members.length;
  const overshootM = active.headDistanceM - releasedCount * crossing.spacingM - getPathLength(crossing.path);
  if (overshootM >= 0) releaseMember(simulation, active, overshootM);
  updatePhase(simulation, active);

  const hasArrived = overshootM >= 0 && !crossing.joinedExit;
  active.speedKmh = Math.min(
    crossing.speedKmh,
    active.speedKmh + (crossing.speedKmh * deltaSec) / ACCELERATION_SEC,
    getApproachSpeed(hasArrived ? 0 : getFreeDistance(active, simulation.car), BRAKE_MPS2),
  );
  active.headDistanceM += toMps(active.speedKmh) * deltaSec;
  moveMembers(active);
}

export function updateCrossings(simulation: Simulation, deltaSec: number): void {
  for (const active of simulation.crossings) updateCrossing(simulation, active, deltaSec);
}
