import type { ScenarioRequest } from '../content/levelTypes';
import { createCrossSection } from './crossSection';
import { createRequest } from './scenarios/scenario';
import type { RoadProfile } from './sectionTypes';
import { buildSituation } from './situation';
import { createSpeedFace, getDefaultLimit } from './speedLimits';
import type { Road, RoadConditions, Situation } from './types';

// The camera trails the car, which starts at route distance 0.
const BEHIND_START_M = 54;

export function createProfile({
  setting,
  lanes,
  speedMax,
  speedMin,
  limitSign,
}: RoadConditions): RoadProfile {
  const crossSection = createCrossSection(setting, lanes);
  const defaultLimit = getDefaultLimit(setting, crossSection);
  const isDefault = setting !== 'expressway' && speedMax === defaultLimit.maxKmh;
  const sign = limitSign ?? (isDefault ? defaultLimit.sign : createSpeedFace('p127', speedMax));
  return { ...crossSection, setting, limit: { maxKmh: speedMax, minKmh: speedMin, sign } };
}

type RoadOptions = Partial<Pick<Road, 'isNight' | 'asksEverySign'>>;

export function createRoadFromProfile(
  profile: RoadProfile,
  { isNight = false, asksEverySign = false }: RoadOptions = {},
): Road {
  const start = buildSituation({
    request: createRequest('openRoad', { value: BEHIND_START_M, variant: 'clear' }),
    startM: -BEHIND_START_M,
    profile,
    seed: 0,
    isNight,
    asksEverySign,
  });
  return { isNight, asksEverySign, situations: [start], finishM: null, extend: null };
}

export function createRoad(conditions: RoadConditions, options?: RoadOptions): Road {
  return createRoadFromProfile(createProfile(conditions), options);
}

export function getLastSituation(road: Road): Situation {
  return road.situations[road.situations.length - 1];
}

/** Builds the situation that would follow `road`, without appending it. */
export function previewScenario(road: Road, request: ScenarioRequest, seed: number): Situation {
  const { endM, endProfile } = getLastSituation(road);
  const { isNight, asksEverySign } = road;
  return buildSituation({ request, startM: endM, profile: endProfile, seed, isNight, asksEverySign });
}

export function appendSituation(road: Road, situation: Situation): void {
  const { sections } = getLastSituation(road);
  sections[sections.length - 1].next = situation.sections[0];
  road.situations.push(situation);
}

export function appendScenario(road: Road, request: ScenarioRequest, seed: number): Situation {
  const situation = previewScenario(road, request, seed);
  appendSituation(road, situation);
  return situation;
}

export function finishRoad(road: Road): void {
  road.finishM = appendScenario(road, createRequest('finish'), 0).anchorM;
  road.extend = null;
}
