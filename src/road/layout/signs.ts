import { getLeftEdge, getRightEdge } from '../crossSection';
import type { RoadProfile, Section, SectionExit, SignFace, SignMount } from '../sectionTypes';
import { createSpeedFace } from '../speedLimits';
import { addApproach, getExitPose } from './carriageway';
import { getSectionAt, type Layout } from './layout';

const POST_SETBACK_M = 0.8;
const SIDE_ROAD_SIGN_DEPTH_M = 1;
const MAX_LIMIT_STEP_KMH = 20;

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

/** Posts `faces` at the mouth of an exit, on the corner that faces the approach. */
export function postMouthSign(section: Section, exit: SectionExit, faces: SignFace[]): void {
  const lateralM =
    exit.direction === 'right'
      ? getLeftEdge(section.profile) - POST_SETBACK_M
      : getRightEdge(section.profile) + POST_SETBACK_M;
  const atM = exit.clearM + SIDE_ROAD_SIGN_DEPTH_M;
  section.signs.push({ kind: 'post', atM, faces, pose: getExitPose(section, exit, atM, lateralM) });
}

/** Changes the maximum to `maxKmh` with P.127 signs, each after its own approach. */
export function addSpeedLimit(layout: Layout, maxKmh: number): void {
  do {
    const { limit } = layout.profile;
    const stepKmh = Math.max(maxKmh, limit.maxKmh - MAX_LIMIT_STEP_KMH);
    const sign = createSpeedFace('p127', stepKmh);
    addApproach(layout);
    postSign(layout, [sign]);
    layout.profile = { ...layout.profile, limit: { maxKmh: stepKmh, minKmh: limit.minKmh, sign } };
  } while (layout.profile.limit.maxKmh > maxKmh);
}
