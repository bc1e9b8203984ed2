import times from 'lodash/times';

import { createRandom, pickItem, pickNumber } from '../../content/random';
import { SKY_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { createGradientPaint } from '../graphics/paints';
import type { SkiaApi } from '../graphics/resources';
import { drawSprite, type Sprite } from '../graphics/sprite';
import { normalizeAngle } from '../interpolation';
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
  driftRadPerSec: number;
}

const random = createRandom(77);
const CLOUDS = times(CLOUD_COUNT, (index): SkyObject => ({
  sprite: pickItem(random, SKY_SPRITES.clouds),
  azimuthRad: (2 * Math.PI * (index + pickNumber(random, 0, 0.4))) / CLOUD_COUNT,
  heightAbovePanorama: (index % 2) * 55 + pickNumber(random, 8, 48),
  scale: pickNumber(random, 0.6, 1.1),
  driftRadPerSec: CLOUD_DRIFT_RAD_PER_SEC,
}));
const STAR_FIELDS = times(STAR_FIELD_COUNT, (index): SkyObject => ({
  sprite: SKY_SPRITES.stars,
  azimuthRad: (2 * Math.PI * index) / STAR_FIELD_COUNT,
  heightAbovePanorama: pickNumber(random, -30, 0),
  scale: 1,
  driftRadPerSec: 0,
}));
const MOON: SkyObject = {
  sprite: SKY_SPRITES.moon,
  azimuthRad: -0.16,
  heightAbovePanorama: 44,
  scale: 1,
  driftRadPerSec: 0,
};
const NIGHT_OBJECTS = [...STAR_FIELDS, MOON, ...CLOUDS];

function createSkyPaint(skia: SkiaApi, isNight: boolean) {
  return createGradientPaint(skia, getSkyStops(isNight));
}

export function drawSky(frame: Frame): void {
  const { canvas, view, resources, camera, timeSec } = frame;
  const bounds = { x: -view.halfWidth, y: view.top, width: 2 * view.halfWidth, height: -view.top };
  canvas.drawRect(bounds, resources.getPaint(createSkyPaint));
  const maxAngleRad = view.slope + MAX_OBJECT_HALF_ANGLE_RAD;
  const objects = resources.isNight ? NIGHT_OBJECTS : CLOUDS;
  const { yawRad } = camera.pose;
  for (let index = 0; index < objects.length; index++) {
    const object = objects[index];
    const angleRad = normalizeAngle(object.azimuthRad + object.driftRadPerSec * timeSec - yawRad);
    if (angleRad > maxAngleRad || angleRad < -maxAngleRad) continue;
    const { sprite, scale } = object;
    const x = FOCAL_LENGTH * angleRad;
    drawSprite(frame, sprite, {
      x,
      y: -PANORAMA.heightAboveHorizon - object.heightAbovePanorama,
      unitsPerM: scale,
    });
  }
}
