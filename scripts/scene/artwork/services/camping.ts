import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import type { ArtPainter } from '../../artPainter';
import type { SheetArtwork, SpriteArtwork } from '../../types';

const { white, black, wood, concrete, darkSteel } = LANDMARK_COLORS;
const SHADOW_COLOR = '#22204438';

function fillOpening(painter: ArtPainter, pathData: string, dayColor: Color): void {
  painter.paintEmissive(() => painter.fillPath(pathData, painter.isNight ? '#ffcf78' : dayColor));
}

function createTent(color: Color): SpriteArtwork {
  return {
    bounds: { x: -2.5, y: -0.25, width: 4.8, height: 3.1 },
    pixelsPerM: 36,
    paint: (painter) =>
      painter.paintReflective(() => {
        painter.fillOval({ x: 0, y: 0.12, radius: 2.25, radiusY: 0.32 }, SHADOW_COLOR);
        painter.fillPath('M-1.6 0L0 2.4L-1.1 2.55L-2.45 0.45Z', mixColors(color, '#ffffff', 0.3));
        painter.fillPath('M-1.6 0H1.6L0 2.4Z', color);
        painter.fillPath('M-1 0.45L-0.6 0H0.6L1 0.45L0 2Z', white);
        fillOpening(painter, 'M-0.65 0H0.65Q0.2 0.8 0 2Q-0.2 0.8 -0.65 0Z', '#4a3448');
        painter.strokePoints(
          [
            [0, 2.7],
            [0, 2.4],
            [2.2, 0],
          ],
          0.05,
          white,
        );
      }),
  };
}

const caravan: SpriteArtwork = {
  bounds: { x: -3.3, y: -0.3, width: 6, height: 3.3 },
  pixelsPerM: 34,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillOval({ x: 0, y: 0.05, radius: 2.65, radiusY: 0.3 }, SHADOW_COLOR);
      painter.strokePoints(
        [
          [-2, 0.55],
          [-3.15, 0.55],
          [-3.15, 0],
        ],
        0.1,
        darkSteel,
      );
      painter.fillPath('M-2.3 0.45Q-2.8 2.85 -1 2.85H1.3Q2.8 2.85 2.4 0.45Z', white);
      painter.fillPath('M-2.3 0.45L-2.42 1.35H2.48L2.4 0.45Z', '#38b8ac');
      fillOpening(painter, 'M-1.8 1.6h1.7v0.8h-1.3q-0.4 0 -0.4 -0.8Z', '#35566e');
      painter.fillRoundRect({ x: 0.7, y: 0.55, width: 0.95, height: 1.9, radius: 0.25 }, '#ffc233');
      fillOpening(painter, 'M0.92 1.6h0.5v0.6h-0.5Z', '#35566e');
      painter.fillOval({ x: -0.5, y: 0.42, radius: 0.46 }, black);
      painter.fillOval({ x: -0.5, y: 0.42, radius: 0.22 }, white);
    }),
};

const campfire: SpriteArtwork = {
  bounds: { x: -0.8, y: -0.2, width: 1.6, height: 1.7 },
  pixelsPerM: 50,
  paint(painter) {
    painter.fillGlow({ x: 0, y: 0.6, radius: 0.8 }, '#ffb040a0');
    painter.paintEmissive(() => {
      painter.fillPath(
        'M-0.3 0.15Q-0.55 0.55 -0.25 0.9L-0.15 0.7Q-0.15 1.1 0.1 1.35Q0.6 0.55 0.3 0.15Z',
        '#ff7a2e',
      );
      painter.fillPath('M-0.15 0.15Q-0.3 0.5 0.05 0.85Q0.35 0.4 0.15 0.15Z', '#ffe066');
      for (const x of [-0.5, 0.5])
        painter.fillLine({ from: [x, 0.05], to: [-x * 0.6, 0.28], width: 0.15, isRounded: true }, wood);
      for (const x of [-0.6, -0.3, 0, 0.3, 0.6])
        painter.fillOval({ x, y: x * x * 0.3 - 0.07, radius: 0.15, radiusY: 0.1 }, concrete);
    });
  },
};

export const CAMPING_ARTWORK = {
  tents: ['#f5823a', '#3f8fe0'].map(createTent),
  caravan,
  campfire,
} satisfies SheetArtwork;
