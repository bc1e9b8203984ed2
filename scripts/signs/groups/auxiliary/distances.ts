import { drawArrow } from '../../arrows';
import { drawBlackLine } from '../../blackShapes';
import { COLORS } from '../../palette';
import { transformMarkup } from '../../svg';
import { drawText } from '../../text';
import { drawTextSpans } from '../../textSpans';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { CONDENSED_BLACK_TEXT, createPlate } from './plate';

const EXTENT_VARIANTS_M = [100, 200, 300];
const DISTANCE_VARIANTS_M = [50, 100, 200];
const EXTENT_ARROW = { color: COLORS.black, shaftWidth: 11, headWidth: 33, headLength: 29 };
const SCOPE_ARROW = { color: COLORS.black, shaftWidth: 23.5, headWidth: 69, headLength: 58.5 };
const SCOPE_ARROW_HALF_LENGTH = 134.5;
const DIRECTIONS_DEG = { right: 0, down: 90, left: 180, up: 270 };

type Direction = keyof typeof DIRECTIONS_DEG;

function createExtentPlate(extentM: number): Artwork {
  const arrows = [33, 351].map((x) =>
    drawArrow(
      [
        [x, 151.5],
        [x, 14],
      ],
      EXTENT_ARROW,
    ),
  );
  const label = drawText(`${extentM} m`, {
    ...CONDENSED_BLACK_TEXT,
    x: 205,
    width: 137,
    baselineY: 109.5,
    capHeight: 55,
  });
  return createPlate({ height: 165, borderWidth: 6 }, ...arrows, label);
}

function createDistancePlate(distanceM: number): Artwork {
  const digits = String(distanceM);
  const halfWidth = digits.length * 25.3;
  const label = drawTextSpans(
    [
      [digits, 142 - halfWidth, 142 + halfWidth],
      ['m', 178.5 + halfWidth, 255.5 + halfWidth],
    ],
    { ...CONDENSED_BLACK_TEXT, baselineY: 170.5, capHeight: 107 },
  );
  return createPlate({ height: 231 }, label);
}

/** An arrow centred on the origin, with a head in one direction or in two opposite `directions`. */
function drawScopeArrow(directions: Direction[]): Markup {
  const tailX = directions.length === 1 ? -SCOPE_ARROW_HALF_LENGTH : -SCOPE_ARROW.shaftWidth;
  const arrow = drawArrow(
    [
      [tailX, 0],
      [SCOPE_ARROW_HALF_LENGTH, 0],
    ],
    SCOPE_ARROW,
  );
  return directions
    .map((direction) => transformMarkup(arrow, { rotationDeg: DIRECTIONS_DEG[direction] }))
    .join('');
}

function createHorizontalScopePlate(directions: Direction[]): Artwork {
  return createPlate({ height: 154 }, transformMarkup(drawScopeArrow(directions), { x: 192, y: 78 }));
}

function createVerticalScopePlate(directions: Direction[]): Artwork {
  return createPlate(
    { width: 151, height: 384 },
    transformMarkup(drawScopeArrow(directions), { x: 75.5, y: 192 }),
  );
}

function createOneWayLengthPlate(direction: Direction, labelX: number): Artwork {
  const label = drawTextSpans(
    [
      ['10', 0, 70],
      ['m', 95, 152],
    ],
    { ...CONDENSED_BLACK_TEXT, baselineY: 118, capHeight: 77, letterSpacingEm: 0.05 },
  );
  return createPlate(
    { height: 232 },
    transformMarkup(label, { x: labelX }),
    transformMarkup(drawScopeArrow([direction]), { x: 192, y: 155.5 }),
  );
}

function createTwoWayLengthPlate(): Artwork {
  const label = drawTextSpans(
    [
      ['5', 0, 29],
      ['m', 52, 99],
    ],
    { ...CONDENSED_BLACK_TEXT, baselineY: 97.5, capHeight: 65 },
  );
  return createPlate(
    { height: 193, borderWidth: 7 },
    ...[85.5, 202].map((x) => transformMarkup(label, { x })),
    drawBlackLine('M192 0V193', 3.5),
    ...[32, 352].map((tipX) =>
      drawArrow(
        [
          [192, 129],
          [tipX, 129],
        ],
        { ...SCOPE_ARROW, shaftWidth: 20, headWidth: 58, headLength: 49 },
      ),
    ),
  );
}

export const DISTANCE_ARTWORK: ArtworkCatalog = {
  s501: () => createExtentPlate(800),
  ...Object.fromEntries(
    EXTENT_VARIANTS_M.map((extentM) => [`s501_${extentM}`, () => createExtentPlate(extentM)]),
  ),
  s502: () => createDistancePlate(200),
  ...Object.fromEntries(
    DISTANCE_VARIANTS_M.map((distanceM) => [`s502_${distanceM}`, () => createDistancePlate(distanceM)]),
  ),
  s503a: () => createHorizontalScopePlate(['right']),
  s503b: () => createHorizontalScopePlate(['left', 'right']),
  s503c: () => createHorizontalScopePlate(['left']),
  s503d: () => createVerticalScopePlate(['down']),
  s503e: () => createVerticalScopePlate(['up', 'down']),
  s503f: () => createVerticalScopePlate(['up']),
  sh3a: () => createOneWayLengthPlate('left', 171),
  sh3b: createTwoWayLengthPlate,
  sh3c: () => createOneWayLengthPlate('right', 62),
};
