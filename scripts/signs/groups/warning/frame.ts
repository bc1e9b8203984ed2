import { COLORS } from '../../palette';
import { drawPath, drawRoundStroke, transformMarkup, type Placement } from '../../svg';
import type { Artwork, Markup, PictogramColors } from '../../types';

const TRIANGLE_WIDTH = 384;
const TRIANGLE_HEIGHT = 338;
const CORNER_RADIUS = 20;

const SYMBOL_COLORS = { color: COLORS.black, backgroundColor: COLORS.yellow };

function drawTriangle(): Markup {
  const border = drawRoundStroke('M192 20L364 318H20Z', 2 * CORNER_RADIUS, COLORS.red);
  const face = drawPath('M192 38.5L348 309H36Z', { fill: COLORS.yellow });
  return border + face;
}

export function createWarning(...symbols: Markup[]): Artwork {
  return { width: TRIANGLE_WIDTH, height: TRIANGLE_HEIGHT, layers: [drawTriangle(), ...symbols] };
}

export function createInvertedWarning(): Artwork {
  return {
    ...createWarning(),
    layers: [transformMarkup(drawTriangle(), { y: TRIANGLE_HEIGHT, scaleY: -1 })],
  };
}

/** Mirrors about the vertical axis of the triangle. */
export function mirrorSymbol(...symbols: Markup[]): Markup {
  return transformMarkup(symbols, { x: TRIANGLE_WIDTH, isMirrored: true });
}

export function drawMirroredPair(symbol: Markup): Markup {
  return symbol + mirrorSymbol(symbol);
}

export function placePictogram(
  drawPictogram: (colors: Required<PictogramColors>) => Markup,
  placement: Placement,
): Markup {
  return transformMarkup(drawPictogram(SYMBOL_COLORS), placement);
}
