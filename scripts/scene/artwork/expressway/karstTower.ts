import range from 'lodash/range';

import { pickNumber, type Random } from '../../../../src/content/random';
import { mixColors } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import { getRampRatio, interpolate } from '../../../../src/scene/interpolation';
import { MOUNTAIN_COLORS } from '../../../../src/scene/settings/mountain/palette';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { paintFoliage } from '../foliage';

const { limestone, forest } = MOUNTAIN_COLORS;
const COLUMN_RATIOS = [-1, -0.55, 0, 0.55, 1];
/** From the summit down. */
const LEVELS = [
  { heightRatio: 0.95, halfWidthM: 2.2 },
  { heightRatio: 0.83, halfWidthM: 5.2 },
  { heightRatio: 0.56, halfWidthM: 7.4 },
  { heightRatio: 0.27, halfWidthM: 9 },
  { heightRatio: 0.03, halfWidthM: 11.2 },
];
/** Bushes cover the summit, the foot and the outline, and leave the middle of the face mostly bare. */
const BUSHES = {
  spacingM: 1.25,
  bareHeightRatio: 0.5,
  bareRadius: 0.5,
  coveredRadius: 1.05,
  minCoverage: 0.07,
};

interface Tower {
  heightM: number;
  leanM: number;
}

function paintRock(painter: ArtPainter, random: Random, { heightM, leanM }: Tower): void {
  const rows = LEVELS.map(({ heightRatio, halfWidthM }) =>
    COLUMN_RATIOS.map((ratio): Point => [
      leanM * heightRatio + halfWidthM * (ratio + pickNumber(random, -0.1, 0.1)),
      heightM * heightRatio + pickNumber(random, -1, 1),
    ]),
  );
  rows.slice(1).forEach((lower, rowIndex) => {
    const upper = rows[rowIndex];
    for (let index = 1; index < COLUMN_RATIOS.length; index++) {
      const pickColor = () =>
        mixColors(limestone.light, limestone.dark, (index - random()) / (COLUMN_RATIOS.length - 1));
      painter.fillPolygon([lower[index - 1], lower[index], upper[index], upper[index - 1]], pickColor());
      painter.fillPolygon([lower[index - 1], lower[index], upper[index]], pickColor());
    }
  });
}

function getCoverage(sideRatio: number, heightRatio: number): number {
  const radius = Math.hypot(0.8 * sideRatio, 2.8 * (heightRatio - BUSHES.bareHeightRatio));
  return Math.max(BUSHES.minCoverage, getRampRatio(radius, BUSHES.bareRadius, BUSHES.coveredRadius));
}

function paintBushes(painter: ArtPainter, random: Random, { heightM, leanM }: Tower): void {
  LEVELS.slice(1).forEach((lower, index) => {
    const upper = LEVELS[index];
    for (const heightRatio of range(upper.heightRatio, lower.heightRatio, -BUSHES.spacingM / heightM)) {
      const halfWidthM = interpolate(
        upper.halfWidthM,
        lower.halfWidthM,
        getRampRatio(heightRatio, upper.heightRatio, lower.heightRatio),
      );
      for (const x of range(halfWidthM, -halfWidthM, -BUSHES.spacingM)) {
        if (random() > getCoverage(x / halfWidthM, heightRatio)) continue;
        const y = heightM * heightRatio + pickNumber(random, -1.2, 0.6);
        const clump = {
          x: x + leanM * heightRatio,
          y,
          radius: pickNumber(random, 0.9, 1.6),
          brightness: (-0.32 * x) / halfWidthM - 0.08,
        };
        paintFoliage(painter, random, clump, forest);
      }
    }
  });
}

/** A limestone tower with bushes on its ledges, as in Ninh Bình. */
export function createKarstTower(tower: Tower): SpriteArtwork {
  return {
    bounds: { x: -13, y: -0.5, width: 26, height: tower.heightM + 1.7 },
    pixelsPerM: 13,
    paint(painter, random) {
      paintRock(painter, random, tower);
      paintBushes(painter, random, tower);
    },
  };
}
