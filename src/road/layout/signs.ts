import { getLeftEdge, getRightEdge } from '../crossSection';
import type { RoadProfile, Section, SectionExit, SignFace, SignMount } from '../sectionTypes';
import { addApproach, getExitPose } from './carriageway';
import { getSectionAt, type Layout } from './layout';

export const POST_SETBACK_M = 0.8;
const SIDE_ROAD_SIGN_DEPTH_M = 1;

/** Returns a stack of faces, from top to bottom. */
export function createFaces(...signIds: string[]): SignFace[] {
  return signIds.map((signId) => ({ signId }));
}

/** S.501: the length of road that the sign above it covers. */
export function createExtentPlate(extentM: number): SignFace {
  return { signId: 's501', variant: String(extentM) };
}

/** S.502: the distance to where the sign above it applies. */
export function createDistancePlate(distanceM: number): SignFace {
  return { signId: 's502', variant: String(distanceM) };
}

/** A post beside a wide or fast road leaves the screen too early for the far lane. */
function needsGantry({ setting, lanes, limit }: RoadProfile, faces: SignFace[]): boolean {
  const isWideAndFast = lanes > 3 || (lanes === 3 && limit.maxKmh > 60);
  return setting === 'expressway' || isWideAndFast || faces.some((face) => face.lane !== undefined);
}

export function mountSign(
  section: Section,
  exit: SectionExit,
  { atM, faces, ...overrides }: Pick<SignMount, 'atM' | 'faces'> & Partial<SignMount>,
): void {
  const kind = overrides.kind ?? (needsGantry(section.profile, faces) ? 'gantry' : 'post');
  const lateralM = kind === 'gantry' ? 0 : getRightEdge(section.endCrossSection) + POST_SETBACK_M;
  section.signs.push({ atM, faces, pose: getExitPose(section, exit, atM, lateralM), ...overrides, kind });
}

/** Posts `faces` at the end of the road so far, or at `atM` on it. */
export function postSign(
  layout: Layout,
  faces: SignFace[],
  { atM = layout.endM, kind }: Partial<Pick<SignMount, 'atM' | 'kind'>> = {},
): void {
  const section = getSectionAt(layout, atM);
  mountSign(section, section.exits[0], { atM, faces, kind });
}

/** Adds an approach with `faces` at its end, and returns where they stand. */
export function addSign(layout: Layout, faces: SignFace[], kind?: SignMount['kind']): number {
  addApproach(layout);
  postSign(layout, faces, { kind });
  return layout.endM;
}

/** Posts `faces` away from the right kerb: on an obstacle, or on the outside of a bend. */
export function postMarker(
  layout: Layout,
  faces: SignFace[],
  { atM, lateralM }: { atM: number; lateralM: number },
): void {
  const section = getSectionAt(layout, atM);
  section.signs.push({
    kind: 'post',
    atM,
    faces,
    pose: getExitPose(section, section.exits[0], atM, lateralM),
  });
}

/** Posts `faces` at the mouth of an exit, on the corner that faces the approach, and returns where. */
export function postMouthSign(section: Section, exit: SectionExit, faces: SignFace[]): number {
  const lateralM =
    exit.direction === 'right'
      ? getLeftEdge(section.profile) - POST_SETBACK_M
      : getRightEdge(section.profile) + POST_SETBACK_M;
  const atM = exit.clearM + SIDE_ROAD_SIGN_DEPTH_M;
  section.signs.push({ kind: 'post', atM, faces, pose: getExitPose(section, exit, atM, lateralM) });
  return atM;
}
