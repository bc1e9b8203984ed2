import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import type { ArtPainter } from '../../artPainter';
import type { SheetArtwork, SpriteArtwork } from '../../types';

const { white, red, gold, black, blue, orange, steel, darkSteel, concrete } = LANDMARK_COLORS;

const fuelPump: SpriteArtwork = {
  bounds: { x: -0.9, y: -0.1, width: 1.8, height: 2.6 },
  pixelsPerM: 56,
  paint: (painter) =>
    painter.paintEmissive(() => {
      painter.fillRoundRect({ x: -0.85, y: -0.08, width: 1.7, height: 0.28, radius: 0.12 }, concrete);
      for (const sideSign of [-1, 1]) {
        // prettier-ignore
        painter.strokePoints([[0.5 * sideSign, 2], [0.78 * sideSign, 1.5], [0.78 * sideSign, 0.7], [0.64 * sideSign, 0.55], [0.56 * sideSign, 1.15]], 0.06, black);
      }
      painter.fillRoundRect({ x: -0.52, y: 0.15, width: 1.04, height: 2.25, radius: 0.1 }, orange);
      painter.fillRect({ x: -0.52, y: 0.15, width: 1.04, height: 1.9 }, white);
      painter.fillRect({ x: -0.52, y: 0.15, width: 1.04, height: 1 }, blue);
      painter.fillRoundRect({ x: -0.38, y: 1.35, width: 0.76, height: 0.55, radius: 0.05 }, black);
      for (const y of [1.45, 1.68]) painter.fillRect({ x: -0.27, y, width: 0.54, height: 0.12 }, '#8ef0c0');
      painter.fillLabel({ text: '95', y: 0.68, capHeight: 0.42 }, white);
    }),
};

function paintTyreStack(painter: ArtPainter, x: number, tyreCount: number): void {
  for (let index = 0; index < tyreCount; index++) {
    painter.fillRoundRect(
      { x: x - 0.48, y: index * 0.29, width: 0.96, height: 0.33, radius: 0.14 },
      index % 2 ? '#3a3d4d' : black,
    );
  }
  painter.fillOval({ x, y: tyreCount * 0.29, radius: 0.46, radiusY: 0.13 }, '#55596d');
  painter.fillOval({ x, y: tyreCount * 0.29, radius: 0.24, radiusY: 0.06 }, black);
}

const tyreStacks: SpriteArtwork = {
  bounds: { x: -1.2, y: -0.2, width: 2.4, height: 2.3 },
  pixelsPerM: 56,
  paint: (painter) =>
    painter.paintReflective(() => {
      paintTyreStack(painter, 0.62, 5);
      paintTyreStack(painter, -0.45, 3);
      // A painted tyre is the roadside sign of a puncture repairer.
      painter.fillOval({ x: -0.45, y: 1.45, radius: 0.6 }, black);
      painter.fillOval({ x: -0.45, y: 1.45, radius: 0.43 }, white);
      ['VÁ', 'LỐP'].forEach((text, line) =>
        painter.fillLabel({ text, x: -0.45, y: 1.62 - line * 0.33, capHeight: 0.2 }, red),
      );
    }),
};

const busStopPole: SpriteArtwork = {
  bounds: { x: -0.6, y: 0, width: 1.2, height: 4 },
  pixelsPerM: 60,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillRect({ x: -0.05, y: 0, width: 0.1, height: 3 }, steel);
      painter.fillRoundRect({ x: -0.55, y: 2.2, width: 1.1, height: 1.75, radius: 0.14 }, white);
      painter.fillRoundRect(
        { x: -0.49, y: 2.85, width: 0.98, height: 1.04, radius: 0.1 },
        LANDMARK_COLORS.green,
      );
      painter.fillRoundRect({ x: -0.28, y: 3.1, width: 0.56, height: 0.62, radius: 0.1 }, white);
      painter.fillRect({ x: -0.21, y: 3.36, width: 0.42, height: 0.26 }, LANDMARK_COLORS.green);
      for (const x of [-0.23, 0.11]) painter.fillRect({ x, y: 3, width: 0.12, height: 0.14 }, white);
      painter.fillLabel({ text: '08  32', y: 2.53, capHeight: 0.26, maxWidth: 0.9 }, black);
    }),
};

const parkingMeter: SpriteArtwork = {
  bounds: { x: -0.35, y: 0, width: 0.7, height: 2 },
  pixelsPerM: 70,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillRect({ x: -0.2, y: 0, width: 0.4, height: 1 }, darkSteel);
      painter.fillRoundRect({ x: -0.3, y: 0.75, width: 0.6, height: 1.2, radius: 0.12 }, blue);
      painter.fillLabel({ text: 'P', y: 1.62, capHeight: 0.36 }, white);
      painter.paintEmissive(() =>
        painter.fillRect({ x: -0.19, y: 1.08, width: 0.38, height: 0.2 }, '#8ef0c0'),
      );
      painter.fillRect({ x: -0.12, y: 0.9, width: 0.24, height: 0.06 }, gold);
    }),
};

export const FORECOURT_ARTWORK = { fuelPump, tyreStacks, busStopPole, parkingMeter } satisfies SheetArtwork;
