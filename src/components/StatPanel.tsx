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
          style={index === 0 ? [styles.firstCell, { minWidth: `${100 / statistics.length}%` }] : styles.cell}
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
  // The cells are equally wide unless the first value, such as 379/379 at large text, needs more.
  firstCell: { paddingHorizontal: spacing.xs },
  cell: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.outline },
  label: { paddingHorizontal: spacing.xs },
});
