import { findOncomingConflict, hasOncomingVehicle } from '../oncomingConflict';
import type { Simulation } from '../types';
import { hasJustCrossed } from '../vehicle';
import { getEventKey, recordOffence } from '../violations';

// Entering less than this time ahead of an oncoming vehicle would force it to brake hard.
const MIN_LEAD_SEC = 1.5;

export function judgeOncomingPriority(simulation: Simulation): void {
  const conflict = findOncomingConflict(simulation);
  if (
    conflict &&
    hasJustCrossed(simulation.car, conflict.entryM) &&
    hasOncomingVehicle(simulation, conflict, MIN_LEAD_SEC)
  ) {
    recordOffence(simulation, getEventKey(conflict.eventM), conflict.offence);
  }
}
