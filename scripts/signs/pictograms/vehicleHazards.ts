import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** The lampless end view of a car that the warning signs share. Box: 105 x 89. */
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

/** A tilted car above two crossing tyre marks. Box: 111 x 146. */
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

function drawTruckRear({ color }: PictogramColors): Markup {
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

/** A car that has run into the rear of a truck, without the exclamation mark. Box: 206 x 84. */
export function drawCrash(colors: PictogramColors): Markup {
  return [drawTruckRear(colors), drawCrashedCar(colors), drawImpact(colors)].join('');
}
