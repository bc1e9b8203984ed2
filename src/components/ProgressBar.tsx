import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../theme';

const BAR_HEIGHT = 6;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
/** Keeps the first step visible as a dot. */
const MIN_FILL_PERCENT = 3;

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const fillPercent = MIN_FILL_PERCENT + ((100 - MIN_FILL_PERCENT) * value) / max;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.divider} />
        {value > 0 && <Rect {...BAR_SHAPE} width={`${fillPercent}%`} fill={colors.text} />}
      </Svg>
    </View>
  );
}
