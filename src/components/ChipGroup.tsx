import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

export function ChipGroup<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
