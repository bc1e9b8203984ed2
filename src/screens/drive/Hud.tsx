import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Controls } from './Controls';
import { DirectionCard } from './DirectionCard';
import { EnlargedSign } from './EnlargedSign';
import { NoticeCard } from './NoticeCard';
import { QuizCard } from './QuizCard';
import { Countdown, Ending, RunTitle } from './RunAnnouncements';
import { useSession } from './sessionContext';
import { StatusRow } from './StatusRow';
import { useCardLayout } from './useCardLayout';
import { Vignette } from './Vignette';
import { ViolationBanner } from './ViolationBanner';

/** Only lays the parts out. Each part subscribes to its own field of the HUD state. */
export const Hud = memo(function Hud() {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const { padding: gap } = useCardLayout();
  const top = insets.top + spacing.sm;
  const bottom = Math.max(insets.bottom, spacing.sm) + spacing.xs;

  return (
    <>
      <Vignette />
      <View style={[styles.safeArea, { top, bottom, gap }]}>
        <View
          style={{ gap }}
          onLayout={({ nativeEvent }) => session.setCardStackBottom(top + nativeEvent.layout.height)}
        >
          <StatusRow />
          <RunTitle />
          <DirectionCard />
          <ViolationBanner />
          <NoticeCard />
        </View>
        <EnlargedSign />
        <Countdown />
        <Controls />
        <Ending />
        <QuizCard />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  safeArea: { position: 'absolute', left: spacing.md, right: spacing.md },
});
