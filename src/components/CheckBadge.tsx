import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../theme';
import { Icon } from './Icon';

const CHECK_SIZE = 16;

/** Marks a sign as learned or a mistake as understood. */
export function CheckBadge({ label }: { label: string }) {
  return (
    <View role="img" aria-label={label} style={styles.badge}>
      <Icon name="checkmark" size={CHECK_SIZE} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
