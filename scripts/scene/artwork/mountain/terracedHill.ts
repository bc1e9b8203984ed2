import times from 'lodash/times';

import { pickItem, pickNumber, type Random } from '../../../../src/content/random';
import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../../artPainter';

const LEVEL_COUNT = 11;
const CONTOUR_POINT_COUNT = 48;
const RISER_COLOR = '#2f7350';
const BASE_Y = 0.2;
const RISER_HEIGHT = 0.062;

/** Paints stacked rice terraces from x = -1 to 1 and y = 0 to 1. */
export function paintTerracedHill(painter: ArtPainter, random: Random, riceColors: Color[]): void {
  const summitX = pickNumber(random, -0.25, 0.25);
  const phaseRad = pickNumber(random, 0, 2 * Math.PI);
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const ratio = level / LEVEL_COUNT;
    const getContour = (y: number) =>
      times(CONTOUR_POINT_COUNT, (index): Point => {
        const angleRad = (2 * Math.PI * index) / CONTOUR_POINT_COUNT;
        const radius =
          0.92 * (1 - ratio) ** 0.85 * (1 + 0.07 * Math.sin(5 * angleRad + phaseRad + 2 * ratio));
        return [summitX * ratio + radius * Math.cos(angleRad), y + 0.17 * radius * Math.sin(angleRad)];
      });
    const y = BASE_Y + (level + 1) * RISER_HEIGHT;
    const color = pickItem(random, riceColors);
    for (let dropRatio = 0.1; dropRatio < 0.65; dropRatio += 0.1) {
      painter.fillPolygon(getContour(y - dropRatio * RISER_HEIGHT), mixColors(color, RISER_COLOR, 0.62));
    }
    painter.fillPolygon(getContour(y), color);
  }
}
