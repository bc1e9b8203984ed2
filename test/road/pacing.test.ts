import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { LEVELS } from '../../src/content/levels';
import { getCheckEnd } from '../../src/road/checks';
import { createLevelRoad } from '../../src/road/levelRoad';
import { getSectionEnd } from '../../src/road/placement';
import type { Section } from '../../src/road/sectionTypes';
import type { Direction, Road, Situation } from '../../src/road/types';
import { toMps } from '../../src/road/units';
import { getLimitChanges, getSections, isLawfulPlace } from './inspect';

const SEEDS = range(4);

/** A direction is over in the middle of its first lawful place. */
function getDirectionDecisions(situation: Situation, direction: Direction): number[] {
  const lawfulIndex = direction.places.findIndex(({ atM }) => isLawfulPlace(situation, direction, atM));
  return [
    direction.atM,
    ...direction.places.slice(0, lawfulIndex + 1).map(({ atM, endM }) => (atM + endM) / 2),
  ];
}

/** Returns where the driver must act or answer. */
function getDecisions(situation: Situation): number[] {
  const { checks, directions, sections, askedSignIds, questionM, anchorM, spec } = situation;
  const losesLane = ({ closedLanes, profile, endCrossSection }: Section) =>
    closedLanes.length > 0 || endCrossSection.lanes < profile.lanes;
  return [
    ...(directions.some(({ places }) => places.length > 1)
      ? []
      : checks.flatMap((check) => [check.atM, getCheckEnd(check)])),
    ...directions.flatMap((direction) => getDirectionDecisions(situation, direction)),
    ...getLimitChanges(situation).map(({ section }) => getSectionEnd(section)),
    ...sections.filter(losesLane).map(({ startM }) => startM),
    ...(askedSignIds.length > 0 ? [questionM] : []),
    ...(spec.request.requiredAction === 'none' ? [] : [anchorM]),
  ];
}

/** Returns each stretch between two decisions, with its duration at the limit. */
function getIdleStretches({ situations, finishM }: Road) {
  const sections = getSections(...situations);
  const decisionsM = [...situations.flatMap(getDecisions), finishM ?? 0].sort(
    (first, second) => first - second,
  );
  return decisionsM.slice(1).map((endM, index) => {
    const startM = decisionsM[index];
    const getOverlap = (section: Section) =>
      Math.max(0, Math.min(endM, getSectionEnd(section)) - Math.max(startM, section.startM));
    const durationSec = sumBy(
      sections,
      (section) => getOverlap(section) / toMps(section.profile.limit.maxKmh),
    );
    return { startM, endM, durationSec };
  });
}

test.each(LEVELS)('level $id has at most 22 s at the limit between two decisions', (level) => {
  const stretches = SEEDS.flatMap((seed) => getIdleStretches(createLevelRoad(level, seed)));

  expect(stretches.filter(({ durationSec }) => durationSec > 22)).toEqual([]);
});
