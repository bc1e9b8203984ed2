// The lane, the exit and the cruising speed of a vehicle that drives the player's way.
import { getLaneCenter } from '../../road/crossSection';
import type { JunctionSection } from '../../road/layout/junction';
import type { SectionExit } from '../../road/sectionTypes';
import { TURN_SPEED_KMH } from '../kinematics';
import { findJunctionAhead, isInJunction } from '../lookahead';
import { getTurnSide } from '../steering';
import type { Simulation, TrafficVehicle } from '../types';
import { getLaneChangeSide, setExit } from '../vehicle';
import { getSpeedBefore, getSpeedForNextLimits } from './approachSpeeds';
import { chooseLane } from './laneChoice';
import { getLaneExits, PLANNING_RANGE_M } from './lawfulRoute';
import { getPreferredSpeed } from './preferredSpeed';
import { isHeavy } from './trafficMix';

// The tail of a long vehicle swings into the next lane unless it keeps to the inside of a turn.
const HEAVY_TURN_OFFSET_M = { left: -0.4, right: 0.7 };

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

function keepInsideOfTurn(vehicle: TrafficVehicle): void {
  const { placement, exit, distanceM, lane } = vehicle;
  const isTight = placement.section.junction?.kind === 'crossroads' && distanceM < exit.clearM;
  const side = isTight ? getTurnSide(exit.direction) : null;
  vehicle.targetLateralM = getLaneCenter(lane) + (side ? HEAVY_TURN_OFFSET_M[side] : 0);
}

export function planForwardRoute(simulation: Simulation, vehicle: TrafficVehicle): void {
  chooseLane(simulation, vehicle);
  if (isHeavy(vehicle.kind)) keepInsideOfTurn(vehicle);
  vehicle.cruiseSpeedKmh = Math.min(
    getPreferredSpeed(simulation, vehicle),
    getSpeedForNextLimits(vehicle, vehicle.lane),
    planTurn(simulation, vehicle),
  );
}
