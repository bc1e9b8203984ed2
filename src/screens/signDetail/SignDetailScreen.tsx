import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SignImage } from '../../components/SignImage';
import { SignPanel } from '../../components/SignPanel';
import { ToggleRow } from '../../components/ToggleRow';
import { getLookAlikes } from '../../content/lookAlikes';
import { getSign } from '../../content/signs';
import { useSetSignsLearned } from '../../hooks/mutations/useSetSignsLearned';
import { useSignProgress } from '../../hooks/queries/useSignProgress';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { LookAlikeCard } from './LookAlikeCard';
import { RelatedFines } from './RelatedFines';

/** A longer official name would take more than three lines at the title size. */
const MAX_TITLE_SIZE_NAME_LENGTH = 60;

export function SignDetailScreen({ navigation, route }: RootScreenProps<'SignDetail'>) {
  const { t } = useTranslation();
  const sign = getSign(route.params.signId);
  const lookAlikes = getLookAlikes(sign.id);
  const progress = useSignProgress()[sign.id];
  const setSignsLearned = useSetSignsLearned();

  // After the first tap of a double tap, this screen is no longer focused.
  function openLookAlike(signId: string) {
    if (navigation.isFocused()) navigation.push('SignDetail', { signId });
  }

  const footer = (
    <View style={styles.toggle}>
      <ToggleRow
        label={t('handbook.markLearned')}
        isOn={progress.learned}
        onChange={(learned) => setSignsLearned.mutate({ signIds: [sign.id], learned })}
      />
    </View>
  );

  return (
    <ScrollPage title={sign.code} onBack={navigation.goBack} footer={footer}>
      <SignPanel>
        <SignImage signId={sign.id} height="100%" label={t('handbook.signImage', { code: sign.code })} />
      </SignPanel>
      <AppText
        role="heading"
        variant={sign.nameVi.length > MAX_TITLE_SIZE_NAME_LENGTH ? 'statistic' : 'title'}
        style={styles.name}
      >
        {sign.nameVi}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {sign.code} · {t(`handbook.groupName.${sign.group}`)}
      </AppText>
      <Section title={t('handbook.meaning')}>
        <AppText>{sign.meaningVi}</AppText>
      </Section>
      <Section title={t('handbook.response')}>
        <AppText>{sign.responseVi}</AppText>
      </Section>
      <RelatedFines fineIds={sign.fineIds} />
      {lookAlikes.length > 0 && (
        <Section title={t('handbook.lookAlikes')}>
          {lookAlikes.map((lookAlike) => (
            <LookAlikeCard
              key={lookAlike.sign.id}
              sign={sign}
              lookAlike={lookAlike}
              onPress={() => openLookAlike(lookAlike.sign.id)}
            />
          ))}
        </Section>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.lg, marginBottom: spacing.xxs },
  // The row brings its own padding, so it cancels the footer's.
  toggle: { marginHorizontal: -spacing.page, marginVertical: -spacing.md },
});
