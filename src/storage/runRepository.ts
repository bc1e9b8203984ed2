import keyBy from 'lodash/keyBy';

import { LEVELS } from '../content/levels';
import type { Connection } from './connection';
import { putRow, type Row } from './rows';
import type { LevelProgress, Run } from './types';

/** A level has a row once it is cleared, so `unlocked` and `cleared` are derived. */
type LevelRow = Row<Omit<LevelProgress, 'unlocked' | 'cleared'>>;

interface RunScore {
  stars: number;
  timeSec: number;
  violationFree: boolean;
}

export function createRunRepository(connection: Connection) {
  return {
    startRun(run: Pick<Run, 'id' | 'mode' | 'levelId' | 'startedAt'>): Promise<void> {
      return connection.write((database) => putRow(database, 'runs', run));
    },

    /** Saves the run together with the level progress or the Endless record that it earned. */
    endRun(run: Run, score: RunScore): Promise<void> {
      return connection.write(async (database) => {
        await putRow(database, 'runs', run);
        if (run.mode === 'endless') {
          await database.runAsync('UPDATE settings SET endlessBestM = max(endlessBestM, ?)', [run.distanceM]);
        }
        if (run.mode === 'level' && run.outcome === 'finished') {
          await database.runAsync(
            `INSERT INTO levelProgress (levelId, bestStars, bestPoints, bestTimeSec, violationFree)
             VALUES (?, ?, ?, ?, ?)
             ON CONFLICT (levelId) DO UPDATE SET
               bestStars = max(bestStars, excluded.bestStars),
               bestPoints = max(bestPoints, excluded.bestPoints),
               bestTimeSec = min(bestTimeSec, excluded.bestTimeSec),
               violationFree = max(violationFree, excluded.violationFree)`,
            [run.levelId, score.stars, run.pointsLeft, score.timeSec, Number(score.violationFree)],
          );
        }
      });
    },

    /** At launch, a run that is still in progress was cut off by a crash. Its end time is unknown. */
    async markStaleRunsQuit(): Promise<void> {
      await connection.write((database) =>
        database.runAsync("UPDATE runs SET outcome = 'quit' WHERE outcome = 'inProgress'", []),
      );
    },

    /** Returns one entry for each level, in level order. */
    async getLevelProgress(): Promise<LevelProgress[]> {
      const rows = await connection.read((database) =>
        database.getAllAsync<LevelRow>('SELECT * FROM levelProgress', []),
      );
      const rowsByLevelId: Partial<Record<number, LevelRow>> = keyBy(rows, 'levelId');
      return LEVELS.map(({ id: levelId }) => {
        const row = rowsByLevelId[levelId];
        return {
          levelId,
          unlocked: levelId === 1 || rowsByLevelId[levelId - 1] !== undefined,
          cleared: row !== undefined,
          bestStars: row?.bestStars ?? 0,
          bestPoints: row?.bestPoints ?? 0,
          bestTimeSec: row?.bestTimeSec ?? null,
          violationFree: Boolean(row?.violationFree),
        };
      });
    },
  };
}
