import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '../theme';

const timing = motion.fast;

/** Stays mounted and keeps its space while invisible. */
export function Fade({ isVisible, style, ...viewProps }: ViewProps & { isVisible: boolean }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, timing) }));

  return <Animated.View aria-hidden={!isVisible} {...viewProps} style={[style, fadeStyle]} />;
}
