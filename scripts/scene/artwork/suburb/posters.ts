import type { Color } from '../../../../src/scene/graphics/color';
import type { SpriteArtwork } from '../../types';
import { FLAG_STAR } from '../flag';

/** Returns a public slogan on two legs. Its red and gold cannot be mistaken for a road sign. */
export function createSloganBoard(lines: [string, string]): SpriteArtwork {
  return {
    bounds: { x: -1.9, y: 0, width: 3.8, height: 4.1 },
    pixelsPerM: 42,
    paint(painter) {
      for (const x of [-1.4, 1.28]) painter.fillRect({ x, y: 0, width: 0.12, height: 2 }, '#8793a6');
      painter.paintReflective(() => {
        painter.fillRect({ x: -1.85, y: 1.8, width: 3.7, height: 2.25 }, '#ffd968');
        painter.fillRect({ x: -1.76, y: 1.89, width: 3.52, height: 2.07 }, '#cf2f2a');
        painter.paintTransformed({ y: 3.6, scale: 0.8 }, () => painter.fillPolygon(FLAG_STAR, '#ffe11f'));
        lines.forEach((text, index) =>
          painter.fillLabel({ text, y: 2.95 - index * 0.62, capHeight: 0.34, maxWidth: 3.2 }, '#ffe680'),
        );
      });
    },
  };
}

/** Returns a tall festival pennant. */
export function createPennant(color: Color): SpriteArtwork {
  return {
    bounds: { x: -0.1, y: 0, width: 0.8, height: 4.2 },
    pixelsPerM: 40,
    paint(painter) {
      painter.fillPath('M0 4.1L0.6 3.95Q0.48 3.3 0.62 2.8T0.58 1.8L0 1.95Z', color);
      painter.fillRect({ x: -0.03, y: 0, width: 0.06, height: 4.18 }, '#8793a6');
    },
  };
}
