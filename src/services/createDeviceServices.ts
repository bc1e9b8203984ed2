// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { v4 as createUuid } from 'uuid';

import { createSeed } from '../content/random';
import { captureDeviceView } from './capture';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { loadBundledImage } from './images';
import { consoleLogger } from './logger';
import { deviceSnapshotFiles } from './snapshotFiles';
import { createDeviceSpeech } from './speech';
import type { Services } from './types';

const DATABASE_NAME = 'vung-lai.db';

export function createDeviceServices(): Services {
  return {
    // Retry and a recreated activity open it again. Android would share one connection between both
    // objects, and close it when the first is garbage-collected.
    openDatabase: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    snapshotFiles: deviceSnapshotFiles,
    logger: consoleLogger,
    speech: createDeviceSpeech(consoleLogger),
    haptics: deviceHaptics,
    clock: deviceClock,
    captureView: captureDeviceView,
    loadImage: loadBundledImage,
    createSeed: () => createSeed(Math.random),
    createId: () => createUuid(),
    getDeviceLanguage: () => (getLocales()[0].languageCode === 'vi' ? 'vi' : 'en'),
  };
}
