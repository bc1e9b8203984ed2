import { createRockPile, escarpment } from '../artwork/mountain/rocks';
import { createStiltHouse } from '../artwork/mountain/stiltHouse';
import { createForestTree, createPine, reeds } from '../artwork/mountain/vegetation';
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
  },
};

const mist: SpriteArtwork = {
  bounds: { x: -16, y: -4, width: 32, height: 9 },
  pixelsPerM: 6,
  paint(painter) {
    const color = painter.isNight ? '#8078b858' : '#fffdf4b0';
    painter.fillGlow({ x: 0, y: -1, radius: 16, radiusY: 3 }, color);
    painter.fillGlow({ x: -4, y: 1, radius: 9, radiusY: 4 }, color);
    painter.fillGlow({ x: 6, y: 0.4, radius: 8, radiusY: 2.8 }, color);
  },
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
  stiltHouses: [createStiltHouse('#d9b060'), createStiltHouse('#b9603f')],
  markerPost,
  mist,
} satisfies SheetArtwork;
