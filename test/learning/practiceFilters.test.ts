import { selectPracticeSignIds } from '../../src/learning/practiceFilters';
import { createCorrectAnswer, createProgress, createWrongAnswer, getDayMs } from './createProgress';

function createLearner(progressById = createProgress()) {
  return { progressById, mistakeSignIds: new Set(['p101', 'p102', 'p127']), nowMs: getDayMs(1) };
}

test('a group filter has the whole group', () => {
  expect(selectPracticeSignIds('prohibitory', createLearner())).toHaveLength(62);
});

test('unlearned leaves out learned signs', () => {
  const learner = createLearner();
  learner.progressById.p102.learned = true;

  const signIds = selectPracticeSignIds('unlearned', learner);

  expect(signIds).toHaveLength(378);
  expect(signIds).not.toContain('p102');
});

test('due has only signs whose review day has come', () => {
  const learner = createLearner(createProgress([createWrongAnswer('p101'), createCorrectAnswer('p102')]));

  expect(selectPracticeSignIds('due', learner)).toEqual(['p101']);
});

test('the least seen sign comes first', () => {
  const learner = createLearner();
  learner.progressById.p101.seenCount = 5;
  learner.progressById.p102.seenCount = 2;

  expect(selectPracticeSignIds('mistakes', learner)).toEqual(['p127', 'p102', 'p101']);
});
