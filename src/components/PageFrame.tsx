import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

interface PageFrameProps {
  /** Fixed under the content, above the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A white screen that keeps its content clear of the status bar and the home bar. */
export function PageFrame({ footer, children }: PageFrameProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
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
