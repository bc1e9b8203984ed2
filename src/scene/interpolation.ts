import type { Pose } from '../road/geometry';
import type { RoadUser } from '../simulation/types';

export const FULL_TURN_RAD = 2 * Math.PI;

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Returns 0 where `value` is at or before `from`, and 1 where it is at or beyond `to`. */
export function getRampRatio(value: number, from: number, to: number): number {
  const ratio = (value - from) / (to - from);
  return ratio < 0 ? 0 : ratio > 1 ? 1 : ratio;
}

/** Returns the equivalent angle in [-pi, pi]. */
export function normalizeAngle(angleRad: number): number {
  return angleRad - FULL_TURN_RAD * Math.round(angleRad / FULL_TURN_RAD);
}

export function interpolatePose({ previousPose, pose }: RoadUser, ratio: number): Pose {
  const { x, z, yawRad } = previousPose;
  const turnRad = pose.yawRad - yawRad;
  return {
    x: x + (pose.x - x) * ratio,
    z: z + (pose.z - z) * ratio,
    yawRad: turnRad === 0 ? yawRad : yawRad + normalizeAngle(turnRad) * ratio,
  };
}
