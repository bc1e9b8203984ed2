import range from 'lodash/range';

import { drawStraightArrow } from '../../arrows';
import { createPanelArtwork, embedRoundArtwork } from '../../frames';
import { createLanePanel, drawLaneDividers, drawLaneVehicles } from '../../lanePanels';
import { COLORS } from '../../palette';
import { drawCircle, drawPath, transformMarkup, type Point } from '../../svg';
import { drawCondensedText } from '../../text';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createSpeedVariants } from '../../variants';
import { createEndOfProhibition, createRingSign } from './parts';

const SPEED_LIMITS_KMH = range(20, 130, 10);
const LANE_SIGN_RADIUS = 53.5;

function drawSpeedValue(speedKmh: number, twoDigitHeight: number): Markup {
  const hasThreeDigits = speedKmh >= 100;
  const capHeight = hasThreeDigits ? twoDigitHeight * 0.88 : twoDigitHeight;
  const width = twoDigitHeight * (hasThreeDigits ? 1.28 : 1);
  return drawCondensedText(String(speedKmh), { x: 192, baselineY: 192 + capHeight / 2, capHeight, width });
}

export function createSpeedLimit(speedKmh: number): Artwork {
  return createRingSign([drawSpeedValue(speedKmh, 153)]);
}

function createEndOfSpeedLimit(speedKmh: number): Artwork {
  return createEndOfProhibition([drawSpeedValue(speedKmh, 184)]);
}

function createNightSpeedLimit(speedKmh: number): Artwork {
  const panel = { width: 288, height: 384, color: COLORS.white, borderColor: COLORS.black, borderWidth: 7 };
  const faceText = { x: 144, width: 67, color: COLORS.white };
  return createPanelArtwork(panel, [
    embedRoundArtwork(createRingSign([], { backgroundColor: COLORS.black }), [144, 146], 120),
    drawCondensedText('ĐÊM', { ...faceText, baselineY: 111, capHeight: 33 }),
    drawCondensedText(String(speedKmh), { ...faceText, baselineY: 194, capHeight: 70 }),
    drawPath('M0 288 H288', { stroke: COLORS.black, strokeWidth: 7 }),
    drawCondensedText('22:00 – 5:00', { x: 144, baselineY: 352, capHeight: 33, width: 188 }),
  ]);
}

function drawLaneLimit(speedKmh: number, center: Point): Markup {
  return embedRoundArtwork(createSpeedLimit(speedKmh), center, LANE_SIGN_RADIUS);
}

function drawEndOfLaneLimit(speedKmh: number, center: Point): Markup {
  const rim = drawCircle(center, LANE_SIGN_RADIUS, { fill: COLORS.white });
  return rim + embedRoundArtwork(createEndOfSpeedLimit(speedKmh), center, 47);
}

function createLaneSpeedLimits(speedsKmh: [left: number, middle: number, right: number]): Artwork {
  const arrowStyle = { color: COLORS.white, shaftWidth: 21, headWidth: 64, headLength: 53 };
  const lanes = speedsKmh.map((speedKmh, laneIndex) => {
    const x = 64 + laneIndex * 117.5;
    return drawStraightArrow([x, 353], [x, 32], arrowStyle) + drawLaneLimit(speedKmh, [x, 192]);
  });
  return createLanePanel({ width: 363, height: 384 }, lanes);
}

function createVehicleSpeedLimits(drawLimit: typeof drawLaneLimit): Artwork {
  const height = 341;
  return createLanePanel({ width: 384, height }, [
    drawLaneDividers(height, '12 3'),
    ...[60, 50, 50].map((speedKmh, laneIndex) => drawLimit(speedKmh, [64 + laneIndex * 128, 75])),
    transformMarkup(drawLaneVehicles(), { y: 119 }),
  ]);
}

export const SPEED_LIMIT_ARTWORK: ArtworkCatalog = {
  p127: () => createSpeedLimit(50),
  ...createSpeedVariants('p127', SPEED_LIMITS_KMH, createSpeedLimit),
  p127a: () => createNightSpeedLimit(70),
  ...createSpeedVariants('p127a', [40, 50, 60, 70, 80], createNightSpeedLimit),
  p127b: () => createLaneSpeedLimits([80, 60, 50]),
  p127b_605040: () => createLaneSpeedLimits([60, 50, 40]),
  p127b_807060: () => createLaneSpeedLimits([80, 70, 60]),
  p127c: () => createVehicleSpeedLimits(drawLaneLimit),
  dp127: () => createVehicleSpeedLimits(drawEndOfLaneLimit),
  dp134: () => createEndOfSpeedLimit(50),
  ...createSpeedVariants('dp134', SPEED_LIMITS_KMH, createEndOfSpeedLimit),
};
