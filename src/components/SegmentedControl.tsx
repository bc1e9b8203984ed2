import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Fade } from './Fade';

const THUMB_INSET = 3;

/** Fills the page's width, and scrolls past the page margins when its labels need more. */
export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  const scrollViewRef = useRef<ScrollView>(null);

  function selectSegment(index: number) {
    if (index > values.length / 2) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
    onSelect(values[index]);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {values.map((value, index) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={getLabel(value)}
              aria-checked={isSelected}
              onPress={() => selectSegment(index)}
              style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
            >
              <Fade isVisible={isSelected} style={styles.thumb} />
              <AppText
                variant="footnoteStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {getLabel(value)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.page },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.page },
  track: { flexGrow: 1, flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.control },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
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
