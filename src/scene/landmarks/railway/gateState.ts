import { getLeftEdge } from '../../../road/crossSection';
import type { Section } from '../../../road/sectionTypes';
import { getConflictDistance, getColumnRearDistance } from '../../../simulation/crossingConflict';
import type { ActiveCrossing, Side, Simulation } from '../../../simulation/types';
import { getRampRatio } from '../../interpolation';

/** The booms move with the train's travel. Those at the exits close later, so that they trap nobody. */
const CLOSING_TRAVEL = { entrance: { startM: 6, endM: 46 }, exit: { startM: 36, endM: 76 } };
const OPENING_TRAVEL_M = 16;
const FLASH_SEC = 0.45;

export type BoomRole = keyof typeof CLOSING_TRAVEL;

export function findTrain({ crossings }: Simulation, section: Section): ActiveCrossing | undefined {
  return crossings.find(({ placement }) => placement.section === section);
}

/** Returns the side of the lamp that is lit, or null while the signal is off. */
export function getLitSide(train: ActiveCrossing | undefined, timeSec: number): Side | null {
  if (train?.phase !== 'crossing') return null;
  return timeSec % (2 * FLASH_SEC) < FLASH_SEC ? 'left' : 'right';
}

export function getGateOpenRatio(train: ActiveCrossing | undefined, role: BoomRole): number {
  if (!train) return 1;
  if (train.phase !== 'cleared') {
    const { startM, endM } = CLOSING_TRAVEL[role];
    return getRampRatio(train.headDistanceM, endM, startM);
  }
  const clearedAtM = getConflictDistance(train.crossing, getLeftEdge(train.placement.section.profile));
  // Traffic may start at once, so the boom rises fastest at first.
  return 1 - getRampRatio(getColumnRearDistance(train), clearedAtM + OPENING_TRAVEL_M, clearedAtM) ** 3;
}
