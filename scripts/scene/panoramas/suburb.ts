import { pickNumber } from '../../../src/content/random';
import { PANORAMA } from '../../../src/scene/atmosphere/palette';
import { getBoxCorners, type Point } from '../../../src/scene/graphics/shapes';
import { paintLowSky } from '../artwork/horizon';
import { createPeak, createRange, MOUNTAIN_SHAPES } from '../artwork/ridges';
import { fillSilhouette, paintTreeLine, SKYLINE_BASE_Y } from '../artwork/rural/skyline';
import type { PaintArtwork, PanoramaArtwork } from '../types';

const TOWER_CLUSTER_XS = [0.12, 0.44, 0.8].map((ratio) => ratio * PANORAMA.width);
const TOWERS_PER_CLUSTER = 6;
// prettier-ignore
const HOUSE_OUTLINE: Point[] = [[-8, -16], [8, -16], [8, 14], [10, 14], [4, 20], [-4, 20], [-10, 14], [-8, 14]];
const KITES = [
  { x: 0.8 * PANORAMA.width, y: 104, color: '#f2705c' },
  { x: 0.83 * PANORAMA.width, y: 88, color: '#ffc233' },
  { x: 0.2 * PANORAMA.width, y: 98, color: '#f2709c' },
];

const paintDistantCity: PaintArtwork = (painter, random) => {
  for (const clusterX of TOWER_CLUSTER_XS) {
    for (let index = 0; index < TOWERS_PER_CLUSTER; index++) {
      const tower = {
        x: clusterX + index * 11,
        y: SKYLINE_BASE_Y,
        width: 9,
        height: pickNumber(random, 42, 76),
      };
      fillSilhouette(painter, getBoxCorners(tower), { day: '#b9d2df', night: '#30326c' });
      for (let y = 16; y < tower.y + tower.height - 4; y += 5) {
        const pane = { x: tower.x + pickNumber(random, 1, 6), y, width: 1.8, height: 1.6 };
        painter.paintEmissive(() => painter.fillRect(pane, painter.isNight ? '#ffd98ab0' : '#ffffff50'));
      }
    }
  }
};

const paintRoofs: PaintArtwork = (painter, random) => {
  for (let x = 0; x < PANORAMA.width; x += pickNumber(random, 18, 46)) {
    painter.paintTransformed({ x, scale: pickNumber(random, 0.75, 1.15) }, () =>
      fillSilhouette(painter, HOUSE_OUTLINE, { day: '#e6b8a0', night: '#3a3268' }),
    );
  }
};

const paintKites: PaintArtwork = (painter) => {
  if (painter.isNight) return;
  for (const { color, ...position } of KITES) {
    painter.paintTransformed({ ...position, rotationRad: -0.5 }, () =>
      painter.fillPath('M0 5L4 1L0 -5L-4 1ZM0 -5Q3 -10 0 -14T1 -22Q-3.8 -18 -0.8 -14T0 -5Z', color),
    );
  }
};

export default {
  layers: [
    paintLowSky,
    ...createRange(
      { baseY: -12, maxHeight: 96, halfWidth: 130, peakCount: 7 },
      createPeak(MOUNTAIN_SHAPES, { day: '#97c4cc', night: '#3a3878' }),
    ),
    paintDistantCity,
    paintRoofs,
    paintTreeLine,
    paintKites,
  ],
} satisfies PanoramaArtwork;
