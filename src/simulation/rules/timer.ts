import { STEPS_PER_SEC } from '../timing';
import type { Simulation } from '../types';

/** Returns for how many seconds `isActive` has been true without a break. Call it once a step for each `name`. */
export function updateTimer(
  { ruleMemory: { stepCounts } }: Simulation,
  name: string,
  isActive: boolean,
): number {
  const stepCount = isActive ? (stepCounts[name] ?? 0) + 1 : 0;
  stepCounts[name] = stepCount;
  return stepCount / STEPS_PER_SEC;
}
