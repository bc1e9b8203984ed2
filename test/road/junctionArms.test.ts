import type { ExitDirection } from '../../src/road/sectionTypes';
import type { Situation } from '../../src/road/types';
import { buildScenario, buildSign, getMounts } from './inspect';

const EXPRESSWAY = { setting: 'expressway', speedMax: 100, speedMin: 60 } as const;

function getArmSignIds(situation: Situation, direction: ExitDirection): string[] {
  return getMounts(situation)
    .filter(({ exit }) => exit === direction)
    .flatMap(({ faces }) => faces.map(({ signId }) => signId));
}

function buildExit(signId: string): Situation {
  return buildScenario('expresswayExit', { signId, requiredAction: 'turnRight' }, EXPRESSWAY);
}

test.each([
  ['p102', 1],
  ['i407b', 2],
])('the junction after %s has %d one-way arms', (signId, expectedCount) => {
  const strips = buildSign(signId).sections.flatMap((section) => section.strips);

  expect(strips.filter(({ to }) => to.oncomingLanes === 0)).toHaveLength(expectedCount);
});

test.each([
  { speedMax: 50, direction: 'right', expectedSignIds: ['w204'] },
  { speedMax: 40, direction: 'right', expectedSignIds: ['p127', 'w204'] },
  { speedMax: 40, direction: 'left', expectedSignIds: ['p127'] },
] as const)(
  'after I.407b at $speedMax km/h, the $direction arm has $expectedSignIds',
  ({ speedMax, direction, expectedSignIds }) => {
    const situation = buildScenario('permittedExit', { signId: 'i407b' }, { lanes: 1, speedMax });

    expect(getArmSignIds(situation, direction)).toEqual(expectedSignIds);
  },
);

test('the exit under IE.474 leads to a country road at 80 km/h, with no minimum', () => {
  expect(buildExit('ie474').endProfile).toMatchObject({
    setting: 'rural',
    limit: { maxKmh: 80, minKmh: null },
  });
});

test.each(['right', 'straight'] as const)(
  'after IE.474, IE.453b ends the expressway on the %s arm',
  (direction) => {
    expect(getArmSignIds(buildExit('ie474'), direction)).toEqual(['p127', 'ie453b']);
  },
);

test('IE.452 opens the expressway that a ramp leads to', () => {
  expect(getArmSignIds(buildExit('ie466'), 'right')).toEqual(['p127', 'r306', 'ie452']);
});

test('no direction leads to a rest area, which is not built', () => {
  expect(buildExit('ie456c').directions).toEqual([]);
});
