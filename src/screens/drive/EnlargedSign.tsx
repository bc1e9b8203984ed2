import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getSignImage, getSignImageKey } from '../../assets/signImages';
import { Reveal } from '../../components/Reveal';
import { SignImage } from '../../components/SignImage';
import { radius, shadows, spacing } from '../../theme';
import { useHud, useHudColors } from './sessionContext';

// The card stays on the left and above the horizon, clear of the lights and signs on the right.
const MAX_COLUMN_WIDTH_RATIO = 0.38;
const MAX_TOTAL_WIDTH_RATIO = 0.6;
const MAX_FACE_HEIGHT_RATIO = 0.12;
const MAX_TOTAL_HEIGHT_RATIO = 0.15;

/** Repeats an approaching sign whose text is too small to read on the road. */
export function EnlargedSign() {
  const { t } = useTranslation();
  const faces = useHud('enlargedFaces');
  const { surface } = useHudColors();
  const frame = useSafeAreaFrame();
  if (faces.length === 0) return null;

  const columns = Object.entries(groupBy(faces, 'lane'));
  const maxWidth = frame.width * Math.min(MAX_COLUMN_WIDTH_RATIO, MAX_TOTAL_WIDTH_RATIO / columns.length);

  return (
    <Reveal
      accessible
      role="img"
      aria-label={t('drive.signAhead')}
      offsetY={-spacing.sm}
      style={[styles.card, { backgroundColor: surface }]}
    >
      {columns.map(([lane, columnFaces]) => (
        <View key={lane} style={styles.column}>
          {columnFaces.map(({ signId, variant }) => {
            const { aspectRatio } = getSignImage(signId, variant);
            const maxHeight =
              frame.height * Math.min(MAX_FACE_HEIGHT_RATIO, MAX_TOTAL_HEIGHT_RATIO / columnFaces.length);
            const height = Math.min(maxHeight, maxWidth / aspectRatio);
            return (
              <SignImage
                key={getSignImageKey(signId, variant)}
                signId={signId}
                variant={variant}
                height={height}
                width={height * aspectRatio}
              />
            );
          })}
        </View>
      ))}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  column: { alignItems: 'center', gap: spacing.xxs },
});
