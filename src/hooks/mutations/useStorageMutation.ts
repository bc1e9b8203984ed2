import { useMutation } from '@tanstack/react-query';

import type { SavedDataName } from '../queries/savedDataQueries';
import { useRefreshSavedData } from '../useRefreshSavedData';

/** A mutation that settles once every screen shows its change. */
export function useStorageMutation<Variables = void>(
  write: (variables: Variables) => Promise<void>,
  changedData: SavedDataName[],
) {
  const refreshSavedData = useRefreshSavedData();
  return useMutation({ mutationFn: write, onSuccess: () => refreshSavedData(changedData) });
}
