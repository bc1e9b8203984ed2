import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findCrossedCheck } from './checks';
import { EXIT_JUDGEMENT_OFFSET_M } from './junctionExit';

export function judgeLaneArrow(simulation: Simulation): void {
  const { placement, lane, exit } = simulation.car;
  const check = findCrossedCheck(simulation, 'laneArrow', EXIT_JUDGEMENT_OFFSET_M);
  const arrows = placement.section.junction?.laneArrows?.[lane];
  if (check && arrows && !arrows.includes(exit.direction))
    recordOffence(simulation, getEventKey(check.atM), check.offence);
}
