import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { shuffleItems, type Random } from '../content/random';
import { getSign, getSignsInGroup } from '../content/signs';
import type { Sign } from '../content/types';

export const QUIZ_OPTION_COUNT = 4;

/**
 * Each row tells a driver the same thing, and its pictures differ in a detail that nobody needs to read: one digit of
 * small print, the make of a vehicle, or the way that a figure walks. A question offers at most one sign of a row.
 */
const INTERCHANGEABLE_SIGN_IDS = [
  ['i441a', 'i441b', 'i441c'],
  ['i423a', 'i423b'],
  ['p111b', 'p111c'],
];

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

function getOptionKey({ id }: Sign): string {
  return INTERCHANGEABLE_SIGN_IDS.find((signIds) => signIds.includes(id))?.[0] ?? id;
}

/** Returns the shuffled ids of four signs of one group that a learner can tell apart, with `signId` among them. */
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
  const options = uniqBy([sign, ...rankedCandidates], getOptionKey).slice(0, QUIZ_OPTION_COUNT);
  return shuffleItems(random, options).map(({ id }) => id);
}
