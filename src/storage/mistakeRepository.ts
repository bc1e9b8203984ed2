import compact from 'lodash/compact';
import difference from 'lodash/difference';

import type { Connection } from './connection';
import { putRow, updateRow, type Row } from './rows';
import type { Database, Logger, MistakeRecord, SnapshotFiles, SqlValue } from './types';

export const MAX_MISTAKE_COUNT = 500;

const NEWEST_FIRST = 'ORDER BY createdAt DESC, rowid DESC';

type MistakeChanges = Pick<MistakeRecord, 'id'> & Partial<Omit<MistakeRecord, 'snapshotPath'>>;

/** Files are deleted after their rows, so a failure leaves an orphaned file and never a row without its file. */
export function createMistakeRepository(
  connection: Connection,
  snapshotFiles: SnapshotFiles,
  logger: Logger,
) {
  function deleteSnapshots(snapshotPaths: string[]): void {
    for (const snapshotPath of snapshotPaths) {
      try {
        snapshotFiles.deleteFile(snapshotPath);
      } catch (error) {
        logger.logError(`Cannot delete snapshotPath ${snapshotPath}`, error);
      }
    }
  }

  return {
    async listMistakes(): Promise<MistakeRecord[]> {
      const rows = await connection.read((database) =>
        database.getAllAsync<Row<MistakeRecord>>(`SELECT * FROM mistakes ${NEWEST_FIRST}`, []),
      );
      return rows.map((row) => ({
        ...row,
        situation: JSON.parse(row.situation),
        understood: Boolean(row.understood),
      }));
    },

    async addMistake(mistake: MistakeRecord): Promise<void> {
      const prunedPaths = await connection.write(async (database) => {
        // Pruning comes first, so that a clock that was set back cannot prune the new mistake.
        const paths = await deleteRows(
          database,
          `id IN (SELECT id FROM mistakes ${NEWEST_FIRST} LIMIT -1 OFFSET ?)`,
          [MAX_MISTAKE_COUNT - 1],
        );
        await putRow(database, 'mistakes', mistake);
        return paths;
      });
      deleteSnapshots(prunedPaths);
    },

    async updateMistake(changes: MistakeChanges): Promise<void> {
      await connection.write((database) => updateRow(database, 'mistakes', changes));
    },

    async attachSnapshot(id: string, capturedUri: string): Promise<void> {
      const snapshotPath = await snapshotFiles.saveFile(capturedUri, id);
      const hasRow = await connection.write((database) =>
        updateRow(database, 'mistakes', { id, snapshotPath }),
      );
      if (!hasRow) deleteSnapshots([snapshotPath]);
    },

    async deleteMistake(id: string): Promise<void> {
      deleteSnapshots(await connection.write((database) => deleteRows(database, 'id = ?', [id])));
    },

    async clearMistakes(): Promise<void> {
      deleteSnapshots(await connection.write((database) => deleteRows(database, 'TRUE', [])));
    },

    /** Logs a failure instead of rejecting: the next launch tries again. */
    async removeOrphanedSnapshots(): Promise<void> {
      try {
        const usedPaths = await connection.read((database) => selectSnapshotPaths(database, 'TRUE', []));
        deleteSnapshots(difference(snapshotFiles.listPaths(), usedPaths));
      } catch (error) {
        logger.logError('Cannot remove orphaned snapshots', error);
      }
    },
  };
}

async function selectSnapshotPaths(database: Database, condition: string, parameters: SqlValue[]) {
  const rows = await database.getAllAsync<Pick<MistakeRecord, 'snapshotPath'>>(
    `SELECT snapshotPath FROM mistakes WHERE ${condition}`,
    parameters,
  );
  return compact(rows.map(({ snapshotPath }) => snapshotPath));
}

/** Returns the snapshot paths of the deleted rows. */
async function deleteRows(database: Database, condition: string, parameters: SqlValue[]) {
  const snapshotPaths = await selectSnapshotPaths(database, condition, parameters);
  await database.runAsync(`DELETE FROM mistakes WHERE ${condition}`, parameters);
  return snapshotPaths;
}
