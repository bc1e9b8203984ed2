import difference from 'lodash/difference';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { SIGNS } from '../../src/content/signs';
import { SETTINGS } from '../../src/content/types';
import { createRunRoad } from '../../src/road/runRoad';
import type { Road } from '../../src/road/types';
import { generateEndlessRoad, getSections, getSignIds } from './inspect';

function getProfiles(road: Road) {
  return getSections(...road.situations).map(({ profile }) => profile);
}

test.each(range(10))(
  'moves from city through suburb, countryside and pass to expressway with seed %d',
  (seed) => {
    const settings = getProfiles(generateEndlessRoad(8000, seed)).map(({ setting }) => setting);

    expect(uniq(settings)).toEqual(SETTINGS);
  },
);

test('the limit rises to 120 km/h and no further', () => {
  const limitsKmh = getProfiles(generateEndlessRoad(30_000)).map(({ limit }) => limit.maxKmh);

  expect([limitsKmh[0], Math.max(...limitsKmh)]).toEqual([40, 120]);
});

test('returns to every setting after it has reached 120 km/h', () => {
  const profiles = getProfiles(generateEndlessRoad(30_000));
  const laterProfiles = profiles.slice(profiles.findIndex(({ limit }) => limit.maxKmh === 120));

  expect(new Set(laterProfiles.map(({ setting }) => setting))).toEqual(new Set(SETTINGS));
});

test('shows each of the 379 signs within 400 km', () => {
  const shownIds = getSignIds(...generateEndlessRoad(400_000).situations);

  expect(
    difference(
      SIGNS.map(({ id }) => id),
      shownIds,
    ),
  ).toEqual([]);
});

test('each call of extend appends one situation', () => {
  const road = createRunRoad({ mode: 'endless' }, 1);
  const initialCount = road.situations.length;

  range(100).forEach(() => road.extend?.());

  expect(road.situations).toHaveLength(initialCount + 100);
});

test('the same seed gives the same road', () => {
  expect(getSignIds(...generateEndlessRoad(5000, 7).situations)).toEqual(
    getSignIds(...generateEndlessRoad(5000, 7).situations),
  );
});

test('another seed gives another road', () => {
  expect(getSignIds(...generateEndlessRoad(5000, 7).situations)).not.toEqual(
    getSignIds(...generateEndlessRoad(5000, 8).situations),
  );
});
