import { toMps } from '../../road/units';
import { findLeader, getLeaderGap } from '../proximity';
import type { Car, Simulation } from '../types';
import { recordOffence } from '../violations';

// The inner corners of two vehicles in a tight turn touch at about this gap.
const CONTACT_GAP_M = 0.6;
const LEADER_INTERVAL_STEPS = 5;

function isAboutToTouch(car: Car, deltaSec: number): boolean {
  return getLeaderGap(car) - toMps(car.speedKmh) * deltaSec <= CONTACT_GAP_M;
}

/**
 * Called before the car moves. Running into the vehicle ahead matches its speed, and is recorded once for each
 * vehicle.
 */
export function resolveCollision(simulation: Simulation, deltaSec: number): void {
  const { car, quiz, outcome, stepCount } = simulation;
  if (stepCount % LEADER_INTERVAL_STEPS !== 0 && !isAboutToTouch(car, deltaSec)) return;
  const leader = findLeader(simulation, car);
  car.leader = leader;
  if (!leader || car.speedKmh <= leader.speedKmh || !isAboutToTouch(car, deltaSec)) return;
  const isOnExpressway = car.placement.section.profile.setting === 'expressway';
  const fineRuleId = isOnExpressway ? 'expresswayFollowingTooClosely' : 'rearEndCollision';
  if (!quiz && !outcome) recordOffence(simulation, `collision:${leader.id}`, { fineRuleId, sign: null });
  car.speedKmh = leader.speedKmh;
}
