import { drawArrow, drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import type { Point } from '../../svg';
import type { Artwork, ArtworkCatalog } from '../../types';
import { drawCondensedLines, drawLines } from './lettering';
import { createBluePanel, createChevronPointer, drawWhiteLine } from './panels';

const BRANCH_ARROW = { color: COLORS.white, shaftWidth: 21, headWidth: 41, headLength: 41 };
const SIDE_ROAD_ARROW = { color: COLORS.white, shaftWidth: 10, headWidth: 22, headLength: 20 };
const ROW_ARROW = { color: COLORS.white, shaftWidth: 21, headWidth: 42, headLength: 30 };
const VEHICLE_ROUTE_ARROW = { color: COLORS.white, shaftWidth: 28, headWidth: 56, headLength: 39 };

function createHeavyVehicleRoute(arrowPoints: Point[]): Artwork {
  return createBluePanel({ height: 156, border: 'thin' }, [
    drawLines([
      { text: 'HÀ NỘI', x: 127, baselineY: 67, capHeight: 38, width: 156 },
      { text: 'Xe trên 10 t', x: 110, baselineY: 96, capHeight: 18, width: 122 },
      { text: 'Xe kéo moóc', x: 121, baselineY: 124, capHeight: 18, width: 143 },
    ]),
    drawArrow(arrowPoints, VEHICLE_ROUTE_ARROW),
  ]);
}

export const DIRECTION_ARTWORK: ArtworkCatalog = {
  i414a: () =>
    createBluePanel({ height: 240, border: 'hairline' }, [
      drawLines([
        { text: 'NAM ĐỊNH', x: 97, baselineY: 47, capHeight: 25, width: 157 },
        { text: '30 km', x: 99, baselineY: 82, capHeight: 21, width: 74 },
        { text: 'NINH BÌNH', x: 283, baselineY: 47, capHeight: 25, width: 163 },
        { text: '34 km', x: 285, baselineY: 82, capHeight: 21, width: 73 },
      ]),
      drawArrow(
        [
          [192, 220],
          [192, 158],
          [132, 99],
        ],
        BRANCH_ARROW,
      ),
      drawStraightArrow([192, 158], [252, 99], BRANCH_ARROW),
    ]),
  i414b: () =>
    createBluePanel({ height: 256, border: 'hairline' }, [
      drawLines([
        { text: 'NAM ĐỊNH', x: 169, baselineY: 48, capHeight: 31, width: 196 },
        { text: '30 km', x: 167, baselineY: 91, capHeight: 21, width: 74 },
        { text: 'CHÈM', x: 62, baselineY: 135, capHeight: 25, width: 86 },
        { text: '8 km', x: 61, baselineY: 171, capHeight: 21, width: 60 },
        { text: 'VĂN ĐIỂN', x: 289, baselineY: 135, capHeight: 25, width: 148 },
        { text: '20 km', x: 292, baselineY: 172, capHeight: 21, width: 74 },
      ]),
      drawStraightArrow([165, 238], [165, 107], BRANCH_ARROW),
      drawStraightArrow([160, 167], [111, 215], SIDE_ROAD_ARROW),
      drawStraightArrow([171, 222], [220, 173], SIDE_ROAD_ARROW),
    ]),
  i414c: () =>
    createBluePanel({ height: 260, border: 'thin' }, [
      drawLines([
        { text: 'BẮC NINH', x: 172, baselineY: 48, capHeight: 25, width: 149 },
        { text: '25 km', x: 319, baselineY: 48, capHeight: 25, width: 89 },
        { text: 'BẮC GIANG', x: 181, baselineY: 94, capHeight: 25, width: 167 },
        { text: '48 km', x: 320, baselineY: 94, capHeight: 25, width: 89 },
        { text: 'LẠNG SƠN', x: 177, baselineY: 137, capHeight: 25, width: 159 },
        { text: '25 km', x: 320, baselineY: 137, capHeight: 25, width: 89 },
        { text: 'HẢI DƯƠNG', x: 106, baselineY: 199, capHeight: 25, width: 173 },
        { text: '51 km', x: 253, baselineY: 199, capHeight: 25, width: 83 },
        { text: 'HẢI PHÒNG', x: 105, baselineY: 245, capHeight: 25, width: 172 },
        { text: '96 km', x: 255, baselineY: 245, capHeight: 25, width: 88 },
      ]),
      drawWhiteLine('M3 159.5H381', 8),
      drawStraightArrow([54, 123], [54, 54], ROW_ARROW),
      drawStraightArrow([316, 238], [366, 194], ROW_ARROW),
    ]),
  i414d: () =>
    createBluePanel({ height: 288, border: 'thin' }, [
      drawLines([
        { text: 'ĐỒNG MÔ', x: 168, baselineY: 51, capHeight: 26, width: 152 },
        { text: '32 km', x: 319, baselineY: 51, capHeight: 26, width: 93 },
        { text: 'LẠNG SƠN', x: 175, baselineY: 97, capHeight: 26, width: 164 },
        { text: '96 km', x: 318, baselineY: 97, capHeight: 26, width: 93 },
        { text: 'HẢI DƯƠNG', x: 175, baselineY: 164, capHeight: 26, width: 180 },
        { text: '51 km', x: 320, baselineY: 164, capHeight: 26, width: 86 },
        { text: 'HẢI DƯƠNG', x: 106, baselineY: 225, capHeight: 26, width: 180 },
        { text: '51 km', x: 260, baselineY: 225, capHeight: 26, width: 86 },
        { text: 'HẢI PHÒNG', x: 105, baselineY: 272, capHeight: 26, width: 178 },
        { text: '96 km', x: 261, baselineY: 272, capHeight: 26, width: 92 },
      ]),
      drawWhiteLine('M3 119.5H381M3 182.5H381', 9),
      drawStraightArrow([42, 98], [42, 25], ROW_ARROW),
      drawStraightArrow([69, 153], [9, 153], ROW_ARROW),
      drawStraightArrow([329, 251], [371, 211], ROW_ARROW),
    ]),
  i415: () =>
    createChevronPointer({ height: 96, color: COLORS.blue, borderWidth: 3.5 }, [
      drawLines([{ text: 'HÀ NỘI 20 km', x: 170, baselineY: 68, capHeight: 36, width: 289 }]),
    ]),
  i417a: () =>
    createHeavyVehicleRoute([
      [241, 101],
      [355, 101],
    ]),
  i417b: () =>
    createHeavyVehicleRoute([
      [313, 136],
      [313, 22],
    ]),
  i417c: () =>
    createBluePanel({ height: 191, border: 'thin' }, [
      drawCondensedLines([
        { text: 'HÀ NỘI', x: 128, baselineY: 83, capHeight: 47, width: 157 },
        { text: 'Xe đạp và', x: 102, baselineY: 117, capHeight: 22, width: 106 },
        { text: 'người đi bộ', x: 109, baselineY: 153, capHeight: 22, width: 122 },
      ]),
      drawStraightArrow([241, 124], [355, 124], { ...VEHICLE_ROUTE_ARROW, shaftWidth: 33, headWidth: 69 }),
    ]),
};
