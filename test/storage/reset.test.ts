import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { addMistakeWithSnapshot, clearLevel, createRun } from '../support/records';

async function createUsedServices() {
  const services = await createFakeServices();
  const { storage } = services;
  await clearLevel(storage, 1);
  await storage.endRun(createRun({ mode: 'endless', levelId: null }), {
    stars: 0,
    timeSec: 1,
    violationFree: true,
  });
  await storage.recordAnswer({ signId: 'p102', chosenSignId: 'p101', answeredAt: 1000 }, null);
  await addMistakeWithSnapshot(storage);
  return services;
}

async function readAllData({ database, snapshotFiles }: FakeServices) {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const rows = await Promise.all(tables.map(({ name }) => database.getAllAsync(`SELECT * FROM ${name}`, [])));
  return { rows, snapshotPaths: snapshotFiles.listPaths() };
}

test('reset returns every table and the snapshot directory to a fresh install', async () => {
  const services = await createUsedServices();

  await services.storage.resetProgress();

  expect(await readAllData(services)).toEqual(await readAllData(await createFakeServices()));
});

test('reset keeps preferences', async () => {
  const { storage } = await createUsedServices();
  await storage.updateSettings({ language: 'en', voiceOn: false });

  await storage.resetProgress();

  expect(await storage.getSettings()).toMatchObject({ language: 'en', voiceOn: false });
});

test('a failure in the middle of a reset removes nothing', async () => {
  const services = await createUsedServices();
  const expectedData = await readAllData(services);
  services.database.failWrites({ pattern: /quizAnswers/ });

  await expect(services.storage.resetProgress()).rejects.toThrow();

  expect(await readAllData(services)).toEqual(expectedData);
});
