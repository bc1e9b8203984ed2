import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { LEVELS } from '../../content/levels';
import type { RunSummary } from '../../drive/runSummary';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RunRequest } from '../../road/types';

interface ResultActionsProps {
  summary: RunSummary;
  onStartRun: (request: RunRequest) => void;
  onClose: () => void;
}

export function ResultActions({ summary, onStartRun, onClose }: ResultActionsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { runId, request, outcome, violations, violationFree } = summary;
  const isPassed = request.mode === 'retry' ? violationFree : outcome === 'finished';

  const retry = { label: t('result.retry'), onPress: () => onStartRun(request) };
  const review = {
    label: t('result.reviewMistakes'),
    onPress: () => navigation.navigate('RunMistakes', { runId }),
  };
  const proceed =
    request.mode === 'level' && request.levelId < LEVELS.length
      ? {
          label: t('result.nextLevel'),
          onPress: () => onStartRun({ mode: 'level', levelId: request.levelId + 1 }),
        }
      : { label: t('result.done'), onPress: onClose };
  const hasMistakes = request.mode !== 'retry' && violations.length > 0;
  const hasThreeButtons = hasMistakes && isPassed;
  const mainButton = <Button variant="accent" {...(isPassed ? proceed : retry)} />;

  return (
    <>
      {hasThreeButtons && mainButton}
      <ButtonRow>
        {hasMistakes && <Button variant="secondary" {...review} />}
        {isPassed && <Button variant="secondary" {...retry} />}
        {!hasThreeButtons && mainButton}
      </ButtonRow>
    </>
  );
}
