import { getLevel } from '../content/levels';
import { createEndlessRoad } from './generators/endlessRoad';
import { createPracticeRoad } from './generators/practiceRoad';
import { createLevelRoad } from './levelRoad';
import { appendScenario, createRoad, finishRoad } from './road';
import { createRequest } from './scenarios/scenario';
import type { Road, RunRequest, SituationSpec } from './types';

function createRetryRoad({ request, isNight, seed, ...conditions }: SituationSpec): Road {
  const road = createRoad(conditions, { isNight });
  appendScenario(road, createRequest('start', { variant: 'areaSign' }), seed);
  // A mistake on the last stretch of a run is retried on plain road, or there would be two finish lines.
  const retried = request.scenario === 'finish' ? createRequest('openRoad') : request;
  appendScenario(road, { ...retried, quiz: false }, seed);
  finishRoad(road);
  return road;
}

export function createRunRoad(request: RunRequest, seed: number): Road {
  switch (request.mode) {
    case 'level':
      return createLevelRoad(getLevel(request.levelId), seed);
    case 'practice':
      return createPracticeRoad(request, seed);
    case 'endless':
      return createEndlessRoad(seed);
    case 'retry':
      return createRetryRoad(request.situation);
  }
}
