import times from 'lodash/times';

import { createRandom, pickItem, pickNumber } from '../../content/random';
import { SKY_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { createGradientPaint } from '../graphics/paints';
import type { SkiaApi } from '../graphics/resources';
import { drawSprite, type Sprite } from '../graphics/sprite';
import { FULL_TURN_RAD } from '../interpolation';
import { FOCAL_LENGTH } from '../viewport';
import { getSkyStops, PANORAMA } from './palette';

const CLOUD_COUNT = 18;
const CLOUD_DRIFT_RAD_PER_SEC = 0.003;
const MAX_OBJECT_HALF_ANGLE_RAD = 0.225;
const STAR_FIELD_COUNT = 14;

/** It stays above the panorama, which the fog draws over it. */
interface SkyObject {
  sprite: Sprite;
  azimuthRad: number;
  heightAbovePanorama: number;
  scale: number;
}

const random = createRandom(77);
const CLOUDS = times(CLOUD_COUNT, (index): SkyObject => ({
  sprite: pickItem(random, SKY_SPRITES.clouds),
  azimuthRad: (FULL_TURN_RAD * (index + pickNumber(random, 0, 0.4))) / CLOUD_COUNT,
  heightAbovePanorama: (index % 2) * 55 + pickNumber(random, 8, 48),
  scale: pickNumber(random, 0.6, 1.1),
}));
const STAR_FIELDS = times(STAR_FIELD_COUNT, (index): SkyObject => ({
  sprite: SKY_SPRITES.stars,
  azimuthRad: (FULL_TURN_RAD * index) / STAR_FIELD_COUNT,
  heightAbovePanorama: pickNumber(random, -30, 0),
  scale: 1,
}));
const MOONS: SkyObject[] = [
  { sprite: SKY_SPRITES.moon, azimuthRad: FULL_TURN_RAD - 0.16, heightAbovePanorama: 44, scale: 1 },
];

function createSkyPaint(skia: SkiaApi, isNight: boolean) {
  return createGradientPaint(skia, getSkyStops(isNight));
}

/** `ring` divides the horizon into equal sectors and holds one object in each. */
function drawRing(frame: Frame, ring: SkyObject[], headingRad: number): void {
  const maxAngleRad = frame.view.slope + MAX_OBJECT_HALF_ANGLE_RAD;
  const sectorRad = FULL_TURN_RAD / ring.length;
  const maxSector = (headingRad + maxAngleRad) / sectorRad;
  for (let sector = Math.floor((headingRad - maxAngleRad) / sectorRad); sector <= maxSector; sector++) {
    const turnCount = Math.floor(sector / ring.length);
    const { sprite, azimuthRad, heightAbovePanorama, scale } = ring[sector - turnCount * ring.length];
    const angleRad = azimuthRad + turnCount * FULL_TURN_RAD - headingRad;
    const x = FOCAL_LENGTH * angleRad;
    if (Math.abs(x) > frame.view.halfWidth + (sprite.bounds.width * scale) / 2) continue;
    const y = -PANORAMA.heightAboveHorizon - heightAbovePanorama;
    drawSprite(frame, sprite, { x, y, unitsPerM: scale });
  }
}

export function drawSky(frame: Frame): void {
  const { canvas, view, resources, timeSec } = frame;
  const { yawRad } = frame.camera.pose;
  const bounds = { x: -view.halfWidth, y: view.top, width: 2 * view.halfWidth, height: -view.top };
  canvas.drawRect(bounds, resources.getPaint(createSkyPaint));
  if (resources.isNight) {
    drawRing(frame, STAR_FIELDS, yawRad);
    drawRing(frame, MOONS, yawRad);
  }
  drawRing(frame, CLOUDS, yawRad - CLOUD_DRIFT_RAD_PER_SEC * timeSec);
}
