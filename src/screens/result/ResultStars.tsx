import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { colors, motion, spacing } from '../../theme';

const STAR_SIZES = [50, 66, 50];
const STAR_INTERVAL_MS = 280;
const ENTRY_SCALE = 1.6;

export const STAR_REVEAL_MS = STAR_SIZES.length * STAR_INTERVAL_MS;

export function ResultStars({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.starCount', { count })} style={styles.row}>
      {STAR_SIZES.map((size, index) => (
        <View key={index}>
          <Icon name="star" size={size} color={colors.outline} />
          {index < count && <EarnedStar size={size} delayMs={(index + 1) * STAR_INTERVAL_MS} />}
        </View>
      ))}
    </View>
  );
}

function EarnedStar({ size, delayMs }: { size: number; delayMs: number }) {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: ENTRY_SCALE + (1 - ENTRY_SCALE) * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, motion.standard)));
  }, [delayMs, progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, entryStyle]}>
      <Icon name="star" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, marginBottom: spacing.xs },
});
