import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createDriveSession } from '../../drive/driveSession';
import type { RunSummary } from '../../drive/runSummary';
import { ALL_SAVED_DATA } from '../../hooks/queries/savedDataQueries';
import { useSettings } from '../../hooks/queries/useSettings';
import { useSignProgress } from '../../hooks/queries/useSignProgress';
import { useRefreshSavedData } from '../../hooks/useRefreshSavedData';
import { useServices } from '../../hooks/useServices';
import { getQuizHistory } from '../../learning/signProgress';
import type { RunRequest } from '../../road/types';

const SNAPSHOT_WIDTH_PX = 480;

/** Creates one session on mount. */
export function useDriveSession(request: RunRequest, onEnded: (summary: RunSummary) => void) {
  const services = useServices();
  const { hapticsOn, endlessBestM } = useSettings();
  const progressById = useSignProgress();
  const refreshSavedData = useRefreshSavedData();
  const { width, height } = useSafeAreaFrame();

  const [session] = useState(() =>
    createDriveSession({
      request,
      services,
      storage: services.storage,
      quizHistory: getQuizHistory(progressById),
      hapticsOn,
      endlessBestM,
      snapshotSize: {
        widthPx: SNAPSHOT_WIDTH_PX,
        heightPx: Math.round((SNAPSHOT_WIDTH_PX * height) / width),
      },
      onDataChanged: () => void refreshSavedData(ALL_SAVED_DATA),
      onEnded,
    }),
  );
  return session;
}
