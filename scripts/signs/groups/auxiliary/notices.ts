import { createPanelArtwork } from '../../frames';
import { COLORS } from '../../palette';
import { drawSnowflake } from '../../pictograms/hazards';
import { drawLocomotiveOnRail } from '../../pictograms/railVehicles';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import { drawText } from '../../text';
import { drawTextSpans, type TextSpan } from '../../textSpans';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { CONDENSED_BLACK_TEXT, createBluePlate, createPlate, PLATE_WIDTH } from './plate';

const WHITE_TEXT = { color: COLORS.white, family: 'condensed', letterSpacingEm: 0.02 } as const;
const MORNING_PERIOD: TextSpan[] = [
  ['7', 53, 77],
  [':', 88, 97],
  ['30', 108, 161],
  ['–', 164, 188],
  ['1', 196, 212],
  ['0', 222, 246],
  [':', 256, 265],
  ['30', 277, 329],
];
const AFTERNOON_PERIOD: TextSpan[] = [
  ['1', 38, 54],
  ['6', 64, 88],
  [':', 100, 109],
  ['00', 119, 170],
  ['–', 174, 199],
  ['1', 207, 223],
  ['8', 233, 258],
  [':', 269, 278],
  ['30', 289, 341],
];

function drawPeriod(period: TextSpan[], baselineY: number): Markup {
  return drawTextSpans(period, { ...CONDENSED_BLACK_TEXT, baselineY, capHeight: 54 });
}

function createTimePlate(height: number, ...periods: Markup[]): Artwork {
  const border = drawRectangle(
    { x: 9.5, y: 9.5, width: PLATE_WIDTH - 19, height: height - 19 },
    { stroke: COLORS.black, strokeWidth: 6 },
  );
  return createPlate({ height, borderWidth: 1 }, border, ...periods);
}

function createSafeHeightPlate(): Artwork {
  const textStyle = { ...WHITE_TEXT, capHeight: 65 };
  return createBluePlate(
    384,
    drawTextSpans(
      [
        ['CHIỀU', 32, 208],
        ['CAO', 236, 352],
      ],
      { ...textStyle, baselineY: 144 },
    ),
    drawTextSpans(
      [
        ['AN', 63, 140],
        ['TOÀN', 166, 320],
      ],
      { ...textStyle, baselineY: 240 },
    ),
    drawTextSpans(
      [
        ['5', 140, 170],
        ['m', 194, 242],
      ],
      { ...textStyle, baselineY: 336 },
    ),
  );
}

function createNoParkingPlate(): Artwork {
  return createBluePlate(
    241,
    drawTextSpans(
      [
        ['CẤM', 57, 160],
        ['ĐỖ', 180, 245],
        ['XE', 265, 328],
      ],
      { ...WHITE_TEXT, baselineY: 144, capHeight: 57 },
    ),
  );
}

function createIceNotice(): Artwork {
  const panel = {
    width: 336,
    height: 384,
    color: COLORS.red,
    borderColor: COLORS.white,
    borderWidth: 5,
    borderInset: 2,
  };
  return createPanelArtwork(panel, [
    drawTextSpans(
      [
        ['CHÚ', 94, 195],
        ['Ý', 214, 247],
      ],
      { ...WHITE_TEXT, baselineY: 96, capHeight: 60 },
    ),
    transformMarkup(drawSnowflake({ color: COLORS.white }), { x: 108, y: 130.5 }),
    drawTextSpans(
      [
        ['ĐƯỜNG', 72, 175],
        ['TRƠN', 186, 263],
      ],
      { ...WHITE_TEXT, baselineY: 312.5, capHeight: 33 },
    ),
    drawTextSpans(
      [
        ['CÓ', 48, 85],
        ['BĂNG', 104, 182],
        ['TUYẾT', 196, 287],
      ],
      { ...WHITE_TEXT, baselineY: 359, capHeight: 33 },
    ),
  ]);
}

function createRailwayNotice(): Artwork {
  const panel = {
    width: PLATE_WIDTH,
    height: 144,
    color: COLORS.white,
    borderColor: COLORS.black,
    borderWidth: 2.5,
    cornerRadius: 10,
  };
  const textField = drawRectangle({ x: 5, y: 5, width: 216, height: 134, radius: 3 }, { fill: COLORS.red });
  const pointer = drawPath('M317 5H329L379 72L329 139H317Z', { fill: COLORS.red });
  return createPanelArtwork(panel, [
    textField,
    drawTextSpans(
      [
        ['CHÚ', 12.5, 56],
        ['Ý', 66, 79],
        ['ĐƯỜNG', 87.5, 163],
        ['SẮT', 173, 214],
      ],
      { ...WHITE_TEXT, baselineY: 76.5, capHeight: 24 },
    ),
    drawText('30 m', { ...WHITE_TEXT, x: 112, width: 47, baselineY: 113.5, capHeight: 24 }),
    transformMarkup(drawLocomotiveOnRail({ color: COLORS.black }), { x: 232, y: 31 }),
    pointer,
  ]);
}

export const NOTICE_ARTWORK: ArtworkCatalog = {
  s508a: () => createTimePlate(139, drawPeriod(MORNING_PERIOD, 97.5)),
  s508b: () => createTimePlate(248, drawPeriod(MORNING_PERIOD, 104), drawPeriod(AFTERNOON_PERIOD, 204)),
  s509a: createSafeHeightPlate,
  s509b: createNoParkingPlate,
  s510a: createIceNotice,
  s510b: createRailwayNotice,
};
