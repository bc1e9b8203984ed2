import sortBy from 'lodash/sortBy';

import { shuffleItems, type Random } from '../content/random';
import { getOneLineMeaning, getSignsInGroup, SIGNS } from '../content/signs';
import type { Sign } from '../content/types';
import { createQuizOptions } from './quizOptions';
import { getQuizHistory, isDue, type SignProgressById } from './signProgress';

const MAX_QUESTION_COUNT = 15;

export interface ReviewQuestion {
  signId: string;
  /** `meaningToPicture` shows the one-line meaning and offers pictures. */
  kind: 'pictureToName' | 'meaningToPicture';
  optionIds: string[];
}

interface ReviewSessionRequest {
  progressById: SignProgressById;
  nowMs: number;
  random: Random;
}

/** Returns up to 15 questions: due signs, longest overdue first, then signs that were never asked. */
export function createReviewQuestions(request: ReviewSessionRequest): ReviewQuestion[] {
  const history = getQuizHistory(request.progressById);
  return selectReviewSigns(request).map((sign, index) => ({
    signId: sign.id,
    kind: index % 2 === 0 ? 'pictureToName' : 'meaningToPicture',
    optionIds: createQuizOptions({
      signId: sign.id,
      history,
      excludedSignIds: findSynonymIds(sign),
      random: request.random,
    }),
  }));
}

function selectReviewSigns({ progressById, nowMs, random }: ReviewSessionRequest): Sign[] {
  const signs = shuffleItems(random, SIGNS);
  const dueSigns = signs.filter(({ id }) => isDue(progressById[id], nowMs));
  const newSigns = signs.filter(({ id }) => progressById[id].schedule === null);
  return [
    ...sortBy(dueSigns, ({ id }) => progressById[id].schedule?.dueAt),
    // A beginner starts with signs met on the road and signs that bind a car.
    ...sortBy(newSigns, [
      ({ id }) => progressById[id].learned,
      ({ id }) => progressById[id].seenCount === 0,
      ({ bindsPrivateCar }) => !bindsPrivateCar,
    ]),
  ].slice(0, MAX_QUESTION_COUNT);
}

/** Signs with the same one-line meaning would be a second right answer. */
function findSynonymIds(sign: Sign): string[] {
  const meaning = getOneLineMeaning(sign);
  return getSignsInGroup(sign.group)
    .filter((candidate) => getOneLineMeaning(candidate) === meaning)
    .map(({ id }) => id);
}
