import keyBy from 'lodash/keyBy';

import { SIGNS } from '../content/signs';
import type { DailyAccuracy, DayRange } from '../learning/accuracy';
import {
  applyAnswer,
  createSignProgress,
  type QuizAnswer,
  type SignProgress,
  type SignProgressById,
} from '../learning/signProgress';
import type { Connection } from './connection';
import { putRow, type Row } from './rows';
import type { Database } from './types';

const DAY_ACCURACY_QUERY = `
  SELECT ? AS startMs, count(*) AS answerCount, count(*) FILTER (WHERE correct) AS correctCount
  FROM quizAnswers WHERE answeredAt >= ? AND answeredAt < ?`;

export function createSignRepository(connection: Connection) {
  return {
    async getSignProgress(): Promise<SignProgressById> {
      const rows = await connection.read((database) =>
        database.getAllAsync<Row<SignProgress>>('SELECT * FROM signProgress', []),
      );
      const rowsBySignId = keyBy(rows, 'signId');
      return Object.fromEntries(SIGNS.map(({ id }) => [id, parseProgress(id, rowsBySignId[id])]));
    },

    /** A null `learnedAt` removes the mark. */
    setSignsLearned(signIds: readonly string[], learnedAt: number | null): Promise<void> {
      const learned = learnedAt !== null;
      return connection.write(async (database) => {
        for (const signId of signIds) {
          await updateProgress(database, signId, (progress) => ({ ...progress, learned, learnedAt }));
        }
      });
    },

    recordSignSeen(signId: string): Promise<void> {
      return connection.write((database) =>
        updateProgress(database, signId, (progress) => ({ ...progress, seenCount: progress.seenCount + 1 })),
      );
    },

    /** `runId` is null for an answer given outside a run. */
    recordAnswer(answer: QuizAnswer, runId: string | null): Promise<void> {
      return connection.write(async (database) => {
        await putRow(database, 'quizAnswers', {
          ...answer,
          runId,
          correct: answer.chosenSignId === answer.signId,
        });
        await updateProgress(database, answer.signId, (progress) => applyAnswer(progress, answer));
      });
    },

    getDailyAccuracy(days: DayRange[]): Promise<DailyAccuracy[]> {
      return connection.read((database) =>
        database.getAllAsync<DailyAccuracy>(
          `${days.map(() => DAY_ACCURACY_QUERY).join(' UNION ALL ')} ORDER BY startMs`,
          days.flatMap(({ startMs, endMs }) => [startMs, startMs, endMs]),
        ),
      );
    },
  };
}

async function updateProgress(
  database: Database,
  signId: string,
  applyChange: (progress: SignProgress) => SignProgress,
): Promise<void> {
  const [row] = await database.getAllAsync<Row<SignProgress>>('SELECT * FROM signProgress WHERE signId = ?', [
    signId,
  ]);
  await putRow(database, 'signProgress', applyChange(parseProgress(signId, row)));
}

function parseProgress(signId: string, row: Row<SignProgress> | undefined): SignProgress {
  if (!row) return createSignProgress(signId);
  return {
    ...row,
    learned: Boolean(row.learned),
    wrongChoiceIds: JSON.parse(row.wrongChoiceIds),
    schedule: row.schedule === null ? null : JSON.parse(row.schedule),
  };
}
