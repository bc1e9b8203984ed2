// A vehicle ahead on a single lane would hold the player's speed and stop at every line first, so it makes way.
import type { Section } from '../../road/sectionTypes';
import { getBrakingDistance } from '../kinematics';
import { findSectionAhead } from '../lookahead';
import { changeLane, isLaneClear } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront } from '../vehicle';
import { COMFORTABLE_MPS2 } from './following';
import { PLANNING_RANGE_M } from './lawfulRoute';

const VERGE_LANE = 1;
const MIN_PULL_OVER_DISTANCE_M = 10;
const VERGE_GAP = { minGapM: 1, reactionSec: 0 };
/** From the start of a section. Signs stand at the ends of sections, so this stretch of verge is free. */
export const LAY_BY = { fromM: 10, toM: 48 };

export function hasLayBy({ profile, lengthM, strips, junction, landmark, markings }: Section): boolean {
  const isPlainStraight = strips[0].curvature === 0 && !junction && !landmark && markings.length === 0;
  return profile.setting === 'rural' && isPlainStraight && lengthM > LAY_BY.toM;
}

export function isSingleLane({ profile, endCrossSection }: Section): boolean {
  return profile.lanes === 1 && endCrossSection.lanes === 1;
}

function findPullOverPoint(vehicle: TrafficVehicle): number {
  const earliestM = getFront(vehicle) + getBrakingDistance(vehicle.speedKmh, COMFORTABLE_MPS2) / 2;
  const section = findSectionAhead(
    vehicle,
    PLANNING_RANGE_M,
    (candidate) =>
      !isSingleLane(candidate) ||
      candidate.profile.setting === 'expressway' ||
      (candidate.startM > earliestM && hasLayBy(candidate)),
  );
  if (!section || !isSingleLane(section)) return Infinity;
  if (hasLayBy(section)) return section.startM + LAY_BY.toM;
  // Motorbikes may not use an expressway, and its ramp is the only way on.
  return vehicle.kind === 'motorbike' ? section.startM : Infinity;
}

/** Returns true once `vehicle` has decided to stop on the verge. */
export function pullOver(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  if (vehicle.pullOverM === Infinity) vehicle.pullOverM = findPullOverPoint(vehicle);
  if (vehicle.pullOverM === Infinity) return false;
  const remainingM = vehicle.pullOverM - getFront(vehicle);
  if (vehicle.lane < VERGE_LANE && remainingM < LAY_BY.toM - LAY_BY.fromM) {
    // With the verge full, stopping would block the road.
    if (remainingM < MIN_PULL_OVER_DISTANCE_M) {
      vehicle.pullOverM = Infinity;
      return false;
    }
    if (isLaneClear(simulation, vehicle, VERGE_LANE, VERGE_GAP)) changeLane(simulation, vehicle, VERGE_LANE);
  }
  vehicle.laneEndM = vehicle.pullOverM;
  return true;
}
