import { COLORS } from '../../palette';
import { drawPath, transformMarkup } from '../../svg';
import type { ArtworkCatalog } from '../../types';
import { drawCondensedLines, drawLines } from '../guidance/lettering';
import { createChevronPointer, drawWhiteLine } from '../guidance/panels';
import { createBoard, drawBarbedArrow } from './board';
import { drawAirportTile, drawExitPlate, drawExpresswayNumber, drawProvincialRoadNumber } from './plates';

export const EXIT_ARTWORK: ArtworkCatalog = {
  ie454: () =>
    createBoard({ height: 248, dividerYs: [105] }, [
      transformMarkup(drawExitPlate(), { x: 15.6, y: 18, scale: 0.88 }),
      drawLines([
        { text: 'BẾN LỨC', x: 206, baselineY: 66, capHeight: 24, width: 141 },
        { text: '2 km', x: 331, baselineY: 66, capHeight: 24, width: 66 },
        { text: 'TT. BẾN LỨC', x: 231, baselineY: 155, capHeight: 24, width: 195 },
        { text: 'TT. ĐỨC HÒA', x: 226, baselineY: 206, capHeight: 25, width: 183 },
      ]),
      drawWhiteLine('M23 119V231', 14),
      drawBarbedArrow({ tail: [23, 204], tip: [110, 119], shaftWidth: 13 }),
    ]),
  ie455: () =>
    createBoard({ height: 240, dividerYs: [120] }, [
      transformMarkup(drawExitPlate(), { x: 19, y: 19 }),
      transformMarkup(drawExitPlate(), { x: 19, y: 135 }),
      drawCondensedLines([
        { text: 'BẾN LỨC', x: 195, baselineY: 73, capHeight: 22, width: 80 },
        { text: 'CHỢ ĐỆM', x: 198, baselineY: 190, capHeight: 22, width: 87 },
      ]),
      drawLines([
        { text: '16 km', x: 318, baselineY: 74, capHeight: 25, width: 83 },
        { text: '27 km', x: 315, baselineY: 190, capHeight: 25, width: 90 },
      ]),
    ]),
  ie464a: () =>
    createBoard({ height: 357, borderWidth: 5.5, dividerYs: [246] }, [
      drawExpresswayNumber({ x: 114, y: 48, width: 155, height: 73 }),
      drawLines([{ text: 'TP. HCM', x: 191, baselineY: 203, capHeight: 40, width: 191 }]),
      drawPath('M183 272h18v22l29-7q5 0 2 4L192 327 152 291q-3-4 2-4l29 7Z', { fill: COLORS.white }),
    ]),
  ie464b: () =>
    createChevronPointer({ height: 199, color: COLORS.green, borderWidth: 5.5 }, [
      drawLines([
        { text: 'TP. TÂN AN', x: 151, baselineY: 86, capHeight: 33, width: 223 },
        { text: 'LONG AN', x: 134, baselineY: 150, capHeight: 33, width: 183 },
      ]),
    ]),
  ie465: () =>
    createBoard({ height: 155 }, [
      drawProvincialRoadNumber({ x: 30, y: 25, width: 116, height: 47 }),
      drawLines([
        { text: '8 km', x: 316, baselineY: 62, capHeight: 28, width: 80 },
        { text: 'TP. TÂN AN', x: 127, baselineY: 119, capHeight: 28, width: 189 },
        { text: '23 km', x: 307, baselineY: 119, capHeight: 28, width: 100 },
      ]),
    ]),
  ie466: () =>
    createBoard({ height: 150, borderWidth: 1.5 }, [
      drawExpresswayNumber({ x: 80, y: 18, width: 62, height: 29 }),
      drawProvincialRoadNumber({ x: 249, y: 18, width: 60, height: 29 }),
      drawAirportTile([19, 95], 30),
      drawLines([
        { text: 'TP. HCM', x: 105, baselineY: 75, capHeight: 15, width: 74 },
        { text: 'TÂN SƠN', x: 100, baselineY: 107, capHeight: 15, width: 86 },
        { text: 'NHẤT', x: 118, baselineY: 130, capHeight: 15, width: 53 },
        { text: 'TT. BẾN LỨC', x: 307, baselineY: 79, capHeight: 15, width: 117 },
        { text: 'TT. ĐỨC HÒA', x: 308, baselineY: 110, capHeight: 15, width: 119 },
      ]),
      drawBarbedArrow({ tail: [171, 131], tip: [171, 20], shaftWidth: 12 }),
      drawBarbedArrow({ tail: [171, 100], tip: [233, 40], shaftWidth: 12 }),
    ]),
  ie474: () =>
    createBoard({ width: 334, borderWidth: 7.5, dividerYs: [247] }, [
      drawLines([
        { text: 'LỐI RA', x: 169, baselineY: 115, capHeight: 51, width: 202 },
        { text: 'EXIT', x: 170, baselineY: 192, capHeight: 38, width: 99 },
      ]),
      drawBarbedArrow({ tail: [136, 344], tip: [208, 273], shaftWidth: 23 }),
    ]),
};
