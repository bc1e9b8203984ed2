import { centerOnDisc, createRoundArtwork, drawRing, type RingOptions } from '../../frames';
import { COLORS } from '../../palette';
import { drawCircle, drawPath, transformMarkup, type Placement } from '../../svg';
import type { Artwork, Markup, Pictogram } from '../../types';

// The edge of the face lies under both the red ring and the narrower blue one.
const FACE_RADIUS = 180;

export function drawInBlack(drawPictogram: Pictogram, placement: Placement): Markup {
  return transformMarkup(drawPictogram({ color: COLORS.black }), placement);
}

/** The red bar from top left to bottom right. */
export function drawSlash(): Markup {
  return centerOnDisc(drawPath('M-150 0 H150', { stroke: COLORS.red, strokeWidth: 28 }), 45);
}

/** The ring is drawn last, so it crops any part of `content` that extends beyond the face. */
export function createRingSign(content: Markup[], ring: RingOptions = {}): Artwork {
  const face = centerOnDisc(
    drawCircle([0, 0], FACE_RADIUS, { fill: ring.backgroundColor ?? COLORS.white }),
    0,
  );
  return createRoundArtwork([face, ...content, drawRing({ ...ring, backgroundColor: 'none' })]);
}

export function createEndOfProhibition(content: Markup[]): Artwork {
  const stripes = [-20, -10, 0, 10, 20].map((y) =>
    drawPath(`M-175 ${y} H175`, { stroke: COLORS.black, strokeWidth: 5.8 }),
  );
  return createRingSign([centerOnDisc(stripes, -45), ...content], { color: COLORS.blue, ringWidth: 27 });
}
