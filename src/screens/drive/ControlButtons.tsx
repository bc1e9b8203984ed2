import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import type { Notice } from '../../drive/hudMessages';
import type { Side } from '../../simulation/types';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { HudText } from './HudText';
import { ManeuverIcon } from './ManeuverIcon';
import { useHud, useHudColors, useSession } from './sessionContext';
import { TouchButton } from './TouchButton';

export const CONTROL_SIZE = 72;
const ARROW_SIZE = 30;
const RING_WIDTH = 4;
/** A screen reader cannot hold a button, so its activation holds the pedal for this long. */
const ACTIVATION_HOLD_MS = 1000;

const PEDALS = {
  accelerator: { input: 'isAccelerating', icon: 'add', height: 88 },
  decelerator: { input: 'isDecelerating', icon: 'remove', height: sizes.drivingControl },
  brake: { input: 'isBraking', icon: 'hand-left', height: CONTROL_SIZE },
} as const;

export function PedalButton({ name }: { name: keyof typeof PEDALS }) {
  const { t } = useTranslation();
  const session = useSession();
  const { surface, text } = useHudColors();
  const { input, icon, height } = PEDALS[name];
  const [fill, content] = name === 'brake' ? [colors.danger, colors.textInverse] : [surface, text];
  const pressPedal = useCallback(() => session.setPedal(input, true), [session, input]);
  const releasePedal = useCallback(() => session.setPedal(input, false), [session, input]);

  function pulsePedal() {
    pressPedal();
    setTimeout(releasePedal, ACTIVATION_HOLD_MS);
  }

  return (
    <TouchButton
      label={t(`drive.control.${name}`)}
      onPress={pressPedal}
      onRelease={releasePedal}
      onActivate={pulsePedal}
      style={[styles.control, { height, backgroundColor: fill }]}
    >
      <HintRing noticeName={name} />
      <Icon name={icon} color={content} />
      <HudText variant="footnoteStrong" color={content} isCentered style={styles.pedalLabel}>
        {t(`drive.control.${name}`)}
      </HudText>
    </TouchButton>
  );
}

export function SteeringButton({ side }: { side: Side }) {
  const { t } = useTranslation();
  const session = useSession();
  const { turn, isSelected } = useHud(`${side}Button`);
  const { surface, text } = useHudColors();
  const content = isSelected ? colors.onAccent : text;
  const pressButton = useCallback(() => session.pressButton(side), [session, side]);

  return (
    <TouchButton
      label={turn ? t(`drive.maneuver.${turn}`) : t(`drive.control.${side}`)}
      isSelected={isSelected}
      onPress={pressButton}
      style={[styles.control, { backgroundColor: isSelected ? colors.accent : surface }]}
    >
      <HintRing noticeName={turn ? 'turn' : 'lane'} />
      {turn ? (
        <ManeuverIcon maneuver={turn} size={ARROW_SIZE} color={content} />
      ) : (
        <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} size={ARROW_SIZE} color={content} />
      )}
    </TouchButton>
  );
}

export function ParkButton() {
  const { t } = useTranslation();
  const session = useSession();
  if (!useHud('canPark')) return null;

  return (
    <Reveal>
      <TouchButton
        label={t('drive.maneuver.park')}
        onPress={() => session.pressButton('park')}
        style={styles.park}
      >
        <ManeuverIcon maneuver="park" size={sizes.icon} color={colors.onAccent} />
        <HudText variant="section" color={colors.onAccent}>
          {t('drive.maneuver.park')}
        </HudText>
      </TouchButton>
    </Reveal>
  );
}

/** Outlines its parent while the notice talks about that control. */
function HintRing({ noticeName }: { noticeName: Notice['name'] }) {
  return useHud('notice')?.name === noticeName && <View style={styles.ring} />;
}

const styles = StyleSheet.create({
  control: {
    ...shadows.floating,
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.mainCard,
  },
  pedalLabel: { alignSelf: 'stretch' },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radius.mainCard + RING_WIDTH,
    borderColor: colors.accent,
  },
  park: {
    ...shadows.floating,
    height: sizes.drivingControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.section,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
