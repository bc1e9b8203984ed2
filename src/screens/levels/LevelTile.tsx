import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { getLevel } from '../../content/levels';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';
import type { LevelProgress } from '../../storage/types';
import { spacing } from '../../theme';
import { LevelCover } from './LevelCover';
import { Stars } from './Stars';

export function LevelTile({ progress, onPress }: { progress: LevelProgress; onPress: () => void }) {
  const { t } = useTranslation();
  const { levelId, unlocked, cleared, bestStars, bestPoints, violationFree } = progress;
  const level = getLevel(levelId);
  const title = getLocalizedText(level, 'title', useLanguage());
  const features = [level.setting, ...level.flags];
  const resultText = cleared ? t('common.pointCount', { count: bestPoints }) : t('play.levels.notCleared');
  const statusText = unlocked ? resultText : t('play.levels.unlockHint', { levelId: levelId - 1 });
  const label = compact([
    t('common.levelNumber', { levelId }),
    title,
    ...features.map((feature) => t(`play.levels.feature.${feature}`)),
    unlocked ? t('common.starCount', { count: bestStars }) : t('play.levels.locked'),
    statusText,
    violationFree && t('play.levels.violationFree'),
  ]).join(', ');

  return (
    <PressableScale aria-label={label} disabled={!unlocked} onPress={onPress} style={styles.tile}>
      <LevelCover progress={progress} features={features} />
      <AppText variant="labelStrong" style={styles.title}>
        {levelId} · {title}
      </AppText>
      <View style={styles.status}>
        {unlocked && <Stars count={bestStars} />}
        <AppText variant="footnote" color="textSecondary">
          {statusText}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  title: { marginTop: spacing.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
