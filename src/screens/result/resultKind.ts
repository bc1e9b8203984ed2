import { hasSuspension, type RunSummary } from '../../drive/runSummary';

export type ResultKind = ReturnType<typeof getResultKind>;

/** Selects Result's title, message and picture. */
export function getResultKind(summary: RunSummary) {
  const { request, outcome, stars, violations, violationFree, quizAsked, quizCorrect } = summary;
  if (request.mode === 'retry') return violationFree ? 'retryPassed' : 'retryFailed';
  if (hasSuspension(violations)) return 'suspended';
  if (outcome !== 'finished') return outcome;
  if (request.mode === 'practice') return quizCorrect === quizAsked ? 'practicedAllCorrect' : 'practiced';
  return stars === 3 ? 'threeStars' : 'finished';
}
