import clamp from 'lodash/clamp';

import { createView } from '../scene/viewport';

/** In design units from the horizon: just above a traffic light. */
const CROP_TOP_Y = -92;

/** Returns the vertical `contentPosition`, in percent, of the part to show of a snapshot of the whole screen. */
export function getCropPositionPercent(
  screenSize: { width: number; height: number },
  aspectRatio: number,
): number {
  const { top, bottom, halfWidth } = createView({ ...screenSize, pixelRatio: 1 });
  const overflowHeight = bottom - top - (2 * halfWidth) / aspectRatio;
  return clamp(Math.round((100 * (CROP_TOP_Y - top)) / overflowHeight), 0, 100);
}
