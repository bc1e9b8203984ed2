import { useSuspenseQuery } from '@tanstack/react-query';

import type { SignProgressById } from '../../learning/signProgress';
import { useServices } from '../useServices';
import { getSavedDataQueries } from './savedDataQueries';

export function useSignProgress(): SignProgressById {
  return useSuspenseQuery(getSavedDataQueries(useServices()).signProgress).data;
}
