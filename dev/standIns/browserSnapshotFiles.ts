import type { SnapshotFiles } from '../../src/storage/types';

const PATH_PREFIX = 'snapshots/';

/** Keeps each snapshot's URI in `store`, under its snapshotPath. */
export function createBrowserSnapshotFiles(store: Record<string, string>): SnapshotFiles {
  return {
    async saveFile(capturedUri, mistakeId) {
      const snapshotPath = `${PATH_PREFIX}${mistakeId}.jpg`;
      store[snapshotPath] = capturedUri;
      return snapshotPath;
    },
    findUri: (snapshotPath) => store[snapshotPath] ?? null,
    listPaths: () => Object.keys(store).filter((key) => key.startsWith(PATH_PREFIX)),
    deleteFile: (snapshotPath) => delete store[snapshotPath],
  };
}
