import { createRandom } from '../../src/content/random';
import { SIGNS } from '../../src/content/signs';
import { createReviewQuestions } from '../../src/learning/reviewSession';
import type { QuizAnswer } from '../../src/learning/signProgress';
import { createCorrectAnswer, createProgress, createWrongAnswer, getDayMs } from './createProgress';

function createQuestions(answers: QuizAnswer[]) {
  return createReviewQuestions({
    progressById: createProgress(answers),
    nowMs: getDayMs(5),
    random: createRandom(1),
  });
}

test('due signs come first, longest overdue first, and new signs fill the session to 15', () => {
  const questions = createQuestions([
    createWrongAnswer('p101', getDayMs(3)),
    createWrongAnswer('p102', getDayMs(1)),
  ]);

  expect(questions.slice(0, 2).map(({ signId }) => signId)).toEqual(['p102', 'p101']);
  expect(new Set(questions.map(({ signId }) => signId)).size).toBe(15);
});

test('the two question kinds alternate', () => {
  const kinds = createQuestions([]).map(({ kind }) => kind);

  expect(kinds.slice(0, 3)).toEqual(['pictureToName', 'meaningToPicture', 'pictureToName']);
});

test('there is no question when no sign is due or new', () => {
  expect(createQuestions(SIGNS.map(({ id }) => createCorrectAnswer(id, getDayMs(5))))).toEqual([]);
});
