import { COLORS } from '../../palette';
import { drawHandset } from '../../pictograms/services';
import { drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog } from '../../types';
import { drawCondensedLines, drawLines, type TextLine } from '../guidance/lettering';
import { BLACK_ON_WHITE } from '../guidance/panels';
import { createBoard } from './board';

function createYellowAdvisory(height: number, lines: TextLine[]): Artwork {
  return createBoard({ height, color: COLORS.yellow, borderColor: COLORS.black, borderWidth: 3 }, [
    drawLines(lines, { color: COLORS.black }),
  ]);
}

export const ADVISORY_ARTWORK: ArtworkCatalog = {
  ie462: () =>
    createBoard({ height: 183, borderWidth: 4.5 }, [
      drawLines([
        { text: 'THÔNG TIN GIAO THÔNG', x: 195, baselineY: 57, capHeight: 23, width: 319 },
        { text: 'TRAFFIC INFO', x: 195, baselineY: 92, capHeight: 17, width: 145 },
        { text: '91', x: 156, baselineY: 148, capHeight: 29, width: 31 },
        { text: 'MHz', x: 222, baselineY: 148, capHeight: 23, width: 57 },
      ]),
    ]),
  ie470: () =>
    createBoard({ width: 274, borderWidth: 6.5 }, [
      drawCondensedLines([
        { text: 'KHẨN CẤP', x: 139, baselineY: 79, capHeight: 39, width: 198 },
        { text: 'EMERGENCY', x: 138, baselineY: 129, capHeight: 31, width: 176 },
        { text: '0904 XXX XXX', x: 138, baselineY: 357, capHeight: 41, width: 242 },
      ]),
      drawRectangle({ x: 65, y: 148, width: 147, height: 149, radius: 9 }, { fill: COLORS.white }),
      transformMarkup(drawHandset(BLACK_ON_WHITE), { x: 64, y: 148, scale: 0.617 }),
      drawLines([{ text: 'S.O.S', x: 118, baselineY: 281, capHeight: 27, width: 76 }], {
        weight: 700,
        color: COLORS.black,
      }),
    ]),
  ie471: () =>
    createYellowAdvisory(111, [
      { text: 'GIỮ KHOẢNG CÁCH AN TOÀN', x: 192, baselineY: 48, capHeight: 20, width: 338 },
      { text: 'Keep Safe Distance', x: 192, baselineY: 83, capHeight: 15, width: 166 },
    ]),
  ie473: () =>
    createYellowAdvisory(187, [
      { text: 'GIẢM TỐC ĐỘ', x: 192, baselineY: 84, capHeight: 40, width: 306 },
      { text: 'SLOW DOWN', x: 192, baselineY: 142, capHeight: 31, width: 229 },
    ]),
};
