import omit from 'lodash/omit';

import { getLevel } from '../../src/content/levels';
import { createLevelRoad } from '../../src/road/levelRoad';
import type { Situation, SituationSpec } from '../../src/road/types';
import { buildScenario, describeMounts, getMounts, getSections } from './inspect';
import { createSpecRoad } from './signSpecs';

const EXPRESSWAY = { setting: 'expressway', speedMax: 100, speedMin: 60 } as const;

function retryOffenceAt({ spec }: Situation, offenceOffsetM: number): Situation[] {
  return createSpecRoad({ ...spec, offenceOffsetM }).situations;
}

test('rebuilds the same signs in the same order from a spec saved as JSON', () => {
  const original = buildScenario('turnBan', { signId: 'p123a', decoySignId: 'p124a' }, { seed: 3 });

  const { situations } = createSpecRoad(JSON.parse(JSON.stringify(original.spec)) as SituationSpec);

  expect(describeMounts(...situations)).toEqual(['r420', ...describeMounts(original)]);
});

test('posts the limits that were in force', () => {
  const { spec } = buildScenario('openRoad', {}, EXPRESSWAY);

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['p127_100 r306_60']);
});

test.each([1, 2])(
  'shows P.127 at the statutory 50 km/h after speeding in situation %d of level 1',
  (index) => {
    const { spec } = createLevelRoad(getLevel(1), 1).situations[index];

    expect(describeMounts(...createSpecRoad(spec).situations)[0]).toBe('p127_50');
  },
);

test('shows IE.452 where that sign imposed the limit', () => {
  const limitSign = { signId: 'ie452', variant: '100' };
  const { spec } = buildScenario('openRoad', {}, { ...EXPRESSWAY, limitSign });

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['ie452_100']);
});

test('shows P.127 instead of IE.452 once the minimum has ended', () => {
  const limitSign = { signId: 'ie452', variant: '100' };
  const { spec } = buildScenario('openRoad', {}, { ...EXPRESSWAY, speedMin: null, limitSign });

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['p127_100']);
});

test('a spec saved without limitSign is retried under the sign of its area', () => {
  const spec = omit(buildScenario('openRoad').spec, 'limitSign');

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['r420']);
});

test("a spec of level 1's start that was saved without limitSign is retried under P.127", () => {
  const spec = omit(createLevelRoad(getLevel(1), 1).situations[1].spec, 'limitSign');

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['p127_50']);
});

test('a red light in town is retried from 122 m', () => {
  const light = buildScenario('trafficLight', { variant: 'red' });

  expect(retryOffenceAt(light, light.anchorM).flatMap(({ checks }) => checks)).toMatchObject([{ atM: 122 }]);
});

test('asks no question', () => {
  const { spec } = buildScenario('stopSign', { signId: 'r122', quiz: true });

  expect(createSpecRoad(spec).situations.flatMap(({ askedSignIds }) => askedSignIds)).toEqual([]);
});

test('a mistake on the last stretch of a run is retried with one finish line', () => {
  const { situations } = createSpecRoad(buildScenario('finish').spec);

  expect(getSections(...situations).flatMap(({ markings }) => markings)).toMatchObject([
    { kind: 'finishLine' },
  ]);
});

test('an offence at a toll booth is retried from the lane sign, under the limit in force there', () => {
  const toll = buildScenario('toll', { signId: 'ie472a' }, EXPRESSWAY);

  expect(describeMounts(...retryOffenceAt(toll, toll.anchorM))).toEqual([
    'p127_50',
    'r412c',
    'p127_30',
    'r412k',
  ]);
});

test('speeding at a step of the limit is retried from that step', () => {
  const steps = buildScenario('speedLimit', { value: 40 }, { setting: 'rural', speedMax: 80 });

  expect(getMounts(...retryOffenceAt(steps, steps.anchorM + 30))).toMatchObject([
    { atM: 16, faces: [{ variant: '60' }] },
    { atM: 83, faces: [{ variant: '40' }] },
  ]);
});

test('a retry keeps the direction that leads to its offence', () => {
  const task = buildScenario('parkTask', { signId: 'p131a' });

  const situations = retryOffenceAt(task, task.directions[0].places[1].endM);

  expect(situations.flatMap(({ directions }) => directions)).toMatchObject([{ maneuver: 'park' }]);
});

test('a retry meets the banned place first, wherever the offence was', () => {
  const pair = buildScenario('turnBan', { signId: 'p123a', decoySignId: 'p124a', variant: 'allowedFirst' });

  expect(describeMounts(...retryOffenceAt(pair, pair.checks[0].atM))).toEqual(['r420', 'p123a', 'p124a']);
});

test('a retry does not start inside a zone, whose limit only its own sign can state', () => {
  const zone = buildScenario('speedZone', { signId: 're9d', value: 30 });

  expect(describeMounts(...retryOffenceAt(zone, zone.endM))).toEqual(['r420', 're9d_30', 're10d_30']);
});
