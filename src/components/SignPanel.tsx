import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, spacing } from '../theme';

const DEFAULT_WINDOW_HEIGHT_RATIO = 0.23;

interface SignPanelProps {
  windowHeightRatio?: number;
  children: ReactNode;
}

/** The grey panel on which a screen shows its main signs. */
export function SignPanel({ windowHeightRatio = DEFAULT_WINDOW_HEIGHT_RATIO, children }: SignPanelProps) {
  const height = Math.round(useWindowDimensions().height * windowHeightRatio);

  return <View style={[styles.panel, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.mainCard,
    backgroundColor: colors.panel,
  },
});
