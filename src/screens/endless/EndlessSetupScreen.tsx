import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ENDLESS_COVER } from '../../assets/covers';
import { FactList } from '../../components/FactList';
import { PageTitle } from '../../components/PageTitle';
import { ScrollPage } from '../../components/ScrollPage';
import { StartBar } from '../../components/StartBar';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useSettings } from '../../hooks/queries/useSettings';
import { formatDistance } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, radius, spacing } from '../../theme';

const RULES = [
  { key: 'road', icon: 'shuffle-outline' },
  { key: 'speed', icon: 'speedometer-outline' },
  { key: 'points', icon: 'infinite-outline' },
] as const;
const MIN_COVER_HEIGHT = 200;

export function EndlessSetupScreen({ navigation }: RootScreenProps<'EndlessSetup'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { endlessBestM } = useSettings();

  return (
    <ScrollPage
      title={t('common.mode.endless')}
      onBack={navigation.goBack}
      footer={
        <StartBar
          title={endlessBestM > 0 ? formatDistance(endlessBestM, language) : t('play.endless.noRecord')}
          detail={t('play.endless.bestDistance')}
          onStart={() => navigation.navigate('Drive', { request: { mode: 'endless' } })}
        />
      }
    >
      <PageTitle title={t('common.mode.endless')} />
      <Image source={ENDLESS_COVER} contentPosition="bottom" style={styles.cover} />
      <FactList
        facts={RULES.map(({ key, icon }) => ({
          icon,
          title: t(`play.endless.${key}Title`),
          description: t(`play.endless.${key}Description`),
        }))}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    minHeight: MIN_COVER_HEIGHT,
    marginBottom: spacing.lg,
    borderRadius: radius.mainCard,
    backgroundColor: colors.panel,
  },
});
