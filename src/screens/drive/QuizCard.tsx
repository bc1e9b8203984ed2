import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnswerCard, type AnswerState } from '../../components/AnswerCard';
import { Reveal } from '../../components/Reveal';
import { SignImage } from '../../components/SignImage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getOneLineMeaning, getSign } from '../../content/signs';
import type { QuizAnswer } from '../../simulation/types';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { HudText } from './HudText';
import { QuizTimer } from './QuizTimer';
import { useHud, useHudColors, useSession } from './sessionContext';
import { TouchButton } from './TouchButton';

const COLUMN_COUNT = 2;
const ENTRY_OFFSET_Y = 48;
/** Scales with the screen, so that the road stays visible above the card. */
const SIGN_HEIGHT_RATIO = 0.065;

export function QuizCard() {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const quiz = useHud('quiz');
  const { surface } = useHudColors();
  if (!quiz) return null;

  return (
    <Reveal
      key={quiz.signId}
      offsetY={ENTRY_OFFSET_Y}
      onLayout={({ nativeEvent }) => session.setQuizCardHeight(nativeEvent.layout.height + insets.bottom)}
      style={[styles.card, { backgroundColor: surface }]}
    >
      <View style={styles.heading}>{quiz.answer ? <Feedback answer={quiz.answer} /> : <Question />}</View>
      {chunk(quiz.optionSignIds, COLUMN_COUNT).map((signIds) => (
        <View key={signIds[0]} style={styles.row}>
          {signIds.map((signId) => (
            <Option key={signId} signId={signId} state={getAnswerState(signId, quiz.answer)} />
          ))}
        </View>
      ))}
    </Reveal>
  );
}

function getAnswerState(optionSignId: string, answer: QuizAnswer | null): AnswerState {
  if (optionSignId === answer?.signId) return 'correct';
  return optionSignId === answer?.chosenSignId ? 'wrong' : 'idle';
}

function Question() {
  const { t } = useTranslation();
  const question = t('drive.quiz.question');
  useAnnouncement(question);

  return (
    <>
      <HudText role="heading" variant="section" style={styles.flexible}>
        {question}
      </HudText>
      <QuizTimer />
    </>
  );
}

function Feedback({ answer: { signId, chosenSignId, isCorrect } }: { answer: QuizAnswer }) {
  const { t } = useTranslation();
  const sign = getSign(signId);
  const failure = chosenSignId === null ? 'timeout' : 'wrong';
  const verdict = isCorrect ? t('drive.quiz.correct') : t(`drive.quiz.${failure}`, { code: sign.code });
  useAnnouncement(verdict);

  return (
    <View style={styles.flexible}>
      <HudText role="heading" variant="section">
        {verdict}
      </HudText>
      {!isCorrect && <HudText variant="secondary">{getOneLineMeaning(sign)}</HudText>}
    </View>
  );
}

function Option({ signId, state }: { signId: string; state: AnswerState }) {
  const session = useSession();
  const { height } = useSafeAreaFrame();
  const { shortNameVi } = getSign(signId);

  return (
    <TouchButton label={shortNameVi} onPress={() => session.chooseQuizOption(signId)} style={styles.flexible}>
      <AnswerCard state={state} style={styles.option}>
        <SignImage signId={signId} height={height * SIGN_HEIGHT_RATIO} width="70%" />
        <HudText variant="footnote" color={colors.text} isCentered style={styles.optionName}>
          {shortNameVi}
        </HudText>
      </AnswerCard>
    </TouchButton>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    position: 'absolute',
    left: -spacing.xs,
    right: -spacing.xs,
    bottom: -spacing.xs,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.mainCard,
  },
  heading: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginBottom: spacing.xxs,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  option: { alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xs, padding: spacing.sm },
  optionName: { alignSelf: 'stretch' },
});
