import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '../../theme';
import { gaugeColors } from './gaugeColors';
import { useHudColors } from './sessionContext';

/** A progress bar in the HUD's colours. It does not animate, because the road needs the UI thread. */
export function Gauge({ percent, style }: { percent: number; style: StyleProp<ViewStyle> }) {
  const { outline } = useHudColors();

  return (
    <View style={[styles.track, { backgroundColor: outline }, style]}>
      <View style={[styles.fill, { transform: [{ scaleX: percent / 100 }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: gaugeColors.normal },
});
