import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radius } from '../theme';

const BAR_HEIGHT = 6;
const timing = motion.standard;

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(value / max, timing) }] }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
});
