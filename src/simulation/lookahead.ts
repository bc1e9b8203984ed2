import { ONCOMING_LANE } from '../road/crossSection';
import type { JunctionSection } from '../road/layout/junction';
import type { Section } from '../road/sectionTypes';
import type { Road, Situation } from '../road/types';
import type { Vehicle } from './types';
import { getFront } from './vehicle';

/** Returns the first section, from the vehicle's own to `rangeM` ahead of it, that satisfies `predicate`. */
export function findSectionAhead(
  vehicle: Vehicle,
  rangeM: number,
  predicate: (section: Section) => boolean,
): Section | null {
  const horizonM = getFront(vehicle) + rangeM;
  let section: Section | null = vehicle.placement.section;
  for (; section && section.startM <= horizonM; section = section.next) {
    if (predicate(section)) return section;
  }
  return null;
}

/** Returns the next junction whose line the front has not crossed and is within `rangeM` of. */
export function findJunctionAhead(vehicle: Vehicle, rangeM: number): JunctionSection | null {
  const frontM = getFront(vehicle);
  const horizonM = frontM + rangeM;
  let section: Section | null = vehicle.placement.section;
  for (; section && section.startM <= horizonM; section = section.next) {
    const { junction } = section;
    if (junction && junction.lineM >= frontM && junction.lineM <= horizonM) return section as JunctionSection;
  }
  return null;
}

export function isInJunction(vehicle: Vehicle): boolean {
  const { junction } = vehicle.placement.section;
  return junction !== null && getFront(vehicle) > junction.lineM && vehicle.distanceM < vehicle.exit.clearM;
}

export function getSituationsBetween(road: Road, startM: number, endM: number): Situation[] {
  return road.situations.filter((situation) => situation.endM > startM && situation.startM <= endM);
}

/** Includes the lanes that only the player may enter: the oncoming lane and the emergency lane. */
export function hasLane(
  { profile, endCrossSection, junction, markings, landmark }: Section,
  lane: number,
): boolean {
  const isUniform = profile.lanes === endCrossSection.lanes && junction === null;
  if (lane === ONCOMING_LANE) {
    const isTwoWay =
      profile.oncomingLanes === 1 && endCrossSection.oncomingLanes === 1 && profile.medianM === 0;
    return (
      isUniform && isTwoWay && profile.lanes === 1 && markings.length === 0 && landmark !== 'tollStation'
    );
  }
  const emergencyLaneCount = isUniform && profile.shoulderM > 0 && endCrossSection.shoulderM > 0 ? 1 : 0;
  return lane >= 0 && lane < Math.min(profile.lanes, endCrossSection.lanes) + emergencyLaneCount;
}

/** Returns the first section within `rangeM` in which `lane` is missing or closed. */
export function findLaneEnd(vehicle: Vehicle, lane: number, rangeM: number): Section | null {
  const horizonM = getFront(vehicle) + rangeM;
  let section: Section | null = vehicle.placement.section;
  let shiftedLane = lane - section.laneShift;
  for (; section && section.startM <= horizonM; section = section.next) {
    shiftedLane += section.laneShift;
    if (!hasLane(section, shiftedLane) || section.closedLanes.includes(shiftedLane)) return section;
  }
  return null;
}
