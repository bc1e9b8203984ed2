import type { Offence } from '../../road/types';
import type { Simulation } from '../types';
import { getEventKey, recordOffence } from '../violations';
import { findZone } from './checks';
import { getStandstillEventKey, isHindered } from './hindrance';
import { updateTimer } from './timer';

const VIOLATION_SEC = 3;
const EXEMPTION_RANGE_M = 30;

const TUNNEL_SIGN_IDS = ['re11a', 'w240'];
const EXPRESSWAY_OFFENCE: Offence = { fineRuleId: 'expresswayStopping', sign: { signId: 'ie452' } };

function getTunnelOffence({ recentSignIds }: Simulation): Offence {
  const signId = recentSignIds.findLast((id) => TUNNEL_SIGN_IDS.includes(id));
  return { fineRuleId: 'stoppingInTunnel', sign: signId ? { signId } : null };
}

export function judgeStopping(simulation: Simulation): void {
  const { car } = simulation;
  const isVoluntary = car.hasMoved && car.stoppedStepCount > 0 && !isHindered(simulation, EXEMPTION_RANGE_M);
  if (updateTimer(simulation, 'stopping', isVoluntary) !== VIOLATION_SEC) return;
  const { profile, landmark } = car.placement.section;
  const zone = findZone(simulation, 'noStopping');
  const eventKey = zone ? getEventKey(zone.atM) : getStandstillEventKey(simulation);
  if (profile.setting === 'expressway') recordOffence(simulation, eventKey, EXPRESSWAY_OFFENCE);
  else if (landmark === 'tunnel') recordOffence(simulation, eventKey, getTunnelOffence(simulation));
  else if (zone) recordOffence(simulation, eventKey, zone.offence);
}
