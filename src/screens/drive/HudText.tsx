import type { ComponentProps } from 'react';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { useHudColors } from './sessionContext';

type HudTextProps = Omit<ComponentProps<typeof AppText>, 'color'> & { color?: string };

/** Follows day and night, and grows only so far that the road stays visible. */
export function HudText({ color, style, ...textProps }: HudTextProps) {
  const hudColors = useHudColors();
  return (
    <AppText
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
      style={[{ color: color ?? hudColors.text }, style]}
    />
  );
}
