import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Box } from '../../graphics/shapes';
import { fillWindow } from '../../settings/city/facade';
import { HOUSE_COLORS } from '../../settings/city/house';
import { getEvenPositions } from '../../world/course';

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

interface WindowRow extends WindowStyle {
  sillM: number;
  spacingM: number;
  widthM: number;
  heightM: number;
}

/** Spreads windows over a wall that is centred on x = 0. At night, every third one stays dark. */
export function paintWindowRow(painter: Painter, wall: { widthM: number }, row: WindowRow): void {
  const { sillM, spacingM, widthM, heightM } = row;
  getEvenPositions({ lengthM: wall.widthM }, spacingM).forEach((offsetM, index) => {
    const glass = { x: offsetM - (wall.widthM + widthM) / 2, y: sillM, width: widthM, height: heightM };
    paintFramedWindow(painter, glass, { isLit: (index + Math.floor(sillM / 2)) % 3 > 0, ...row });
  });
}
