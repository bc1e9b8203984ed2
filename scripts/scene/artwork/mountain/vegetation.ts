import { pickNumber, type Random } from '../../../../src/content/random';
import { mixColors } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { type FoliageColors, paintFoliage } from '../foliage';

const BARK_COLOR = '#6d4c40';
const PINE = { heightM: 8, crownBaseM: 1.2, halfWidthM: 1.85 };
const FOREST_CROWN = [
  { x: 0.2, y: 3.7, radius: 1.35, brightness: 0.08 },
  { x: 1.3, y: 2.8, radius: 1.05, brightness: -0.12 },
  { x: -1.15, y: 2.9, radius: 1.15, brightness: 0.04 },
  { x: 0.1, y: 2.5, radius: 1 },
];

function paintPine(
  painter: ArtPainter,
  random: Random,
  tierCount: number,
  { dark, light }: FoliageColors,
): void {
  const pitchM = (PINE.heightM - PINE.crownBaseM) / (tierCount + 0.8);
  painter.fillRect({ x: -0.14, y: -0.6, width: 0.28, height: 2.2 }, BARK_COLOR);
  for (let tier = 0; tier < tierCount; tier++) {
    const ratio = tier / tierCount;
    const transform = {
      y: PINE.crownBaseM + tier * pitchM,
      scale: PINE.halfWidthM * (1 - 0.68 * ratio) * pickNumber(random, 0.92, 1),
      scaleY: 1.8 * pitchM,
    };
    painter.paintTransformed(transform, () => {
      painter.fillPath('M-1 0L-.4 -.1L.2 -.12L1 0L0 1Z', dark);
      painter.fillPath('M-1 0L-.4 -.1L.2 -.12L0 1Z', mixColors(dark, light, 0.35 + 0.4 * ratio));
      painter.fillPath('M-1 0L-.4 -.1L0 1Z', mixColors(dark, light, 0.6 + 0.45 * ratio));
    });
  }
}

export function createPine(tierCount: number, colors: FoliageColors): SpriteArtwork {
  return {
    bounds: { x: -1.9, y: -0.2, width: 3.8, height: 8.3 },
    pixelsPerM: 38,
    paint: (painter, random) => paintPine(painter, random, tierCount, colors),
  };
}

export function createForestTree(colors: FoliageColors): SpriteArtwork {
  return {
    bounds: { x: -2.4, y: -0.2, width: 4.8, height: 5.2 },
    pixelsPerM: 38,
    paint(painter, random) {
      painter.fillPath('M-.17 -.2H.17L.1 1.2L.95 2.3L.85 2.4L0 1.5L-.8 2.4L-.9 2.3L-.13 1.15Z', BARK_COLOR);
      for (const clump of FOREST_CROWN) paintFoliage(painter, random, clump, colors);
    },
  };
}

/** Silver grass (bông lau), which lines the northern passes. */
export const reeds: SpriteArtwork = {
  bounds: { x: -1.1, y: 0, width: 2.2, height: 2.1 },
  pixelsPerM: 60,
  paint(painter, random) {
    for (let leanRad = -0.42; leanRad < 0.45; leanRad += 0.14) {
      painter.paintTransformed({ rotationRad: leanRad, scale: pickNumber(random, 0.72, 1) }, () => {
        painter.fillPath('M-.015 0H.015V1.4H-.015Z', '#a9b85c');
        painter.fillPath('M0 1.25Q-.16 1.7 .16 2.02Q.14 1.6 0 1.25Z', '#fff6e4');
      });
    }
    for (let leanRad = -0.9; leanRad < 0.95; leanRad += 0.15) {
      painter.paintTransformed({ rotationRad: leanRad, scale: pickNumber(random, 0.75, 1.1) }, () =>
        painter.fillPath('M0 0Q-.14 .5 0 1Q.1 .5 0 0Z', mixColors('#3f9661', '#b9dc62', random())),
      );
    }
  },
};

/** Dã quỳ, the yellow flower of the highland roadsides. */
export const wildSunflowers: SpriteArtwork = {
  bounds: { x: -1, y: -0.1, width: 2, height: 1.5 },
  pixelsPerM: 60,
  paint(painter, random) {
    for (const clump of [
      { x: 0, y: 0.7, radius: 0.62 },
      { x: 0.45, y: 0.4, radius: 0.5 },
      { x: -0.45, y: 0.4, radius: 0.5 },
    ]) {
      paintFoliage(painter, random, clump, { dark: '#237a56', light: '#7cc552' });
    }
    for (let x = -0.75; x < 0.8; x += 0.1) {
      const y = pickNumber(random, 0.25, 1.25 - 0.7 * Math.abs(x));
      painter.fillOval({ x, y, radius: 0.11 }, '#ffd23f');
      painter.fillOval({ x, y, radius: 0.04 }, '#d9822b');
    }
  },
};
