// Every pictogram in this file fits a 240 x 240 box.
import range from 'lodash/range';

import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

export function drawTent({ color }: PictogramColors): Markup {
  const canvas = drawPath('M45 178 121 56 198 178H154L121 126 89 178Z', { fill: color });
  const ground = drawPath('M25 177H217V190H25Z', { fill: color });
  return canvas + ground;
}

export function drawCaravan({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const body = drawPath(
    'M52 156Q32 156 32 128C32 90 46 65 74 63Q129 59 184 63C212 65 226 90 226 128Q226 156 206 156Z',
    { fill: color },
  );
  const windows = drawPath('M81 85h28v24H81ZM144 85h50v21H144Z', { fill: backgroundColor });
  const wheelArch = drawCircle([130, 163], 17.5, { fill: backgroundColor });
  const wheel = drawCircle([130, 163], 14.5, { fill: color });
  const supports = drawPath('M51 154v22M208 154v22M44 176H216', { stroke: color, strokeWidth: 4.5 });
  return body + windows + wheelArch + wheel + supports;
}

function drawPineTree(color: string): Markup {
  const crown = drawPath(
    'M80 4Q99 32 141 35Q131 45 112 44C128 68 160 75 188 73Q178 88 143 90C156 112 180 123 202 126' +
      'C180 140 156 139 138 137Q128 168 89 175Q107 146 104 111Q94 126 75 128Q90 98 92 56Q84 68 68 71Q86 50 80 4Z',
    { fill: color },
  );
  const trunk = drawPath('M133 134H146Q168 160 180 208H163Q157 166 133 134Z', { fill: color });
  return crown + trunk;
}

export function drawPicnicSite({ color }: PictogramColors): Markup {
  const tables = drawPath('M32 197H72M54 197v24M74 197h39M90 197v24', { stroke: color, strokeWidth: 7 });
  return drawPineTree(color) + tables;
}

export function drawLodge({ color }: PictogramColors): Markup {
  const tree = transformMarkup(drawPineTree(color), {
    x: -7,
    y: 41,
    scale: 0.585,
    scaleY: 0.645,
    rotationDeg: 8,
  });
  const house = drawPath('M101 129 159 82 217 129H205V186H174V139H144V186H113V129Z', { fill: color });
  const ground = drawPath('M27 184H217v10H27Z', { fill: color });
  return tree + house + ground;
}

export function drawHotelBed({ color }: PictogramColors): Markup {
  const frame = drawPath(
    'M33 129 92 146 95 140 201 81H207V128L196 133V106L95 167V191H86V169L42 153V177H33Z',
    { fill: color },
  );
  const rails = drawPath(
    'M35 132V117Q35 111 41 112L86 123Q93 125 93 133V148M56 115 146 62V54Q146 45 154 48L196 62Q205 66 205 76V84',
    { stroke: color, strokeWidth: 4 },
  );
  const footBars = range(7).map((index) => `M${42 + index * 7.4} ${113 + index * 1.8}v22`);
  const headBars = range(8).map((index) => `M${154 + index * 6.7} ${48 + index * 2.4}v${17 + index * 0.4}`);
  const bars = drawPath([...footBars, ...headBars, 'M146 62 199 83'].join(''), {
    stroke: color,
    strokeWidth: 3,
  });
  return frame + rails + bars;
}
