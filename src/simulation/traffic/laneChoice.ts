import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { toMps } from '../../road/units';
import { findJunctionAhead, findSectionAhead, isInJunction } from '../lookahead';
import { changeLane, isInPath, isLaneClear } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getLaneChangeSide, LANE_CHANGE_SEC } from '../vehicle';
import { getSpeedForNextLimits } from './approachSpeeds';
import { getLawfulLaneEnd, getLawfulSpeed, isOwnLane, PLANNING_RANGE_M } from './lawfulRoute';
import { pullOver } from './pullOver';

const MOVING_GAP = { minGapM: 8, reactionSec: 3 };
const CRAWLING_GAP = { minGapM: 4, reactionSec: 4 };
// Time to finish a lane change and slow for the turn that the new lane may demand.
const JUNCTION_APPROACH_SEC = 2.5;
const CRAWLING_SPEED_KMH = 10;

function getLaneCount({ placement: { section } }: TrafficVehicle): number {
  return Math.min(section.profile.lanes, section.endCrossSection.lanes);
}

function tryLaneChange(simulation: Simulation, vehicle: TrafficVehicle, lane: number): boolean {
  const { speedKmh, placement, kind } = vehicle;
  const isPossible =
    speedKmh <= getLawfulSpeed(placement.section.profile, kind, lane) &&
    !findSectionAhead(
      vehicle,
      toMps(speedKmh) * LANE_CHANGE_SEC,
      ({ strips, closedLanes, landmark }) =>
        strips[0].hasSolidLaneLines || closedLanes.includes(lane) || landmark === 'tollStation',
    ) &&
    isLaneClear(simulation, vehicle, lane, speedKmh > CRAWLING_SPEED_KMH ? MOVING_GAP : CRAWLING_GAP);
  if (isPossible) changeLane(simulation, vehicle, lane);
  return isPossible;
}

/** Moves one lane towards the nearest lane that goes on for longer. */
function leaveEndingLane(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  const lanes = sortBy(range(getLaneCount(vehicle)), (lane) => Math.abs(lane - vehicle.lane));
  const openLane = lanes.find(
    (lane) => lane !== vehicle.lane && getLawfulLaneEnd(vehicle, lane, simulation.checks) > vehicle.laneEndM,
  );
  if (openLane === undefined) return false;
  return tryLaneChange(simulation, vehicle, vehicle.lane + Math.sign(openLane - vehicle.lane));
}

function tryOptionalLane(simulation: Simulation, vehicle: TrafficVehicle, lane: number): boolean {
  return (
    lane >= 0 &&
    lane < getLaneCount(vehicle) &&
    !findJunctionAhead(vehicle, toMps(vehicle.speedKmh) * JUNCTION_APPROACH_SEC) &&
    getLawfulLaneEnd(vehicle, lane, simulation.checks) === Infinity &&
    vehicle.speedKmh <= getSpeedForNextLimits(vehicle, lane) &&
    tryLaneChange(simulation, vehicle, lane)
  );
}

/**
 * Slower traffic keeps right, but never moves into the player's lane by choice. Before a line it leaves that
 * lane to either side, because a queue would do the player's stopping.
 */
function choosePreferredLane(simulation: Simulation, vehicle: TrafficVehicle): boolean {
  const { car, checks } = simulation;
  const { lane, kind } = vehicle;
  if (vehicle.speedKmh <= CRAWLING_SPEED_KMH || vehicle.distanceM < car.distanceM) return false;
  const isInCarPath = isInPath(car, vehicle);
  const prefersRight =
    isInCarPath || (kind !== 'car' && (lane + 1 !== car.lane || isOwnLane(vehicle, lane + 1, checks)));
  if (prefersRight && tryOptionalLane(simulation, vehicle, lane + 1)) return true;
  const wouldQueueAheadOfCar = isInCarPath && vehicle.stopM < getFront(vehicle) + PLANNING_RANGE_M;
  return wouldQueueAheadOfCar && tryOptionalLane(simulation, vehicle, lane - 1);
}

export function chooseLane(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (pullOver(simulation, vehicle)) return;
  vehicle.laneEndM = getLawfulLaneEnd(vehicle, vehicle.lane, simulation.checks);
  if (getLaneChangeSide(vehicle) || isInJunction(vehicle)) return;
  const hasChanged =
    vehicle.laneEndM < Infinity
      ? leaveEndingLane(simulation, vehicle)
      : choosePreferredLane(simulation, vehicle);
  if (hasChanged) vehicle.laneEndM = getLawfulLaneEnd(vehicle, vehicle.lane, simulation.checks);
}
