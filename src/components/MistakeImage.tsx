import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS } from '../assets/illustrations';
import { useSnapshotUri } from '../hooks/queries/useSnapshotUri';
import type { MistakeRecord } from '../storage/types';
import { colors, radius, sizes } from '../theme';
import { SignImage } from './SignImage';

/** A snapshot is as tall as the screen; the signs and the car are just below its middle. */
const SNAPSHOT_FOCUS = { top: '55%', left: '50%' };
const FALLBACK_SIZE = '62%';

interface MistakeImageProps {
  mistake: Pick<MistakeRecord, 'snapshotPath' | 'signId' | 'signVariant'>;
  /** Replaces the thumbnail's size and radius. */
  style?: StyleProp<ViewStyle>;
}

export function MistakeImage({ mistake, style = styles.thumbnail }: MistakeImageProps) {
  const { t } = useTranslation();
  const snapshotUri = useSnapshotUri(mistake.snapshotPath);

  return (
    <View style={[styles.frame, style]}>
      {snapshotUri === null ? (
        <FallbackImage mistake={mistake} />
      ) : (
        <Image
          accessible
          accessibilityLabel={t('mistakes.snapshot')}
          source={{ uri: snapshotUri }}
          // A disk cache would keep a copy of the snapshot after its mistake is deleted.
          cachePolicy="memory"
          contentPosition={SNAPSHOT_FOCUS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function FallbackImage({ mistake: { signId, signVariant } }: Pick<MistakeImageProps, 'mistake'>) {
  if (signId === null)
    return <Image source={ILLUSTRATIONS.cones} contentFit="contain" style={styles.illustration} />;
  return <SignImage signId={signId} variant={signVariant} height={FALLBACK_SIZE} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control },
  illustration: { width: '100%', height: FALLBACK_SIZE },
});
