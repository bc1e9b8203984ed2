import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getLevel } from '../../content/levels';
import { hasSuspension } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';
import { colors, radius, shadows, spacing } from '../../theme';
import { HudText } from './HudText';
import { useHud, useHudColors, useSession } from './sessionContext';
import { useCardLayout } from './useCardLayout';

const DISC_SIZE = 88;
const ICON_SIZE = 30;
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
    <>
      <Announcement
        icon="car-sport"
        title={
          level
            ? `${t('common.levelNumber', { levelId: level.id })} · ${getLocalizedText(level, 'title', language)}`
            : modeName
        }
        message={level ? getLocalizedText(level, 'theme', language) : undefined}
      />
      <Reveal style={styles.disc}>
        <HudText variant="largeTitle" color={colors.onAccent} maxFontSizeMultiplier={1} style={styles.digit}>
          {countdown}
        </HudText>
      </Reveal>
    </>
  );
}

export function Ending() {
  const { t } = useTranslation();
  const { violations } = useSession().simulation;
  const outcome = useHud('outcome');
  if (!outcome) return null;

  return (
    <Announcement
      icon={OUTCOME_ICONS[outcome]}
      title={t(`result.title.${hasSuspension(violations) ? 'suspended' : outcome}`)}
    />
  );
}

function Announcement({ icon, title, message }: { icon: IconName; title: string; message?: string }) {
  const { surface, text, textSecondary } = useHudColors();
  const { cardStyles, variants } = useCardLayout();
  useAnnouncement(title);

  return (
    <Reveal accessible offsetY={-spacing.md} style={[cardStyles.card, { backgroundColor: surface }]}>
      <View style={[cardStyles.tile, { backgroundColor: text }]}>
        <Icon name={icon} size={ICON_SIZE} color={surface} />
      </View>
      <View style={cardStyles.text}>
        <HudText variant="section">{title}</HudText>
        {message !== undefined && (
          <HudText variant={variants.detail} color={textSecondary}>
            {message}
          </HudText>
        )}
      </View>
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
});
