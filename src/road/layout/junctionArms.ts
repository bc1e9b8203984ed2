import { getLeftEdge } from '../crossSection';
import { offsetPose } from '../geometry';
import type { ExitDirection, SectionExit, Strip } from '../sectionTypes';
import { type JunctionSection, REPEATED_LIMIT_OFFSET_M } from './junction';
import { mountSign } from './signs';

const DEAD_END_M = 24;

/** The approach's strip comes first, then one for each exit. */
function getArmStrip({ strips, exits }: JunctionSection, direction: ExitDirection): Strip {
  return strips[1 + exits.findIndex((exit) => exit.direction === direction)];
}

/** Marks every lane of an arm as running one way. Solid lines keep the car in the lane that continues. */
export function makeArmOneWay(section: JunctionSection, exit: SectionExit): void {
  const { profile } = section;
  const crossSection = { ...profile, lanes: profile.lanes + profile.oncomingLanes, oncomingLanes: 0 };
  const strip = getArmStrip(section, exit.direction);
  strip.start = offsetPose(strip.start, getLeftEdge(profile));
  strip.from = crossSection;
  strip.to = crossSection;
  strip.hasSolidLaneLines = true;
  exit.armCrossSection = crossSection;
}

/** Posts W.204 before the end of a one-way arm (QCVN 41, E.7c), under its repeated limit if it has one. */
export function postEndOfOneWay(section: JunctionSection, exit: SectionExit): void {
  const face = { signId: 'w204' };
  const limitMount = section.signs.find((mount) => mount.exit === exit.direction);
  if (limitMount) limitMount.faces = [...limitMount.faces, face];
  else
    mountSign(section, exit, {
      atM: exit.clearM + REPEATED_LIMIT_OFFSET_M,
      faces: [face],
      exit: exit.direction,
    });
}

/** Ends an arm within sight. The car cannot reverse out, so the arm is no longer an exit. */
export function makeArmDeadEnd(section: JunctionSection, direction: ExitDirection): void {
  const strip = getArmStrip(section, direction);
  strip.lengthM = DEAD_END_M;
  strip.isDeadEnd = true;
  section.exits = section.exits.filter((exit) => exit.direction !== direction);
  section.signs = section.signs.filter(({ exit }) => exit !== direction);
}
