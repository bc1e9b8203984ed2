import fs from 'node:fs';
import path from 'node:path';

import { NewerDatabaseError } from '../../src/storage/migrations';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeDatabase, type FakeDatabase } from '../fakes/fakeDatabase';
import { createFakeServices } from '../fakes/fakeServices';
import { addMistakeWithSnapshot, clearLevel } from '../support/records';

async function openFixture(fileName: string) {
  const database = await createFakeDatabase();
  await database.execAsync(fs.readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8'));
  const storage = await openStorage({ ...(await createFakeServices()), openDatabase: async () => database });
  return { database, storage };
}

function readSchema(database: FakeDatabase) {
  return database.getAllAsync('SELECT sql FROM sqlite_master ORDER BY name', []);
}

test('a version 1 database migrates to the schema of a fresh install', async () => {
  const { database } = await openFixture('version1.sql');

  expect(await readSchema(database)).toEqual(await readSchema((await createFakeServices()).database));
});

test('a version 1 database keeps its data', async () => {
  const { storage } = await openFixture('version1.sql');

  expect(await storage.getSettings()).toMatchObject({ voiceRate: 1.25, language: 'en' });
  expect((await storage.getLevelProgress())[0]).toMatchObject({ bestStars: 3, violationFree: true });
  expect((await storage.getSignProgress()).p102).toMatchObject({ learned: true, wrongChoiceIds: ['p101'] });
  expect(await storage.listMistakes()).toMatchObject([{ fineRuleId: 'speedingFrom10To20', speedKmh: 66 }]);
});

test('a database from a newer version is refused and left as it is', async () => {
  const services = await createFakeServices();
  await addMistakeWithSnapshot(services.storage);
  await services.database.execAsync('ALTER TABLE mistakes RENAME TO offences; PRAGMA user_version = 99');

  await expect(openStorage(services)).rejects.toThrow(NewerDatabaseError);

  expect(await services.database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 99 }]);
  expect(services.snapshotFiles.listPaths()).toHaveLength(1);
});

test('saved data opens on a full disk', async () => {
  const services = await createFakeServices();
  await clearLevel(services.storage, 1);
  services.database.failWrites();

  const storage = await openStorage(services);

  expect((await storage.getLevelProgress())[0].cleared).toBe(true);
});
