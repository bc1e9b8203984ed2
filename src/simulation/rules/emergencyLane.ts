import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { updateTimer } from './timer';

// Lets a driver undo a stray press.
const VIOLATION_SEC = 2;

export function judgeEmergencyLane(simulation: Simulation): void {
  const { car, situation } = simulation;
  const { shoulderM, lanes } = car.placement.section.profile;
  const isInEmergencyLane = shoulderM > 0 && getOccupiedLane(car) >= lanes;
  if (updateTimer(simulation, 'emergencyLane', isInEmergencyLane) !== VIOLATION_SEC) return;
  recordOffence(simulation, `emergencyLane:${situation.startM}`, {
    fineRuleId: 'expresswayEmergencyLaneDriving',
    sign: { signId: 'ie452' },
  });
}
