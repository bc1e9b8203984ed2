import range from 'lodash/range';

import { createPanelArtwork, embedRoundArtwork } from '../../frames';
import { COLORS } from '../../palette';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import { drawCondensedText, drawText } from '../../text';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createSpeedVariants } from '../../variants';
import { createParkingBan } from '../prohibitory/parkingBans';
import { createSpeedLimit } from '../prohibitory/speedLimits';
import { WHITE_PANEL } from './parts';

const ZONE_SPEEDS_KMH = [30, 40, 50, 60];
const CENTER_X = WHITE_PANEL.width / 2;
const SIGN_RADIUS = 96;

function drawHeading(): Markup {
  return drawCondensedText('ZONE', { x: CENTER_X, baselineY: 79, capHeight: 55, width: 122 });
}

function createZone(...content: Markup[]): Artwork {
  return createPanelArtwork(WHITE_PANEL, [drawHeading(), ...content]);
}

function drawParkingBan(centerY: number): Markup {
  return embedRoundArtwork(createParkingBan(), [CENTER_X, centerY], SIGN_RADIUS);
}

function drawHours(baselineY: number): Markup {
  return drawCondensedText('6:00 – 18:00', {
    x: CENTER_X,
    baselineY,
    capHeight: 36,
    width: 202,
    letterSpacingEm: 0.06,
  });
}

function drawParkingSquare(): Markup {
  return (
    drawRectangle({ x: 32, y: 141, width: 192, height: 192 }, { fill: COLORS.blue }) +
    drawText('P', {
      x: 135,
      baselineY: 312,
      capHeight: 146,
      width: 102,
      family: 'normal',
      color: COLORS.white,
    })
  );
}

/** `topY` is where the first of the four stripes meets the right edge. */
function drawEndStripes(topY: number): Markup {
  const stripes = range(4).map((index) => `M256 ${topY + index * 26} v13 l-256 295 v-13 Z`);
  return drawPath(stripes.join(' '), { fill: COLORS.black });
}

function createSpeedZone(speedKmh: number, ...overlays: Markup[]): Artwork {
  return createZone(embedRoundArtwork(createSpeedLimit(speedKmh), [CENTER_X, 238], SIGN_RADIUS), ...overlays);
}

function createEndOfSpeedZone(speedKmh: number): Artwork {
  return createSpeedZone(speedKmh, drawEndStripes(0));
}

/** This panel is more elongated than the others, so that the hours fit below the stripes. */
function createEndOfTimedParkingBan(): Artwork {
  const width = 241;
  const content = [drawHeading(), drawParkingBan(212), drawHours(394), drawEndStripes(11)];
  return createPanelArtwork({ ...WHITE_PANEL, width }, [
    transformMarkup(content, { scale: width / WHITE_PANEL.width }),
  ]);
}

export const ZONE_ARTWORK: ArtworkCatalog = {
  re9a: () => createZone(drawParkingBan(212)),
  re9b: () =>
    createPanelArtwork({ ...WHITE_PANEL, borderWidth: 1.5 }, [
      drawHeading(),
      drawParkingBan(212),
      drawHours(357),
    ]),
  re9c: () => createZone(drawParkingSquare()),
  re9d: () => createSpeedZone(50),
  ...createSpeedVariants('re9d', ZONE_SPEEDS_KMH, createSpeedZone),
  re10a: () => createZone(drawParkingBan(238), drawEndStripes(38)),
  re10b: createEndOfTimedParkingBan,
  re10c: () => createZone(drawParkingSquare(), drawEndStripes(0)),
  re10d: () => createEndOfSpeedZone(50),
  ...createSpeedVariants('re10d', ZONE_SPEEDS_KMH, createEndOfSpeedZone),
};
