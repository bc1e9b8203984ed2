import type { Pose } from '../../road/geometry';
import type { Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { NEAR_DEPTH_M } from '../viewport';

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

export interface DrawItem extends Projection {
  sortDistanceM: number;
  draw: Prop['draw'];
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

/** Appends the visible `props` to `drawList`. Their poses and `viewpoint` share one frame of reference. */
export function collectProps(drawList: DrawItem[], props: Prop[], viewpoint: Viewpoint, frame: Frame): void {
  const { x, z, sin, cos } = viewpoint;
  const { hasDecorations } = frame;
  const { slope } = frame.view;
  for (let index = 0; index < props.length; index++) {
    const prop = props[index];
    const { pose } = prop;
    const offsetX = pose.x - x;
    const offsetZ = pose.z - z;
    const depthM = offsetX * sin + offsetZ * cos;
    if (depthM > prop.maxDepthM) continue;
    const { radiusM } = prop;
    const rightM = offsetX * cos - offsetZ * sin;
    const maxRightM = depthM * slope + radiusM * EDGE_MARGIN_RATIO;
    if (rightM > maxRightM || rightM < -maxRightM || depthM + radiusM < NEAR_DEPTH_M) continue;
    if (!hasDecorations && prop.isDecoration) continue;
    const item = {
      rightM,
      depthM,
      yawRad: pose.yawRad - viewpoint.yawRad,
      sortDistanceM: 0,
      draw: prop.draw,
    };
    item.sortDistanceM = prop.getSortDistance(item);
    drawList.push(item);
  }
}
