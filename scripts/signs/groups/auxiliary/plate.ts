import { createPanelArtwork } from '../../frames';
import { COLORS } from '../../palette';
import type { Artwork, Markup } from '../../types';

export const PLATE_WIDTH = 384;
export const CONDENSED_BLACK_TEXT = { color: COLORS.black, family: 'condensed' } as const;

interface PlateSize {
  height: number;
  width?: number;
  borderWidth?: number;
}

/** A white plate with a black border. */
export function createPlate(
  { height, width = PLATE_WIDTH, borderWidth = 8 }: PlateSize,
  ...content: Markup[]
): Artwork {
  return createPanelArtwork(
    { width, height, borderWidth, color: COLORS.white, borderColor: COLORS.black },
    content,
  );
}

export function createBluePlate(height: number, ...content: Markup[]): Artwork {
  const border = { borderColor: COLORS.white, borderWidth: 4, borderInset: 3.5 };
  return createPanelArtwork({ width: PLATE_WIDTH, height, color: COLORS.blue, ...border }, content);
}
