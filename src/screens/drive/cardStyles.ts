import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '../../theme';

const TILE_SIZE = 56;

/** Shared by the direction card and the violation banner, which stack. */
export const cardStyles = StyleSheet.create({
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
