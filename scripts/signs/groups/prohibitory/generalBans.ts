import { createRoundArtwork, drawDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawCarRear } from '../../pictograms/cars';
import { drawLorryRear } from '../../pictograms/lorries';
import { drawRectangle, drawRoundStroke, transformMarkup } from '../../svg';
import { drawText } from '../../text';
import type { ArtworkCatalog } from '../../types';
import { createEndOfProhibition, createRingSign, drawInBlack } from './parts';

export const GENERAL_BAN_ARTWORK: ArtworkCatalog = {
  p101: () => createRingSign([]),
  p102: () =>
    createRoundArtwork([
      drawDisc(COLORS.red),
      drawRectangle({ x: 58, y: 165, width: 268, height: 54 }, { fill: COLORS.white }),
    ]),
  p125: () =>
    createRingSign([
      transformMarkup(drawCarRear({ color: COLORS.red }), { x: 88, y: 151 }),
      drawInBlack(drawCarRear, { x: 201, y: 151 }),
    ]),
  p126: () =>
    createRingSign([
      transformMarkup(drawLorryRear({ color: COLORS.red }), { x: 83, y: 116 }),
      drawInBlack(drawCarRear, { x: 204, y: 175 }),
    ]),
  p129: () =>
    createRingSign([
      drawRoundStroke('M96 192 H288', 38, COLORS.black),
      drawText('KIỂM TRA', { x: 192, baselineY: 269, capHeight: 34, width: 195, color: COLORS.black }),
    ]),
  dp133: () =>
    createEndOfProhibition([65, 219].map((x) => drawInBlack(drawCarRear, { x, y: 140, scale: 1.05 }))),
  dp135: () => createEndOfProhibition([]),
};
