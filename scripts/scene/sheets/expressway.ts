import { createKarstTower } from '../artwork/expressway/karstTower';
import { posterMast, posters } from '../artwork/expressway/posters';
import type { SheetArtwork, SpriteArtwork } from '../types';

/** The crash cushion at the nose of a fork. */
const crashCushion: SpriteArtwork = {
  bounds: { x: -0.9, y: -0.1, width: 1.9, height: 1.4 },
  pixelsPerM: 60,
  paint(painter) {
    painter.fillOval({ x: 0.08, y: 0.03, radius: 0.92, radiusY: 0.12 }, '#2b2a6640');
    painter.paintEmissive(() => {
      painter.fillRoundRect({ x: -0.75, y: 0, width: 1.5, height: 1.25, radius: 0.12 }, '#ffcf3f');
      for (const y of [0.1, 0.58]) {
        painter.paintTransformed({ y }, () =>
          painter.fillPath('M-.66 0L0 .34L.66 0V.24L0 .58L-.66 .24Z', '#2a2d3d'),
        );
      }
    });
  },
};

export default {
  karstTowers: [createKarstTower({ heightM: 29, leanM: 1.5 }), createKarstTower({ heightM: 21, leanM: -2 })],
  posters,
  posterMast,
  crashCushion,
} satisfies SheetArtwork;
