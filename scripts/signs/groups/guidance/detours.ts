import range from 'lodash/range';

import { drawArrow, drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import { drawCircle, drawPath, drawRectangle, transformMarkup, type Point } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { drawLines } from './lettering';
import { createBluePanel, drawWhiteLine } from './panels';

const DETOUR_JUNCTIONS: Point[] = [
  [214, 177],
  [73, 199],
  [73, 318],
  [214, 356],
];

function createDetour(): Artwork {
  const panelSize = { width: 288, height: 384 };
  const distance = drawLines([{ text: '3,5 km', x: 0, baselineY: 0, capHeight: 20, width: 75 }], {
    color: COLORS.black,
  });
  const layers = [
    drawRectangle({ x: 0, y: 0, ...panelSize }, { fill: COLORS.yellow }),
    drawLines([{ text: 'HÒA BÌNH', x: 144, baselineY: 65, capHeight: 29, width: 169 }], {
      color: COLORS.black,
    }),
    transformMarkup(distance, { x: 125, y: 174, rotationDeg: -8.5 }),
    drawStraightArrow([214, 384], [214, 98], {
      color: COLORS.black,
      shaftWidth: 24,
      headWidth: 72,
      headLength: 55,
    }),
    drawPath(`M${DETOUR_JUNCTIONS.join(' ')}`, { stroke: COLORS.black, strokeWidth: 8 }),
    ...DETOUR_JUNCTIONS.map((center) =>
      drawCircle(center, 12, { fill: COLORS.black, stroke: COLORS.white, strokeWidth: 2.5 }),
    ),
    drawCircle([214, 269], 37.5, { fill: COLORS.white, stroke: COLORS.red, strokeWidth: 9 }),
  ];
  return { ...panelSize, layers };
}

function createRouteAroundBlock(): Artwork {
  const panelSize = { width: 384, height: 353 };
  const cityBlocks = drawPath('M0 61H85V350H0ZM165 61H332V227H165ZM165 307H384V350H165Z', {
    fill: COLORS.blue,
  });
  const route = drawArrow(
    [
      [125, 350],
      [125, 267],
      [373, 267],
      [373, 22],
      [0, 22],
    ],
    { color: COLORS.black, shaftWidth: 22, headWidth: 44, headLength: 44 },
  );
  const layers = [
    drawRectangle({ x: 0, y: 0, ...panelSize }, { fill: COLORS.white }),
    transformMarkup([cityBlocks, route], { x: 19, y: 19, scale: 0.9 }),
  ];
  return { ...panelSize, layers };
}

function drawArresterBed(): Markup {
  const cellSize = 13;
  const redCells = range(7).flatMap((row) =>
    range(row % 2, 3, 2).map((column) =>
      drawRectangle(
        { x: 182.5 + column * cellSize, y: 121 + row * cellSize, width: cellSize, height: cellSize },
        { fill: COLORS.red },
      ),
    ),
  );
  return (
    drawRectangle({ x: 169, y: 108, width: 66, height: 115 }, { fill: COLORS.white }) + redCells.join('')
  );
}

export const DETOUR_ARTWORK: ArtworkCatalog = {
  i416: createDetour,
  i418: createRouteAroundBlock,
  i448: () =>
    createBluePanel({ width: 289, border: 'medium' }, [
      drawLines([
        { text: 'ĐƯỜNG CỨU NẠN', x: 142, baselineY: 49, capHeight: 24, width: 247 },
        { text: '2 km', x: 202, baselineY: 96, capHeight: 23, width: 66 },
        { text: 'QL.1', x: 66, baselineY: 192, capHeight: 35, width: 83 },
      ]),
      drawWhiteLine('M202 220V360M70 218 140 257C180 280 202 315 202 360', 29),
      drawArresterBed(),
    ]),
};
