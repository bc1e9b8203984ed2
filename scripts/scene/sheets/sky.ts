// The sky's sprites are measured in design units instead of metres.
import { pickNumber } from '../../../src/content/random';
import { getHazeColor } from '../../../src/scene/atmosphere/palette';
import { setOpacity } from '../../../src/scene/graphics/color';
import { getBoxCorners } from '../../../src/scene/graphics/shapes';
import { CLOUD_OUTLINES, paintCloud } from '../artwork/cloud';
import type { SheetArtwork, SpriteArtwork } from '../types';

const STAR_COUNT = 26;
const HAZE_BOUNDS = { x: 0, y: 0, width: 4, height: 100 };
/** Opacity by height. The short ramp at the bottom blends into the next slice's stretch of ground. */
const HAZE_OPACITIES = { 0: 0, 7: 1, 28: 1, 45: 0.62, 65: 0.24, 82: 0.06, 100: 0 };

const haze: SpriteArtwork = {
  bounds: HAZE_BOUNDS,
  pixelsPerM: 2,
  paint(painter) {
    const color = getHazeColor(painter.isNight);
    const stops = Object.entries(HAZE_OPACITIES).map(([y, opacity]) => ({
      y: Number(y),
      color: setOpacity(color, opacity),
    }));
    painter.paintEmissive(() => painter.fillGradient(getBoxCorners(HAZE_BOUNDS), stops));
  },
};

const moon: SpriteArtwork = {
  bounds: { x: -44, y: -44, width: 88, height: 88 },
  pixelsPerM: 2.5,
  paint(painter) {
    painter.fillGlow({ x: 0, y: 0, radius: 44 }, '#b9c4ff70');
    painter.paintEmissive(() => {
      painter.fillOval({ x: 0, y: 0, radius: 15 }, '#fff6dc');
      painter.fillOval({ x: -5, y: 4, radius: 3.4 }, '#f0e3c4');
      painter.fillOval({ x: 5, y: -5, radius: 2.4 }, '#f0e3c4');
    });
  },
};

const stars: SpriteArtwork = {
  bounds: { x: -112, y: 0, width: 224, height: 190 },
  pixelsPerM: 1.5,
  paint(painter, random) {
    painter.paintEmissive(() => {
      for (let index = 0; index < STAR_COUNT; index++) {
        const star = {
          x: pickNumber(random, -110, 110),
          y: pickNumber(random, 2, 188),
          radius: pickNumber(random, 0.5, 0.95),
        };
        painter.fillOval(star, setOpacity('#ffffff', pickNumber(random, 0.35, 0.95)));
      }
    });
  },
};

export default {
  haze,
  moon,
  stars,
  clouds: CLOUD_OUTLINES.map((outline) => ({
    bounds: { x: -62, y: -8, width: 124, height: 42 },
    pixelsPerM: 2.5,
    paint: (painter) => paintCloud(painter, outline),
  })),
} satisfies SheetArtwork;
