import { StyleSheet } from 'react-native';

import type { IllustrationName } from '../assets/illustrations';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Reveal } from './Reveal';

const MAX_MESSAGE_WIDTH = 300;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <Reveal style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.section },
});
