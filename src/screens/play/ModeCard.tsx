import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { PressableScale } from '../../components/PressableScale';
import { colors, radius, shadows, spacing } from '../../theme';

const IMAGE_SIZE = 64;

interface ModeCardProps {
  title: string;
  detail: string;
  image: ReactNode;
  onPress: () => void;
}

export function ModeCard({ title, detail, image, onPress }: ModeCardProps) {
  return (
    <PressableScale aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <View style={styles.imageFrame}>{image}</View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Chevron />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  imageFrame: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  text: { flex: 1, marginLeft: spacing.md },
});
