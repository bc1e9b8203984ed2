import range from 'lodash/range';

import { drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawCliffRoad, drawExclamationMark, drawRockfall, drawWeakRoadbed } from '../../pictograms/hazards';
import { drawCarSilhouette, drawLooseGravel, drawSkiddingCar } from '../../pictograms/vehicleHazards';
import { drawCircle, transformMarkup } from '../../svg';
import { drawTextSpans } from '../../textSpans';
import type { ArtworkCatalog, Markup } from '../../types';
import { createWarning, mirrorSymbol, placePictogram } from './frame';

const GRADIENT_TEXT = { baselineY: 0, color: COLORS.black, family: 'condensed' } as const;
const SLOPE_ANGLE_DEG = 30;

function drawDescent(): Markup {
  const gradient = drawTextSpans(
    [
      ['10', 0, 48],
      ['%', 52, 98],
    ],
    { ...GRADIENT_TEXT, capHeight: 58 },
  );
  return (
    drawBlackShape('M114 173.7L348 309H36Z') +
    transformMarkup(gradient, { x: 161, y: 194, rotationDeg: SLOPE_ANGLE_DEG })
  );
}

function drawAscent(): Markup {
  const gradient = drawTextSpans(
    [
      ['9', 0, 24],
      ['%', 26, 67],
    ],
    { ...GRADIENT_TEXT, capHeight: 47 },
  );
  return (
    drawBlackShape('M270 173.7L348 309H36Z') +
    transformMarkup(gradient, { x: 141, y: 240, rotationDeg: -SLOPE_ANGLE_DEG })
  );
}

function drawUnevenRoad(): Markup {
  return drawBlackShape('M88.5 257H99A52 52 0 0 1 182 257H202A52 52 0 0 1 285 257H295.5V277.5H88.5Z');
}

function drawSpeedHump(): Markup {
  return drawBlackShape('M109 257H130A103 103 0 0 1 254 257H275V277.5H109Z');
}

function drawSoftVerge(): Markup {
  const pavement = drawBlackShape('M109 258.5H192V279.5H109Z');
  const gravel = range(14).map((index) =>
    drawCircle([205 + index * 3.7, 268 + (index % 3) * 5], 1.1, { fill: COLORS.black }),
  );
  const car = placePictogram(drawCarSilhouette, { x: 184, y: 183.4, scale: 0.83, rotationDeg: 12.7 });
  return pavement + gravel.join('') + car;
}

function drawLeftCliff(): Markup {
  return placePictogram(drawCliffRoad, { x: 55, y: 91 });
}

function drawLeftRockfall(): Markup {
  return placePictogram(drawRockfall, { x: 55, y: 103 });
}

export const TERRAIN_ARTWORK: ArtworkCatalog = {
  w219: () => createWarning(drawDescent()),
  w220: () => createWarning(drawAscent()),
  w221a: () => createWarning(drawUnevenRoad()),
  w221b: () => createWarning(drawSpeedHump()),
  w222a: () => createWarning(placePictogram(drawSkiddingCar, { x: 134, y: 151 })),
  w222b: () => createWarning(drawSoftVerge()),
  w223a: () => createWarning(drawLeftCliff()),
  w223b: () => createWarning(mirrorSymbol(drawLeftCliff())),
  w228a: () => createWarning(drawLeftRockfall()),
  w228b: () => createWarning(mirrorSymbol(drawLeftRockfall())),
  w228c: () => createWarning(placePictogram(drawLooseGravel, { x: 68, y: 100 })),
  w228d: () =>
    createWarning(
      placePictogram(drawExclamationMark, { x: 181, y: 122.5 }),
      placePictogram(drawWeakRoadbed, { x: 109, y: 222 }),
    ),
};
