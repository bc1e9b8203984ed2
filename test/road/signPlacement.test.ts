import countBy from 'lodash/countBy';
import difference from 'lodash/difference';

import { getSignImageKey } from '../../src/assets/signImages';
import { SIGN_IMAGES } from '../../src/assets/signImages.generated';
import { getSign, SIGNS } from '../../src/content/signs';
import { SCENARIOS } from '../../src/road/scenarios';
import type { Situation } from '../../src/road/types';
import {
  buildEverySign,
  buildSign,
  findInvalid,
  getEnforcedSignIds,
  getMounts,
  getOffences,
  getSignIds,
} from './inspect';

const situations = buildEverySign();

function getSignDistance(situation: Situation, signId: string): number {
  return getMounts(situation).filter(({ faces }) => faces.some((face) => face.signId === signId))[0].atM;
}

test('each of the 379 signs is in exactly one sign table', () => {
  const tableCounts = countBy(Object.values(SCENARIOS).flatMap(({ signs }) => Object.keys(signs)));

  expect(tableCounts).toEqual(Object.fromEntries(SIGNS.map(({ id }) => [id, 1])));
});

test('a situation posts the requested sign', () => {
  const postsSign = (situation: Situation) =>
    getSignIds(situation).includes(String(situation.spec.request.signId));

  expect(findInvalid(situations, postsSign)).toEqual([]);
});

test('every posted face has a rendered image', () => {
  const keys = getMounts(...situations).flatMap(({ faces }) =>
    faces.map(({ signId, variant }) => getSignImageKey(signId, variant)),
  );

  expect(difference(keys, Object.keys(SIGN_IMAGES))).toEqual([]);
});

test('only the auxiliary signs that the standard lets stand alone lack a parent', () => {
  const topIds = getMounts(...situations).map(({ faces }) => faces[0].signId);

  expect(new Set(topIds.filter((signId) => getSign(signId).group === 'auxiliary'))).toEqual(
    new Set(['s507', 'sg7', 'sg8', 'sg9b', 'sg11a', 'sg11c', 'sg12a', 'sg12b']),
  );
});

test('an expressway sign stands on an expressway or leads to one', () => {
  const withExpresswaySigns = situations.filter((situation) =>
    getSignIds(situation).some((signId) => signId.startsWith('ie')),
  );
  const hasExpressway = ({ sections }: Situation) =>
    sections.some(({ profile }) => profile.setting === 'expressway');

  expect(findInvalid(withExpresswaySigns, hasExpressway)).toEqual([]);
});

test('lane signs hang on gantries', () => {
  const laneMounts = getMounts(...situations).filter(({ faces }) =>
    /^(r41[125]|p127[bc]|dp127)/.test(faces[0].signId),
  );

  expect(new Set(laneMounts.map(({ kind }) => kind))).toEqual(new Set(['gantry']));
});

test('every prohibitory or mandatory sign with a fine is enforced, unless no control can break it', () => {
  const finedIds = SIGNS.filter(
    ({ group, fineIds }) => ['prohibitory', 'mandatory'].includes(group) && fineIds.length > 0,
  ).map(({ id }) => id);
  const needsHorn = ['p128', 'r309'];
  const hasNoOtherExit = ['r308a', 'r308b'];
  const bindsAtNight = ['p127a'];
  const judgedByLandmark = ['re11a'];

  expect(difference(finedIds, situations.flatMap(getEnforcedSignIds)).sort()).toEqual(
    [...needsHorn, ...hasNoOtherExit, ...bindsAtNight, ...judgedByLandmark].sort(),
  );
});

test("every fine on the road is in its sign's handbook entry", () => {
  const unlisted = situations
    .flatMap(getOffences)
    .filter(({ sign, fineRuleId }) => sign && !getSign(sign.signId).fineIds.includes(fineRuleId))
    // The handbook describes R.403 over a whole road, and S.504 confines it to one lane.
    .filter(({ sign, fineRuleId }) => !(sign?.signId.startsWith('r403') && fineRuleId === 'wrongLane'));

  expect(unlisted).toEqual([]);
});

test.each([
  ['dp127', 'p127c'],
  ['dp133', 'p125'],
  ['dp134', 'p127'],
  ['dp135', 'p128'],
  ['r307', 'r306'],
  ['re11b', 're11a'],
  ['i402', 'i401'],
  ['w236', 'w235'],
  ['w204', 'i407a'],
  ...[...'abcd'].map((letter) => [`re10${letter}`, `re9${letter}`]),
  ...[...'abcdefghk'].map((letter) => [`r404${letter}`, `r403${letter}`]),
  ...[...'ijklmnop'].map((letter, index) => [`r412${letter}`, `r412${'abcdefgh'[index]}`]),
])('%s follows %s', (endId, startId) => {
  const situation = buildSign(endId);

  expect(getSignDistance(situation, endId)).toBeGreaterThan(getSignDistance(situation, startId));
});

test.each([
  ['i441a', 500],
  ['i441b', 100],
  ['i441c', 50],
  ['ie453a', 500],
  ['ie456a', 300],
  ['ie472a', 750],
])('%s stands the stated %d m before its place', (signId, distanceM) => {
  const situation = buildSign(signId);

  expect(situation.anchorM - getSignDistance(situation, signId)).toBe(distanceM);
});

test.each([
  ['w243a', 50],
  ['w243b', 100],
  ['w243c', 150],
])('%s stands %d m before the track', (signId, distanceM) => {
  const situation = buildSign(signId);
  const [{ startM, lengthM }] = situation.sections.filter(({ landmark }) => landmark === 'obliqueRailway');

  expect(startM + lengthM / 2 - getSignDistance(situation, signId)).toBe(distanceM);
});

test.each([
  ['w201a', ['left']],
  ['w201b', ['right']],
  ['w201c', ['left']],
  ['w201d', ['right']],
  ['w202a', ['left', 'right']],
  ['w202b', ['right', 'left']],
  ['s507', ['left']],
  ['ie469', ['right']],
])('the road after %s bends %j', (signId, expectedSides) => {
  const curvatures = buildSign(signId).sections.map(({ strips }) => strips[0].curvature);

  expect(curvatures.filter(Boolean).map((curvature) => (curvature < 0 ? 'left' : 'right'))).toEqual(
    expectedSides,
  );
});

test.each([
  ['w205b', [['straight', 'right']]],
  ['w205c', [['straight', 'left']]],
  ['w205d', [['right', 'left']]],
  ['i405a', [['straight']]],
  ['i405c', [['right']]],
  [
    'w207d',
    [
      ['straight', 'left'],
      ['straight', 'right'],
    ],
  ],
  [
    'w207e',
    [
      ['straight', 'right'],
      ['straight', 'left'],
    ],
  ],
])('the junctions after %s have the exits %j', (signId, expectedExits) => {
  const junctionSections = buildSign(signId).sections.filter(({ junction }) => junction);

  expect(junctionSections.map(({ exits }) => exits.map(({ direction }) => direction))).toEqual(expectedExits);
});
