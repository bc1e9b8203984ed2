import { createReliefSampler, RIM_M } from '../../src/scene/settings/mountain/relief';
import type { RouteSpan } from '../../src/scene/world/routeSpans';

// Without a landmark, the hill is on the left at 0 m and on the right at 600 m.
const STARTS_M = [0, 600];

function createSpan(startM: number, overrides: Partial<RouteSpan>): RouteSpan {
  return {
    startM,
    endM: startM + 45,
    setting: 'mountain',
    landmark: null,
    hasSideRoads: false,
    ...overrides,
  };
}

test('moves the hill from the left to the right between 0 m and 600 m', () => {
  const getHillRatios = (atM: number) => [
    createReliefSampler([], 'left')(atM).hillRatio,
    createReliefSampler([], 'right')(atM).hillRatio,
  ];

  expect(STARTS_M.map(getHillRatios)).toEqual([
    [1, 0],
    [0, 1],
  ]);
});

describe.each(STARTS_M)('a section at %i m', (startM) => {
  test.each([
    ['cliffLeft', 'left'],
    ['cliffRight', 'right'],
  ] as const)('with %s has a cliff on the %s', (landmark, side) => {
    const getRelief = createReliefSampler([createSpan(startM, { landmark })], side);

    expect(getRelief(startM)).toMatchObject({ hillRatio: 1, rockRatio: 1 });
  });

  test.each([
    ['dropLeft', 'left'],
    ['dropRight', 'right'],
  ] as const)('with %s has only a ledge on the %s', (landmark, side) => {
    const getRelief = createReliefSampler([createSpan(startM, { landmark })], side);

    expect(getRelief(startM)).toMatchObject({ hillRatio: 0, terraceRatio: 0, rimM: RIM_M.ledge });
  });

  test('with side roads lies in a level meadow', () => {
    const getRelief = createReliefSampler([createSpan(startM, { hasSideRoads: true })], 'left');

    expect(getRelief(startM)).toMatchObject({ hillRatio: 0, terraceRatio: 0, rimM: RIM_M.meadow });
  });
});

test('keeps a drop that ends 70 m before a cliff on the same side', () => {
  const spans = [createSpan(600, { landmark: 'dropRight' }), createSpan(715, { landmark: 'cliffRight' })];

  expect(createReliefSampler(spans, 'right')(645).rimM).toBe(RIM_M.ledge);
});

test('keeps a drop that starts 90 m after the lowland', () => {
  const spans = [createSpan(0, { setting: 'rural' }), createSpan(135, { landmark: 'dropRight' })];

  expect(createReliefSampler(spans, 'right')(135).rimM).toBe(RIM_M.ledge);
});
