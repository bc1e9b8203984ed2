import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLevelCover } from '../../assets/covers';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chevron } from '../../components/Chevron';
import { PressableScale } from '../../components/PressableScale';
import { getLevel } from '../../content/levels';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useLevelSummary } from '../../hooks/queries/useLevelSummary';
import { getLocalizedText } from '../../i18n/localizedContent';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { colors, radius, shadows, spacing } from '../../theme';

const COVER_WINDOW_HEIGHT_RATIO = 0.24;

export function LevelsCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clearedCount, levelCount, nextLevelId: levelId } = useLevelSummary();
  const title = getLocalizedText(getLevel(levelId), 'title', useLanguage());
  const isReplay = clearedCount === levelCount;
  const nextLevelLabel = clearedCount === 0 ? t('play.startDriving') : t('play.continueDriving');
  const detail = t(isReplay ? 'play.replayLevel' : 'play.nextLevel', { levelId, title });
  const coverHeight = Math.round(useWindowDimensions().height * COVER_WINDOW_HEIGHT_RATIO);

  return (
    <View style={styles.card}>
      <PressableScale
        aria-label={[
          t('common.mode.level'),
          t('play.levels.summary', { clearedCount, levelCount }),
          detail,
        ].join(', ')}
        onPress={() => navigation.navigate('Levels')}
      >
        <Image source={getLevelCover(levelId)} style={[styles.cover, { height: coverHeight }]} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="section" style={styles.title}>
              {t('common.mode.level')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {clearedCount}/{levelCount}
            </AppText>
            <Chevron />
          </View>
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </PressableScale>
      <Button
        label={isReplay ? t('play.driveAgain') : nextLevelLabel}
        onPress={() => navigation.navigate('Drive', { request: { mode: 'level', levelId } })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, padding: spacing.sm, borderRadius: radius.mainCard, backgroundColor: colors.page },
  cover: { borderRadius: radius.mainCard - spacing.sm, backgroundColor: colors.panel },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flex: 1 },
  button: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
