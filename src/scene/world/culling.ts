import type { Viewpoint } from '../camera';
import { FAR_DEPTH_M } from '../viewport';
import type { Chunk } from './chunk';

const NEAREST_GROUND_DEPTH_M = 3;

/** The view on the ground, widened so that what is outside it stays out of sight for some frames. */
export interface Frustum {
  viewpoint: Viewpoint;
  /** The largest ratio of lateral offset to depth. */
  slope: number;
  marginM: number;
}

/** Returns how far beyond its own ground `chunk` must reach sideways to be in `frustum`; negative if it is. */
export function getGapToFrustum(chunk: Chunk, { viewpoint, slope, marginM }: Frustum): number {
  const { center } = chunk;
  const halfLengthM = chunk.halfLengthM + marginM;
  const x = center.x - viewpoint.x;
  const z = center.z - viewpoint.z;
  const depthM = x * viewpoint.sin + z * viewpoint.cos;
  const sideM = Math.abs(x * viewpoint.cos - z * viewpoint.sin);
  const sin = Math.abs(Math.sin(center.yawRad - viewpoint.yawRad));
  const cos = Math.sqrt(1 - sin * sin);
  const farEndM = depthM + cos * halfLengthM;
  const depthGapM = Math.max(NEAREST_GROUND_DEPTH_M - farEndM, depthM - cos * halfLengthM - FAR_DEPTH_M);
  const sideGapM = sideM - sin * halfLengthM - farEndM * slope;
  const minReachM = Math.max(depthGapM > 0 ? depthGapM / sin : 0, sideGapM / (cos + sin * slope));
  return minReachM - chunk.halfWidthM - marginM;
}
