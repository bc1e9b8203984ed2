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

const CONTROL_SIZE = 72;
const ARROW_SIZE = 30;
const RING_WIDTH = 3;
/** A screen reader cannot hold a button, so its activation holds the pedal for this long. */
const ACTIVATION_HOLD_MS = 1000;

const PEDALS = {
  accelerator: { input: 'isAccelerating', icon: 'add', height: 88 },
  decelerator: { input: 'isDecelerating', icon: 'remove', height: CONTROL_SIZE },
  brake: { input: 'isBraking', icon: 'hand-left', height: CONTROL_SIZE },
} as const;
const ENGAGED_COLORS = { surface: colors.accent, text: colors.onAccent };
const BRAKE_COLORS = { surface: colors.danger, text: colors.textInverse };
const ENGAGED_BRAKE_COLORS = { surface: colors.brakeLight, text: colors.textInverse };

type PedalName = keyof typeof PEDALS;

export function PedalButton({ name }: { name: PedalName }) {
  const { t } = useTranslation();
  const session = useSession();
  const { input, height } = PEDALS[name];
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
      style={[styles.control, { height }]}
      pressedOverlay={<PedalFace name={name} isEngaged />}
    >
      <HintRing noticeName={name} />
      <PedalFace name={name} />
    </TouchButton>
  );
}

function PedalFace({ name, isEngaged }: { name: PedalName; isEngaged?: boolean }) {
  const { t } = useTranslation();
  const hudColors = useHudColors();
  const [idleColors, engagedColors] =
    name === 'brake' ? [BRAKE_COLORS, ENGAGED_BRAKE_COLORS] : [hudColors, ENGAGED_COLORS];
  const { surface, text } = isEngaged ? engagedColors : idleColors;

  return (
    <View style={[styles.face, isEngaged && styles.engagedFace, { backgroundColor: surface }]}>
      <Icon name={PEDALS[name].icon} color={text} />
      <ControlLabel color={text}>{t(`drive.control.${name}`)}</ControlLabel>
    </View>
  );
}

function ControlLabel(props: { color: string; children: string }) {
  return <HudText variant="footnoteStrong" isCentered style={styles.label} {...props} />;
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
        style={[styles.control, styles.park]}
      >
        <ManeuverIcon maneuver="park" size={sizes.icon} color={colors.onAccent} />
        <ControlLabel color={colors.onAccent}>{t('drive.maneuver.park')}</ControlLabel>
      </TouchButton>
    </Reveal>
  );
}

/** Outlines its parent while the notice talks about that control. */
function HintRing({ noticeName }: { noticeName: Notice['name'] }) {
  return useHud('notice')?.name === noticeName && <View style={styles.ring} />;
}

const RING = {
  position: 'absolute',
  inset: -RING_WIDTH,
  borderWidth: RING_WIDTH,
  borderRadius: radius.mainCard + RING_WIDTH,
} as const;

const styles = StyleSheet.create({
  control: {
    ...shadows.floating,
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.mainCard,
  },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.mainCard,
  },
  engagedFace: { ...RING, borderColor: colors.page },
  label: { alignSelf: 'stretch' },
  ring: { ...RING, borderColor: colors.accent },
  // Apart from the accelerator, because a stray press can be a violation.
  park: { marginBottom: spacing.sm, backgroundColor: colors.accent },
});
