import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawWheels } from './vehicleParts';

/** Box: 230 × 138, facing left. */
export function drawBicycle({ color }: PictogramColors): Markup {
  const frame = 'M70 31 H141 L187 95 L138 96 M144 14 L131 86 M67 44 L120 89';
  const steerer = 'M83 4 H72 Q68 4 70 9 L73 16 L63 54';
  const fork = 'M63 54 Q57 76 44 93';
  const pedals = 'M111 72 H119 M115 72 L123 87 M133 105 L141 120 M137 120 H145';
  const saddle = 'M127 13 Q127 8 135 8 Q146 10 156 8 C163 8 160 16 150 19 Q143 13 127 14 Z';
  return [
    drawWheels({ centerXs: [41, 188], centerY: 96, radius: 41.5, tyreWidth: 5 }, color),
    drawRoundStroke(`${frame} ${fork} ${pedals}`, 4, color),
    drawRoundStroke(steerer, 6, color),
    drawCircle([41, 96], 4, { stroke: color, strokeWidth: 2 }),
    drawCircle([128, 96], 9, { stroke: color, strokeWidth: 9 }),
    drawPath(saddle, { fill: color }),
  ].join('');
}

/** Box: 192 × 112, facing left. The heavier bicycle of blue signs. */
export function drawBoldBicycle({ color }: PictogramColors): Markup {
  const frame = 'M57 28 H127 L157 74 H130 M127 28 L112 66 M55 41 L96 71';
  const steererAndFork = 'M69 3 H57 C46 5 58 13 58 18 L49 55 Q46 70 35 76';
  const seatPostAndPedals =
    'M127 28 L130 12 M95 57 H102 M99 57 L102 66 M112 89 L116 100 M112 100 H121 M119 76 H128';
  const saddle = 'M114 6 H138 Q141 9 137 12 L130 16 Q124 11 114 11 Q110 8 114 6 Z';
  return [
    drawWheels({ centerXs: [33, 159], centerY: 79, radius: 33, tyreWidth: 8 }, color),
    drawRoundStroke(`${frame} ${steererAndFork}`, 6.5, color),
    drawRoundStroke(seatPostAndPedals, 3.5, color),
    drawCircle([107, 77], 11, { stroke: color, strokeWidth: 4.5 }),
    drawPath(saddle, { fill: color }),
  ].join('');
}
