import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';

const SINGLE_LINE_ROW_HEIGHT = 60;

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  /** Grey lines under the title. */
  details?: string[];
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Spans the screen's width and brings its own page margins; inside a padded page, wrap it in `FullBleed`. */
export function ListRow({ title, details = [], leading, trailing, ...pressableProps }: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details].join(', ')}
      {...pressableProps}
      style={({ pressed }) => [styles.row, details.length > 0 && styles.tallRow, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SINGLE_LINE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
  },
  tallRow: { minHeight: sizes.row },
  pressed: { backgroundColor: colors.panel },
  text: { flex: 1, paddingVertical: spacing.xs },
});
