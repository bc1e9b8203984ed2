import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SignImage } from '../../components/SignImage';
import type { SignGroup } from '../../content/types';
import { useLearnedCounts } from '../../hooks/queries/useLearnedCounts';
import { spacing } from '../../theme';

const EXAMPLE_SIGN_IDS: Record<SignGroup, string> = {
  prohibitory: 'p102',
  mandatory: 'r301a',
  warning: 'w205a',
  guidance: 'i408',
  auxiliary: 's502',
};
const IMAGE_SIZE = 32;

export function GroupBars() {
  const { t } = useTranslation();

  return useLearnedCounts().groups.map(({ group, learnedCount, signCount }) => (
    <View key={group} style={styles.row}>
      <SignImage signId={EXAMPLE_SIGN_IDS[group]} height={IMAGE_SIZE} />
      <View style={styles.bar}>
        <View aria-hidden style={styles.labels}>
          <AppText variant="secondary">{t(`handbook.group.${group}`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {learnedCount}/{signCount}
          </AppText>
        </View>
        <ProgressBar
          label={`${t(`handbook.group.${group}`)}, ${t('handbook.summary', { learnedCount, signCount })}`}
          value={learnedCount}
          max={signCount}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
