import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findCheckNear, findCrossedCheck } from './checks';

const STOP_RANGE = { fromM: -15, toM: 0 };

export function judgeStopLine(simulation: Simulation): void {
  const { car, ruleMemory } = simulation;
  const served = car.stoppedStepCount > 0 && findCheckNear(simulation, 'stopLine', STOP_RANGE);
  if (served) ruleMemory.servedLineM = served.atM;
  const crossed = findCrossedCheck(simulation, 'stopLine');
  if (crossed && crossed.atM !== ruleMemory.servedLineM)
    recordOffence(simulation, getEventKey(crossed.atM), crossed.offence);
}
