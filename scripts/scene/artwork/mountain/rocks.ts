import { pickNumber } from '../../../../src/content/random';
import { getHazeColor } from '../../../../src/scene/atmosphere/palette';
import { mixColors, setOpacity } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import { MOUNTAIN_COLORS } from '../../../../src/scene/settings/mountain/palette';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { paintFoliage } from '../foliage';

const { sandstone, forest } = MOUNTAIN_COLORS;
const ESCARPMENT = { widthM: 9, heightM: 15 };

function paintBoulder(painter: ArtPainter): void {
  painter.fillOval({ x: 0.12, y: 0.02, radius: 0.62, radiusY: 0.1 }, '#2b2a6630');
  painter.fillPath('M-.5 0L-.54 .3L-.24 .66L.2 .7L.5 .36L.52 .02L.06 -.05Z', sandstone.dark);
  painter.fillPath(
    'M-.5 0L-.54 .3L-.24 .66L.2 .7L.14 .38L.06 -.05Z',
    mixColors(sandstone.dark, sandstone.light, 0.55),
  );
  painter.fillPath('M-.54 .3L-.24 .66L.2 .7L.14 .38Z', sandstone.light);
}

/** Each boulder is its `x` and its width, from back to front. */
export function createRockPile(boulders: [x: number, widthM: number][]): SpriteArtwork {
  return {
    bounds: { x: -1.1, y: -0.15, width: 2.3, height: 1.15 },
    pixelsPerM: 60,
    paint(painter) {
      for (const [x, scale] of boulders) painter.paintTransformed({ x, scale }, () => paintBoulder(painter));
    },
  };
}

function fillMistyFacet(painter: ArtPainter, corners: Point[], brightness: number): void {
  const { heightM } = ESCARPMENT;
  const color = mixColors(sandstone.dark, sandstone.light, brightness);
  const mistColor = mixColors(color, getHazeColor(false), 0.6);
  painter.fillGradient(corners, [
    { y: -heightM, color: setOpacity(mistColor, 0) },
    { y: -heightM * 0.62, color: setOpacity(mistColor, 0.8) },
    { y: -heightM * 0.25, color },
  ]);
}

/** The rock face under the rim of a drop. It hangs from its anchor and fades into the valley's mist. */
export const escarpment: SpriteArtwork = {
  bounds: {
    x: -ESCARPMENT.widthM / 2,
    y: -ESCARPMENT.heightM,
    width: ESCARPMENT.widthM,
    height: ESCARPMENT.heightM,
  },
  pixelsPerM: 12,
  paint(painter, random) {
    const { widthM, heightM } = ESCARPMENT;
    const getSide = (x: number): Point[] => [
      [x, 0],
      [x, -pickNumber(random, 3, 8)],
      [x, -heightM],
    ];
    const outline = [...getSide(widthM / 2), ...getSide(-widthM / 2).reverse()];
    const middle: Point = [pickNumber(random, -2, 2), -pickNumber(random, 4, 7)];
    outline.forEach((corner, index) =>
      fillMistyFacet(
        painter,
        [corner, outline[(index + 1) % outline.length], middle],
        pickNumber(random, 0.05, 0.6),
      ),
    );
    for (let x = -widthM / 2; x <= widthM / 2; x += 1.5) {
      paintFoliage(painter, random, { x, y: 0, radius: 1.2, radiusY: pickNumber(random, 0.5, 1.1) }, forest);
    }
    for (const y of [-1.2, -2.4])
      paintFoliage(painter, random, { x: middle[0] + random(), y, radius: 2 + y / 2.5 }, forest);
  },
};
