import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function PageTitle({ title, subtitle, action }: PageTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {action}
      </View>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
