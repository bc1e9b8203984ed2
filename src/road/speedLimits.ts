import type { Setting } from '../content/types';
import type { CrossSection, SignFace, SpeedLimit } from './sectionTypes';

/** Circular 38/2024, Article 9. */
const EXPRESSWAY_MIN_KMH = 60;
/** A minimum speed is posted only this far below the maximum, or further. */
export const MIN_SPEED_RANGE_KMH = 20;

export function isBuiltUp(setting: Setting): boolean {
  return setting === 'city' || setting === 'suburb';
}

/** Returns a car's limit where no speed sign applies (Circular 38/2024, Article 6). */
export function getDefaultLimit(
  setting: Setting,
  { lanes, oncomingLanes, medianM }: CrossSection,
): SpeedLimit {
  const isSeparated = medianM > 0 || (oncomingLanes === 0 && lanes > 1);
  return isBuiltUp(setting)
    ? { maxKmh: isSeparated ? 60 : 50, minKmh: null, sign: { signId: 'r420' } }
    : { maxKmh: isSeparated ? 90 : 80, minKmh: null, sign: { signId: 'r421' } };
}

export function createSpeedFace(signId: string, speedKmh: number): SignFace {
  return { signId, variant: String(speedKmh) };
}

/** Returns the minimum that is posted with `maxKmh` as a matter of course. */
export function getDefaultMinimum(setting: Setting, maxKmh: number): number | null {
  return setting === 'expressway' && maxKmh >= EXPRESSWAY_MIN_KMH + MIN_SPEED_RANGE_KMH
    ? EXPRESSWAY_MIN_KMH
    : null;
}

export function isDefaultLimit({ sign }: SpeedLimit): boolean {
  return sign.signId === 'r420' || sign.signId === 'r421';
}

export function hasPostedMaximum({ sign }: SpeedLimit): boolean {
  return sign.signId === 'p127' || sign.signId === 'ie452';
}

export function getMinimumFaces({ minKmh }: SpeedLimit): SignFace[] {
  return minKmh === null ? [] : [createSpeedFace('r306', minKmh)];
}

/** Returns the speed signs that state `limit`. An area's or a zone's maximum needs none. */
export function getLimitFaces(limit: SpeedLimit): SignFace[] {
  return [
    ...(hasPostedMaximum(limit) ? [createSpeedFace('p127', limit.maxKmh)] : []),
    ...getMinimumFaces(limit),
  ];
}

export function getLaneSpeedMax(limit: SpeedLimit, lane: number): number {
  return limit.laneMaxKmh?.[lane] ?? limit.maxKmh;
}
