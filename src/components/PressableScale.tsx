import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const { pressedOpacity, pressedScale } = motion;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, motion.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, motion.fast))}
      style={[style, pressStyle]}
    />
  );
}
