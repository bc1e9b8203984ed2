import type { Offence } from '../../road/types';
import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findZone } from './checks';
import { getStandstillEventKey, isHindered } from './hindrance';
import { updateTimer } from './timer';

const VIOLATION_SEC = 3;
const EXEMPTION_RANGE_M = 30;

const TUNNEL_OFFENCE: Offence = { fineRuleId: 'stoppingInTunnel', sign: { signId: 're11a' } };
const EXPRESSWAY_OFFENCE: Offence = { fineRuleId: 'expresswayStopping', sign: { signId: 'ie452' } };

export function judgeStopping(simulation: Simulation): void {
  const { car } = simulation;
  const isVoluntary = car.hasMoved && car.stoppedStepCount > 0 && !isHindered(simulation, EXEMPTION_RANGE_M);
  if (updateTimer(simulation, 'stopping', isVoluntary) !== VIOLATION_SEC) return;
  const { profile, landmark } = car.placement.section;
  const zone = findZone(simulation, 'noStopping');
  const eventKey = zone ? getEventKey(zone.atM) : getStandstillEventKey(simulation);
  if (profile.setting === 'expressway') recordOffence(simulation, eventKey, EXPRESSWAY_OFFENCE);
  else if (landmark === 'tunnel') recordOffence(simulation, eventKey, TUNNEL_OFFENCE);
  else if (zone) recordOffence(simulation, eventKey, zone.offence);
}
