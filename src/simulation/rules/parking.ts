import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findZone } from './checks';

/** Judged when the driver parks, because no duration separates parking from stopping. */
export function judgeParking(simulation: Simulation): void {
  const zone = findZone(simulation, 'noParking');
  if (zone) recordOffence(simulation, getEventKey(zone.atM), zone.offence);
}
