import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLevelCover } from '../../assets/covers';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { LevelProgress } from '../../storage/types';
import { colors, radius, sizes, spacing } from '../../theme';
import { FeatureIcon, type LevelFeature } from './FeatureIcon';

const BADGE_ICON_SIZE = 14;

export function LevelCover({ progress, features }: { progress: LevelProgress; features: LevelFeature[] }) {
  const { t } = useTranslation();

  return (
    <View style={styles.cover}>
      <Image source={getLevelCover(progress.levelId)} style={StyleSheet.absoluteFill} />
      {!progress.unlocked && (
        <View style={styles.lockScrim}>
          <View style={styles.lock}>
            <Icon name="lock-closed" size={sizes.smallIcon} />
          </View>
        </View>
      )}
      <View style={styles.pill}>
        {features.map((feature) => (
          <FeatureIcon key={feature} feature={feature} />
        ))}
      </View>
      {progress.violationFree && (
        <View style={[styles.pill, styles.badge]}>
          <Icon name="shield-checkmark" size={BADGE_ICON_SIZE} color={colors.onAccent} />
          <AppText
            variant="caption"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('play.levels.violationFree')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1.18,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  lockScrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.lightScrim,
  },
  lock: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  badge: { backgroundColor: colors.accent },
});
