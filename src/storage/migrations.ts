import { runTransaction } from './connection';
import type { Database } from './types';

/** `MIGRATIONS[n]` takes `user_version` from n to n + 1. Never edit one that has been released. */
const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    voiceOn INTEGER NOT NULL DEFAULT 1,
    voiceRate REAL NOT NULL DEFAULT 1 CHECK (voiceRate BETWEEN 0.5 AND 1.5),
    hapticsOn INTEGER NOT NULL DEFAULT 1,
    language TEXT,
    voiceNoticeShown INTEGER NOT NULL DEFAULT 0,
    endlessBestM INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE signProgress (
    signId TEXT PRIMARY KEY NOT NULL,
    learned INTEGER NOT NULL,
    learnedAt INTEGER,
    seenCount INTEGER NOT NULL,
    quizCorrect INTEGER NOT NULL,
    quizWrong INTEGER NOT NULL,
    correctStreak INTEGER NOT NULL,
    wrongChoiceIds TEXT NOT NULL,
    schedule TEXT
  );

  CREATE TABLE levelProgress (
    levelId INTEGER PRIMARY KEY,
    bestStars INTEGER NOT NULL CHECK (bestStars BETWEEN 1 AND 3),
    bestPoints INTEGER NOT NULL CHECK (bestPoints BETWEEN 1 AND 12),
    bestTimeSec INTEGER NOT NULL,
    violationFree INTEGER NOT NULL
  );

  CREATE TABLE runs (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    levelId INTEGER,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    outcome TEXT NOT NULL DEFAULT 'inProgress',
    pointsLeft INTEGER NOT NULL DEFAULT 12,
    distanceM INTEGER NOT NULL DEFAULT 0,
    quizAsked INTEGER NOT NULL DEFAULT 0,
    quizCorrect INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX runsInProgress ON runs (outcome) WHERE outcome = 'inProgress';

  -- runId is no foreign key: a mistake or an answer is kept even if its run could not be written.
  CREATE TABLE mistakes (
    id TEXT PRIMARY KEY NOT NULL,
    runId TEXT NOT NULL,
    mode TEXT NOT NULL,
    levelId INTEGER,
    signId TEXT,
    signVariant TEXT,
    fineRuleId TEXT NOT NULL,
    snapshotPath TEXT,
    speedKmh INTEGER NOT NULL,
    limitKmh INTEGER,
    situation TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    understood INTEGER NOT NULL
  );
  CREATE INDEX mistakesByTime ON mistakes (createdAt);

  CREATE TABLE quizAnswers (
    id INTEGER PRIMARY KEY,
    runId TEXT,
    signId TEXT NOT NULL,
    chosenSignId TEXT,
    correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL
  );
  CREATE INDEX quizAnswersByTime ON quizAnswers (answeredAt, correct);
  `,
];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  await database.execAsync('PRAGMA journal_mode = WAL');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(database, () =>
      database.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
