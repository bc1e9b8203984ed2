// The car slows by itself for a turn, and stops short of whatever it must never hit.
import { findExit } from '../road/placement';
import { getCrossingObstacle } from './crossings';
import { getApproachSpeed, getEmergencySpeed } from './kinematics';
import { findJunctionAhead, findLaneEnd, isInJunction } from './lookahead';
import { getOncomingObstacle } from './oncomingConflict';
import { getLeaderGap } from './proximity';
import { getIntendedTurn, TURN_SELECTION_RANGE_M } from './steering';
import type { Car, Simulation } from './types';
import { getFront, getOccupiedLane } from './vehicle';

export const TURN_SPEED_KMH = 25;

const ASSIST_DECELERATION_MPS2 = 5;
const MAX_ASSIST_KMH_PER_SEC = 60;
const LINE_CLEARANCE_M = 0.5;
const LANE_END_RANGE_M = 40;
const LANE_END_CLEARANCE_M = 2;
const QUIZ_GAP_M = 10;

function getJunctionSpeedLimit(car: Car): number {
  const turn = getIntendedTurn(car);
  const section = isInJunction(car) ? car.placement.section : findJunctionAhead(car, TURN_SELECTION_RANGE_M);
  if (!section?.junction || section.junction.kind === 'fork') return Infinity;
  const distanceM = section.junction.lineM - getFront(car);
  if (!turn && !findExit(section, 'straight'))
    return getApproachSpeed(distanceM - LINE_CLEARANCE_M, ASSIST_DECELERATION_MPS2);
  if (!turn && section.junction.kind !== 'roundabout') return Infinity;
  return getApproachSpeed(distanceM, ASSIST_DECELERATION_MPS2, TURN_SPEED_KMH);
}

function getDeadEndLine(car: Car): number {
  const section = findJunctionAhead(car, LANE_END_RANGE_M);
  const isDeadEnd = section && !findExit(section, 'straight') && !getIntendedTurn(car);
  return isDeadEnd ? section.junction.lineM - LINE_CLEARANCE_M : Infinity;
}

/** Returns the route distance that the front bumper cannot pass. */
export function getObstacle(simulation: Simulation): number {
  const { car } = simulation;
  const laneEnd = findLaneEnd(car, getOccupiedLane(car), LANE_END_RANGE_M);
  return Math.min(
    laneEnd ? laneEnd.startM - LANE_END_CLEARANCE_M : Infinity,
    getDeadEndLine(car),
    getCrossingObstacle(simulation),
    getOncomingObstacle(simulation),
  );
}

export function getAssistedSpeedLimit(simulation: Simulation, deltaSec: number): number {
  const { car, quiz } = simulation;
  const followingKmh =
    quiz && car.leader
      ? getApproachSpeed(getLeaderGap(car) - QUIZ_GAP_M, ASSIST_DECELERATION_MPS2, car.leader.speedKmh)
      : Infinity;
  const comfortableKmh = Math.min(getJunctionSpeedLimit(car), followingKmh);
  return Math.min(
    Math.max(comfortableKmh, car.speedKmh - MAX_ASSIST_KMH_PER_SEC * deltaSec),
    getEmergencySpeed(getObstacle(simulation) - getFront(car)),
  );
}
