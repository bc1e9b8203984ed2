import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../theme';
import { Icon } from './Icon';

const ICON_SIZE = 16;
const STATUS_STYLES = {
  success: { icon: 'checkmark-sharp', fill: colors.accent, content: colors.onAccent },
  failure: { icon: 'close-sharp', fill: colors.danger, content: colors.textInverse },
} as const;

interface StatusBadgeProps {
  label: string;
  status?: keyof typeof STATUS_STYLES;
}

/** Marks a row: a learned sign, an understood mistake, or a correct or wrong answer. */
export function StatusBadge({ label, status = 'success' }: StatusBadgeProps) {
  const { icon, fill, content } = STATUS_STYLES[status];

  return (
    <View role="img" aria-label={label} style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={ICON_SIZE} color={content} />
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
  },
});
