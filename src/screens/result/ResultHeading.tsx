import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { StatPanel } from '../../components/StatPanel';
import { MAX_LICENCE_POINTS } from '../../content/types';
import type { RunSummary } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useSettings } from '../../hooks/queries/useSettings';
import { formatDistance, formatDuration } from '../../i18n/formatters';
import { colors, radius, sizes, spacing } from '../../theme';
import type { ResultKind } from './resultKind';
import { ResultStars } from './ResultStars';

export function ResultHeading({ summary, kind }: { summary: RunSummary; kind: ResultKind }) {
  const { t } = useTranslation();
  const { request, pointsLeft, timeSec, quizAsked, quizCorrect, violationFree } = summary;
  const statistics = [
    { value: `${pointsLeft}/${MAX_LICENCE_POINTS}`, label: t('result.statistic.points') },
    { value: formatDuration(timeSec), label: t('result.statistic.time') },
    { value: quizAsked === 0 ? '–' : `${quizCorrect}/${quizAsked}`, label: t('result.statistic.quiz') },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Figure summary={summary} />
        <AppText role="heading" variant="title" isCentered>
          {t(`result.title.${kind}`)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t(`result.message.${kind}`)}
        </AppText>
        {violationFree && request.mode !== 'retry' && (
          <Badge icon="shield-checkmark" label={t('result.violationFree')} />
        )}
      </View>
      {request.mode !== 'retry' && <StatPanel statistics={statistics} />}
    </View>
  );
}

function Figure({ summary }: { summary: RunSummary }) {
  switch (summary.request.mode) {
    case 'level':
      return <ResultStars count={summary.stars} />;
    case 'endless':
      return <Distance summary={summary} />;
    case 'practice':
      return <Illustration name={summary.outcome === 'pointsLost' ? 'barrier' : 'signposts'} />;
    case 'retry':
      return <Illustration name={summary.violationFree ? 'greenLight' : 'cones'} />;
  }
}

function Distance({ summary: { distanceM, isNewRecord } }: { summary: RunSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { endlessBestM } = useSettings();

  return (
    <View style={styles.distance}>
      <AppText variant="largeTitle" maxFontSizeMultiplier={1} style={styles.distanceValue}>
        {formatDistance(distanceM, language)}
      </AppText>
      {isNewRecord ? (
        <Badge icon="trophy" label={t('result.newRecord')} />
      ) : (
        <AppText variant="label" color="textSecondary">
          {t('result.bestDistance', { distance: formatDistance(endlessBestM, language) })}
        </AppText>
      )}
    </View>
  );
}

function Badge({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={sizes.smallIcon} color={colors.onAccent} />
      <AppText variant="labelStrong" color="onAccent">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xxs },
  distance: { alignItems: 'center', marginBottom: spacing.lg },
  distanceValue: { fontSize: 52, lineHeight: 70 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
});
