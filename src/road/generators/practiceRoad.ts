import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { createRandom, createSeed } from '../../content/random';
import type { Setting } from '../../content/types';
import { appendScenario, createRoad, finishRoad, getLastSituation } from '../road';
import { getScenario, getSignScenarioName } from '../scenarios';
import { createRequest } from '../scenarios/scenario';
import type { RoadProfile } from '../sectionTypes';
import { isBuiltUp } from '../speedLimits';
import { appendTransition } from '../transition';
import type { Road, RoadConditions, Situation } from '../types';
import { estimateDrivingSec } from './drivingTime';
import { createSignRequest, fitConditions, getSignFit } from './signPlan';

// Signs are reordered only within a batch, so that the least seen still come first.
const BATCH_SIZE = 12;
const REPETITION_COST = 0.5;
// The finish, and half of the situation that would otherwise run over the duration.
const CLOSING_SEC = 18;
const START = { setting: 'city', lanes: 2 } as const;
// The default limits need no P.127, which would be one more question after every junction.
const LIMITS_KMH: Record<Setting, number> = {
  city: 50,
  suburb: 50,
  rural: 80,
  mountain: 60,
  expressway: 100,
};

/** Ranks a change of setting by the supporting signs that it needs. A change of one lane counts 1. */
function getSettingCost(from: Setting, to: Setting): number {
  if (from === to) return 0;
  if (from === 'expressway' || to === 'expressway') return 8;
  return isBuiltUp(from) === isBuiltUp(to) ? 1 : 4;
}

/** Returns the conditions for `signId` that are nearest to the current road. */
function getPracticeConditions(
  signId: string,
  current: Pick<RoadProfile, 'setting' | 'lanes'> = START,
): RoadConditions {
  const fit = getSignFit(signId);
  const unrestricted = fit.settings.filter((setting) => LIMITS_KMH[setting] <= fit.maxKmh);
  const settings = unrestricted.length > 0 ? unrestricted : fit.settings;
  const setting = minBy(settings, (candidate) => getSettingCost(current.setting, candidate)) ?? settings[0];
  return fitConditions(fit, { setting, lanes: current.lanes, speedMax: LIMITS_KMH[setting] });
}

/** Picks the sign that needs the least change of road, preferring another type of event than the last. */
function pickNextSign(signIds: string[], { endProfile, spec }: Situation): string {
  const lastEventType = spec.request.signId && getScenario(spec.request.scenario).eventType;
  const getCost = (signId: string) => {
    const { setting, lanes } = getPracticeConditions(signId, endProfile);
    const { eventType } = getScenario(getSignScenarioName(signId));
    const repetitionCost = eventType === lastEventType ? REPETITION_COST : 0;
    return getSettingCost(endProfile.setting, setting) + Math.abs(lanes - endProfile.lanes) + repetitionCost;
  };
  return minBy(signIds, getCost) ?? signIds[0];
}

/** A sign on one arm of a junction is left out, because the driver may take another. */
function getRouteIndependentSignIds({ askedSignIds, sections }: Situation): string[] {
  const faces = sections.flatMap(({ signs }) => signs).flatMap((mount) => (mount.exit ? [] : mount.faces));
  return askedSignIds.filter((askedId) => faces.some(({ signId }) => signId === askedId));
}

/** Builds about `durationMin` of driving. `signIds` is the pool, least seen first. */
export function createPracticeRoad(
  { signIds, durationMin }: { signIds: string[]; durationMin: number },
  seed: number,
): Road {
  if (signIds.length === 0) throw new RangeError('signIds must not be empty');
  const random = createRandom(seed);
  const road = createRoad(getPracticeConditions(signIds[0]), { asksEverySign: true });
  let remainingSec =
    durationMin * 60 - estimateDrivingSec(appendScenario(road, createRequest('start'), seed));
  let batches: string[][] = [];

  while (remainingSec > CLOSING_SEC) {
    if (batches.length === 0) batches = chunk(signIds, BATCH_SIZE);
    const firstIndex = road.situations.length;
    const previous = getLastSituation(road);
    const signId = pickNextSign(batches[0], previous);
    appendTransition(road, getPracticeConditions(signId, previous.endProfile));
    appendScenario(road, createSignRequest(signId, random), createSeed(random));

    const added = road.situations.slice(firstIndex);
    const askedSignIds = added.flatMap(getRouteIndependentSignIds);
    batches = batches.map((batch) => difference(batch, askedSignIds)).filter((batch) => batch.length > 0);
    remainingSec -= sumBy(added, estimateDrivingSec);
  }
  finishRoad(road);
  return road;
}
