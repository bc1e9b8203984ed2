import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FullBleed } from '../../components/FullBleed';
import { Illustration } from '../../components/Illustration';
import { Reveal } from '../../components/Reveal';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { getSign } from '../../content/signs';
import { useSetSignsLearned } from '../../hooks/mutations/useSetSignsLearned';
import { useSignProgress } from '../../hooks/queries/useSignProgress';
import { isReadyToMarkLearned } from '../../learning/signProgress';
import { HandbookRow } from '../handbook/HandbookRow';

const TROPHY_MIN_CORRECT_RATIO = 0.8;

export interface ReviewAnswer {
  signId: string;
  chosenSignId: string;
}

export function SummaryPage({ answers, onClose }: { answers: ReviewAnswer[]; onClose: () => void }) {
  const { t } = useTranslation();
  const progressById = useSignProgress();
  const setSignsLearned = useSetSignsLearned();
  const [correctAnswers, wrongAnswers] = partition(
    answers,
    (answer) => answer.chosenSignId === answer.signId,
  );
  // Signs marked here stay in their section, where they gain a check mark.
  const markedIds = setSignsLearned.variables?.signIds ?? [];
  const [wellKnownAnswers, otherCorrectAnswers] = partition(
    correctAnswers,
    ({ signId }) => markedIds.includes(signId) || isReadyToMarkLearned(progressById[signId]),
  );
  const wellKnownIds = wellKnownAnswers.map(({ signId }) => signId);
  const canMarkLearned = wellKnownIds.length > 0 && !setSignsLearned.isSuccess;
  const score = t('review.score', { correctCount: correctAnswers.length, questionCount: answers.length });

  const footer = (
    <ButtonRow>
      <Button variant={canMarkLearned ? 'secondary' : 'accent'} label={t('review.done')} onPress={onClose} />
      {canMarkLearned && (
        <Button
          variant="accent"
          label={t('review.markLearned', { count: wellKnownIds.length })}
          onPress={() => setSignsLearned.mutate({ signIds: wellKnownIds, learned: true })}
        />
      )}
    </ButtonRow>
  );

  return (
    <ScrollPage title={score} onClose={onClose} footer={footer}>
      <Reveal>
        <Illustration
          name={correctAnswers.length / answers.length >= TROPHY_MIN_CORRECT_RATIO ? 'trophy' : 'signposts'}
        />
        <AppText role="heading" variant="title" isCentered>
          {score}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {wrongAnswers.length === 0 ? t('review.perfectMessage') : t('review.wrongMessage')}
        </AppText>
      </Reveal>
      <AnswerSection title={t('review.wellKnownTitle')} answers={wellKnownAnswers} />
      <AnswerSection title={t('review.wrongTitle')} answers={wrongAnswers} />
      <AnswerSection title={t('review.correctTitle')} answers={otherCorrectAnswers} />
    </ScrollPage>
  );
}

function AnswerSection({ title, answers }: { title: string; answers: ReviewAnswer[] }) {
  const progressById = useSignProgress();
  if (answers.length === 0) return null;

  return (
    <Section title={title}>
      <FullBleed>
        {answers.map(({ signId }) => (
          <HandbookRow key={signId} sign={getSign(signId)} isLearned={progressById[signId].learned} />
        ))}
      </FullBleed>
    </Section>
  );
}
