// The car slows by itself for a turn, and stops short of whatever it must never hit.
import { type JunctionSection, LINE_TO_MOUTH_M } from '../road/layout/junction';
import { findExit } from '../road/placement';
import { getCrossingObstacle } from './crossingConflict';
import { BRAKE_MPS2, getApproachSpeed, TURN_SPEED_KMH } from './kinematics';
import { findJunctionAhead, findLaneEnd, isInJunction } from './lookahead';
import { getOncomingObstacle } from './oncomingConflict';
import { getLeaderGap } from './proximity';
import { getIntendedTurn, getMergeRange, TURN_SELECTION_RANGE_M } from './steering';
import type { Car, Simulation } from './types';
import { getFront, getOccupiedLane } from './vehicle';

const ASSIST_MPS2 = 5;
// Beyond any real brake: it only keeps bodies from overlapping, and the car on its curve.
const EMERGENCY_MPS2 = 30;
const MAX_ASSIST_KMH_PER_SEC = 60;
const LINE_CLEARANCE_M = 0.5;
const LANE_END_CLEARANCE_M = 2;
const FOLLOWING_GAP_M = 10;

function getJunctionSpeedLimit(car: Car, section: JunctionSection, minSpeedKmh: number): number {
  const { kind, lineM } = section.junction;
  const isTurning = kind === 'roundabout' || getIntendedTurn(car) !== null;
  if (kind === 'fork' || (!isTurning && findExit(section, 'straight'))) return Infinity;
  // With no turn selected at a T-junction, the car waits at the line.
  const endSpeedKmh = isTurning ? TURN_SPEED_KMH : 0;
  const distanceM = lineM - LINE_CLEARANCE_M - getFront(car);
  return Math.min(
    Math.max(minSpeedKmh, getApproachSpeed(distanceM, ASSIST_MPS2, endSpeedKmh)),
    getApproachSpeed(distanceM + (isTurning ? LINE_TO_MOUTH_M : 0), EMERGENCY_MPS2, endSpeedKmh),
  );
}

function getLaneObstacle(car: Car): number {
  const laneEnd = findLaneEnd(car, getOccupiedLane(car), getMergeRange(car));
  return laneEnd ? laneEnd.startM - LANE_END_CLEARANCE_M : Infinity;
}

/** Returns the route distance that the front bumper cannot pass. */
export function getObstacle(simulation: Simulation): number {
  return Math.min(
    getLaneObstacle(simulation.car),
    getCrossingObstacle(simulation),
    getOncomingObstacle(simulation),
  );
}

function getObstacleSpeedLimit(simulation: Simulation, minSpeedKmh: number): number {
  const { car } = simulation;
  const obstacleM = getObstacle(simulation);
  if (obstacleM === Infinity) return Infinity;
  // Braking early for a road user would do the player's yielding, so only the end of a lane gets it.
  const laneEndM = car.lane === getOccupiedLane(car) ? getLaneObstacle(car) : Infinity;
  return Math.min(
    Math.max(minSpeedKmh, getApproachSpeed(laneEndM - getFront(car), BRAKE_MPS2)),
    getApproachSpeed(obstacleM - getFront(car), EMERGENCY_MPS2),
  );
}

/** Keeps the gap while the player has no controls. */
function getFollowingSpeedLimit(car: Car, minSpeedKmh: number): number {
  if (!car.leader) return Infinity;
  const followingKmh = getApproachSpeed(
    getLeaderGap(car) - FOLLOWING_GAP_M,
    ASSIST_MPS2,
    car.leader.speedKmh,
  );
  return Math.max(minSpeedKmh, followingKmh);
}

export function getAssistedSpeedLimit(simulation: Simulation, deltaSec: number): number {
  const { car, quiz, outcome } = simulation;
  const minSpeedKmh = car.speedKmh - MAX_ASSIST_KMH_PER_SEC * deltaSec;
  const section = isInJunction(car)
    ? (car.placement.section as JunctionSection)
    : findJunctionAhead(car, TURN_SELECTION_RANGE_M);
  return Math.min(
    section ? getJunctionSpeedLimit(car, section, minSpeedKmh) : Infinity,
    quiz || outcome ? getFollowingSpeedLimit(car, minSpeedKmh) : Infinity,
    getObstacleSpeedLimit(simulation, minSpeedKmh),
  );
}
