import { drawCircle, drawPath, drawRoundStroke, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawBody, drawWheels } from './vehicleParts';

function drawSeatedPerson(color: string): Markup {
  const torsoAndSeat = 'M79 31 H83 Q88 31 88 37 V50 H96 V66 H64 V59 H73 V47 Z';
  return [
    drawCircle([82, 20], 7, { fill: color }),
    drawPath(torsoAndSeat, { fill: color }),
    drawRoundStroke('M60 49 H76', 5, color),
    drawRoundStroke('M66 62 L56 73', 6, color),
  ].join('');
}

function drawBuggyFront(color: string): Markup {
  const nose = 'M0 93 V88 H4 L21 56 H41 L55 83 H64 V64 H99 V93 H47 A18.5 18.5 0 0 0 10 93 Z';
  const steeringWheel = 'M42 59 L53 54 M50 48 L56 59';
  return [
    drawPath(nose, { fill: color }),
    drawPath('M37 58 L45 4', { stroke: color, strokeWidth: 5.5 }),
    drawRoundStroke(steeringWheel, 4, color),
    drawSeatedPerson(color),
  ].join('');
}

/** Box: 190 × 108, facing left. */
export function drawPassengerBuggy({ color }: PictogramColors): Markup {
  const rearBody = 'M98 83 H120 V64 H184 V88 H190 V93 H171.5 A18.5 18.5 0 0 0 134.5 93 H98 Z';
  const roofAndPillar = 'M33 3 H183 M170 4 L174 66';
  return [
    drawBuggyFront(color),
    transformMarkup(drawSeatedPerson(color), { x: 55 }),
    drawPath(rearBody, { fill: color }),
    drawPath(roofAndPillar, { stroke: color, strokeWidth: 5.5 }),
    drawWheels({ centerXs: [28.5, 153], centerY: 93, radius: 14.5 }, color),
  ].join('');
}

/** Box: 240 × 108, facing left. */
export function drawCargoBuggy(colors: PictogramColors): Markup {
  const { color } = colors;
  const cargoBed = 'M98 64 H104 V50 H234 V88 H240 V93 H222 A18.5 18.5 0 0 0 187 85 H112 V93 H98 Z';
  const railGaps = ['M108 54 H143 V64 H108 Z', 'M148 54 H186 V64 H148 Z', 'M191 54 H229 V64 H191 Z'];
  const roofAndPillar = 'M34 3 H114 M101 4 L106 66';
  return [
    drawBuggyFront(color),
    drawBody(cargoBed, railGaps, colors),
    drawPath(roofAndPillar, { stroke: color, strokeWidth: 5.5 }),
    drawWheels({ centerXs: [28.5, 203.5], centerY: 93, radius: 14.5 }, color),
  ].join('');
}
