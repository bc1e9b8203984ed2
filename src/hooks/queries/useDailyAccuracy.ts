import { useSuspenseQuery } from '@tanstack/react-query';

import type { DailyAccuracy } from '../../learning/accuracy';
import { useServices } from '../useServices';
import { getSavedDataQueries } from './savedDataQueries';

/** The last 14 local days, oldest first. */
export function useDailyAccuracy(): DailyAccuracy[] {
  return useSuspenseQuery(getSavedDataQueries(useServices()).dailyAccuracy).data;
}
