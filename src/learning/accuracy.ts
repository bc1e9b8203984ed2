import dayjs from 'dayjs';
import rangeRight from 'lodash/rangeRight';
import sumBy from 'lodash/sumBy';

const ACCURACY_DAY_COUNT = 14;

export interface DayRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

interface AnswerCounts {
  answerCount: number;
  correctCount: number;
}

export interface DailyAccuracy extends AnswerCounts {
  /** Local midnight. */
  startMs: number;
}

/** Returns the 14 local days that end with the day of `nowMs`, oldest first. */
export function getAccuracyDays(nowMs: number): DayRange[] {
  return rangeRight(ACCURACY_DAY_COUNT).map((daysAgo) => {
    const day = dayjs(nowMs).subtract(daysAgo, 'day');
    return { startMs: day.startOf('day').valueOf(), endMs: day.add(1, 'day').startOf('day').valueOf() };
  });
}

/** Returns a whole percentage, or null where there is no answer: that is a gap in the chart, not 0%. */
export function getAccuracyPercent(...counts: AnswerCounts[]): number | null {
  const answerCount = sumBy(counts, 'answerCount');
  return answerCount === 0 ? null : Math.round((100 * sumBy(counts, 'correctCount')) / answerCount);
}
