// Every pictogram in this file fits a 240 x 240 box.
import { drawCircle, drawPath, drawRectangle, drawRoundStroke, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

export function drawWrench({ color }: PictogramColors): Markup {
  const jaws = drawPath('M72 32H96Q106 32 111 24H168V50H72ZM72 60h96V78H72Z', { fill: color });
  const handle = drawPath(
    'M120 40h30v66Q160 128 160 146V182C160 198 150 216 143 216H127C120 216 110 198 110 182V146Q110 128 120 106Z',
    { fill: color },
  );
  return jaws + handle;
}

export function drawFuelPump({ color, backgroundColor }: Required<PictogramColors>): Markup {
  const cap = drawRectangle({ x: 91, y: 19, width: 61, height: 30, radius: 8 }, { fill: color });
  const cabinet = drawRectangle({ x: 75, y: 37, width: 93, height: 170, radius: 9 }, { fill: color });
  const base = drawRectangle({ x: 32, y: 195, width: 179, height: 16 }, { fill: color });
  const displays = drawPath('M101 47h41V61H101ZM101 67h41V92H101Z', { fill: backgroundColor });
  const nozzle = drawPath('M76 50 53 63 49 76 57 78Q60 65 65 66L63 77Q69 72 76 76Z', { fill: color });
  const hose = drawPath('M55 72C46 100 34 134 32 154C29 184 68 188 68 154C68 124 63 96 63 80Q63 70 70 68', {
    stroke: color,
    strokeWidth: 5,
  });
  return cap + cabinet + base + displays + nozzle + hose;
}

export function drawShower({ color }: PictogramColors): Markup {
  const head = drawPath('M115 5h10l7 17 17 1 11 9H80l11-9 17-1Z', { fill: color });
  const jets = drawPath('M96 45 70 89M109 48 98 67M120 47V70M131 48 142 67M144 45 170 89', {
    stroke: color,
    strokeWidth: 2.5,
  });
  return head + jets;
}

export function drawCordedHandset({ color }: PictogramColors): Markup {
  const handset = drawPath(
    'M102 25 121 24C135 24 130 54 122 63H108C104 57 98 58 99 66C108 104 109 122 99 161C97 174 110 164 116 158' +
      'C134 146 162 178 161 198Q144 210 124 208L122 213C88 202 72 160 72 104C72 60 84 26 102 25Z',
    { fill: color },
  );
  const cord = drawRoundStroke('M122 210C152 222 166 199 201 199', 5.5, color);
  return handset + cord;
}

export function drawHandset({ color }: PictogramColors): Markup {
  return drawPath(
    'M51 50C54 32 74 23 90 31C136 56 170 90 196 138Q206 160 206 180C204 198 184 210 172 201L150 160Q147 154 153 149' +
      'L164 141Q170 135 165 128L121 79Q114 73 108 79L102 88Q97 93 88 90L60 75Q48 68 51 50Z',
    { fill: color },
  );
}

/** Upright, with the point where it crosses the other utensil at the origin. */
function drawFork(color: string): Markup {
  const head = drawPath(
    'M-22-54h9a4.25 4.25 0 0 0 8.5 0h9A4.25 4.25 0 0 0 13-54H22V-38Q22-22 6-18H-6Q-22-22-22-38Z',
    { fill: color },
  );
  const tines = drawRoundStroke('M-17.5-44V-97M0-40V-99M17.5-44V-97', 9, color);
  return head + tines + drawUtensilHandle(color);
}

function drawUtensilHandle(color: string): Markup {
  return drawPath('M-5.5-34H5.5L11.5 102a11.5 11.5 0 0 1-23 0Z', { fill: color });
}

function drawCrossedWithFork(utensil: Markup, color: string): Markup {
  return (
    transformMarkup(utensil, { x: 120, y: 120, rotationDeg: -33 }) +
    transformMarkup(drawFork(color), { x: 120, y: 120, rotationDeg: 31 })
  );
}

export function drawSpoonAndFork({ color }: PictogramColors): Markup {
  const bowl = drawPath('M0-112C20-112 25-76 25-56C25-36 12-24 0-24S-25-36-25-56C-25-76-20-112 0-112Z', {
    fill: color,
  });
  return drawCrossedWithFork(bowl + drawUtensilHandle(color), color);
}

export function drawKnifeAndFork({ color }: PictogramColors): Markup {
  const blade = drawPath('M-7-112C10-104 16-86 15-64L12-8H-7Z', { fill: color });
  return drawCrossedWithFork(blade + drawUtensilHandle(color), color);
}

export function drawInformationSymbol({ color }: PictogramColors): Markup {
  const dot = drawCircle([122, 62], 31, { fill: color });
  const stem = drawPath('M76 102h70v96h20v12H76V198H98V114H76Z', { fill: color });
  return dot + stem;
}

/** The letter is 145 x 205, at the top left of the box. */
export function drawParkingSymbol({ color }: PictogramColors): Markup {
  return drawPath('M17 205V16.5H82a46.5 46.5 0 0 1 0 93H17', { stroke: color, strokeWidth: 33 });
}
