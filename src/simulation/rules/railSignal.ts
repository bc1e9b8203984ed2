import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findCrossedCheck } from './checks';

export function judgeRailSignal(simulation: Simulation): void {
  const check = findCrossedCheck(simulation, 'railSignal');
  if (
    check &&
    simulation.crossings.some(({ crossing, phase }) => crossing.lineM === check.atM && phase === 'crossing')
  ) {
    recordOffence(simulation, getEventKey(check.atM), check.offence);
  }
}
