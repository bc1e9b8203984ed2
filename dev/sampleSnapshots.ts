import { Asset } from 'expo-asset';

import { getLevelCover } from '../src/assets/covers';
import type { Storage } from '../src/storage/openStorage';

/** A level's cover stands in for its mistakes' snapshots. Mistakes of other modes show the fallback image. */
export async function addSampleSnapshots(storage: Storage): Promise<void> {
  for (const { id, levelId } of await storage.listMistakes()) {
    if (levelId !== null) await storage.attachSnapshot(id, Asset.fromModule(getLevelCover(levelId)).uri);
  }
}
