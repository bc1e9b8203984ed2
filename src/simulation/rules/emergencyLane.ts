import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { updateTimer } from './timer';

// Lets a driver undo a stray press.
const VIOLATION_SEC = 1;

export function judgeEmergencyLane(simulation: Simulation): void {
  const { car, situation } = simulation;
  const { shoulderM, lanes } = car.placement.section.profile;
  if (
    updateTimer(simulation, 'emergencyLane', shoulderM > 0 && getOccupiedLane(car) >= lanes) !== VIOLATION_SEC
  )
    return;
  recordOffence(simulation, `emergencyLane:${situation.startM}`, {
    fineRuleId: 'expresswayEmergencyLaneDriving',
    sign: { signId: 'ie452' },
  });
}
