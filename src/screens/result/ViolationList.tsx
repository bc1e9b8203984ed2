import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FineCard } from '../../components/FineCard';
import { FullBleed } from '../../components/FullBleed';
import { Section } from '../../components/Section';
import { getFineRule } from '../../content/fineRules';
import type { RunSummary } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatVnd } from '../../i18n/formatters';
import { getLocalizedText } from '../../i18n/localizedContent';
import { spacing } from '../../theme';
import { ViolationRow } from './ViolationRow';

export function ViolationList({ summary: { request, violations } }: { summary: RunSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const fineRules = violations.map(({ fineRuleId }) => getFineRule(fineRuleId));
  const totalMaxVnd = sumBy(fineRules, 'fineMaxVnd');

  // A retry saves no mistake to open, so the correct handling is shown here.
  if (request.mode === 'retry') {
    return uniq(fineRules).map((fineRule) => (
      <Section key={fineRule.id} title={getLocalizedText(fineRule, 'title', language)}>
        <AppText>{getLocalizedText(fineRule, 'correctHandling', language)}</AppText>
        <FineCard fineRule={fineRule} />
      </Section>
    ));
  }

  return (
    <Section title={t('result.violationCount', { count: violations.length })}>
      {totalMaxVnd > 0 && (
        <View accessible style={styles.totalFine}>
          <AppText variant="secondary" color="textSecondary">
            {t('result.totalFine')}
          </AppText>
          <AppText variant="labelStrong">{formatVnd(sumBy(fineRules, 'fineMinVnd'), totalMaxVnd)}</AppText>
        </View>
      )}
      <FullBleed>
        {violations.map((violation) => (
          <ViolationRow key={violation.id} violation={violation} />
        ))}
      </FullBleed>
      {fineRules.some(({ pointsDeducted }) => pointsDeducted > 0) && (
        <AppText variant="footnote" color="textSecondary">
          {t('result.pointsRecovery')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  totalFine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginVertical: -spacing.sm },
});
