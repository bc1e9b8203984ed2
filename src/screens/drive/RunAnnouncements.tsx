import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { getLevel } from '../../content/levels';
import { hasSuspension } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';
import { colors, radius, shadows, spacing } from '../../theme';
import { HudText } from './HudText';
import { useHud, useHudColors, useSession } from './sessionContext';

const DISC_SIZE = 80;
const OUTCOME_ICONS = { finished: 'flag', timeout: 'time', pointsLost: 'card' } as const;

export function Countdown() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { request } = useSession();
  const countdown = useHud('countdown');
  if (countdown === 0) return null;

  const level = request.mode === 'level' ? getLevel(request.levelId) : null;
  const modeName = request.mode === 'retry' ? t('drive.retryTitle') : t(`common.mode.${request.mode}`);

  return (
    <Announcement
      title={
        level
          ? `${t('common.levelNumber', { levelId: level.id })} · ${getLocalizedText(level, 'title', language)}`
          : modeName
      }
      message={level ? getLocalizedText(level, 'theme', language) : undefined}
      fill={colors.accent}
    >
      <Reveal key={countdown}>
        <HudText variant="largeTitle" color={colors.onAccent} maxFontSizeMultiplier={1} style={styles.digit}>
          {countdown}
        </HudText>
      </Reveal>
    </Announcement>
  );
}

export function Ending() {
  const { t } = useTranslation();
  const { simulation } = useSession();
  const outcome = useHud('outcome');
  if (!outcome) return null;
  const isFinished = outcome === 'finished';

  return (
    <Announcement
      title={t(`result.title.${hasSuspension(simulation.violations) ? 'suspended' : outcome}`)}
      fill={isFinished ? colors.accent : colors.dangerSoft}
    >
      <Icon
        name={OUTCOME_ICONS[outcome]}
        size={DISC_SIZE / 2}
        color={isFinished ? colors.onAccent : colors.danger}
      />
    </Announcement>
  );
}

interface AnnouncementProps {
  title: string;
  message?: string;
  /** The colour of the disc that holds `children`. */
  fill: string;
  children: ReactNode;
}

function Announcement({ title, message, fill, children }: AnnouncementProps) {
  const { surface, textSecondary } = useHudColors();

  return (
    <Reveal accessible aria-live="polite" style={[styles.card, { backgroundColor: surface }]}>
      <View style={[styles.disc, { backgroundColor: fill }]}>{children}</View>
      <HudText variant="statistic" isCentered>
        {title}
      </HudText>
      {message !== undefined && (
        <HudText variant="secondary" color={textSecondary} isCentered>
          {message}
        </HudText>
      )}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignSelf: 'center',
    alignItems: 'center',
    minWidth: '55%',
    maxWidth: '85%',
    marginTop: spacing.page,
    padding: spacing.xl,
    borderRadius: radius.mainCard,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
  digit: { fontSize: 44, lineHeight: 60 },
});
