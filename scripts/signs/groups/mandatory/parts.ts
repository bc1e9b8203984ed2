import { createPanelArtwork, createRoundArtwork, drawDisc, type PanelOptions } from '../../frames';
import { COLORS } from '../../palette';
import { drawPath, transformMarkup, type Placement } from '../../svg';
import type { Artwork, Markup, Pictogram } from '../../types';

export const WHITE_PANEL: PanelOptions = {
  width: 256,
  height: 384,
  color: COLORS.white,
  borderColor: COLORS.black,
  borderWidth: 1.2,
};

export function drawInWhite(drawPictogram: Pictogram, placement: Placement): Markup {
  return transformMarkup(drawPictogram({ color: COLORS.white }), placement);
}

export function createBlueDisc(...content: Markup[]): Artwork {
  return createRoundArtwork([drawDisc(COLORS.blue), ...content]);
}

export function createPortraitPanel(...content: Markup[]): Artwork {
  const border = { borderColor: COLORS.white, borderWidth: 4.5, borderInset: 3 };
  return createPanelArtwork({ width: 288, height: 384, color: COLORS.blue, ...border }, content);
}

/** The red diagonal that turns a portrait panel into its "end of" sign. */
export function drawPortraitSlash(): Markup {
  return drawPath('M265 7.5 H280.5 V34 L25 376.5 H7.5 V352 Z', { fill: COLORS.red });
}
