import type { Level, RoadEvent } from '../content/levelTypes';
import { createRandom, createSeed } from '../content/random';
import { appendScenario, createRoad, finishRoad, getLastSituation, previewScenario } from './road';
import { createRequest } from './scenarios/scenario';
import type { Road } from './types';

export function createLevelStart({ setting, flags, segments: [{ lanes, speedMax, speedMin }] }: Level): Road {
  return createRoad({ setting, lanes, speedMax, speedMin }, { isNight: flags.includes('night') });
}

export function appendTransition(road: Road, { speedMax }: { speedMax: number }): void {
  if (getLastSituation(road).endProfile.limit.maxKmh === speedMax) return;
  appendScenario(road, createRequest('speedLimit', { value: speedMax }), 0);
}

/** Pads `road` so that the anchor of the event's situation falls on `atM`. */
export function appendEvent(road: Road, { atM, type, ...request }: RoadEvent, seed: number): void {
  const minAtM = previewScenario(road, request, seed).anchorM;
  if (atM < minAtM) {
    throw new RangeError(
      `atM of the ${type} event ${request.scenario} must be at least ${minAtM}, received ${atM}`,
    );
  }
  if (atM > minAtM) appendScenario(road, createRequest('openRoad', { value: atM - minAtM }), seed);
  appendScenario(road, request, seed);
}

export function createLevelRoad(level: Level, seed: number): Road {
  const random = createRandom(seed);
  const road = createLevelStart(level);
  for (const segment of level.segments) {
    for (const event of segment.events) {
      appendTransition(road, segment);
      appendEvent(road, event, createSeed(random));
    }
  }
  finishRoad(road);
  return road;
}
