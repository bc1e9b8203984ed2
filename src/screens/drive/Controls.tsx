import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fade } from '../../components/Fade';
import { spacing } from '../../theme';
import { ParkButton, PedalButton, SteeringButton } from './ControlButtons';
import { useHud } from './sessionContext';
import { Speedometer } from './Speedometer';

export function Controls() {
  return (
    <ControlsFade>
      <View style={styles.column}>
        <Speedometer />
        <View style={styles.row}>
          <SteeringButton side="left" />
          <SteeringButton side="right" />
        </View>
      </View>
      <View style={styles.row}>
        <PedalButton name="brake" />
        <View style={styles.column}>
          <ParkButton />
          <PedalButton name="accelerator" />
          <PedalButton name="decelerator" />
        </View>
      </View>
    </ControlsFade>
  );
}

/** The controls stay mounted, so that a pedal that is held when a question opens still reports its release. */
function ControlsFade({ children }: { children: ReactNode }) {
  const isVisible = useHud('hasControls');

  return (
    <Fade isVisible={isVisible} style={[styles.controls, !isVisible && styles.untouchable]}>
      {children}
    </Fade>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  untouchable: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { gap: spacing.sm },
});
