import type { Level, RoadEvent, Segment } from '../content/levelTypes';
import { createRandom, createSeed } from '../content/random';
import { appendScenario, createRoad, finishRoad, previewScenario } from './road';
import { createRequest } from './scenarios/scenario';
import { appendTransition } from './transition';
import type { Road, RoadConditions, Situation } from './types';

export function getSegmentConditions(level: Level, segment: Segment): RoadConditions {
  const { setting = level.setting, lanes, speedMax, speedMin } = segment;
  return { setting, lanes, speedMax, speedMin };
}

/** Returns the road up to route distance 0. */
export function createLevelStart(level: Level): Road {
  return createRoad(getSegmentConditions(level, level.segments[0]), {
    isNight: level.flags.includes('night'),
  });
}

/** Pads `road` with plain road, so that the anchor of the event's situation falls on `atM`. */
export function appendEvent(road: Road, { atM, type, ...request }: RoadEvent, seed: number): Situation {
  const minAtM = previewScenario(road, request, seed).anchorM;
  if (atM < minAtM) {
    throw new RangeError(
      `atM of the ${type} event ${request.scenario} must be at least ${minAtM}, received ${atM}`,
    );
  }
  if (atM > minAtM) appendScenario(road, createRequest('openRoad', { value: atM - minAtM }), seed);
  return appendScenario(road, request, seed);
}

export function createLevelRoad(level: Level, seed: number): Road {
  const random = createRandom(seed);
  const road = createLevelStart(level);
  for (const segment of level.segments) {
    for (const event of segment.events) {
      appendTransition(road, getSegmentConditions(level, segment));
      appendEvent(road, event, createSeed(random));
    }
  }
  finishRoad(road);
  return road;
}
