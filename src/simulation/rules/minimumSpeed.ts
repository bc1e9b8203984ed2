import { createSpeedFace } from '../../road/speedLimits';
import { getPedalRate } from '../car';
import { findSectionAhead } from '../lookahead';
import type { Simulation } from '../types';
import { getDisplayedSpeed } from '../vehicle';
import { recordOffence } from '../violations';
import { getStandstillEventKey, isHindered } from './hindrance';
import { updateTimer } from './timer';

const VIOLATION_SEC = 3;
const EXEMPTION_RANGE_M = 100;

function isExempt(simulation: Simulation, minKmh: number): boolean {
  const { car, input } = simulation;
  return (
    !car.hasMoved ||
    getPedalRate(input) > 0 ||
    isHindered(simulation, EXEMPTION_RANGE_M) ||
    findSectionAhead(car, EXEMPTION_RANGE_M, ({ profile }) => profile.limit.maxKmh <= minKmh) !== null
  );
}

export function judgeMinimumSpeed(simulation: Simulation): void {
  const { car } = simulation;
  const minKmh = car.placement.section.profile.limit.minKmh ?? 0;
  const isTooSlow = getDisplayedSpeed(car) < minKmh && !isExempt(simulation, minKmh);
  if (updateTimer(simulation, 'minimumSpeed', isTooSlow) !== VIOLATION_SEC) return;
  recordOffence(simulation, getStandstillEventKey(simulation), {
    fineRuleId: 'belowMinimumSpeed',
    sign: createSpeedFace('r306', minKmh),
    limitKmh: minKmh,
  });
}
