// Decisions of a vehicle that drives the player's way.
import type { JunctionSection } from '../../road/layout/junction';
import type { SectionExit } from '../../road/sectionTypes';
import type { Check } from '../../road/types';
import { toMps } from '../../road/units';
import { getApproachSpeed, TURN_SPEED_KMH } from '../kinematics';
import { findJunctionAhead, isInJunction } from '../lookahead';
import { hasOncomingVehicle } from '../oncomingConflict';
import { findLeader } from '../proximity';
import { getTurnSide } from '../steering';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { getFront, getLaneChangeSide, setExit } from '../vehicle';
import { yieldToCar } from './courtesy';
import { COMFORTABLE_MPS2, followRoad, shouldStopAtLight } from './following';
import { chooseLane } from './laneChoice';
import { getLaneExits, getLawfulSpeed, PLANNING_RANGE_M } from './lawfulRoute';

const LINE_CLEARANCE_M = 1;
const LANE_END_CLEARANCE_M = 4;
// Distant traffic drives slowly, so that a player at the limit catches up with it.
const DISTANT_CRUISE_RATIO = 0.75;
const NEAR_RANGE_M = 20;
const NEAR_RANGE_SEC = 3;
// The time until the next route plan, with a margin.
const PLAN_LEAD_SEC = 0.8;
const PASSAGE_VIEW_RANGE_M = 150;

function getPreferredSpeed(car: Car, vehicle: TrafficVehicle): number {
  const { profile } = vehicle.placement.section;
  const maxKmh = getLawfulSpeed(profile, vehicle.kind, vehicle.lane);
  const isNear = vehicle.distanceM - car.distanceM < NEAR_RANGE_M + toMps(maxKmh) * NEAR_RANGE_SEC;
  // Traffic never dawdles in front of the player.
  if (profile.lanes === 1 || vehicle.lane === car.lane) return maxKmh;
  const cruiseKmh = maxKmh * vehicle.cruiseRatio * (isNear ? 1 : DISTANT_CRUISE_RATIO);
  return Math.min(maxKmh, Math.max(cruiseKmh, profile.limit.minKmh ?? 0));
}

/** Returns the speed from which `vehicle` slows to `speedKmh` by `atM`. */
function getSpeedBefore(vehicle: TrafficVehicle, atM: number, speedKmh: number): number {
  const distanceM = atM - getFront(vehicle) - toMps(vehicle.speedKmh) * PLAN_LEAD_SEC;
  return getApproachSpeed(distanceM, COMFORTABLE_MPS2, speedKmh);
}

function getSpeedForNextLimits(vehicle: TrafficVehicle): number {
  const horizonM = vehicle.distanceM + PLANNING_RANGE_M;
  const { profile, next } = vehicle.placement.section;
  let speedKmh = Infinity;
  for (let section = next; section && section.startM < horizonM; section = section.next) {
    if (section.profile === profile) continue;
    const maxKmh = getLawfulSpeed(section.profile, vehicle.kind, vehicle.lane);
    speedKmh = Math.min(speedKmh, getSpeedBefore(vehicle, section.startM, maxKmh));
  }
  return speedKmh;
}

/** On a single lane, a vehicle leaves the player's way, or it would lead the player to every later line. */
function chooseExit(
  { checks, direction }: Simulation,
  vehicle: TrafficVehicle,
  section: JunctionSection,
): SectionExit | undefined {
  const exits = getLaneExits(section, vehicle.lane, checks);
  const turnsOff = section.profile.lanes === 1 && direction?.maneuver !== 'right';
  return exits.find((exit) => turnsOff && exit.direction === 'right') ?? exits[0];
}

/** Selects the exit and the indicator, and returns the speed that the turn allows. */
function planTurn(simulation: Simulation, vehicle: TrafficVehicle): number {
  const { section: ownSection } = vehicle.placement;
  const isCommitted = isInJunction(vehicle);
  const section = isCommitted
    ? (ownSection as JunctionSection)
    : findJunctionAhead(vehicle, PLANNING_RANGE_M);
  const exit = isCommitted ? vehicle.exit : section && chooseExit(simulation, vehicle, section);
  vehicle.indicator = getLaneChangeSide(vehicle);
  if (!section || !exit) return Infinity;
  if (section === ownSection) {
    setExit(vehicle, exit);
    vehicle.indicator ??= getTurnSide(exit.direction);
  }
  const { kind, lineM } = section.junction;
  const isTurning = kind === 'roundabout' || (kind !== 'fork' && exit.direction !== 'straight');
  return isTurning ? getSpeedBefore(vehicle, lineM, TURN_SPEED_KMH) : Infinity;
}

export function planForwardRoute(simulation: Simulation, vehicle: TrafficVehicle): void {
  chooseLane(simulation, vehicle);
  vehicle.cruiseSpeedKmh = Math.min(
    getPreferredSpeed(simulation.car, vehicle),
    getSpeedForNextLimits(vehicle),
    planTurn(simulation, vehicle),
  );
}

function isClosedByCheck(simulation: Simulation, vehicle: TrafficVehicle, check: Check): boolean {
  if (check.kind === 'stopLine') return vehicle.servedLineM !== check.atM;
  return (
    check.kind === 'narrowPassage' &&
    hasOncomingVehicle(simulation, { entryM: check.atM, farEntryM: check.endM + PASSAGE_VIEW_RANGE_M })
  );
}

function getClosedLine(simulation: Simulation, vehicle: TrafficVehicle): number {
  const frontM = getFront(vehicle);
  let closedM = Infinity;
  for (const check of simulation.checks) {
    if (check.atM >= frontM && isClosedByCheck(simulation, vehicle, check))
      closedM = Math.min(closedM, check.atM);
  }
  for (const light of simulation.lights) {
    const distanceM = light.lineM - frontM;
    if (distanceM >= 0 && shouldStopAtLight(vehicle, light, distanceM))
      closedM = Math.min(closedM, light.lineM);
  }
  for (const { lineM } of simulation.closedCrossings) {
    if (lineM >= frontM) closedM = Math.min(closedM, lineM);
  }
  return closedM;
}

export function planForwardSpeed(simulation: Simulation, vehicle: TrafficVehicle): void {
  const lineM = getClosedLine(simulation, vehicle);
  if (vehicle.speedKmh === 0 && lineM - getFront(vehicle) < 2 * LINE_CLEARANCE_M) vehicle.servedLineM = lineM;
  // A vehicle that is already beyond the end of its lane drives on until it can leave it.
  const laneEndM = vehicle.laneEndM > getFront(vehicle) ? vehicle.laneEndM : Infinity;
  vehicle.stopM = Math.min(laneEndM - LANE_END_CLEARANCE_M, lineM - LINE_CLEARANCE_M);
  vehicle.leader = findLeader(simulation, vehicle);
  followRoad(vehicle);
  yieldToCar(simulation, vehicle);
}
