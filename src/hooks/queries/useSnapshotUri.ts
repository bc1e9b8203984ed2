import { useMemo } from 'react';

import { useServices } from '../useServices';

/** Returns null where the mistake has no snapshot or its file is missing. */
export function useSnapshotUri(snapshotPath: string | null): string | null {
  const { snapshotFiles } = useServices();
  return useMemo(
    () => (snapshotPath === null ? null : snapshotFiles.findUri(snapshotPath)),
    [snapshotFiles, snapshotPath],
  );
}
