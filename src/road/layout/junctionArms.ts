import { getLeftEdge } from '../crossSection';
import { offsetPose } from '../geometry';
import type { ExitDirection, Strip } from '../sectionTypes';
import type { JunctionSection } from './junction';

const DEAD_END_M = 24;

/** The approach's strip comes first, then one for each exit. */
function getArmStrip({ strips, exits }: JunctionSection, direction: ExitDirection): Strip {
  return strips[1 + exits.findIndex((exit) => exit.direction === direction)];
}

/** Marks every lane of an arm as running one way, so that it has no centre line. */
export function makeArmOneWay(section: JunctionSection, direction: ExitDirection): void {
  const { profile } = section;
  const crossSection = { ...profile, lanes: profile.lanes + profile.oncomingLanes, oncomingLanes: 0 };
  const strip = getArmStrip(section, direction);
  strip.start = offsetPose(strip.start, getLeftEdge(profile));
  strip.from = crossSection;
  strip.to = crossSection;
}

/** Ends an arm within sight. The car cannot reverse out, so the arm is no longer an exit. */
export function makeArmDeadEnd(section: JunctionSection, direction: ExitDirection): void {
  const strip = getArmStrip(section, direction);
  strip.lengthM = DEAD_END_M;
  strip.isDeadEnd = true;
  section.exits = section.exits.filter((exit) => exit.direction !== direction);
  section.signs = section.signs.filter(({ exit }) => exit !== direction);
}
