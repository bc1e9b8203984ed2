import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { shuffleItems, type Random } from '../content/random';
import { getSign, getSignsInGroup } from '../content/signs';

export const QUIZ_OPTION_COUNT = 4;

export interface SignQuizHistory {
  hasCorrectAnswer: boolean;
  wrongChoiceIds: string[];
}

/** By sign id. A sign that was never asked has no entry. */
export type QuizHistory = Partial<Record<string, SignQuizHistory>>;

interface QuizOptionsRequest {
  signId: string;
  history: QuizHistory;
  /** Signs that would also be a true answer, such as others that the car has just passed. */
  excludedSignIds: readonly string[];
  random: Random;
}

/** Returns the shuffled ids of four signs of one group, with distinct names and `signId` among them. */
export function createQuizOptions({
  signId,
  history,
  excludedSignIds,
  random,
}: QuizOptionsRequest): string[] {
  const sign = getSign(signId);
  const signHistory = history[signId];
  const preferredIds = signHistory?.hasCorrectAnswer
    ? [...sign.confusableSignIds, ...signHistory.wrongChoiceIds]
    : [];
  const candidates = getSignsInGroup(sign.group).filter(({ id }) => !excludedSignIds.includes(id));
  const rankedCandidates = sortBy(shuffleItems(random, candidates), ({ id }) => !preferredIds.includes(id));
  const options = uniqBy([sign, ...rankedCandidates], 'shortNameVi').slice(0, QUIZ_OPTION_COUNT);
  return shuffleItems(random, options).map(({ id }) => id);
}
