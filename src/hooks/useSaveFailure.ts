import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

/** Reports that any mutation, on any screen, has failed since the last `dismiss`. */
export function useSaveFailure() {
  const queryClient = useQueryClient();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') setHasFailed(true);
      }),
    [queryClient],
  );

  const dismiss = useCallback(() => setHasFailed(false), []);
  return { hasFailed, dismiss };
}
