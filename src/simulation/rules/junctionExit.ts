import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findCrossedCheck } from './checks';

/** An exit is judged this far beyond the line, so that the snapshot shows the car taking it. */
export const EXIT_JUDGEMENT_OFFSET_M = 9;

export function judgeJunctionExit(simulation: Simulation): void {
  const check = findCrossedCheck(simulation, 'junctionExit', EXIT_JUDGEMENT_OFFSET_M);
  const offence = check?.offences[simulation.car.exit.direction];
  if (check && offence) recordOffence(simulation, getEventKey(check.atM), offence);
}
