import type { Setting } from '../content/types';
import type { CrossSection, SignFace, SpeedLimit } from './sectionTypes';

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

export function getLaneSpeedMax(limit: SpeedLimit, lane: number): number {
  return limit.laneMaxKmh?.[lane] ?? limit.maxKmh;
}
