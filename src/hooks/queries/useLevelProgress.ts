import { useSuspenseQuery } from '@tanstack/react-query';

import type { LevelProgress } from '../../storage/types';
import { useServices } from '../useServices';
import { getSavedDataQueries } from './savedDataQueries';

/** One entry for each level, in level order. */
export function useLevelProgress(): LevelProgress[] {
  return useSuspenseQuery(getSavedDataQueries(useServices()).levelProgress).data;
}
