import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Fade } from '../../components/Fade';
import { HomeBarSpacer } from '../../components/HomeBarSpacer';
import { IconButton } from '../../components/IconButton';
import { PageFrame } from '../../components/PageFrame';
import { ProgressBar } from '../../components/ProgressBar';
import { Reveal } from '../../components/Reveal';
import { SignImage } from '../../components/SignImage';
import { SignPanel } from '../../components/SignPanel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsScrolled } from '../../components/useIsScrolled';
import { getOneLineMeaning, getSign } from '../../content/signs';
import type { ReviewQuestion } from '../../learning/reviewSession';
import { colors, radius, spacing } from '../../theme';
import { AnswerExplanation } from './AnswerExplanation';
import { ReviewOptions } from './ReviewOptions';

interface QuestionPageProps {
  question: ReviewQuestion;
  questionNumber: number;
  questionCount: number;
  /** Null until the question is answered. */
  chosenSignId: string | null;
  onAnswer: (signId: string) => void;
  onNext: () => void;
  onClose: () => void;
}

export function QuestionPage(props: QuestionPageProps) {
  const { question, questionNumber, questionCount, chosenSignId, onAnswer, onNext, onClose } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { isScrolled, scrollProps } = useIsScrolled();
  const isAnswered = chosenSignId !== null;
  const progressLabel = t('review.progress', { questionNumber, questionCount });
  const nextLabel = questionNumber === questionCount ? t('review.showSummary') : t('review.next');
  useAnnouncement(progressLabel);

  function revealExplanation() {
    if (isAnswered) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <PageFrame footer={isAnswered && <Button variant="accent" label={nextLabel} onPress={onNext} />}>
      <View style={styles.header}>
        <View style={styles.progressBar}>
          <ProgressBar label={progressLabel} value={questionNumber} max={questionCount} />
        </View>
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isTabular
        >
          {questionNumber}/{questionCount}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <Fade isVisible={isScrolled}>
        <Divider />
      </Fade>
      <ScrollView {...scrollProps} ref={scrollViewRef} onContentSizeChange={revealExplanation}>
        <Reveal style={styles.content}>
          <AppText role="heading" variant="statistic">
            {t(`review.prompt.${question.kind}`)}
          </AppText>
          <QuestionSubject question={question} />
          <ReviewOptions question={question} chosenSignId={chosenSignId} onAnswer={onAnswer} />
          {isAnswered && <AnswerExplanation question={question} chosenSignId={chosenSignId} />}
        </Reveal>
        {!isAnswered && <HomeBarSpacer />}
      </ScrollView>
    </PageFrame>
  );
}

/** A screen reader cannot see a picture, so it hears the meaning in both kinds of question. */
function QuestionSubject({ question: { kind, signId } }: { question: ReviewQuestion }) {
  const meaning = getOneLineMeaning(getSign(signId));

  return kind === 'pictureToName' ? (
    <SignPanel>
      <SignImage signId={signId} height="100%" label={meaning} />
    </SignPanel>
  ) : (
    <View style={styles.meaning}>
      <AppText>{meaning}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.page, paddingRight: spacing.sm },
  progressBar: { flex: 1, marginRight: spacing.md },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  meaning: { padding: spacing.xl, borderRadius: radius.mainCard, backgroundColor: colors.panel },
});
