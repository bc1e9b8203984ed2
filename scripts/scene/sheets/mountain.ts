import { tintVegetation } from '../../../src/scene/settings/mountain/palette';
import { createRockPile, escarpment } from '../artwork/mountain/rocks';
import { createStiltHouse } from '../artwork/mountain/stiltHouse';
import { paintTerracedHill } from '../artwork/mountain/terracedHill';
import { createForestTree, createPine, reeds, wildSunflowers } from '../artwork/mountain/vegetation';
import { FIREFLIES } from '../artwork/rural/animals';
import { createKilometreStone } from '../artwork/rural/village';
import type { SheetArtwork, SpriteArtwork } from '../types';

const markerPost: SpriteArtwork = {
  bounds: { x: -0.15, y: -0.05, width: 0.55, height: 1.05 },
  pixelsPerM: 120,
  paint(painter) {
    painter.fillOval({ x: 0.12, y: 0.02, radius: 0.27, radiusY: 0.06 }, '#2b2a6630');
    painter.paintReflective(() => {
      painter.fillRect({ x: -0.12, y: 0, width: 0.24, height: 0.7 }, '#ffffff');
      painter.fillPath('M-.12 .66H.12V.92L0 .97L-.12 .92Z', '#e0302a');
      painter.fillPath('M.05 0H.12V.92L.05 .95Z', '#30305030');
    });
    if (painter.isNight)
      painter.paintEmissive(() =>
        painter.fillRect({ x: -0.08, y: 0.72, width: 0.16, height: 0.15 }, '#ffc04a'),
      );
  },
};

const mist: SpriteArtwork = {
  bounds: { x: -16, y: -4, width: 32, height: 9 },
  pixelsPerM: 4,
  paint(painter) {
    const color = painter.isNight ? '#8a88c868' : '#fffdf4b0';
    painter.fillGlow({ x: 0, y: -1, radius: 16, radiusY: 3 }, color);
    painter.fillGlow({ x: -4, y: 1, radius: 9, radiusY: 4 }, color);
    painter.fillGlow({ x: 6, y: 0.4, radius: 8, radiusY: 2.8 }, color);
  },
};

const terracedHill: SpriteArtwork = {
  bounds: { x: -20, y: -2, width: 40, height: 13 },
  pixelsPerM: 12,
  paint: (painter, random) =>
    painter.paintTransformed({ y: -2.4, scale: 20, scaleY: 14 }, () =>
      paintTerracedHill(
        painter,
        random,
        ['#f0d95e', '#b9d862', '#9ccd5e', '#e8c850'].map((color) => tintVegetation(color, painter.isNight)),
      ),
    ),
};

export default {
  pines: [
    createPine(4, { dark: '#1f6553', light: '#6bb96b' }),
    createPine(3, { dark: '#2a7553', light: '#96cf68' }),
    createPine(5, { dark: '#1c5a55', light: '#58ab7c' }),
  ],
  forestTree: createForestTree({ dark: '#2c8352', light: '#c2df62' }),
  peachTree: createForestTree({ dark: '#e0688f', light: '#ffd9df' }),
  mapleTree: createForestTree({ dark: '#dd7a2c', light: '#ffdc62' }),
  reeds,
  wildSunflowers,
  terracedHill,
  fireflies: FIREFLIES,
  kilometreStones: [901, 902, 903, 904].map(createKilometreStone),
  rocks: [
    createRockPile([
      [-0.1, 1.3],
      [0.68, 0.6],
      [-0.75, 0.4],
    ]),
    createRockPile([
      [0.35, 0.9],
      [-0.45, 0.75],
      [0.05, 0.35],
      [0.9, 0.25],
    ]),
  ],
  escarpments: [escarpment, escarpment],
  stiltHouses: [
    createStiltHouse({ roofColor: '#d9b060', hasFlag: false }),
    createStiltHouse({ roofColor: '#b9603f', hasFlag: true }),
  ],
  markerPost,
  mist,
} satisfies SheetArtwork;
