import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_SIZE = 16;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit for a chip that performs an action instead of holding a choice. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps) {
  const contentColor = isSelected ? 'textInverse' : 'text';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={colors[contentColor]} />}
        {/* A single line, because Android 15 can wrap a tight label's last word out of sight. */}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  label: { paddingHorizontal: spacing.xxs },
});
