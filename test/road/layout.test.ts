import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import sumBy from 'lodash/sumBy';

import { FINE_RULES } from '../../src/content/fineRules';
import { LEVELS } from '../../src/content/levels';
import { getCheckEnd } from '../../src/road/checks';
import { createCrossSection } from '../../src/road/crossSection';
import { getPathLength } from '../../src/road/geometry';
import { MIN_LINE_TO_END_M } from '../../src/road/layout/junction';
import { createLevelRoad } from '../../src/road/levelRoad';
import { getSectionEnd } from '../../src/road/placement';
import type { Situation } from '../../src/road/types';
import { toMps } from '../../src/road/units';
import { VIEW_DISTANCE_M } from '../../src/simulation/view';
import {
  buildEverySign,
  buildSpec,
  findInvalid,
  generateEndlessRoad,
  getLimitChanges,
  getMounts,
  getOffences,
  getSignIds,
  isLawfulPlace,
} from './inspect';

// An assumed 5 syllables a second, at the slowest voice rate of 0.5.
const SYLLABLES_PER_SEC = 2.5;

const situations = [
  ...buildEverySign(),
  ...LEVELS.flatMap((level) => createLevelRoad(level, 1).situations),
  ...generateEndlessRoad(100_000).situations,
];

/** A Vietnamese word is one syllable. "200" is "hai trăm", and "250" is "hai trăm năm mươi". */
function countSyllables(voiceText: string): number {
  return sumBy(voiceText.split(' '), (word) => 2 * (word.match(/[1-9]/g) ?? []).length || 1);
}

function expectEvery(isValid: (situation: Situation) => boolean): void {
  expect(findInvalid(situations, isValid)).toEqual([]);
}

test('every section has a whole, positive length', () => {
  expectEvery(({ sections }) => sections.every(({ lengthM }) => Number.isInteger(lengthM) && lengthM > 0));
});

test('every exit is as long as its section', () => {
  expectEvery(({ sections }) =>
    sections.every(({ exits, lengthM }) =>
      exits.every(({ path }) => Math.abs(getPathLength(path) - lengthM) < 1e-6),
    ),
  );
});

test('the seed changes neither the anchor nor the length of a situation', () => {
  const getOffsets = ({ startM, anchorM, endM }: Situation) => [anchorM - startM, endM - startM];

  expectEvery(({ spec }) =>
    isEqual(getOffsets(buildSpec({ ...spec, seed: 2 })), getOffsets(buildSpec({ ...spec, seed: 5 }))),
  );
});

test('a situation ends on a standard cross-section, so that a saved spec describes the next one', () => {
  expectEvery(({ endProfile }) =>
    isMatch(endProfile, createCrossSection(endProfile.setting, endProfile.lanes)),
  );
});

test('no limit steps down by more than 20 km/h', () => {
  expectEvery((situation) =>
    getLimitChanges(situation).every(
      ({ from, to }) => from.maxKmh - Math.min(to.maxKmh, ...(to.laneMaxKmh ?? [])) <= 20,
    ),
  );
});

test('a limit changes only at a sign or where a median starts or ends', () => {
  expectEvery((situation) =>
    getLimitChanges(situation).every(
      ({ section }) =>
        section.signs.some(({ atM }) => atM === getSectionEnd(section)) ||
        section.profile.medianM !== section.endCrossSection.medianM,
    ),
  );
});

test('a minimum speed is at least 20 km/h below the maximum', () => {
  expectEvery(({ sections }) =>
    sections.every(({ profile: { limit } }) => limit.maxKmh - (limit.minKmh ?? 0) >= 20),
  );
});

test('P.127 is repeated on every exit of a junction', () => {
  expectEvery(({ sections }) =>
    sections
      .filter(({ junction, profile }) => junction && profile.limit.sign.signId === 'p127')
      .every(({ exits, signs }) =>
        exits.every(({ direction }) =>
          signs.some(({ exit, faces }) => exit === direction && faces[0].signId === 'p127'),
        ),
      ),
  );
});

test('lights, crossings and scripted vehicles are created out of view', () => {
  expectEvery(({ startM, checks, crossings, vehicles }) => {
    const distancesM = [
      ...checks.filter(({ kind }) => kind === 'trafficLight').map(({ atM }) => atM),
      ...crossings.map(({ lineM }) => lineM),
      ...vehicles.map(({ atM }) => atM),
    ];
    return distancesM.every((atM) => atM - startM + MIN_LINE_TO_END_M > VIEW_DISTANCE_M);
  });
});

test('every sign is passed inside its situation, before the question', () => {
  expectEvery((situation) =>
    getMounts(situation).every(({ atM }) => atM > situation.startM && atM < situation.questionM),
  );
});

test('nothing is judged while a question can be open', () => {
  expectEvery(({ checks, questionM }) => checks.every((check) => getCheckEnd(check) <= questionM));
});

test('every offence names a bundled fine rule', () => {
  const fineRuleIds = FINE_RULES.map(({ id }) => id);

  expectEvery((situation) =>
    getOffences(situation).every(({ fineRuleId }) => fineRuleIds.includes(fineRuleId)),
  );
});

test('every offence names a sign that is posted in its situation', () => {
  expectEvery((situation) =>
    getOffences(situation).every(({ sign }) => !sign || getSignIds(situation).includes(sign.signId)),
  );
});

test('every direction can be followed lawfully', () => {
  expectEvery((situation) =>
    situation.directions.every((direction) =>
      direction.places.some(({ atM }) => isLawfulPlace(situation, direction, atM)),
    ),
  );
});

test('a turn is spoken at least 7 s ahead at the limit', () => {
  expectEvery(({ directions, spec }) =>
    directions
      .filter(({ maneuver }) => maneuver !== 'overtake')
      .every(({ atM, places }) => places[0].atM - atM >= 7 * toMps(spec.speedMax)),
  );
});

test('at the slowest voice rate, a direction ends at least 3 s before its place', () => {
  expectEvery(({ directions, spec }) =>
    directions
      .filter(({ maneuver }) => maneuver !== 'overtake')
      .every(({ atM, places, voiceText }) => {
        const travelSec = (places[0].atM - atM) / toMps(spec.speedMax);
        return travelSec - countSyllables(voiceText) / SYLLABLES_PER_SEC >= 3;
      }),
  );
});
