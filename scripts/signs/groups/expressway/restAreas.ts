import { COLORS } from '../../palette';
import {
  drawFuelPump,
  drawInformationSymbol,
  drawParkingSymbol,
  drawSpoonAndFork,
} from '../../pictograms/services';
import { transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createDistanceVariants } from '../../variants';
import { drawCondensedLines, drawLines } from '../guidance/lettering';
import { BLACK_ON_WHITE } from '../guidance/panels';
import { createBoard, drawBarbedArrow } from './board';
import { drawPictogramTile, drawRestAreaPlate } from './plates';

const SERVICE_TILE_SIZE = 60;
const PARKING_BOARD = { width: 280, borderWidth: 7, dividerYs: [188] };

function drawRestAreaRows(): Markup {
  const fuelPump = transformMarkup(drawFuelPump(BLACK_ON_WHITE), { x: 12, y: 19, scale: 0.88 });
  return [
    transformMarkup(drawRestAreaPlate(), { x: 23, y: 23 }),
    drawCondensedLines([
      { text: 'THÂN CỬU', x: 307, baselineY: 58, capHeight: 24, width: 106 },
      { text: 'NGHĨA', x: 288, baselineY: 94, capHeight: 24, width: 64 },
    ]),
    drawPictogramTile(fuelPump, [23.5, 143], SERVICE_TILE_SIZE),
    drawPictogramTile(drawSpoonAndFork(BLACK_ON_WHITE), [161.5, 143], SERVICE_TILE_SIZE),
    drawPictogramTile(drawInformationSymbol(BLACK_ON_WHITE), [299.5, 143], SERVICE_TILE_SIZE),
  ].join('');
}

function createRestAreaApproach(footer: Markup): Artwork {
  return createBoard({ height: 314, borderWidth: 5, dividerYs: [123, 222] }, [drawRestAreaRows(), footer]);
}

function createParkingApproach(footer: Markup): Artwork {
  return createBoard(PARKING_BOARD, [
    transformMarkup(drawParkingSymbol({ color: COLORS.white }), { x: 108, y: 29, scale: 0.645 }),
    footer,
  ]);
}

export const REST_AREA_ARTWORK: ArtworkCatalog = {
  ...createDistanceVariants('ie456a', { figureM: 750, postedM: 300 }, (distanceM) =>
    createRestAreaApproach(
      drawLines([{ text: `${distanceM} m`, x: 190, baselineY: 281, capHeight: 32, width: 105 }]),
    ),
  ),
  ie456b: () =>
    createRestAreaApproach(drawBarbedArrow({ tail: [171, 287], tip: [218, 239], shaftWidth: 15 })),
  ie456c: () => createBoard({ height: 228, borderWidth: 5, dividerYs: [124] }, [drawRestAreaRows()]),
  ...createDistanceVariants('ie457a', { figureM: 750, postedM: 300 }, (distanceM) =>
    createParkingApproach(
      drawLines([
        { text: String(distanceM), x: 101, baselineY: 310, capHeight: 68, width: 133 },
        { text: 'm', x: 229, baselineY: 310, capHeight: 58, width: 58 },
      ]),
    ),
  ),
  ie457b: () => createParkingApproach(drawBarbedArrow({ tail: [97, 327], tip: [196, 229], shaftWidth: 31 })),
  ie458: () =>
    createBoard({ height: 236, dividerYs: [80, 157] }, [
      ...[15, 92, 168].map((y) => transformMarkup(drawRestAreaPlate(), { x: 14, y, scale: 0.645 })),
      drawCondensedLines([
        { text: 'TÂN AN', x: 188, baselineY: 50, capHeight: 17, width: 52 },
        { text: 'BẾN LỨC', x: 194, baselineY: 126, capHeight: 17, width: 62 },
        { text: 'THÂN CỬU NGHĨA', x: 224, baselineY: 203, capHeight: 17, width: 123 },
      ]),
      drawLines([
        { text: '7 km', x: 344, baselineY: 52, capHeight: 19, width: 49 },
        { text: '18 km', x: 339, baselineY: 129, capHeight: 19, width: 59 },
        { text: '40 km', x: 337, baselineY: 206, capHeight: 19, width: 64 },
      ]),
    ]),
};
