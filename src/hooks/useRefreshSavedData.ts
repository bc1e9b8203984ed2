import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { SavedDataName } from './queries/savedDataQueries';

/** Unmounted screens are refreshed too, so that they never open with old data. */
export function useRefreshSavedData() {
  const queryClient = useQueryClient();
  return useCallback(
    async (names: readonly SavedDataName[]) => {
      await Promise.all(
        names.map((name) => queryClient.invalidateQueries({ queryKey: [name], refetchType: 'all' })),
      );
    },
    [queryClient],
  );
}
