import { drawPanel } from '../../frames';
import { COLORS } from '../../palette';
import { drawAirliner, drawExpresswaySymbol } from '../../pictograms/destinations';
import { drawRectangle, transformMarkup, type Box, type Point } from '../../svg';
import type { Markup } from '../../types';
import { drawCondensedLines, drawLines } from '../guidance/lettering';
import { BLACK_ON_WHITE } from '../guidance/panels';

const TILE_SIZE = 240;

interface RoutePlateStyle {
  text: string;
  color: string;
  textWidthRatio: number;
}

function drawRoutePlate(box: Box, { text, color, textWidthRatio }: RoutePlateStyle): Markup {
  const { x, y, width, height } = box;
  const inset = 0.05 * height;
  const outline = drawRectangle(
    { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset, radius: inset },
    { stroke: COLORS.black, strokeWidth: 0.03 * height },
  );
  const label = drawLines(
    [
      {
        text,
        x: x + width / 2,
        baselineY: y + 0.8 * height,
        capHeight: 0.6 * height,
        width: textWidthRatio * width,
      },
    ],
    { color: COLORS.black },
  );
  return drawRectangle(box, { fill: color }) + outline + label;
}

export function drawExpresswayNumber(box: Box): Markup {
  return drawRoutePlate(box, { text: 'CT.01', color: COLORS.yellow, textWidthRatio: 0.76 });
}

export function drawProvincialRoadNumber(box: Box): Markup {
  return drawRoutePlate(box, { text: 'ĐT.830', color: COLORS.white, textWidthRatio: 0.87 });
}

/** Box: 43 x 60. */
export function drawExpresswayEmblem(): Markup {
  const plate = drawPanel({
    width: 43,
    height: 60,
    color: COLORS.green,
    borderColor: COLORS.white,
    borderInset: 0.6,
    borderWidth: 1.3,
  });
  return plate + transformMarkup(drawExpresswaySymbol({ color: COLORS.white }), { x: -8, scale: 0.25 });
}

/** Box: 107 x 85. */
export function drawExitPlate(): Markup {
  return (
    drawRectangle({ x: 0, y: 0, width: 107, height: 85 }, { fill: COLORS.yellow }) +
    drawRectangle(
      { x: 3.5, y: 3.5, width: 100, height: 78, radius: 7 },
      { stroke: COLORS.black, strokeWidth: 3.1 },
    ) +
    drawLines(
      [
        { text: 'LỐI RA', x: 54, baselineY: 42, capHeight: 22, width: 86 },
        { text: 'EXIT', x: 52, baselineY: 70, capHeight: 18, width: 45 },
      ],
      { color: COLORS.black },
    )
  );
}

export function drawServicePlate(box: Box): Markup {
  return drawRectangle(box, { fill: COLORS.darkBlue, stroke: COLORS.white, strokeWidth: 3 });
}

/** Box: 206 x 83. */
export function drawRestAreaPlate(): Markup {
  return (
    drawServicePlate({ x: 1.5, y: 1.5, width: 203, height: 80 }) +
    drawCondensedLines([
      { text: 'TRẠM DỪNG NGHỈ', x: 103, baselineY: 40, capHeight: 25, width: 185 },
      { text: 'REST AREA', x: 103, baselineY: 71, capHeight: 20, width: 93 },
    ])
  );
}

/** Frames a 240 x 240 pictogram in a white square with side `size`. */
export function drawPictogramTile(pictogram: Markup, [x, y]: Point, size: number): Markup {
  const tile = drawRectangle(
    { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE, radius: 22 },
    { fill: COLORS.white, stroke: COLORS.black, strokeWidth: 7 },
  );
  return transformMarkup([tile, pictogram], { x, y, scale: size / TILE_SIZE });
}

export function drawAirportTile(topLeft: Point, size: number): Markup {
  return drawPictogramTile(
    transformMarkup(drawAirliner(BLACK_ON_WHITE), { x: 9, y: -2, scale: 0.92 }),
    topLeft,
    size,
  );
}
