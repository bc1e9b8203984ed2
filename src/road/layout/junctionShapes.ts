import { getAxisOffset, getHalfWidth, getLaneCenter, LANE_WIDTH_M } from '../crossSection';
import { type ArcShape, createStraight, createTurn, getPathLength } from '../geometry';
import type { CrossSection, ExitDirection } from '../sectionTypes';

const KERB_RADIUS_M = 4.4;
export const ROUNDABOUT = { islandRadiusM: 8.5, laneRadiusM: 11.5, outerRadiusM: 14.5, entryRadiusM: 9 };

/** Distance that a U-turn drives beyond the mouth and back. It is whole, as all route distances are. */
export const U_TURN_DETOUR_M = 22;

const MEDIAN_OPENING_RADIUS_M = 8;
const U_TURN_RETURN_ANGLE_RAD = 0.35;

/** How a kind of junction is driven, from the mouth of the approach to the mouth of an arm. */
export interface JunctionShape {
  mouthRadiusM: number;
  createPassage(armYawRad: number, lane: number): ArcShape[];
}

/** Returns the lane that `direction` is taken from. Straight on, every lane is parallel to this one. */
export function getTurnLane(direction: ExitDirection, { lanes }: CrossSection): number {
  return direction === 'right' ? lanes - 1 : 0;
}

/** `minArmAngleRad` is the smallest angle between neighbouring arms, which must not overlap. */
export function createCrossroadsShape(crossSection: CrossSection, minArmAngleRad: number): JunctionShape {
  const mouthRadiusM =
    getHalfWidth(crossSection) / Math.tan(Math.min(minArmAngleRad, Math.PI / 2) / 2) + KERB_RADIUS_M;
  return {
    mouthRadiusM,
    createPassage(armYawRad, lane) {
      if (armYawRad === 0) return [createStraight(2 * mouthRadiusM)];
      const offsetM = getLaneCenter(lane) - getAxisOffset(crossSection);
      const tangentM = mouthRadiusM - offsetM * Math.tan(armYawRad / 2);
      return [createTurn(armYawRad, tangentM / Math.tan(Math.abs(armYawRad) / 2))];
    },
  };
}

/** For one lane each way. The entry and exit curves are tangent to the circulating lane. */
export function createRoundaboutShape(): JunctionShape {
  const { laneRadiusM, entryRadiusM } = ROUNDABOUT;
  const entryAngleRad = Math.acos((getLaneCenter(0) + entryRadiusM) / (laneRadiusM + entryRadiusM));
  const entry = createTurn(entryAngleRad, entryRadiusM);
  return {
    mouthRadiusM: (laneRadiusM + entryRadiusM) * Math.sin(entryAngleRad),
    createPassage: (armYawRad) => [entry, createTurn(armYawRad - 2 * entryAngleRad, laneRadiusM), entry],
  };
}

/** For at least two lanes each way: a U-turn swings into the second lane, then returns to the first. */
export function createMedianOpeningShape({ medianM }: CrossSection): JunctionShape {
  const returnRadiusM = LANE_WIDTH_M / (2 * (1 - Math.cos(U_TURN_RETURN_ANGLE_RAD)));
  const curves = [
    createTurn(-Math.PI, medianM / 2 + LANE_WIDTH_M),
    createTurn(-U_TURN_RETURN_ANGLE_RAD, returnRadiusM),
    createTurn(U_TURN_RETURN_ANGLE_RAD, returnRadiusM),
  ];
  const returnAdvanceM = 2 * returnRadiusM * Math.sin(U_TURN_RETURN_ANGLE_RAD);
  const uTurn = [createStraight((U_TURN_DETOUR_M - getPathLength(curves) + returnAdvanceM) / 2), ...curves];
  return {
    mouthRadiusM: MEDIAN_OPENING_RADIUS_M,
    createPassage: (armYawRad) => (armYawRad === 0 ? [createStraight(2 * MEDIAN_OPENING_RADIUS_M)] : uTurn),
  };
}
