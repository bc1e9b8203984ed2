import { COLORS } from '../../palette';
import { drawLodge, drawTent } from '../../pictograms/lodging';
import { drawPath, transformMarkup } from '../../svg';
import { drawText } from '../../text';
import { drawTextSpans } from '../../textSpans';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { PLATE_WIDTH } from './plate';

function createLodgingPointer(symbol: Markup): Artwork {
  const plate = drawPath('M2 2H346L381.7 65.5L346 129H2Z', {
    fill: COLORS.white,
    stroke: COLORS.black,
    strokeWidth: 4,
  });
  const distance = drawTextSpans(
    [
      ['500', 158.5, 256.5],
      ['m', 281.5, 332],
    ],
    { color: COLORS.black, baselineY: 91.5, capHeight: 51 },
  );
  return { width: PLATE_WIDTH, height: 131, layers: [plate, symbol, distance] };
}

function createParkAndRidePointer(): Artwork {
  const color = COLORS.white;
  const plate = drawPath('M0 0H349L384 61L349 122H0Z', { fill: COLORS.blue });
  const border = drawPath('M2 2H347.8L381.7 61L347.8 120H2Z', { stroke: color, strokeWidth: 1.3 });
  const label = [
    drawText('P', { color, x: 67, width: 51, baselineY: 97, capHeight: 72 }),
    drawText('+', { color, x: 120, width: 24, baselineY: 79, capHeight: 40 }),
    drawText('METRO', { color, x: 243.5, width: 196, baselineY: 85.5, capHeight: 48 }),
  ];
  return { width: PLATE_WIDTH, height: 122, layers: [plate, border, ...label] };
}

export const POINTER_ARTWORK: ArtworkCatalog = {
  sg7: () =>
    createLodgingPointer(transformMarkup(drawTent({ color: COLORS.black }), { x: 13, y: 5.7, scale: 0.52 })),
  sg8: () =>
    createLodgingPointer(transformMarkup(drawLodge({ color: COLORS.black }), { x: 12, y: 3, scale: 0.52 })),
  sg9b: createParkAndRidePointer,
};
