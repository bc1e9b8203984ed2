import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '../theme';

/** WCAG asks for 200%. iOS goes up to 357%, where one word is wider than the screen. */
const MAX_FONT_SCALE = 2;

/** For `maxFontSizeMultiplier` on text in a container that cannot grow, such as the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for a number that changes while it is shown. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
