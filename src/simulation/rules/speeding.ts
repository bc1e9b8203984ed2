import { REPEATED_LIMIT_OFFSET_M } from '../../road/layout/junction';
import type { SignFace } from '../../road/sectionTypes';
import { getDefaultLimit, getLaneSpeedMax, isDefaultLimit } from '../../road/speedLimits';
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

/**
 * P.127 ends at a junction (QCVN 41, 26.8), so up to its repetition only the arm's statutory limit can be broken.
 * That limit is higher on a one-way arm.
 */
function getEnforcedLimit(car: Car): { limitKmh: number; sign: SignFace } {
  const { junction, profile } = car.placement.section;
  const { setting, limit } = profile;
  const isOnArm = junction !== null && setting !== 'expressway' && getFront(car) > junction.lineM;
  const isLapsed = limit.sign.signId === 'p127' && car.distanceM < car.exit.clearM + REPEATED_LIMIT_OFFSET_M;
  const statutory = getDefaultLimit(setting, car.exit.armCrossSection ?? profile);
  return isOnArm && (isLapsed || isDefaultLimit(limit)) && statutory.maxKmh > limit.maxKmh
    ? { limitKmh: statutory.maxKmh, sign: statutory.sign }
    : { limitKmh: getSpeedMax(car), sign: limit.sign };
}

function endEpisode(simulation: Simulation): void {
  simulation.ruleMemory.speedingEpisode = null;
  for (const tier of TIERS) updateTimer(simulation, tier.fineRuleId, false);
}

/** Returns the highest tier that becomes due on this step. */
function findDueTier(simulation: Simulation, excessKmh: number): (typeof TIERS)[number] | undefined {
  const durationsSec = TIERS.map((tier) =>
    updateTimer(simulation, tier.fineRuleId, excessKmh >= tier.minExcessKmh),
  );
  if (findCrossedCheck(simulation, 'tollSpeed')) return TIERS.findLast((_, index) => durationsSec[index] > 0);
  return durationsSec[0] === VIOLATION_SEC
    ? TIERS.findLast((_, index) => durationsSec[index] >= TIER_WINDOW_SEC)
    : TIERS.findLast((_, index) => durationsSec[index] === VIOLATION_SEC);
}

/** An episode lasts while the car is above one limit on the HUD, and is one event. */
export function judgeSpeeding(simulation: Simulation): void {
  const { car, ruleMemory, stepCount } = simulation;
  const speedKmh = getDisplayedSpeed(car);
  const speedMaxKmh = getSpeedMax(car);
  const isSpeeding = speedKmh > speedMaxKmh;
  const episode = ruleMemory.speedingEpisode;
  if (episode && (!isSpeeding || speedMaxKmh !== episode.speedMaxKmh)) endEpisode(simulation);
  if (!isSpeeding) return;

  ruleMemory.speedingEpisode ??= { eventKey: `speeding:${stepCount}`, speedMaxKmh };
  const { limitKmh, sign } = getEnforcedLimit(car);
  const tier = findDueTier(simulation, speedKmh - limitKmh);
  if (!tier) return;
  recordOffence(simulation, ruleMemory.speedingEpisode.eventKey, {
    fineRuleId: tier.fineRuleId,
    sign,
    limitKmh,
  });
}
