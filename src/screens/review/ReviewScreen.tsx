import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollPage } from '../../components/ScrollPage';
import { useRecordAnswer } from '../../hooks/mutations/useRecordAnswer';
import { useCreateReviewQuestions } from '../../hooks/useCreateReviewQuestions';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionPage } from './QuestionPage';
import { SummaryPage, type ReviewAnswer } from './SummaryPage';

export function ReviewScreen({ navigation }: RootScreenProps<'Review'>) {
  const { t } = useTranslation();
  const recordAnswer = useRecordAnswer();
  const [questions] = useState(useCreateReviewQuestions());
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);

  function submitAnswer(chosenSignId: string) {
    const answer = { signId: questions[questionIndex].signId, chosenSignId };
    setAnswers([...answers, answer]);
    recordAnswer.mutate(answer);
  }

  if (questions.length === 0) {
    return (
      <ScrollPage title={t('review.title')} onClose={navigation.goBack}>
        <EmptyState
          illustration="greenLight"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
          action={{ label: t('review.done'), onPress: navigation.goBack }}
        />
      </ScrollPage>
    );
  }
  if (questionIndex === questions.length)
    return <SummaryPage answers={answers} onClose={navigation.goBack} />;

  return (
    <QuestionPage
      key={questionIndex}
      question={questions[questionIndex]}
      questionNumber={questionIndex + 1}
      questionCount={questions.length}
      chosenSignId={answers[questionIndex]?.chosenSignId ?? null}
      onAnswer={submitAnswer}
      onNext={() => setQuestionIndex(questionIndex + 1)}
      onClose={navigation.goBack}
    />
  );
}
