import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ChoiceProps } from '../../components/choice';
import { Icon, type IconName } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { sizes, spacing } from '../../theme';

interface ChoiceSettingProps<Value extends string | number> extends ChoiceProps<Value> {
  icon: IconName;
  action?: ReactNode;
}

export function ChoiceSetting<Value extends string | number>({
  icon,
  action,
  ...choiceProps
}: ChoiceSettingProps<Value>) {
  return (
    <View style={styles.setting}>
      <View style={styles.labelRow}>
        <Icon name={icon} />
        <AppText style={styles.label}>{choiceProps.label}</AppText>
        {action}
      </View>
      <SegmentedControl {...choiceProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  labelRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 },
});
