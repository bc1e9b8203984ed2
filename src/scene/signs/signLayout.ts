// At its true size, a sign would be readable for a tenth of a second. It is drawn at a legible size from its
// reading depth onwards, and grows more slowly than its surroundings.
import groupBy from 'lodash/groupBy';

import { getSignImage } from '../../assets/signImages';
import type { Section, SignFace, SignMount } from '../../road/sectionTypes';
import { toMps } from '../../road/units';
import { DIMENSIONS } from '../../simulation/dimensions';
import { FOLLOW_DISTANCE_M, type View } from '../viewport';

const LEGIBLE_SIZE_PT = 46;
const READING_SEC = 3.5;
const MIN_READING_DEPTH_M = 56;
const GROWTH = { exponent: 0.4, maxRatio: 1.65 };
const PLATE_SIZE_RATIO = 1.05;
// The white rims of two faces overlap, so that no sliver of scenery flickers between them.
const FACE_GAP_RATIO = 0.07;

/** One face, in multiples of the sign size. `bottom` is measured up from the bottom of its stack. */
export interface FaceLayout {
  source: number;
  width: number;
  height: number;
  bottom: number;
}

export interface FaceStack {
  faces: FaceLayout[];
  width: number;
  height: number;
}

/** Returns true for a sign on a side road, which the driver must read before the junction. */
export function isMouthSign({ junction }: Section, { atM, exit }: SignMount): boolean {
  return junction !== null && junction.kind !== 'fork' && atM > junction.lineM && !exit;
}

export function getReadingDepth(section: Section, mount: SignMount): number {
  const { maxKmh, laneMaxKmh = [] } = section.profile.limit;
  const readingM = toMps(Math.max(maxKmh, ...laneMaxKmh)) * READING_SEC;
  const depthM = Math.max(MIN_READING_DEPTH_M, FOLLOW_DISTANCE_M + DIMENSIONS.car.lengthM / 2 + readingM);
  if (!section.junction || !isMouthSign(section, mount)) return depthM;
  return depthM + mount.pose.z - (section.junction.lineM - section.startM);
}

/** Returns the side of a square face in design units. */
export function getSignSize(view: View, depthM: number, readingDepthM: number): number {
  const ratio = readingDepthM / depthM;
  const growth = ratio < 1 ? ratio : Math.min(GROWTH.maxRatio, ratio ** GROWTH.exponent);
  return (LEGIBLE_SIZE_PT / Math.min(1, view.pointsPerUnit)) * growth;
}

/** The first face has the area of a square one; the faces below it are about as wide as a square one. */
export function layOutStack(faces: SignFace[]): FaceStack {
  const stack: FaceStack = { faces: [], width: 0, height: 0 };
  for (let index = faces.length - 1; index >= 0; index--) {
    const { source, aspectRatio } = getSignImage(faces[index].signId, faces[index].variant);
    const width = index === 0 ? Math.sqrt(aspectRatio) : PLATE_SIZE_RATIO * Math.min(1, aspectRatio);
    const height = width / aspectRatio;
    const bottom = stack.faces.length > 0 ? stack.height + FACE_GAP_RATIO : 0;
    stack.faces.push({ source, width, height, bottom });
    stack.width = Math.max(stack.width, width);
    stack.height = bottom + height;
  }
  return stack;
}

/** `laneOffset` counts lanes from the middle of the driver's side of the road. */
export function layOutGantry(faces: SignFace[], laneCount: number): (FaceStack & { laneOffset: number })[] {
  const middleLane = (laneCount - 1) / 2;
  return Object.entries(groupBy(faces, ({ lane = middleLane }) => lane)).map(([lane, laneFaces]) => ({
    ...layOutStack(laneFaces),
    laneOffset: Number(lane) - middleLane,
  }));
}
