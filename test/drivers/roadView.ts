import minBy from 'lodash/minBy';

import { getSectionEnd } from '../../src/road/placement';
import type { CrossSection, Section, SignMount } from '../../src/road/sectionTypes';
import type { SectionView, SignView } from './types';

interface RoadView {
  section: SectionView;
  signs: SignView[];
}

// A driver recognises a sign that it has read by its identity.
const cache = new WeakMap<Section, RoadView>();

/** Leaves out the speed limit that a profile carries. */
function createCrossSectionView({ lanes, oncomingLanes, medianM, shoulderM }: CrossSection): CrossSection {
  return { lanes, oncomingLanes, medianM, shoulderM };
}

function createSectionView(section: Section): SectionView {
  const { junction, exits, markings, startM, laneShift, closedLanes, landmark } = section;
  const { hasSolidCenterLine, hasSolidLaneLines } = section.strips[0];
  const paintedLinesM = markings
    .filter(({ kind }) => kind === 'stopLine' || kind === 'yieldLine')
    .map(({ pose }) => startM + pose.z);
  return {
    startM,
    laneShift,
    closedLanes,
    landmark,
    hasSolidCenterLine,
    hasSolidLaneLines,
    endM: getSectionEnd(section),
    setting: section.profile.setting,
    from: createCrossSectionView(section.profile),
    to: createCrossSectionView(section.endCrossSection),
    junction: junction && {
      kind: junction.kind,
      lineM: junction.lineM,
      laneArrows: junction.laneArrows,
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
  const cachedView = cache.get(section);
  if (cachedView) return cachedView;
  const view = {
    section: createSectionView(section),
    signs: section.signs.map((mount) => createSignView(section, mount)),
  };
  cache.set(section, view);
  return view;
}
