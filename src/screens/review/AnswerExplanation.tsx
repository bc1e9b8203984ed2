import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Reveal } from '../../components/Reveal';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getLookAlikes } from '../../content/lookAlikes';
import { getOneLineMeaning, getSign } from '../../content/signs';
import type { ReviewQuestion } from '../../learning/reviewSession';
import { spacing } from '../../theme';

interface AnswerExplanationProps {
  question: ReviewQuestion;
  chosenSignId: string;
}

export function AnswerExplanation({ question, chosenSignId }: AnswerExplanationProps) {
  const { t } = useTranslation();
  const { code, shortNameVi } = getSign(question.signId);
  const isCorrect = chosenSignId === question.signId;
  const verdict = isCorrect ? t('review.verdict.correct') : t('review.verdict.wrong');
  const explanation = getExplanation(question, chosenSignId);
  useAnnouncement(`${verdict}. ${shortNameVi}. ${explanation}`);

  return (
    <Reveal accessible style={styles.container}>
      <AppText variant="section" color={isCorrect ? 'onAccent' : 'danger'}>
        {verdict}
      </AppText>
      <AppText variant="labelStrong">
        {code} · {shortNameVi}
      </AppText>
      <AppText variant="secondary">{explanation}</AppText>
    </Reveal>
  );
}

/** The difference from a chosen look-alike; otherwise whatever the question has not already shown. */
function getExplanation({ signId, kind }: ReviewQuestion, chosenSignId: string): string {
  const chosenLookAlike = getLookAlikes(signId).find(({ sign }) => sign.id === chosenSignId);
  if (chosenLookAlike) return chosenLookAlike.differenceVi;
  const sign = getSign(signId);
  return kind === 'pictureToName' ? getOneLineMeaning(sign) : sign.responseVi;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
});
