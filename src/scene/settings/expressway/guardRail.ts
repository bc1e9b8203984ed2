import range from 'lodash/range';

import type { Painter } from '../../graphics/painter';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addFence } from '../fence';
import { sortByFarEnd } from './farEndSorting';

export const GUARD_RAIL_SETBACK_M = 0.45;

const BEAM = { y: 0.46, height: 0.42 };
const POST = { spacingM: 3, widthM: 0.24 };
const COLORS = { post: '#6d7a8e', beam: '#e4eaf0', groove: '#9aa7b8', reflector: '#ffb02e' };
const MAX_DEPTH_M = 135;
const SAMPLE_COUNT = 9;
const TOLERANCE_M = 0.05;

interface Extent {
  startM: number;
  endM: number;
}

function paintGuardRail(painter: Painter, lengthM: number): void {
  painter.paintReflective(() => {
    for (const x of getEvenPositions({ lengthM }, POST.spacingM)) {
      painter.fillRect({ x, y: 0, width: POST.widthM, height: BEAM.y + BEAM.height + 0.06 }, COLORS.post);
    }
    painter.fillRect({ ...BEAM, x: 0, width: lengthM + TOLERANCE_M }, COLORS.beam);
    painter.fillRect({ x: 0, y: BEAM.y + 0.15, width: lengthM + TOLERANCE_M, height: 0.12 }, COLORS.groove);
  });
  painter.paintEmissive(() => {
    for (const x of getEvenPositions({ lengthM }, 2 * POST.spacingM)) {
      painter.fillRect({ x, y: BEAM.y + 0.12, width: 0.5, height: 0.18 }, COLORS.reflector);
    }
  });
}

/** Returns the part of `roadside` on which a rail keeps clear of every other carriageway and plot. */
export function findRailExtent(roadside: Roadside): Extent | null {
  const { lengthM } = roadside;
  const isClear = (alongM: number) => {
    // The ends are tested inside the roadside, where a wider section that follows does not count.
    const sampleM = Math.max(GUARD_RAIL_SETBACK_M, Math.min(alongM, lengthM - GUARD_RAIL_SETBACK_M));
    return (
      roadside.getClearance(roadside.getPose(sampleM, GUARD_RAIL_SETBACK_M)) >
      GUARD_RAIL_SETBACK_M - TOLERANCE_M
    );
  };
  if (isClear(0) && isClear(lengthM)) return { startM: 0, endM: lengthM };
  const clearPositionsM = range(SAMPLE_COUNT + 1)
    .map((index) => (index * lengthM) / SAMPLE_COUNT)
    .filter(isClear);
  if (clearPositionsM.length < 2) return null;
  return { startM: clearPositionsM[0], endM: clearPositionsM[clearPositionsM.length - 1] };
}

export function addGuardRail(roadside: Roadside, extent: Extent): void {
  addFence(sortByFarEnd(roadside), {
    ...extent,
    setbackM: GUARD_RAIL_SETBACK_M,
    maxDepthM: MAX_DEPTH_M,
    paint: paintGuardRail,
  });
}
