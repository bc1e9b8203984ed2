import { type Arc, getArcPose, getPathPose, ORIGIN, type Pose, toRadians } from '../geometry';
import type { Landmark } from '../landmarks';
import type { CrossSection, Marking, Section, SectionExit, Strip } from '../sectionTypes';
import { getDefaultLimit, isDefaultLimit } from '../speedLimits';
import { appendSection, getSectionAt, getTravelDistance, type Layout, updateProfile } from './layout';

const MIN_TAPER_M = 36;
const TAPER_SEC = 2.5;
const MIN_APPROACH_M = 54;
const APPROACH_SEC = 4;
const RUN_OUT_M = 18;
// A sharper bend hides oncoming traffic, so its centre line is solid.
const MAX_OPEN_CURVATURE = 1 / 400;

interface RoadOptions {
  lengthM: number;
  /** Positive bends right. */
  turnDeg?: number;
  landmark?: Landmark;
  closedLanes?: number[];
  hasSolidCenterLine?: boolean;
  hasSolidLaneLines?: boolean;
}

export function createStrip(arc: Arc, crossSection: CrossSection, overrides?: Partial<Strip>): Strip {
  return {
    ...arc,
    from: crossSection,
    to: crossSection,
    hasSolidCenterLine: true,
    hasSolidLaneLines: false,
    ...overrides,
  };
}

function createThroughExit(arc: Arc, clearM: number): SectionExit {
  return { direction: 'straight', path: [arc], pathLateralM: 0, end: getArcPose(arc, arc.lengthM), clearM };
}

export function addRoad(layout: Layout, options: RoadOptions): Section {
  const { lengthM, turnDeg = 0, landmark = null, closedLanes = [], hasSolidLaneLines = false } = options;
  const arc = { start: ORIGIN, lengthM, curvature: toRadians(turnDeg) / lengthM };
  const hasSolidCenterLine =
    options.hasSolidCenterLine ??
    (layout.profile.lanes > 1 || landmark !== null || Math.abs(arc.curvature) > MAX_OPEN_CURVATURE);
  return appendSection(layout, {
    lengthM,
    landmark,
    closedLanes,
    strips: [createStrip(arc, layout.profile, { hasSolidCenterLine, hasSolidLaneLines })],
    exits: [createThroughExit(arc, layout.endM)],
  });
}

/** Adds the road that a car covers in `durationSec` at the limit in force. */
export function addTimedRoad(
  layout: Layout,
  durationSec: number,
  options?: Omit<RoadOptions, 'lengthM'>,
): Section {
  return addRoad(layout, { lengthM: getTravelDistance(layout, durationSec), ...options });
}

export function getApproachLength(layout: Layout): number {
  return Math.max(MIN_APPROACH_M, getTravelDistance(layout, APPROACH_SEC));
}

/** Adds the straight on which a driver reads the sign that is posted next. */
export function addApproach(layout: Layout): Section {
  return addRoad(layout, { lengthM: getApproachLength(layout) });
}

/** Adds a short straight, so that a sign stands neither on a bend nor on the boundary of its situation. */
export function addRunOut(layout: Layout): void {
  addRoad(layout, { lengthM: RUN_OUT_M });
}

/** A default limit follows the new cross-section: it is higher on a divided road. */
export function addTaper(layout: Layout, changes: Partial<CrossSection>): Section {
  const lengthM = Math.max(MIN_TAPER_M, getTravelDistance(layout, TAPER_SEC));
  const section = addRoad(layout, { lengthM, hasSolidCenterLine: true });
  updateProfile(layout, changes);
  const { setting, limit } = layout.profile;
  if (isDefaultLimit(limit)) updateProfile(layout, { limit: getDefaultLimit(setting, layout.profile) });
  section.endCrossSection = layout.profile;
  section.strips[0].to = layout.profile;
  return section;
}

export function getExitPose(section: Section, exit: SectionExit, atM: number, lateralM: number): Pose {
  return getPathPose(exit.path, atM - section.startM, lateralM - exit.pathLateralM);
}

export function paintMarking(layout: Layout, kind: Marking['kind'], atM: number): void {
  const section = getSectionAt(layout, atM);
  section.markings.push({ kind, pose: getExitPose(section, section.exits[0], atM, 0) });
}
