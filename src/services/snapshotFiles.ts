import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotFiles } from '../storage/types';

const DIRECTORY_NAME = 'snapshots';

export const deviceSnapshotFiles: SnapshotFiles = {
  async saveFile(capturedUri, mistakeId) {
    const snapshotPath = `${DIRECTORY_NAME}/${mistakeId}.jpg`;
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(capturedUri).move(new File(Paths.document, snapshotPath));
    return snapshotPath;
  },

  findUri(snapshotPath) {
    const file = new File(Paths.document, snapshotPath);
    return file.exists ? file.uri : null;
  },

  listPaths() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map(({ name }) => `${DIRECTORY_NAME}/${name}`) : [];
  },

  deleteFile(snapshotPath) {
    const file = new File(Paths.document, snapshotPath);
    if (file.exists) file.delete();
  },
};
