import type { SpriteArtwork } from '../types';

export const MARKER_POST: SpriteArtwork = {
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
