import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Sprite } from '../../graphics/sprite';
import { LANDMARK_COLORS } from './palette';

/** In heights of a capital. */
const BOARD = { bottom: -1, height: 2.3, margin: 0.2, border: 0.16 };

interface Signboard {
  /** Baked with capitals 1 m high. */
  caption: Sprite;
  color: Color;
  capHeightM: number;
  /** The middle of the capitals. `x` defaults to 0. */
  x?: number;
  y: number;
}

/** Paints a board that fits its caption and is lit at night. */
export function paintSignboard(painter: Painter, { caption, color, capHeightM, x, y }: Signboard): void {
  const getOutline = (outset: number) => ({
    x: caption.bounds.x - BOARD.margin - outset,
    y: BOARD.bottom - outset,
    width: caption.bounds.width + 2 * (BOARD.margin + outset),
    height: BOARD.height + 2 * outset,
  });
  painter.paintTransformed({ x, y, scale: capHeightM }, () => {
    painter.paintEmissive(() => {
      painter.fillRect(getOutline(BOARD.border), LANDMARK_COLORS.white);
      painter.fillRect(getOutline(0), color);
    });
    painter.drawDecal(caption);
  });
}
