import { toMps } from '../../road/units';
import type { Frame } from '../frame';
import { getRampRatio } from '../interpolation';

export const MAX_HALF_FADE_M = 2;
const MIN_HALF_FADE_M = 0.001;
const FADE_SEC = 0.35;

/**
 * Returns the opacity of something that fades out around `fadeDepthM`, before it would fill the screen. The fade
 * shortens with the car's speed, so that nothing stays translucent beside a car that has stopped.
 */
export function getNearOpacity({ simulation }: Frame, depthM: number, fadeDepthM: number): number {
  const halfFadeM = Math.min(
    MAX_HALF_FADE_M,
    MIN_HALF_FADE_M + (toMps(simulation.car.speedKmh) * FADE_SEC) / 2,
  );
  return getRampRatio(depthM, fadeDepthM - halfFadeM, fadeDepthM + halfFadeM);
}
