import negate from 'lodash/negate';

import { createCitySituation } from '../../dev/sampleMistakes';
import { ENDING_MS } from '../../src/drive/timings';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { SituationSpec } from '../../src/road/types';
import { findCheckNear } from '../../src/simulation/rules/checks';
import type { Simulation } from '../../src/simulation/types';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { createPedalDriver, hasQuiz } from '../support/autopilot';
import { createTestSession, flushWrites } from './createTestSession';

const hasDirection = ({ direction }: Simulation) => direction !== null;

async function createSessionWithQuiz() {
  const drive = await createTestSession();
  drive.driveUntil(createLawfulDriver(), hasQuiz);
  return { ...drive, optionSignIds: drive.session.simulation.quiz?.optionSignIds ?? [] };
}

test('pausing releases every pedal', async () => {
  const { session, advanceTime } = await createTestSession();
  session.setPedal('isAccelerating', true);
  advanceTime(1000);

  session.pause();
  session.resume();
  advanceTime(1000);

  expect(session.hud.getState().speed.speedKmh).toBe(10);
});

test('an option ignores touches for the first 400 ms', async () => {
  const { session, advanceTime, optionSignIds } = await createSessionWithQuiz();
  advanceTime(300);

  session.chooseQuizOption(optionSignIds[0]);

  expect(session.simulation.answers).toEqual([]);
});

test('a double tap on the options saves only the first answer', async () => {
  const { session, advanceTime, optionSignIds, database } = await createSessionWithQuiz();
  advanceTime(500);

  session.chooseQuizOption(optionSignIds[0]);
  session.chooseQuizOption(optionSignIds[1]);
  await flushWrites();

  expect(await database.getAllAsync('SELECT chosenSignId FROM quizAnswers', [])).toEqual([
    { chosenSignId: optionSignIds[0] },
  ]);
});

test('an answer on the frame of the timeout is not saved beside it', async () => {
  const { session, advanceTime, optionSignIds, database } = await createSessionWithQuiz();
  advanceTime(8000);

  session.chooseQuizOption(optionSignIds[0]);
  await flushWrites();

  expect(await database.getAllAsync('SELECT chosenSignId FROM quizAnswers', [])).toEqual([
    { chosenSignId: null },
  ]);
});

test('a pause during a question keeps its remaining time', async () => {
  const { session, advanceTime } = await createSessionWithQuiz();
  advanceTime(3000);

  session.pause();
  advanceTime(60_000);
  session.resume();

  expect(Math.ceil(session.hud.getState().quizRemainingSec)).toBe(5);
});

async function createMutedSession() {
  const drive = await createTestSession();
  drive.session.setVoice({ voiceId: 'linh', rate: 1 });
  drive.session.setVoice(null);
  return drive;
}

test('muting stops speech at once', async () => {
  const { speech } = await createMutedSession();

  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('after muting, the next direction is shown but not spoken', async () => {
  const { session, driveUntil, speech } = await createMutedSession();

  driveUntil(createLawfulDriver(), hasDirection);
  session.advanceFrame(200);

  expect(speech.speak).not.toHaveBeenCalled();
  expect(session.hud.getState().direction).not.toBeNull();
});

test('with haptics off, a violation does not vibrate', async () => {
  const { exceedSpeedLimit, haptics } = await createTestSession({ hapticsOn: false });

  exceedSpeedLimit();

  expect(haptics.signalViolation).not.toHaveBeenCalled();
});

function createRetrySession(situation: SituationSpec) {
  return createTestSession({ request: { mode: 'retry', mistakeId: 'mistake', situation } });
}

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

test('the car rolls on after the finish', async () => {
  const { session, driveUntil, advanceTime } = await createRetrySession(
    createCitySituation(createRequest('openRoad')),
  );
  driveUntil(createLawfulDriver());
  const finishM = session.simulation.car.distanceM;

  advanceTime(1000);

  expect(session.simulation.car.distanceM).toBeGreaterThan(finishM + 5);
});

test('a run that was quit no longer advances', async () => {
  const { session, advanceTime } = await createTestSession();

  session.endRun();
  advanceTime(1000);

  expect(session.simulation.stepCount).toBe(0);
});

test('running out of time ends the run once', async () => {
  const { driveUntil, advanceTime, onEnded } = await createTestSession();

  driveUntil(createPedalDriver(null));
  advanceTime(2 * ENDING_MS);

  expect(onEnded.mock.calls).toMatchObject([[{ outcome: 'timeout', stars: 0 }]]);
});

test('at 120 Hz under full acceleration, the HUD changes at most 10 times a second', async () => {
  const { session } = await createTestSession();
  const onChange = jest.fn();
  session.hud.subscribe(onChange);
  session.setPedal('isAccelerating', true);

  for (let frameIndex = 0; frameIndex < 120; frameIndex += 1) session.advanceFrame(1000 / 120);

  expect(onChange.mock.calls.length).toBeLessThanOrEqual(10);
  expect(session.hud.getState().speed.speedKmh).toBeGreaterThanOrEqual(9);
});

test('a HUD field that has not changed keeps its identity', async () => {
  const { session, advanceTime } = await createTestSession();
  const { limit, speed } = session.hud.getState();

  session.setPedal('isAccelerating', true);
  advanceTime(1000);

  expect(session.hud.getState().limit).toBe(limit);
  expect(session.hud.getState().speed).not.toBe(speed);
});
