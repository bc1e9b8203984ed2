import { drawBlackShape } from '../../blackShapes';
import { drawPanel } from '../../frames';
import { COLORS } from '../../palette';
import { drawExclamationMark, drawLiveCable, drawWindsock } from '../../pictograms/hazards';
import { drawCrash } from '../../pictograms/vehicleHazards';
import { transformMarkup } from '../../svg';
import { drawText } from '../../text';
import { drawTextSpans } from '../../textSpans';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createWarning, placePictogram } from './frame';

const color = COLORS.black;

function drawHeightClearance(): Markup {
  const pointers = drawBlackShape('M171 102.5H213L192 144ZM171 300H213L192 258.5Z');
  return (
    pointers +
    drawTextSpans(
      [
        ['4,5', 127, 206],
        ['m', 213, 258],
      ],
      { baselineY: 235.5, capHeight: 62, color, family: 'condensed' },
    )
  );
}

function createSlowWarning(): Artwork {
  return createWarning(
    drawText('ĐI', { x: 190, width: 67, baselineY: 193, capHeight: 59, color }),
    drawText('CHẬM', { x: 192, width: 202, baselineY: 287.5, capHeight: 59, color }),
  );
}

function createBilingualSlowWarning(): Artwork {
  const triangle = transformMarkup(createSlowWarning().layers, { scale: 270 / 384 });
  const plate = drawPanel({
    width: 178,
    height: 119,
    color: COLORS.white,
    borderColor: color,
    borderWidth: 1.5,
  });
  const translation = drawText('SLOW', { x: 135, width: 148, baselineY: 345, capHeight: 41, color });
  return {
    width: 270,
    height: 384,
    layers: [triangle, transformMarkup(plate, { x: 46, y: 265 }), translation],
  };
}

export const GENERAL_HAZARD_ARTWORK: ArtworkCatalog = {
  w232: () => createWarning(placePictogram(drawWindsock, { x: 130, y: 163 })),
  w233: () => createWarning(placePictogram(drawExclamationMark, { x: 170, y: 108, scale: 2 })),
  w239a: () => createWarning(placePictogram(drawLiveCable, { x: 166, y: 102 })),
  w239b: () => createWarning(drawHeightClearance()),
  w244: () =>
    createWarning(
      placePictogram(drawExclamationMark, { x: 184, y: 99, scale: 0.73 }),
      placePictogram(drawCrash, { x: 89, y: 202.5 }),
    ),
  w245a: createSlowWarning,
  w245b: createBilingualSlowWarning,
  // The standard leaves the face of W.247 empty.
  w247: () => createWarning(),
};
