import type { Random } from '../../content/random';
import type { RoadProfile, Section } from '../sectionTypes';
import type { Situation } from '../types';
import { toMps } from '../units';

/** A situation under construction. Scenarios append to it at `endM`, with `profile` in force. */
export interface Layout extends Pick<
  Situation,
  'startM' | 'endM' | 'sections' | 'checks' | 'crossings' | 'vehicles' | 'directions' | 'hasTraffic'
> {
  profile: RoadProfile;
  isNight: boolean;
  /** It may select signs and traffic, but never a length: a level's distances hold for every seed. */
  random: Random;
}

type SectionParts = Pick<Section, 'lengthM' | 'strips' | 'exits'> & Partial<Section>;

export function appendSection(layout: Layout, parts: SectionParts): Section {
  const section: Section = {
    startM: layout.endM,
    profile: layout.profile,
    endCrossSection: layout.profile,
    laneShift: 0,
    junction: null,
    signs: [],
    markings: [],
    landmark: null,
    closedLanes: [],
    next: null,
    ...parts,
  };
  const previous = layout.sections.at(-1);
  if (previous) previous.next = section;
  layout.sections.push(section);
  layout.endM += section.lengthM;
  return section;
}

export function updateProfile(layout: Layout, changes: Partial<RoadProfile>): void {
  layout.profile = { ...layout.profile, ...changes };
}

/** Returns the whole metres that a car covers in `durationSec` at the limit in force. */
export function getTravelDistance(layout: Layout, durationSec: number): number {
  return Math.ceil(toMps(layout.profile.limit.maxKmh) * durationSec);
}

/** A section includes its end, so that a sign can be posted at `layout.endM`. */
export function getSectionAt(layout: Layout, atM: number): Section {
  const section = layout.sections.find(({ startM, lengthM }) => atM >= startM && atM <= startM + lengthM);
  if (!section) throw new RangeError(`atM must be within ${layout.startM}..${layout.endM}, received ${atM}`);
  return section;
}
