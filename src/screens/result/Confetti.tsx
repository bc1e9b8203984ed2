import times from 'lodash/times';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRandom, pickItem, pickNumber } from '../../content/random';
import { colors, tabColors } from '../../theme';
import { STAR_REVEAL_MS } from './ResultStars';

const DURATION_MS = 1000;
const PIECE_COUNT = 32;
const FALL_DISTANCE = 170;
/** From the top inset to the middle star. */
const ORIGIN_Y = 80;
const PIECE_COLORS = [colors.accent, ...Object.values(tabColors)];

const random = createRandom(1);
const PIECES = times(PIECE_COUNT, () => ({
  spreadX: pickNumber(random, -180, 180),
  spreadY: pickNumber(random, -130, 60),
  spinDeg: pickNumber(random, -540, 540),
  color: pickItem(random, PIECE_COLORS),
}));

export function Confetti() {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(STAR_REVEAL_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.linear })));
  }, [progress]);

  return (
    <View aria-hidden style={[styles.origin, { top: insets.top + ORIGIN_Y }]}>
      {PIECES.map((piece, index) => (
        <Piece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}

type PieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function Piece({ spreadX, spreadY, spinDeg, color, progress }: PieceProps) {
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 3;
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: spreadX * burst },
        { translateY: spreadY * burst + FALL_DISTANCE * time ** 2 },
        { rotate: `${spinDeg * time}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.piece, { backgroundColor: color }, flightStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
