import { SIGNS } from '../../src/content/signs';
import {
  applyAnswer,
  createSignProgress,
  type QuizAnswer,
  type SignProgressById,
} from '../../src/learning/signProgress';

/** 9:00 local time, `dayIndex` days after a fixed day. */
export function getDayMs(dayIndex: number): number {
  return new Date(2027, 0, 1 + dayIndex, 9).getTime();
}

export function createProgress(answers: QuizAnswer[] = []): SignProgressById {
  const progressById = Object.fromEntries(SIGNS.map(({ id }) => [id, createSignProgress(id)]));
  for (const answer of answers)
    progressById[answer.signId] = applyAnswer(progressById[answer.signId], answer);
  return progressById;
}

export function createCorrectAnswer(signId: string, answeredAt = getDayMs(0)): QuizAnswer {
  return { signId, chosenSignId: signId, answeredAt };
}

export function createWrongAnswer(signId: string, answeredAt = getDayMs(0)): QuizAnswer {
  return { signId, chosenSignId: null, answeredAt };
}
