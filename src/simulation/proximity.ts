import { getLaneCenter, LANE_WIDTH_M } from '../road/crossSection';
import type { RoutePosition } from '../road/placement';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import type { Simulation, Vehicle } from './types';
import { getFront, getRear } from './vehicle';

// Two exits of a junction are a lane apart within this distance of its line; a fork's part slowly.
const DIVERGENCE_M = { crossroads: 16, medianOpening: 20, roundabout: 45, fork: 45 };
const SIDE_CLEARANCE_M = 0.4;

/**
 * Returns what to add to a lateral offset at `rear` to compare it with one at `front`, or null where the two
 * have taken different exits.
 */
function getLateralShift(rear: Vehicle, front: Vehicle): number | null {
  let shiftM = 0;
  let position: RoutePosition | null = front;
  while (position && position.placement !== rear.placement) {
    shiftM += position.placement.section.laneShift * LANE_WIDTH_M;
    position = position.placement.previous;
  }
  if (!position) return null;
  const { junction } = rear.placement.section;
  const hasDiverged =
    junction && position.exit !== rear.exit && getRear(front) > junction.lineM + DIVERGENCE_M[junction.kind];
  return hasDiverged ? null : shiftM;
}

export function isOnSameRoute(first: Vehicle, second: Vehicle): boolean {
  const shiftM =
    first.distanceM < second.distanceM ? getLateralShift(first, second) : getLateralShift(second, first);
  return shiftM !== null;
}

/** A vehicle that is changing lanes claims everything between its position and its target lane. */
function isInPath(rear: Vehicle, front: Vehicle): boolean {
  const shiftM = getLateralShift(rear, front);
  if (shiftM === null) return false;
  const rearTargetM = getLaneCenter(rear.lane);
  const frontTargetM = getLaneCenter(front.lane);
  const separationM = Math.max(
    Math.min(front.lateralM, frontTargetM) - Math.max(rear.lateralM, rearTargetM) - shiftM,
    Math.min(rear.lateralM, rearTargetM) + shiftM - Math.max(front.lateralM, frontTargetM),
  );
  return separationM < (DIMENSIONS[rear.kind].widthM + DIMENSIONS[front.kind].widthM) / 2 + SIDE_CLEARANCE_M;
}

export function findLeader({ car, vehicles }: Simulation, follower: Vehicle): Vehicle | null {
  let leader: Vehicle | null = car.distanceM > follower.distanceM && isInPath(follower, car) ? car : null;
  for (const vehicle of vehicles) {
    const isNearer =
      vehicle.distanceM > follower.distanceM && (!leader || vehicle.distanceM < leader.distanceM);
    if (isNearer && !vehicle.isOncoming && isInPath(follower, vehicle)) leader = vehicle;
  }
  return leader;
}

export function getLeaderGap(vehicle: Vehicle): number {
  return vehicle.leader ? getRear(vehicle.leader) - getFront(vehicle) : Infinity;
}

export interface GapRequirement {
  minGapM: number;
  /** The gap must also last this long at the two vehicles' closing speed. */
  closingSec: number;
}

/** Returns true where `vehicle` could be in `lane` without coming too close to another vehicle. */
export function isLaneClear(
  simulation: Simulation,
  vehicle: Vehicle,
  lane: number,
  { minGapM, closingSec }: GapRequirement,
): boolean {
  const moved = { ...vehicle, lane, lateralM: getLaneCenter(lane) };
  const isTooClose = (other: Vehicle, otherSpeedKmh: number): boolean => {
    const isAhead = other.distanceM > moved.distanceM;
    const [rear, front] = isAhead ? [moved, other] : [other, moved];
    const closingKmh = Math.max(0, isAhead ? moved.speedKmh - otherSpeedKmh : otherSpeedKmh - moved.speedKmh);
    const gapM = getRear(front) - getFront(rear);
    return other !== vehicle && gapM < minGapM + toMps(closingKmh) * closingSec && isInPath(rear, front);
  };
  return (
    !isTooClose(simulation.car, simulation.car.speedKmh) &&
    !simulation.vehicles.some((other) =>
      isTooClose(other, other.isOncoming ? -other.speedKmh : other.speedKmh),
    )
  );
}
