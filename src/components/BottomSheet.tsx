import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IllustrationName } from '../assets/illustrations';
import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { Reveal } from './Reveal';

const ENTRY_OFFSET_Y = 160;

interface BottomSheetProps {
  isVisible: boolean;
  illustration?: IllustrationName;
  title: string;
  message?: string;
  /** Called on a press outside the sheet and on Android's Back. */
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  illustration,
  title,
  message,
  onDismiss,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]} onAccessibilityEscape={onDismiss}>
        <Reveal offsetY={ENTRY_OFFSET_Y} style={styles.sheet}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {illustration && <Illustration name={illustration} />}
            <View style={styles.heading}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </Reveal>
        <Pressable role="button" aria-label={t('common.close')} onPress={onDismiss} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that focus starts in the sheet rather than on the area above it.
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: spacing.page },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.mainCard,
    borderTopRightRadius: radius.mainCard,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.section },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
});
