import chunk from 'lodash/chunk';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Fade } from './Fade';

const THUMB_INSET = 3;

/** Fills the page's width. When the labels need more, the second half of the segments wraps to a second row. */
export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  const halves = chunk(values, Math.ceil(values.length / 2));

  function renderSegment(value: Value) {
    const isSelected = value === selectedValue;
    return (
      <Pressable
        key={value}
        role="radio"
        aria-label={getLabel(value)}
        aria-checked={isSelected}
        onPress={() => onSelect(value)}
        style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
      >
        <Fade isVisible={isSelected} style={styles.thumb} />
        <AppText variant="footnoteStrong" color={isSelected ? 'text' : 'textSecondary'} numberOfLines={1}>
          {getLabel(value)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles.track]}>
      {halves.map((half) => (
        <View key={half[0]} style={[styles.row, { flexGrow: half.length }]}>
          {half.map(renderSegment)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: sizes.touchTarget / 2, backgroundColor: colors.control },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: THUMB_INSET + spacing.xs,
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: colors.divider },
  thumb: {
    ...shadows.thumb,
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
