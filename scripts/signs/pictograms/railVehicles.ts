import range from 'lodash/range';

import { drawCircle, drawPath, drawRectangle } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawBody, drawWheels } from './vehicleParts';

const TRAM_DOOR_INDEXES = [1, 6];

/** Side view with the trolley pole leaning right. Box: 200 × 101. */
export function drawTram({ color, backgroundColor }: PictogramColors): Markup {
  const body = drawPath('M0 89V46C0 34 8 25 20 25H85V19H115V25H180C192 25 200 34 200 46V89Z', {
    fill: color,
  });
  const trolleyPole = drawPath('M112 23L163 5.5', { stroke: color, strokeWidth: 5 });
  const trolleyWheel = drawCircle([163.5, 5.5], 5.5, { fill: color });
  const openings = range(8).map((index) =>
    drawRectangle(
      { x: 9.5 + index * 23.6, y: 46.5, width: 15.5, height: TRAM_DOOR_INDEXES.includes(index) ? 36 : 23.5 },
      { fill: backgroundColor },
    ),
  );
  const wheels = drawWheels({ centerXs: [32, 46, 151, 165], centerY: 93.5, radius: 7.5 }, color);
  return [body, trolleyPole, trolleyWheel, ...openings, wheels].join('');
}

/** The solid steam locomotive of W.211, heading left. Box: 166 × 139. */
export function drawLocomotive({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const boiler = drawPath('M10 125V73L23 62.5H134V125Z', style);
  const domes = drawPath('M60 64V58.5L70 53.5L80.5 58.5V64ZM98 64V53Q102 49 106 53V64Z', style);
  const chimneyAndSmoke = drawPath(
    `M30.5 64V42C31 35 38 33 40 26Q42 20 48 17Q48 12 54 11Q54 7 59 7C59 -1 72 -1 74 4
     C80 7 77 18 68 19Q67 25 57 24Q53 29 45 30Q40 35 39.5 44V64Z`,
    style,
  );
  const cab = drawPath('M127.5 64V44.5H146M155 86V117', { stroke: color, strokeWidth: 4.4 });
  const footplate = drawPath('M133 107H157V118.5H133Z', style);
  const buffers = drawPath('M2 104V121M2 112.5H11M164.3 108V124.5M155 116.5H164', {
    stroke: color,
    strokeWidth: 3.6,
  });
  const wheels = drawWheels({ centerXs: [31.5, 61, 90.5, 120], centerY: 125, radius: 13.8 }, color);
  return [boiler, domes, chimneyAndSmoke, cab, footplate, buffers, wheels].join('');
}

/** The locomotive of S.510b on its rail, heading left. Box: 73 × 75. */
export function drawLocomotiveOnRail({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const smoke = drawPath(
    'M16.5 23C18 13 24 7 34 5Q37 -1 45 1.5C56 -2 66 0 64.5 9Q61 13 55 11Q48 14 39 12.5Q26 14 16.5 23Z',
    style,
  );
  const boiler = drawPath(
    'M45.5 34.5V52H9.5A8.7 8.7 0 0 1 9.5 34.5H13.5V30A2.8 2.8 0 0 1 19 30V34.5Z',
    style,
  );
  const cabAndChassis = drawPath('M48 28.5H72V31.5H59.5V39Q72 41 73 52V58H2A2 2 0 0 1 2 54H48Z', style);
  const rail = drawPath('M1 73.3H72.5', { stroke: color, strokeWidth: 2.6 });
  const wheels = drawWheels({ centerXs: [9, 27, 46, 64.5], centerY: 65.5, radius: 6.5 }, color);
  return [smoke, boiler, cabAndChassis, rail, wheels].join('');
}

/** The tram of S.H,6 on its rail. Box: 254 × 95. */
export function drawPantographTram(colors: PictogramColors): Markup {
  const { color } = colors;
  const body = 'M21 85V58L31 28H44V26.5H108V28H216L228.5 60V85Z';
  const cabWindows = 'M35.5 32H50V55H27ZM198 32H212.5L221 55H198Z';
  const windows = [79, 103, 126.5].map((x) => `M${x} 32h19.5v23h-19.5Z`);
  const doors = [54, 149.5, 174].map((x) => `M${x} 32h20v47.5h-20Z`);
  const pantographAndRail = drawPath('M75.5 1L105 14L75.5 26.5L45 14ZM0 94H254', {
    stroke: color,
    strokeWidth: 1.8,
  });
  const wheels = drawWheels({ centerXs: [63, 88.5, 159.5, 185], centerY: 87, radius: 7.2 }, color);
  return drawBody(body, [cabWindows, ...windows, ...doors], colors) + pantographAndRail + wheels;
}
