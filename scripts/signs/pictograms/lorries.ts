import { COLORS } from '../palette';
import { drawCircle, drawPath, drawRectangle, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawWheels } from './vehicleParts';

/** Box: 230 × 116, facing left. */
export function drawLorrySide({ color }: PictogramColors): Markup {
  const cab = drawPath('M0 99 V93 H6 V53 H25 Q29 30 44 15 H74 V90 H72 V99 Z', { fill: color });
  const cargoBox = drawRectangle({ x: 72, y: 0, width: 158, height: 90 }, { fill: color });
  return cab + cargoBox + drawWheels({ centerXs: [49, 181], centerY: 99.5, radius: 16.5 }, color);
}

/** Box: 110 × 141. */
export function drawLorryRear({ color }: PictogramColors): Markup {
  const cargoBox = drawPath('M10 0 H100 Q110 0 110 10 V130 H0 V10 Q0 0 10 0 Z', { fill: color });
  const tyres = [8, 85].map((x) =>
    drawRectangle({ x, y: 124, width: 17, height: 17, radius: 3 }, { fill: color }),
  );
  return cargoBox + tyres.join('');
}

/** Box: 230 × 78, facing left. */
export function drawSemiTrailer({ color }: PictogramColors): Markup {
  const tractorUnit = drawPath('M0 64 V58 H5 V41 H22 Q27 26 39 17 H64 V58 H100 V64 Z', { fill: color });
  const trailer = drawPath('M72 0 H230 V59 H226 V65 H180 V59 H72 Z', { fill: color });
  return tractorUnit + trailer + drawWheels({ centerXs: [22, 86, 195, 214], centerY: 69, radius: 9 }, color);
}

/** Box: 231 × 78, facing left. */
export function drawLorryWithTrailer({ color }: PictogramColors): Markup {
  const lorry = 'M0 64 V60 H5 V30 H21 Q25 17 34 9 H54 V0 H130 V57 H54 V64 Z';
  const trailer = 'M128 53 H139 V9 H231 V57 H128 Z';
  const wheels = drawWheels({ centerXs: [36, 104, 161, 210], centerY: 66, radius: 11.5 }, color);
  return drawPath(`${lorry} ${trailer}`, { fill: color }) + wheels;
}

/** Box: 176 × 48. */
export function drawAxle({ color }: PictogramColors): Markup {
  const shaft = drawRectangle({ x: 0, y: 18, width: 176, height: 12, radius: 4 }, { fill: color });
  const tyres = drawRoundStroke('M18 7 V41 M158 7 V41', 14, color);
  return shaft + tyres + drawCircle([88, 24], 16, { fill: color });
}

/** Box: 120 × 172. The rear of a lorry with an orange load. */
export function drawDangerousGoodsLorry({ color }: PictogramColors): Markup {
  const load = 'M14 0 H106 Q118 0 118 12 V130 H2 V12 Q2 0 14 0 Z';
  const tyresAndDifferential = 'M4 161 V168 M116 161 V168 M56 164.5 H64';
  return [
    drawPath(load, { fill: COLORS.orange, stroke: color, strokeWidth: 1 }),
    drawRectangle({ x: 0, y: 144, width: 120, height: 6 }, { fill: color }),
    drawRoundStroke('M4 164.5 H116', 3, color),
    drawRoundStroke(tyresAndDifferential, 8, color),
  ].join('');
}

/** Box: 280 × 96. The tail of a lorry and the front of its trailer; the sign's ring hides the cut ends. */
export function drawTrailerCoupling({ color }: PictogramColors): Markup {
  const bodiesAndDrawbar = 'M0 0 H121 V66 H179 V19 H280 V77 H179 V72 H121 V77 H0 Z';
  return (
    drawPath(bodiesAndDrawbar, { fill: color }) +
    drawWheels({ centerXs: [44, 217], centerY: 77, radius: 19 }, color)
  );
}
