import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

interface StartBarProps {
  title: string;
  detail: string;
  /** Disables Start and shows `title` as the reason. */
  isBlocked?: boolean;
  onStart: () => void;
}

/** The footer of a setup screen: a summary of the run beside its Start button. */
export function StartBar({ title, detail, isBlocked, onStart }: StartBarProps) {
  const { t } = useTranslation();
  useAnnouncement(isBlocked ? title : null);

  return (
    <View style={styles.bar}>
      <View accessible style={styles.summary}>
        <AppText variant={isBlocked ? 'footnoteStrong' : 'section'} color={isBlocked ? 'danger' : 'text'}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Button
        variant="accent"
        label={t('common.start')}
        isDisabled={isBlocked}
        onPress={onStart}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  button: { minWidth: '38%' },
});
