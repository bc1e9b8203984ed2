import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { getLevel } from '../../content/levels';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatDistance } from '../../i18n/formatters';
import { spacing } from '../../theme';

/** How close to the finish a level ended. */
export function RouteProgress({ levelId, distanceM }: { levelId: number; distanceM: number }) {
  const { t } = useTranslation();
  const { lengthM } = getLevel(levelId);
  const distance = formatDistance(lengthM - distanceM, useLanguage());

  return (
    <Section title={t('result.distanceToFinish', { distance })}>
      <View style={styles.route}>
        <Icon name="car-sport-outline" />
        <View style={styles.bar}>
          <ProgressBar label={t('result.statistic.distance')} value={distanceM} max={lengthM} />
        </View>
        <Icon name="flag-outline" />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
