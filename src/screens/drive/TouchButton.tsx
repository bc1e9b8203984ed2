import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../theme';

// Larger than elsewhere in the app, so that it shows around a thumb.
const PRESSED_SCALE = 0.93;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface TouchButtonProps {
  label: string;
  /** Called when the finger lands. */
  onPress: () => void;
  onRelease?: () => void;
  /** A screen reader's activation, which has no release. Defaults to `onPress`. */
  onActivate?: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Covers `children` while the button is held. */
  pressedOverlay?: ReactNode;
  children: ReactNode;
}

/** A button that works while another one is held. `Pressable` cannot: React Native has a single responder. */
export function TouchButton({
  label,
  onPress,
  onRelease,
  onActivate = onPress,
  isSelected,
  isDisabled = false,
  style,
  pressedOverlay,
  children,
}: TouchButtonProps) {
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isPressed.get() ? PRESSED_SCALE : 1 }],
  }));

  const gesture = useMemo(() => {
    const release = () => {
      'worklet';
      isPressed.set(false);
      if (onRelease) scheduleOnRN(onRelease);
    };
    return Gesture.Manual()
      .enabled(!isDisabled)
      .hitSlop(spacing.xs)
      .onTouchesDown(() => {
        'worklet';
        isPressed.set(true);
        scheduleOnRN(onPress);
      })
      .onTouchesUp(({ numberOfTouches }, stateManager) => {
        'worklet';
        if (numberOfTouches > 0) return;
        release();
        // A manual gesture never finishes by itself. Activating or ending it would cancel the other buttons.
        stateManager.fail();
      })
      .onTouchesCancelled(release);
  }, [isDisabled, isPressed, onPress, onRelease]);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={isDisabled ? undefined : onActivate}
        onAccessibilityTap={isDisabled ? undefined : onActivate}
        style={[style, pressedStyle]}
      >
        {children}
        {pressedOverlay && <Overlay isVisible={isPressed}>{pressedOverlay}</Overlay>}
      </Animated.View>
    </GestureDetector>
  );
}

/** Appears on the UI thread, without a React commit. */
function Overlay({ isVisible, children }: { isVisible: SharedValue<boolean>; children: ReactNode }) {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: isVisible.get() ? 1 : 0 }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
