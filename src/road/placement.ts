import { composePose, ORIGIN, type Pose } from './geometry';
import type { ExitDirection, Section, SectionExit } from './sectionTypes';

/**
 * A section at a position in the world. The rest of the route follows every exit of a junction, so one section
 * has a placement for each sequence of exits that leads to it.
 */
export interface Placement {
  section: Section;
  origin: Pose;
  previous: RoutePosition | null;
  nextByExit: Partial<Record<ExitDirection, Placement>>;
}

export interface RoutePosition {
  placement: Placement;
  exit: SectionExit;
}

export function createFirstPlacement(section: Section): Placement {
  return { section, origin: ORIGIN, previous: null, nextByExit: {} };
}

export function getNextPlacement(placement: Placement, exit: SectionExit): Placement | null {
  const section = placement.section.next;
  if (!section) return null;
  return (placement.nextByExit[exit.direction] ??= {
    section,
    origin: composePose(placement.origin, exit.end),
    previous: { placement, exit },
    nextByExit: {},
  });
}

export function getSectionEnd(section: Section): number {
  return section.startM + section.lengthM;
}

export function findExit(section: Section, direction: ExitDirection): SectionExit | undefined {
  return section.exits.find((exit) => exit.direction === direction);
}

/** Follows the route from `from` to `atM`, through the first exit of each later junction. */
export function findRoutePosition(from: RoutePosition, atM: number): RoutePosition | null {
  let position: RoutePosition | null = { placement: from.placement, exit: from.exit };
  while (position && atM < position.placement.section.startM) position = position.placement.previous;
  while (position && atM >= getSectionEnd(position.placement.section)) {
    const placement = getNextPlacement(position.placement, position.exit);
    position = placement && { placement, exit: placement.section.exits[0] };
  }
  return position;
}
