import { createCrossSection, getLaneCenter, getRightEdge, LANE_WIDTH_M } from '../crossSection';
import {
  createPath,
  createStraight,
  getArcPose,
  getPathLength,
  getPathPose,
  offsetPose,
  ORIGIN,
  type Path,
  toRadians,
} from '../geometry';
import type { CrossSection, Junction, RoadProfile, Section, Strip } from '../sectionTypes';
import { getLimitFaces } from '../speedLimits';
import { addRoad, createStrip, getApproachLength, getExitPose } from './carriageway';
import type { JunctionSection } from './junction';
import { appendSection, type Layout, updateProfile } from './layout';
import { mountSign, POST_SETBACK_M } from './signs';

export const RAMP: CrossSection = { lanes: 1, oncomingLanes: 0, medianM: 0, shoulderM: 0 };
const RAMP_BEND = { lengthM: 70, curvature: toRadians(24) / 70 };
const RAMP_STRAIGHT = createStraight(90);
const RAMP_TAPER = createStraight(90);
export const FORK_APPROACH = createStraight(90);
const FORK_RUN_OUT_M = 70;
// Long enough for its far end to stay out of view from the ramp.
const MAIN_CARRIAGEWAY_M = 260;

/** The bend gains the emergency lane of `main`, so that their edges meet. */
function createMergingStrips([straight, bend]: Path, main: CrossSection): Strip[] {
  const to = { ...RAMP, shoulderM: main.shoulderM };
  return [createStrip(straight, RAMP), createStrip(bend, RAMP, { to })];
}

/** Continues a `RAMP` onto an expressway of `lanes` lanes, and returns the acceleration lane's section. */
export function addEntryRamp(
  layout: Layout,
  { lanes, lengthM }: { lanes: number; lengthM: number },
): Section {
  updateProfile(layout, { setting: 'expressway' });
  const path = createPath(ORIGIN, [RAMP_STRAIGHT, RAMP_BEND]);
  const rampLengthM = getPathLength(path);
  const end = getPathPose(path, rampLengthM, -lanes * LANE_WIDTH_M);
  const main = createCrossSection('expressway', lanes);
  const mainArc = { ...createStraight(MAIN_CARRIAGEWAY_M), start: offsetPose(end, 0, -MAIN_CARRIAGEWAY_M) };
  appendSection(layout, {
    lengthM: rampLengthM,
    strips: [...createMergingStrips(path, main), createStrip(mainArc, main)],
    exits: [{ direction: 'straight', path, pathLateralM: 0, end, clearM: layout.endM }],
  });
  updateProfile(layout, { ...main, lanes: lanes + 1 });
  const section = addRoad(layout, { lengthM });
  section.laneShift = lanes;
  return section;
}

/** Adds `lengthM` of expressway, at whose end a ramp joins as one more lane on the right. */
export function addJoiningRamp(layout: Layout, lengthM: number): void {
  const { lanes } = layout.profile;
  const end = offsetPose(ORIGIN, lanes * LANE_WIDTH_M, lengthM);
  const bendStart = getArcPose({ ...RAMP_BEND, start: end }, -RAMP_BEND.lengthM);
  const path = createPath(offsetPose(bendStart, 0, -RAMP_STRAIGHT.lengthM), [RAMP_STRAIGHT, RAMP_BEND]);
  addRoad(layout, { lengthM }).strips.push(...createMergingStrips(path, layout.profile));
  updateProfile(layout, { lanes: lanes + 1 });
}

/** Each arm repeats the limit, far enough behind the exit's own gantry not to be hidden by it. */
function repeatLimitOnArms(layout: Layout, section: JunctionSection): void {
  const atM = section.junction.lineM + getApproachLength(layout);
  const faces = getLimitFaces(section.profile.limit);
  const [mainExit, rampExit] = section.exits;
  mountSign(section, mainExit, { atM, faces, exit: 'straight' });
  const lateralM = rampExit.pathLateralM + getRightEdge(RAMP) + POST_SETBACK_M;
  section.signs.push({
    kind: 'post',
    atM,
    faces,
    exit: 'right',
    pose: getExitPose(section, rampExit, atM, lateralM),
  });
}

/** Adds an exit ramp from the right lane. Both arms end with `changes`, so the same road follows either exit. */
export function addFork(layout: Layout, changes: Partial<RoadProfile>): JunctionSection {
  const { profile, endM: startM } = layout;
  updateProfile(layout, changes);
  const endProfile = layout.profile;
  const rampOffsetM = (profile.lanes - 1) * LANE_WIDTH_M;
  const shapes = [FORK_APPROACH, RAMP_BEND, RAMP_STRAIGHT, RAMP_TAPER];
  const lengthM = getPathLength(shapes);
  const path = createPath(offsetPose(ORIGIN, rampOffsetM), shapes);
  const [, bend, straight, taper] = path;
  const mainPath = createPath(ORIGIN, [createStraight(lengthM - RAMP_TAPER.lengthM), RAMP_TAPER]);
  const junction: Junction = {
    kind: 'fork',
    lineM: startM + FORK_APPROACH.lengthM,
    center: offsetPose(ORIGIN, getLaneCenter(profile.lanes - 1), FORK_APPROACH.lengthM),
    arms: [],
    hasTrafficLight: false,
    laneArrows: null,
  };
  const section = appendSection(layout, {
    lengthM,
    junction,
    profile,
    strips: [
      createStrip(mainPath[0], profile),
      createStrip(mainPath[1], profile, { to: endProfile }),
      createStrip(bend, RAMP),
      createStrip(straight, RAMP),
      createStrip(taper, RAMP, {
        start: offsetPose(taper.start, -rampOffsetM),
        startOffsetM: rampOffsetM,
        to: endProfile,
      }),
    ],
    exits: [
      {
        direction: 'straight',
        path: mainPath,
        pathLateralM: 0,
        end: getPathPose(mainPath, lengthM),
        clearM: junction.lineM,
      },
      {
        direction: 'right',
        path,
        pathLateralM: rampOffsetM,
        end: getPathPose(path, lengthM, -rampOffsetM),
        clearM: startM + lengthM,
      },
    ],
  }) as JunctionSection;
  repeatLimitOnArms(layout, section);
  addRoad(layout, { lengthM: FORK_RUN_OUT_M });
  return section;
}
