import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

interface PageFrameProps {
  /** Fixed under the content, above the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A white screen that keeps its content clear of the status bar. */
export function PageFrame({ footer, children }: PageFrameProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {children}
      {footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
