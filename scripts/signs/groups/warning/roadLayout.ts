import { drawArrow, drawArrowhead } from '../../arrows';
import { drawBlackLine, drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawExpresswaySymbol } from '../../pictograms/destinations';
import { drawTippingLorry } from '../../pictograms/vehicleHazards';
import { transformMarkup } from '../../svg';
import type { ArtworkCatalog, Markup } from '../../types';
import { createWarning, drawMirroredPair, mirrorSymbol, placePictogram } from './frame';

const BROAD_ARROW = { color: COLORS.black, shaftWidth: 20.6, headWidth: 42, headLength: 21 };
const SLIM_ARROWHEAD = { color: COLORS.black, headWidth: 51, headLength: 25.5 };

function drawLeftBend(): Markup {
  return drawBlackShape(
    'M217 287.5V224Q217 215 209 209.5L155.5 174L151 151L174 147L227 182Q249.5 197 249.5 224V287.5Z',
  );
}

function drawLeftRolloverBend(): Markup {
  const bend = drawBlackLine('M264.7 246V235A72.4 72.4 0 0 0 119.9 235V237', 11.5);
  const arrowhead = drawArrowhead([119.9, 260], 90, { color: COLORS.black, headWidth: 28, headLength: 25 });
  return bend + arrowhead + placePictogram(drawTippingLorry, { x: 129.7, y: 172.5 });
}

function drawLeftDoubleBend(): Markup {
  return drawBlackShape(
    'M241 294V218L175 236A23 23 0 0 1 146.5 214V141L163 121L179 141V201L245 183A23 23 0 0 1 273.5 205V294Z',
  );
}

function drawNarrowingLeftEdge(): Markup {
  return drawBlackShape('M153 137H179V189L166 215V292H140V215L153 189Z');
}

function drawLeftNarrowing(): Markup {
  return drawNarrowingLeftEdge() + drawBlackLine('M218 137V292', 26);
}

/** The nose of a central reservation, pointing down, with the origin at the middle of its flat end. */
function drawDivider(): Markup {
  return drawBlackShape('M-26 0H26L19 36A19.3 19.3 0 0 1 -19 36Z');
}

/** An upward arrow that shifts right, with the origin at its tip. */
function drawShiftingArrow(): Markup {
  return drawBlackLine('M-19.5 103.5C-19.5 68 0 70 0 34V24', 13) + drawArrowhead([0, 0], -90, SLIM_ARROWHEAD);
}

function drawDualCarriagewayStart(): Markup {
  return [
    transformMarkup(drawDivider(), { x: 192, y: 152.5 }),
    transformMarkup(drawShiftingArrow(), { x: 160, y: 282, scaleY: -1 }),
    transformMarkup(drawShiftingArrow(), { x: 244, y: 178.7 }),
  ].join('');
}

function drawDualCarriagewayEnd(): Markup {
  return [
    transformMarkup(drawDivider(), { x: 192, y: 287.5, scaleY: -1 }),
    transformMarkup(drawShiftingArrow(), { x: 140.5, y: 287.5, rotationDeg: 180 }),
    transformMarkup(drawShiftingArrow(), { x: 224.7, y: 184, isMirrored: true }),
  ].join('');
}

function drawObstacle(): Markup {
  return transformMarkup(drawDivider(), { x: 192, y: 127, scale: 0.8 });
}

function drawLeftBypass(): Markup {
  return drawArrow(
    [
      [192, 298],
      [192, 261.7],
      [150.7, 261.7],
      [150.7, 147.5],
    ],
    { ...BROAD_ARROW, cornerRadius: 15 },
  );
}

function drawTwoWayTraffic(): Markup {
  const oncoming = drawArrow(
    [
      [161, 142.5],
      [161, 287.5],
    ],
    BROAD_ARROW,
  );
  return oncoming + transformMarkup(oncoming, { x: 384, y: 430, rotationDeg: 180 });
}

function drawTwoWayCrossTraffic(): Markup {
  const leftward = drawArrow(
    [
      [275, 215],
      [109, 215],
    ],
    BROAD_ARROW,
  );
  return leftward + transformMarkup(mirrorSymbol(leftward), { y: 62 });
}

export const ROAD_LAYOUT_ARTWORK: ArtworkCatalog = {
  w201a: () => createWarning(drawLeftBend()),
  w201b: () => createWarning(mirrorSymbol(drawLeftBend())),
  w201c: () => createWarning(drawLeftRolloverBend()),
  w201d: () => createWarning(mirrorSymbol(drawLeftRolloverBend())),
  w202a: () => createWarning(drawLeftDoubleBend()),
  w202b: () => createWarning(mirrorSymbol(drawLeftDoubleBend())),
  w203a: () => createWarning(drawMirroredPair(drawNarrowingLeftEdge())),
  w203b: () => createWarning(drawLeftNarrowing()),
  w203c: () => createWarning(mirrorSymbol(drawLeftNarrowing())),
  w204: () => createWarning(drawTwoWayTraffic()),
  w234: () => createWarning(drawTwoWayCrossTraffic()),
  w235: () => createWarning(drawDualCarriagewayStart()),
  w236: () => createWarning(drawDualCarriagewayEnd()),
  w238: () =>
    createWarning(placePictogram(drawExpresswaySymbol, { x: 94.5, y: 124.5, scale: 0.83, scaleY: 0.75 })),
  w246a: () => createWarning(drawObstacle(), drawMirroredPair(drawLeftBypass())),
  w246b: () => createWarning(drawObstacle(), drawLeftBypass()),
  w246c: () => createWarning(drawObstacle(), mirrorSymbol(drawLeftBypass())),
};
