import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';

interface Statistic {
  value: string;
  label: string;
}

export function StatPanel({ statistics }: { statistics: Statistic[] }) {
  return (
    <View style={styles.panel}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.cell, index > 0 && styles.dividedCell]}
        >
          <AppText
            variant="statistic"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            isCentered
          >
            {value}
          </AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  label: { paddingHorizontal: spacing.xs },
});
