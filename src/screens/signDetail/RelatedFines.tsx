import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FineCard } from '../../components/FineCard';
import { Section } from '../../components/Section';
import { getFineRule } from '../../content/fineRules';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';

/** Enough for every speeding tier. */
const COLLAPSED_FINE_COUNT = 5;

export function RelatedFines({ fineIds }: { fineIds: string[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleIds = isExpanded ? fineIds : fineIds.slice(0, COLLAPSED_FINE_COUNT);

  return (
    <Section title={t('handbook.fines')}>
      {fineIds.length === 0 && <AppText color="textSecondary">{t('handbook.noFines')}</AppText>}
      {visibleIds.map(getFineRule).map((fineRule) => (
        <FineCard
          key={fineRule.id}
          fineRule={fineRule}
          title={getLocalizedText(fineRule, 'title', language)}
        />
      ))}
      {visibleIds.length < fineIds.length && (
        <Button
          variant="secondary"
          label={t('handbook.showAllFines', { count: fineIds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
