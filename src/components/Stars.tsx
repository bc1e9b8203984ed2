import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { Icon } from './Icon';

const MAX_STAR_COUNT = 3;
const STAR_SIZE = 14;

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View role="img" aria-label={t('common.starCount', { count })} style={styles.row}>
      {range(MAX_STAR_COUNT).map((index) => (
        <Icon key={index} name="star" size={STAR_SIZE} color={index < count ? colors.text : colors.outline} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
