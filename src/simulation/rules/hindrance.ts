import { findJunctionAhead, isInJunction } from '../lookahead';
import { getLeaderGap } from '../proximity';
import { getObstacle } from '../speedAssist';
import type { Simulation } from '../types';
import { getFront } from '../vehicle';

const LINE_CHECK_KINDS = ['stopLine', 'yield', 'railSignal', 'tollSpeed', 'narrowPassage'];

/** Returns true where traffic, a junction, a signal or a toll within `rangeM` is a reason to slow or stop. */
export function isHindered(simulation: Simulation, rangeM: number): boolean {
  const { car, situation } = simulation;
  const frontM = getFront(car);
  return (
    getLeaderGap(car) < rangeM ||
    isInJunction(car) ||
    findJunctionAhead(car, rangeM) !== null ||
    getObstacle(simulation) - frontM < rangeM ||
    situation.checks.some(
      ({ kind, atM }) => LINE_CHECK_KINDS.includes(kind) && Math.abs(atM - frontM) < rangeM,
    )
  );
}

/** Crawling and then stopping on an expressway are one event. */
export function getStandstillEventKey({ situation }: Simulation): string {
  return `standstill:${situation.startM}`;
}
