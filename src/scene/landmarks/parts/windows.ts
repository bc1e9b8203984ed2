import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Box } from '../../graphics/shapes';
import { fillWindow } from '../../settings/city/facade';
import { HOUSE_COLORS } from '../../settings/city/house';

const FRAME_M = 0.1;

interface WindowStyle {
  frameColor?: Color;
  glassColor?: Color;
  /** Defaults to true. */
  isLit?: boolean;
}

export function paintFramedWindow(painter: Painter, glass: Box, style: WindowStyle = {}): void {
  const { frameColor = HOUSE_COLORS.trim, glassColor = HOUSE_COLORS.glass, isLit = true } = style;
  const { x, y, width, height } = glass;
  painter.fillRect(
    { x: x - FRAME_M, y: y - FRAME_M, width: width + 2 * FRAME_M, height: height + 2 * FRAME_M },
    frameColor,
  );
  fillWindow(painter, glass, { color: glassColor, isLit });
  painter.fillRect({ x: x + (width - FRAME_M) / 2, y, width: FRAME_M, height }, frameColor);
}
