import { getAccuracyDays, getAccuracyPercent } from '../../src/learning/accuracy';
import { createFakeServices } from '../fakes/fakeServices';

test('a wrong answer saves the chosen sign and a schedule, and keeps the learned mark', async () => {
  const { storage } = await createFakeServices();
  await storage.setSignsLearned(['p102'], 500);

  await storage.recordAnswer({ signId: 'p102', chosenSignId: 'p101', answeredAt: 1000 }, 'run');

  expect((await storage.getSignProgress()).p102).toMatchObject({
    learned: true,
    learnedAt: 500,
    quizWrong: 1,
    wrongChoiceIds: ['p101'],
    schedule: { reviewedAt: 1000 },
  });
});

test('accuracy is split at local midnight, with a gap for a day without answers', async () => {
  const { storage } = await createFakeServices();
  const midnightMs = new Date(2027, 0, 14).getTime();
  await storage.recordAnswer({ signId: 'p102', chosenSignId: null, answeredAt: midnightMs - 1 }, null);
  await storage.recordAnswer({ signId: 'p102', chosenSignId: 'p102', answeredAt: midnightMs }, null);
  await storage.recordAnswer({ signId: 'p102', chosenSignId: 'p101', answeredAt: midnightMs + 1 }, null);

  const days = await storage.getDailyAccuracy(getAccuracyDays(new Date(2027, 0, 15, 9).getTime()));

  expect(days.map((day) => getAccuracyPercent(day))).toEqual([...Array(11).fill(null), 0, 50, null]);
});
