import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Reveal } from '../../components/Reveal';
import type { HudState } from '../../drive/driveSession';
import type { Maneuver } from '../../road/types';
import { colors, radius, spacing } from '../../theme';
import { Gauge } from './Gauge';
import { HudText } from './HudText';
import { ManeuverIcon } from './ManeuverIcon';
import { useHud, useHudColors } from './sessionContext';
import { useCardLayout } from './useCardLayout';

const ICON_SIZE = 32;
const ROUNDABOUT_EXIT_NUMBERS: Partial<Record<Maneuver, number>> = {
  right: 1,
  straight: 2,
  left: 3,
  uturn: 4,
};

/** Shown with or without a voice: the iOS silent switch mutes speech and reports nothing. */
export function DirectionCard() {
  const { t } = useTranslation();
  const direction = useHud('direction');
  const { surface, text } = useHudColors();
  const { cardStyles, variants } = useCardLayout();
  if (!direction) return null;
  const { maneuver, junctionKind, condition } = direction;

  return (
    <Reveal accessible offsetY={-spacing.md} style={[cardStyles.card, { backgroundColor: surface }]}>
      <View style={[cardStyles.tile, { backgroundColor: text }]}>
        <ManeuverIcon maneuver={maneuver} junctionKind={junctionKind} size={ICON_SIZE} color={surface} />
      </View>
      <View style={cardStyles.text}>
        <View style={styles.heading}>
          <Distance />
          {condition && (
            <View style={styles.condition}>
              <HudText variant="labelStrong" color={colors.onAccent}>
                {'hour' in condition
                  ? t('drive.direction.hour', condition)
                  : t('drive.direction.dayOfMonth', condition)}
              </HudText>
            </View>
          )}
        </View>
        <HudText variant={variants.title}>{describeDirection(direction, t)}</HudText>
        <Progress />
      </View>
    </Reveal>
  );
}

function Distance() {
  const distanceM = useHud('directionDistanceM');
  const { textSecondary } = useHudColors();
  const { variants } = useCardLayout();

  return (
    <HudText variant={variants.number} style={styles.distance}>
      {distanceM}
      <HudText variant={variants.detail} color={textSecondary}>
        {' '}
        m
      </HudText>
    </HudText>
  );
}

function Progress() {
  return <Gauge percent={useHud('directionPercent')} style={styles.gauge} />;
}

function describeDirection(
  { maneuver, junctionKind, isConditional }: NonNullable<HudState['direction']>,
  t: TFunction,
) {
  const exitNumber = ROUNDABOUT_EXIT_NUMBERS[maneuver];
  if (junctionKind === 'roundabout' && exitNumber) return t('drive.direction.roundaboutExit', { exitNumber });
  if (junctionKind === 'fork' && maneuver === 'right') return t('drive.direction.forkExit');
  const name = t(`drive.maneuver.${maneuver}`);
  return isConditional ? t('drive.direction.wherePermitted', { maneuver: name }) : name;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  distance: { marginTop: -spacing.xs, marginBottom: -spacing.xxs },
  condition: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  gauge: { height: 4, marginTop: spacing.xxs },
});
