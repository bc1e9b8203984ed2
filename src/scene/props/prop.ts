import type { Pose } from '../../road/geometry';
import type { Frame } from '../frame';

/** A prop's pose relative to the camera. */
export interface Projection {
  rightM: number;
  depthM: number;
  yawRad: number;
}

/** Anything that stands on the ground. Props are drawn from the farthest to the nearest. */
export interface Prop {
  pose: Pose;
  /** Of a circle on the ground that contains it. */
  radiusM: number;
  maxDepthM: number;
  /** The reduced quality level omits decorations. */
  isDecoration: boolean;
  getSortDistance(projection: Projection): number;
  draw(frame: Frame, projection: Projection): void;
}

/** The sort bias of a prop below the level of the road. Such a prop is drawn before the ground, without fog. */
export const BELOW_GROUND_BIAS_M = 1000;

// Converts a radius into a lateral distance from the slanted edge of the view.
export const EDGE_MARGIN_RATIO = 1.1;

export function getCenterDistance({ rightM, depthM }: Projection): number {
  return Math.sqrt(rightM * rightM + depthM * depthM);
}

/** Returns true if the camera sees the prop's -z side. */
export function isFacingCamera({ rightM, depthM, yawRad }: Projection): boolean {
  return depthM * Math.cos(yawRad) + rightM * Math.sin(yawRad) > 0;
}
