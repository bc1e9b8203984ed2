import range from 'lodash/range';

import { type Color, mixColors } from '../../../src/scene/graphics/color';
import type { Point } from '../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../artPainter';
import type { SpriteArtwork } from '../types';

const HALF_SPAN_M = 10;
const SAG_M = 1.3;
const LANTERN_COLORS = ['#f0483c', '#ffbe33', '#ff7f5c', '#2fbcae'];
const PENNANT_COLORS = ['#f0483c', '#ffd23f', '#3f8fe0', '#4cae5c', '#ff7fb0'];

function getWirePoint(x: number): Point {
  return [x, SAG_M * ((x / HALF_SPAN_M) ** 2 - 1)];
}

function paintLantern(painter: ArtPainter, color: Color): void {
  if (painter.isNight) painter.fillGlow({ x: 0, y: -0.42, radius: 0.75 }, '#ff9c5090');
  painter.paintEmissive(() => {
    painter.fillRect({ x: -0.02, y: -1.02, width: 0.04, height: 1 }, '#d9973a');
    painter.fillRect({ x: -0.1, y: -0.75, width: 0.2, height: 0.66 }, '#8a4a30');
    painter.fillOval({ x: 0, y: -0.42, radius: 0.29 }, color);
    painter.fillOval({ x: -0.03, y: -0.42, radius: 0.14, radiusY: 0.27 }, mixColors(color, '#fff4c8', 0.35));
  });
}

function paintPennant(painter: ArtPainter, color: Color): void {
  painter.paintReflective(() => painter.fillPath('M-0.26 0H0.26L0 -0.68Z', color));
}

/** The anchor is midway between the ends of the wire. */
function createGarland(spacingM: number, colors: Color[], paintOrnament: typeof paintLantern): SpriteArtwork {
  return {
    bounds: { x: -HALF_SPAN_M, y: -SAG_M - 1.2, width: 2 * HALF_SPAN_M, height: SAG_M + 1.3 },
    pixelsPerM: 48,
    paint(painter) {
      const wire = range(-HALF_SPAN_M, HALF_SPAN_M + spacingM / 2, spacingM).map(getWirePoint);
      painter.strokePoints(wire, 0.04, '#4a4658');
      wire
        .slice(1, -1)
        .forEach(([x, y], index) =>
          painter.paintTransformed({ x, y }, () => paintOrnament(painter, colors[index % colors.length])),
        );
    },
  };
}

export const GARLANDS = [
  createGarland(1.25, LANTERN_COLORS, paintLantern),
  createGarland(0.625, PENNANT_COLORS, paintPennant),
];
