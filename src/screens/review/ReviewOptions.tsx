import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnswerCard, type AnswerState } from '../../components/AnswerCard';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { SignImage } from '../../components/SignImage';
import { getSign } from '../../content/signs';
import type { ReviewQuestion } from '../../learning/reviewSession';
import { spacing } from '../../theme';

const COLUMN_COUNTS = { pictureToName: 1, meaningToPicture: 2 };
const IMAGE_WINDOW_HEIGHT_RATIO = 0.12;

interface ReviewOptionsProps {
  question: ReviewQuestion;
  chosenSignId: string | null;
  onAnswer: (signId: string) => void;
}

export function ReviewOptions({ question, chosenSignId, onAnswer }: ReviewOptionsProps) {
  const { t } = useTranslation();
  const imageHeight = Math.round(useWindowDimensions().height * IMAGE_WINDOW_HEIGHT_RATIO);

  function getState(optionId: string): AnswerState {
    if (chosenSignId !== null && optionId === question.signId) return 'correct';
    return optionId === chosenSignId ? 'wrong' : 'idle';
  }

  function renderOption(optionId: string) {
    const state = getState(optionId);
    const name = getSign(optionId).shortNameVi;
    return (
      <PressableScale
        key={optionId}
        aria-label={state === 'idle' ? name : `${name}, ${t(`review.optionState.${state}`)}`}
        disabled={chosenSignId !== null}
        onPress={() => onAnswer(optionId)}
        style={styles.option}
      >
        {question.kind === 'pictureToName' ? (
          <AnswerCard state={state} isRow style={styles.nameCard}>
            <AppText>{name}</AppText>
          </AnswerCard>
        ) : (
          <AnswerCard state={state} style={styles.pictureCard}>
            <SignImage signId={optionId} width="100%" height={imageHeight} />
          </AnswerCard>
        )}
      </PressableScale>
    );
  }

  return (
    <View role="list" style={styles.options}>
      {chunk(question.optionIds, COLUMN_COUNTS[question.kind]).map((optionIds) => (
        <View key={optionIds[0]} style={styles.row}>
          {optionIds.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1 },
  nameCard: { paddingLeft: spacing.lg, paddingRight: spacing.section + spacing.sm },
  pictureCard: { padding: spacing.xl },
});
