import { drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Box: 229 × 139, with the bell on the left. */
export function drawHorn({ color }: PictogramColors): Markup {
  const bell = 'M0 0 C10 28 38 58 66 58 V73 C36 73 12 95 0 120 Z';
  const mouthpiece = 'M200 94 L229 90 V107 L200 104 Z';
  const tube = 'M64 65.5 H165 A33 33 0 0 1 165 131.5 H73 A16.5 16.5 0 0 1 73 98.5 H200';
  return (
    drawPath(`${bell} ${mouthpiece}`, { fill: color }) + drawPath(tube, { stroke: color, strokeWidth: 15 })
  );
}
