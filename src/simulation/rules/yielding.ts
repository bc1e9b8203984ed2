import { isInConflict } from '../crossingConflict';
import type { Simulation } from '../types';
import { hasJustCrossed } from '../vehicle';
import { getEventKey, recordOffence } from '../violations';

// Entering a column's path less than this time ahead of it would force it to brake.
const MIN_LEAD_SEC = 2;
// Only entering its path is an offence, so a driver may edge over the line up to here.
const OBSTACLE_MARGIN_M = 1;

export function judgeYielding(simulation: Simulation): void {
  const { car, situation } = simulation;
  const active = simulation.crossings.find(({ crossing }) =>
    hasJustCrossed(car, crossing.obstacleM - OBSTACLE_MARGIN_M),
  );
  if (!active || !isInConflict(active, car, MIN_LEAD_SEC)) return;
  for (const check of situation.checks) {
    if (check.kind === 'yield' && check.atM === active.crossing.lineM)
      recordOffence(simulation, getEventKey(check.atM), check.offence);
  }
}
