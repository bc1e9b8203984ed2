import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FineRule } from '../content/types';
import { formatDecreeRef, formatFineAmount, formatLicenceSanction } from '../i18n/formatters';
import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';

interface FineCardProps {
  fineRule: FineRule;
  /** Names the offence where the page's title does not. */
  title?: string;
}

export function FineCard({ fineRule, title }: FineCardProps) {
  const { t } = useTranslation();
  const affectsLicence = fineRule.pointsDeducted > 0 || fineRule.licenceSuspensionMonths !== null;

  return (
    <View accessible style={styles.card}>
      {title !== undefined && <AppText variant="label">{title}</AppText>}
      <AppText variant="statistic">{formatFineAmount(fineRule, t)}</AppText>
      <AppText variant="label" color={affectsLicence ? 'danger' : 'text'}>
        {formatLicenceSanction(fineRule, t)}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {formatDecreeRef(fineRule.decreeRef)}
      </AppText>
      {fineRule.basis === 'interpreted' && (
        <AppText variant="footnote" color="textSecondary">
          {t('fine.interpreted')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
