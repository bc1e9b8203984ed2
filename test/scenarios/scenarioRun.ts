import { TYPICAL_LIMITS_KMH } from '../../dev/gallery/gallerySelection';
import type { ScenarioRequest } from '../../src/content/levelTypes';
import { fitConditions, getRoadFit } from '../../src/road/generators/signPlan';
import { getScenario } from '../../src/road/scenarios';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { RoadConditions, SituationSpec } from '../../src/road/types';
import { createSimulation } from '../../src/simulation/simulation';
import type { Simulation } from '../../src/simulation/types';
import { createSpecRoad } from '../road/signSpecs';

export interface ScenarioCase extends Partial<ScenarioRequest> {
  scenario: string;
  road?: Partial<Omit<RoadConditions, 'speedMin'>>;
  initialLane?: number;
}

export function createRetryRun(situation: SituationSpec, initialLane?: number): Simulation {
  return createSimulation({ road: createSpecRoad(situation), seed: situation.seed, initialLane });
}

/** Returns a run of one scenario, by default with its first sign on the most fitting road. */
export function createScenarioRun({ scenario, road, initialLane, ...fields }: ScenarioCase): Simulation {
  const request = createRequest(scenario, {
    signId: Object.keys(getScenario(scenario).signs)[0] ?? null,
    ...fields,
  });
  const fit = getRoadFit(request);
  const setting = road?.setting ?? fit.settings[0];
  const speedMax = TYPICAL_LIMITS_KMH[setting];
  const conditions = fitConditions(fit, { setting, lanes: 2, speedMax, ...road });
  return createRetryRun({ ...conditions, request, isNight: false, seed: 1 }, initialLane);
}
