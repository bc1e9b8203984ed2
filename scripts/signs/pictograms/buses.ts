import { drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { createCirclePath, drawBody, drawWheels } from './vehicleParts';

/** Box: 168 × 192. */
export function drawBusFront(colors: PictogramColors): Markup {
  const body = `M24 0 H144 Q154 0 155 10 L168 110 L164 148 L167 152 V174 H1 V152 L4 148 L0 110 L13 10
    Q14 0 24 0 Z`;
  const destinationBoard = 'M43 6 H125 V28 H43 Z';
  const windscreen = 'M16 38 L79 33 V96 H10 Z M89 33 L152 38 L158 96 H89 Z';
  const headlights = [24, 40, 128, 144].map((x) => createCirclePath([x, 127], 8));
  const bumper = 'M16 150 H152 V157 H16 Z';
  const tyres = drawPath('M15 172 H45 V192 H15 Z M123 172 H153 V192 H123 Z', { fill: colors.color });
  return drawBody(body, [destinationBoard, windscreen, ...headlights, bumper], colors) + tyres;
}

/** Box: 258 × 91, facing left. */
export function drawCoachSide(colors: PictogramColors): Markup {
  const body = 'M7 0 H241 C251 0 258 7 258 16 V68 L207 75 H0 V7 Q0 0 7 0 Z';
  const door = 'M7 11 H25 Q29 11 29 15 V58 Q29 67 21 67 H7 Z';
  const windows = [36, 91, 146, 201].map((x) => `M${x} 16 h47 v18 h-47 Z`);
  const wheels = drawWheels({ centerXs: [55, 188], centerY: 75, radius: 16 }, colors.color);
  return drawBody(body, [door, ...windows], colors) + wheels;
}
