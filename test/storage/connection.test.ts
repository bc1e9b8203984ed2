import { createFakeServices } from '../fakes/fakeServices';
import { clearLevel } from '../support/records';

const ANSWER = { signId: 'p102', chosenSignId: 'p102', answeredAt: 1000 };

test('a write that fails once is applied exactly once', async () => {
  const { storage, database, logger } = await createFakeServices();
  database.failWrites({ pattern: /signProgress/, count: 1 });

  await storage.recordAnswer(ANSWER, null);

  expect(await database.getAllAsync('SELECT signId FROM quizAnswers', [])).toHaveLength(1);
  expect((await storage.getSignProgress()).p102.quizCorrect).toBe(1);
  expect(logger.logError).not.toHaveBeenCalled();
});

test('a write that fails twice is logged and rejected', async () => {
  const { storage, database, logger } = await createFakeServices();
  database.failWrites({ count: 2 });

  await expect(storage.recordAnswer(ANSWER, null)).rejects.toThrow('disk is full');

  expect(logger.logError).toHaveBeenCalledTimes(1);
});

test('a rollback does not undo writes that were requested at the same time', async () => {
  const { storage, database } = await createFakeServices();
  database.failWrites({ pattern: /levelProgress/ });

  await Promise.allSettled([
    storage.recordSignSeen('p102'),
    clearLevel(storage, 1),
    storage.recordSignSeen('p102'),
  ]);

  expect((await storage.getSignProgress()).p102.seenCount).toBe(2);
});
