import { RED_LIGHT } from '../../dev/sampleMistakes';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { overrideDriver } from '../support/autopilot';
import { createMistake } from '../support/records';
import { createTestSession, flushWrites } from './createTestSession';

test('a higher speeding tier updates the saved mistake', async () => {
  const { exceedSpeedLimit, advanceTime, storage } = await createTestSession();

  exceedSpeedLimit();
  advanceTime(2500);

  expect(await storage.listMistakes()).toMatchObject([{ fineRuleId: 'speedingOver20To35' }]);
});

test('a passed sign is counted as seen', async () => {
  const { exceedSpeedLimit, storage } = await createTestSession();

  exceedSpeedLimit();

  expect((await storage.getSignProgress()).p127.seenCount).toBe(1);
});

test('a failed capture saves the mistake without a snapshot', async () => {
  const { exceedSpeedLimit, storage, captureView } = await createTestSession();
  captureView.mockRejectedValue(new Error('Failed to capture view snapshot'));

  exceedSpeedLimit();
  await flushWrites();

  expect(await storage.listMistakes()).toMatchObject([{ snapshotPath: null }]);
});

test('a failed file write saves the mistake without a snapshot', async () => {
  const { exceedSpeedLimit, storage, snapshotFiles } = await createTestSession();
  snapshotFiles.saveFile.mockRejectedValue(new Error('ENOSPC'));

  exceedSpeedLimit();
  await flushWrites();

  expect(await storage.listMistakes()).toMatchObject([{ snapshotPath: null }]);
});

test('when every write fails, the run continues in memory and the error is logged', async () => {
  const { exceedSpeedLimit, session, database, logger } = await createTestSession();
  database.failWrites();

  exceedSpeedLimit();
  await flushWrites();

  expect(session.endRun()).toMatchObject({
    pointsLeft: 10,
    violations: [{ fineRuleId: 'speedingFrom10To20' }],
  });
  expect(logger.logError).toHaveBeenCalledWith('Database write failed twice', expect.any(Error));
});

test('a snapshot that is still being written when the learner quits is kept and announced', async () => {
  const { exceedSpeedLimit, session, storage, captureView, onDataChanged } = await createTestSession();
  captureView.mockImplementation(() => flushWrites().then(() => 'file:///late.jpg'));
  exceedSpeedLimit();

  session.endRun();
  await flushWrites();

  expect(await storage.listMistakes()).toMatchObject([{ snapshotPath: expect.any(String) }]);
  expect(onDataChanged).toHaveBeenCalledTimes(2);
});

test('quitting Endless saves the distance as a new record', async () => {
  const { session, driveUntil, storage } = await createTestSession({ request: { mode: 'endless' } });
  driveUntil(createLawfulDriver(), ({ car }) => car.distanceM > 50);

  const { distanceM, isNewRecord } = session.endRun();

  expect(isNewRecord).toBe(true);
  expect((await storage.getSettings()).endlessBestM).toBe(distanceM);
});

test('the summary lists a wrongly answered sign before the signs met earlier', async () => {
  const { session, driveUntil } = await createTestSession();

  driveUntil(
    overrideDriver(createLawfulDriver(), { answerSignId: null }),
    ({ answers }) => answers.length > 0,
  );

  expect(session.endRun().signs.slice(0, 2)).toEqual([
    { signId: session.simulation.answers[0].signId, verdict: 'wrong' },
    { signId: 'p127', verdict: null },
  ]);
});

test('a failed retry adds no mistake and no run, and leaves the mistake unresolved', async () => {
  const mistake = createMistake(RED_LIGHT);
  const request = { mode: 'retry', mistakeId: mistake.id, situation: mistake.situation } as const;
  const { session, driveUntil, storage, database } = await createTestSession({ request });
  await storage.addMistake(mistake);

  driveUntil(createConstantSpeedDriver(70));

  expect(session.simulation.violations).not.toEqual([]);
  expect(await storage.listMistakes()).toEqual([mistake]);
  expect(await database.getAllAsync('SELECT * FROM runs', [])).toEqual([]);
});
