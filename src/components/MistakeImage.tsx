import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ILLUSTRATIONS } from '../assets/illustrations';
import { useSnapshotUri } from '../hooks/queries/useSnapshotUri';
import type { MistakeRecord } from '../storage/types';
import { colors, radius, sizes } from '../theme';
import { SignImage } from './SignImage';
import { getCropPositionPercent } from './snapshotCrop';

const FALLBACK_SIZE = '58%';

interface MistakeImageProps {
  mistake: Pick<MistakeRecord, 'snapshotPath' | 'signId' | 'signVariant'>;
  aspectRatio?: number;
  /** Replaces the thumbnail's width and radius. */
  style?: StyleProp<ViewStyle>;
}

export function MistakeImage({ mistake, aspectRatio = 1, style = styles.thumbnail }: MistakeImageProps) {
  const { t } = useTranslation();
  const snapshotUri = useSnapshotUri(mistake.snapshotPath);
  const cropPositionPercent = getCropPositionPercent(useSafeAreaFrame(), aspectRatio);

  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {snapshotUri === null ? (
        <FallbackImage mistake={mistake} />
      ) : (
        <Image
          accessible
          accessibilityLabel={t('mistakes.snapshot')}
          source={{ uri: snapshotUri }}
          // A disk cache would keep a copy of the snapshot after its mistake is deleted.
          cachePolicy="memory"
          contentPosition={{ top: `${cropPositionPercent}%`, left: '50%' }}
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
  thumbnail: { width: sizes.thumbnail, borderRadius: radius.control },
  illustration: { width: '100%', height: FALLBACK_SIZE },
});
