import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PageTitle } from '../../components/PageTitle';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { listLicences } from '../../content/licences';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, radius, spacing } from '../../theme';

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  const { t } = useTranslation();

  return (
    <ScrollPage title={t('about.licencesTitle')} onBack={navigation.goBack}>
      <PageTitle title={t('about.licencesTitle')} subtitle={t('about.licencesDescription')} />
      {listLicences().map(({ name, notices, paragraphs }) => (
        <Section key={name} title={name}>
          {notices.map(({ names, copyright }) => (
            <View key={copyright} accessible>
              <AppText variant="label">{names.join(', ')}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {copyright}
              </AppText>
            </View>
          ))}
          <View style={styles.terms}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="footnote" color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        </Section>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.panel },
});
