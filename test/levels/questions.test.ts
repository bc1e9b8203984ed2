import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { getSign, getSignsInGroup } from '../../src/content/signs';
import { type Sign, SIGN_GROUPS } from '../../src/content/types';
import { ORIGIN } from '../../src/road/geometry';
import { addRoad } from '../../src/road/layout/carriageway';
import { createFaces, postSign } from '../../src/road/layout/signs';
import { stepSimulation } from '../../src/simulation/simulation';
import { createTestSimulation } from '../simulation/testSimulation';

const SEEDS = range(10);

/** Passes the sign together with its first look-alike, which would be a second right answer. */
function getOptions({ id, confusableSignIds }: Sign, seed: number): Sign[] {
  const passedIds = [...confusableSignIds.slice(0, 1), id];
  const simulation = createTestSimulation({
    seed,
    initialSpeedKmh: 50,
    quizHistory: { [id]: { hasCorrectAnswer: seed % 2 === 0, wrongChoiceIds: [] } },
    situation: { askedSignIds: [id], questionM: 0 },
    build: (layout) => {
      addRoad(layout, { lengthM: 1 });
      postSign(layout, createFaces(...passedIds), { atM: 0 });
    },
  });
  stepSimulation(simulation);
  return simulation.quiz?.optionSignIds.map(getSign) ?? [];
}

function isValidQuestion(sign: Sign, options: Sign[]): boolean {
  const trueAnswers = options.filter(({ id }) => id === sign.id || id === sign.confusableSignIds[0]);
  return (
    uniqBy(options, 'shortNameVi').length === 4 &&
    options.every(({ group }) => group === sign.group) &&
    trueAnswers.length === 1 &&
    trueAnswers[0] === sign
  );
}

test.each(SIGN_GROUPS)(
  'every %s sign gets four distinct names from its group and one right answer',
  (group) => {
    const failingSigns = getSignsInGroup(group).filter((sign) =>
      SEEDS.some((seed) => !isValidQuestion(sign, getOptions(sign, seed))),
    );

    expect(failingSigns.map(({ id }) => id)).toEqual([]);
  },
);

test('a sign on an arm that was not taken is no wrong option, even if it is a preferred one', () => {
  const simulation = createTestSimulation({
    initialSpeedKmh: 50,
    quizHistory: { ie456b: { hasCorrectAnswer: true, wrongChoiceIds: ['ie452'] } },
    situation: { askedSignIds: ['ie456b'], questionM: 0 },
    build: (layout) => {
      const { signs } = addRoad(layout, { lengthM: 1 });
      postSign(layout, createFaces('ie456b'), { atM: 0 });
      signs.push({ kind: 'post', atM: 1, pose: ORIGIN, faces: createFaces('ie452'), exit: 'right' });
    },
  });

  stepSimulation(simulation);

  expect(simulation.quiz?.optionSignIds).not.toContain('ie452');
});
