import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { PageFrame } from '../../components/PageFrame';
import { spacing } from '../../theme';

/** Replaces the whole navigator, possibly before the splash screen has gone. */
export function FailurePage(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <PageFrame>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.page },
});
