import { drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import { drawCityBus, drawSwervingCar, drawTowedTrailer } from '../../pictograms/guidanceVehicles';
import { drawExclamationMark, drawWindsock } from '../../pictograms/hazards';
import { drawCrash } from '../../pictograms/vehicleHazards';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { drawCondensedLines, drawLines, type TextLine } from './lettering';
import { BLUE_ON_WHITE, createBluePanel } from './panels';

const SLOPE_ARROW = { color: COLORS.blue, shaftWidth: 5, headWidth: 21, headLength: 16, notchDepth: 4 };
const CAPTION = { x: 284, middleBaselineY: 115, capHeight: 29, lineHeight: 69 };

function createRoadCondition(pictogram: Markup, caption: Pick<TextLine, 'text' | 'width'>[]): Artwork {
  const { x, middleBaselineY, capHeight, lineHeight } = CAPTION;
  const firstBaselineY = middleBaselineY - ((caption.length - 1) * lineHeight) / 2;
  const lines = caption.map((line, index) => ({
    ...line,
    x,
    capHeight,
    baselineY: firstBaselineY + index * lineHeight,
  }));
  return createBluePanel({ height: 195, border: 'thin' }, [
    drawRectangle({ x: 17, y: 10, width: 176, height: 176 }, { fill: COLORS.white }),
    pictogram,
    drawCondensedLines(lines),
  ]);
}

function drawSteepSlope(): Markup {
  const slope = drawPath('M29 168 181 79V168Z', { fill: COLORS.blue });
  const gradient = drawLines([{ text: '6%', x: 0, baselineY: 0, capHeight: 27, width: 56 }], {
    color: COLORS.blue,
    family: 'normal',
    weight: 500,
  });
  const arrow = drawStraightArrow([131, 95], [89, 120], { ...SLOPE_ARROW, headWidth: 13, notchDepth: 0 });
  return slope + transformMarkup(gradient, { x: 102, y: 100, rotationDeg: -30 }) + arrow;
}

function drawContinuousDescent(): Markup {
  const slope = drawPath('M28 154 85 110H144L181 48V154Z', { fill: COLORS.blue });
  const upperArrow = drawStraightArrow([163, 41], [141, 80], SLOPE_ARROW);
  const lowerArrow = drawStraightArrow([73, 92], [40, 120], SLOPE_ARROW);
  return slope + upperArrow + lowerArrow;
}

function drawUndulatingRoadbed(): Markup {
  const upperLayer = `M29 63 40 53q5-4 10 0L72 66q6 4 11-1L96 53q5-4 10 0l21 13q6 4 11-1l15-12q5-4 10 0l18 10V97l-15-7q-4-2-8 1
    l-20 16q-5 3-10 0L108 92q-4-3-8 0L78 107q-5 3-10-1L54 91q-4-3-8-1L29 97Z`;
  const lowerLayer = `M29 121l11-10q5-4 10 0l22 13q6 4 11-1l13-12q5-4 10 0l21 13q6 4 11-1l15-12q5-4 10 0l18 10v13l-15-7q-4-2-8 1
    l-21 16q-5 3-10-1l-15-15q-4-3-8 0L78 144q-5 3-10-1L54 128q-4-3-8-1l-17 7Z`;
  return drawPath(upperLayer + lowerLayer, { fill: COLORS.blue });
}

function drawAccidentWarning(): Markup {
  return (
    transformMarkup(drawCrash(BLUE_ON_WHITE), { x: 28, y: 90, scale: 0.74 }) +
    transformMarkup(drawExclamationMark(BLUE_ON_WHITE), { x: 102.5, y: 44, scale: 0.42 })
  );
}

export const ROAD_CONDITION_ARTWORK: ArtworkCatalog = {
  i445a: () =>
    createRoadCondition(transformMarkup(drawSwervingCar(BLUE_ON_WHITE), { x: 15, y: 10, scale: 0.75 }), [
      { text: 'ĐƯỜNG TRƠN', width: 160 },
      { text: 'CHẠY CHẬM', width: 136 },
    ]),
  i445b: () =>
    createRoadCondition(drawSteepSlope(), [
      { text: 'ĐƯỜNG DỐC', width: 145 },
      { text: 'CHẠY CHẬM', width: 136 },
    ]),
  i445c: () =>
    createRoadCondition(
      drawCondensedLines(
        [
          { text: 'ĐI', x: 105, baselineY: 87, capHeight: 30, width: 22 },
          { text: 'CHẬM', x: 105, baselineY: 133, capHeight: 30, width: 66 },
        ],
        { color: COLORS.blue },
      ),
      [
        { text: 'ĐƯỜNG NHIỀU', width: 165 },
        { text: 'SƯƠNG MÙ', width: 127 },
      ],
    ),
  i445d: () => createRoadCondition(drawUndulatingRoadbed(), [{ text: 'NỀN ĐƯỜNG YẾU', width: 168 }]),
  i445e: () =>
    createRoadCondition(
      transformMarkup(drawTowedTrailer(BLUE_ON_WHITE), { x: 30, y: 27.5, scale: 0.75 }) +
        transformMarkup(drawCityBus(BLUE_ON_WHITE), { x: 28.5, y: 119, scale: 0.75 }),
      [
        { text: 'XE LỚN ĐI SÁT', width: 167 },
        { text: 'VỀ BÊN PHẢI', width: 144 },
      ],
    ),
  i445f: () =>
    createRoadCondition(transformMarkup(drawWindsock(BLUE_ON_WHITE), { x: 29, y: 29, scale: 1.11 }), [
      { text: 'CHÚ Ý', width: 70 },
      { text: 'GIÓ NGANG', width: 130 },
    ]),
  i445g: () =>
    createRoadCondition(drawAccidentWarning(), [
      { text: 'ĐOẠN ĐƯỜNG HAY', width: 176 },
      { text: 'XẢY RA TAI NẠN', width: 172 },
    ]),
  i445h: () =>
    createRoadCondition(drawContinuousDescent(), [
      { text: 'XUỐNG DỐC', width: 139 },
      { text: 'LIÊN TỤC', width: 102 },
    ]),
};
