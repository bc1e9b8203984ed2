import { drawArrow, drawArrowhead, drawStraightArrow, type ArrowStyle } from '../../arrows';
import { centerOnDisc, createPanelArtwork, embedRoundArtwork, mirrorOnDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawDangerousGoodsLorry } from '../../pictograms/lorries';
import { drawPath, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createBlueDisc, WHITE_PANEL } from './parts';

const ARROW: ArrowStyle = {
  color: COLORS.white,
  shaftWidth: 39,
  headWidth: 78,
  headLength: 59,
  cornerRadius: 28,
};

function drawThroughArrow(directionDeg: number): Markup {
  return centerOnDisc(drawStraightArrow([-153, 0], [154, 0], ARROW), directionDeg);
}

function drawRightTurn(): Markup {
  return drawArrow(
    [
      [98, 308],
      [98, 97],
      [338, 97],
    ],
    ARROW,
  );
}

function drawStraightOrRight(): Markup {
  const fillet = drawPath('M116 210 H136 V211.5 Q116.5 211.5 116.5 231 H116 Z', { fill: COLORS.white });
  return (
    drawStraightArrow([97, 309], [97, 58], ARROW) + drawStraightArrow([97, 192], [346, 192], ARROW) + fillet
  );
}

function createSymmetricDisc(rightHalf: Markup): Artwork {
  return createBlueDisc(rightHalf, mirrorOnDisc(rightHalf));
}

function drawRightBranch(): Markup {
  return drawArrow(
    [
      [192, 346],
      [192, 135],
      [326, 135],
    ],
    ARROW,
  );
}

function createRoundabout(): Artwork {
  const arc = drawPath('M90 -79 A120 120 0 0 0 -84 -86', { stroke: COLORS.white, strokeWidth: 29 });
  const head = drawArrowhead([-97, -73], 137, { ...ARROW, headWidth: 64, headLength: 25, notchDepth: 5 });
  return createBlueDisc(...[0, 120, 240].map((rotationDeg) => centerOnDisc(arc + head, rotationDeg)));
}

/** The straight arrow of the flyover, outlined in blue where the lower road passes under it. */
function drawFlyover(lowerRoadY: number): Markup {
  const gap = drawPath(`M169 ${lowerRoadY} H215`, { stroke: COLORS.blue, strokeWidth: 42 });
  return gap + drawThroughArrow(-90);
}

function createLeftFlyover(): Artwork {
  const loop = drawArrow(
    [
      [192, 173],
      [288, 173],
      [288, 288],
      [38, 288],
    ],
    ARROW,
  );
  return createBlueDisc(loop, drawFlyover(288));
}

function createRightFlyover(): Artwork {
  const ramp = drawPath('M210 213 Q220 200 233 191 H288 V192.5 A77 77 0 0 0 211.5 269 H210 Z', {
    fill: COLORS.white,
  });
  return createBlueDisc(drawStraightArrow([39, 173], [366, 173], ARROW), drawFlyover(173), ramp);
}

function createDangerousGoodsRoute(arrow: Markup): Artwork {
  return createPanelArtwork({ ...WHITE_PANEL, borderWidth: 0.7 }, [
    transformMarkup(drawDangerousGoodsLorry({ color: COLORS.black }), { x: 68, y: 27 }),
    embedRoundArtwork(createBlueDisc(arrow), [128, 294], 64),
  ]);
}

export const DIRECTION_ARTWORK: ArtworkCatalog = {
  r301a: () => createBlueDisc(drawThroughArrow(-90)),
  r301b: () => createBlueDisc(drawThroughArrow(0)),
  r301c: () => createBlueDisc(drawThroughArrow(180)),
  r301d: () => createBlueDisc(drawRightTurn()),
  r301e: () => createBlueDisc(mirrorOnDisc(drawRightTurn())),
  r301f: () => createBlueDisc(drawStraightOrRight()),
  r301g: () => createBlueDisc(mirrorOnDisc(drawStraightOrRight())),
  r301h: () => createSymmetricDisc(drawRightBranch()),
  r302a: () => createBlueDisc(drawThroughArrow(45)),
  r302b: () => createBlueDisc(drawThroughArrow(135)),
  r302c: () => createSymmetricDisc(drawStraightArrow([232, 139], [344, 273], ARROW)),
  r303: createRoundabout,
  r308a: createLeftFlyover,
  r308b: createRightFlyover,
  r310a: () => createDangerousGoodsRoute(mirrorOnDisc(drawRightTurn())),
  r310b: () => createDangerousGoodsRoute(drawThroughArrow(-90)),
  r310c: () => createDangerousGoodsRoute(drawRightTurn()),
};
