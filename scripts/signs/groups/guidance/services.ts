import { COLORS } from '../../palette';
import { drawHikers } from '../../pictograms/activities';
import { drawCoachSide } from '../../pictograms/buses';
import { drawCarFront } from '../../pictograms/cars';
import { drawCaravan, drawHotelBed, drawLodge, drawPicnicSite, drawTent } from '../../pictograms/lodging';
import { drawLorrySide } from '../../pictograms/lorries';
import { drawHospitalBed, drawRedCross } from '../../pictograms/medical';
import { drawTram } from '../../pictograms/railVehicles';
import {
  drawCordedHandset,
  drawFuelPump,
  drawShower,
  drawSpoonAndFork,
  drawWrench,
} from '../../pictograms/services';
import { drawRectangle, transformMarkup, type Box } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { drawCondensedLines, drawLines } from './lettering';
import { BLACK_ON_WHITE, WHITE_ON_BLUE, createBluePanel, type BluePanelOptions } from './panels';

interface ServiceLayout {
  panel: BluePanelOptions;
  /** The white field behind the pictogram. */
  field: Box;
}

interface ServiceOptions {
  layout?: ServiceLayout;
  caption?: Markup;
}

const STANDARD_LAYOUT: ServiceLayout = {
  panel: { width: 288, border: 'medium' },
  field: { x: 24, y: 24, width: 240, height: 240 },
};
const NARROW_LAYOUT: ServiceLayout = {
  panel: { width: 257, border: 'hairline' },
  field: { x: 11, y: 11, width: 235, height: 235 },
};
const POLICE_LAYOUT: ServiceLayout = {
  panel: { width: 258, border: 'medium' },
  field: { x: 17, y: 19, width: 224, height: 237 },
};

/** `pictogram` is relative to the white field; `caption` is relative to the panel. */
function createServiceSign(pictogram: Markup | Markup[], options: ServiceOptions = {}): Artwork {
  const { layout = STANDARD_LAYOUT, caption = '' } = options;
  const { panel, field } = layout;
  return createBluePanel(panel, [
    drawRectangle(field, { fill: COLORS.white }),
    transformMarkup(pictogram, { x: field.x, y: field.y }),
    caption,
  ]);
}

export const SERVICE_ARTWORK: ArtworkCatalog = {
  i423c: () => createServiceSign(drawHikers(BLACK_ON_WHITE)),
  i425: () =>
    createBluePanel({ border: 'inset' }, [
      drawRedCross([291, 98], { size: 108, armWidth: 31 }),
      transformMarkup(drawHospitalBed(WHITE_ON_BLUE), { x: 72, y: 220 }),
    ]),
  i426: () => createServiceSign(drawRedCross([120, 120], { size: 192, armWidth: 72 })),
  i427a: () => createServiceSign(drawWrench(BLACK_ON_WHITE)),
  i427b: () =>
    createServiceSign(
      drawLines(
        [
          { text: 'C.TRÌNH', x: 119, baselineY: 90, capHeight: 54, width: 190 },
          { text: 'KSTTX', x: 120, baselineY: 179, capHeight: 54, width: 192 },
        ],
        { color: COLORS.black },
      ),
    ),
  i428: () => createServiceSign(drawFuelPump(BLACK_ON_WHITE)),
  i429: () =>
    createServiceSign(
      [
        drawShower(BLACK_ON_WHITE),
        transformMarkup(drawCarFront(BLACK_ON_WHITE), { x: 48, y: 108, scale: 0.667, scaleY: 0.625 }),
      ],
      { caption: drawLines([{ text: 'TRẠM RỬA XE', x: 144, baselineY: 336, capHeight: 29, width: 240 }]) },
    ),
  i430: () =>
    createServiceSign(drawCordedHandset(BLACK_ON_WHITE), {
      caption: drawLines([{ text: '1900565656', x: 144, baselineY: 338, capHeight: 36, width: 240 }]),
    }),
  i431: () =>
    createServiceSign(
      [
        transformMarkup(drawSpoonAndFork(BLACK_ON_WHITE), { x: 60, y: -7, scale: 0.5 }),
        transformMarkup(drawWrench(BLACK_ON_WHITE), { x: -17.5, y: 109.5, scale: 0.52 }),
        transformMarkup(drawFuelPump(BLACK_ON_WHITE), { x: 113.5, y: 113.5, scale: 0.51 }),
      ],
      {
        caption: drawLines([
          { text: 'TRẠM DỪNG', x: 144, baselineY: 318, capHeight: 29, width: 216 },
          { text: 'NGHỈ', x: 143, baselineY: 363, capHeight: 29, width: 83 },
        ]),
      },
    ),
  i432: () =>
    createServiceSign(drawHotelBed(BLACK_ON_WHITE), {
      caption: drawLines([{ text: 'KHÁCH SẠN', x: 144, baselineY: 346, capHeight: 34, width: 244 }]),
    }),
  i433a: () =>
    createServiceSign(drawPicnicSite(BLACK_ON_WHITE), {
      layout: NARROW_LAYOUT,
      caption: drawLines([{ text: 'NGHỈ MÁT', x: 118, baselineY: 315, capHeight: 29, width: 175 }]),
    }),
  i433b: () => createServiceSign(drawTent(BLACK_ON_WHITE)),
  i433c: () => createServiceSign(drawCaravan(BLACK_ON_WHITE)),
  i433d: () =>
    createServiceSign([
      transformMarkup(drawTent(BLACK_ON_WHITE), { x: 42, y: -11, scale: 0.646 }),
      transformMarkup(drawCaravan(BLACK_ON_WHITE), { x: 33, y: 97, scale: 0.71 }),
    ]),
  i433e: () => createServiceSign(drawLodge(BLACK_ON_WHITE)),
  i434a: () =>
    createServiceSign(transformMarkup(drawCoachSide(BLACK_ON_WHITE), { x: 17, y: 84, scale: 0.8 }), {
      caption: drawLines([
        { text: 'BẾN XE BUÝT', x: 144, baselineY: 312, capHeight: 29, width: 230 },
        { text: 'BUS STOP', x: 144, baselineY: 360, capHeight: 29, width: 172 },
      ]),
    }),
  i434b: () =>
    createServiceSign(transformMarkup(drawLorrySide(BLACK_ON_WHITE), { x: 10, y: 59, scale: 0.94 }), {
      layout: NARROW_LAYOUT,
      caption: drawLines([{ text: 'BẾN XE TẢI', x: 127, baselineY: 315, capHeight: 29, width: 194 }]),
    }),
  i435: () =>
    createServiceSign(transformMarkup(drawTram(BLACK_ON_WHITE), { x: 18, y: 65 }), {
      layout: NARROW_LAYOUT,
      caption: drawCondensedLines([
        { text: 'BẾN XE ĐIỆN', x: 128, baselineY: 309, capHeight: 30, width: 147 },
        { text: 'TRAMWAY STATION', x: 129, baselineY: 360, capHeight: 31, width: 225 },
      ]),
    }),
  i436: () =>
    createServiceSign(
      drawLines([{ text: 'CSGT', x: 116, baselineY: 129, capHeight: 74, width: 200 }], {
        weight: 700,
        color: COLORS.black,
      }),
      {
        layout: POLICE_LAYOUT,
        caption: drawLines([{ text: 'POLICE', x: 130, baselineY: 348, capHeight: 40, width: 147 }], {
          weight: 700,
        }),
      },
    ),
};
