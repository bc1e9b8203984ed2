// Every pictogram in this file fits a 240 x 240 box.
import { drawCircle, drawPath, drawRoundStroke, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

function drawHikingMan(color: string): Markup {
  const head = drawPath(
    'M81 38 91 34 97 25Q106 23 114 31V41l2 7h-6q-2 7 0 12L97 66q2-8-5-8q-5 0-5-6l-2-4 2-7Z',
    { fill: color },
  );
  const body = drawPath(
    'M98 63 109 56Q117 67 123 78L120 113Q119 123 114 131C115 144 122 152 126 163L148 180Q154 186 161 188' +
      'L154 205Q150 213 143 216Q139 213 144 207Q148 198 141 190L108 169Q97 158 90 146L66 184Q61 194 57 200V211' +
      'Q42 215 25 213Q23 209 31 208Q42 206 44 196C46 178 51 166 57 154L74 116Q56 118 45 115L37 119Q31 114 35 108' +
      'L52 106Q66 100 78 98Q85 95 87 87Q91 72 98 63Z',
    { fill: color },
  );
  const backpack = drawPath('M118 74h8q9 3 9 13l-1 24-17 2Z', { fill: color });
  const stick = drawRoundStroke('M40 114Q52 162 72 211', 6, color);
  return head + body + backpack + stick;
}

function drawHikingWoman(color: string): Markup {
  const head = drawPath('M156 35C164 23 184 26 185 42q0 9-9 9l-2 9-9 1q2-6-4-6q-5 1-5-4l-2-3Z', {
    fill: color,
  });
  const dress = drawPath(
    'M165 56 175 52C180 62 190 68 194 80L186 89 181 101Q186 109 195 112L198 138Q198 148 205 160H135Q143 132 162 100' +
      'Q159 96 160 87Q150 81 158 74Q168 66 165 56Z',
    { fill: color },
  );
  const arm = drawRoundStroke('M186 76Q197 92 198 118', 9, color);
  const handbag = drawPath('M194 115h16q3 4-2 14q2 9-5 11l-7-6Z', { fill: color });
  const legs = drawPath(
    'M135 159h15q0 22-9 32q-7 9-6 19q-14 3-29 0q-2-3 4-4q16-1 18-10Z' +
      'M190 159h15q7 4 8 30q0 12 4 21l-26 3q-3-3 3-4q11-3 10-13q-2-14-14-37Z',
    { fill: color },
  );
  return head + dress + arm + handbag + legs;
}

export function drawHikers({ color }: PictogramColors): Markup {
  return drawHikingMan(color) + drawHikingWoman(color);
}

function drawStairUserUpperBody(color: string): Markup {
  const head = drawCircle([105, 20], 20, { fill: color });
  const torso = drawPath('M79 45Q83 39 92 41L112 45Q122 47 121 59L109 122 94 134 76 124Z', { fill: color });
  const nearArm = drawRoundStroke('M86 50 60 78 62 116', 17, color);
  const farForearm = drawPath('M122 98 142 110C149 115 142 131 134 127L117 117Z', { fill: color });
  return head + torso + nearArm + farForearm;
}

export function drawAscendingPerson({ color }: PictogramColors): Markup {
  const nearLeg = drawPath(
    'M76 124 84 116H104L109 122 130 147Q134 152 133 158L118 209C114 221 96 217 98 205L109 155Z',
    { fill: color },
  );
  const farLeg = drawPath('M75 131 94 148 75 232C72 244 54 241 56 229Z', { fill: color });
  return drawStairUserUpperBody(color) + nearLeg + farLeg;
}

export function drawDescendingPerson({ color }: PictogramColors): Markup {
  const upperBody = transformMarkup(drawStairUserUpperBody(color), { x: 10, y: -5, rotationDeg: 2.5 });
  const nearLeg = drawPath(
    'M80.5 122.2 90 112H110L113.6 121.6 139 153Q144 160 140 167L106 215C98 225 80 216 86 206L114 163Z',
    { fill: color },
  );
  const farLeg = drawPath('M142 174 164 225C168 238 150 244 144 232L128 195Z', { fill: color });
  return upperBody + nearLeg + farLeg;
}

export function drawGolfer({ color }: PictogramColors): Markup {
  const head = drawCircle([114, 49], 14.5, { fill: color });
  const body = drawPath(
    'M154 14H167C172 48 160 68 137 81L149 120V218H132V152L124 175 90 209 78 197 108 166 126 122 114 88Q110 74 122 68C146 58 156 44 154 14Z',
    { fill: color },
  );
  const shaft = drawRoundStroke('M164 15 60 36', 6, color);
  const clubHead = drawRoundStroke('M59 39Q53 43 56 48', 12, color);
  return head + body + shaft + clubHead;
}
