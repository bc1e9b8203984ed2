import { COLORS } from '../../palette';
import { drawGolfer } from '../../pictograms/activities';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createDistanceVariants } from '../../variants';
import { drawCondensedLines, drawLines } from '../guidance/lettering';
import { BLACK_ON_WHITE, createChevronPointer } from '../guidance/panels';
import { createBoard, drawBarbedArrow } from './board';
import { drawAirportTile, drawPictogramTile, drawServicePlate } from './plates';

function createTouristAreaApproach(footer: Markup): Artwork {
  return createBoard({ height: 259, borderWidth: 5, dividerYs: [149] }, [
    drawServicePlate({ x: 28.5, y: 28.5, width: 176, height: 97 }),
    drawCondensedLines([
      { text: 'KHU DU LỊCH', x: 116.5, baselineY: 76, capHeight: 31, width: 163 },
      { text: 'TOURIST AREA', x: 117, baselineY: 111, capHeight: 23, width: 150 },
      { text: 'BẾN LỨC', x: 297, baselineY: 90, capHeight: 31, width: 115 },
    ]),
    footer,
  ]);
}

function createPublicServiceApproach({ tileX, footer }: { tileX: number; footer: Markup }): Artwork {
  return createBoard({ height: 331, borderWidth: 4.5, dividerYs: [239] }, [
    drawLines([
      { text: 'SÂN BAY', x: 112, baselineY: 68, capHeight: 27, width: 144 },
      { text: 'LONG THÀNH', x: 149, baselineY: 111, capHeight: 27, width: 218 },
      { text: 'CLB GÔN', x: 111, baselineY: 165, capHeight: 27, width: 144 },
      { text: 'LONG BÌNH', x: 131, baselineY: 210, capHeight: 27, width: 183 },
    ]),
    drawAirportTile([tileX, 45.5], 60.5),
    drawPictogramTile(drawGolfer(BLACK_ON_WHITE), [tileX, 143.5], 60.5),
    footer,
  ]);
}

function createWeighStationApproach(footer: Markup): Artwork {
  return createBoard({ height: 221, borderWidth: 4.5, dividerYs: [130] }, [
    drawLines([
      { text: 'CÔNG TRÌNH KSTTX', x: 196, baselineY: 60, capHeight: 26, width: 319 },
      { text: 'WEIGH STATION', x: 193, baselineY: 101, capHeight: 20, width: 194 },
    ]),
    footer,
  ]);
}

function drawTollPlazaName(): Markup {
  return drawLines([
    { text: 'TRẠM THU PHÍ', x: 191, baselineY: 75, capHeight: 33, width: 298 },
    { text: 'TOLL PLAZA', x: 192, baselineY: 127, capHeight: 26, width: 194 },
  ]);
}

export const FACILITY_ARTWORK: ArtworkCatalog = {
  ...createDistanceVariants('ie459a', { figureM: 750, postedM: 300 }, (distanceM) =>
    createTouristAreaApproach(
      drawLines([{ text: `${distanceM} m`, x: 185, baselineY: 219, capHeight: 39, width: 127 }]),
    ),
  ),
  ie459b: () =>
    createTouristAreaApproach(drawBarbedArrow({ tail: [166, 226], tip: [222, 170], shaftWidth: 17 })),
  ...createDistanceVariants('ie461a', { figureM: 750, postedM: 300 }, (distanceM) =>
    createPublicServiceApproach({
      tileX: 281.5,
      footer: drawLines([{ text: `${distanceM} m`, x: 188, baselineY: 300, capHeight: 32, width: 105 }]),
    }),
  ),
  ie461b: () =>
    createPublicServiceApproach({
      tileX: 282.5,
      footer: drawBarbedArrow({ tail: [175, 306], tip: [226, 255], shaftWidth: 16 }),
    }),
  ie461c: () =>
    createChevronPointer({ height: 138, color: COLORS.green, borderWidth: 3.5 }, [
      drawAirportTile([29, 52], 43),
      drawLines([
        { text: 'SÂN BAY', x: 161, baselineY: 60, capHeight: 23, width: 124 },
        { text: 'LONG THÀNH', x: 195, baselineY: 104, capHeight: 23, width: 191 },
      ]),
    ]),
  ie461d: () =>
    createChevronPointer({ height: 138, color: COLORS.brown, borderWidth: 3.5 }, [
      drawPictogramTile(drawGolfer(BLACK_ON_WHITE), [29, 44], 43),
      drawLines([
        { text: 'CLB GÔN', x: 160, baselineY: 59, capHeight: 23, width: 123 },
        { text: 'LONG BÌNH', x: 176, baselineY: 104, capHeight: 23, width: 157 },
      ]),
    ]),
  ...createDistanceVariants('ie463a', { figureM: 750, postedM: 300 }, (distanceM) =>
    createWeighStationApproach(
      drawLines([{ text: `${distanceM} m`, x: 191, baselineY: 189, capHeight: 31, width: 105 }]),
    ),
  ),
  ie463b: () =>
    createWeighStationApproach(drawBarbedArrow({ tail: [170, 194], tip: [216, 148], shaftWidth: 14.5 })),
  ie463c: () =>
    createChevronPointer({ height: 140, color: COLORS.green, borderWidth: 3.5 }, [
      drawLines([
        { text: 'CÔNG TRÌNH KSTTX', x: 167, baselineY: 60, capHeight: 23, width: 288 },
        { text: 'WEIGH STATION', x: 110, baselineY: 100, capHeight: 18, width: 175 },
      ]),
    ]),
  ie472a: () =>
    createBoard({ height: 257, borderWidth: 5, dividerYs: [163] }, [
      drawTollPlazaName(),
      drawLines([{ text: '750 m', x: 192, baselineY: 222, capHeight: 33, width: 109 }]),
    ]),
  ie472b: () => createBoard({ height: 168, borderWidth: 4.5 }, [drawTollPlazaName()]),
};
