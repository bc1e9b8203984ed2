import { drawPath, drawRectangle } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawWheels } from './vehicleParts';

/** Box: 230 × 116, facing left. */
export function drawLorrySide({ color }: PictogramColors): Markup {
  const cab = drawPath('M0 99 V93 H6 V53 H25 Q29 30 44 15 H74 V90 H72 V99 Z', { fill: color });
  const cargoBox = drawRectangle({ x: 72, y: 0, width: 158, height: 90 }, { fill: color });
  return cab + cargoBox + drawWheels({ centerXs: [49, 181], centerY: 101, radius: 15 }, color);
}
