import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Fact {
  icon: IconName;
  title: string;
  description: string;
}

export function FactList({ facts }: { facts: Fact[] }) {
  return facts.map(({ icon, title, description }) => (
    <View key={title} accessible style={styles.fact}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
