import range from 'lodash/range';

import { centerOnDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawBoldBicycle } from '../../pictograms/bicycles';
import { drawHorseCart } from '../../pictograms/carts';
import { drawHorn } from '../../pictograms/horn';
import { drawWalkingPerson } from '../../pictograms/pedestrians';
import { drawPath, drawPolygon, type Point } from '../../svg';
import { drawCondensedText } from '../../text';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createSpeedVariants } from '../../variants';
import { createBlueDisc, drawInWhite } from './parts';

const MINIMUM_SPEEDS_KMH = [30, 40, 50, 60, 70, 80];
const OCTAGON_SIZE = 384;

function drawOctagon(inset: number, fill: string): Markup {
  const center = OCTAGON_SIZE / 2;
  const circumradius = (center - inset) / Math.cos(Math.PI / 8);
  const vertices = range(8).map((index): Point => {
    const angleRad = ((index + 0.5) * Math.PI) / 4;
    return [center + circumradius * Math.cos(angleRad), center + circumradius * Math.sin(angleRad)];
  });
  return drawPolygon(vertices, { fill });
}

function createStopSign(): Artwork {
  const layers = [
    drawOctagon(0, COLORS.black),
    drawOctagon(1.8, COLORS.white),
    drawOctagon(13, COLORS.red),
    drawCondensedText('STOP', { x: 193, baselineY: 249, capHeight: 114, width: 253, color: COLORS.white }),
  ];
  return { width: OCTAGON_SIZE, height: OCTAGON_SIZE, layers };
}

/** A band through the centre whose ends follow the edge of the disc. */
function drawDiameterBand(color: string, rotationDeg: number): Markup {
  const band = 'M-191 -19.5 H191 A192 192 0 0 1 191 19.5 H-191 A192 192 0 0 1 -191 -19.5 Z';
  return centerOnDisc(drawPath(band, { fill: color }), rotationDeg);
}

function createMinimumSpeed(speedKmh: number, ...overlays: Markup[]): Artwork {
  const textOptions = { x: 192, baselineY: 307, capHeight: 230, width: 215, color: COLORS.white };
  return createBlueDisc(drawCondensedText(String(speedKmh), textOptions), ...overlays);
}

function createEndOfMinimumSpeed(speedKmh: number): Artwork {
  return createMinimumSpeed(speedKmh, drawDiameterBand(COLORS.red, -45));
}

export const ORDER_ARTWORK: ArtworkCatalog = {
  r122: createStopSign,
  r304: () =>
    createBlueDisc(
      drawInWhite(drawBoldBicycle, { x: 78, y: 21, scale: 1.2 }),
      drawDiameterBand(COLORS.white, 0),
      drawInWhite(drawHorseCart, { x: 68, y: 220 }),
    ),
  r305: () => createBlueDisc(drawInWhite(drawWalkingPerson, { x: 100, y: 59 })),
  r306: () => createMinimumSpeed(60),
  ...createSpeedVariants('r306', MINIMUM_SPEEDS_KMH, createMinimumSpeed),
  r307: () => createEndOfMinimumSpeed(60),
  ...createSpeedVariants('r307', MINIMUM_SPEEDS_KMH, createEndOfMinimumSpeed),
  r309: () => createBlueDisc(drawInWhite(drawHorn, { x: 77, y: 105 })),
};
