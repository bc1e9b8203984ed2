import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ButtonColors {
  fill: ColorName;
  border: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'text', border: 'text', content: 'textInverse' },
  /** The key action of a fixed footer. */
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'page', border: 'outline', content: 'text' },
  destructive: { fill: 'page', border: 'danger', content: 'danger' },
} satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = { fill: 'control', border: 'control', content: 'textDisabled' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, style }: ButtonProps) {
  const { fill, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {icon && <Icon name={icon} size={sizes.smallIcon} color={colors[content]} />}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
