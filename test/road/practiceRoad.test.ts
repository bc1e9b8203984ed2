import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { getSign, getSignsInGroup, SIGNS } from '../../src/content/signs';
import { SIGN_GROUPS } from '../../src/content/types';
import { createRunRoad } from '../../src/road/runRoad';
import type { Road, Situation } from '../../src/road/types';
import { findInvalid, getSignIds } from './inspect';

const WARNING_IDS = getSignsInGroup('warning').map(({ id }) => id);

function createPracticeRoad(signIds: string[], durationMin = 10): Road {
  return createRunRoad({ mode: 'practice', signIds, durationMin }, 1);
}

function getFeaturedSignIds({ situations }: Road): string[] {
  return situations.flatMap(({ spec }) => spec.request.signId ?? []);
}

test('asks about each of the 379 signs in a long enough run', () => {
  const signIds = SIGNS.map(({ id }) => id);

  const { situations } = createPracticeRoad(signIds, 240);

  expect(
    difference(
      signIds,
      situations.flatMap(({ askedSignIds }) => askedSignIds),
    ),
  ).toEqual([]);
});

test('starts with the least seen sign', () => {
  expect(getFeaturedSignIds(createPracticeRoad(['w240', 'p102', 'r122', 'i428']))[0]).toBe('w240');
});

test('repeats no sign while the pool lasts', () => {
  const signIds = getFeaturedSignIds(createPracticeRoad(WARNING_IDS));

  expect(signIds).toEqual(uniq(signIds));
});

test('starts over once a small pool is used up', () => {
  const pool = ['i428', 'i429', 'i432', 'i426'];

  expect(getFeaturedSignIds(createPracticeRoad(pool)).slice(0, 8)).toEqual([...pool, ...pool]);
});

test('posts no sign beside a pool that needs no support', () => {
  const pool = ['i428', 'p109', 'r122', 'p123a'];

  expect(difference(getSignIds(...createPracticeRoad(pool).situations), pool)).toEqual([]);
});

test.each(SIGN_GROUPS.filter((group) => group !== 'auxiliary'))(
  'asks about every sign but plates in the %s group',
  (group) => {
    const { situations } = createPracticeRoad(getSignsInGroup(group).map(({ id }) => id));
    const asksEverySign = (situation: Situation) =>
      difference(getSignIds(situation), situation.askedSignIds).every(
        (signId) => getSign(signId).group === 'auxiliary',
      );

    expect(findInvalid(situations, asksEverySign)).toEqual([]);
  },
);

test('a requested plate and its parent are one question, about the plate', () => {
  const { situations } = createPracticeRoad(['s509a'], 1);

  expect(uniq(situations.flatMap(({ askedSignIds }) => askedSignIds))).toEqual(['s509a']);
});

test('rejects an empty pool', () => {
  expect(() => createPracticeRoad([])).toThrow('signIds must not be empty');
});
