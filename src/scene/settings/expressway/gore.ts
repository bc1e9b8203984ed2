// The gore is the wedge between the through lanes and an exit ramp. Both functions take the ramp's left side.
import { LANE_WIDTH_M } from '../../../road/crossSection';
import { EXPRESSWAY_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { GUARD_RAIL_SETBACK_M } from './guardRail';

const CHEVRON = { spacingM: 2.6, thicknessM: 0.8, minWidthM: 0.4 };
// Draws the cushion over the ends of both rails.
const CUSHION_SORT_BIAS_M = -3;

export function paintGoreChevrons(painter: Painter, roadside: Roadside): void {
  const { lanes, shoulderM } = roadside.section.profile;
  const { spacingM, thicknessM, minWidthM } = CHEVRON;
  const laneEdgeX = lanes * LANE_WIDTH_M;
  for (const alongM of getEvenPositions(roadside, spacingM)) {
    const { x: rampEdgeX, z } = roadside.getPose(alongM, 0);
    const widthM = rampEdgeX - laneEdgeX;
    if (widthM < minWidthM || widthM > shoulderM) continue;
    const tipX = laneEdgeX + widthM / 2;
    const tipZ = z - widthM / 2;
    for (const x of [laneEdgeX, rampEdgeX]) {
      // prettier-ignore
      painter.fillQuad([[tipX, tipZ], [x, z], [x, z + thicknessM], [tipX, tipZ + thicknessM]], ROAD_COLORS.whitePaint);
    }
  }
}

export function addCrashCushion(roadside: Roadside, alongM: number): void {
  const pose = roadside.getPose(alongM, GUARD_RAIL_SETBACK_M);
  roadside.addProp(
    createBillboard(EXPRESSWAY_SPRITES.crashCushion, pose, { sortBiasM: CUSHION_SORT_BIAS_M }),
  );
}
