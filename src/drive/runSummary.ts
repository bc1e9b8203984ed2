import sortBy from 'lodash/sortBy';

import { getFineRule } from '../content/fineRules';
import type { RunRequest } from '../road/types';
import { getStars } from '../simulation/scoring';
import type { QuizAnswer, RunOutcome, Simulation } from '../simulation/types';
import { getFront } from '../simulation/vehicle';
import type { MistakeRecord } from '../storage/types';

/** `id` is that of the saved mistake, where there is one. */
export type ViolationSummary = Pick<
  MistakeRecord,
  'id' | 'fineRuleId' | 'signId' | 'signVariant' | 'speedKmh' | 'limitKmh'
>;

export interface SignSummary {
  signId: string;
  /** Null where the sign was not asked about. */
  verdict: 'wrong' | 'correct' | null;
}

/** Everything that Result shows. It comes from memory, so Result is complete even when saving failed. */
export interface RunSummary {
  runId: string;
  request: RunRequest;
  outcome: RunOutcome | 'quit';
  pointsLeft: number;
  stars: number;
  timeSec: number;
  distanceM: number;
  quizAsked: number;
  quizCorrect: number;
  /** Finished without a violation, which also passes a retry. */
  violationFree: boolean;
  isNewRecord: boolean;
  violations: ViolationSummary[];
  /** Wrongly answered signs first, then in the order met. */
  signs: SignSummary[];
}

interface RunLog extends Pick<RunSummary, 'runId' | 'request' | 'violations'> {
  passedSignIds: string[];
  endlessBestM: number;
}

export function summarizeRun(
  simulation: Simulation,
  { passedSignIds, endlessBestM, ...run }: RunLog,
): RunSummary {
  const { answers, outcome } = simulation;
  const distanceM = Math.floor(getFront(simulation.car));
  const signs = passedSignIds.map((signId) => ({ signId, verdict: getVerdict(signId, answers) }));

  return {
    ...run,
    outcome: outcome ?? 'quit',
    pointsLeft: simulation.points,
    stars: getStars(simulation),
    timeSec: Math.floor(Math.min(simulation.elapsedSec, simulation.timeLimitSec ?? Infinity)),
    distanceM,
    quizAsked: answers.length,
    quizCorrect: answers.filter(({ isCorrect }) => isCorrect).length,
    violationFree: outcome === 'finished' && run.violations.length === 0,
    isNewRecord: run.request.mode === 'endless' && distanceM > endlessBestM,
    signs: sortBy(signs, ({ verdict }) => verdict !== 'wrong'),
  };
}

export function hasSuspension(violations: { fineRuleId: string }[]): boolean {
  return violations.some(({ fineRuleId }) => getFineRule(fineRuleId).licenceSuspensionMonths !== null);
}

function getVerdict(signId: string, answers: QuizAnswer[]): SignSummary['verdict'] {
  const signAnswers = answers.filter((answer) => answer.signId === signId);
  if (signAnswers.length === 0) return null;
  return signAnswers.every(({ isCorrect }) => isCorrect) ? 'correct' : 'wrong';
}
