import { pickNumber } from '../../../src/content/random';
import type { Color } from '../../../src/scene/graphics/color';
import type { ArtPainter } from '../artPainter';
import { type FoliageColors, paintFoliage } from '../artwork/foliage';
import type { SheetArtwork, SpriteArtwork } from '../types';

const BARK_COLOR = '#86604a';
const ROUND_CROWN = [
  { x: 0.1, y: 6.2, radius: 1.7, brightness: 0.08 },
  { x: 1.45, y: 5.2, radius: 1.4, brightness: -0.12 },
  { x: -1.4, y: 5.15, radius: 1.45, brightness: 0.04 },
  { x: 0.1, y: 4.75, radius: 1.3 },
];
const SPREADING_CROWN = [
  { x: 0.8, y: 6.3, radius: 1.5 },
  { x: -0.9, y: 6.2, radius: 1.45, brightness: 0.1 },
  { x: 1.8, y: 5.1, radius: 1.15, brightness: -0.14 },
  { x: -1.8, y: 5, radius: 1.15 },
  { x: 0, y: 5, radius: 1.4 },
];

function paintTrunk(painter: ArtPainter): void {
  painter.fillPath('M-0.19 0H0.19L0.11 4.4H-0.11Z', BARK_COLOR);
  painter.fillLine({ from: [0, 2.9], to: [-1.1, 4.5], width: 0.15 }, BARK_COLOR);
  painter.fillLine({ from: [0, 3.2], to: [1.1, 4.6], width: 0.14 }, '#6d4c40');
  // Roadside trunks are whitewashed.
  painter.fillPath('M-0.195 0H0.195L0.175 1H-0.175Z', '#fbf3e4');
  painter.fillPath('M0.04 0H0.195L0.11 4.4H0.02Z', '#30204030');
}

function createTree(crown: typeof ROUND_CROWN, colors: FoliageColors): SpriteArtwork {
  return {
    bounds: { x: -3, y: 0, width: 6, height: 7.8 },
    pixelsPerM: 54,
    paint(painter, random) {
      paintTrunk(painter);
      for (const clump of crown) paintFoliage(painter, random, clump, colors);
    },
  };
}

function createShrub(flowerColor?: Color): SpriteArtwork {
  return {
    bounds: { x: -1.2, y: -0.1, width: 2.4, height: 1.6 },
    pixelsPerM: 60,
    paint(painter, random) {
      const colors = { dark: '#237a56', light: '#9ad45f' };
      paintFoliage(painter, random, { x: 0, y: 0.75, radius: 0.78 }, colors);
      for (const x of [0.6, -0.58]) paintFoliage(painter, random, { x, y: 0.45, radius: 0.56 }, colors);
      for (let index = 0; flowerColor && index < 16; index++) {
        const x = pickNumber(random, -0.9, 0.9);
        painter.fillOval(
          { x, y: pickNumber(random, 0.3, 1.35 - Math.abs(x) * 0.6), radius: 0.085 },
          flowerColor,
        );
      }
    },
  };
}

export default {
  greenTrees: [
    createTree(ROUND_CROWN, { dark: '#237a56', light: '#a9d95f' }),
    createTree(SPREADING_CROWN, { dark: '#2c8352', light: '#c2df62' }),
  ],
  flameTree: createTree(SPREADING_CROWN, { dark: '#cf3a30', light: '#ffa24d' }),
  blossomTree: createTree(ROUND_CROWN, { dark: '#d8608f', light: '#ffd0d8' }),
  shrubs: [createShrub(), createShrub('#ff7fb0'), createShrub('#ffd23f')],
} satisfies SheetArtwork;
