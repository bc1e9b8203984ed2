import { v4 as createUuid } from 'uuid';

import { createSeed } from '../src/content/random';
import { deviceClock } from '../src/services/clock';
import { loadBundledImage } from '../src/services/images';
import { consoleLogger } from '../src/services/logger';
import type { Services } from '../src/services/types';
import { openStorage } from '../src/storage/openStorage';
import type { Database } from '../src/storage/types';
import { previewOptions, type Fault } from './previewOptions';
import { addCompleteData, addSampleData } from './sampleData';
import { openBrowserDatabase } from './standIns/browserDatabase';
import { createBrowserSnapshotFiles } from './standIns/browserSnapshotFiles';
import { captureCanvas } from './standIns/captureCanvas';
import { createManualFrames, type ManualFrames } from './standIns/manualFrames';

declare global {
  interface Window {
    manualFrames: ManualFrames;
  }
}

const { data, language, seed, faults, hasManualFrames } = previewOptions;

export function createPreviewServices(): Services {
  const store: Record<string, string> = data ? {} : localStorage;
  const snapshotFiles = createBrowserSnapshotFiles(store);
  window.manualFrames = createManualFrames();

  const services: Services = {
    openDatabase: injectFault('databaseOpen', async () =>
      prepareDatabase(await openBrowserDatabase(store), services),
    ),
    snapshotFiles: { ...snapshotFiles, findUri: injectFault('render', snapshotFiles.findUri) },
    logger: consoleLogger,
    speech: {
      findVoiceId: async () => (faults.includes('noVoice') ? null : 'preview'),
      speak: ({ text }) => console.info(`Speech: ${text}`),
      stop: () => console.debug('Speech stopped'),
    },
    haptics: { signalViolation: () => console.debug('Haptic pulse') },
    clock: hasManualFrames ? { ...deviceClock, ...window.manualFrames } : deviceClock,
    captureView: injectFault('capture', captureCanvas),
    loadImage: loadBundledImage,
    createSeed: () => seed ?? createSeed(Math.random),
    createId: () => createUuid(),
    getDeviceLanguage: () => language ?? 'vi',
  };
  return services;
}

async function prepareDatabase(database: Database, services: Services): Promise<Database> {
  const storage = await openStorage({ ...services, openDatabase: async () => database });
  if (data === 'sample') await addSampleData(storage, services.clock.getNowMs());
  if (data === 'complete') await addCompleteData(storage, services.clock.getNowMs());
  if (language) await storage.updateSettings({ language });
  if (faults.includes('newerDatabase')) await database.execAsync('PRAGMA user_version = 999');
  return { ...database, runAsync: injectFault('write', database.runAsync) };
}

function injectFault<Operation>(fault: Fault, operation: Operation): Operation | (() => never) {
  if (!faults.includes(fault)) return operation;
  return () => {
    throw new Error(`Injected fault: ${fault}`);
  };
}
