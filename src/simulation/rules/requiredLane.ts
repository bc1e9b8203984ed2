import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { getEventKey, recordOffence } from '../violations';
import { findCheckNear, findCrossedCheck } from './checks';

const LANE_RANGE = { fromM: -20, toM: 20 };

export function judgeRequiredLane(simulation: Simulation): void {
  const { car, ruleMemory } = simulation;
  const near = findCheckNear(simulation, 'requiredLane', LANE_RANGE);
  if (near?.lane === getOccupiedLane(car)) ruleMemory.metLaneCheckM = near.atM;
  const passed = findCrossedCheck(simulation, 'requiredLane', LANE_RANGE.toM);
  if (passed && passed.atM !== ruleMemory.metLaneCheckM)
    recordOffence(simulation, getEventKey(passed.atM), passed.offence);
}
