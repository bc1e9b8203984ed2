import uniqueId from 'lodash/uniqueId';

import { createManualFrames } from '../../dev/standIns/manualFrames';
import type { Services, Utterance } from '../../src/services/types';
import { openStorage } from '../../src/storage/openStorage';
import type { Database } from '../../src/storage/types';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeSnapshotFiles } from './fakeSnapshotFiles';

export const TEST_SEED = 1;

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Services for `App`, plus `database` and `storage` to arrange and inspect saved data. */
export async function createFakeServices() {
  const database = await createFakeDatabase();
  const services = {
    openDatabase: jest.fn(async (): Promise<Database> => database),
    snapshotFiles: createFakeSnapshotFiles(),
    logger: { logError: jest.fn() },
    speech: {
      findVoiceId: jest.fn(async (): Promise<string | null> => 'vi-vn-x-gft-local'),
      speak: jest.fn<void, [Utterance]>(),
      stop: jest.fn(),
    },
    haptics: { signalViolation: jest.fn() },
    clock: { ...createManualFrames(), getNowMs: jest.fn(() => new Date(2027, 0, 15, 9).getTime()) },
    captureView: jest.fn<Promise<string>, Parameters<Services['captureView']>>(
      async () => 'file:///capture.jpg',
    ),
    loadImage: jest.fn(async () => null),
    createSeed: () => TEST_SEED,
    createId: () => uniqueId('id-'),
    getDeviceLanguage: () => 'en' as const,
  } satisfies Services;
  return { ...services, database, storage: await openStorage(services) };
}
