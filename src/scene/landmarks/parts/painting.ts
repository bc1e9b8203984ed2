import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { type Box, getBoxCorners } from '../../graphics/shapes';

/** Returns a box that is centred on x = 0. */
export function getCenteredBox(width: number, y: number, height: number): Box {
  return { x: -width / 2, y, width, height };
}

/** Fills a rectangle of any size, without anti-aliasing. */
export function fillBoxArea(painter: Painter, box: Box, color: Color): void {
  painter.fillArea(getBoxCorners(box), color);
}

/** Runs `paint`, then runs it again mirrored about x = 0. */
export function paintMirrored(painter: Painter, paint: () => void): void {
  paint();
  painter.paintTransformed({ scale: -1, scaleY: 1 }, paint);
}
