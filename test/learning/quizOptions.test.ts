import range from 'lodash/range';

import { createRandom } from '../../src/content/random';
import { getSign, SIGNS } from '../../src/content/signs';
import { createQuizOptions, type QuizHistory } from '../../src/learning/quizOptions';

const SEEDS = range(20);

function createOptions(
  signId: string,
  seed: number,
  history: QuizHistory = {},
  excludedSignIds: string[] = [],
) {
  return createQuizOptions({ signId, history, excludedSignIds, random: createRandom(seed) });
}

test('every sign gets four distinct names from its group, with itself among them', () => {
  const failingSigns = SIGNS.filter((sign) =>
    SEEDS.some((seed) => {
      const options = createOptions(sign.id, seed).map(getSign);
      const names = options.filter(({ group }) => group === sign.group).map(({ shortNameVi }) => shortNameVi);
      return options.length !== 4 || new Set(names).size !== 4 || !options.includes(sign);
    }),
  );

  expect(failingSigns).toEqual([]);
});

test('the right answer takes every position', () => {
  expect(new Set(SEEDS.map((seed) => createOptions('p102', seed).indexOf('p102'))).size).toBe(4);
});

test('after a right answer, wrong options are look-alikes and past wrong choices', () => {
  const wrongChoiceIds = ['p127', 'p128', 'p130'];
  const expectedIds = ['p102', ...wrongChoiceIds, ...getSign('p102').confusableSignIds];

  const optionIds = createOptions('p102', 1, { p102: { hasCorrectAnswer: true, wrongChoiceIds } });

  expect(expectedIds).toEqual(expect.arrayContaining(optionIds));
});

test('before a right answer, past wrong choices are not preferred', () => {
  const history = { p102: { hasCorrectAnswer: false, wrongChoiceIds: ['p127', 'p128', 'p130'] } };

  expect(createOptions('p102', 1, history)).toEqual(createOptions('p102', 1));
});

test('an excluded sign is never a wrong option', () => {
  const history = { p102: { hasCorrectAnswer: true, wrongChoiceIds: ['p127'] } };

  expect(SEEDS.flatMap((seed) => createOptions('p102', seed, history, ['p127']))).not.toContain('p127');
});

test.each([
  ['i441a', 'i441b'],
  ['i423a', 'i423b'],
  ['p111c', 'p111b'],
])('a question about %s never offers %s, which tells a driver the same', (signId, otherId) => {
  const history = { [signId]: { hasCorrectAnswer: true, wrongChoiceIds: [otherId] } };

  expect(SEEDS.flatMap((seed) => createOptions(signId, seed, history))).not.toContain(otherId);
});
