import type { ScenarioRequest } from '../../content/levelTypes';
import { createRandom, createSeed, pickItem, type Random, shuffleItems } from '../../content/random';
import { SIGNS } from '../../content/signs';
import type { Setting } from '../../content/types';
import { appendScenario, createRoad, getLastSituation } from '../road';
import { getScenario, getSignScenarioName } from '../scenarios';
import { createRequest, type RoadFit } from '../scenarios/scenario';
import { getTransitionRequest } from '../transition';
import type { Road, RoadConditions } from '../types';
import { getStage } from './endlessStages';
import { createSignRequest, fitConditions, getRoadFit, getSignFit } from './signPlan';

const QUESTION_SHARE = 0.4;
const LIMITED_SHARE = 0.5;
const INTERLUDE_SHARE = 0.2;
// What gives each setting its character between the signs.
const INTERLUDES: Record<Setting, string> = {
  city: 'trafficLight',
  suburb: 'trafficLight',
  rural: 'openRoad',
  mountain: 'openRoad',
  expressway: 'openRoad',
};

interface QueuedSign {
  signId: string;
  fit: Required<RoadFit>;
}

interface Plan {
  request: ScenarioRequest;
  conditions: RoadConditions;
}

/** The signs of a change of setting are left out: `featureTransition` shows them where the stage changes. */
function createSignQueue(random: Random): QueuedSign[] {
  const signs = SIGNS.filter(({ id }) => !getScenario(getSignScenarioName(id)).changesSetting);
  return shuffleItems(random, signs).map(({ id }) => ({ signId: id, fit: getSignFit(id) }));
}

/** Moves the first sign that suits `setting` to the end of `queue`, and returns its request. */
function takeSignRequest(queue: QueuedSign[], setting: Setting, random: Random): ScenarioRequest {
  const index = queue.findIndex(({ fit }) => fit.settings.includes(setting));
  const [sign] = queue.splice(index, 1);
  queue.push(sign);
  const request = createSignRequest(sign.signId, random);
  const { decoySignId } = getScenario(request.scenario).signs[sign.signId];
  const variant = request.requiredAction === 'slow' && random() < LIMITED_SHARE ? 'limited' : undefined;
  return { ...request, decoySignId, variant, quiz: random() < QUESTION_SHARE };
}

function createPlan(road: Road, queue: QueuedSign[], random: Random): Plan {
  const { endM, endProfile, spec } = getLastSituation(road);
  const stage = getStage(endM);
  const isInterlude = spec.request.signId !== null && random() < INTERLUDE_SHARE;
  const request = isInterlude
    ? createRequest(INTERLUDES[stage.setting])
    : takeSignRequest(queue, stage.setting, random);
  const lanes = isInterlude || endProfile.setting !== stage.setting ? stage.lanes : endProfile.lanes;
  return { request, conditions: fitConditions(getRoadFit(request), { ...stage, lanes }) };
}

function featureTransition(request: ScenarioRequest, random: Random): ScenarioRequest {
  const { changesSetting, signs } = getScenario(request.scenario);
  if (!changesSetting) return request;
  return { ...request, signId: pickItem(random, Object.keys(signs)), quiz: random() < QUESTION_SHARE };
}

export function createEndlessRoad(seed: number): Road {
  const random = createRandom(seed);
  const queue = createSignQueue(random);
  const road = createRoad({ ...getStage(0), speedMin: null });
  appendScenario(road, createRequest('start'), seed);

  let plan: Plan | null = null;
  // One situation a call, because the call shares a frame with the simulation and the drawing.
  road.extend = () => {
    plan ??= createPlan(road, queue, random);
    const transition = getTransitionRequest(getLastSituation(road).endProfile, plan.conditions);
    appendScenario(
      road,
      transition ? featureTransition(transition, random) : plan.request,
      createSeed(random),
    );
    if (!transition) plan = null;
  };
  return road;
}
