import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Fade } from './Fade';

const THUMB_INSET = 3;

/** Fills the page's width, and wraps to another row when its labels need more. */
export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  // It holds the labels and not a flag, because those of another language may fit.
  const [wrappedLabels, setWrappedLabels] = useState<string | null>(null);
  const labels = values.map(getLabel).join();

  function detectWrap({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.y > 0) setWrappedLabels(labels);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={isSelected}
            onLayout={detectWrap}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              labels === wrappedLabels && styles.wrappedSegment,
              pressed && styles.pressed,
            ]}
          >
            <Fade isVisible={isSelected} style={styles.thumb} />
            <AppText variant="footnoteStrong" color={isSelected ? 'text' : 'textSecondary'} numberOfLines={1}>
              {getLabel(value)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: THUMB_INSET + spacing.xs,
    borderRadius: radius.round,
  },
  // More than a quarter, so that five segments wrap as three and two, not as four and one.
  wrappedSegment: { minWidth: '26%' },
  pressed: { backgroundColor: colors.divider },
  thumb: {
    ...shadows.thumb,
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
