import { drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import { drawBoldBicycle } from '../../pictograms/bicycles';
import { drawCargoBuggy, drawPassengerBuggy } from '../../pictograms/buggies';
import { drawBusFront, drawCoachSide } from '../../pictograms/buses';
import { drawCarFront, drawCarSide } from '../../pictograms/cars';
import { drawLorrySide } from '../../pictograms/lorries';
import { drawMotorbike } from '../../pictograms/motorbikes';
import { drawPath, transformMarkup, type Placement } from '../../svg';
import type { ArtworkCatalog, Markup, Pictogram } from '../../types';
import { createPortraitPanel, drawInWhite, drawPortraitSlash } from './parts';

const DIVIDER = drawPath('M4 192 H284', { stroke: COLORS.white, strokeWidth: 14 });
const BUS_DIAMOND = drawPath('M49 31 L70 73 L49 115 L28 73 Z', { stroke: COLORS.white, strokeWidth: 6 });
const LANE_ARROW = drawStraightArrow([144, 144], [144, 49], {
  color: COLORS.white,
  shaftWidth: 22,
  headWidth: 46,
  headLength: 47,
});

/** Blue windows hide the red diagonal behind the vehicle. */
function drawOpaqueVehicle(drawVehicle: Pictogram, placement: Placement): Markup {
  return transformMarkup(drawVehicle({ color: COLORS.white, backgroundColor: COLORS.blue }), placement);
}

function createSignPair(startId: string, endId: string, content: Markup[]): ArtworkCatalog {
  return {
    [startId]: () => createPortraitPanel(...content),
    [endId]: () => createPortraitPanel(drawPortraitSlash(), ...content),
  };
}

export const RESERVED_ROAD_ARTWORK: ArtworkCatalog = {
  ...createSignPair('r403a', 'r404a', [drawOpaqueVehicle(drawCarFront, { x: 36, y: 96 })]),
  ...createSignPair('r403b', 'r404b', [
    drawOpaqueVehicle(drawCarFront, { x: 63, y: 24, scale: 0.75 }),
    DIVIDER,
    drawInWhite(drawMotorbike, { x: 47, y: 215 }),
  ]),
  ...createSignPair('r403c', 'r404c', [BUS_DIAMOND, drawOpaqueVehicle(drawBusFront, { x: 60, y: 144 })]),
  ...createSignPair('r403d', 'r404d', [drawOpaqueVehicle(drawCarSide, { x: 23, y: 141 })]),
  ...createSignPair('r403e', 'r404e', [drawInWhite(drawMotorbike, { x: 47, y: 119 })]),
  ...createSignPair('r403f', 'r404f', [
    drawInWhite(drawMotorbike, { x: 47, y: 24 }),
    DIVIDER,
    drawInWhite(drawBoldBicycle, { x: 48, y: 224 }),
  ]),
  ...createSignPair('r403g', 'r404g', [drawInWhite(drawCargoBuggy, { x: 24, y: 138 })]),
  ...createSignPair('r403h', 'r404h', [drawInWhite(drawPassengerBuggy, { x: 49, y: 138 })]),
  ...createSignPair('r403k', 'r404k', [
    drawInWhite(drawPassengerBuggy, { x: 49, y: 41 }),
    DIVIDER,
    drawInWhite(drawCargoBuggy, { x: 24, y: 233 }),
  ]),
};

export const RESERVED_LANE_ARTWORK: ArtworkCatalog = {
  ...createSignPair('r412a', 'r412i', [
    LANE_ARROW,
    drawInWhite(drawCoachSide, { x: 24, y: 206, scale: 0.93, scaleY: 1.18 }),
  ]),
  ...createSignPair('r412b', 'r412j', [LANE_ARROW, drawInWhite(drawCarSide, { x: 23, y: 211 })]),
  ...createSignPair('r412c', 'r412k', [
    LANE_ARROW,
    drawInWhite(drawLorrySide, { x: 24, y: 216, scale: 1.043 }),
  ]),
  ...createSignPair('r412d', 'r412l', [LANE_ARROW, drawInWhite(drawMotorbike, { x: 46, y: 167 })]),
  ...createSignPair('r412e', 'r412m', [
    transformMarkup(LANE_ARROW, { y: -25 }),
    BUS_DIAMOND,
    drawOpaqueVehicle(drawBusFront, { x: 60, y: 143 }),
  ]),
  ...createSignPair('r412f', 'r412n', [
    LANE_ARROW,
    drawInWhite(drawCarFront, { x: 63, y: 192, scale: 0.75 }),
  ]),
  ...createSignPair('r412g', 'r412o', [
    LANE_ARROW,
    drawInWhite(drawMotorbike, { x: 14, y: 222, scale: 0.61 }),
    drawInWhite(drawBoldBicycle, { x: 156, y: 242, scale: 0.62 }),
  ]),
  ...createSignPair('r412h', 'r412p', [LANE_ARROW, drawInWhite(drawBoldBicycle, { x: 49, y: 200 })]),
};
