import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatDistance, formatDuration } from '../../i18n/formatters';
import { colors, radius, spacing } from '../../theme';
import { Gauge } from './Gauge';
import { HudText } from './HudText';
import { useHud, useHudColors, useSession } from './sessionContext';

const LOW_TIME_SEC = 15;
const ICON_SIZE = 16;

export function RunProgress() {
  const { mode } = useSession().request;
  if (mode === 'level') return <Timer />;
  return mode === 'endless' ? <Odometer /> : <RouteGauge />;
}

function Timer() {
  const { t } = useTranslation();
  const remainingSec = useHud('remainingSec') ?? 0;
  const { text } = useHudColors();
  const isLow = remainingSec <= LOW_TIME_SEC;
  const color = isLow ? colors.textInverse : text;
  const time = formatDuration(remainingSec);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('drive.timeLeft', { time })}
      style={[styles.readout, isLow && styles.lowTimer]}
    >
      <Icon name="time-outline" size={ICON_SIZE} color={color} />
      <HudText variant="bodyStrong" color={color} isTabular>
        {time}
      </HudText>
    </View>
  );
}

function Odometer() {
  const distance = formatDistance(useHud('distanceM'), useLanguage());
  const { text } = useHudColors();

  return (
    <View style={styles.readout}>
      <Icon name="navigate-outline" size={ICON_SIZE} color={text} />
      <HudText variant="bodyStrong" isTabular>
        {distance}
      </HudText>
    </View>
  );
}

function RouteGauge() {
  const { t } = useTranslation();
  const percent = useHud('progressPercent');
  const { text } = useHudColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('drive.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.route}
    >
      <Gauge percent={percent} style={styles.gauge} />
      <Icon name="flag" size={ICON_SIZE} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
  lowTimer: { backgroundColor: colors.danger },
  route: { flex: 1, minWidth: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  gauge: { flex: 1, height: 6 },
});
