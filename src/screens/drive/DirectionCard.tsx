import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HudState } from '../../drive/driveSession';
import type { Maneuver } from '../../road/types';
import { colors, radius, spacing } from '../../theme';
import { Gauge } from './Gauge';
import { HudCard } from './HudCard';
import { HudText } from './HudText';
import { ManeuverIcon } from './ManeuverIcon';
import { useHud, useHudColors } from './sessionContext';
import { useCardLayout, type CardLayout } from './useCardLayout';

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
  const isCollapsed = useHud('hasStackedCards');
  const { surface } = useHudColors();
  const layout = useCardLayout({ isCollapsed });
  if (!direction) return null;
  const { maneuver, junctionKind, condition } = direction;

  return (
    <HudCard
      layout={layout}
      icon={
        <ManeuverIcon
          maneuver={maneuver}
          junctionKind={junctionKind}
          size={layout.iconSize}
          color={surface}
        />
      }
      accessory={!isCollapsed && <Progress layout={layout} />}
    >
      <View style={isCollapsed && styles.row}>
        <View style={styles.row}>
          <Distance variants={layout.variants} />
          {condition && (
            <View style={styles.condition}>
              <HudText variant="footnoteStrong" color={colors.onAccent}>
                {'hour' in condition
                  ? t('drive.direction.hour', condition)
                  : t('drive.direction.dayOfMonth', condition)}
              </HudText>
            </View>
          )}
        </View>
        <HudText variant={layout.variants.title} style={styles.instruction}>
          {describeDirection(direction, t)}
        </HudText>
      </View>
    </HudCard>
  );
}

function Distance({ variants }: Pick<CardLayout, 'variants'>) {
  const distanceM = useHud('directionDistanceM');
  const { textSecondary } = useHudColors();
  // Inside a stretch where the signs may prohibit the maneuver, "0 m" would read as an order to do it here.
  if (distanceM === 0) return null;

  return (
    <HudText variant={variants.number} isTabular style={styles.distance}>
      {distanceM}
      <HudText variant={variants.detail} color={textSecondary}>
        {' '}
        m
      </HudText>
    </HudText>
  );
}

/** Runs along the card's lower edge, clipped to its corners. */
function Progress({ layout: { tileRadius, padding } }: { layout: CardLayout }) {
  return (
    <View style={[styles.gaugeClip, { borderRadius: tileRadius + padding }]}>
      <Gauge percent={useHud('directionPercent')} style={[styles.gauge, { height: padding / 2 }]} />
    </View>
  );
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
  row: { flexDirection: 'row', alignItems: 'center' },
  distance: { marginVertical: -spacing.xxs, marginRight: spacing.sm },
  condition: {
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  instruction: { flexShrink: 1 },
  gaugeClip: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  gauge: { backgroundColor: 'transparent' },
});
