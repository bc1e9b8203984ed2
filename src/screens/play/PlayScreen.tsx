import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENDLESS_COVER } from '../../assets/covers';
import { Disclaimer } from '../../components/Disclaimer';
import { PageTitle } from '../../components/PageTitle';
import { Reveal } from '../../components/Reveal';
import { ScrollPage } from '../../components/ScrollPage';
import { SignImage } from '../../components/SignImage';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { usePracticeSignIds } from '../../hooks/queries/usePracticeSignIds';
import { useSettings } from '../../hooks/queries/useSettings';
import { formatDistance } from '../../i18n/formatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';
import { LevelsCard } from './LevelsCard';
import { ModeCard } from './ModeCard';

const PEDESTRIAN_CROSSING_SIGN_ID = 'w224';

export function PlayScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dueCount = usePracticeSignIds('due').length;
  const { endlessBestM } = useSettings();
  const distance = formatDistance(endlessBestM, useLanguage());

  return (
    <ScrollPage title={t('common.tab.play')}>
      <PageTitle title={t('common.tab.play')} />
      <View style={styles.cards}>
        <Reveal>
          <LevelsCard />
        </Reveal>
        <Reveal index={1}>
          <ModeCard
            title={t('common.mode.practice')}
            detail={dueCount > 0 ? t('play.dueCount', { count: dueCount }) : t('play.practiceHint')}
            image={<SignImage signId={PEDESTRIAN_CROSSING_SIGN_ID} height="72%" />}
            onPress={() => navigation.navigate('PracticeSetup')}
          />
        </Reveal>
        <Reveal index={2}>
          <ModeCard
            title={t('common.mode.endless')}
            detail={endlessBestM > 0 ? t('play.endlessBest', { distance }) : t('play.endlessHint')}
            image={<Image source={ENDLESS_COVER} style={StyleSheet.absoluteFill} />}
            onPress={() => navigation.navigate('EndlessSetup')}
          />
        </Reveal>
      </View>
      <Disclaimer />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
