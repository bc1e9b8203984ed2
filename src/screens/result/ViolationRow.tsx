import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MistakeImage } from '../../components/MistakeImage';
import { getFineRule } from '../../content/fineRules';
import type { ViolationSummary } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useMistakes } from '../../hooks/queries/useMistakes';
import { formatFineAmount, formatLicenceSanction } from '../../i18n/formatters';
import { getLocalizedText } from '../../i18n/localizedContent';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { colors, spacing } from '../../theme';

export function ViolationRow({ violation }: { violation: ViolationSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const snapshotPath = useMistakes().find(({ id }) => id === violation.id)?.snapshotPath ?? null;
  const fineRule = getFineRule(violation.fineRuleId);
  const { pointsDeducted, licenceSuspensionMonths } = fineRule;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MistakeDetail', { mistakeId: violation.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <MistakeImage mistake={{ ...violation, snapshotPath }} />
      <View style={styles.text}>
        <AppText>{getLocalizedText(fineRule, 'title', language)}</AppText>
        <View style={styles.sanctions}>
          <AppText variant="secondary" color="textSecondary">
            {formatFineAmount(fineRule, t)}
          </AppText>
          <AppText
            variant="label"
            color={pointsDeducted > 0 || licenceSuspensionMonths ? 'danger' : 'textSecondary'}
          >
            {pointsDeducted > 0
              ? `−${t('common.pointCount', { count: pointsDeducted })}`
              : formatLicenceSanction(fineRule, t)}
          </AppText>
        </View>
        <AppText variant="footnote" color="textSecondary">
          {fineRule.decreeRef}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.panel },
  text: { flex: 1 },
  sanctions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
