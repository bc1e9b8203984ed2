import { tintVegetation } from '../../../src/scene/settings/mountain/palette';
import { MARKER_POST } from '../artwork/markerPost';
import { createRockPile, escarpment } from '../artwork/mountain/rocks';
import { createStiltHouse } from '../artwork/mountain/stiltHouse';
import { paintTerracedHill } from '../artwork/mountain/terracedHill';
import { createForestTree, createPine, reeds, wildSunflowers } from '../artwork/mountain/vegetation';
import { FIREFLIES } from '../artwork/rural/animals';
import { createKilometreStone } from '../artwork/rural/village';
import type { SheetArtwork, SpriteArtwork } from '../types';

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
  markerPost: MARKER_POST,
  mist,
} satisfies SheetArtwork;
