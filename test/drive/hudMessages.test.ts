import negate from 'lodash/negate';

import { createCitySituation } from '../../dev/sampleMistakes';
import { createRequest } from '../../src/road/scenarios/scenario';
import { findCheckNear } from '../../src/simulation/rules/checks';
import type { Simulation } from '../../src/simulation/types';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { createPedalDriver, hasViolation } from '../support/autopilot';
import { createRetrySession, createTestSession } from './createTestSession';

test('a car that stops before a closed lane is told to change lane', async () => {
  const { session, driveUntil } = await createRetrySession({
    ...createCitySituation(createRequest('roadworks')),
    lanes: 2,
  });

  driveUntil(createConstantSpeedDriver(30), ({ car }) => car.stoppedStepCount > 60);

  expect(session.hud.getState().notice).toEqual({ name: 'laneClosed' });
});

test("a control's hint stays while a slow learner has not reached its position", async () => {
  const { session, driveUntil } = await createTestSession();

  driveUntil(createConstantSpeedDriver(5), ({ elapsedSec }) => elapsedSec > 10);

  expect(session.hud.getState().notice).toEqual({ name: 'accelerator' });
});

test('the brake hint ends when the light turns green', async () => {
  const { session, driveUntil, advanceTime } = await createTestSession();
  driveUntil(createLawfulDriver(), ({ car }) => car.hasMoved && car.stoppedStepCount > 0);
  expect(session.hud.getState().notice).toEqual({ name: 'brake' });

  driveUntil(createPedalDriver(null), ({ lights }) => lights[0].color === 'green');
  advanceTime(200);

  expect(session.hud.getState().notice).toBeNull();
});

test('the notice of a refused lane change ends at the next press', async () => {
  const { session, advanceTime } = await createRetrySession({
    ...createCitySituation(createRequest('openRoad')),
    lanes: 2,
  });
  session.pressButton('right');
  advanceTime(200);
  expect(session.hud.getState().notice).toEqual({ name: 'laneBlocked' });

  session.pressButton('left');
  advanceTime(200);

  expect(session.hud.getState().notice).toBeNull();
});

test('a refused lane change is reported while a violation banner shows', async () => {
  const { session, driveUntil, advanceTime } = await createRetrySession({
    ...createCitySituation(createRequest('openRoad', { value: 300 })),
    lanes: 2,
  });
  driveUntil(createPedalDriver('accelerator'), hasViolation);

  session.pressButton('right');
  advanceTime(200);

  expect(session.hud.getState()).toMatchObject({
    violation: expect.anything(),
    notice: { name: 'laneBlocked' },
  });
});

test.each([
  { distanceM: 25, notice: { name: 'earlyStop' } },
  { distanceM: 10, notice: null },
])('a stop $distanceM m before a STOP line has the notice $notice', async ({ distanceM, notice }) => {
  const { session, driveUntil } = await createRetrySession(
    createCitySituation(createRequest('stopSign', { signId: 'r122' })),
  );
  const isNearLine = (simulation: Simulation) =>
    findCheckNear(simulation, 'stopLine', { fromM: -distanceM, toM: 0 }) !== undefined;
  driveUntil(createConstantSpeedDriver(15), isNearLine);

  driveUntil(createPedalDriver('brake'), ({ car }) => car.stoppedStepCount > 30);

  expect(session.hud.getState().notice).toEqual(notice);
});

const PARKING_LEVEL = { request: { mode: 'level', levelId: 7 } } as const;
const hasParkingDirection = ({ direction }: Simulation) => direction?.maneuver === 'park';

test('the first direction to park explains how to park', async () => {
  const { session, driveUntil, advanceTime } = await createTestSession(PARKING_LEVEL);

  driveUntil(createLawfulDriver(), hasParkingDirection);
  advanceTime(200);

  expect(session.hud.getState().notice).toEqual({ name: 'park' });
});

test('the second direction to park has no explanation', async () => {
  const { session, driveUntil, advanceTime } = await createTestSession(PARKING_LEVEL);
  const driver = createLawfulDriver();
  driveUntil(driver, hasParkingDirection);
  driveUntil(driver, negate(hasParkingDirection));

  driveUntil(driver, hasParkingDirection);
  advanceTime(200);

  expect(session.hud.getState()).toMatchObject({ direction: { maneuver: 'park' }, notice: null });
});
