import { LANE_WIDTH_M } from '../road/crossSection';
import type { RoutePosition } from '../road/placement';
import { toMps } from '../road/units';
import { BRAKE_MPS2, getBrakingDistance } from './kinematics';
import type { Simulation, Vehicle } from './types';
import { getRear, setLane } from './vehicle';

// Two exits of a junction are a lane apart within this distance of its line. A fork's exits diverge slowly.
const DIVERGENCE_M = { crossroads: 24, medianOpening: 20, roundabout: 45, fork: 45 };
const SIDE_CLEARANCE_M = 0.4;

/**
 * Returns what to add to a lateral offset at `rear` to compare it with one at `front`, or null where the two
 * have taken different exits.
 */
function getLateralShift(rear: Vehicle, front: Vehicle): number | null {
  let laneShift = 0;
  let position: RoutePosition | null = front;
  while (position && position.placement !== rear.placement) {
    laneShift += position.placement.section.laneShift;
    position = position.placement.previous;
  }
  if (!position) return null;
  const { junction } = rear.placement.section;
  const hasDiverged =
    junction && position.exit !== rear.exit && getRear(front) > junction.lineM + DIVERGENCE_M[junction.kind];
  return hasDiverged ? null : laneShift * LANE_WIDTH_M;
}

/** `getLateralShift` for two vehicles in either order. */
function getShiftBetween(vehicle: Vehicle, other: Vehicle): number | null {
  if (vehicle.distanceM < other.distanceM) return getLateralShift(vehicle, other);
  const shiftM = getLateralShift(other, vehicle);
  return shiftM === null ? null : -shiftM;
}

export function isOnSameRoute(first: Vehicle, second: Vehicle): boolean {
  return getShiftBetween(first, second) !== null;
}

/**
 * Returns true where `vehicle`, moving sideways from `fromM` to `toM`, would share a path with `other`. A vehicle
 * that is changing lanes claims everything between its position and its target.
 */
function sweepsPath(vehicle: Vehicle, fromM: number, toM: number, other: Vehicle): boolean {
  const sweepM = (toM - fromM) / 2;
  const otherSweepM = (other.targetLateralM - other.lateralM) / 2;
  const separationM = Math.abs(other.lateralM + otherSweepM - (fromM + sweepM));
  const claimM = vehicle.halfWidthM + Math.abs(sweepM) + other.halfWidthM + Math.abs(otherSweepM);
  return separationM < claimM + SIDE_CLEARANCE_M;
}

export function isInPath(rear: Vehicle, front: Vehicle): boolean {
  const shiftM = getLateralShift(rear, front);
  return shiftM !== null && sweepsPath(rear, rear.lateralM + shiftM, rear.targetLateralM + shiftM, front);
}

export function findLeader({ car, vehicles }: Simulation, follower: Vehicle): Vehicle | null {
  const { distanceM } = follower;
  let leader: Vehicle | null = car.distanceM > distanceM && isInPath(follower, car) ? car : null;
  for (const vehicle of vehicles) {
    if (vehicle.isOncoming || vehicle.distanceM <= distanceM) continue;
    if ((!leader || getRear(vehicle) < getRear(leader)) && isInPath(follower, vehicle)) leader = vehicle;
  }
  return leader;
}

/** Returns the distance between the bumpers of `vehicle` and its leader, whichever way they drive. */
export function getLeaderGap({ leader, distanceM, halfLengthM }: Vehicle): number {
  return leader ? Math.abs(leader.distanceM - distanceM) - leader.halfLengthM - halfLengthM : Infinity;
}

interface GapRequirement {
  minGapM: number;
  /** The faster vehicle must also have this long to react, and then room to brake. */
  reactionSec: number;
}

/** A motorbike that shares a lane is in the way too, unlike the vehicle directly ahead or behind. */
function blocksLaneChange(vehicle: Vehicle, lane: number, other: Vehicle): boolean {
  const shiftM = getShiftBetween(vehicle, other);
  if (shiftM === null) return false;
  const currentM = vehicle.lateralM + shiftM;
  const oldTargetM = vehicle.targetLateralM + shiftM;
  const newTargetM = oldTargetM + (lane - vehicle.lane) * LANE_WIDTH_M;
  return (
    sweepsPath(vehicle, newTargetM, newTargetM, other) ||
    (sweepsPath(vehicle, currentM, newTargetM, other) && !sweepsPath(vehicle, currentM, oldTargetM, other))
  );
}

/** Returns true where `vehicle` could be in `lane` without coming too close to another vehicle. */
export function isLaneClear(
  { car, vehicles }: Simulation,
  vehicle: Vehicle,
  lane: number,
  { minGapM, reactionSec }: GapRequirement,
): boolean {
  const isTooClose = (other: Vehicle, velocityKmh: number): boolean => {
    const aheadM = other.distanceM - vehicle.distanceM;
    const closingKmh = Math.max(0, Math.sign(aheadM) * (vehicle.speedKmh - velocityKmh));
    const safeGapM = minGapM + toMps(closingKmh) * reactionSec + getBrakingDistance(closingKmh, BRAKE_MPS2);
    const gapM = Math.abs(aheadM) - vehicle.halfLengthM - other.halfLengthM;
    return other !== vehicle && gapM < safeGapM && blocksLaneChange(vehicle, lane, other);
  };
  return (
    !isTooClose(car, car.speedKmh) &&
    !vehicles.some((other) => isTooClose(other, other.isOncoming ? -other.speedKmh : other.speedKmh))
  );
}

/** Starts a lane change, and updates the `leader` of those behind at once, because they plan only a few times a second. */
export function changeLane(simulation: Simulation, vehicle: Vehicle, lane: number): void {
  setLane(vehicle, lane);
  vehicle.leader = findLeader(simulation, vehicle);
  for (const other of simulation.vehicles) {
    const isBehind = !other.isOncoming && other.distanceM < vehicle.distanceM;
    if (isBehind && isInPath(other, vehicle)) other.leader = findLeader(simulation, other);
  }
}
