import { SETTINGS } from '../../src/content/types';
import { createRoad, getLastSituation } from '../../src/road/road';
import { appendTransition } from '../../src/road/transition';
import type { Road, RoadConditions } from '../../src/road/types';
import { buildScenario, CITY, describeMounts } from './inspect';

const RURAL: RoadConditions = { setting: 'rural', lanes: 1, speedMax: 80, speedMin: null };
const EXPRESSWAY: RoadConditions = { setting: 'expressway', lanes: 2, speedMax: 100, speedMin: 60 };
const CONDITIONS = {
  city: { ...CITY, lanes: 4, speedMax: 30 },
  suburb: { ...CITY, setting: 'suburb' },
  rural: { ...RURAL, lanes: 3, speedMin: 50 },
  mountain: { ...RURAL, setting: 'mountain', speedMax: 40 },
  expressway: { ...EXPRESSWAY, lanes: 3, speedMax: 120 },
} satisfies Record<string, RoadConditions>;

function buildTransition(from: RoadConditions, to: RoadConditions): Road {
  const road = createRoad(from);
  appendTransition(road, to);
  return road;
}

function describeTransition(from: RoadConditions, changes: Partial<RoadConditions>): string[] {
  return describeMounts(...buildTransition(from, { ...from, ...changes }).situations);
}

test.each(SETTINGS.flatMap((from) => SETTINGS.map((to) => [from, to] as const)))(
  'leads from %s to %s',
  (from, to) => {
    const { setting, lanes, limit } = getLastSituation(
      buildTransition(CONDITIONS[from], CONDITIONS[to]),
    ).endProfile;

    expect({ setting, lanes, speedMax: limit.maxKmh, speedMin: limit.minKmh }).toEqual(CONDITIONS[to]);
  },
);

test('steps from 80 down to 30 km/h through 60 and 40', () => {
  expect(describeTransition(RURAL, { speedMax: 30 })).toEqual(['p127_60', 'p127_40', 'p127_30']);
});

test('returns to the default limit with DP.134', () => {
  expect(describeTransition({ ...CITY, speedMax: 40 }, { speedMax: 50 })).toEqual(['dp134_40']);
});

test('warns of each lane that ends', () => {
  expect(describeTransition({ ...CITY, lanes: 3 }, { lanes: 1 })).toEqual(['w203c', 'w203a']);
});

test('slows to 60 km/h before a built-up area, and ends that limit with R.420', () => {
  expect(describeTransition(RURAL, { setting: 'suburb', speedMax: 50 })).toEqual([
    'p127_60',
    'dp134_60 r420',
  ]);
});

test('ends a minimum speed before a built-up area', () => {
  const mounts = describeTransition(
    { ...RURAL, speedMin: 40 },
    { setting: 'suburb', speedMax: 50, speedMin: null },
  );

  expect(mounts[0]).toBe('r307_40');
});

test('enters an expressway under IE.452', () => {
  expect(describeTransition(RURAL, EXPRESSWAY)).toEqual(['ie452_100']);
});

test('posts both limits on one gantry after a slow stretch of expressway', () => {
  expect(describeTransition({ ...EXPRESSWAY, speedMax: 30, speedMin: null }, EXPRESSWAY)).toEqual([
    'p127_100 r306_60',
  ]);
});

test.each([
  [true, 70],
  [false, 50],
])('where isNight is %s, the maximum behind P.127a is %d km/h', (isNight, expectedKmh) => {
  const { sections } = buildScenario('nightLimit', { signId: 'p127a' }, { isNight });

  expect(sections[1].profile.limit.maxKmh).toBe(expectedKmh);
});

test.each([
  [80, ['p127_60 w201a', 'dp134_60']],
  [60, ['p127_40 w201a', 'p127_60']],
])('a limited bend returns to %d km/h', (speedMax, expectedMounts) => {
  const situation = buildScenario('bend', { signId: 'w201a', variant: 'limited' }, { ...RURAL, speedMax });

  expect(describeMounts(situation)).toEqual(expectedMounts);
});
