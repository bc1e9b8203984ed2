import range from 'lodash/range';

import { buildScenario, describeMounts } from './inspect';

test('the seed picks the junction at which the ban stands', () => {
  const request = { signId: 'p123a', decoySignId: 'p124a' };

  const firstSigns = range(8).map((seed) => describeMounts(buildScenario('turnBan', request, { seed }))[0]);

  expect(new Set(firstSigns)).toEqual(new Set(['p123a', 'p124a']));
});

test('the variant bannedFirst puts the ban first on every seed', () => {
  const request = { signId: 'p123a', decoySignId: 'p124a', variant: 'bannedFirst' };

  const firstSigns = range(8).map((seed) => describeMounts(buildScenario('turnBan', request, { seed }))[0]);

  expect(new Set(firstSigns)).toEqual(new Set(['p123a']));
});

test('rejects a decoy that bans the directed turn too', () => {
  expect(() => buildScenario('turnBan', { signId: 'p123a', decoySignId: 'p124c' })).toThrow(
    'one of signId and decoySignId must ban left, received p123a and p124c',
  );
});

test('rejects a decoy that bans parking too', () => {
  expect(() => buildScenario('parkTask', { signId: 'p131a', decoySignId: 'p130' })).toThrow(
    'decoySignId must allow the task park, received p130',
  );
});

test('rejects a sign that the scenario does not know', () => {
  expect(() => buildScenario('minorRoad', { signId: 'p102' })).toThrow(
    'signId must be one of w208, s506b, received p102',
  );
});

test('a closed side road is announced with an arrow plate and signed at its mouth', () => {
  const situation = buildScenario('closedRoad', { signId: 'p102', requiredAction: 'turnLeft' });

  expect(describeMounts(situation)).toEqual(['p102 s503c', 'p102']);
});

test('a stop task judges stopping under P.130 and not under P.131a', () => {
  const { checks } = buildScenario('stopTask', { signId: 'p130', decoySignId: 'p131a' });

  expect(checks.filter(({ kind }) => kind === 'noStopping')).toMatchObject([
    { offence: { sign: { signId: 'p130' } } },
  ]);
});

test('a park task under P.131b states an odd date', () => {
  const { directions } = buildScenario('parkTask', { signId: 'p131b', decoySignId: 'p131c' });

  expect(directions[0].voiceText).toMatch(/^Hôm nay là ngày \d?[13579]\. Hãy đỗ xe/);
});

test('P.131c does not bind on the date on which P.131b does', () => {
  const { checks } = buildScenario('parkTask', { signId: 'p131b', decoySignId: 'p131c' });

  expect(checks).toMatchObject([{ kind: 'noParking', offence: { sign: { signId: 'p131b' } } }]);
});
