import { COLORS } from '../../palette';
import {
  drawAirliner,
  drawAnchor,
  drawCarFerry,
  drawMetro,
  drawPagoda,
  drawRailwayEmblem,
} from '../../pictograms/destinations';
import { drawCityBus, drawCompactCarFront } from '../../pictograms/guidanceVehicles';
import { drawBandagedHand, drawRedCross } from '../../pictograms/medical';
import {
  drawFuelPump,
  drawKnifeAndFork,
  drawParkingSymbol,
  drawShower,
  drawWrench,
} from '../../pictograms/services';
import { drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { drawLines, type TextLine } from './lettering';
import { BLUE_ON_WHITE, drawPointerPanel } from './panels';

interface DestinationOptions {
  height: number;
  pictogram: Markup;
  lines: TextLine[];
}

function createDestinationPointer({ height, pictogram, lines }: DestinationOptions): Artwork {
  const panel = transformMarkup(drawPointerPanel({ height, color: COLORS.blue, borderWidth: 2.5 }), {
    x: 384,
    isMirrored: true,
  });
  const field = drawRectangle(
    { x: height / 2, y: 3, width: 0.94 * height, height: height - 6 },
    { fill: COLORS.white },
  );
  return { width: 384, height, layers: [panel, field, pictogram, drawLines(lines, { weight: 700 })] };
}

export const DESTINATION_ARTWORK: ArtworkCatalog = {
  i444a: () =>
    createDestinationPointer({
      height: 113,
      pictogram: transformMarkup(drawRailwayEmblem(BLUE_ON_WHITE), { x: 50, scale: 0.5 }),
      lines: [
        { text: 'GA TÀU', x: 268, baselineY: 47, capHeight: 28, width: 119 },
        { text: 'Railway Station', x: 272, baselineY: 86, capHeight: 21, width: 198 },
      ],
    }),
  i444b: () =>
    createDestinationPointer({
      height: 128,
      pictogram: transformMarkup(drawAirliner(BLUE_ON_WHITE), { x: 64, scale: 0.5 }),
      lines: [
        { text: 'SÂN BAY', x: 283, baselineY: 58, capHeight: 31, width: 167 },
        { text: 'Airport', x: 277, baselineY: 98, capHeight: 25, width: 104 },
      ],
    }),
  i444c: () =>
    createDestinationPointer({
      height: 119,
      pictogram: transformMarkup(drawParkingSymbol(BLUE_ON_WHITE), {
        x: 84,
        y: 12,
        scale: 0.54,
        scaleY: 0.475,
      }),
      lines: [
        { text: 'BÃI ĐỖ XE', x: 278, baselineY: 50, capHeight: 28, width: 171 },
        { text: 'Parking Lot', x: 277, baselineY: 91, capHeight: 24, width: 160 },
      ],
    }),
  i444d: () =>
    createDestinationPointer({
      height: 114,
      pictogram: transformMarkup(drawCityBus(BLUE_ON_WHITE), { x: 65, y: 40, scale: 0.445 }),
      lines: [
        { text: 'BẾN XE KHÁCH', x: 273, baselineY: 49, capHeight: 22, width: 196 },
        { text: 'Bus Station', x: 270, baselineY: 85, capHeight: 17, width: 117 },
      ],
    }),
  i444e: () =>
    createDestinationPointer({
      height: 113,
      pictogram:
        transformMarkup(drawBandagedHand(BLUE_ON_WHITE), { x: 50, scale: 0.5 }) +
        drawRedCross([113.5, 26], { size: 32, armWidth: 12 }),
      lines: [
        { text: 'TRẠM CẤP CỨU', x: 272, baselineY: 48, capHeight: 21, width: 199 },
        { text: 'First Aid', x: 272, baselineY: 84, capHeight: 17, width: 87 },
      ],
    }),
  i444f: () =>
    createDestinationPointer({
      height: 109,
      pictogram: transformMarkup(drawAnchor(BLUE_ON_WHITE), { x: 46, scale: 0.5 }),
      lines: [
        { text: 'BẾN TÀU THỦY', x: 267, baselineY: 47, capHeight: 21, width: 184 },
        { text: 'Waterway Station', x: 266, baselineY: 81, capHeight: 17, width: 174 },
      ],
    }),
  i444g: () =>
    createDestinationPointer({
      height: 118,
      pictogram: transformMarkup(drawPagoda(BLUE_ON_WHITE), { x: 54, scale: 0.5 }),
      lines: [
        { text: 'CHÙA HƯƠNG', x: 276, baselineY: 50, capHeight: 22, width: 185 },
        { text: 'Huong Pagoda', x: 276, baselineY: 88, capHeight: 18, width: 158 },
      ],
    }),
  i444h: () =>
    createDestinationPointer({
      height: 106,
      pictogram: transformMarkup(drawFuelPump(BLUE_ON_WHITE), { x: 48, y: 3.5, scale: 0.455, scaleY: 0.435 }),
      lines: [
        { text: 'TRẠM XĂNG DẦU', x: 264, baselineY: 45, capHeight: 20, width: 208 },
        { text: 'Gasoline', x: 256, baselineY: 79, capHeight: 16, width: 84 },
      ],
    }),
  i444i: () =>
    createDestinationPointer({
      height: 128,
      pictogram:
        transformMarkup(drawShower(BLUE_ON_WHITE), { x: 66.5, y: 9, scale: 0.48 }) +
        transformMarkup(drawCompactCarFront(BLUE_ON_WHITE), { x: 95, y: 64.5, scale: 0.5 }),
      lines: [
        { text: 'RỬA XE', x: 284, baselineY: 54, capHeight: 24, width: 109 },
        { text: 'Car Wash', x: 283, baselineY: 95, capHeight: 20, width: 111 },
      ],
    }),
  i444j: () =>
    createDestinationPointer({
      height: 128,
      pictogram: transformMarkup(drawCarFerry(BLUE_ON_WHITE), { x: 66, scale: 0.5 }),
      lines: [
        { text: 'BẾN PHÀ', x: 284, baselineY: 54, capHeight: 25, width: 133 },
        { text: 'Ferry', x: 278, baselineY: 95, capHeight: 20, width: 63 },
      ],
    }),
  i444k: () =>
    createDestinationPointer({
      height: 97,
      pictogram: transformMarkup(drawMetro(BLUE_ON_WHITE), { x: 35, scale: 0.5 }),
      lines: [
        { text: 'GA TÀU ĐIỆN NGẦM', x: 261, baselineY: 41, capHeight: 18, width: 221 },
        { text: 'Metro', x: 255, baselineY: 73, capHeight: 15, width: 51 },
      ],
    }),
  i444l: () =>
    createDestinationPointer({
      height: 95,
      pictogram: transformMarkup(drawKnifeAndFork(BLUE_ON_WHITE), { x: 43, y: 3, scale: 0.42, scaleY: 0.39 }),
      lines: [
        { text: 'NHÀ HÀNG ĂN UỐNG', x: 259, baselineY: 41, capHeight: 19, width: 229 },
        { text: 'Restaurant', x: 244, baselineY: 70, capHeight: 14, width: 96 },
      ],
    }),
  i444m: () =>
    createDestinationPointer({
      height: 93,
      pictogram: transformMarkup(drawWrench(BLUE_ON_WHITE), { x: 41, y: 1, scale: 0.387 }),
      lines: [
        { text: 'TRẠM SỬA CHỮA Ô TÔ', x: 256, baselineY: 40, capHeight: 18, width: 234 },
        { text: 'Garage', x: 255, baselineY: 69, capHeight: 14, width: 60 },
      ],
    }),
};
