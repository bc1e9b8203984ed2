import { COLORS } from '../../palette';
import { drawBicycle } from '../../pictograms/bicycles';
import { drawCoachSide } from '../../pictograms/buses';
import { drawCarFront, drawTaxiFront } from '../../pictograms/cars';
import { drawHandcart, drawHorseCart } from '../../pictograms/carts';
import { drawFarmLorry, drawTractor } from '../../pictograms/farmVehicles';
import { drawHorn } from '../../pictograms/horn';
import {
  drawDangerousGoodsLorry,
  drawLorrySide,
  drawSemiTrailer,
  drawTrailerCoupling,
} from '../../pictograms/lorries';
import { drawMoped, drawMotorbike } from '../../pictograms/motorbikes';
import { drawWalkingPerson } from '../../pictograms/pedestrians';
import { drawAutoRickshaw, drawMotorbikeWithCarriage, drawPedicab } from '../../pictograms/threeWheelers';
import { drawRectangle, transformMarkup, type Placement } from '../../svg';
import { drawText } from '../../text';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createRingSign, drawInBlack, drawSlash } from './parts';

const LORRY_PLACEMENT: Placement = { x: 77, y: 135 };
const BICYCLE_PLACEMENT: Placement = { x: 78, y: 117 };

function createPictogramBan(...content: Markup[]): Artwork {
  return createRingSign([drawSlash(), ...content]);
}

function createTaxiBan(): Artwork {
  return createPictogramBan(
    drawRectangle({ x: 116, y: 89, width: 153, height: 61 }, { fill: COLORS.yellow }),
    drawText('TAXI', { x: 193, baselineY: 147, capHeight: 55, width: 142, color: COLORS.black }),
    transformMarkup(drawTaxiFront({ color: COLORS.black, backgroundColor: COLORS.white }), {
      x: 105,
      y: 154,
    }),
  );
}

export const PICTOGRAM_BAN_ARTWORK: ArtworkCatalog = {
  p103a: () => createPictogramBan(drawInBlack(drawCarFront, { x: 106, y: 116, scale: 0.8 })),
  p104: () => createPictogramBan(drawInBlack(drawMotorbike, { x: 89, y: 115, scale: 1.06 })),
  p105: () =>
    createPictogramBan(
      drawInBlack(drawCarFront, { x: 192, y: 87, scale: 0.445 }),
      drawInBlack(drawMotorbike, { x: 116, y: 221, scale: 0.59 }),
    ),
  p106a: () => createPictogramBan(drawInBlack(drawLorrySide, LORRY_PLACEMENT)),
  p106b: () =>
    createPictogramBan(
      drawInBlack(drawLorrySide, LORRY_PLACEMENT),
      drawText('2,5 t', {
        x: 232,
        baselineY: 195,
        capHeight: 40,
        width: 73,
        family: 'condensed',
        color: COLORS.white,
      }),
    ),
  p106c: () => createPictogramBan(drawInBlack(drawDangerousGoodsLorry, { x: 132, y: 106 })),
  p107: () =>
    createPictogramBan(
      drawInBlack(drawCoachSide, { x: 160, y: 104, scale: 0.53 }),
      drawInBlack(drawLorrySide, { x: 77, y: 211, scale: 0.5 }),
    ),
  p107a: () => createPictogramBan(drawInBlack(drawCoachSide, { x: 63, y: 153 })),
  p107b: createTaxiBan,
  p108: () => createPictogramBan(drawInBlack(drawTrailerCoupling, { x: 52, y: 154 })),
  p108a: () => createPictogramBan(drawInBlack(drawSemiTrailer, { x: 77, y: 153 })),
  p109: () => createPictogramBan(drawInBlack(drawTractor, { x: 86, y: 123 })),
  p110a: () => createPictogramBan(drawInBlack(drawBicycle, BICYCLE_PLACEMENT)),
  p110b: () =>
    createPictogramBan(
      drawInBlack(drawBicycle, BICYCLE_PLACEMENT),
      drawRectangle({ x: 224, y: 158, width: 76, height: 55 }, { fill: COLORS.black }),
    ),
  p111a: () => createPictogramBan(drawInBlack(drawMoped, { x: 82, y: 129 })),
  p111b: () => createPictogramBan(drawInBlack(drawAutoRickshaw, { x: 82, y: 138 })),
  p111c: () => createPictogramBan(drawInBlack(drawMotorbikeWithCarriage, { x: 77, y: 150 })),
  p111d: () => createPictogramBan(drawInBlack(drawPedicab, { x: 77, y: 130 })),
  p112: () => createPictogramBan(drawInBlack(drawWalkingPerson, { x: 133, y: 100, scale: 0.64 })),
  p113: () => createPictogramBan(drawInBlack(drawHandcart, { x: 87, y: 133 })),
  p114: () => createPictogramBan(drawInBlack(drawHorseCart, { x: 65, y: 125 })),
  p128: () => createPictogramBan(drawInBlack(drawHorn, { x: 116, y: 134, scale: 0.838 })),
  p140: () => createPictogramBan(drawInBlack(drawFarmLorry, { x: 77, y: 134 })),
};
