import type { SituationSpec } from '../../src/road/types';
import { buildScenario, describeMounts, getSections } from './inspect';
import { createSpecRoad } from './signSpecs';

test('rebuilds the same signs in the same order from a spec saved as JSON', () => {
  const original = buildScenario('turnBan', { signId: 'p123a', decoySignId: 'p124a' }, { seed: 3 });

  const { situations } = createSpecRoad(JSON.parse(JSON.stringify(original.spec)) as SituationSpec);

  expect(describeMounts(...situations)).toEqual(['r420', ...describeMounts(original)]);
});

test('posts the limits that were in force', () => {
  const { spec } = buildScenario('openRoad', {}, { setting: 'expressway', speedMax: 100, speedMin: 60 });

  expect(describeMounts(...createSpecRoad(spec).situations)).toEqual(['p127_100 r306_60']);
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
