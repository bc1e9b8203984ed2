import times from 'lodash/times';

import { getAxisOffset, getHalfWidth } from '../../road/crossSection';
import {
  type Arc,
  type ArcShape,
  createPath,
  createStraight,
  createTurn,
  offsetPose,
} from '../../road/geometry';
import { ROUNDABOUT } from '../../road/layout/junctionShapes';
import type { Junction, Section } from '../../road/sectionTypes';
import type { Painter } from '../graphics/painter';
import { type Course, createArcCourse, fillBand, getSegmentCount, toGroundPoint } from '../world/course';
import type { Site } from '../world/types';
import { paintLaneArrows } from './laneArrows';
import { EDGE_LINE } from './laneLines';
import { ROAD_COLORS } from './palette';
import { addRoundaboutIsland } from './roundaboutIsland';
import { MEDIAN_KERB_M } from './surface';

const MIN_TURN_RAD = 1e-6;

interface Corner {
  /** From the heading into the junction to the heading out of it. */
  turnRad: number;
  halfWidthM: number;
  mouthRadiusM: number;
}

function getCornerShapes({ turnRad, halfWidthM, mouthRadiusM }: Corner): ArcShape[] {
  if (Math.abs(turnRad) < MIN_TURN_RAD) return [createStraight(2 * mouthRadiusM)];
  const tangentM = mouthRadiusM - halfWidthM * Math.tan(turnRad / 2);
  return [createTurn(turnRad, tangentM / Math.tan(Math.abs(turnRad) / 2))];
}

/** A fillet that starts at the mouth and touches the outer circle, the circle, and the same fillet again. */
function getRoundaboutShapes({ turnRad, halfWidthM, mouthRadiusM }: Corner): ArcShape[] {
  const { outerRadiusM } = ROUNDABOUT;
  const filletRadiusM =
    (mouthRadiusM ** 2 + halfWidthM ** 2 - outerRadiusM ** 2) / (2 * (outerRadiusM - halfWidthM));
  const filletRad = Math.acos((halfWidthM + filletRadiusM) / (outerRadiusM + filletRadiusM));
  const fillet = createTurn(filletRad, filletRadiusM);
  return [fillet, createTurn(turnRad - 2 * filletRad, outerRadiusM), fillet];
}

/** Returns the edges of the asphalt between the arms, anticlockwise. The roadside is on the right of each. */
export function getJunctionEdges({ profile }: Section, { kind, center, arms }: Junction): Arc[] {
  const halfWidthM = getHalfWidth(profile);
  const getShapes = kind === 'roundabout' ? getRoundaboutShapes : getCornerShapes;
  const corners = arms.map(({ yawRad, mouthRadiusM }, index) => {
    const nextYawRad = arms[index - 1]?.yawRad ?? arms[arms.length - 1].yawRad - 2 * Math.PI;
    const start = offsetPose({ ...center, yawRad: yawRad - Math.PI }, halfWidthM, -mouthRadiusM);
    return createPath(start, getShapes({ turnRad: nextYawRad - start.yawRad, halfWidthM, mouthRadiusM }));
  });
  return corners.reverse().flat();
}

function paintAsphalt(painter: Painter, { center }: Junction, edges: Course[]): void {
  const outline = edges.flatMap((edge) => {
    const segmentCount = getSegmentCount(edge, edge.lengthM);
    return times(segmentCount + 1, (index) => edge.getPose((index * edge.lengthM) / segmentCount, 0));
  });
  // The outline is concave, but all of it is visible from the centre, where the fan of triangles starts.
  painter.fillArea([center, ...outline, outline[0]].map(toGroundPoint), ROAD_COLORS.asphalt);
}

/** Rounds off the median at the mouth of each arm. */
function paintMedianNoses(painter: Painter, { profile }: Section, { center, arms }: Junction): void {
  const radiusM = profile.medianM / 2;
  for (const { yawRad, mouthRadiusM } of arms) {
    // The approach's strip points into the junction, and every other strip out of it.
    const lateralM = (yawRad === Math.PI ? 1 : -1) * (-radiusM - getAxisOffset(profile));
    const tip = offsetPose({ ...center, yawRad: yawRad - Math.PI }, lateralM, -mouthRadiusM);
    const rim = createArcCourse({ ...createTurn(Math.PI, radiusM), start: offsetPose(tip, -radiusM) });
    fillBand(painter, rim, { fromOffsetM: 0, toOffsetM: radiusM }, ROAD_COLORS.lawn);
    fillBand(painter, rim, { fromOffsetM: -0.03, toOffsetM: MEDIAN_KERB_M }, ROAD_COLORS.kerb);
  }
}

export function decorateJunction(
  site: Site,
  junction: Junction,
  { edges, hasEdgeLines }: { edges: Course[]; hasEdgeLines: boolean },
): void {
  const { kind, center, laneArrows, lineM } = junction;
  if (edges.length > 0) site.paintGround('road', (painter) => paintAsphalt(painter, junction, edges));
  site.paintGround('lines', (painter) =>
    painter.paintReflective(() => {
      if (hasEdgeLines) for (const edge of edges) fillBand(painter, edge, EDGE_LINE, ROAD_COLORS.whitePaint);
      if (laneArrows) paintLaneArrows(painter, laneArrows, lineM - site.section.startM);
    }),
  );
  if (site.section.profile.medianM > 0)
    site.paintGround('road', (painter) => paintMedianNoses(painter, site.section, junction));
  if (kind === 'roundabout') addRoundaboutIsland(site, center);
}
