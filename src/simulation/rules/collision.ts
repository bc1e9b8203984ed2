import { toMps } from '../../road/units';
import { getLeaderGap } from '../proximity';
import type { Simulation } from '../types';
import { recordOffence } from '../violations';

const CONTACT_GAP_M = 0.3;

/** Called before the car moves: running into the vehicle ahead matches its speed and is recorded once. */
export function resolveCollision(simulation: Simulation, deltaSec: number): void {
  const { car } = simulation;
  const { leader } = car;
  if (
    !leader ||
    car.speedKmh <= leader.speedKmh ||
    getLeaderGap(car) - toMps(car.speedKmh) * deltaSec > CONTACT_GAP_M
  )
    return;
  const isOnExpressway = car.placement.section.profile.setting === 'expressway';
  const fineRuleId = isOnExpressway ? 'expresswayFollowingTooClosely' : 'rearEndCollision';
  recordOffence(simulation, `collision:${leader.id}`, { fineRuleId, sign: null });
  car.speedKmh = leader.speedKmh;
}
