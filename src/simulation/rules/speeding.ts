import { REPEATED_LIMIT_OFFSET_M } from '../../road/layout/junction';
import { getDefaultLimit, getLaneSpeedMax } from '../../road/speedLimits';
import type { Car, Simulation } from '../types';
import { getDisplayedSpeed, getFront, getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { findCrossedCheck } from './checks';
import { updateTimer } from './timer';

const VIOLATION_SEC = 2;
/** The first record takes the tier of the lowest excess during this last part of the 2 s. */
const TIER_WINDOW_SEC = 1;

/** In rising order, for whole km/h. */
const TIERS = [
  { minExcessKmh: 1, fineRuleId: 'speedingUnder5' },
  { minExcessKmh: 5, fineRuleId: 'speedingFrom5ToUnder10' },
  { minExcessKmh: 10, fineRuleId: 'speedingFrom10To20' },
  { minExcessKmh: 21, fineRuleId: 'speedingOver20To35' },
  { minExcessKmh: 36, fineRuleId: 'speedingOver35' },
];

export function getSpeedMax(car: Car): number {
  return getLaneSpeedMax(car.placement.section.profile.limit, getOccupiedLane(car));
}

/** P.127 ends at a junction (QCVN 41, 26.8), so up to its repetition only the statutory limit can be broken. */
function getEnforcedSpeedMax(car: Car): number {
  const { junction, profile } = car.placement.section;
  const isLapsed =
    junction !== null &&
    getFront(car) > junction.lineM &&
    car.distanceM < car.exit.clearM + REPEATED_LIMIT_OFFSET_M;
  const statutoryKmh =
    isLapsed && profile.limit.sign.signId === 'p127' ? getDefaultLimit(profile.setting, profile).maxKmh : 0;
  return Math.max(getSpeedMax(car), statutoryKmh);
}

function endEpisode(simulation: Simulation): void {
  simulation.ruleMemory.speedingEpisodeIndex++;
  for (const tier of TIERS) updateTimer(simulation, tier.fineRuleId, false);
}

export function judgeSpeeding(simulation: Simulation): void {
  const { car, ruleMemory } = simulation;
  const limitKmh = getEnforcedSpeedMax(car);
  const excessKmh = getDisplayedSpeed(car) - limitKmh;
  const isInEpisode = ruleMemory.stepCounts[TIERS[0].fineRuleId] > 0;
  if (isInEpisode && (excessKmh <= 0 || limitKmh !== ruleMemory.speedMaxKmh)) endEpisode(simulation);
  ruleMemory.speedMaxKmh = limitKmh;
  if (excessKmh <= 0) return;

  const durationsSec = TIERS.map((tier) =>
    updateTimer(simulation, tier.fineRuleId, excessKmh >= tier.minExcessKmh),
  );
  const isAtTollBooth = findCrossedCheck(simulation, 'tollSpeed') !== undefined;
  const requiredSec = durationsSec[0] === VIOLATION_SEC ? TIER_WINDOW_SEC : VIOLATION_SEC;
  const tier = TIERS.findLast((_, index) =>
    isAtTollBooth ? durationsSec[index] > 0 : durationsSec[index] >= requiredSec,
  );
  if (!tier) return;
  const { sign } = car.placement.section.profile.limit;
  recordOffence(simulation, `speeding:${ruleMemory.speedingEpisodeIndex}`, {
    fineRuleId: tier.fineRuleId,
    sign,
    limitKmh,
  });
}
