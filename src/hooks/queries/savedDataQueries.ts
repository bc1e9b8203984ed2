import { queryOptions } from '@tanstack/react-query';

import { getAccuracyDays } from '../../learning/accuracy';
import type { AppServices } from '../useServices';

/** All saved data that screens show. It is read at launch and stays cached, so no screen has a loading state. */
export function getSavedDataQueries({ storage, clock }: AppServices) {
  return {
    settings: queryOptions({ queryKey: ['settings'], queryFn: storage.getSettings }),
    signProgress: queryOptions({ queryKey: ['signProgress'], queryFn: storage.getSignProgress }),
    levelProgress: queryOptions({ queryKey: ['levelProgress'], queryFn: storage.getLevelProgress }),
    mistakes: queryOptions({ queryKey: ['mistakes'], queryFn: storage.listMistakes }),
    dailyAccuracy: queryOptions({
      queryKey: ['dailyAccuracy'],
      queryFn: () => storage.getDailyAccuracy(getAccuracyDays(clock.getNowMs())),
      refetchOnWindowFocus: 'always',
    }),
  };
}

export type SavedDataName = keyof ReturnType<typeof getSavedDataQueries>;

export const ALL_SAVED_DATA: SavedDataName[] = [
  'settings',
  'signProgress',
  'levelProgress',
  'mistakes',
  'dailyAccuracy',
];
