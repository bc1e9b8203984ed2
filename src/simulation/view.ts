import type { Pose } from '../road/geometry';

/** The scene's fog hides everything further than this from the car. */
export const VIEW_DISTANCE_M = 175;

const CAMERA_SETBACK_M = 12;
// Wider than the camera's own field of view, which lags the car in a turn.
const VIEW_SLOPE = 0.8;
const VIEW_MARGIN_M = 8;

/** Returns false only where the player sees nothing within `radiusM` of `pose`. */
export function isInView(carPose: Pose, pose: Pose, radiusM = 0): boolean {
  const eastM = pose.x - carPose.x;
  const northM = pose.z - carPose.z;
  const sin = Math.sin(carPose.yawRad);
  const cos = Math.cos(carPose.yawRad);
  const aheadM = eastM * sin + northM * cos;
  const sideM = Math.abs(eastM * cos - northM * sin);
  return (
    aheadM - radiusM < VIEW_DISTANCE_M &&
    sideM - radiusM < (aheadM + CAMERA_SETBACK_M) * VIEW_SLOPE + VIEW_MARGIN_M
  );
}
