import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RunRequest } from '../../road/types';
import { nightColors } from '../../theme';
import { Hud } from './Hud';
import { PauseMenu } from './PauseMenu';
import { SceneView } from './SceneView';
import { SessionContext } from './sessionContext';
import { useAutoPause } from './useAutoPause';
import { useDriveSession } from './useDriveSession';

export function DriveScreen({ route }: RootScreenProps<'Drive'>) {
  const [restartCount, setRestartCount] = useState(0);
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Run
        key={restartCount}
        request={route.params.request}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </View>
  );
}

function Run({ request, onRestart }: { request: RunRequest; onRestart: () => void }) {
  const navigation = useRootNavigation();
  const session = useDriveSession(request, (summary) => navigation.replace('Result', { summary }));
  useAutoPause(session);

  function restartRun() {
    session.endRun();
    onRestart();
  }

  function quitRun() {
    if (session.hasEnded()) return;
    const summary = session.endRun();
    // Closes the menu, which as a modal would otherwise stay above the transition.
    session.resume();
    // Quitting is the usual way to leave an open-ended drive, which still has a distance and answers to show.
    const hasResult = (request.mode === 'endless' || request.mode === 'practice') && summary.distanceM > 0;
    if (hasResult) navigation.replace('Result', { summary });
    else navigation.goBack();
  }

  return (
    <SessionContext value={session}>
      <SceneView />
      <Hud />
      <PauseMenu onRestart={restartRun} onQuit={quitRun} />
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: nightColors.surface },
});
