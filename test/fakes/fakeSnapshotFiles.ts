import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { SnapshotFiles } from '../../src/storage/types';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'vung-lai-'));

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

/** Snapshot files in a temporary directory. Each file contains its capturedUri. */
export function createFakeSnapshotFiles() {
  const directory = fs.mkdtempSync(path.join(rootDirectory, 'snapshots-'));
  const resolvePath = (snapshotPath: string) => path.join(directory, snapshotPath);

  return {
    saveFile: jest.fn(async (capturedUri: string, mistakeId: string) => {
      fs.writeFileSync(resolvePath(`${mistakeId}.jpg`), capturedUri);
      return `${mistakeId}.jpg`;
    }),
    findUri: (snapshotPath) =>
      fs.existsSync(resolvePath(snapshotPath)) ? `file://${resolvePath(snapshotPath)}` : null,
    listPaths: () => fs.readdirSync(directory),
    deleteFile: jest.fn((snapshotPath: string) => fs.rmSync(resolvePath(snapshotPath), { force: true })),
  } satisfies SnapshotFiles;
}
