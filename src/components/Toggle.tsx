import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radius } from '../theme';
import { Fade } from './Fade';
import { Icon } from './Icon';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 32;
const KNOB_INSET = 2;
const KNOB_SIZE = TRACK_HEIGHT - 2 * KNOB_INSET;
const CHECK_SIZE = 16;
const timing = motion.fast;

/** Draws the state only. `ToggleRow` makes the whole row the switch. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, timing) }],
  }));

  return (
    <View style={styles.track}>
      <Fade isVisible={isOn} style={styles.activeTrack} />
      <Animated.View style={[styles.knob, knobStyle]}>
        <Fade isVisible={isOn}>
          <Icon name="checkmark" size={CHECK_SIZE} />
        </Fade>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: KNOB_INSET,
    borderRadius: radius.round,
    backgroundColor: colors.toggleOff,
  },
  activeTrack: { position: 'absolute', inset: 0, borderRadius: radius.round, backgroundColor: colors.text },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
