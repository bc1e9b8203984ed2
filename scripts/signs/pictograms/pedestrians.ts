import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** The broad figure of P.112 and R.305, walking left. Box: 186 × 278. */
export function drawWalkingPerson({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const head = drawCircle([73, 20.5], 20.5, style);
  const torso = drawPath(
    `M70 37V45Q70 48 67 49.5C53 58 44 70 43 87L65 107L76 137Q78 143 77 149L132 153C131 147 134 143 134 135
     C133 119 126 104 121 87L115 51L100 44H94Q90 44 89 41L86 32Z`,
    style,
  );
  const frontArm = drawPath(
    'M43 87C42 101 33 108 20 110H10C-1 111 -4 131 10 131.5L30 128.5C44 125 57 117 65 107L70 71Z',
    style,
  );
  const rearArm = drawPath(
    `M98 44Q116 44 125 51C139 64 154 81 164 98Q166 101 166 106V131Q166 134 161 135C163 145 159 154 149 154H143
     Q138 154 138 148L139 107Q139 104 137 102L124 86Q121 84 121 88Z`,
    style,
  );
  const legs = drawPath(
    `M77.5 146Q74 172 66 190L47 230Q45 234 46 239L18 237Q12 239 17 243Q36 259 57 267.5Q61 269 62 265
     L105 191Q107 188 109 191L150 250Q152 253 150 255L137 269Q134 277 141 277.5Q163 271 183 261.5Q186 260 186 256
     Q185 247 182 242C168 216 146 186 135 164Q132 158 132 152L125 131Z`,
    style,
  );
  return [head, torso, frontArm, rearArm, legs].join('');
}

/** The slim figure of the crossing signs, walking left. Box: 89 × 141. */
function drawPedestrian({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const head = drawCircle([37.3, 9.7], 9.7, style);
  const torso = drawPath(
    'M33 16Q37 21 31 25L33 45C35 52 36 61 35 69H61C60 59 60 50 60.5 41L52 24L46 19.2Q43 18 44 14Z',
    style,
  );
  const frontArm = drawPath(
    'M35 21C28 27 25 32 23 40C20 48 13 52 6 55.5C-1 51 -3 66 5 64C17 61 27 55 33 45L42 31Z',
    style,
  );
  const rearArm = drawPath(
    `M45 19C62 21 77 39 76.5 59C82 63 77 67 71 67.5C66 66 69 62 69.5 59
     C69 51 67 45 60.5 41.5L49 36Z`,
    style,
  );
  const legs = drawPath(
    `M35.2 67C31 87 21 108 20 131L7 131.5Q5 133 7 134L25 141C30 118 37 99 46.5 80.5
     C56 96 65 112 79.5 123L75 135L82 134L89 122C75 108 63 90 60.8 67Z`,
    style,
  );
  return [head, torso, frontArm, rearArm, legs].join('');
}

/** A pedestrian between two broken lines. Box: 185 × 149. */
export function drawPedestrianCrossing(colors: PictogramColors): Markup {
  const lineStyle = { stroke: colors.color, strokeWidth: 4.6 };
  const farLine = drawPath('M21 116.7H164', { ...lineStyle, strokeDasharray: '10 3.3' });
  const nearLine = drawPath('M1 146.2H184', { ...lineStyle, strokeDasharray: '13.5 3.45' });
  return [farLine, nearLine, transformMarkup(drawPedestrian(colors), { x: 46 })].join('');
}
