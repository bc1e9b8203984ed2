import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import times from 'lodash/times';

import type { Random } from '../../../src/content/random';
import { type Color, mixColors } from '../../../src/scene/graphics/color';
import type { Oval, Point } from '../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../artPainter';

const INNER_POINT_COUNT = 5;

export interface FoliageColors {
  dark: Color;
  light: Color;
}

/** Paints a faceted ball of leaves, lit from the upper left. `brightness` shifts it towards `colors.light`. */
export function paintFoliage(
  painter: ArtPainter,
  random: Random,
  clump: Oval & { brightness?: number },
  { dark, light }: FoliageColors,
): void {
  const { x, y, radius, radiusY = radius * 0.9, brightness = 0 } = clump;
  const phaseRad = random() * 2 * Math.PI;
  const createRing = (pointCount: number, scale: number, offset: number) =>
    times(pointCount, (index): Point => {
      const angleRad = phaseRad + ((index + random() * 0.3) * 2 * Math.PI) / pointCount;
      return [
        x - offset + Math.cos(angleRad) * radius * scale,
        y + offset + Math.sin(angleRad) * radiusY * scale,
      ];
    });
  const outer = createRing(2 * INNER_POINT_COUNT, 1, 0);
  const inner = createRing(INNER_POINT_COUNT, 0.55, radius * 0.08);
  const fillFacet = (corners: Point[]) => {
    const sunward = ((x - meanBy(corners, 0)) * 0.36 + (meanBy(corners, 1) - y) * 0.52) / radius;
    painter.fillPolygon(
      corners,
      mixColors(dark, light, clamp(0.52 + brightness + sunward + (random() - 0.5) * 0.12, 0, 1)),
    );
  };
  painter.fillPolygon(outer, mixColors(dark, light, 0.45));
  inner.forEach((point, index) => {
    const next = inner[(index + 1) % inner.length];
    fillFacet([point, outer[2 * index], outer[2 * index + 1]]);
    fillFacet([point, outer[2 * index + 1], next]);
    fillFacet([next, outer[2 * index + 1], outer[(2 * index + 2) % outer.length]]);
    fillFacet([point, next, [x - radius * 0.1, y + radius * 0.1]]);
  });
}
