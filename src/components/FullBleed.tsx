import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Cancels the page margins, for rows whose pressed state reaches the screen's edges. */
export function FullBleed({ children }: { children: ReactNode }) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.page },
});
