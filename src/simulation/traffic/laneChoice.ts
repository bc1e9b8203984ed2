import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { JunctionSection } from '../../road/layout/junction';
import { getTurnLane } from '../../road/layout/junctionShapes';
import type { SectionExit } from '../../road/sectionTypes';
import type { Check } from '../../road/types';
import { findJunctionAhead, findSectionAhead, isInJunction } from '../lookahead';
import { isLaneClear } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, getLaneChangeSide } from '../vehicle';

export const PLANNING_RANGE_M = 140;

const MOVING_GAP = { minGapM: 14, closingSec: 5 };
const STANDING_GAP = { minGapM: 4, closingSec: 5 };

/** Returns the exits that traffic takes. It turns left only where it cannot go straight, and never U-turns. */
export function getTrafficExits({ exits, junction }: JunctionSection, checks: Check[]): SectionExit[] {
  const isBanned = ({ direction }: SectionExit): boolean =>
    direction === 'uturn' ||
    checks.some(
      (check) => check.kind === 'junctionExit' && check.atM === junction.lineM && check.offences[direction],
    );
  const lawfulExits = exits.filter((exit) => !isBanned(exit));
  const canGoStraight = lawfulExits.some((exit) => exit.direction === 'straight');
  return lawfulExits.filter((exit) => exit.direction !== 'left' || !canGoStraight);
}

export function findLaneExit(
  section: JunctionSection,
  lane: number,
  checks: Check[],
): SectionExit | undefined {
  return getTrafficExits(section, checks).find(({ direction }) => {
    const isReachable = direction === 'straight' || lane === getTurnLane(direction, section.profile);
    return isReachable && (section.junction.laneArrows?.[lane]?.includes(direction) ?? true);
  });
}

function getLaneRestriction(vehicle: TrafficVehicle, lane: number, check: Check): number {
  const isReserved =
    check.kind === 'reservedLanes' &&
    check.endM > vehicle.distanceM &&
    check.lanes.includes(lane) &&
    !check.vehicleKinds.includes(vehicle.kind);
  const isOtherLaneRequired =
    check.kind === 'requiredLane' && check.atM > getFront(vehicle) && check.lane !== lane;
  return isReserved || isOtherLaneRequired ? check.atM : Infinity;
}

/** Returns how far `vehicle` may lawfully drive in `lane`; infinite where no end is within planning range. */
export function getLawfulLaneEnd(vehicle: TrafficVehicle, lane: number, checks: Check[]): number {
  let shiftedLane = lane - vehicle.placement.section.laneShift;
  const blockedSection = findSectionAhead(
    vehicle,
    PLANNING_RANGE_M,
    ({ laneShift, profile, endCrossSection, closedLanes }) => {
      shiftedLane += laneShift;
      return (
        shiftedLane >= Math.min(profile.lanes, endCrossSection.lanes) || closedLanes.includes(shiftedLane)
      );
    },
  );
  const junctionSection = findJunctionAhead(vehicle, PLANNING_RANGE_M);
  let endM = blockedSection?.startM ?? Infinity;
  if (junctionSection && !findLaneExit(junctionSection, lane, checks))
    endM = Math.min(endM, junctionSection.junction.lineM);
  for (const check of checks) endM = Math.min(endM, getLaneRestriction(vehicle, lane, check));
  return endM > getFront(vehicle) + PLANNING_RANGE_M ? Infinity : endM;
}

/** Moves one lane towards the nearest lane that goes on for longer than `laneEndM`, once there is a gap. */
export function leaveEndingLane(
  simulation: Simulation,
  vehicle: TrafficVehicle,
  laneEndM: number,
  checks: Check[],
): void {
  if (getLaneChangeSide(vehicle) || isInJunction(vehicle)) return;
  const { profile, endCrossSection } = vehicle.placement.section;
  const lanes = sortBy(range(Math.min(profile.lanes, endCrossSection.lanes)), (lane) =>
    Math.abs(lane - vehicle.lane),
  );
  const openLane = lanes.find(
    (lane) => lane !== vehicle.lane && getLawfulLaneEnd(vehicle, lane, checks) > laneEndM,
  );
  if (openLane === undefined) return;
  const nextLane = vehicle.lane + Math.sign(openLane - vehicle.lane);
  if (isLaneClear(simulation, vehicle, nextLane, vehicle.speedKmh > 0 ? MOVING_GAP : STANDING_GAP))
    vehicle.lane = nextLane;
}
