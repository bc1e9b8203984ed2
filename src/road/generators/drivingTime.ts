import sumBy from 'lodash/sumBy';

import type { Check, Maneuver, Situation } from '../types';
import { toMps } from '../units';

const CRUISE_SHARE = 0.94;
const CHECK_DELAYS_SEC: Partial<Record<Check['kind'], number>> = {
  trafficLight: 9,
  stopLine: 6,
  yield: 7,
  railSignal: 12,
  narrowPassage: 8,
  noOvertaking: 10,
  minimumGap: 4,
};
const MANEUVER_DELAYS_SEC: Partial<Record<Maneuver, number>> = {
  left: 3,
  right: 2,
  permitted: 3,
  uturn: 5,
  stop: 9,
  park: 7,
};

/** Estimates the game time that a lawful driver takes for `situation`. */
export function estimateDrivingSec({ sections, checks, directions }: Situation): number {
  return (
    sumBy(sections, ({ lengthM, profile }) => lengthM / toMps(profile.limit.maxKmh * CRUISE_SHARE)) +
    sumBy(checks, ({ kind }) => CHECK_DELAYS_SEC[kind] ?? 0) +
    sumBy(directions, ({ maneuver }) => MANEUVER_DELAYS_SEC[maneuver] ?? 0)
  );
}
