import { useSuspenseQuery } from '@tanstack/react-query';

import type { Settings } from '../../storage/types';
import { useServices } from '../useServices';
import { getSavedDataQueries } from './savedDataQueries';

export function useSettings(): Settings {
  return useSuspenseQuery(getSavedDataQueries(useServices()).settings).data;
}
