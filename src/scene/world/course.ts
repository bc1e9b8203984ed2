import times from 'lodash/times';

import { type Arc, getArcPose, type Pose } from '../../road/geometry';
import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import type { Point } from '../graphics/shapes';

const MAX_CHORD_ERROR_M = 0.025;
// The GPU backend draws a wider anti-aliased quad wrongly where the near plane cuts it.
const MAX_SMOOTH_BAND_WIDTH_M = 0.65;
// Hides the seam between two anti-aliased quads.
const SEGMENT_OVERLAP_M = 0.06;

/** A line on the ground with its own coordinates: a distance along it and an offset from it. */
export interface Course {
  lengthM: number;
  curvature: number;
  /** The pose points along the course. `alongM` may lie outside it. */
  getPose(alongM: number, offsetM: number): Pose;
}

export interface Band {
  fromOffsetM: number;
  toOffsetM: number;
  /** Default to the whole course. */
  startM?: number;
  endM?: number;
}

export function createArcCourse(arc: Arc): Course {
  return {
    lengthM: arc.lengthM,
    curvature: arc.curvature,
    getPose: (alongM, offsetM) => getArcPose(arc, alongM, offsetM),
  };
}

/** Returns the course that runs `getOffset` to the side of `course`. */
export function shiftCourse(course: Course, getOffset: (alongM: number) => number): Course {
  return {
    lengthM: course.lengthM,
    curvature: course.curvature,
    getPose: (alongM, offsetM) => course.getPose(alongM, getOffset(alongM) + offsetM),
  };
}

/** Returns the middle of the straight line between two poses, pointing along it, and its length. */
export function getChord(start: Pose, end: Pose): { pose: Pose; lengthM: number } {
  const yawRad = Math.atan2(end.x - start.x, end.z - start.z);
  return {
    pose: { x: (start.x + end.x) / 2, z: (start.z + end.z) / 2, yawRad },
    lengthM: Math.hypot(end.x - start.x, end.z - start.z),
  };
}

export function toGroundPoint({ x, z }: Pose): Point {
  return [x, z];
}

/** Returns the middles of equal parts of `course` that are about `spacingM` long. */
export function getEvenPositions({ lengthM }: Pick<Course, 'lengthM'>, spacingM: number): number[] {
  const count = Math.round(lengthM / spacingM);
  return times(count, (index) => ((index + 0.5) * lengthM) / count);
}

/** Returns the number of chords that follow `lengthM` of `course` closely. */
export function getSegmentCount({ curvature }: Course, lengthM: number): number {
  return Math.max(1, Math.ceil(lengthM * Math.sqrt(Math.abs(curvature) / (8 * MAX_CHORD_ERROR_M))));
}

/** Fills a band along `course`. Only a narrow band, such as a line or a kerb, is anti-aliased. */
export function fillBand(painter: Painter, course: Course, band: Band, color: Color): void {
  const { fromOffsetM, toOffsetM, startM = 0, endM = course.lengthM } = band;
  const isSmooth = Math.abs(toOffsetM - fromOffsetM) <= MAX_SMOOTH_BAND_WIDTH_M;
  const segmentCount = getSegmentCount(course, endM - startM);
  const segmentM = (endM - startM) / segmentCount;
  for (let index = 0; index < segmentCount; index++) {
    const nearM = startM + index * segmentM;
    const farM = nearM + segmentM + SEGMENT_OVERLAP_M;
    const corners = [
      toGroundPoint(course.getPose(nearM, fromOffsetM)),
      toGroundPoint(course.getPose(farM, fromOffsetM)),
      toGroundPoint(course.getPose(farM, toOffsetM)),
      toGroundPoint(course.getPose(nearM, toOffsetM)),
    ];
    if (isSmooth) painter.fillQuad(corners, color);
    else painter.fillArea(corners, color);
  }
}

/** Paints on the ground with the origin at `pose`, x to its right and y along its heading. */
export function paintAtPose(painter: Painter, pose: Pose, paint: () => void): void {
  painter.paintTransformed({ x: pose.x, y: pose.z, rotationRad: -pose.yawRad }, paint);
}
