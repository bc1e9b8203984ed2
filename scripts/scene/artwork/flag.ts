import times from 'lodash/times';

import type { Point } from '../../../src/scene/graphics/shapes';
import type { SpriteArtwork } from '../types';

/** For a national flag that is 1 m high. */
export const FLAG_STAR = times(10, (index): Point => {
  const radius = index % 2 ? 0.125 : 0.32;
  return [radius * Math.sin((index * Math.PI) / 5), radius * Math.cos((index * Math.PI) / 5)];
});

export const FLAGPOLE: SpriteArtwork = {
  bounds: { x: -0.15, y: 0, width: 1.75, height: 4.6 },
  pixelsPerM: 54,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillPath('M0 4.4Q0.4 4.55 0.75 4.38T1.52 4.32V3.32Q1.1 3.21 0.75 3.38T0 3.4Z', '#e0251f');
      painter.paintTransformed({ x: 0.75, y: 3.87 }, () => painter.fillPolygon(FLAG_STAR, '#ffe11f'));
      painter.fillRect({ x: -0.035, y: 0, width: 0.07, height: 4.5 }, '#8793a6');
      painter.fillOval({ x: 0, y: 4.5, radius: 0.07 }, '#ffd23f');
    }),
};
