import type { RunRequest, SituationSpec } from '../road/types';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** iOS changes the document directory on app update, so every snapshotPath is relative to it. */
export interface SnapshotFiles {
  /** Moves a captured image into app storage and returns its snapshotPath. */
  saveFile(capturedUri: string, mistakeId: string): Promise<string>;
  /** Returns null for a missing file. */
  findUri(snapshotPath: string): string | null;
  listPaths(): string[];
  /** Does nothing for a missing file. */
  deleteFile(snapshotPath: string): void;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}

export type Language = 'vi' | 'en';

export interface Preferences {
  voiceOn: boolean;
  /** From 0.5 to 1.5. */
  voiceRate: number;
  hapticsOn: boolean;
  /** Null follows the device. */
  language: Language | null;
  voiceNoticeShown: boolean;
}

export interface Settings extends Preferences {
  endlessBestM: number;
}

export interface LevelProgress {
  levelId: number;
  unlocked: boolean;
  cleared: boolean;
  bestStars: number;
  bestPoints: number;
  bestTimeSec: number | null;
  /** The badge for a finish without any violation. */
  violationFree: boolean;
}

export type RunMode = Exclude<RunRequest['mode'], 'retry'>;
export type RunOutcome = 'inProgress' | 'finished' | 'timeout' | 'pointsLost' | 'quit';

/** Every `...At` field in storage is in milliseconds since the epoch. */
export interface Run {
  id: string;
  mode: RunMode;
  levelId: number | null;
  startedAt: number;
  endedAt: number | null;
  outcome: RunOutcome;
  pointsLeft: number;
  distanceM: number;
  quizAsked: number;
  quizCorrect: number;
}

export interface MistakeRecord {
  id: string;
  runId: string;
  mode: RunMode;
  levelId: number | null;
  signId: string | null;
  /** The value posted on the sign, such as `60` on P.127. */
  signVariant: string | null;
  fineRuleId: string;
  snapshotPath: string | null;
  speedKmh: number;
  limitKmh: number | null;
  situation: SituationSpec;
  createdAt: number;
  understood: boolean;
}
