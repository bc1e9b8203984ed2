import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { getAccuracyPercent, type DailyAccuracy } from '../../learning/accuracy';
import { colors, spacing, typography } from '../../theme';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 44;
const COLUMN_GAP = 4;

/** A strip under each point stands in for `areaChart`, which draws no fill for a line with gaps. */
export function AccuracyChart({ days }: { days: DailyAccuracy[] }) {
  const { t } = useTranslation();
  const plotWidth = useWindowDimensions().width - 2 * spacing.page - AXIS_WIDTH;
  const dayWidth = plotWidth / days.length;
  const points = days.map((day) => ({
    date: dayjs(day.startMs).format(t('common.shortDateFormat')),
    percent: getAccuracyPercent(day),
  }));
  const description = points
    .filter(({ percent }) => percent !== null)
    .map(({ date, percent }) => `${date}: ${percent}%`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <LineChart
        data={points.map(({ percent }) => ({ value: percent ?? undefined, showStrip: percent !== null }))}
        interpolateMissingValues={false}
        width={plotWidth}
        height={PLOT_HEIGHT}
        spacing={dayWidth}
        initialSpacing={dayWidth / 2}
        endSpacing={0}
        maxValue={100}
        noOfSections={2}
        color={colors.onAccent}
        dataPointsColor={colors.onAccent}
        stripColor={colors.accent}
        stripOpacity={0.5}
        stripWidth={dayWidth - COLUMN_GAP}
        rulesType="solid"
        rulesColor={colors.divider}
        xAxisColor={colors.outline}
        yAxisThickness={0}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisLabelSuffix="%"
        yAxisTextStyle={styles.percentLabel}
        xAxisLabelsHeight={0}
        disableScroll
      />
      <View style={styles.dateAxis}>
        <AxisLabel text={points[0].date} />
        <AxisLabel text={t('common.today')} />
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs },
  percentLabel: { ...typography.caption, width: AXIS_WIDTH, color: colors.textSecondary },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
});
