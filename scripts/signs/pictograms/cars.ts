import { drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { createCirclePath, drawBody, drawWheels } from './vehicleParts';

/** Box: 216 × 192. */
export function drawCarFront(colors: PictogramColors): Markup {
  const body = `M48 0 H168 C179 0 187 6 189 16 L200 86 C208 87 216 93 216 101 V138 Q214 146 207 151 H174
    Q108 161 42 151 H9 Q2 146 0 138 V101 C0 93 8 87 16 86 L27 16 C29 6 37 0 48 0 Z`;
  const windscreen = `M60 13 H156 C168 13 177 19 179 27 L186 69 Q187 78 177 78 Q108 72 39 78 Q29 78 30 69
    L37 27 C39 19 48 13 60 13 Z`;
  const grille =
    'M53 98 Q108 91 163 98 V105 H53 Z M53 113 H163 V123 H53 Z M53 131 H163 V138 Q108 145 53 138 Z';
  const headlights = [createCirclePath([28, 111], 15), createCirclePath([188, 111], 15)];
  const tyres = 'M9 146 H42 V183 C42 195 9 195 9 183 Z M174 146 H207 V183 C207 195 174 195 174 183 Z';
  return (
    drawBody(body, [windscreen, grille, ...headlights], colors) + drawPath(tyres, { fill: colors.color })
  );
}

/** Box: 242 × 102, facing left. */
export function drawCarSide(colors: PictogramColors): Markup {
  const body = `M0 56 Q0 48 8 47 L69 40 L92 7 Q97 0 106 0 H163 Q179 0 190 12 L215 38 Q226 48 242 49 V81
    L208 83 H10 Q0 82 0 74 Z`;
  const windows = ['M82 40 L101 13 H138 V40 Z', 'M146 13 H166 Q170 13 173 16 L196 40 H146 Z'];
  const wheels = drawWheels({ centerXs: [33, 187], centerY: 81, radius: 21 }, colors.color);
  return drawBody(body, windows, colors) + wheels;
}

/** Box: 96 × 82. */
export function drawCarRear(colors: PictogramColors): Markup {
  const body = `M26 0 H70 Q77 0 80 6 L89 24 Q96 29 96 38 L94 79 Q94 82 91 82 H83 Q80 82 80 79 V69 H16 V79
    Q16 82 13 82 H5 Q2 82 2 79 L0 38 Q0 29 7 24 L16 6 Q19 0 26 0 Z`;
  const rearWindow = 'M27 6 H69 Q73 6 75 10 L84 27 H12 L21 10 Q23 6 27 6 Z';
  return drawBody(body, [rearWindow], colors);
}

/** Box: 174 × 129. */
export function drawTaxiFront(colors: PictogramColors): Markup {
  const body = `M60 0 H114 Q130 1 141 7 L161 45 C170 56 175 66 173 80 L165 112 V129 H153 V111 H21 V129 H9 V112
    L1 80 C-1 66 4 56 13 45 L33 7 Q44 1 60 0 Z`;
  const windscreen = 'M41 17 H133 Q137 17 138 21 L145 43 H29 L36 21 Q37 17 41 17 Z';
  const grille = 'M36 70 H65 V89 H28 Z M69 70 H105 V89 H69 Z M109 70 H138 L146 89 H109 Z';
  const headlights = [createCirclePath([19, 69], 10.5), createCirclePath([155, 69], 10.5)];
  return drawBody(body, [windscreen, grille, ...headlights], colors);
}

/** Box: 280 × 76. The tail of one car and the bonnet of the next; the sign's ring hides the cut ends. */
export function drawFollowingCars(colors: PictogramColors): Markup {
  const leadingCar = 'M0 0 H48 Q58 0 63 7 L81 27 Q85 31 85 37 V48 L65 56 L58 66 H0 Z';
  const leadingWindows = ['M0 5 H34 V23 H0 Z', 'M38 5 H49 Q54 5 57 10 L64 21 L61 23 H38 Z'];
  const followingCar = 'M280 2 Q268 2 260 8 L236 23 L178 32 Q171 33 168 40 Q160 52 165 62 L216 67 H280 Z';
  const followingWindow = 'M280 7 Q270 7 263 12 L242 26 H280 Z';
  return [
    drawBody(leadingCar, leadingWindows, colors),
    drawBody(followingCar, [followingWindow], colors),
    drawWheels({ centerXs: [45, 201], centerY: 58, radius: 18 }, colors.color),
  ].join('');
}
