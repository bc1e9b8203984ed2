import type { Color } from '../../../src/scene/graphics/color';
import type { ArtPainter } from '../artPainter';
import type { PaintArtwork, SpriteArtwork } from '../types';
import { createFigure } from './capsules';
import { createPerson, PERSON_FOOTPRINT, type PersonStyle } from './person';

const WICKER_COLOR = '#c9985c';

function createStall(vendor: PersonStyle & { x: number }, paintWares: PaintArtwork): SpriteArtwork {
  const figure = createFigure(createPerson(vendor), {
    azimuthDeg: 170,
    pixelsPerM: 1,
    footprint: PERSON_FOOTPRINT,
  });
  return {
    bounds: { x: -1.2, y: -0.25, width: 2.4, height: 3 },
    pixelsPerM: 70,
    paint(painter, random) {
      painter.paintTransformed({ x: vendor.x, y: 0.05, scale: 0.92 }, () => figure.paint(painter, random));
      painter.paintReflective(() => paintWares(painter, random));
    },
  };
}

function paintParasol(painter: ArtPainter, color: Color): void {
  painter.fillRect({ x: -0.025, y: 0, width: 0.05, height: 2.6 }, '#667386');
  painter.fillPath('M-1.15 2.1Q-0.7 2.62 0 2.68Q0.7 2.62 1.15 2.1Q0 1.92 -1.15 2.1Z', color);
  painter.fillPath('M-0.4 2.02Q-0.28 2.5 0 2.68Q0.28 2.5 0.4 2.02Z', '#fff6e4');
}

function paintBasket(painter: ArtPainter, x: number, fruitColor: Color): void {
  // prettier-ignore
  painter.strokePoints([[x - 0.3, 0.45], [x, 1.32], [x + 0.3, 0.45]], 0.02, '#6d4c40');
  for (const offset of [-0.2, 0.2, -0.07, 0.08])
    painter.fillOval({ x: x + offset, y: 0.62 - Math.abs(offset) * 0.6, radius: 0.11 }, fruitColor);
  painter.fillPath(`M${x - 0.35} 0.48h0.7q-0.05 -0.28 -0.35 -0.28t-0.35 0.28Z`, WICKER_COLOR);
}

const paintShoulderPole: PaintArtwork = (painter) => {
  painter.fillLine({ from: [-0.88, 1.31], to: [0.88, 1.33], width: 0.05, isRounded: true }, WICKER_COLOR);
  paintBasket(painter, -0.78, '#ff9a3c');
  paintBasket(painter, 0.78, '#7cc552');
};

const paintBreadCart: PaintArtwork = (painter) => {
  paintParasol(painter, '#2c8f55');
  painter.fillRect({ x: -0.25, y: 0.9, width: 1.15, height: 0.55 }, '#d8eef2');
  for (const x of [0, 0.32, 0.64]) painter.fillOval({ x, y: 1.05, radius: 0.14, radiusY: 0.08 }, '#e0a050');
  painter.fillRect({ x: -0.3, y: 1.43, width: 1.25, height: 0.07 }, '#b9c0cc');
  painter.fillRoundRect({ x: -0.3, y: 0.2, width: 1.25, height: 0.72, radius: 0.05 }, '#ffd23f');
  painter.fillLabel({ text: 'BÁNH MÌ', x: 0.325, y: 0.56, capHeight: 0.2, maxWidth: 1.05 }, '#d0302a');
  for (const x of [-0.05, 0.7]) painter.fillOval({ x, y: 0.1, radius: 0.16 }, '#252836');
};

const paintTeaTable: PaintArtwork = (painter) => {
  const paintStool = (x: number, scale: number, color: Color) =>
    painter.paintTransformed({ x, y: -0.15, scale }, () =>
      painter.fillPath('M-0.2 0L-0.16 0.36H0.16L0.2 0H0.13L0.1 0.22H-0.1L-0.13 0Z', color),
    );
  paintParasol(painter, '#e2453a');
  paintStool(-0.3, 1.7, '#2f7fd0');
  for (const x of [-0.92, 0.3]) paintStool(x, 1, '#e2453a');
  for (const x of [-0.45, -0.25]) painter.fillRect({ x, y: 0.46, width: 0.1, height: 0.15 }, '#f3d27a');
};

export const STALLS = [
  createStall({ x: 0, shirt: '#f78fb0', hat: 'conical' }, paintShoulderPole),
  createStall({ x: -0.68, shirt: '#fff3dc' }, paintBreadCart),
  createStall({ x: 0.72, shirt: '#7a62c9', hat: 'conical' }, paintTeaTable),
];
