import minBy from 'lodash/minBy';

import type { RequiredAction, ScenarioRequest } from '../../content/levelTypes';
import { pickItem, type Random } from '../../content/random';
import { type Setting, SETTINGS } from '../../content/types';
import { getScenario, getSignScenarioName } from '../scenarios';
import { createRequest, type RoadFit } from '../scenarios/scenario';
import { getDefaultMinimum } from '../speedLimits';
import type { RoadConditions } from '../types';

const LANE_COUNTS: Record<Setting, number[]> = {
  city: [1, 2, 3, 4],
  suburb: [1, 2, 3],
  rural: [1, 2, 3],
  mountain: [1],
  expressway: [2, 3, 4],
};

/** Returns the roads on which a scenario may start with this sign. */
export function getRoadFit({
  scenario,
  signId,
}: Pick<ScenarioRequest, 'scenario' | 'signId'>): Required<RoadFit> {
  const { fit, signs } = getScenario(scenario);
  const row: RoadFit = (signId && signs[signId]) || {};
  return {
    settings: row.settings ?? fit.settings ?? SETTINGS,
    lanes: row.lanes ?? fit.lanes ?? LANE_COUNTS.city,
    maxKmh: row.maxKmh ?? fit.maxKmh ?? Infinity,
  };
}

export function getSignFit(signId: string): Required<RoadFit> {
  return getRoadFit({ scenario: getSignScenarioName(signId), signId });
}

/** Returns the conditions nearest to `preferred` that `fit` allows. The setting is kept. */
export function fitConditions(
  fit: Required<RoadFit>,
  preferred: Omit<RoadConditions, 'speedMin'>,
): RoadConditions {
  const { setting } = preferred;
  const laneCounts = LANE_COUNTS[setting].filter((laneCount) => fit.lanes.includes(laneCount));
  const lanes = minBy(laneCounts, (laneCount) => Math.abs(laneCount - preferred.lanes));
  if (!lanes) throw new RangeError(`fit.lanes must suit the setting ${setting}, received ${fit.lanes}`);
  const speedMax = Math.min(preferred.speedMax, fit.maxKmh);
  return { setting, lanes, speedMax, speedMin: getDefaultMinimum(setting, speedMax) };
}

/** Returns a request that shows `signId` in its own scenario. */
export function createSignRequest(signId: string, random: Random): ScenarioRequest {
  const scenario = getSignScenarioName(signId);
  const requiredAction = pickItem<RequiredAction>(random, getScenario(scenario).actions ?? ['none']);
  return createRequest(scenario, { signId, requiredAction });
}
