import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';

import { QUIZ_OPTION_COUNT, type QuizHistory } from './quizOptions';
import { scheduleReview, type ReviewSchedule } from './reviewSchedule';

export interface SignProgress {
  signId: string;
  learned: boolean;
  learnedAt: number | null;
  seenCount: number;
  quizCorrect: number;
  quizWrong: number;
  correctStreak: number;
  /** The signs most recently chosen in place of this one, newest first. */
  wrongChoiceIds: string[];
  /** Null until the first answer. */
  schedule: ReviewSchedule | null;
}

/** Has an entry for every bundled sign. */
export type SignProgressById = Record<string, SignProgress>;

export interface QuizAnswer {
  signId: string;
  /** Null when the time ran out. */
  chosenSignId: string | null;
  answeredAt: number;
}

const WELL_KNOWN_STREAK = 2;
const MAX_WRONG_CHOICE_COUNT = QUIZ_OPTION_COUNT - 1;

export function createSignProgress(signId: string): SignProgress {
  return {
    signId,
    learned: false,
    learnedAt: null,
    seenCount: 0,
    quizCorrect: 0,
    quizWrong: 0,
    correctStreak: 0,
    wrongChoiceIds: [],
    schedule: null,
  };
}

export function applyAnswer(progress: SignProgress, { chosenSignId, answeredAt }: QuizAnswer): SignProgress {
  const isCorrect = chosenSignId === progress.signId;
  const schedule = scheduleReview(progress.schedule, { isCorrect, answeredAt });
  if (isCorrect) {
    return {
      ...progress,
      schedule,
      quizCorrect: progress.quizCorrect + 1,
      correctStreak: progress.correctStreak + 1,
    };
  }
  const wrongChoiceIds = chosenSignId
    ? uniq([chosenSignId, ...progress.wrongChoiceIds]).slice(0, MAX_WRONG_CHOICE_COUNT)
    : progress.wrongChoiceIds;
  return { ...progress, schedule, quizWrong: progress.quizWrong + 1, correctStreak: 0, wrongChoiceIds };
}

export function isDue({ schedule }: SignProgress, nowMs: number): boolean {
  return schedule !== null && schedule.dueAt <= nowMs;
}

/** True where the app may offer to mark the sign as learned. */
export function isReadyToMarkLearned({ learned, correctStreak }: SignProgress): boolean {
  return !learned && correctStreak >= WELL_KNOWN_STREAK;
}

export function getQuizHistory(progressById: SignProgressById): QuizHistory {
  return mapValues(progressById, ({ quizCorrect, wrongChoiceIds }) => ({
    hasCorrectAnswer: quizCorrect > 0,
    wrongChoiceIds,
  }));
}
