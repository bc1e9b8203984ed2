import type { SignFace, SpeedLimit } from '../sectionTypes';
import { createSpeedFace, getDefaultLimit, MIN_SPEED_RANGE_KMH } from '../speedLimits';
import { addTimedRoad } from './carriageway';
import type { Layout } from './layout';
import { addSign } from './signs';

export const MAX_LIMIT_STEP_KMH = 20;

const LOWEST_LIMIT_KMH = 30;
// Longer than the 2 s that speeding takes to be recorded, so that the mistake belongs to the sign's situation.
const ENFORCEMENT_SEC = 3;

export function updateLimit(layout: Layout, changes: Partial<SpeedLimit>): void {
  layout.profile = { ...layout.profile, limit: { ...layout.profile.limit, ...changes } };
}

export function restoreDefaultLimit(layout: Layout): void {
  layout.profile = { ...layout.profile, limit: getDefaultLimit(layout.profile.setting, layout.profile) };
}

/** Returns the maximum one step below the one in force. */
export function getReducedMaximum({ profile }: Layout): number {
  return Math.max(LOWEST_LIMIT_KMH, profile.limit.maxKmh - MAX_LIMIT_STEP_KMH);
}

/** Returns the DP.134 that ends the P.127 in force, if there is one. */
export function getEndOfLimitFaces({ profile: { limit } }: Layout): SignFace[] {
  return limit.sign.signId === 'p127' ? [createSpeedFace('dp134', limit.maxKmh)] : [];
}

/**
 * Changes the maximum to `maxKmh` with P.127 signs, each after its own approach, and returns where the last one
 * stands. R.307 ends a minimum that the maximum comes too close to.
 */
export function addSpeedLimit(layout: Layout, maxKmh: number): number {
  do {
    const { limit } = layout.profile;
    const stepKmh = Math.max(maxKmh, limit.maxKmh - MAX_LIMIT_STEP_KMH);
    const sign = createSpeedFace('p127', stepKmh);
    if (limit.minKmh !== null && stepKmh < limit.minKmh + MIN_SPEED_RANGE_KMH) {
      // It comes first, or a driver could not slow to the new maximum without falling below the minimum.
      addSign(layout, [createSpeedFace('r307', limit.minKmh)]);
      updateLimit(layout, { minKmh: null });
    }
    addSign(layout, [sign]);
    updateLimit(layout, { maxKmh: stepKmh, sign });
  } while (layout.profile.limit.maxKmh > maxKmh);
  return layout.endM;
}

/** Adds the road on which a new limit is first enforced. */
export function addEnforcementRoad(layout: Layout): void {
  addTimedRoad(layout, ENFORCEMENT_SEC);
}
