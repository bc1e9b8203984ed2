import type { Setting } from '../content/types';
import type { CrossSection } from './sectionTypes';

export const LANE_WIDTH_M = 3.2;
export const ONCOMING_LANE = -1;

const EXPRESSWAY_MEDIAN_M = 2;
const EMERGENCY_LANE_M = 3;

export function createCrossSection(setting: Setting, lanes: number): CrossSection {
  if (setting === 'expressway') {
    return { lanes, oncomingLanes: 2, medianM: EXPRESSWAY_MEDIAN_M, shoulderM: EMERGENCY_LANE_M };
  }
  // One oncoming lane beside three or four keeps both sides of a street in view.
  return { lanes, oncomingLanes: lanes === 2 ? 2 : 1, medianM: 0, shoulderM: 0 };
}

export function getLaneCenter(lane: number): number {
  return (lane + 0.5) * LANE_WIDTH_M;
}

export function getRightEdge({ lanes, shoulderM }: CrossSection): number {
  return lanes * LANE_WIDTH_M + shoulderM;
}

export function getLeftEdge({ oncomingLanes, medianM, shoulderM }: CrossSection): number {
  return -(medianM + oncomingLanes * LANE_WIDTH_M + shoulderM);
}

/** Returns the lateral offset of the middle of the whole carriageway. */
export function getAxisOffset(crossSection: CrossSection): number {
  return (getRightEdge(crossSection) + getLeftEdge(crossSection)) / 2;
}

export function getHalfWidth(crossSection: CrossSection): number {
  return (getRightEdge(crossSection) - getLeftEdge(crossSection)) / 2;
}
