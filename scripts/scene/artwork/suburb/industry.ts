import type { SpriteArtwork } from '../../types';

export const CHIMNEY: SpriteArtwork = {
  bounds: { x: -1.1, y: 0, width: 5.6, height: 21.5 },
  pixelsPerM: 14,
  paint(painter) {
    // prettier-ignore
    for (const [x, y, radius] of [[0.3, 17.6, 0.6], [1.3, 18.7, 0.95], [3, 20, 1.4]]) {
      painter.fillOval({ x, y, radius, radiusY: radius * 0.75 }, '#ffffffb0');
    }
    painter.fillPath('M-1 0H1L0.58 11V17H-0.58V11Z', '#f4efe6');
    for (const y of [11, 13.4, 15.8]) painter.fillRect({ x: -0.58, y, width: 1.16, height: 1.2 }, '#e2584a');
    painter.fillPath('M0.3 0H1L0.58 11V17H0.2Z', '#2b2a6630');
    if (painter.isNight) painter.fillGlow({ x: 0, y: 17, radius: 0.8 }, '#ff5040ff');
  },
};

export const WATER_TOWER: SpriteArtwork = {
  bounds: { x: -3.1, y: 0, width: 6.2, height: 16 },
  pixelsPerM: 15,
  paint(painter) {
    painter.fillPath('M-0.7 0H0.7V11L3 13.4V14.6L0 15.8L-3 14.6V13.4L-0.7 11Z', '#8fb0cc');
    painter.fillRect({ x: -3, y: 13.4, width: 6, height: 1.2 }, '#3f7fbd');
    painter.fillPath('M0.2 0H0.7V11L3 13.4V14.6L0 15.8L1.3 14.6V13.4L0.2 11Z', '#2b2a6630');
  },
};
