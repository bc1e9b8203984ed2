import { pickNumber } from '../../../src/content/random';
import { createCaption } from '../artwork/caption';
import { FERRY, SAMPAN } from '../artwork/river/boats';
import type { SheetArtwork, SpriteArtwork } from '../types';

const stripedPost: SpriteArtwork = {
  bounds: { x: -0.16, y: 0, width: 0.32, height: 1.55 },
  pixelsPerM: 70,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillRect({ x: -0.13, y: 0, width: 0.26, height: 1.5 }, '#fffaf0');
      for (const y of [0.25, 0.75, 1.25])
        painter.fillRect({ x: -0.13, y, width: 0.26, height: 0.25 }, '#e0302a');
      painter.fillRect({ x: 0.05, y: 0, width: 0.08, height: 1.5 }, '#30305030');
    }),
};

/** The water that a car's wheels throw to both sides. */
const spray: SpriteArtwork = {
  bounds: { x: -2.2, y: -0.25, width: 4.4, height: 1.4 },
  pixelsPerM: 44,
  paint: (painter, random) =>
    painter.paintReflective(() => {
      for (const scale of [-1, 1]) {
        painter.paintTransformed({ scale, scaleY: 1 }, () => {
          painter.fillPath(
            'M0.6 -0.15Q0.9 0.7 1.5 0.85L1.35 0.5L1.9 0.55L1.6 0.22L2.05 0.1Q1.4 -0.3 0.6 -0.15Z',
            '#f2fdffcc',
          );
          for (let x = 1.3; x < 2.1; x += 0.15)
            painter.fillOval({ x, y: pickNumber(random, 0.55, 1.05), radius: 0.05 }, '#f2fdff');
        });
      }
    }),
};

export default {
  sampan: SAMPAN,
  ferry: FERRY,
  ferryCaption: createCaption('BẾN PHÀ'),
  stripedPost,
  spray,
} satisfies SheetArtwork;
