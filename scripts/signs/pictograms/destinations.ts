// Every pictogram in this file fits a 240 x 240 box.
import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';

export function drawRailwayEmblem({ color }: PictogramColors): Markup {
  const boiler = drawPath('M90 170A66.5 64 0 1 1 149 171', { stroke: color, strokeWidth: 21 });
  const chimney = drawPath('M107 29h28V46H107Z', { fill: color });
  const rail = drawPath('M92 101h57v25l-17 10v43l44 11v16H58V189l49-11V136L92 126Z', { fill: color });
  return boiler + chimney + rail;
}

export function drawAnchor({ color }: PictogramColors): Markup {
  const barStyle = { stroke: color, strokeWidth: 17 };
  const ring = drawCircle([118, 51], 21, barStyle);
  const shankAndArms = drawPath('M118 74V194M50 152C78 208 158 208 186 152', barStyle);
  const flukes = drawPath('M34 127 71 144 32 168ZM202 127 165 144 204 168Z', { fill: color });
  return ring + shankAndArms + flukes;
}

export function drawPagoda({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const roofs = drawPath(
    'M121 23Q131 44 143 56H190Q176 74 154 82H88Q66 74 52 56H99Q111 44 121 23Z' +
      'M49 82Q70 93 90 92h62Q172 93 193 82Q182 102 160 110H82Q60 102 49 82Z' +
      'M40 103Q62 117 82 115h78Q180 117 202 103Q192 130 167 136H75Q50 130 40 103Z',
    { fill: color },
  );
  const tower = drawPath('M87 78h68l11 58v36l12 22v21H57V194l13-22 5-36Z', { fill: color });
  const openings = drawPath('M108 81h28V92H108ZM99 110h42v8H99ZM85 137h67l1 33H83ZM81 181h74l2 11H79Z', {
    fill: backgroundColor,
  });
  const bell = drawPath('M105 172l4-21c1-11 19-11 20 0l3 21Z', { fill: color });
  return roofs + tower + openings + bell;
}

export function drawCarFerry({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const carBody = drawPath('M68 123V106q0-5 6-6l34-4 13-20q2-3 7-3h32q6 0 10 4l21 22q9 1 9 7v17Z', {
    fill: color,
  });
  const windows = drawPath('M114 96l11-15h20V96ZM149 81h14l13 15H149Z', { fill: backgroundColor });
  const wheels = [86, 171].map(
    (x) =>
      drawCircle([x, 122], 14, { fill: backgroundColor }) +
      drawCircle([x, 122], 9, { stroke: color, strokeWidth: 5.5 }),
  );
  const hull = drawPath(
    'M41 128H66l3 6H204l-14 25C172 168 160 150 146 157C128 168 120 148 102 153C80 164 58 168 33 151l14-3Z',
    { fill: color },
  );
  const waves = drawRoundStroke(
    'M44 164C62 180 78 170 90 165q8-1 14 6M138 170C152 162 164 178 181 176M150 161C172 174 186 166 210 162',
    4,
    color,
  );
  return [carBody, windows, ...wheels, hull, waves].join('');
}

export function drawMetro({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const tunnel = drawPath('M42 177V65C80 10 158 10 197 65V177L175 154V75C150 39 92 39 68 75v77Z', {
    fill: color,
  });
  const carriage = drawPath('M88 70l26-3 4-5 4 5 26 3v66q0 11-12 11H100q-12 0-12-11Z', { fill: color });
  const glazing = drawPath('M97 85h43v21H97ZM96 129h11v7H96ZM130 129h11v7H130Z', { fill: backgroundColor });
  const rails = drawPath('M99 146h10L86 178H75ZM132 146h10l18 32H149Z', { fill: color });
  return tunnel + carriage + glazing + rails;
}

export function drawExpresswaySymbol({ color }: PictogramColors): Markup {
  const farCarriageways = drawPath('M105 25h10l-2 43H94ZM120 25h11l11 43H122Z', { fill: color });
  const bridge = drawPath('M44 72H191V84l-12 3-6 5-7-5Q118 80 70 87l-7 5-7-5-12-3Z', { fill: color });
  const nearCarriageways = drawPath('M88 91h24l-7 127H56ZM123 91h24l32 127H130Z', { fill: color });
  return farCarriageways + bridge + nearCarriageways;
}

/** The swept-wing aeroplane of the airport signs, with the nose up. */
export function drawAirliner({ color }: PictogramColors): Markup {
  const fuselage = drawPath('M108 212V42C108 21 133 21 133 42V212Z', { fill: color });
  const wings = drawPath('M120.5 98 224 158v21L120.5 148 17 179V158Z', { fill: color });
  const tailplane = drawPath('M120.5 191 153 215v18l-32.5-10L88 233V215Z', { fill: color });
  return fuselage + wings + tailplane;
}
