import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LICENCE_POINTS } from '../../content/types';
import { radius, spacing } from '../../theme';
import { gaugeColors } from './gaugeColors';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';

const LOW_POINTS = 4;

export function PointPips() {
  const { t } = useTranslation();
  const points = useHud('points');
  const { outline } = useHudColors();
  const fill = points > LOW_POINTS ? gaugeColors.normal : gaugeColors.low;

  return (
    <View accessible aria-label={t('drive.pointsLeft', { count: points })} style={styles.row}>
      {range(MAX_LICENCE_POINTS).map((index) => (
        <View key={index} style={[styles.pip, { backgroundColor: index < points ? fill : outline }]} />
      ))}
      <HudText variant="bodyStrong" style={styles.count}>
        {points}
      </HudText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  pip: { flexShrink: 1, width: 7, height: 16, borderRadius: radius.round },
  count: { flexShrink: 0, marginLeft: spacing.xs },
});
