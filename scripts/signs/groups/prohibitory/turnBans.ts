import { drawArrow, drawStraightArrow, type ArrowStyle } from '../../arrows';
import { mirrorOnDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawCarFront } from '../../pictograms/cars';
import { transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createRingSign, drawInBlack, drawSlash } from './parts';

const TURN_ARROW: ArrowStyle = {
  color: COLORS.black,
  shaftWidth: 38,
  headWidth: 77,
  headLength: 58,
  cornerRadius: 20,
};
const STRAIGHT_ARROW: ArrowStyle = { ...TURN_ARROW, headLength: 66 };
const NARROW_ARROW: ArrowStyle = {
  ...TURN_ARROW,
  shaftWidth: 29,
  headWidth: 58,
  headLength: 43,
  cornerRadius: 15,
};

function createTurnBan(...content: Markup[]): Artwork {
  return createRingSign([...content, drawSlash()]);
}

function drawSmallCar(x: number, y: number): Markup {
  return drawInBlack(drawCarFront, { x, y, scale: 0.357 });
}

function drawLeftTurn(tailX: number, tailY: number): Markup {
  return drawArrow(
    [
      [tailX, tailY],
      [tailX, 135],
      [77, 135],
    ],
    TURN_ARROW,
  );
}

function drawCarTurn(tailX: number, tipX: number): Markup {
  const arrow = drawArrow(
    [
      [tailX, 250],
      [tailX, 118],
      [tipX, 118],
    ],
    NARROW_ARROW,
  );
  return arrow + drawSmallCar(154, 239);
}

function drawUTurn(): Markup {
  return drawArrow(
    [
      [231, 308],
      [231, 115],
      [154, 115],
      [154, 288],
    ],
    TURN_ARROW,
  );
}

function drawLeftAndUTurn(): Markup {
  const style = { ...NARROW_ARROW, cornerRadius: 43 };
  const stem = [
    [250, 295],
    [250, 149],
  ] as const;
  return drawArrow([...stem, [63, 149]], style) + drawArrow([...stem, [164, 149], [164, 300]], style);
}

function drawStraightAndLeft(): Markup {
  const style = { ...TURN_ARROW, headLength: 77 };
  return drawStraightArrow([246, 308], [246, 77], style) + drawStraightArrow([246, 231], [73, 231], style);
}

export const TURN_BAN_ARTWORK: ArtworkCatalog = {
  p103b: () => createTurnBan(drawCarTurn(121, 256)),
  p103c: () => createTurnBan(drawCarTurn(251, 116)),
  p123a: () => createTurnBan(drawLeftTurn(250, 308)),
  p123b: () => createTurnBan(mirrorOnDisc(drawLeftTurn(250, 308))),
  p124a: () => createTurnBan(drawUTurn()),
  p124b: () => createTurnBan(transformMarkup(drawUTurn(), { x: -19 }), drawSmallCar(239, 154)),
  p124c: () => createTurnBan(drawLeftAndUTurn()),
  p124d: () => createTurnBan(mirrorOnDisc(drawLeftAndUTurn())),
  p124e: () => createTurnBan(drawLeftAndUTurn(), drawSmallCar(154, 63)),
  p124f: () => createTurnBan(mirrorOnDisc(drawLeftAndUTurn()), drawSmallCar(154, 63)),
  p132: () =>
    createRingSign([
      drawStraightArrow([154, 77], [154, 308], STRAIGHT_ARROW),
      drawStraightArrow([231, 308], [231, 77], { ...STRAIGHT_ARROW, color: COLORS.red }),
    ]),
  p136: () => createTurnBan(drawStraightArrow([192, 308], [192, 77], STRAIGHT_ARROW)),
  p137: () => createTurnBan(drawLeftTurn(192, 288), mirrorOnDisc(drawLeftTurn(192, 288))),
  p138: () => createTurnBan(drawStraightAndLeft()),
  p139: () => createTurnBan(mirrorOnDisc(drawStraightAndLeft())),
};
