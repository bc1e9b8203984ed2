import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Buttons side by side, stacked when their labels do not fit. The last is the main one: the widest, or the top one. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={[styles.cell, { flexGrow: index + 1 }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  cell: { maxWidth: '100%' },
});
