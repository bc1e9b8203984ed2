import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Reveal } from '../../components/Reveal';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSaveFailure } from '../../hooks/useSaveFailure';
import { colors, radius, shadows, sizes, spacing } from '../../theme';

const VISIBLE_DURATION_MS = 8000;

export function SaveFailureToast() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasFailed, dismiss } = useSaveFailure();
  const message = t('launch.saveFailed');
  useAnnouncement(hasFailed ? message : null);

  useEffect(() => {
    if (!hasFailed) return;
    const timeoutId = setTimeout(dismiss, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hasFailed, dismiss]);

  if (!hasFailed) return null;
  return (
    <Reveal role="alert" offsetY={-spacing.md} style={[styles.toast, { top: insets.top }]}>
      <Icon name="alert-circle" color={colors.danger} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      <IconButton icon="close" iconSize={sizes.smallIcon} label={t('common.close')} onPress={dismiss} />
    </Reveal>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    marginTop: sizes.header + spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSoft,
  },
  message: { flex: 1, marginLeft: spacing.md },
});
