import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { QUIZ_DURATION_SEC } from '../../simulation/quiz';
import { gaugeColors } from './gaugeColors';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';

const SIZE = 40;
const STROKE_WIDTH = 4;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const LOW_TIME_SEC = 3;

export function QuizTimer() {
  const { t } = useTranslation();
  const remainingSec = useHud('quizRemainingSec');
  const { text, outline } = useHudColors();
  const displayedSec = Math.ceil(remainingSec);

  return (
    <View accessible aria-label={t('drive.quiz.secondsLeft', { count: displayedSec })} style={styles.timer}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={outline} />
        <Circle
          {...RING}
          stroke={remainingSec > LOW_TIME_SEC ? text : gaugeColors.low}
          strokeDasharray={[(CIRCUMFERENCE * remainingSec) / QUIZ_DURATION_SEC, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <HudText variant="bodyStrong">{displayedSec}</HudText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
