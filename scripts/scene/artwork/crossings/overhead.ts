import { pickItem, pickNumber } from '../../../../src/content/random';
import { paintMirrored } from '../../../../src/scene/landmarks/parts/painting';
import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import type { ArtPainter } from '../../artPainter';
import type { SheetArtwork, SpriteArtwork } from '../../types';
import { createCaption } from '../caption';

const { gold, red, black } = LANDMARK_COLORS;

/** A tiled roof with upturned eaves, 8 m wide, whose underside is at y = 0. */
function paintPavilionRoof(painter: ArtPainter): void {
  painter.fillPath('M-4 0.75Q-3.6 0 -2.7 0H2.7Q3.6 0 4 0.75Q3 0.3 2.1 1.3H-2.1Q-3 0.3 -4 0.75Z', '#c9553a');
  for (let x = -2; x <= 2; x += 0.4)
    painter.fillLine({ from: [x * 1.35, 0.1], to: [x, 1.25], width: 0.09 }, '#e2794e');
  painter.fillPath(
    'M-4 0.75Q-3.6 -0.1 -2.7 -0.1H2.7Q3.6 -0.1 4 0.75Q3.5 0.12 2.7 0.12H-2.7Q-3.5 0.12 -4 0.75Z',
    '#7d3530',
  );
  paintMirrored(painter, () =>
    painter.fillPath(
      'M-0.02 1.22H2.1Q3 0.25 4 0.7Q4.2 1 3.9 1.15Q4 0.9 3.85 0.84Q3 0.55 2.3 1.35Q2.5 1.8 2.05 1.85Q2.2 1.5 1.8 1.44H-0.02Z',
      '#f3e2c4',
    ),
  );
}

const gatePavilion: SpriteArtwork = {
  bounds: { x: -4.2, y: 0, width: 8.4, height: 5.8 },
  pixelsPerM: 38,
  paint(painter) {
    painter.paintEmissive(() =>
      painter.fillRect({ x: -2.4, y: 0, width: 4.8, height: 2.5 }, painter.isNight ? '#f0a850' : '#5a3838'),
    );
    painter.paintReflective(() => {
      for (const x of [-2.4, -0.9, 0.9, 2.4])
        painter.fillRect({ x: x - 0.16, y: 0, width: 0.32, height: 2.5 }, '#b8362f');
      painter.fillRect({ x: -1.5, y: 3.4, width: 3, height: 1 }, '#f6cf7a');
      for (const x of [-0.9, 0, 0.9]) painter.fillOval({ x, y: 4.05, radius: 0.17 }, '#7d3530');
      painter.paintTransformed({ y: 2.4 }, () => paintPavilionRoof(painter));
      painter.paintTransformed({ y: 4.35, scale: 0.68 }, () => paintPavilionRoof(painter));
      painter.fillOval({ x: 0, y: 5.5, radius: 0.22 }, gold);
    });
    painter.paintEmissive(() => {
      for (const x of [-1.65, 0, 1.65]) painter.fillOval({ x, y: 1.85, radius: 0.27, radiusY: 0.34 }, red);
    });
  },
};

const flowerBox: SpriteArtwork = {
  bounds: { x: -1.3, y: -0.6, width: 2.6, height: 1.3 },
  pixelsPerM: 56,
  paint: (painter, random) =>
    painter.paintReflective(() => {
      const scatterOvals = (count: number, radius: number, colors: string[]) => {
        for (let index = 0; index < count; index++) {
          const x = pickNumber(random, -1.05, 1.05);
          const y = pickNumber(random, -0.4, 0.48) * (1 - Math.abs(x) * 0.55);
          painter.fillOval({ x, y, radius }, pickItem(random, colors));
        }
      };
      scatterOvals(44, 0.19, ['#2f8a55', '#5fb257']);
      scatterOvals(60, 0.09, ['#ee4f93', '#ff7fb0', '#ffb3cf']);
    }),
};

export const OVERHEAD_ARTWORK = {
  gatePavilion,
  flowerBox,
  gateCaption: createCaption('CỬA ĐÔNG', { color: gold }),
  sloganCaption: createCaption('AN TOÀN LÀ HẠNH PHÚC', { color: '#ffe55c' }),
  heightCaption: createCaption('3,5 m', { color: black, pixelsPerM: 36 }),
} satisfies SheetArtwork;
