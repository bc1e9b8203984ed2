import type { Color } from '../../../src/scene/graphics/color';
import { LANDMARK_COLORS } from '../../../src/scene/landmarks/parts/palette';
import type { SpriteArtwork } from '../types';
import { createLabel } from './label';

const CHARACTER_WIDTH_M = 0.84;
const MARGIN_M = 0.6;

/** Returns a label with capitals 1 m high, which `paintSignboard` scales. */
export function createCaption(
  text: string,
  { color = LANDMARK_COLORS.white, pixelsPerM = 26 }: { color?: Color; pixelsPerM?: number } = {},
): SpriteArtwork {
  return createLabel(text, {
    widthM: text.length * CHARACTER_WIDTH_M + MARGIN_M,
    capHeightM: 1,
    color,
    pixelsPerM,
  });
}
