import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chevron } from '../../components/Chevron';
import { Disclaimer } from '../../components/Disclaimer';
import { EmptyState } from '../../components/EmptyState';
import { FineCard } from '../../components/FineCard';
import { FullBleed } from '../../components/FullBleed';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SignRow } from '../../components/SignRow';
import { getFineRule } from '../../content/fineRules';
import { getSign } from '../../content/signs';
import { useSetMistakeUnderstood } from '../../hooks/mutations/useSetMistakeUnderstood';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useMistakes } from '../../hooks/queries/useMistakes';
import { getLocalizedText } from '../../i18n/localizedContent';
import type { RootScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { MistakeRecord } from '../../storage/types';
import { spacing } from '../../theme';
import { useMistakeCaption } from '../mistakes/useMistakeCaption';
import { MistakeFigure } from './MistakeFigure';

export function MistakeDetailScreen({ navigation, route }: RootScreenProps<'MistakeDetail'>) {
  const { t } = useTranslation();
  const mistake = useMistakes().find(({ id }) => id === route.params.mistakeId);
  if (mistake) return <MistakeDetail mistake={mistake} />;

  // Result also lists a violation whose record was deleted or could not be saved.
  return (
    <ScrollPage title={t('common.tab.mistakes')} onBack={navigation.goBack}>
      <EmptyState
        illustration="search"
        title={t('mistakes.missingTitle')}
        message={t('mistakes.missingMessage')}
        action={{ label: t('mistakes.backToResult'), onPress: navigation.goBack }}
      />
    </ScrollPage>
  );
}

function MistakeDetail({ mistake }: { mistake: MistakeRecord }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const language = useLanguage();
  const setMistakeUnderstood = useSetMistakeUnderstood();
  const caption = useMistakeCaption(mistake);
  const { id, signId, situation, understood } = mistake;
  const fineRule = getFineRule(mistake.fineRuleId);
  const title = getLocalizedText(fineRule, 'title', language);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={understood ? t('mistakes.markUnresolved') : t('mistakes.markUnderstood')}
        onPress={() => setMistakeUnderstood.mutate({ id, understood: !understood })}
      />
      <Button
        variant="accent"
        label={t('mistakes.retry')}
        onPress={() => navigation.navigate('Drive', { request: { mode: 'retry', mistakeId: id, situation } })}
      />
    </ButtonRow>
  );

  return (
    <ScrollPage title={title} onBack={navigation.goBack} footer={footer}>
      <MistakeFigure mistake={mistake} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {caption}
      </AppText>
      {signId !== null && (
        <FullBleed style={styles.signRow}>
          <SignRow
            sign={getSign(signId)}
            variant={mistake.signVariant}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('SignDetail', { signId })}
          />
        </FullBleed>
      )}
      <Section title={t('mistakes.correctHandling')}>
        <AppText>{getLocalizedText(fineRule, 'correctHandling', language)}</AppText>
        <FineCard fineRule={fineRule} />
      </Section>
      <Disclaimer />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg },
  signRow: { marginTop: spacing.xs, marginBottom: -spacing.lg },
});
