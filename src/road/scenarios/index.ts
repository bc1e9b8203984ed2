import { finish } from './finish';
import { openRoad } from './openRoad';
import { roadworks } from './roadworks';
import type { Scenario } from './scenario';
import { speedLimit } from './speedLimit';
import { start } from './start';
import { stopSign } from './stopSign';
import { trafficLight } from './trafficLight';

/** Saved mistakes refer to these names, so renaming one needs a migration. */
export const SCENARIOS: Record<string, Scenario> = {
  finish,
  openRoad,
  roadworks,
  speedLimit,
  start,
  stopSign,
  trafficLight,
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new RangeError(`name must be a key of SCENARIOS, received ${name}`);
  return scenario;
}
