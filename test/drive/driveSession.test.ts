import { createCitySituation } from '../../dev/sampleMistakes';
import { ENDING_MS } from '../../src/drive/timings';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { Simulation } from '../../src/simulation/types';
import { createLawfulDriver } from '../drivers/drivers';
import { createPedalDriver, hasQuiz } from '../support/autopilot';
import { createRetrySession, createTestSession, flushWrites } from './createTestSession';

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
