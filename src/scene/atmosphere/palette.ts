import type { Color } from '../graphics/color';
import type { GradientStop } from '../graphics/paints';
import { FOCAL_LENGTH } from '../viewport';

/** In design units. A panorama repeats three times around the horizon. */
export const PANORAMA = { width: (2 * Math.PI * FOCAL_LENGTH) / 3, heightAboveHorizon: 176 };

const SKY_STOP_HEIGHTS = [340, 197, 75, 0];
const DAY_SKY_COLORS = ['#4fa9e0', '#93d0ec', '#dcedea', '#fdeed6'];
const NIGHT_SKY_COLORS = ['#0b1236', '#1a2260', '#3d3a80', '#6a4c88'];

/** Returns the sky's gradient in screen coordinates. */
export function getSkyStops(isNight: boolean): GradientStop[] {
  const colors = isNight ? NIGHT_SKY_COLORS : DAY_SKY_COLORS;
  return SKY_STOP_HEIGHTS.map((height, index) => ({ y: -height, color: colors[index] }));
}

export function getHazeColor(isNight: boolean): Color {
  return isNight ? '#54447f' : '#f8edda';
}
