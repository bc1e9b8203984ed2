import { COLORS } from '../../palette';
import { drawCircle, drawPath, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createDistanceVariants, createSpeedVariants } from '../../variants';
import { drawCondensedLines, drawLines, type TextLine } from '../guidance/lettering';
import { createBoard, drawBarbedArrow } from './board';
import { drawExpresswayEmblem, drawExpresswayNumber, drawProvincialRoadNumber } from './plates';

const MIN_SPEED_KMH = 60;

function drawApproachDiagram(): Markup {
  return [
    drawLines([
      { text: 'ĐỨC HÒA', x: 76, baselineY: 44, capHeight: 19, width: 103 },
      { text: 'TP. HCM', x: 277, baselineY: 124, capHeight: 19, width: 87 },
      { text: 'TRUNG LƯƠNG', x: 278, baselineY: 161, capHeight: 19, width: 167 },
    ]),
    drawProvincialRoadNumber({ x: 23, y: 62, width: 70, height: 32 }),
    drawExpresswayNumber({ x: 109.3, y: 119, width: 70, height: 32 }),
    transformMarkup(drawExpresswayEmblem(), { x: 258.5, y: 30, scale: 0.96 }),
    drawBarbedArrow({ tail: [38, 210], tip: [38, 111], shaftWidth: 11.5 }),
    drawBarbedArrow({ tail: [38, 187], tip: [96, 130], shaftWidth: 11.5 }),
  ].join('');
}

/** The route name and emblem in the upper row, with `content` drawn over both rows. */
function createRouteBoard(color: string, content: Markup[]): Artwork {
  return createBoard({ height: 238, color, dividerYs: [136] }, [
    drawExpresswayNumber({ x: 24, y: 53, width: 73, height: 33 }),
    drawLines([
      { text: 'TP. HCM', x: 206, baselineY: 45, capHeight: 20, width: 92 },
      { text: 'TRUNG LƯƠNG', x: 206, baselineY: 84, capHeight: 20, width: 178 },
      { text: 'EXPRESSWAY', x: 208, baselineY: 114, capHeight: 15, width: 124 },
    ]),
    transformMarkup(drawExpresswayEmblem(), { x: 317, y: 43 }),
    ...content,
  ]);
}

function createExpresswayStart(maxSpeedKmh: number): Artwork {
  const digitLayout = { baselineY: 199, capHeight: 27 };
  return createRouteBoard(COLORS.green, [
    drawCircle([128, 185], 32.5, { fill: COLORS.white, stroke: COLORS.red, strokeWidth: 8.5 }),
    drawCondensedLines([{ text: String(maxSpeedKmh), x: 128, ...digitLayout }], { color: COLORS.black }),
    drawCircle([256, 185], 36.5, { fill: COLORS.darkBlue }),
    drawCondensedLines([{ text: String(MIN_SPEED_KMH), x: 256, ...digitLayout }]),
  ]);
}

function createExpresswayEnd(lines: TextLine[]): Artwork {
  const emblemSlash = drawPath('M319 101.5 358 44.5', { stroke: COLORS.red, strokeWidth: 4 });
  return createRouteBoard(COLORS.green, [emblemSlash, drawLines(lines)]);
}

export const ENTRANCE_ARTWORK: ArtworkCatalog = {
  ...createDistanceVariants('ie450a', { figureM: 500, postedM: 200 }, (distanceM) =>
    createBoard({ height: 269, color: COLORS.blue }, [
      drawApproachDiagram(),
      drawLines([{ text: `${distanceM} m`, x: 52, baselineY: 246, capHeight: 19, width: 61 }]),
    ]),
  ),
  ie450b: () =>
    createBoard({ height: 231, color: COLORS.blue }, [transformMarkup(drawApproachDiagram(), { y: -2 })]),
  ...createDistanceVariants('ie451a', { figureM: 500, postedM: 200 }, (distanceM) =>
    createRouteBoard(COLORS.blue, [
      drawLines([
        { text: 'LỐI VÀO', x: 82, baselineY: 180, capHeight: 25, width: 113 },
        { text: 'ENTRANCE', x: 86, baselineY: 216, capHeight: 19, width: 122 },
        { text: `${distanceM} m`, x: 321, baselineY: 196, capHeight: 23, width: 76 },
      ]),
    ]),
  ),
  ie451b: () =>
    createRouteBoard(COLORS.blue, [
      drawLines([
        { text: 'LỐI VÀO', x: 192, baselineY: 181, capHeight: 24, width: 109 },
        { text: 'ENTRANCE', x: 192, baselineY: 216, capHeight: 18, width: 116 },
      ]),
    ]),
  ie452: () => createExpresswayStart(100),
  ...createSpeedVariants('ie452', [80, 100, 120], createExpresswayStart),
  ie453a: () =>
    createExpresswayEnd([
      { text: 'KẾT THÚC', x: 96, baselineY: 179, capHeight: 23, width: 139 },
      { text: 'END', x: 49, baselineY: 216, capHeight: 18, width: 45 },
      { text: '500 m', x: 319, baselineY: 196, capHeight: 23, width: 76 },
    ]),
  ie453b: () =>
    createExpresswayEnd([
      { text: 'KẾT THÚC', x: 193, baselineY: 179, capHeight: 23, width: 139 },
      { text: 'END', x: 192, baselineY: 216, capHeight: 18, width: 45 },
    ]),
};
