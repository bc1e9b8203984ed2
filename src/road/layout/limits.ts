import type { SignFace, SpeedLimit } from '../sectionTypes';
import {
  createSpeedFace,
  getDefaultLimit,
  getDefaultMinimum,
  getLimitFaces,
  MIN_SPEED_RANGE_KMH,
} from '../speedLimits';
import { addTimedRoad } from './carriageway';
import { type Layout, updateProfile } from './layout';
import { addSign } from './signs';

export const MAX_LIMIT_STEP_KMH = 20;

const LOWEST_LIMIT_KMH = 30;
// Longer than the 2 s that speeding takes to be recorded, so that the mistake belongs to the sign's situation.
const ENFORCEMENT_SEC = 3;

export function updateLimit(layout: Layout, changes: Partial<SpeedLimit>): void {
  updateProfile(layout, { limit: { ...layout.profile.limit, ...changes } });
}

export function restoreDefaultLimit(layout: Layout): void {
  updateProfile(layout, { limit: getDefaultLimit(layout.profile.setting, layout.profile) });
}

/** Returns the maximum one step below the one in force. */
export function getReducedMaximum({ profile }: Layout): number {
  return Math.max(LOWEST_LIMIT_KMH, profile.limit.maxKmh - MAX_LIMIT_STEP_KMH);
}

/** Returns the DP.134 that ends the P.127 in force, if there is one. */
export function getEndOfLimitFaces({ profile: { limit } }: Layout): SignFace[] {
  return limit.sign.signId === 'p127' ? [createSpeedFace('dp134', limit.maxKmh)] : [];
}

/** Returns where R.307 stands. */
export function addEndOfMinimum(layout: Layout, minKmh: number): number {
  const signM = addSign(layout, [createSpeedFace('r307', minKmh)]);
  updateLimit(layout, { minKmh: null });
  return signM;
}

function addLimitStep(layout: Layout, maxKmh: number): void {
  const { setting, limit } = layout.profile;
  // A close minimum ends first, or a driver could hardly slow to the new maximum without falling below it.
  if (limit.minKmh !== null && maxKmh < limit.minKmh + MIN_SPEED_RANGE_KMH)
    addEndOfMinimum(layout, limit.minKmh);
  const minKmh = layout.profile.limit.minKmh ?? getDefaultMinimum(setting, maxKmh);
  const nextLimit = { maxKmh, minKmh, sign: createSpeedFace('p127', maxKmh) };
  addSign(layout, getLimitFaces(nextLimit));
  updateLimit(layout, nextLimit);
}

/** Changes the maximum to `maxKmh` in steps of P.127, and returns where the last one stands. */
export function addSpeedLimit(layout: Layout, maxKmh: number): number {
  do {
    addLimitStep(layout, Math.max(maxKmh, layout.profile.limit.maxKmh - MAX_LIMIT_STEP_KMH));
  } while (layout.profile.limit.maxKmh > maxKmh);
  return layout.endM;
}

/** Adds the road on which a new limit is first enforced. */
export function addEnforcementRoad(layout: Layout): void {
  addTimedRoad(layout, ENFORCEMENT_SEC);
}
