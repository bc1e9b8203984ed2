import noop from 'lodash/noop';

import { createConnection } from './connection';
import { migrateDatabase } from './migrations';
import { createMistakeRepository } from './mistakeRepository';
import { createRunRepository } from './runRepository';
import { createSettingsRepository } from './settingsRepository';
import { createSignRepository } from './signRepository';
import type { Database, Logger, SnapshotFiles } from './types';

export interface StorageDependencies {
  openDatabase(): Promise<Database>;
  snapshotFiles: SnapshotFiles;
  logger: Logger;
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

const PROGRESS_TABLES = ['signProgress', 'levelProgress', 'runs', 'mistakes', 'quizAnswers'];

export async function openStorage({ openDatabase, snapshotFiles, logger }: StorageDependencies) {
  const openedDatabase = await openDatabase();
  await migrateDatabase(openedDatabase);
  const connection = createConnection(openedDatabase, logger);
  const { markStaleRunsQuit, ...runRepository } = createRunRepository(connection);
  const { removeOrphanedSnapshots, ...mistakeRepository } = createMistakeRepository(
    connection,
    snapshotFiles,
    logger,
  );

  // The connection logs a failure. On a full disk, saved data must still be readable.
  await markStaleRunsQuit().catch(noop);
  await removeOrphanedSnapshots();

  return {
    ...createSettingsRepository(connection),
    ...createSignRepository(connection),
    ...runRepository,
    ...mistakeRepository,

    /** Keeps the learner's preferences. */
    async resetProgress(): Promise<void> {
      await connection.write(async (database) => {
        for (const table of PROGRESS_TABLES) await database.runAsync(`DELETE FROM ${table}`, []);
        await database.runAsync('UPDATE settings SET endlessBestM = 0', []);
      });
      await removeOrphanedSnapshots();
    },
  };
}
