import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { useHud } from './sessionContext';

const HOLD_MS = 1200;
const FADE_MS = 800;
/** Android rasterises an SVG on the UI thread at its layout size, so a small one is stretched over the screen. */
const SVG_SIZE = 100;

/** Reddens the screen's edges once for each violation, then clears the view of the signs again. */
export function Vignette() {
  const violation = useHud('violation');
  return violation && <FadingVignette key={`${violation.eventKey}:${violation.fineRuleId}`} />;
}

function FadingVignette() {
  const { width, height } = useSafeAreaFrame();
  const transform = [{ scaleX: width / SVG_SIZE }, { scaleY: height / SVG_SIZE }];
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(HOLD_MS, withTiming(0, { duration: FADE_MS })));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.vignette, { transform }, fadeStyle]}>
      <Svg width={SVG_SIZE} height={SVG_SIZE} viewBox="0 0 100 100">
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

const styles = StyleSheet.create({
  vignette: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
