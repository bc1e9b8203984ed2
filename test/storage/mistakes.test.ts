import range from 'lodash/range';

import { MAX_MISTAKE_COUNT } from '../../src/storage/mistakeRepository';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeServices } from '../fakes/fakeServices';
import { addMistakeWithSnapshot, createMistake } from '../support/records';

async function createFullStorage() {
  const services = await createFakeServices();
  await addMistakeWithSnapshot(services.storage, { id: 'oldest', createdAt: 1 });
  for (const index of range(1, MAX_MISTAKE_COUNT)) {
    await services.storage.addMistake(createMistake({ createdAt: 1 + index }));
  }
  return services;
}

test('lists mistakes newest first with all their fields', async () => {
  const { storage } = await createFakeServices();
  const newer = createMistake({ createdAt: 2, signVariant: '60', understood: true });
  const older = createMistake({ createdAt: 1, signId: null, mode: 'endless', levelId: null });

  await storage.addMistake(newer);
  await storage.addMistake(older);

  expect(await storage.listMistakes()).toEqual([newer, older]);
});

test('the 501st mistake removes the oldest row and its file', async () => {
  const { storage, snapshotFiles } = await createFullStorage();
  expect(snapshotFiles.listPaths()).toEqual(['oldest.jpg']);

  await storage.addMistake(createMistake());

  const ids = (await storage.listMistakes()).map(({ id }) => id);
  expect(ids).toHaveLength(500);
  expect(ids).not.toContain('oldest');
  expect(snapshotFiles.listPaths()).toEqual([]);
});

test('a failure in the middle of pruning keeps the oldest row and its file', async () => {
  const { storage, snapshotFiles, database } = await createFullStorage();
  database.failWrites({ pattern: /INTO mistakes/ });

  await expect(storage.addMistake(createMistake())).rejects.toThrow();

  expect((await storage.listMistakes())[499].id).toBe('oldest');
  expect(snapshotFiles.listPaths()).toEqual(['oldest.jpg']);
});

test('clearing removes every row and file', async () => {
  const { storage, snapshotFiles } = await createFakeServices();
  await addMistakeWithSnapshot(storage);
  await addMistakeWithSnapshot(storage);

  await storage.clearMistakes();

  expect(await storage.listMistakes()).toEqual([]);
  expect(snapshotFiles.listPaths()).toEqual([]);
});

test('a failed clear keeps the rows and their files', async () => {
  const { storage, snapshotFiles, database } = await createFakeServices();
  await addMistakeWithSnapshot(storage);
  database.failWrites();

  await expect(storage.clearMistakes()).rejects.toThrow();

  expect(await storage.listMistakes()).toHaveLength(1);
  expect(snapshotFiles.listPaths()).toHaveLength(1);
});

test('the next launch removes only the file that could not be deleted', async () => {
  const services = await createFakeServices();
  await addMistakeWithSnapshot(services.storage, { id: 'kept' });
  await addMistakeWithSnapshot(services.storage, { id: 'deleted' });
  services.snapshotFiles.deleteFile.mockImplementationOnce(() => {
    throw new Error('EBUSY');
  });
  await services.storage.deleteMistake('deleted');

  await openStorage(services);

  expect(services.snapshotFiles.listPaths()).toEqual(['kept.jpg']);
});

test('a snapshot that arrives after its mistake was deleted leaves no file', async () => {
  const { storage, snapshotFiles } = await createFakeServices();

  await storage.attachSnapshot('deleted', 'file:///capture.jpg');

  expect(snapshotFiles.listPaths()).toEqual([]);
});
