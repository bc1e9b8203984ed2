import { getAxisOffset, getLaneCenter } from '../crossSection';
import {
  createPath,
  createStraight,
  getPathLength,
  getPathPose,
  offsetPose,
  ORIGIN,
  toRadians,
} from '../geometry';
import { getSectionEnd } from '../placement';
import type { CrossSection, ExitDirection, Junction, Section, SectionExit, Strip } from '../sectionTypes';
import { getLimitFaces } from '../speedLimits';
import { createStrip, getExitPose, paintMarking } from './carriageway';
import {
  createCrossroadsShape,
  createMedianOpeningShape,
  createRoundaboutShape,
  getTurnLane,
  type JunctionShape,
  U_TURN_DETOUR_M,
} from './junctionShapes';
import { appendSection, type Layout } from './layout';
import { mountSign } from './signs';

export const LINE_TO_MOUTH_M = 5;
/** Every junction's section runs on for at least this distance after its line. */
export const MIN_LINE_TO_END_M = 85;
/** P.127 and R.306 end at a junction (QCVN 41, 26.8 and 34.3), so they are repeated this far beyond it. */
export const REPEATED_LIMIT_OFFSET_M = 47;

export const START_TO_LINE_M = { crossroads: 40, roundabout: 40, medianOpening: 80 };
const LINE_TO_END_M = {
  crossroads: MIN_LINE_TO_END_M,
  roundabout: 120,
  // A U-turn ends exactly beside the start of its section.
  medianOpening: 2 * LINE_TO_MOUTH_M + U_TURN_DETOUR_M + START_TO_LINE_M.medianOpening,
};
const CROSSWALK_OFFSET_M = 2;

export type JunctionSection = Section & { junction: Junction };

/** The yaw in degrees of each exit's arm. The first exit is the one that ordinary traffic prefers. */
export type ArmAngles = Partial<Record<ExitDirection, number>>;

export const CROSSROADS_ARMS: ArmAngles = { straight: 0, right: 90, left: -90 };
export const T_JUNCTION_ARMS: ArmAngles = { right: 90, left: -90 };
export const Y_JUNCTION_ARMS: ArmAngles = { right: 45, left: -45 };
export const LEFT_SIDE_ROAD_ARMS: ArmAngles = { straight: 0, left: -90 };
export const RIGHT_SIDE_ROAD_ARMS: ArmAngles = { straight: 0, right: 90 };
export const SLIP_ROAD_ARMS: ArmAngles = { straight: 0, right: 45 };
export const MEDIAN_OPENING_ARMS: ArmAngles = { straight: 0, uturn: 180 };

export interface JunctionOptions extends Partial<Pick<Junction, 'hasTrafficLight' | 'laneArrows'>> {
  kind?: keyof typeof START_TO_LINE_M;
  arms?: ArmAngles;
  line?: 'stopLine' | 'yieldLine';
  hasCrosswalks?: boolean;
}

/** Returns the yaw of every arm in clockwise order, ending with the approach. */
function getArmYaws(arms: ArmAngles): number[] {
  const anglesDeg = new Set([...Object.values(arms), 180]);
  return [...anglesDeg].sort((first, second) => first - second).map(toRadians);
}

function createShape(kind: Junction['kind'], crossSection: CrossSection, armYaws: number[]): JunctionShape {
  if (kind === 'roundabout') return createRoundaboutShape();
  if (kind === 'medianOpening') return createMedianOpeningShape(crossSection);
  const armAngles = armYaws.map((yawRad, index) => yawRad - (armYaws[index - 1] ?? -Math.PI));
  return createCrossroadsShape(crossSection, Math.min(...armAngles));
}

/** The last arc of an exit's path runs along its arm. */
function createArmStrip({ path, pathLateralM }: SectionExit, crossSection: CrossSection): Strip {
  const arc = path[path.length - 1];
  return createStrip({ ...arc, start: offsetPose(arc.start, -pathLateralM) }, crossSection);
}

function repeatSpeedLimit(section: Section): void {
  const faces = getLimitFaces(section.profile.limit);
  if (faces.length === 0) return;
  for (const exit of section.exits) {
    const atM = Math.min(exit.clearM + REPEATED_LIMIT_OFFSET_M, getSectionEnd(section) - 1);
    mountSign(section, exit, { atM, faces, exit: exit.direction });
  }
}

function paintCrosswalks(layout: Layout, section: JunctionSection): void {
  paintMarking(layout, 'crosswalk', section.junction.lineM + LINE_TO_MOUTH_M - CROSSWALK_OFFSET_M);
  for (const exit of section.exits) {
    section.markings.push({
      kind: 'crosswalk',
      pose: getExitPose(section, exit, exit.clearM + CROSSWALK_OFFSET_M, 0),
    });
  }
}

export function addJunction(layout: Layout, options: JunctionOptions = {}): JunctionSection {
  const { kind = 'crossroads', arms = CROSSROADS_ARMS, hasTrafficLight = false, laneArrows = null } = options;
  const { profile, endM: startM } = layout;
  const armYaws = getArmYaws(arms);
  const { mouthRadiusM, createPassage } = createShape(kind, profile, armYaws);
  const lengthM = START_TO_LINE_M[kind] + LINE_TO_END_M[kind];
  const approach = createStraight(START_TO_LINE_M[kind] + LINE_TO_MOUTH_M);

  const exits = (Object.entries(arms) as [ExitDirection, number][]).map(
    ([direction, angleDeg]): SectionExit => {
      const lane = getTurnLane(direction, profile);
      const pathLateralM = getLaneCenter(lane);
      const shapes = [approach, ...createPassage(toRadians(angleDeg), lane)];
      const clearOffsetM = getPathLength(shapes);
      const path = createPath(offsetPose(ORIGIN, pathLateralM), [
        ...shapes,
        createStraight(lengthM - clearOffsetM),
      ]);
      return {
        direction,
        path,
        pathLateralM,
        end: getPathPose(path, lengthM, -pathLateralM),
        clearM: startM + clearOffsetM,
      };
    },
  );
  const junction: Junction = {
    kind,
    lineM: startM + START_TO_LINE_M[kind],
    center: offsetPose(ORIGIN, getAxisOffset(profile), approach.lengthM + mouthRadiusM),
    arms: armYaws.map((yawRad) => ({ yawRad, mouthRadiusM })),
    hasTrafficLight,
    laneArrows,
  };
  const strips = [
    createStrip({ ...approach, start: ORIGIN }, profile),
    // A U-turn leaves along the approach's own strip.
    ...exits.filter((exit) => exit.direction !== 'uturn').map((exit) => createArmStrip(exit, profile)),
  ];
  const section = appendSection(layout, { lengthM, strips, exits, junction }) as JunctionSection;

  if (options.line) paintMarking(layout, options.line, junction.lineM);
  if (options.hasCrosswalks) paintCrosswalks(layout, section);
  repeatSpeedLimit(section);
  return section;
}
