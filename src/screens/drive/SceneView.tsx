import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import noop from 'lodash/noop';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { startFrameLoop } from '../../drive/frameLoop';
import { useServices } from '../../hooks/useServices';
import { useSession } from './sessionContext';

export const SceneView = memo(function SceneView() {
  const { t } = useTranslation();
  const session = useSession();
  const services = useServices();
  const { width, height } = useSafeAreaFrame();
  const [emptyPicture] = useState(() => createPicture(noop));
  const picture = useSharedValue(emptyPicture);
  const [frameError, setFrameError] = useState<unknown>(null);

  useEffect(
    () =>
      startFrameLoop({
        session,
        services,
        viewport: { width, height, pixelRatio: PixelRatio.get() },
        onPicture: (framePicture) => picture.set(framePicture),
        onError: setFrameError,
      }),
    [session, services, width, height, picture],
  );

  // Thrown in a frame callback it would close the app; thrown here it reaches the error boundary.
  if (frameError) throw frameError;

  // On Android, view-shot skips an opaque canvas and paints any other over its siblings.
  return (
    <View
      ref={(view) => session.setSceneView(view)}
      collapsable={false}
      role="img"
      aria-label={t('drive.scene')}
      style={StyleSheet.absoluteFill}
    >
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
