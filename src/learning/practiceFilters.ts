import sortBy from 'lodash/sortBy';

import { SIGNS } from '../content/signs';
import { SIGN_GROUPS, type Sign } from '../content/types';
import { isDue, type SignProgressById } from './signProgress';

export const PRACTICE_FILTERS = [...SIGN_GROUPS, 'unlearned', 'mistakes', 'due'] as const;
export type PracticeFilter = (typeof PRACTICE_FILTERS)[number];

export const MIN_PRACTICE_SIGN_COUNT = 4;

interface LearnerState {
  progressById: SignProgressById;
  mistakeSignIds: ReadonlySet<string>;
  nowMs: number;
}

/** Returns the ids of the signs that match `filter`, least seen first. */
export function selectPracticeSignIds(filter: PracticeFilter, learner: LearnerState): string[] {
  const signIds = SIGNS.filter((sign) => matchesFilter(sign, filter, learner)).map(({ id }) => id);
  return sortBy(signIds, (signId) => learner.progressById[signId].seenCount);
}

function matchesFilter(sign: Sign, filter: PracticeFilter, learner: LearnerState): boolean {
  switch (filter) {
    case 'unlearned':
      return !learner.progressById[sign.id].learned;
    case 'mistakes':
      return learner.mistakeSignIds.has(sign.id);
    case 'due':
      return isDue(learner.progressById[sign.id], learner.nowMs);
    default:
      return sign.group === filter;
  }
}
