import { scheduleReview } from '../../src/learning/reviewSchedule';
import { isDue, isReadyToMarkLearned } from '../../src/learning/signProgress';
import { createCorrectAnswer, createProgress, createWrongAnswer, getDayMs } from './createProgress';

test('a wrongly answered sign is due the next day, however well it was known', () => {
  const correctAnswers = [0, 3, 15, 60, 200].map((dayIndex) =>
    createCorrectAnswer('p102', getDayMs(dayIndex)),
  );

  const { p102 } = createProgress([...correctAnswers, createWrongAnswer('p102', getDayMs(500))]);

  expect([isDue(p102, getDayMs(500)), isDue(p102, getDayMs(501))]).toEqual([false, true]);
});

test('a sign that is answered correctly whenever it is due waits longer each time', () => {
  let schedule = scheduleReview(null, { isCorrect: true, answeredAt: getDayMs(0) });

  for (let reviewCount = 0; reviewCount < 5; reviewCount += 1) {
    const next = scheduleReview(schedule, { isCorrect: true, answeredAt: schedule.dueAt });
    expect(next.dueAt - next.reviewedAt).toBeGreaterThan(schedule.dueAt - schedule.reviewedAt);
    schedule = next;
  }
});

test('repeating a right answer on the same day does not postpone the review', () => {
  const once = createProgress([createCorrectAnswer('p102')]);
  const fiveTimes = createProgress(Array(5).fill(createCorrectAnswer('p102')));

  expect(fiveTimes.p102.schedule?.dueAt).toBe(once.p102.schedule?.dueAt);
});

test('an answer is scheduled after the clock was set back', () => {
  const { p102 } = createProgress([
    createCorrectAnswer('p102', getDayMs(9)),
    createWrongAnswer('p102', getDayMs(0)),
  ]);

  expect(isDue(p102, getDayMs(1))).toBe(true);
});

test('two right answers in a row offer the learned mark without setting it', () => {
  const { p102 } = createProgress([createCorrectAnswer('p102'), createCorrectAnswer('p102')]);

  expect(isReadyToMarkLearned(p102)).toBe(true);
  expect(p102.learned).toBe(false);
});

test('two right answers with a wrong one between them do not offer the learned mark', () => {
  const { p101 } = createProgress([
    createCorrectAnswer('p101'),
    createWrongAnswer('p101'),
    createCorrectAnswer('p101'),
  ]);

  expect(isReadyToMarkLearned(p101)).toBe(false);
});
