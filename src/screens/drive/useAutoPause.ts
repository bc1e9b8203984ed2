import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import type { DriveSession } from '../../drive/driveSession';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/** Pauses when the app leaves the foreground, and turns Android's Back into a pause. */
export function useAutoPause(session: DriveSession): void {
  const navigation = useRootNavigation();

  useEffect(() => {
    // iOS reports `inactive` for a call or the app switcher, before any `background`.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') session.pause();
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    // Android stays `active` under its notification shade. iOS has no `blur` event and rejects a listener.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', session.pause);
    return () => subscription.remove();
  }, [session]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (session.hasEnded()) return;
        event.preventDefault();
        session.pause();
      }),
    [navigation, session],
  );
}
