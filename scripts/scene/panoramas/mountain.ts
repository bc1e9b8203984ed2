import { pickNumber } from '../../../src/content/random';
import { PANORAMA } from '../../../src/scene/atmosphere/palette';
import { getAmbientLight } from '../../../src/scene/graphics/lighting';
import { MOUNTAIN_COLORS } from '../../../src/scene/settings/mountain/palette';
import { paintTerracedHill } from '../artwork/mountain/terracedHill';
import { createPeak, createRange, MOUNTAIN_SHAPES } from '../artwork/ridges';
import type { PaintArtwork, PanoramaArtwork } from '../types';

const DISTANT_RICE_COLORS = ['#d9d584', '#b5d086', '#9cc78a', '#e6d98c'];
const VILLAGES = { count: 14, lightCount: 7 };

const paintDistantTerraces: PaintArtwork = (painter, random) =>
  painter.paintInLight(getAmbientLight(painter.isNight), () =>
    paintTerracedHill(painter, random, DISTANT_RICE_COLORS),
  );

const paintVillageLights: PaintArtwork = (painter, random) => {
  if (!painter.isNight) return;
  for (let index = 0; index < VILLAGES.count; index++) {
    const x = ((index + random()) * PANORAMA.width) / VILLAGES.count;
    const y = pickNumber(random, -110, -30);
    painter.fillGlow({ x, y, radius: 26, radiusY: 9 }, '#ffb86048');
    for (let lightIndex = 0; lightIndex < VILLAGES.lightCount; lightIndex++) {
      const light = { x: x + pickNumber(random, -15, 15), y: y + pickNumber(random, -4, 4), radius: 0.75 };
      painter.paintEmissive(() => painter.fillOval(light, '#ffd98a'));
    }
  }
};

export default {
  depthBelowHorizon: 240,
  layers: [
    ...createRange(
      { baseY: 0, maxHeight: 150, halfWidth: 125, peakCount: 9 },
      createPeak(MOUNTAIN_SHAPES, { day: '#a3c3da', night: '#33377a' }),
    ),
    ...createRange(
      { baseY: -24, maxHeight: 112, halfWidth: 92, peakCount: 11 },
      createPeak(MOUNTAIN_SHAPES, { day: '#7aadbf', night: '#272e68' }),
    ),
    ...createRange(
      {
        baseY: -84,
        maxHeight: 104,
        halfWidth: 88,
        peakCount: 10,
        mistColors: { day: '#eeeedd', night: '#5a5894' },
      },
      createPeak(MOUNTAIN_SHAPES, { day: '#519796', night: '#1f2c5c' }),
    ),
    ...createRange(
      {
        baseY: -150,
        maxHeight: 104,
        halfWidth: 105,
        peakCount: 9,
        mistColors: { day: '#cfe2cf', night: '#41497e' },
      },
      paintDistantTerraces,
    ),
    ...createRange(
      {
        baseY: -212,
        maxHeight: 108,
        halfWidth: 100,
        peakCount: 10,
        mistColors: { day: '#86b89e', night: '#263356' },
      },
      createPeak(MOUNTAIN_SHAPES, { day: '#3f8a70', night: '#182c48' }),
    ),
    ...createRange(
      {
        baseY: -232,
        maxHeight: 76,
        halfWidth: 84,
        peakCount: 13,
        mistColors: { day: MOUNTAIN_COLORS.valley, night: '#152d35' },
      },
      createPeak(MOUNTAIN_SHAPES, { day: MOUNTAIN_COLORS.valley, night: '#142a38' }),
    ),
    paintVillageLights,
  ],
} satisfies PanoramaArtwork;
