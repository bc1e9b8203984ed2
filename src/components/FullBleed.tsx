import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

/** Cancels the page margins, for rows whose pressed state reaches the screen's edges. */
export function FullBleed({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.container, style]} />;
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.page },
});
