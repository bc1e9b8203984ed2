import dayjs from 'dayjs';
import { fsrs, Rating } from 'ts-fsrs';

export interface ReviewSchedule {
  /** Days until the probability of recall falls to 90%. */
  stability: number;
  difficulty: number;
  reviewedAt: number;
  dueAt: number;
}

// FSRS can leave a long-known sign alone for days after a lapse; a driver should not.
const WRONG_ANSWER_INTERVAL_DAYS = 1;

// A sign can be asked several times in one drive, which must not count as several reviews.
const scheduler = fsrs({ enable_short_term: false });

export function scheduleReview(
  schedule: ReviewSchedule | null,
  { isCorrect, answeredAt }: { isCorrect: boolean; answeredAt: number },
): ReviewSchedule {
  // The device clock can be set back, and FSRS rejects a negative interval.
  const elapsedDays = schedule ? Math.max(0, countCalendarDays(schedule.reviewedAt, answeredAt)) : 0;
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(schedule, elapsedDays, rating);
  const intervalDays = isCorrect
    ? scheduler.next_interval(stability, elapsedDays)
    : WRONG_ANSWER_INTERVAL_DAYS;
  const dueAt = dayjs(answeredAt).add(intervalDays, 'day').startOf('day').valueOf();
  return { stability, difficulty, reviewedAt: answeredAt, dueAt };
}

function countCalendarDays(fromMs: number, toMs: number): number {
  return dayjs(toMs).startOf('day').diff(dayjs(fromMs).startOf('day'), 'day');
}
