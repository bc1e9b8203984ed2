import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Disclaimer } from '../../components/Disclaimer';
import { Divider } from '../../components/Divider';
import { FactList } from '../../components/FactList';
import { FullBleed } from '../../components/FullBleed';
import { Illustration } from '../../components/Illustration';
import { LinkRow } from '../../components/LinkRow';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

/** The last day on which the bundled fines are known to have been in force. */
const LEGAL_DATA_DATE = '2026-11-05';
const SOURCES = [
  { key: 'signs', icon: 'warning-outline' },
  { key: 'law', icon: 'library-outline' },
  { key: 'fines', icon: 'receipt-outline' },
  { key: 'railway', icon: 'train-outline' },
  { key: 'speed', icon: 'speedometer-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { name, version } = appConfig.expo;
  const date = dayjs(LEGAL_DATA_DATE).format(t('common.dateFormat'));

  return (
    <ScrollPage title={t('about.title')} onBack={navigation.goBack}>
      <Illustration name="car" />
      <AppText role="heading" variant="largeTitle" isCentered>
        {name}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('about.version', { version })}
      </AppText>
      <Section title={t('about.privacyTitle')}>
        <FactList
          facts={[
            {
              icon: 'lock-closed-outline',
              title: t('about.noDataTitle'),
              description: t('about.noDataDescription'),
            },
          ]}
        />
      </Section>
      <Section title={t('about.sourcesTitle')}>
        <FactList
          facts={[
            ...SOURCES.map(({ key, icon }) => ({
              icon,
              title: t(`about.source.${key}.title`),
              description: t(`about.source.${key}.description`),
            })),
            {
              icon: 'calendar-outline',
              title: t('about.dataDateTitle', { date }),
              description: t('about.dataDateDescription'),
            },
            {
              icon: 'create-outline',
              title: t('about.authorshipTitle'),
              description: t('about.authorshipDescription'),
            },
          ]}
        />
      </Section>
      <View style={styles.licences}>
        <Divider />
        <FullBleed>
          <LinkRow
            icon="code-slash-outline"
            label={t('about.licencesTitle')}
            onPress={() => navigation.navigate('Licences')}
          />
        </FullBleed>
        <Divider />
      </View>
      <Disclaimer />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  licences: { marginTop: spacing.lg },
});
