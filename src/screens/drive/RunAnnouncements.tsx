import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getLevel } from '../../content/levels';
import { hasSuspension } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';
import { colors, radius, shadows, spacing } from '../../theme';
import { HudCard } from './HudCard';
import { HudText } from './HudText';
import { useHud, useHudColors, useSession } from './sessionContext';
import { useCardLayout } from './useCardLayout';

const DISC_SIZE = 88;
const OUTCOME_ICONS = { finished: 'flag', timeout: 'time', pointsLost: 'close-circle' } as const;

export function RunTitle() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { request } = useSession();
  const countdown = useHud('countdown');
  const { surface, textSecondary } = useHudColors();
  const layout = useCardLayout();
  const level = request.mode === 'level' ? getLevel(request.levelId) : null;
  const modeName = request.mode === 'retry' ? t('drive.retryTitle') : t(`common.mode.${request.mode}`);
  const title = level
    ? `${t('common.levelNumber', { levelId: level.id })} · ${getLocalizedText(level, 'title', language)}`
    : modeName;
  useAnnouncement(title);
  if (countdown === 0) return null;

  return (
    <HudCard layout={layout} icon={<Icon name="car-sport" size={layout.iconSize} color={surface} />}>
      <HudText variant={layout.variants.title}>{title}</HudText>
      {level && (
        <HudText variant="footnote" color={textSecondary}>
          {getLocalizedText(level, 'theme', language)}
        </HudText>
      )}
    </HudCard>
  );
}

export function Countdown() {
  const countdown = useHud('countdown');
  if (countdown === 0) return null;

  return (
    <Reveal style={styles.disc}>
      <HudText variant="largeTitle" color={colors.onAccent} maxFontSizeMultiplier={1} style={styles.digit}>
        {countdown}
      </HudText>
    </Reveal>
  );
}

/** Takes the place of the controls, where it hides neither the last violation nor its cause. */
export function Ending() {
  const { t } = useTranslation();
  const { violations } = useSession().simulation;
  const outcome = useHud('outcome');
  const { surface, text } = useHudColors();
  // The banner already names a suspension.
  const title = outcome && (hasSuspension(violations) ? t('drive.ended') : t(`result.title.${outcome}`));
  useAnnouncement(title);
  if (!outcome) return null;
  const [fill, content] = outcome === 'finished' ? [colors.accent, colors.onAccent] : [surface, text];

  return (
    <Reveal accessible offsetY={spacing.page} style={[styles.ending, { backgroundColor: fill }]}>
      <Icon name={OUTCOME_ICONS[outcome]} color={content} />
      <HudText variant="statistic" color={content}>
        {title}
      </HudText>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  // Between the horizon and the car, so that it hides no sign.
  disc: {
    ...shadows.floating,
    position: 'absolute',
    top: '45%',
    alignSelf: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  digit: { fontSize: 48, lineHeight: 65 },
  ending: {
    ...shadows.floating,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.lg,
    borderRadius: radius.round,
  },
});
