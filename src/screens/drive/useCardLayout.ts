import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';

/** On a shorter screen, a regular card would reach down to the signs. */
const MIN_REGULAR_SCREEN_HEIGHT = 760;

const CARD_LAYOUTS = {
  regular: {
    tileSize: 56,
    tileRadius: radius.control,
    iconSize: 32,
    padding: spacing.sm,
    variants: { number: 'title', title: 'bodyStrong', detail: 'secondary' },
  },
  compact: {
    tileSize: 42,
    tileRadius: radius.control,
    iconSize: 26,
    padding: spacing.xs,
    variants: { number: 'section', title: 'labelStrong', detail: 'footnote' },
  },
  collapsed: {
    tileSize: 22,
    tileRadius: spacing.sm,
    iconSize: 16,
    padding: spacing.xs,
    variants: { number: 'labelStrong', title: 'label', detail: 'footnote' },
  },
} as const;

export type CardLayout = (typeof CARD_LAYOUTS)[keyof typeof CARD_LAYOUTS];

/** A card that shares the stack with a more urgent one is collapsed to the height of one line. */
export function useCardLayout({ isCollapsed = false } = {}): CardLayout {
  const { height } = useSafeAreaFrame();
  if (isCollapsed) return CARD_LAYOUTS.collapsed;
  return height < MIN_REGULAR_SCREEN_HEIGHT ? CARD_LAYOUTS.compact : CARD_LAYOUTS.regular;
}
