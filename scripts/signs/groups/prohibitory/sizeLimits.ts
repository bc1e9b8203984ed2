import { drawStraightArrow } from '../../arrows';
import { centerOnDisc, mirrorOnDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawFollowingCars } from '../../pictograms/cars';
import { drawAxle, drawLorrySide, drawLorryWithTrailer } from '../../pictograms/lorries';
import { drawPath } from '../../svg';
import { drawCondensedText } from '../../text';
import type { ArtworkCatalog, Markup } from '../../types';
import { createRingSign, drawInBlack } from './parts';

/** Two wedges that point at the centre: from the sides at 0 degrees, from above and below at 90. */
function drawClearanceWedges(rotationDeg: number): Markup {
  const wedges = drawPath('M-77 0 L-147 -70 V70 Z M77 0 L147 -70 V70 Z', { fill: COLORS.black });
  return centerOnDisc(wedges, rotationDeg);
}

function drawLengthArrows(leftTipX: number, y: number): Markup {
  const style = { color: COLORS.black, shaftWidth: 7, headWidth: 16, headLength: 12 };
  const leftArrow = drawStraightArrow([leftTipX + 55, y], [leftTipX, y], style);
  return leftArrow + mirrorOnDisc(leftArrow);
}

export const SIZE_LIMIT_ARTWORK: ArtworkCatalog = {
  p115: () =>
    createRingSign([
      drawCondensedText('10', { x: 171, baselineY: 268, capHeight: 152, width: 155 }),
      drawCondensedText('t', { x: 295, baselineY: 192, capHeight: 84, width: 26 }),
    ]),
  p116: () =>
    createRingSign([
      drawCondensedText('7', { x: 172, baselineY: 231, capHeight: 130, width: 76 }),
      drawCondensedText('t', { x: 243, baselineY: 173, capHeight: 79, width: 25 }),
      drawInBlack(drawAxle, { x: 104, y: 240 }),
    ]),
  p117: () =>
    createRingSign([
      drawClearanceWedges(90),
      drawCondensedText('3', { x: 105, baselineY: 256, capHeight: 129, width: 55 }),
      drawCondensedText(',', { x: 154, baselineY: 256, capHeight: 90 }),
      drawCondensedText('5', { x: 193, baselineY: 256, capHeight: 76, width: 34 }),
      drawCondensedText('m', { x: 265, baselineY: 256, capHeight: 77, width: 57 }),
    ]),
  p118: () =>
    createRingSign([
      drawClearanceWedges(0),
      drawCondensedText('3', { x: 132, baselineY: 241, capHeight: 109, width: 47 }),
      drawCondensedText(',', { x: 166, baselineY: 241, capHeight: 76 }),
      drawCondensedText('2', { x: 207, baselineY: 241, capHeight: 76, width: 35 }),
      drawCondensedText('m', { x: 251, baselineY: 241, capHeight: 50, width: 38 }),
    ]),
  p119: () =>
    createRingSign([
      drawInBlack(drawLorrySide, { x: 84, y: 120, scale: 0.94 }),
      drawLengthArrows(84, 264),
      drawCondensedText('9 m', { x: 192, baselineY: 282, capHeight: 51, width: 82 }),
    ]),
  p120: () =>
    createRingSign([
      drawInBlack(drawLorryWithTrailer, { x: 77, y: 115 }),
      drawLengthArrows(77, 250),
      drawCondensedText('14', { x: 165, baselineY: 269, capHeight: 57, width: 60 }),
      drawCondensedText('m', { x: 226, baselineY: 269, capHeight: 57, width: 42 }),
    ]),
  p121: () =>
    createRingSign([
      drawInBlack(drawFollowingCars, { x: 52, y: 154 }),
      drawCondensedText('8', { x: 148, baselineY: 153, capHeight: 57, width: 26 }),
      drawCondensedText('m', { x: 192, baselineY: 153, capHeight: 44, width: 34 }),
    ]),
  p121_30: () =>
    createRingSign([
      drawInBlack(drawFollowingCars, { x: 52, y: 154 }),
      drawCondensedText('30', { x: 166, baselineY: 148, capHeight: 64, width: 66 }),
      drawCondensedText('m', { x: 230, baselineY: 148, capHeight: 50, width: 40 }),
    ]),
};
