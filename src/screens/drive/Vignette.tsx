import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { useHud } from './sessionContext';

const HOLD_MS = 1200;
const FADE_MS = 800;

/** Reddens the screen's edges once for each violation, then clears the view of the signs again. */
export function Vignette() {
  const violation = useHud('violation');
  return violation && <FadingVignette key={`${violation.eventKey}:${violation.fineRuleId}`} />;
}

function FadingVignette() {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(HOLD_MS, withTiming(0, { duration: FADE_MS })));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="vignette" gradientUnits="userSpaceOnUse" cx={50} cy={50} r={70}>
            <Stop offset={0.58} stopColor={colors.danger} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.danger} stopOpacity={0.7} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#vignette)" />
      </Svg>
    </Animated.View>
  );
}
