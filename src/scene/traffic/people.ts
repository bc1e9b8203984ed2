import minBy from 'lodash/minBy';
import range from 'lodash/range';

import type { RoadUser } from '../../simulation/types';
import { PEOPLE_SPRITES, ROAD_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { drawSprite } from '../graphics/sprite';
import { normalizeAngle } from '../interpolation';
import type { Projection } from '../props/prop';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH } from '../viewport';
import { getSideSign } from '../world/stripGeometry';
import { isIndicatorLit } from './indicator';
import { RIDER_AZIMUTHS_DEG, RIDER_ELEVATION_SLOPE } from './riderViews';

const { commuter, courier, flowerSeller, student, couple, worker } = PEOPLE_SPRITES;
const RIDERS = [commuter, courier, flowerSeller, student, couple, worker];
const WALKERS = [PEOPLE_SPRITES.vendorWalking, PEOPLE_SPRITES.pupilWalking, PEOPLE_SPRITES.clerkWalking];
const VIEW_INDEX_BY_DEGREE = range(181).map(
  (angleDeg) =>
    minBy(range(RIDER_AZIMUTHS_DEG.length), (index) => Math.abs(RIDER_AZIMUTHS_DEG[index] - angleDeg)) ?? 0,
);
const MIN_DEPTH_M = 2.5;
const MAX_PARALLAX_RAD = 0.36;
const TAIL_LAMP = { setbackM: 0.9, heightM: 0.66, indicatorOffsetM: 0.2 };
const WALK_FRAMES_PER_SEC = 8;

/**
 * A lane's slant on the screen depends only on its lateral offset, so a rider that keeps its lane keeps its
 * view, and does not flicker between views as it is passed.
 */
function getViewAzimuth({ rightM, yawRad }: Projection): number {
  const parallaxRad = (rightM * RIDER_ELEVATION_SLOPE) / CAMERA_HEIGHT_M;
  return normalizeAngle(yawRad - Math.max(-MAX_PARALLAX_RAD, Math.min(MAX_PARALLAX_RAD, parallaxRad)));
}

/** Draws a tiny rider for the backdrop to cover, so that the first rider does not wait for the largest sheet to decode. */
export function predecodePeopleSheet(frame: Frame): void {
  drawSprite(frame, commuter[0], { x: 0, y: 0, unitsPerM: 1 });
}

export function drawRider(frame: Frame, rider: RoadUser, projection: Projection): void {
  const { rightM, depthM } = projection;
  if (depthM < MIN_DEPTH_M) return;
  const azimuthRad = getViewAzimuth(projection);
  const viewIndex = VIEW_INDEX_BY_DEGREE[Math.round((Math.abs(azimuthRad) * 180) / Math.PI)];
  const unitsPerM = FOCAL_LENGTH / depthM;
  const x = rightM * unitsPerM;
  const y = CAMERA_HEIGHT_M * unitsPerM;
  drawSprite(frame, RIDERS[rider.id % RIDERS.length][viewIndex], {
    x,
    y,
    unitsPerM,
    isMirrored: azimuthRad < 0 && viewIndex > 0,
  });

  const cos = Math.cos(azimuthRad);
  if (cos < 0) return;
  const lampX = x - TAIL_LAMP.setbackM * Math.sin(azimuthRad) * unitsPerM;
  const lampY = y - (TAIL_LAMP.heightM - TAIL_LAMP.setbackM * cos * RIDER_ELEVATION_SLOPE) * unitsPerM;
  if (rider.isBraking) drawSprite(frame, ROAD_SPRITES.brakeGlow, { x: lampX, y: lampY, unitsPerM });
  if (rider.indicator && isIndicatorLit(frame)) {
    const offset = getSideSign(rider.indicator) * TAIL_LAMP.indicatorOffsetM * unitsPerM;
    drawSprite(frame, ROAD_SPRITES.indicatorGlow, { x: lampX + offset, y: lampY, unitsPerM });
  }
}

export function drawPedestrian(
  frame: Frame,
  { id, speedKmh }: RoadUser,
  { rightM, depthM, yawRad }: Projection,
): void {
  if (depthM < MIN_DEPTH_M) return;
  const walkFrames = WALKERS[id % WALKERS.length];
  const frameIndex =
    speedKmh > 0 ? Math.floor(frame.timeSec * WALK_FRAMES_PER_SEC + id * 3) % walkFrames.length : 0;
  const unitsPerM = FOCAL_LENGTH / depthM;
  drawSprite(frame, walkFrames[frameIndex], {
    x: rightM * unitsPerM,
    y: CAMERA_HEIGHT_M * unitsPerM,
    unitsPerM,
    isMirrored: Math.sin(yawRad) > 0,
  });
}
