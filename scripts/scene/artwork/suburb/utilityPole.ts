import { WIRE_HEIGHTS_M } from '../../../../src/scene/settings/suburb/dimensions';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';

const STEEL_COLOR = '#566274';

function paintLoudspeaker(painter: ArtPainter): void {
  painter.fillPath('M0.08 5.5L0.3 5.48L0.62 5.28V5.82L0.3 5.62L0.08 5.6Z', '#dfe6ec');
  painter.fillOval({ x: 0.62, y: 5.55, radius: 0.09, radiusY: 0.27 }, '#8793a6');
}

export const UTILITY_POLE: SpriteArtwork = {
  bounds: { x: -0.8, y: 0, width: 1.6, height: 8.9 },
  pixelsPerM: 44,
  paint(painter) {
    painter.fillPath('M-0.15 0H0.15L0.08 8.8H-0.08Z', '#cfc7c0');
    painter.fillPath('M0.03 0H0.15L0.08 8.8H0.02Z', '#a49fa8');
    for (const wireM of WIRE_HEIGHTS_M.slice(0, 2)) {
      painter.fillRect({ x: -0.75, y: wireM - 0.26, width: 1.5, height: 0.09 }, STEEL_COLOR);
      for (const x of [-0.72, -0.06, 0.6]) {
        painter.fillRoundRect({ x, y: wireM - 0.18, width: 0.12, height: 0.22, radius: 0.05 }, '#8a5038');
      }
    }
    for (const y of WIRE_HEIGHTS_M.slice(2))
      painter.fillOval({ x: 0, y, radius: 0.2, radiusY: 0.08 }, '#3d4157');
    for (const y of [2.6, 3.25]) {
      painter.fillRoundRect({ x: -0.24, y, width: 0.48, height: 0.55, radius: 0.05 }, '#f4efe6');
      painter.fillRect({ x: -0.14, y: y + 0.26, width: 0.28, height: 0.16 }, STEEL_COLOR);
    }
  },
};

export const LOUDSPEAKERS: SpriteArtwork = {
  bounds: { x: -0.8, y: 5.2, width: 1.6, height: 0.7 },
  pixelsPerM: 44,
  paint(painter) {
    for (const scale of [-1, 1])
      painter.paintTransformed({ scale, scaleY: 1 }, () => paintLoudspeaker(painter));
  },
};
