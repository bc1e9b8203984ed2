import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** The broad figure of P.112 and R.305, walking left. Box: 186 × 278. */
export function drawWalkingPerson({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const head = drawCircle([73, 20.5], 20.5, style);
  const torso = drawPath(
    `M70 37V48C54 56 44 70 43 87L65 107L78 143L132 155C131 147 134 143 134 135
     C133 119 126 104 121 90L122 48C112 44 101 44 90 44L86 32Z`,
    style,
  );
  const frontArm = drawPath(
    'M43 87C44 101 33 108 20 110H10C-1 111 -4 131 10 131.5L30 128.5C44 125 57 117 65 107L70 71Z',
    style,
  );
  const rearArm = drawPath(
    `M122 48C139 64 155 82 166 101V134H160C163 145 159 154 149 154H143Q138 154 138 148L139 104
     L122 84L105 61Z`,
    style,
  );
  const legs = drawPath(
    `M78 143L68 186L45 233L47 239L18 237Q12 239 17 243L43 261L60 268.5L107 188L152 253L137 269
     Q134 277 141 277.5L186 260L184 246C168 216 146 184 132 157L125 131Z`,
    style,
  );
  return [head, torso, frontArm, rearArm, legs].join('');
}

/** The slim figure of the crossing signs, walking left. Box: 89 × 141. */
export function drawPedestrian({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const head = drawCircle([37.3, 9.7], 9.7, style);
  const torso = drawPath(
    'M33 16Q37 21 31 25L33 45C35 52 36 61 35 69H61C60 59 60 50 60.5 41L54 21L46 19Q43 18 44 14Z',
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
