import { createPanelArtwork } from '../../frames';
import { COLORS } from '../../palette';
import { drawPath, drawPolygon, transformMarkup } from '../../svg';
import type { Artwork, Markup } from '../../types';

export const WHITE_ON_BLUE = { color: COLORS.white, backgroundColor: COLORS.blue };
export const BLUE_ON_WHITE = { color: COLORS.blue, backgroundColor: COLORS.white };
export const BLACK_ON_WHITE = { color: COLORS.black, backgroundColor: COLORS.white };

const BORDERS = {
  hairline: { borderInset: 2, borderWidth: 1.5 },
  thin: { borderInset: 2, borderWidth: 2.5 },
  medium: { borderInset: 2.5, borderWidth: 4.5 },
  thick: { borderInset: 3.5, borderWidth: 6.5 },
  inset: { borderInset: 6, borderWidth: 7 },
};
const POINTER_BORDER_INSET = 1.5;

export interface BluePanelOptions {
  width?: number;
  height?: number;
  border: keyof typeof BORDERS;
}

interface PointerOptions {
  height: number;
  color: string;
  borderWidth: number;
}

export function createBluePanel(
  { width = 384, height = 384, border }: BluePanelOptions,
  content: Markup[],
): Artwork {
  return createPanelArtwork(
    { width, height, color: COLORS.blue, borderColor: COLORS.white, ...BORDERS[border] },
    content,
  );
}

export function createBlueSquare(content: Markup[]): Artwork {
  return createBluePanel({ border: 'thick' }, content);
}

/** Returns the x of the 120-degree tip, and of the two corners beside it, on the outline `inset` inside the edge. */
function getPointerCorners(height: number, inset: number) {
  const edgeAngleRad = Math.PI / 6;
  const tipX = 384 - inset / Math.cos(edgeAngleRad);
  return { tipX, cornerX: tipX - (height / 2 - inset) * Math.tan(edgeAngleRad) };
}

/** A panel 384 wide whose right end is pointed. */
export function drawPointerPanel({ height, color, borderWidth }: PointerOptions): Markup {
  const drawOutline = (inset: number, fill: string) => {
    const { tipX, cornerX } = getPointerCorners(height, inset);
    return drawPath(
      `M${inset} ${inset}H${cornerX}L${tipX} ${height / 2}L${cornerX} ${height - inset}H${inset}Z`,
      { fill },
    );
  };
  return (
    drawOutline(0, color) +
    drawOutline(POINTER_BORDER_INSET, COLORS.white) +
    drawOutline(POINTER_BORDER_INSET + borderWidth, color)
  );
}

export function createChevronPointer(options: PointerOptions, content: Markup[]): Artwork {
  const { height, borderWidth } = options;
  const inset = 2 * (POINTER_BORDER_INSET + borderWidth);
  const chevronWidth = 1.9 * inset;
  const { tipX, cornerX } = getPointerCorners(height, inset);
  const chevron = drawPolygon(
    [
      [cornerX, inset],
      [tipX, height / 2],
      [cornerX, height - inset],
      [cornerX - chevronWidth, height - inset],
      [tipX - chevronWidth, height / 2],
      [cornerX - chevronWidth, inset],
    ],
    { fill: COLORS.white },
  );
  return { width: 384, height, layers: [drawPointerPanel(options), chevron, ...content] };
}

export function mirrorArtwork(artwork: Artwork): Artwork {
  return { ...artwork, layers: [transformMarkup(artwork.layers, { x: artwork.width, isMirrored: true })] };
}

export function drawWhiteLine(pathData: string, strokeWidth: number): Markup {
  return drawPath(pathData, { stroke: COLORS.white, strokeWidth });
}
