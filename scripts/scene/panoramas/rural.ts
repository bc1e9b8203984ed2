import { pickNumber } from '../../../src/content/random';
import { PANORAMA } from '../../../src/scene/atmosphere/palette';
import { paintLowSky } from '../artwork/horizon';
import { createPeak, createRange, KARST_SHAPES } from '../artwork/ridges';
import { paintTreeLine } from '../artwork/rural/skyline';
import type { PaintArtwork, PanoramaArtwork } from '../types';

const FLOCK = { x: PANORAMA.width / 2 - 50, y: 128, birdCount: 7 };

const paintEgretFlock: PaintArtwork = (painter, random) => {
  if (painter.isNight) return;
  for (let index = 0; index < FLOCK.birdCount; index++) {
    const position = {
      x: FLOCK.x + index * 10,
      y: FLOCK.y + Math.abs(index - 2) * 4 + pickNumber(random, -2, 2),
    };
    painter.paintTransformed(position, () =>
      painter.fillPath('M-4.5 2Q-1.5 2.6 0 0.6Q1.5 2.6 4.5 2L0 -1Z', '#ffffff'),
    );
  }
};

const paintVillageLights: PaintArtwork = (painter, random) => {
  if (!painter.isNight) return;
  for (let x = 0; x < PANORAMA.width; x += pickNumber(random, 3, 26)) {
    const y = pickNumber(random, -8, 3);
    painter.fillGlow({ x, y, radius: 4 }, '#ffc47760');
    painter.paintEmissive(() => painter.fillOval({ x, y, radius: 0.7 }, '#ffd98a'));
  }
};

export default {
  layers: [
    paintLowSky,
    ...createRange(
      { baseY: -14, maxHeight: 150, halfWidth: 64, peakCount: 12 },
      createPeak(KARST_SHAPES, { day: '#8fbdd0', night: '#2f3272' }),
    ),
    ...createRange(
      { baseY: -14, maxHeight: 108, halfWidth: 56, peakCount: 8 },
      createPeak(KARST_SHAPES, { day: '#4f9e8e', night: '#1f2858' }),
    ),
    paintTreeLine,
    paintEgretFlock,
    paintVillageLights,
  ],
} satisfies PanoramaArtwork;
