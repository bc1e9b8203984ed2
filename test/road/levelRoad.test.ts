import { getLevel } from '../../src/content/levels';
import type { Level, RoadEvent } from '../../src/content/levelTypes';
import type { Setting } from '../../src/content/types';
import { createLevelRoad } from '../../src/road/levelRoad';
import { createRequest } from '../../src/road/scenarios/scenario';
import { getSections } from './inspect';

function createLevel(setting: Setting, event: Partial<RoadEvent>, lanes = 1): Level {
  const events: RoadEvent[] = [{ ...createRequest('stopSign'), type: 'junction', atM: 400, ...event }];
  return { ...getLevel(1), setting, segments: [{ startM: 0, lanes, speedMax: 50, speedMin: null, events }] };
}

function getMinRadius(setting: Setting): number {
  const sections = getSections(...createLevelRoad(createLevel(setting, {}), 1).situations);
  return Math.min(...sections.map(({ strips }) => 1 / Math.abs(strips[0].curvature)));
}

test('pads the road so that a stop line falls on atM', () => {
  const { situations } = createLevelRoad(createLevel('rural', { atM: 437 }), 1);

  expect(situations.flatMap(({ checks }) => checks)).toMatchObject([{ kind: 'stopLine', atM: 437 }]);
});

test('pads a city street with straight road', () => {
  expect(getMinRadius('city')).toBe(Infinity);
});

test('pads a country road with gentle bends', () => {
  expect(getMinRadius('rural')).toBeCloseTo(409, 0);
});

test('pads a mountain pass with real bends', () => {
  expect(getMinRadius('mountain')).toBeCloseTo(104, 0);
});

test('rejects an event that leaves its scenario no room', () => {
  expect(() => createLevelRoad(createLevel('city', { atM: 60 }), 1)).toThrow(
    new RangeError('atM of the junction event stopSign must be at least 106, received 60'),
  );
});

test('rejects a requiredLane that the road does not have', () => {
  const level = createLevel('rural', { scenario: 'vehicleLanes', signId: 'r412d', requiredLane: 2 }, 2);

  expect(() => createLevelRoad(level, 1)).toThrow('requiredLane must be below lanes (2), received 2');
});

test('rejects an unknown level id', () => {
  expect(() => getLevel(21)).toThrow('levelId must be within 1..20, received 21');
});
