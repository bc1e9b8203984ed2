import type { Color } from '../../../../src/scene/graphics/color';
import type { SpriteArtwork } from '../../types';
import { paintFoliage } from '../foliage';

const GATE_WIDTH_M = 3.6;
const PILLAR_M = 0.5;

export function createGate({ color, hasRoof }: { color: Color; hasRoof: boolean }): SpriteArtwork {
  const across = { x: -GATE_WIDTH_M / 2, width: GATE_WIDTH_M };
  return {
    bounds: { x: -2.3, y: 0, width: 4.6, height: 3.3 },
    pixelsPerM: 38,
    paint(painter) {
      painter.fillRect({ ...across, y: 0.08, height: 0.75 }, color);
      painter.fillRect({ ...across, y: 1.6, height: 0.1 }, color);
      for (let x = -1.26; x < 1.3; x += 0.245) {
        painter.fillRect({ x, y: 0.1, width: 0.08, height: 2.05 - 0.2 * x * x }, color);
      }
      for (const x of [across.x, -across.x - PILLAR_M]) {
        painter.fillRect({ x, y: 0, width: PILLAR_M, height: 2.5 }, '#fff3dc');
        painter.fillRect({ x: x - 0.08, y: 2.3, width: PILLAR_M + 0.16, height: 0.2 }, '#c8553c');
        if (hasRoof) continue;
        const globe = { x: x + PILLAR_M / 2, y: 2.7, radius: 0.22 };
        if (painter.isNight) painter.fillGlow({ ...globe, radius: 0.6 }, '#ffd68ac0');
        painter.paintEmissive(() => painter.fillOval(globe, '#fff6d8'));
      }
      if (!hasRoof) return;
      painter.fillPath('M-2.28 2.45H2.28L1.7 3.15H-1.7Z', '#dc6a42');
      painter.fillRect({ x: -1.78, y: 3.1, width: 3.56, height: 0.14 }, '#f3b894');
    },
  };
}

export const BOUGAINVILLEA: SpriteArtwork = {
  bounds: { x: -1.7, y: 0, width: 3.4, height: 3.7 },
  pixelsPerM: 48,
  paint(painter, random) {
    const blossom = { dark: '#c22f7c', light: '#ff9cc6' };
    // prettier-ignore
    painter.strokePoints([[0, 0], [0.15, 0.8], [-0.1, 1.5], [0.1, 2.2]], 0.13, '#86604a');
    for (const x of [0.8, -0.7])
      paintFoliage(painter, random, { x, y: 2.05, radius: 0.8 }, { dark: '#237a56', light: '#9ad45f' });
    // prettier-ignore
    for (const [x, y, radius] of [[0.1, 2.8, 0.9], [-0.85, 2.45, 0.65], [1, 2.4, 0.55], [-1.2, 1.7, 0.4], [0.35, 1.85, 0.45], [1.25, 1.5, 0.3]]) {
      paintFoliage(painter, random, { x, y, radius }, blossom);
    }
  },
};
