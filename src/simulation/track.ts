import { type Arc, composePose, getArcPose, type Pose } from '../road/geometry';
import type { RoutePosition } from '../road/placement';

/** One arc of the route in world coordinates. A vehicle keeps it, so a pose on a straight needs no sine. */
export interface Track extends Arc {
  startM: number;
  endM: number;
  pathLateralM: number;
  sin: number;
  cos: number;
}

export function findTrack({ placement, exit }: RoutePosition, distanceM: number): Track {
  const { path, pathLateralM } = exit;
  let index = 0;
  let { startM } = placement.section;
  while (index < path.length - 1 && distanceM >= startM + path[index].lengthM) {
    startM += path[index].lengthM;
    index++;
  }
  const { lengthM, curvature } = path[index];
  const start = composePose(placement.origin, path[index].start);
  const [sin, cos] = [Math.sin(start.yawRad), Math.cos(start.yawRad)];
  return { start, lengthM, curvature, startM, endM: startM + lengthM, pathLateralM, sin, cos };
}

export function getTrackPose(track: Track, distanceM: number, lateralM: number): Pose {
  const forwardM = distanceM - track.startM;
  const rightM = lateralM - track.pathLateralM;
  if (track.curvature !== 0) return getArcPose(track, forwardM, rightM);
  const { start, sin, cos } = track;
  return {
    x: start.x + rightM * cos + forwardM * sin,
    z: start.z - rightM * sin + forwardM * cos,
    yawRad: start.yawRad,
  };
}
