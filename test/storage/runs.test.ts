import { openStorage } from '../../src/storage/openStorage';
import { createFakeServices } from '../fakes/fakeServices';
import { clearLevel, createRun } from '../support/records';

const NO_SCORE = { stars: 0, timeSec: 60, violationFree: false };

test('a finish unlocks only the next level', async () => {
  const { storage } = await createFakeServices();

  await clearLevel(storage, 1);

  const levels = await storage.getLevelProgress();
  expect(levels.filter(({ unlocked }) => unlocked).map(({ levelId }) => levelId)).toEqual([1, 2]);
});

test.each(['timeout', 'pointsLost', 'quit'] as const)(
  'outcome %s leaves the next level locked',
  async (outcome) => {
    const { storage } = await createFakeServices();

    await storage.endRun(createRun({ outcome }), NO_SCORE);

    expect((await storage.getLevelProgress())[1].unlocked).toBe(false);
  },
);

test('a level keeps the best of each result', async () => {
  const { storage } = await createFakeServices();

  await storage.endRun(createRun({ pointsLeft: 12 }), { stars: 3, timeSec: 170, violationFree: true });
  await storage.endRun(createRun({ pointsLeft: 6 }), { stars: 1, timeSec: 140, violationFree: false });

  expect((await storage.getLevelProgress())[0]).toMatchObject({
    bestStars: 3,
    bestPoints: 12,
    bestTimeSec: 140,
    violationFree: true,
  });
});

test('Endless keeps the longest distance, also from a run that was quit', async () => {
  const { storage } = await createFakeServices();
  const endless = { mode: 'endless', levelId: null } as const;

  await storage.endRun(createRun({ ...endless, outcome: 'quit', distanceM: 4200 }), NO_SCORE);
  await storage.endRun(createRun({ ...endless, outcome: 'pointsLost', distanceM: 900 }), NO_SCORE);

  expect((await storage.getSettings()).endlessBestM).toBe(4200);
});

test('a failure in the middle of finishing saves neither the outcome nor the level', async () => {
  const { storage, database } = await createFakeServices();
  await storage.startRun({ id: 'run', mode: 'level', levelId: 1, startedAt: 1000 });
  database.failWrites({ pattern: /levelProgress/ });

  await expect(storage.endRun(createRun({ id: 'run' }), { ...NO_SCORE, stars: 3 })).rejects.toThrow();

  expect(await database.getAllAsync('SELECT outcome FROM runs', [])).toEqual([{ outcome: 'inProgress' }]);
  expect((await storage.getLevelProgress())[0].cleared).toBe(false);
});

test('a run that a crash cut off is marked quit at the next launch', async () => {
  const services = await createFakeServices();
  await services.storage.startRun({ id: 'run', mode: 'level', levelId: 1, startedAt: 1000 });

  await openStorage(services);

  expect(await services.database.getAllAsync('SELECT outcome FROM runs', [])).toEqual([{ outcome: 'quit' }]);
});
