import { drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Standing, facing left. Box: 175 × 100. */
export function drawCow({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const headAndBody = drawPath(
    `M1 24.5L24 6L41 10C70 11 95 15 117 14.5L151 12.5Q162 12 165 21L162.5 23L161 57L150 67
     L137 72Q124 75 115 64.5Q99 66 83 64L70 72L58 67Q49 67 46.5 55C43 45 37 34 29 32
     L5 29.5Q-1 27 1 24.5Z`,
    style,
  );
  const horn = drawPath('M10 1Q18 3 24 1C30 -2 34 2 33 8L25 6.5Q14 7 10 1Z', style);
  const ear = drawPath('M32 7L40 2Q44 4 40 11Z', style);
  const forelegs = drawPath(
    `M58 64L59.5 83Q58 92 52 95L49.5 99.5H59L63 92C63 82 69 78 71 67Z
     M69 67Q75 82 71 91L66 97.5L76 96L79 88Q79 81 81.5 76L82 61Z`,
    style,
  );
  const hindLegs = drawPath(
    `M136 67Q140 84 132 90L127 94.5H139L143 87Q142 75 151 65Z
     M148 64C157 75 157 91 151 95L148 98.5L161 97.5L163.5 90Q162 74 165.5 63L160 53Z`,
    style,
  );
  const teats = drawRoundStroke('M125 69V73M132 69V73', 2.8, color);
  const tail = drawPath(
    'M163 17C169 26 169 40 169 51C178 56 173 64 172 71Q167 67 168.5 62Q164 58 166 52C166 40 165 29 161 21Z',
    style,
  );
  return [headAndBody, horn, ear, forelegs, hindLegs, teats, tail].join('');
}

/** Leaping left. Box: 143 × 152. */
export function drawDeer({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const antlers = drawRoundStroke('M32 22Q37 14 39.5 5.5M33 21Q44 12 54 2M46 10L54.5 11.7', 3.4, color);
  const ear = drawPath('M31 26L43 25C49 27 47 33 42 34L32 37Z', style);
  const headAndBody = drawPath(
    `M6 28.5Q13 28 17 26Q24 20 33 18L36 37C36 52 45 60 57 71Q61 75 68 75H88
     C106 75 114 88 111 104L115 120.5Q105 120 98 117L71 103Q66 100 60 101Q46 104 37 99L26 91
     C25 75 26 55 20 42Q15 39 8 36.5Q3 31 6 28.5Z`,
    style,
  );
  const foreleg = drawPath(
    `M28 79C26 89 14 83 7 81.5Q-1 81 0.5 89Q9 105 23 118.5H31Q32 114 23 109.5Q17 103 13.5 96
     Q13 94 16 95L29 101Q34 101 44 98Z`,
    style,
  );
  const hindLeg = drawPath(
    'M110 101Q112 110 120 111Q123 112 125 116L136 137Q144 142 143 152.5Q136 150 132 143Q127 141 125 137L116 122L104 113Z',
    style,
  );
  return [antlers, ear, headAndBody, foreleg, hindLeg].join('');
}
