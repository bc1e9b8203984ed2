import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Icon } from './Icon';

export type AnswerState = 'idle' | 'correct' | 'wrong';

const VERDICT_STYLES = {
  correct: { icon: 'checkmark-circle', fill: colors.accentSoft, outline: colors.onAccent },
  wrong: { icon: 'close-circle', fill: colors.dangerSoft, outline: colors.danger },
} as const;
const MARK_SIZE = 20;

interface AnswerCardProps {
  state: AnswerState;
  /** Centres the mark vertically, for an option that is one line of text. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The look of a quiz option. Its parent handles the touch. */
export function AnswerCard({ state, isRow, style, children }: AnswerCardProps) {
  const verdict = state === 'idle' ? null : VERDICT_STYLES[state];

  return (
    <View
      style={[styles.card, verdict && { backgroundColor: verdict.fill, borderColor: verdict.outline }, style]}
    >
      {children}
      {verdict && (
        <View style={isRow ? styles.rowMark : styles.cornerMark}>
          <Icon name={verdict.icon} size={MARK_SIZE} color={verdict.outline} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  rowMark: { position: 'absolute', right: spacing.md },
  cornerMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
