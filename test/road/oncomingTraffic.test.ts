import { createLawfulDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';
import { createRetryRun } from '../scenarios/scenarioRun';
import { listSignSpecs } from './signSpecs';

function meetsOncomingTraffic(signId: string): boolean {
  return listSignSpecs(signId).some((spec) => {
    const { outcome } = runDriver(createRetryRun(spec), createLawfulDriver(), {
      until: ({ vehicles, situation }) =>
        situation.spec.request.signId === signId &&
        vehicles.some(({ isOncoming, distanceM }) => isOncoming && distanceM > situation.anchorM),
    });
    return outcome === null;
  });
}

test('a straight priority road has oncoming traffic', () => {
  expect(meetsOncomingTraffic('w207a')).toBe(true);
});

test.each(['w207i', 'w207k', 's506a'])(
  'nothing from the minor road opposes the left turn under %s',
  (signId) => {
    expect(meetsOncomingTraffic(signId)).toBe(false);
  },
);

test.each(['i407b', 'i407c'])('nothing drives against the one-way street under %s', (signId) => {
  expect(meetsOncomingTraffic(signId)).toBe(false);
});
