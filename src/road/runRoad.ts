import { getLevel } from '../content/levels';
import { createLevelRoad } from './levelRoad';
import { appendScenario, createRoad, finishRoad } from './road';
import { createRequest } from './scenarios/scenario';
import type { Road, RunRequest, SituationSpec } from './types';

function createRetryRoad({ request, isNight, seed, ...conditions }: SituationSpec): Road {
  const road = createRoad(conditions, { isNight });
  appendScenario(road, createRequest('start', { signId: 'p127' }), seed);
  appendScenario(road, { ...request, quiz: false }, seed);
  finishRoad(road);
  return road;
}

export function createRunRoad(request: RunRequest, seed: number): Road {
  if (request.mode === 'level') return createLevelRoad(getLevel(request.levelId), seed);
  if (request.mode === 'retry') return createRetryRoad(request.situation);
  throw new RangeError(`request.mode must be level or retry, received ${request.mode}`);
}
