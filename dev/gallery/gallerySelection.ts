import type { Setting } from '../../src/content/types';
import { fitConditions, getRoadFit } from '../../src/road/generators/signPlan';
import { getScenario, SCENARIOS } from '../../src/road/scenarios';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { SituationSpec } from '../../src/road/types';

/** Every gallery road has a start and a finish already. */
export const SCENARIO_NAMES = Object.keys(SCENARIOS).filter((name) => name !== 'start' && name !== 'finish');

export const TYPICAL_LIMITS_KMH: Record<Setting, number> = {
  city: 50,
  suburb: 50,
  rural: 80,
  mountain: 60,
  expressway: 100,
};

export interface Selection {
  scenario: string;
  signId: string | null;
  setting: Setting;
  lanes: number;
  isNight: boolean;
}

/** Returns the possible situation that is nearest to `selection`, and the signs and settings to choose from. */
export function resolveSelection(selection: Selection, seed: number) {
  const { scenario, lanes, isNight } = selection;
  const signIds = Object.keys(getScenario(scenario === 'closedArm' ? 'closedRoad' : scenario).signs);
  const signId = signIds.find((id) => id === selection.signId) ?? signIds[0] ?? null;
  const fit = getRoadFit({ scenario, signId });
  const setting = fit.settings.includes(selection.setting) ? selection.setting : fit.settings[0];
  const conditions = fitConditions(fit, { setting, lanes, speedMax: TYPICAL_LIMITS_KMH[setting] });
  const situation: SituationSpec = {
    ...conditions,
    request: createRequest(scenario, { signId }),
    isNight,
    seed,
  };
  return { situation, signIds, settings: fit.settings };
}
