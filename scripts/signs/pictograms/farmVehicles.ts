import { drawPath, drawRectangle } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawBody, drawWheels } from './vehicleParts';

/** Box: 211 × 138, facing left. */
export function drawTractor(colors: PictogramColors): Markup {
  const body = `M112 0 H187 L196 49 L211 62 L206 68 L191 55 H146 L127 73 L123 104 H54 C45 80 16 78 3 94 L0 92 V80
    H22 L10 44 H38 L40 22 L49 25 V43 H99 Z`;
  const windows = ['M121 8 H143 V36 H114 Z', 'M154 8 H176 L183 36 H154 Z', 'M112 47 H142 L132 56 H112 Z'];
  return [
    drawBody(body, windows, colors),
    drawWheels({ centerXs: [25], centerY: 113, radius: 25, tyreWidth: 16.5 }, colors.color),
    drawWheels({ centerXs: [167], centerY: 100, radius: 38, tyreWidth: 20 }, colors.color),
  ].join('');
}

/** Box: 230 × 116, facing left. */
export function drawFarmLorry({ color }: PictogramColors): Markup {
  const body = `M0 44 H11 V26 H57 V0 H62 V45 H230 V95 H219 C214 54 154 54 149 92 H67 L52 64 H0 Z`;
  const steeringWheel = 'M66 47 L81 33 M74 25 L88 41';
  return [
    drawPath(body, { fill: color }),
    drawPath(steeringWheel, { stroke: color, strokeWidth: 4.5 }),
    ...[106, 151, 196].map((x) => drawRectangle({ x, y: 10, width: 34, height: 29 }, { fill: color })),
    drawWheels({ centerXs: [29, 182], centerY: 93.5, radius: 22.5, tyreWidth: 11 }, color),
  ].join('');
}
