import { useSuspenseQuery } from '@tanstack/react-query';

import type { MistakeRecord } from '../../storage/types';
import { useServices } from '../useServices';
import { getSavedDataQueries } from './savedDataQueries';

/** Newest first. */
export function useMistakes(): MistakeRecord[] {
  return useSuspenseQuery(getSavedDataQueries(useServices()).mistakes).data;
}
