import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion, spacing } from '../theme';

interface RevealProps extends ViewProps {
  /** Position among the blocks that enter one after another. */
  index?: number;
  /** How far below its final position the block starts. */
  offsetY?: number;
}

/** Fades and lifts its children into view on mount. */
export function Reveal({ index = 0, offsetY = spacing.md, style, ...viewProps }: RevealProps) {
  const progress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * motion.staggerMs, withTiming(1, motion.standard)));
  }, [index, progress]);

  return <Animated.View {...viewProps} style={[style, revealStyle]} />;
}
