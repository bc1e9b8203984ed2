import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { colors } from '../../theme';

const MAX_STAR_COUNT = 3;
const STAR_SIZE = 14;

export function Stars({ count }: { count: number }) {
  return (
    <View style={styles.row}>
      {range(MAX_STAR_COUNT).map((index) => (
        <Icon key={index} name="star" size={STAR_SIZE} color={index < count ? colors.text : colors.outline} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
