import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Controls } from './Controls';
import { DirectionCard } from './DirectionCard';
import { EnlargedSign } from './EnlargedSign';
import { QuizCard } from './QuizCard';
import { Countdown, Ending } from './RunAnnouncements';
import { StatusRow } from './StatusRow';
import { Vignette } from './Vignette';
import { ViolationBanner } from './ViolationBanner';

/** Only lays the parts out. Each part subscribes to its own field of the HUD state. */
export const Hud = memo(function Hud() {
  const insets = useSafeAreaInsets();

  return (
    <>
      <Vignette />
      <View
        style={[
          styles.safeArea,
          { top: insets.top + spacing.sm, bottom: Math.max(insets.bottom, spacing.sm) + spacing.xs },
        ]}
      >
        <StatusRow />
        <DirectionCard />
        <ViolationBanner />
        <Countdown />
        <Ending />
        <EnlargedSign />
        <Controls />
        <QuizCard />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  safeArea: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
});
