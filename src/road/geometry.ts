/** Metres on the ground, with x east and z north. `yawRad` is clockwise from north. */
export interface Pose {
  x: number;
  z: number;
  yawRad: number;
}

export interface ArcShape {
  lengthM: number;
  /** Radians per metre: positive turns right, 0 is straight. */
  curvature: number;
}

export interface Arc extends ArcShape {
  start: Pose;
}

export type Path = Arc[];

export const ORIGIN: Pose = { x: 0, z: 0, yawRad: 0 };

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function createStraight(lengthM: number): ArcShape {
  return { lengthM, curvature: 0 };
}

export function createTurn(angleRad: number, radiusM: number): ArcShape {
  return { lengthM: Math.abs(angleRad) * radiusM, curvature: Math.sign(angleRad) / radiusM };
}

/** Converts `local`, which is relative to `origin`, into the frame that `origin` is in. */
export function composePose(origin: Pose, local: Pose): Pose {
  const sin = Math.sin(origin.yawRad);
  const cos = Math.cos(origin.yawRad);
  return {
    x: origin.x + local.x * cos + local.z * sin,
    z: origin.z - local.x * sin + local.z * cos,
    yawRad: origin.yawRad + local.yawRad,
  };
}

export function offsetPose(pose: Pose, rightM: number, forwardM = 0): Pose {
  return composePose(pose, { x: rightM, z: forwardM, yawRad: 0 });
}

/** Returns the pose `distanceM` along `arc` and `lateralM` to its right. */
export function getArcPose({ start, curvature }: Arc, distanceM: number, lateralM = 0): Pose {
  if (curvature === 0) return offsetPose(start, lateralM, distanceM);
  const angleRad = distanceM * curvature;
  const radiusM = 1 / curvature - lateralM;
  return composePose(start, {
    x: 1 / curvature - radiusM * Math.cos(angleRad),
    z: radiusM * Math.sin(angleRad),
    yawRad: angleRad,
  });
}

export function createPath(start: Pose, shapes: ArcShape[]): Path {
  let nextStart = start;
  return shapes.map((shape) => {
    const arc = { ...shape, start: nextStart };
    nextStart = getArcPose(arc, arc.lengthM);
    return arc;
  });
}

export function getPathLength(shapes: ArcShape[]): number {
  return shapes.reduce((totalM, shape) => totalM + shape.lengthM, 0);
}

/** A `distanceM` outside `path` extends its first or last arc. */
export function getPathPose(path: Path, distanceM: number, lateralM = 0): Pose {
  let index = 0;
  let remainingM = distanceM;
  while (index < path.length - 1 && remainingM > path[index].lengthM) {
    remainingM -= path[index].lengthM;
    index++;
  }
  return getArcPose(path[index], remainingM, lateralM);
}
