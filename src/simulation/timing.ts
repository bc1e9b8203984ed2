export const STEPS_PER_SEC = 60;
export const STEP_SEC = 1 / STEPS_PER_SEC;
export const STEP_MS = 1000 / STEPS_PER_SEC;

/** Durations are counted in whole steps, so that a threshold never depends on rounding. */
export function toStepCount(durationSec: number): number {
  return Math.round(durationSec * STEPS_PER_SEC);
}
