import { getLevel } from '../content/levels';
import type { QuizHistory } from '../learning/quizOptions';
import { createRunRoad } from '../road/runRoad';
import type { RunRequest } from '../road/types';
import { createSimulation } from '../simulation/simulation';
import type { Simulation } from '../simulation/types';

export function createRunSimulation(
  request: RunRequest,
  seed: number,
  quizHistory: QuizHistory = {},
): Simulation {
  const timeLimitSec = request.mode === 'level' ? getLevel(request.levelId).timeLimitSec : null;
  return createSimulation({ road: createRunRoad(request, seed), seed, timeLimitSec, quizHistory });
}
