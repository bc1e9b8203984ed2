import { getLevel } from '../content/levels';
import { createEndlessRoad } from './generators/endlessRoad';
import { createPracticeRoad } from './generators/practiceRoad';
import { createLevelRoad } from './levelRoad';
import { createRetryRoad } from './retryRoad';
import type { Road, RunRequest } from './types';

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
