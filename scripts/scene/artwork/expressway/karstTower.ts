import { pickNumber } from '../../../../src/content/random';
import { mixColors } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import { MOUNTAIN_COLORS } from '../../../../src/scene/settings/mountain/palette';
import type { SpriteArtwork } from '../../types';
import { paintFoliage } from '../foliage';

const { limestone, forest } = MOUNTAIN_COLORS;
const COLUMN_RATIOS = [-1, -0.55, 0, 0.55, 1];
/** From the summit down. `foliageRatio` is the share of a level that bushes cover. */
const LEVELS = [
  { heightRatio: 0.92, halfWidthM: 2.6, foliageRatio: 1 },
  { heightRatio: 0.83, halfWidthM: 5.2, foliageRatio: 0.9 },
  { heightRatio: 0.56, halfWidthM: 7.2, foliageRatio: 0.4 },
  { heightRatio: 0.27, halfWidthM: 8.6, foliageRatio: 0.5 },
  { heightRatio: 0.13, halfWidthM: 10, foliageRatio: 0.85 },
  { heightRatio: 0.04, halfWidthM: 11.4, foliageRatio: 1 },
];

/** A limestone tower with bushes on its ledges, as in Ninh Bình. */
export function createKarstTower({ heightM, leanM }: { heightM: number; leanM: number }): SpriteArtwork {
  return {
    bounds: { x: -14, y: 0, width: 28, height: heightM + 1.5 },
    pixelsPerM: 12,
    paint(painter, random) {
      const rows = LEVELS.map(({ heightRatio, halfWidthM }) =>
        COLUMN_RATIOS.map((ratio): Point => [
          leanM * heightRatio + halfWidthM * (ratio + pickNumber(random, -0.1, 0.1)),
          heightM * heightRatio + pickNumber(random, -1, 1),
        ]),
      );
      rows.slice(1).forEach((lower, rowIndex) => {
        const upper = rows[rowIndex];
        for (let index = 1; index < COLUMN_RATIOS.length; index++) {
          const pickColor = () =>
            mixColors(limestone.light, limestone.dark, index * 0.22 - pickNumber(random, 0, 0.22));
          painter.fillPolygon([lower[index - 1], lower[index], upper[index], upper[index - 1]], pickColor());
          painter.fillPolygon([lower[index - 1], lower[index], upper[index]], pickColor());
        }
      });
      for (const { heightRatio, halfWidthM, foliageRatio } of LEVELS) {
        for (let x = halfWidthM; x >= -halfWidthM; x -= 1.7) {
          if (random() > foliageRatio) continue;
          const y = heightM * heightRatio + pickNumber(random, -1, 1);
          const clump = {
            x: x + leanM * heightRatio,
            y,
            radius: pickNumber(random, 1.4, 2.4),
            brightness: (-0.2 * x) / halfWidthM,
          };
          paintFoliage(painter, random, clump, forest);
        }
      }
    },
  };
}
