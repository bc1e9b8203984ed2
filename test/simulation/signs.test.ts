import { addRoad } from '../../src/road/layout/carriageway';
import { postSign } from '../../src/road/layout/signs';
import { getApproachingSigns } from '../../src/simulation/signs';
import { addTestJunction, createTestSimulation, drivePast, getEvents, LINE_M } from './testSimulation';

function createSignedRoad() {
  return createTestSimulation({
    initialSpeedKmh: 50,
    build: (layout) => {
      addRoad(layout, { lengthM: 100 });
      postSign(layout, [{ signId: 'p130' }, { signId: 's503f' }]);
    },
  });
}

test('each face of a post is passed once', () => {
  const simulation = createSignedRoad();

  drivePast(simulation, 150);

  expect(getEvents(simulation, 'signPassed')).toMatchObject([{ signId: 'p130' }, { signId: 's503f' }]);
});

test.each([
  { atM: 44, expectedCount: 0 },
  { atM: 45, expectedCount: 1 },
  { atM: 100, expectedCount: 0 },
])('at $atM m, $expectedCount signs are within 4 s ahead', ({ atM, expectedCount }) => {
  const simulation = createSignedRoad();

  drivePast(simulation, atM);

  expect(getApproachingSigns(simulation.car)).toHaveLength(expectedCount);
});

test('of a limit repeated on every exit, only the sign on the exit taken is passed', () => {
  const simulation = createTestSimulation({ speedMax: 40, initialSpeedKmh: 40, build: addTestJunction });

  drivePast(simulation, LINE_M + 100);

  expect(getEvents(simulation, 'signPassed')).toMatchObject([{ signId: 'p127' }]);
});
