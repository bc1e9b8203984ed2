// Decisions of a vehicle that drives the player's way.
import { getLaneSpeedMax } from '../../road/speedLimits';
import type { Check } from '../../road/types';
import { toMps } from '../../road/units';
import { getApproachSpeed } from '../kinematics';
import { findJunctionAhead, findSectionAhead, getSituationsBetween, isInJunction } from '../lookahead';
import { hasOncomingVehicle } from '../oncomingConflict';
import { findLeader, getLeaderGap } from '../proximity';
import { TURN_SPEED_KMH } from '../speedAssist';
import { getTurnSide } from '../steering';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getLaneChangeSide } from '../vehicle';
import { COMFORTABLE_DECELERATION_MPS2, getFollowingSpeed, shouldStopAtLight } from './comfort';
import { findLaneExit, getLawfulLaneEnd, leaveEndingLane, PLANNING_RANGE_M } from './laneChoice';

const LINE_CLEARANCE_M = 1;
const STANDING_GAP_M = 2.5;
// A vehicle that follows the player stays behind the camera.
const STANDING_GAP_BEHIND_CAR_M = 13;
// Distant traffic drives slowly, so that a player at the limit catches up with it.
const DISTANT_CRUISE_RATIO = 0.7;
const NEAR_RANGE_M = 25;
const NEAR_RANGE_SEC = 3;
// Half the deceleration of the player's decelerator, at ten plans a second.
const MAX_CRUISE_DROP_KMH = 0.5;
const PASSAGE_VIEW_RANGE_M = 150;

function getCruiseSpeed({ car }: Simulation, vehicle: TrafficVehicle): number {
  const { script, placement } = vehicle;
  const aheadM = vehicle.distanceM - car.distanceM;
  if (script) return vehicle.speedKmh > 0 || aheadM <= script.triggerGapM ? script.speedKmh : 0;
  const { limit, lanes } = placement.section.profile;
  const maxKmh = getLaneSpeedMax(limit, vehicle.lane);
  const isNear = aheadM < NEAR_RANGE_M + toMps(maxKmh) * NEAR_RANGE_SEC;
  // Traffic never holds up a player who keeps to the limit.
  if (lanes === 1 || (isNear && vehicle.lane === car.lane)) return maxKmh;
  const cruiseKmh = Math.max(
    limit.minKmh ?? 0,
    maxKmh * vehicle.cruiseRatio * (isNear ? 1 : DISTANT_CRUISE_RATIO),
  );
  return Math.min(maxKmh, Math.max(cruiseKmh, vehicle.speedKmh - MAX_CRUISE_DROP_KMH));
}

function getSpeedForNextLimit(vehicle: TrafficVehicle): number {
  const section = findSectionAhead(
    vehicle,
    PLANNING_RANGE_M,
    ({ profile }) => getLaneSpeedMax(profile.limit, vehicle.lane) < vehicle.speedKmh,
  );
  if (!section) return Infinity;
  const maxKmh = getLaneSpeedMax(section.profile.limit, vehicle.lane);
  return getApproachSpeed(section.startM - getFront(vehicle), COMFORTABLE_DECELERATION_MPS2, maxKmh);
}

function getTurnSpeed(vehicle: TrafficVehicle): number {
  const { junction } = vehicle.placement.section;
  const isTurning =
    junction &&
    junction.kind !== 'fork' &&
    (junction.kind === 'roundabout' || vehicle.exit.direction !== 'straight');
  if (!isTurning || vehicle.distanceM > vehicle.exit.clearM) return Infinity;
  return getApproachSpeed(junction.lineM - getFront(vehicle), COMFORTABLE_DECELERATION_MPS2, TURN_SPEED_KMH);
}

function isClosedByCheck(simulation: Simulation, vehicle: TrafficVehicle, check: Check): boolean {
  if (check.kind === 'stopLine') return vehicle.servedLineM !== check.atM;
  return (
    check.kind === 'narrowPassage' &&
    hasOncomingVehicle(simulation, { entryM: check.atM, farEntryM: check.endM + PASSAGE_VIEW_RANGE_M })
  );
}

function getClosedLine(simulation: Simulation, vehicle: TrafficVehicle, checks: Check[]): number {
  const frontM = getFront(vehicle);
  const linesM = [
    ...checks.filter((check) => isClosedByCheck(simulation, vehicle, check)).map((check) => check.atM),
    ...simulation.lights
      .filter((light) => shouldStopAtLight(vehicle, light, light.lineM - frontM))
      .map((light) => light.lineM),
    ...simulation.crossings.filter(({ phase }) => phase !== 'cleared').map(({ crossing }) => crossing.lineM),
  ];
  return Math.min(...linesM.filter((lineM) => lineM >= frontM));
}

function chooseLaneAndExit(simulation: Simulation, vehicle: TrafficVehicle, checks: Check[]): number {
  const laneEndM = getLawfulLaneEnd(vehicle, vehicle.lane, checks);
  if (laneEndM < Infinity) leaveEndingLane(simulation, vehicle, laneEndM, checks);
  const section = findJunctionAhead(vehicle, PLANNING_RANGE_M);
  const isApproaching = section === vehicle.placement.section;
  if (isApproaching) vehicle.exit = findLaneExit(section, vehicle.lane, checks) ?? vehicle.exit;
  const turn = isApproaching || isInJunction(vehicle) ? vehicle.exit.direction : null;
  vehicle.indicator = getLaneChangeSide(vehicle) ?? getTurnSide(turn);
  return laneEndM;
}

export function planForward(simulation: Simulation, vehicle: TrafficVehicle): void {
  const frontM = getFront(vehicle);
  const checks = getSituationsBetween(simulation.road, vehicle.distanceM, frontM + PLANNING_RANGE_M).flatMap(
    (situation) => situation.checks,
  );
  if (vehicle.distanceM > (vehicle.script?.releaseM ?? Infinity)) vehicle.script = null;

  const laneEndM = chooseLaneAndExit(simulation, vehicle, checks);
  const lineM = getClosedLine(simulation, vehicle, checks);
  if (vehicle.speedKmh === 0 && lineM - frontM < 2 * LINE_CLEARANCE_M) vehicle.servedLineM = lineM;
  vehicle.stopM = Math.min(laneEndM, lineM) - LINE_CLEARANCE_M;
  vehicle.leader = findLeader(simulation, vehicle);
  const standingGapM = vehicle.leader === simulation.car ? STANDING_GAP_BEHIND_CAR_M : STANDING_GAP_M;
  vehicle.targetSpeedKmh = Math.min(
    getCruiseSpeed(simulation, vehicle),
    getSpeedForNextLimit(vehicle),
    getTurnSpeed(vehicle),
    getFollowingSpeed(vehicle, getLeaderGap(vehicle), standingGapM),
    getApproachSpeed(vehicle.stopM - frontM, COMFORTABLE_DECELERATION_MPS2),
  );
}
