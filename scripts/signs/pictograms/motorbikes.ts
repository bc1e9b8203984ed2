import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawBody, drawWheels } from './vehicleParts';

function drawRider(color: string): Markup {
  const helmet = `M103 12 C101 5 106 1 112 1 C122 1 126 11 123 18 L115 24 Q108 24 108 15 Q107 12 103 12 Z`;
  const torso = `M126 21 C138 31 145 44 145 58 Q145 66 150 67 V76 H107 V70 L126 64 Q129 63 127 60 L120 48 Q116 53 110 52 L94 46
    Q89 45 86 48 H80 L81 42 Q89 37 98 40 L109 44 C116 43 116 35 117 28 Z`;
  return drawPath(`${helmet} ${torso}`, { fill: color });
}

/** Box: 195 × 145, facing left, with its rider. */
export function drawMotorbike(colors: PictogramColors): Markup {
  const { color } = colors;
  const body = `M72 57 H86 L107 69 L150 67 Q154 66 156 63 Q159 64 160 72 V77 C140 78 124 93 124 113 H152 V118
    H88 L84 108 H80 C76 94 68 85 55 79 Z`;
  const engineGap = 'M78 78 H96 L98 84 H86 L87 96 L86 100 Z';
  const forkAndStrut = 'M34 113 L81 45 Q84 41 91 41 M161 113 L139 83';
  const mudguards = 'M20 76 Q37 68 56 78 M158 74 Q169 73 177 79';
  return [
    drawWheels({ centerXs: [32, 163], centerY: 113, radius: 32, tyreWidth: 9 }, color),
    drawCircle([33, 113], 8, { fill: color }),
    drawCircle([162, 113], 11, { fill: color }),
    drawBody(body, [engineGap], colors),
    drawRoundStroke(`${forkAndStrut} ${mudguards}`, 4.5, color),
    drawRider(color),
  ].join('');
}

/** Box: 220 × 127, facing left. */
export function drawMoped({ color }: PictogramColors): Markup {
  const tankAndEngine = `M56 20 L75 23 L98 58 C104 69 116 72 124 66 L127 78 H132 L140 58 L163 58 L172 82 H180
    Q190 89 180 96 H167 V102 H153 L139 98 L102 100 L97 94 V78 L63 50 H54 Z`;
  const rearMudguard = 'M133 88 A43 43 0 1 1 217 100 L207 96 A32 32 0 1 0 144 88 Z';
  const saddle = 'M131 17 H153 C163 17 163 29 152 29 H149 V36 H141 V29 C126 29 125 17 131 17 Z';
  const headlight = 'M47 26 L58 31 L55 38 L42 39 Z';
  const forkAndSeatTubes = 'M40 86 L59 38 V11 L76 3 Q82 1 83 5 M123 70 L143 36 H148 L156 50';
  const staysAndPedal = 'M39 88 L17 67 M184 89 H206 M104 99 V107 M98 107 H108';
  return [
    drawWheels({ centerXs: [39, 176], centerY: 88, radius: 39, tyreWidth: 11 }, color),
    ...[tankAndEngine, rearMudguard, saddle, headlight].map((part) => drawPath(part, { fill: color })),
    drawRoundStroke(forkAndSeatTubes, 7, color),
    drawRoundStroke(staysAndPedal, 3.5, color),
    drawCircle([39, 88], 5.5, { fill: color }),
  ].join('');
}
