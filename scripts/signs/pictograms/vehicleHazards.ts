import { drawCircle, drawPath, drawRectangle, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawCarSide } from './cars';
import { drawBody } from './vehicleParts';

/** The lampless end view of a car that the warning signs share. Box: 105 × 89. */
export function drawCarSilhouette({ color, backgroundColor }: PictogramColors): Markup {
  const body = drawPath(
    `M22 3Q52.5 -3 83 3Q87 4 89 8L100 29Q105 36 105 46L102 75V89H87.5V75.5H17.5V89H3V75L0 46Q0 36 5 29L16 8
     Q18 4 22 3Z`,
    { fill: color },
  );
  const windscreen = drawPath('M24 7.5Q52.5 2 81 7.5Q83 8 84 10L94.5 30.5H10.5L21 10Q22 8 24 7.5Z', {
    fill: backgroundColor,
  });
  return body + windscreen;
}

/** A tilted car above two crossing tyre marks. Box: 111 × 146. */
export function drawSkiddingCar(colors: PictogramColors): Markup {
  const style = { fill: colors.color };
  const car = transformMarkup(drawCarSilhouette(colors), { x: 33, y: -5, scale: 0.82, rotationDeg: 13 });
  const leftTyreMark = drawPath(
    `M16 72.5L25 74.5C15 82 8 92 13 97C22 104 59 100 77 107C95 113 90 129 81 146L71 142
     C78 128 84 116 71 112C51 105 17 110 4 99C-4 91 2 79 16 72.5Z`,
    style,
  );
  const rightTyreMark = drawPath(
    `M87 82.5L98 88C78 92 59 95 48 103C41 108 46 117 47.5 127Q50 139 44 146H32.5
     C42 136 40 130 38 121C34 105 37 98 50 93Q66 87 87 82.5Z`,
    style,
  );
  return [car, leftTyreMark, rightTyreMark].join('');
}

function drawLorryTail({ color }: PictogramColors): Markup {
  const cargo = drawPath('M32.5 0H57V22.5H20.5ZM63 0H100V22.5H63Z', { fill: color });
  const body = drawPath('M17.5 28.5H100V58H70.5A23 23 0 0 0 27.5 58H0Z', { fill: color });
  const wheel = drawCircle([49, 64.5], 13, { stroke: color, strokeWidth: 13 });
  return [cargo, body, wheel].join('');
}

function drawCrashedCar({ color, backgroundColor }: PictogramColors): Markup {
  const body = drawPath(
    `M91 68L123 57L130 48Q149 44 170 43L179 51.5H200L206 57L204 59.5L187 63C180 55 170 58 167 67
     L126 73C121 64 110 66 105 78H90.5Z`,
    { fill: color },
  );
  const windows = drawPath(
    'M127.5 59.5L133 52L139 51V57ZM143.5 49.5L157 48.3V54.5L143.5 56.5ZM160.5 47L168 46L173.5 52L160.5 54Z',
    { fill: backgroundColor },
  );
  const wheelStyle = { stroke: color, strokeWidth: 5.4 };
  return [
    body,
    windows,
    drawCircle([116, 76], 5.2, wheelStyle),
    drawCircle([177, 67.7], 5.4, wheelStyle),
  ].join('');
}

function drawImpact({ color, backgroundColor }: PictogramColors): Markup {
  const outlineStyle = { stroke: color, strokeWidth: 1.8, strokeLinejoin: 'round' } as const;
  const cloud = drawPath(
    `M98 66Q93 59 96.5 52Q98 44 104 44Q105 35 112 39Q118 41 122 40Q129 46 125 53Q129 63 121 65
     Q115 60 110 68Q105 61 98 66Z`,
    { ...outlineStyle, fill: backgroundColor },
  );
  const debris = drawPath('M110 42L111 23Q115 19 114.5 27ZM95 59L77 68L95 64', outlineStyle);
  const bonnet = drawPath('M117 48C119 38 129 31 138.5 32Q133 40 117 48Z', { fill: color });
  return [cloud, debris, bonnet].join('');
}

/** A car that has run into the rear of a lorry, without the exclamation mark. Box: 206 × 84. */
export function drawCrash(colors: PictogramColors): Markup {
  return [drawLorryTail(colors), drawCrashedCar(colors), drawImpact(colors)].join('');
}

/** Three cars one behind another. `backgroundColor` hides each car behind the next. Box: 166 × 119. */
export function drawCarQueue(colors: Required<PictogramColors>): Markup {
  const car = drawCarSilhouette(colors);
  return [0, 1, 2].map((index) => transformMarkup(car, { x: index * 30.5, y: index * 15 })).join('');
}

/** The rear of a lorry tipping to the right. Box: 125 × 115. */
export function drawTippingLorry({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const cargoBox = drawRectangle({ x: 0, y: 0, width: 63, height: 78 }, style);
  const tyres = [0, 8, 46, 54].map((x) =>
    drawRectangle({ x, y: 80, width: 9, height: 13.5, radius: 4 }, style),
  );
  const road = drawRectangle({ x: 0, y: 109.5, width: 125, height: 5.5 }, style);
  return transformMarkup([cargoBox, ...tyres], { x: 49, rotationDeg: 24 }) + road;
}

/** A car on a ferry, facing left. Box: 235 × 111. */
export function drawRiverFerry(colors: PictogramColors): Markup {
  const style = { fill: colors.color };
  const car = transformMarkup(drawCarSide(colors), { x: 56, scale: 0.59 });
  const hull = drawPath(
    `M10 51.5H43L46 59.5H220L202 91C183 95 171 80 149 85Q137 90 126 91.5C117 80 99 79 86 83.5
     Q99 85 105 93C77 81 67 97 45 95.5C30 94 17 80 0 81Q4 72 17.5 76Z`,
    style,
  );
  const waves = drawPath(
    `M11 93C26 94 35 104 49 103C69 101 83 85 94 108C78 93 69 110 47 110Q28 109 11 93Z
     M145 89C169 86 180 100 197 97Q219 88 235 90.5C216 93 207 104 192 103C176 101 165 91 145 89Z
     M130 105C154 91 166 108 195 109C168 116 155 100 130 105Z`,
    style,
  );
  return car + hull + waves;
}

/** A wheel throwing gravel to the left. The car is cut along a 60° edge on the right. Box: 250 × 195. */
export function drawLooseGravel(colors: PictogramColors): Markup {
  const style = { fill: colors.color };
  const car = `M159.5 0L172.5 22Q159 27 157 35L152 58Q151 68 161 68.5H199L250 156Q207 160 165 155V184
    C165 199 132 199 132 184V151Q125 149 125 142V90Q126 81 138 79L148 17Q150 6 159.5 0Z`;
  const grille = [
    'M174.5 101.5H218L223.3 110.5H174.5Z',
    'M174.5 117.5H227.4L232.6 126.5H174.5Z',
    'M174.5 133.5H236.7L242 142.5H174.5Z',
  ];
  const trails = drawPath(
    'M77.5 107L89.5 99.5L128 181ZM58 147.5L63.5 138L116 178.5ZM29 178.5L31 169.5L116 187Z',
    style,
  );
  const stones = drawPath(
    `M77.5 73.5H86.5V81.5H77.5ZM60 80L68.5 85L62.5 93.5L54 87ZM64 102L70 104L66 115.5L57.5 109.5Z
     M5.5 159H17.5V169.5H5.5ZM3 180.5L10 179.5L11.5 185L6 187.5L0.5 185Z`,
    style,
  );
  return drawBody(car, grille, colors) + trails + stones;
}
