import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawBody, drawWheels } from './vehicleParts';

/** Box: 233 × 116, facing left. */
export function drawAutoRickshaw(colors: PictogramColors): Markup {
  const { color } = colors;
  const body = `M60 0 H233 V94 H212 V69 H158 V94 H62 C58 66 24 57 4 80 L0 75 L44 46 Q47 44 48 41 L57 19 L50 12 Z`;
  const cab = 'M72 10 H117 V54 H99 V68 H84 V42 L72 36 L76 31 Q72 20 72 10 Z';
  const passengerWindow = 'M133 10 H222 V55 H133 Z';
  return [
    drawBody(body, [cab, passengerWindow], colors),
    drawCircle([84, 39], 6, { fill: color }),
    drawWheels({ centerXs: [29, 186], centerY: 94, radius: 22, tyreWidth: 8 }, color),
  ].join('');
}

/** Box: 230 × 84, facing left. */
export function drawMotorbikeWithCarriage({ color }: PictogramColors): Markup {
  const motorbike = `M53 21 L67 22 L72 29 H82 Q84 25 92 25 Q104 22 118 25 L120 29 Q138 32 135 38 L132 39
    C112 25 85 42 92 68 H64 L56 54 H52 Q51 43 42 36 Z`;
  const carriage = `M118 28 H182 L183 23 L212 22 L218 4 C220 -2 226 -1 226 6 L227 28 H230 V55 H224
    C219 26 178 26 173 56 L147 54 L149 32 H118 Z`;
  const forkAndStruts = 'M24 60 L60 10 H68 V13 M185 42 L198 56 L212 42';
  return [
    drawWheels({ centerXs: [24, 118], centerY: 60, radius: 24, tyreWidth: 7 }, color),
    drawWheels({ centerXs: [24, 118], centerY: 60, radius: 7 }, color),
    drawWheels({ centerXs: [198], centerY: 59.5, radius: 24.5, tyreWidth: 4.5 }, color),
    drawPath(`${motorbike} ${carriage}`, { fill: color }),
    drawRoundStroke(forkAndStruts, 4.5, color),
    drawRoundStroke('M18 31 Q31 25 43 33', 6, color),
  ].join('');
}

/** Box: 230 × 115, facing left. */
export function drawPedicab({ color }: PictogramColors): Markup {
  const seatAndHood = `M39 72 C30 50 40 33 62 33 L80 34 Q88 34 94 27 C108 11 122 3 138 0 Q144 0 141 7
    C130 25 123 46 121 68 Q120 77 106 76 C98 46 52 44 43 80 Z`;
  const footrest = 'M0 52 L6 43 L14 57 L37 72 L44 69 L43 82 H38 L0 55 Z';
  const saddle = 'M158 20 L183 18 Q185 21 172 26 V31 H165 V27 Q156 24 158 20 Z';
  const frame = 'M106 85 H148 Q154 85 156 77 L168 32 L197 78 H168';
  return [
    drawWheels({ centerXs: [74, 197], centerY: 82, radius: 33, tyreWidth: 4.5 }, color),
    ...[seatAndHood, footrest, saddle].map((part) => drawPath(part, { fill: color })),
    drawRoundStroke(frame, 6, color),
  ].join('');
}
