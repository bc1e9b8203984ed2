import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.2, 0, 0, 1);

/** `fast` and `standard` are `withTiming` configurations, which follow the system's Reduce Motion setting. */
export const motion = {
  fast: { duration: 160, easing },
  standard: { duration: 280, easing },
  staggerMs: 50,
  pressedScale: 0.98,
  pressedOpacity: 0.8,
} as const;
