import { COLORS } from '../palette';
import { drawCircle, drawPath, drawRoundStroke, type Point } from '../svg';
import type { Markup, PictogramColors } from '../types';

export function drawRedCross([x, y]: Point, { size, armWidth }: { size: number; armWidth: number }): Markup {
  return drawPath(`M${x - size / 2} ${y}h${size}M${x} ${y - size / 2}v${size}`, {
    stroke: COLORS.red,
    strokeWidth: armWidth,
  });
}

/** Box: 240 x 136. */
export function drawHospitalBed({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const headboard = drawPath('M1 133V66Q1 55 9 49L61 10Q69 5 69 16V45L19 94v39q0 3-3 3H4q-3 0-3-3Z', {
    fill: color,
  });
  const mattress = drawPath('M68 48H201V95h3v11H17V95Z', { fill: color });
  const footboard = drawPath('M201 136V72q0-7 5-12L234 25q4-4 4 2v77l-9 11V82L215 94v37l-4 5Z', {
    fill: color,
  });
  const seams = drawPath('M69 45 19 95H201V48M131 47 89 91', {
    stroke: backgroundColor,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  });
  return headboard + mattress + footboard + seams;
}

/** Box: 240 x 240, with the hand in its lower half. */
export function drawBandagedHand({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const thumb = drawRoundStroke('M77 113Q116 105 148 118L134 132', 15, color);
  const fingers = drawRoundStroke('M45 134H130M35 157H100M44 178H100', 16, color);
  const littleFinger = drawRoundStroke('M53 195 104 198', 11, color);
  const wrist = drawPath('M190 125h23v59H190Z', { fill: color });
  const bandage = drawPath(
    'M159 116Q176 123 191 126.5v56H170C146 194 126 204 104 203C88 198 92 160 96 146Q99 139 134 134Z',
    { fill: backgroundColor, stroke: color, strokeWidth: 3, strokeLinejoin: 'round' },
  );
  return thumb + fingers + littleFinger + wrist + bandage;
}

/** Box: 384 x 384. */
export function drawWheelchair({ color }: PictogramColors): Markup {
  const head = drawCircle([140, 52], 31, { fill: color });
  const body = drawPath('M112 60h29l5 85h80v30H149l2 19H257l45 104 35-12 9 23-62 24L238 223H124Z', {
    fill: color,
  });
  const wheel = drawPath('M108 151A114 114 0 1 0 257 306L237 265A83 83 0 1 1 110 185Z', { fill: color });
  return head + body + wheel;
}
