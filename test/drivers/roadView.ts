import minBy from 'lodash/minBy';
import pick from 'lodash/pick';

import { getSectionEnd } from '../../src/road/placement';
import type { Section, SignMount } from '../../src/road/sectionTypes';
import type { SectionView, SignView } from './types';

const CROSS_SECTION_KEYS = ['lanes', 'oncomingLanes', 'medianM', 'shoulderM'] as const;

interface RoadView {
  section: SectionView;
  signs: SignView[];
}

// A driver recognises a sign that it has read by its identity.
const cache = new WeakMap<Section, RoadView>();

function createSectionView(section: Section): SectionView {
  const { junction, exits, markings, startM } = section;
  const paintedLinesM = markings
    .filter(({ kind }) => kind === 'stopLine' || kind === 'yieldLine')
    .map(({ pose }) => startM + pose.z);
  return {
    ...pick(section, 'startM', 'laneShift', 'closedLanes', 'landmark'),
    ...pick(section.strips[0], 'hasSolidCenterLine', 'hasSolidLaneLines'),
    endM: getSectionEnd(section),
    setting: section.profile.setting,
    from: pick(section.profile, CROSS_SECTION_KEYS),
    to: pick(section.endCrossSection, CROSS_SECTION_KEYS),
    junction: junction && {
      ...pick(junction, 'kind', 'lineM', 'laneArrows'),
      exits: exits.map((exit) => exit.direction),
      farSideM: exits[0].clearM,
    },
    linesM: junction ? [junction.lineM] : paintedLinesM,
  };
}

function createSignView({ junction, exits }: Section, { atM, faces, pose }: SignMount): SignView {
  const exit = minBy(exits, ({ end }) => Math.abs(end.yawRad - pose.yawRad));
  const isOnArm = junction && exit && atM > junction.lineM;
  return { atM, faces, arm: isOnArm ? { lineM: junction.lineM, direction: exit.direction } : null };
}

export function getRoadView(section: Section): RoadView {
  const view = cache.get(section) ?? {
    section: createSectionView(section),
    signs: section.signs.map((mount) => createSignView(section, mount)),
  };
  cache.set(section, view);
  return view;
}
