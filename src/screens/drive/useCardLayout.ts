import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { radius, shadows, spacing } from '../../theme';

/** On a shorter screen, two regular cards would reach down to the signs. */
const MIN_REGULAR_SCREEN_HEIGHT = 760;

function createStyles({ tileSize, padding }: { tileSize: number; padding: number }) {
  return StyleSheet.create({
    card: {
      ...shadows.floating,
      flexDirection: 'row',
      alignItems: 'center',
      gap: padding + spacing.xxs,
      padding,
      paddingRight: padding + spacing.sm,
      borderRadius: radius.control + padding,
    },
    tile: {
      width: tileSize,
      height: tileSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    text: { flex: 1 },
  });
}

const REGULAR_LAYOUT = {
  cardStyles: createStyles({ tileSize: 56, padding: 10 }),
  variants: { number: 'title', title: 'bodyStrong', detail: 'secondary' },
} as const;
const COMPACT_LAYOUT = {
  cardStyles: createStyles({ tileSize: 46, padding: 6 }),
  variants: { number: 'section', title: 'labelStrong', detail: 'footnote' },
} as const;

/** Shared by the cards that stack under the status row. */
export function useCardLayout() {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;
}
