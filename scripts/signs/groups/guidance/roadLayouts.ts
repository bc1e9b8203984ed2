import { drawArrow, drawArrowhead, drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import { drawHalfBus } from '../../pictograms/guidanceVehicles';
import { drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { WHITE_ON_BLUE, createBluePanel, createBlueSquare, drawWhiteLine, mirrorArtwork } from './panels';

const LANE_ARROW = { color: COLORS.white, shaftWidth: 32, headWidth: 64, headLength: 64 };

function createSideDeadEnd(): Artwork {
  return createBluePanel({ width: 288, border: 'medium' }, [
    drawWhiteLine('M72 4V380M72 192H194', 48),
    drawRectangle({ x: 192, y: 120, width: 48, height: 144 }, { fill: COLORS.red }),
  ]);
}

function createOneWayRight(): Artwork {
  return createBluePanel({ height: 115, border: 'medium' }, [
    drawStraightArrow([20, 58], [365, 58], {
      color: COLORS.white,
      shaftWidth: 30,
      headWidth: 70,
      headLength: 44,
    }),
  ]);
}

function drawUTurnBranch(offsetY: number): Markup {
  const arc = drawWhiteLine('M272 128A80 80 0 0 0 122 89', 32);
  const head = drawArrowhead([94, 138], 120, { color: COLORS.white, headWidth: 58, headLength: 58 });
  return transformMarkup([arc, head], { y: offsetY });
}

/** A cross road whose bus lane runs left and whose general lane runs right. */
function createBusLaneCrossRoad({ busY, generalLaneY }: { busY: number; generalLaneY: number }): Artwork {
  const busLaneY = busY + 48;
  return createBlueSquare([
    drawWhiteLine('M6 192H378', 6.5),
    transformMarkup(drawHalfBus(WHITE_ON_BLUE), { x: 220, y: busY }),
    drawStraightArrow([192, busLaneY], [32, busLaneY], LANE_ARROW),
    drawStraightArrow([32, generalLaneY], [352, generalLaneY], LANE_ARROW),
  ]);
}

export const ROAD_LAYOUT_ARTWORK: ArtworkCatalog = {
  i405a: createSideDeadEnd,
  i405b: () => mirrorArtwork(createSideDeadEnd()),
  i405c: () =>
    createBlueSquare([
      drawWhiteLine('M192 158V378', 64),
      drawRectangle({ x: 64, y: 96, width: 256, height: 64 }, { fill: COLORS.red }),
    ]),
  i407a: () =>
    createBlueSquare([
      drawStraightArrow([192, 353], [192, 31], {
        color: COLORS.white,
        shaftWidth: 96,
        headWidth: 194,
        headLength: 163,
      }),
    ]),
  i407b: createOneWayRight,
  i407c: () => mirrorArtwork(createOneWayRight()),
  i409: () =>
    createBlueSquare([
      drawArrow(
        [
          [256, 288],
          [256, 112],
          [128, 112],
          [128, 256],
        ],
        { ...LANE_ARROW, cornerRadius: 16 },
      ),
    ]),
  i410: () => createBlueSquare([drawWhiteLine('M272 127V352', 32), drawUTurnBranch(0), drawUTurnBranch(160)]),
  i413a: () =>
    createBlueSquare([
      drawWhiteLine('M192 6V378', 6.5),
      transformMarkup(drawHalfBus(WHITE_ON_BLUE), { x: 35, y: 32 }),
      drawStraightArrow([112, 160], [112, 352], LANE_ARROW),
      drawStraightArrow([288, 352], [288, 32], LANE_ARROW),
    ]),
  i413b: () => createBusLaneCrossRoad({ busY: 64, generalLaneY: 288 }),
  i413c: () => mirrorArtwork(createBusLaneCrossRoad({ busY: 224, generalLaneY: 96 })),
};
