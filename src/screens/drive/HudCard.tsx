import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Reveal } from '../../components/Reveal';
import { shadows, spacing } from '../../theme';
import { useHudColors } from './sessionContext';
import type { CardLayout } from './useCardLayout';

interface HudCardProps extends Pick<ViewProps, 'role' | 'children'> {
  layout: CardLayout;
  icon: ReactNode;
  fill?: string;
  tileFill?: string;
  /** Follows the text. */
  accessory?: ReactNode;
}

/** A card of the stack under the status row: an icon on a tile, then text. */
export function HudCard({ layout, icon, fill, tileFill, accessory, role, children }: HudCardProps) {
  const { surface, text } = useHudColors();
  const { tileSize, tileRadius, padding } = layout;

  return (
    <Reveal
      accessible
      role={role}
      offsetY={-spacing.md}
      style={[styles.card, { borderRadius: tileRadius + padding, backgroundColor: fill ?? surface }]}
    >
      <View
        style={[
          styles.tile,
          { width: tileSize, height: tileSize, margin: padding },
          { borderRadius: tileRadius, backgroundColor: tileFill ?? text },
        ]}
      >
        {icon}
      </View>
      <View style={styles.text}>{children}</View>
      {accessory}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  tile: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, paddingVertical: spacing.xs },
});
