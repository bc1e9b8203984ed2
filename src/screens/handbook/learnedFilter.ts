import type { SignProgress } from '../../learning/signProgress';

export const LEARNED_FILTERS = ['all', 'learned', 'unlearned'] as const;
export type LearnedFilter = (typeof LEARNED_FILTERS)[number];

export function matchesLearnedFilter({ learned }: SignProgress, filter: LearnedFilter): boolean {
  return filter === 'all' || filter === (learned ? 'learned' : 'unlearned');
}
