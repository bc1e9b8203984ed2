import { COLORS } from '../../palette';
import { drawPath, drawRectangle, transformMarkup, type Point } from '../../svg';
import type { Artwork, Markup } from '../../types';

interface BoardOptions {
  width?: number;
  height?: number;
  color?: string;
  borderColor?: string;
  borderWidth?: number;
  /** Centre lines of the horizontal rules between rows. */
  dividerYs?: number[];
}

const BORDER_INSET = 2;
const ROW_CORNER_RADIUS = 7;
const ARROW_SHAFT_WIDTH = 22;

export function createBoard(options: BoardOptions, content: Markup[]): Artwork {
  const {
    width = 384,
    height = 384,
    color = COLORS.green,
    borderColor = COLORS.white,
    borderWidth = 3.5,
    dividerYs = [],
  } = options;
  const background = drawRectangle({ x: 0, y: 0, width, height }, { fill: color });
  const border = drawRectangle(
    {
      x: BORDER_INSET,
      y: BORDER_INSET,
      width: width - 2 * BORDER_INSET,
      height: height - 2 * BORDER_INSET,
      radius: ROW_CORNER_RADIUS + borderWidth / 2,
    },
    { fill: borderColor },
  );
  const rowInset = BORDER_INSET + borderWidth;
  const topYs = [rowInset, ...dividerYs.map((y) => y + borderWidth / 2)];
  const bottomYs = [...dividerYs.map((y) => y - borderWidth / 2), height - rowInset];
  const rows = topYs.map((y, index) =>
    drawRectangle(
      { x: rowInset, y, width: width - 2 * rowInset, height: bottomYs[index] - y, radius: ROW_CORNER_RADIUS },
      { fill: color },
    ),
  );
  return { width, height, layers: [background, border, ...rows, ...content] };
}

interface BarbedArrowOptions {
  tail: Point;
  tip: Point;
  shaftWidth: number;
  color?: string;
}

/** The expressway arrow, whose head has rounded barbs and scales with `shaftWidth`. */
export function drawBarbedArrow({ tail, tip, shaftWidth, color = COLORS.white }: BarbedArrowOptions): Markup {
  const [x, y] = tip;
  const [deltaX, deltaY] = [x - tail[0], y - tail[1]];
  const scale = shaftWidth / ARROW_SHAFT_WIDTH;
  const length = Math.hypot(deltaX, deltaY) / scale;
  const outline = `M0 0-46 30C-51 33-55 30-53 25L-47 11H${-length}v${-ARROW_SHAFT_WIDTH}H-47L-53-25C-55-30-51-33-46-30Z`;
  return transformMarkup(drawPath(outline, { fill: color }), {
    x,
    y,
    scale,
    rotationDeg: (Math.atan2(deltaY, deltaX) * 180) / Math.PI,
  });
}
