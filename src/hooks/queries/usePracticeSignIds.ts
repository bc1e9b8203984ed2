import compact from 'lodash/compact';
import { useMemo } from 'react';

import { selectPracticeSignIds, type PracticeFilter } from '../../learning/practiceFilters';
import { useDailyAccuracy } from './useDailyAccuracy';
import { useMistakes } from './useMistakes';
import { useSignProgress } from './useSignProgress';

/** The signs that match `filter`, least seen first. */
export function usePracticeSignIds(filter: PracticeFilter): string[] {
  const progressById = useSignProgress();
  const mistakes = useMistakes();
  // Signs fall due at local midnight, and the chart's last day is refreshed on every return to the app.
  const days = useDailyAccuracy();
  const todayStartMs = days[days.length - 1].startMs;

  return useMemo(() => {
    const mistakeSignIds = new Set(compact(mistakes.map(({ signId }) => signId)));
    return selectPracticeSignIds(filter, { progressById, mistakeSignIds, nowMs: todayStartMs });
  }, [filter, progressById, mistakes, todayStartMs]);
}
