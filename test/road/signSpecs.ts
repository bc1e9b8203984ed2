import uniqBy from 'lodash/uniqBy';

import { createRandom } from '../../src/content/random';
import type { Setting } from '../../src/content/types';
import { createSignRequest, fitConditions, getSignFit } from '../../src/road/generators/signPlan';
import { createRunRoad } from '../../src/road/runRoad';
import { getScenario } from '../../src/road/scenarios';
import type { Road, SituationSpec } from '../../src/road/types';

/** The lowest and the highest limit that generated roads use. */
const LIMITS_KMH: Record<Setting, number[]> = {
  city: [50, 40],
  suburb: [50],
  rural: [80, 60],
  mountain: [60, 70],
  expressway: [100, 120],
};
const LANE_COUNTS = [2, 1, 3, 4];

/** Returns one situation for each setting, lane count and limit on which `signId` can be generated. */
export function listSignSpecs(signId: string, seed = 1): SituationSpec[] {
  const random = createRandom(seed);
  const fit = getSignFit(signId);
  const conditions = fit.settings.flatMap((setting) =>
    LANE_COUNTS.flatMap((lanes) =>
      LIMITS_KMH[setting].map((speedMax) => fitConditions(fit, { setting, lanes, speedMax })),
    ),
  );
  return uniqBy(conditions, (entry) => JSON.stringify(entry)).map((entry, index) => {
    const request = createSignRequest(signId, random);
    const decoySignId = index % 2 === 0 ? getScenario(request.scenario).signs[signId].decoySignId : undefined;
    return { ...entry, request: { ...request, decoySignId }, isNight: false, seed: seed + index };
  });
}

export function createSpecRoad(situation: SituationSpec): Road {
  return createRunRoad({ mode: 'retry', mistakeId: 'mistake', situation }, 0);
}
