import { createRandom } from '../content/random';
import { createReviewQuestions, type ReviewQuestion } from '../learning/reviewSession';
import { useSignProgress } from './queries/useSignProgress';
import { useServices } from './useServices';

/** Returns a function that draws the questions of a new review session; none if nothing is due or new. */
export function useCreateReviewQuestions(): () => ReviewQuestion[] {
  const { clock, createSeed } = useServices();
  const progressById = useSignProgress();
  return () =>
    createReviewQuestions({ progressById, nowMs: clock.getNowMs(), random: createRandom(createSeed()) });
}
