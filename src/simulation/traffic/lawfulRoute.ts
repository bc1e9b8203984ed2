// The speeds, lanes and exits that the law leaves to a vehicle.
import type { JunctionSection } from '../../road/layout/junction';
import { getTurnLane } from '../../road/layout/junctionShapes';
import type { RoadProfile, Section, SectionExit } from '../../road/sectionTypes';
import { getDefaultLimit, getLaneSpeedMax } from '../../road/speedLimits';
import type { Check, VehicleKind } from '../../road/types';
import { findSectionAhead } from '../lookahead';
import type { Vehicle } from '../types';
import { getFront } from '../vehicle';

export const PLANNING_RANGE_M = 160;

const SINGLE_LANE_RANGE_M = 380;
// A vehicle that waits to leave a turn lane keeps this much of it free for a player who waits to enter it.
const TURN_LANE_ENTRY_M = 14;
/** Outside built-up areas and expressways, relative to a car (Circular 38/2024, Article 6). */
const LIMIT_REDUCTION_KMH: Record<VehicleKind, number> = {
  car: 0,
  coach: 10,
  lorry: 10,
  bus: 20,
  motorbike: 20,
};

export function getLawfulSpeed(profile: RoadProfile, kind: VehicleKind, lane: number): number {
  const { setting, limit } = profile;
  const postedKmh = getLaneSpeedMax(limit, lane);
  if (setting !== 'rural' && setting !== 'mountain') return postedKmh;
  return Math.min(postedKmh, getDefaultLimit(setting, profile).maxKmh - LIMIT_REDUCTION_KMH[kind]);
}

/** Where the road or a sign leaves one lane, traffic ahead of the player would jam and could not be passed. */
export function isBeforeSingleLane(vehicle: Vehicle, checks: Check[]): boolean {
  const { distanceM } = vehicle;
  return (
    findSectionAhead(vehicle, SINGLE_LANE_RANGE_M, ({ profile }) => profile.lanes === 1) !== null ||
    checks.some(
      ({ kind, atM }) => kind === 'requiredLane' && atM > distanceM && atM < distanceM + SINGLE_LANE_RANGE_M,
    )
  );
}

export function isExitBanned(checks: Check[], lineM: number, { direction }: SectionExit): boolean {
  return checks.some(
    (check) => check.kind === 'junctionExit' && check.atM === lineM && check.offences[direction],
  );
}

/** Traffic turns left only where nobody may go straight, so it never waits for oncoming traffic. */
export function getLaneExits(
  { exits, junction, profile }: JunctionSection,
  lane: number,
  checks: Check[],
): SectionExit[] {
  const lawfulExits = exits.filter((exit) => !isExitBanned(checks, junction.lineM, exit));
  const canGoStraight = lawfulExits.some((exit) => exit.direction === 'straight');
  return lawfulExits.filter(({ direction }) => {
    if (direction === 'uturn' || (direction === 'left' && canGoStraight)) return false;
    const isReachable = direction === 'straight' || lane === getTurnLane(direction, profile);
    return isReachable && (junction.laneArrows?.[lane]?.includes(direction) ?? true);
  });
}

function isLaneRestricted(vehicle: Vehicle, lane: number, check: Check): boolean {
  if (check.kind === 'requiredLane') return check.atM > getFront(vehicle) && check.lane !== lane;
  return (
    check.kind === 'reservedLanes' &&
    check.endM > vehicle.distanceM &&
    check.lanes.includes(lane) &&
    !check.vehicleKinds.includes(vehicle.kind)
  );
}

/** Returns true where a sign within planning range gives `lane` to vehicles of this kind. */
export function isOwnLane(vehicle: Vehicle, lane: number, checks: Check[]): boolean {
  return checks.some(
    (check) =>
      check.kind === 'reservedLanes' &&
      check.endM > vehicle.distanceM &&
      check.atM < vehicle.distanceM + 2 * PLANNING_RANGE_M &&
      check.lanes.includes(lane) &&
      check.vehicleKinds.includes(vehicle.kind),
  );
}

function getRestrictionStart(vehicle: Vehicle, lane: number, checks: Check[]): number {
  const horizonM = getFront(vehicle) + PLANNING_RANGE_M;
  for (const check of checks) {
    if (check.atM > horizonM || !isLaneRestricted(vehicle, lane, check)) continue;
    // Beside reserved lanes, a required lane is required only of the vehicle kinds that they exclude.
    const coincidentChecks = checks.filter(({ atM }) => atM === check.atM);
    if (!isOwnLane(vehicle, lane, coincidentChecks)) return check.atM;
  }
  return Infinity;
}

/** Returns where `vehicle` must have left `lane`; infinite where no such point is within planning range. */
export function getLawfulLaneEnd(vehicle: Vehicle, lane: number, checks: Check[]): number {
  const frontM = getFront(vehicle);
  const restrictionM = getRestrictionStart(vehicle, lane, checks);
  const horizonM = Math.min(restrictionM, frontM + PLANNING_RANGE_M);
  let section: Section | null = vehicle.placement.section;
  let shiftedLane = lane - section.laneShift;
  for (; section && section.startM <= horizonM; section = section.next) {
    const { startM, junction, closedLanes } = section;
    shiftedLane += section.laneShift;
    if (shiftedLane >= section.endCrossSection.lanes || closedLanes.includes(shiftedLane)) return startM;
    // No lane can be changed across a closure.
    if (closedLanes.length > 0 && restrictionM < startM + section.lengthM) return startM;
    const isJunctionAhead = junction && junction.lineM >= frontM && junction.lineM <= horizonM;
    if (isJunctionAhead && getLaneExits(section as JunctionSection, shiftedLane, checks).length === 0) {
      return junction.lineM - TURN_LANE_ENTRY_M;
    }
  }
  return restrictionM;
}
