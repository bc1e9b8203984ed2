import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fade } from '../../components/Fade';
import { Reveal } from '../../components/Reveal';
import { useAnnouncement } from '../../components/useAnnouncement';
import { radius, shadows, spacing } from '../../theme';
import { ParkButton, PedalButton, SteeringButton } from './ControlButtons';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';
import { Speedometer } from './Speedometer';

export function Controls() {
  return (
    <HiddenDuringQuiz>
      <NoticeBubble />
      <ParkButton />
      <View style={styles.clusters}>
        <View style={styles.column}>
          <Speedometer />
          <View style={styles.row}>
            <SteeringButton side="left" />
            <SteeringButton side="right" />
          </View>
        </View>
        <View style={styles.row}>
          <PedalButton name="brake" />
          <View style={styles.column}>
            <PedalButton name="accelerator" />
            <PedalButton name="decelerator" />
          </View>
        </View>
      </View>
    </HiddenDuringQuiz>
  );
}

/** The controls stay mounted, so that a pedal that is held when the question opens still reports its release. */
function HiddenDuringQuiz({ children }: { children: ReactNode }) {
  const isVisible = useHud('quiz') === null;

  return (
    <Fade isVisible={isVisible} style={[styles.controls, !isVisible && styles.untouchable]}>
      {children}
    </Fade>
  );
}

function NoticeBubble() {
  const { t } = useTranslation();
  const notice = useHud('notice');
  const { surface, text } = useHudColors();
  const message = notice && t(`drive.notice.${notice.name}`, notice);
  useAnnouncement(message);
  if (!notice) return null;

  return (
    <Reveal key={notice.name} style={[styles.notice, { backgroundColor: text }]}>
      <HudText variant="label" color={surface} isCentered>
        {message}
      </HudText>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', gap: spacing.md },
  untouchable: { pointerEvents: 'none' },
  clusters: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { gap: spacing.sm },
  notice: {
    ...shadows.floating,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
