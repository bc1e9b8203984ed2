import type { Simulation } from '../types';
import { hasJustCrossed } from '../vehicle';
import { getEventKey, recordOffence } from '../violations';

const FINE_RULE_IDS = { red: 'runningRedLight', yellow: 'runningYellowLight' };

export function judgeTrafficLight(simulation: Simulation): void {
  const light = simulation.lights.find(({ lineM }) => hasJustCrossed(simulation.car, lineM));
  if (!light || light.color === 'green') return;
  recordOffence(simulation, getEventKey(light.lineM), {
    fineRuleId: FINE_RULE_IDS[light.color],
    sign: { signId: 'w209' },
  });
}
